import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInheritedKeyboardTop } from './useInheritedKeyboardTop';

interface Props {
  header?: ReactNode;
  /** The main actions, in a row at the bottom. */
  footer?: ReactNode;
  /** An open Sheet. */
  overlay?: ReactNode;
  /** Off for children that scroll themselves; they then set their own padding. */
  scroll?: boolean;
  children: ReactNode;
  testID?: string;
}

const COLUMN = 'w-full max-w-column self-center';

export function Screen({ header, footer, overlay, scroll = true, children, testID }: Props) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const keyboardTop = useInheritedKeyboardTop();
  const bottom = keyboardTop ? frame.y + frame.height - keyboardTop : insets.bottom;
  return (
    <View testID={testID} className="flex-1 bg-white">
      {/* Collapsable, it would re-parent its children when hidden, and Android would blank the mushaf. */}
      <View
        collapsable={false}
        aria-hidden={!!overlay}
        className="flex-1"
        style={{ paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : bottom }}
      >
        {/* Edge-to-edge Android does not shrink the window for the keyboard, so both platforms pad. */}
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={{ flex: 1 }}>
          {header}
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName={`${COLUMN} grow gap-6 p-gutter`}
            >
              {children}
            </ScrollView>
          ) : (
            <View className={`${COLUMN} flex-1`}>{children}</View>
          )}
          {!!footer && (
            <View className="border-t border-track">
              <View className={`${COLUMN} flex-row items-end gap-3 px-gutter py-3`}>{footer}</View>
            </View>
          )}
        </KeyboardAvoidingView>
      </View>
      {overlay}
    </View>
  );
}
