import { useEffect, useRef, type ComponentRef } from 'react';
import type { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Scroller } from './useScroller';

interface Options {
  row: number | null;
  rowHeight: number;
  /** How much of the screen's bottom a sheet covers. */
  coveredHeight: number;
  viewHeight: number;
}

/** Keeps a row in view above a sheet. Returns the ref of the view that frames the scroller. */
export function useReveal({ motion, scrollTo }: Scroller, options: Options) {
  const { row, rowHeight, coveredHeight, viewHeight } = options;
  const frame = useRef<ComponentRef<typeof View>>(null);
  const screen = useSafeAreaFrame();
  const screenBottom = screen.y + screen.height;
  // A keyboard lifts the sheet as far as it shortens the mushaf, so it must not count as room below.
  const roomBelow = useRef(Infinity);

  useEffect(() => {
    if (row === null) return;
    // By the next frame the scroller has grown by the covered height.
    const request = requestAnimationFrame(() =>
      frame.current?.measureInWindow((_x, y, _width, height) => {
        if (!height) return;
        roomBelow.current = Math.max(Math.min(roomBelow.current, screenBottom - y - height), 0);
        const uncovered = height - Math.max(coveredHeight - roomBelow.current, 0);
        const top = row * rowHeight;
        const now = motion.offset.get();
        const wanted = Math.min(Math.max(now, top + 1.25 * rowHeight - uncovered), top);
        if (wanted !== now) scrollTo(wanted, Math.abs(wanted - now) < height);
      }),
    );
    return () => cancelAnimationFrame(request);
  }, [row, rowHeight, coveredHeight, viewHeight, screenBottom, motion, scrollTo]);

  return frame;
}
