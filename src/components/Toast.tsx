import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const SHOWN_MS = 4000;

const useToast = create<{ text: string; icon: IconName } | null>(() => null);

export function showToast(text: string, icon: IconName = 'checkmark-circle-outline'): void {
  useToast.setState({ text, icon }, true);
  AccessibilityInfo.announceForAccessibility(text);
}

/** Over the title, where it hides no work and no keyboard covers it. Touches pass through. */
export function ToastHost() {
  const toast = useToast();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState(null, true), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <View
      className="absolute w-full items-center px-gutter"
      style={{ top: insets.top + 8, pointerEvents: 'none' }}
    >
      <View
        role="status"
        testID="toast"
        className="max-w-full flex-row items-center gap-2 rounded-control bg-ink px-4 py-3"
      >
        <Icon name={toast.icon} size={20} color={colors.white} />
        <Text color="white" className="shrink">
          {toast.text}
        </Text>
      </View>
    </View>
  );
}
