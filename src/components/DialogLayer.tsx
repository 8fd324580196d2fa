import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useBackKey } from './useBackKey';
import { useKeyboardDismissal } from './useKeyboardDismissal';

interface Props {
  onRequestClose: () => void;
  children: ReactNode;
}

/** Stands in for Modal, which iOS never shows if another is still closing or a modal screen is open. */
export function DialogLayer({ onRequestClose, children }: Props) {
  useBackKey(onRequestClose);
  useKeyboardDismissal();
  const layer = (
    <View aria-modal className="absolute inset-0">
      {children}
    </View>
  );
  return Platform.OS === 'ios' ? <FullWindowOverlay>{layer}</FullWindowOverlay> : layer;
}
