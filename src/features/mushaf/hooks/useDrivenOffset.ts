import type Animated from 'react-native-reanimated';
import { useAnimatedProps, type AnimatedRef, type SharedValue } from 'react-native-reanimated';

export interface Driven {
  scroller: AnimatedRef<Animated.ScrollView>;
  target: SharedValue<number>;
}

/**
 * Animated props that open a scroller at `target` and move it whenever that changes. They stand in for
 * scrollTo, which iOS reports as the end of a fling: the scroller would then swallow the next tap.
 */
export function useDrivenOffset({ target }: Driven) {
  return useAnimatedProps(() => ({ contentOffset: { x: 0, y: target.get() } }));
}
