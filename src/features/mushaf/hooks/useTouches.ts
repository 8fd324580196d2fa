import { useMemo, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { WordRef } from '@/quran/types';
import type { WordActions } from '../components/TouchRow';
import type { Scroller } from './useScroller';
import { useStableCallback } from './useStableCallback';

const TAP_SLOP = 12;

const heightOf = ({ nativeEvent }: GestureResponderEvent) => nativeEvent.touches[0]?.pageY ?? 0;

/** Tells auto-scroll when a finger is down, and keeps a short drag from counting as a tap. */
export function useTouches({ motion: { touched } }: Scroller, given: WordActions) {
  const touch = useRef({ from: 0, moved: false, held: false });
  const unlessMoved =
    <Target>(action?: (target: Target) => void) =>
    (target: Target) => {
      if (!touch.current.moved) action?.(target);
    };
  const press = useStableCallback(unlessMoved(given.onWordPress));
  const longPress = useStableCallback((word: WordRef) => {
    touch.current.held = true;
    unlessMoved(given.onWordLongPress)(word);
  });
  const numberPress = useStableCallback(unlessMoved(given.onAyahNumberPress));

  const onWordPress = given.onWordPress && press;
  const onWordLongPress = given.onWordLongPress && longPress;
  const onAyahNumberPress = given.onAyahNumberPress && numberPress;
  const actions = useMemo(
    () => ({ onWordPress, onWordLongPress, onAyahNumberPress }),
    [onWordPress, onWordLongPress, onAyahNumberPress],
  );

  function release() {
    touch.current.moved = false;
    touched.set(false);
  }

  const touchProps = {
    onTouchStart(event: GestureResponderEvent) {
      touch.current = { from: heightOf(event), moved: false, held: false };
      touched.set(true);
    },
    onTouchMove(event: GestureResponderEvent) {
      touch.current.moved ||= Math.abs(heightOf(event) - touch.current.from) > TAP_SLOP;
    },
    onTouchEnd(event: GestureResponderEvent) {
      // A browser would go on to click whatever the long press has opened under the finger.
      if (touch.current.held && event.cancelable) event.preventDefault();
      release();
    },
    onTouchCancel: release,
  };

  return { actions, touchProps };
}
