import { useCallback, useMemo } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDrivenOffset } from './useDrivenOffset';

/** Follows the scroller on the UI thread. JavaScript hears only when another row comes to the top. */
export function useScroller(openingRow: number, rowHeight: number, onTopRow: (row: number) => void) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(openingRow * rowHeight);
  const target = useSharedValue(openingRow * rowHeight);
  const topRow = useSharedValue(openingRow);
  const touched = useSharedValue(false);
  const dragged = useSharedValue(false);
  const animatedProps = useDrivenOffset({ scroller, target });

  const onScroll = useAnimatedScrollHandler({
    onScroll({ contentOffset }) {
      offset.set(contentOffset.y);
      const row = Math.max(Math.round(contentOffset.y / rowHeight), 0);
      if (row === topRow.get()) return;
      topRow.set(row);
      scheduleOnRN(onTopRow, row);
    },
    // Android cancels the touch when a drag begins.
    onBeginDrag: () => dragged.set(true),
    onEndDrag: () => dragged.set(false),
  });

  const scrollTo = useCallback(
    (y: number, animated: boolean) => scroller.current?.scrollTo({ y, animated }),
    [scroller],
  );
  const motion = useMemo(() => ({ offset, target, touched, dragged }), [offset, target, touched, dragged]);

  return { motion, scrollTo, scrollProps: { ref: scroller, animatedProps, onScroll } };
}

export type Scroller = ReturnType<typeof useScroller>;
