import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useDirection } from '@/lib/i18n/language';
import { colors, tones, type Tone } from '@/lib/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

const POINTS_SIDEWAYS = /^(arrow-(back|forward)|chevron-(back|forward)|send|log-out|list)/;
const mirrored = { transform: [{ scaleX: -1 }] };

export function Icon({
  name,
  size = 22,
  color = colors.brand,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  const flip = useDirection() === 'rtl' && POINTS_SIDEWAYS.test(name);
  return <Ionicons aria-hidden name={name} size={size} color={color} style={flip && mirrored} />;
}

export function IconDisc({
  name,
  size = 44,
  tone = 'brand',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}) {
  const { wash, ink } = tones[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[wash] }}
    >
      <Icon name={name} size={Math.round(size * 0.48)} color={colors[ink]} />
    </View>
  );
}
