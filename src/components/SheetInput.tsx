import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useLayoutEffect, useRef, useState, type ComponentRef, type Ref } from 'react';
import { Keyboard, type TextInput, type TextInputProps } from 'react-native';

type Handle = ComponentRef<typeof TextInput>;

const Input = BottomSheetTextInput as unknown as typeof TextInput;

/** A sheet rises only for a keyboard that it sees arrive, so autoFocus waits for an earlier one to go. */
export function SheetInput({ autoFocus, ref, ...props }: TextInputProps & { ref?: Ref<Handle> }) {
  const input = useRef<Handle>(null);
  const [waits] = useState(() => autoFocus && Keyboard.isVisible());
  useImperativeHandle(ref, () => input.current!, []);

  useLayoutEffect(() => {
    if (!waits) return;
    const hidden = Keyboard.addListener('keyboardDidHide', () => {
      hidden.remove();
      input.current?.focus();
    });
    return () => hidden.remove();
  }, [waits]);

  return <Input {...props} ref={input} autoFocus={autoFocus && !waits} />;
}
