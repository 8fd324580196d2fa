import { useLayoutEffect } from 'react';
import { scrollTo, useAnimatedReaction } from 'react-native-reanimated';
import type { Driven } from './useDrivenOffset';

/** The web's ScrollView has no contentOffset. */
export function useDrivenOffset({ scroller, target }: Driven): undefined {
  useLayoutEffect(() => scrollTo(scroller, 0, target.get(), false), [scroller, target]);
  useAnimatedReaction(
    () => target.get(),
    (y, before) => before !== null && y !== before && scrollTo(scroller, 0, y, false),
  );
}
