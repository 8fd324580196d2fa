import { View } from 'react-native';
import type { ErrorType } from '@/domain/marks';
import { colors, markColors } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';

const ICONS: Record<ErrorType, IconName> = {
  forgetting: 'help-circle-outline',
  wrong_word: 'swap-horizontal',
  tajweed: 'mic-outline',
  hesitation: 'pause',
};

/** `onWash` turns the disc white, for use on the type's own colour. */
export function ErrorTypeDisc({ type, onWash }: { type: ErrorType; onWash?: boolean }) {
  const { wash, ink } = markColors[type];
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-full"
      style={{ backgroundColor: onWash ? colors.white : wash }}
    >
      <Icon name={ICONS[type]} size={20} color={ink} />
    </View>
  );
}
