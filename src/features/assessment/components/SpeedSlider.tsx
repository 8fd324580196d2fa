import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { Text } from '@/components/Text';
import { useDirection } from '@/lib/i18n/language';
import { changeSettings, useSettings } from '@/lib/settings';

const SPEEDS = [1, 2, 3, 4, 5];
const STEPS = SPEEDS.length - 1;
const THUMB = 32;

const clamped = (speed: number) => Math.min(Math.max(speed, 1), SPEEDS.length);

/** RNEUI's slider does not drag in a right-to-left layout. */
export function SpeedSlider() {
  const { t } = useTranslation('assessment');
  const mirrored = useDirection() === 'rtl';
  const speed = useSettings((settings) => settings.scrollSpeed);
  const [underFinger, setUnderFinger] = useState<number | null>(null);
  const track = useRef({ left: 0, width: 0 });

  function choose(value: number) {
    const scrollSpeed = Math.round(clamped(value));
    if (scrollSpeed !== speed) changeSettings({ scrollSpeed });
  }

  function follow({ nativeEvent }: GestureResponderEvent) {
    const { left, width } = track.current;
    const fromLeft = (nativeEvent.pageX - left - THUMB / 2) / (width - THUMB);
    const value = clamped(1 + STEPS * (mirrored ? 1 - fromLeft : fromLeft));
    setUnderFinger(value);
    choose(value);
  }

  const passed = (underFinger ?? speed) - 1;
  return (
    <View
      accessible
      role="slider"
      aria-label={t('tools.speed')}
      aria-valuemin={1}
      aria-valuemax={SPEEDS.length}
      aria-valuenow={speed}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        choose(speed + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => {
        track.current.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        follow(event);
      }}
      onResponderMove={follow}
      onResponderRelease={() => setUnderFinger(null)}
      onResponderTerminate={() => setUnderFinger(null)}
      className="h-touch flex-1 justify-center web:touch-none"
    >
      {/* Touches must land on the slider itself, since locationX is measured from what was touched. */}
      <View className="flex-row items-center" style={{ pointerEvents: 'none' }}>
        <View className="absolute h-1.5 w-full flex-row items-center justify-between rounded-full bg-hairline px-3.5">
          {SPEEDS.map((step) => (
            <View key={step} className="h-1 w-1 rounded-full bg-muted" />
          ))}
        </View>
        <View className="h-1.5 rounded-full bg-brand" style={{ flexGrow: passed }} />
        <View
          testID="speed-thumb"
          className="items-center justify-center rounded-full bg-brand"
          style={{ width: THUMB, height: THUMB }}
        >
          <Text medium color="white" selectable={false} maxFontSizeMultiplier={1.2}>
            {speed}
          </Text>
        </View>
        <View style={{ flexGrow: STEPS - passed }} />
      </View>
    </View>
  );
}
