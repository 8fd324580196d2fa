import { useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';

const MOVES = ['keyboardWillShow', 'keyboardWillHide', 'keyboardDidShow', 'keyboardDidHide'] as const;

/** The top of a keyboard that was up at mount, until it moves: KeyboardAvoidingView sees only moves. */
export function useInheritedKeyboardTop(): number | undefined {
  const [top, setTop] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined));

  useLayoutEffect(() => {
    if (!top) return;
    const subscriptions = MOVES.map((move) => Keyboard.addListener(move, () => setTop(undefined)));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [top]);

  return top;
}
