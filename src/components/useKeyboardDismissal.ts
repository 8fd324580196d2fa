import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

/** Puts away a keyboard that is up when the caller mounts, and would cover it. */
export function useKeyboardDismissal(): void {
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
}
