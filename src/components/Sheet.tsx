import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackKey } from './useBackKey';
import { useKeyboardDismissal } from './useKeyboardDismissal';

interface Props {
  label: string;
  /** Asked for by the scrim, a drag or the back button. The sheet stays until it is no longer rendered. */
  onClose: () => unknown;
  /** Fills most of the screen, for children that bring a BottomSheetFlatList. Otherwise it fits them. */
  tall?: boolean;
  /** How much of the screen a fitted sheet covers. */
  onHeight?: (height: number) => void;
  children: ReactNode;
}

export const InsideSheet = createContext(false);

const HANDLE_HEIGHT = 24;
const TALL_SHARE = 0.88;
const TALL = [`${100 * TALL_SHARE}%`];
const QUICK = { duration: 160 };

const Handle = () => (
  <View testID="sheet-handle" className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
    <View className="h-1 w-10 rounded-full bg-outline/50" />
  </View>
);

// The library's own background announces itself to screen readers, in English.
const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View className="rounded-t-sheet bg-white" style={style} />
);

/** Render it in a Screen's `overlay` while it is open, or alone in a transparent route. */
export function Sheet({ label, onClose, tall, onHeight, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // Until the library has measured itself a list would be as tall as all its rows, and could not scroll.
  const maxHeight = useSafeAreaFrame().height * TALL_SHARE;
  const sheet = useRef<BottomSheet>(null);
  useBackKey(onClose);
  useKeyboardDismissal();

  async function closeAfterDrag() {
    await onClose();
    // Still here a frame later: the owner chose to keep it.
    requestAnimationFrame(() => sheet.current?.expand());
  }

  const reportHeight = (event: LayoutChangeEvent) =>
    onHeight?.(event.nativeEvent.layout.height + HANDLE_HEIGHT);

  return (
    <View role="dialog" aria-modal aria-label={label} className="absolute inset-0 overflow-hidden">
      <Pressable
        role="button"
        aria-label={t('close')}
        testID="scrim"
        onPress={() => onClose()}
        className="flex-1 bg-ink/25"
      />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={QUICK}
        backgroundComponent={Background}
        handleComponent={Handle}
        enableDynamicSizing={!tall}
        snapPoints={tall ? TALL : undefined}
        // With it, the library holds a list at its top while the sheet rises, so none could open further down.
        enableContentPanningGesture={!tall}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        onClose={closeAfterDrag}
      >
        <InsideSheet value>
          {tall ? (
            <View className="w-full max-w-column flex-1 gap-3 self-center px-gutter" style={{ maxHeight }}>
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                onLayout={reportHeight}
                className="w-full max-w-column gap-3 self-center px-gutter"
                style={{ paddingBottom: insets.bottom + 16 }}
              >
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </InsideSheet>
      </BottomSheet>
    </View>
  );
}
