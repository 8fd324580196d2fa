import { useCallback, useEffect } from 'react';
import { PixelRatio } from 'react-native';
import { useFrameCallback, useSharedValue, type FrameInfo } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { glide, restingAt } from '../layout/pace';
import type { Scroller } from './useScroller';

interface Options {
  /** Points a second; 0 while it is off. */
  pace: number;
  endOffset: number;
  onEnd: () => void;
}

/** Moves the text on the UI thread, so that nothing JavaScript does can make it stutter. */
export function useAutoScroll({ motion }: Scroller, { pace, endOffset, onEnd }: Options): void {
  const { offset, target, touched, dragged } = motion;
  const state = useSharedValue(restingAt(0));
  const ended = useSharedValue(false);
  const density = PixelRatio.get();

  const onFrame = useCallback(
    ({ timeSincePreviousFrame: elapsed }: FrameInfo) => {
      'worklet';
      if (elapsed === null || ended.get() || touched.get() || dragged.get()) {
        state.set(restingAt(offset.get()));
        return;
      }
      const next = glide(state.get(), { offset: offset.get(), elapsed, pace });
      state.set(next);
      if (next.waitMs > 0) return;
      target.set(Math.round(next.position * density) / density);
      if (next.position < endOffset) return;
      ended.set(true);
      scheduleOnRN(onEnd);
    },
    [state, ended, offset, target, touched, dragged, density, pace, endOffset, onEnd],
  );

  const frames = useFrameCallback(onFrame, false);
  const running = pace > 0;
  useEffect(() => {
    ended.set(!running);
    frames.setActive(running);
  }, [frames, ended, running]);
}
