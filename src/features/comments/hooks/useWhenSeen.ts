import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ComponentRef } from 'react';
import { AppState, Dimensions, type View } from 'react-native';

const GLANCE_MS = 500;
/** About what a screen's top bar, and its footer, each cover. */
const BAR_HEIGHT = 96;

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
        const middle = top + height / 2;
        if (middle > BAR_HEIGHT && middle < Dimensions.get('window').height - BAR_HEIGHT) report();
      });
    }, GLANCE_MS);
    return () => clearInterval(timer);
  }, [isWatched, isFocused]);

  return view;
}
