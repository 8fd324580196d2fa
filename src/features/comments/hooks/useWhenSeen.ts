import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ComponentRef } from 'react';
import { AppState, Dimensions, type View } from 'react-native';

const GLANCE_MS = 500;
/** About what a screen's header and footer cover. */
const COVERED = { top: 128, bottom: 80 };
/** So much of a tall view counts, since half of it may not fit. */
const ENOUGH_HEIGHT = 120;

/** Calls `onSeen` while the view given this ref is between the bars of the screen in front. */
export function useWhenSeen(isWatched: boolean, onSeen: () => void) {
  const view = useRef<ComponentRef<typeof View>>(null);
  const isFocused = useIsFocused();
  const report = useEffectEvent(onSeen);

  // Measured rather than told, since scrolling, new rows and the keyboard all move it.
  useEffect(() => {
    if (!isWatched || !isFocused) return;
    const timer = setInterval(() => {
      if (AppState.currentState === 'background') return;
      view.current?.measureInWindow((_left, top, _width, height) => {
        const end = Math.min(top + height, Dimensions.get('window').height - COVERED.bottom);
        const inView = end - Math.max(top, COVERED.top);
        if (inView > Math.min(height / 2, ENOUGH_HEIGHT)) report();
      });
    }, GLANCE_MS);
    return () => clearInterval(timer);
  }, [isWatched, isFocused]);

  return view;
}
