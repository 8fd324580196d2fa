import { View, type ViewProps } from 'react-native';
import { colors, tones, type Tone } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'testID' | 'aria-label' | 'role' | 'accessible'> {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status, count or badge. It cannot be tapped. */
export function Pill({ text, tone = 'brand', icon, ...props }: Props) {
  const { wash, ink } = tones[tone];
  return (
    <View
      {...props}
      className="min-h-7 flex-row items-center justify-center gap-1 rounded-full px-2.5"
      style={{ backgroundColor: colors[wash] }}
    >
      {icon && <Icon name={icon} size={14} color={colors[ink]} />}
      <Text variant="small" medium color={ink}>
        {text}
      </Text>
    </View>
  );
}
