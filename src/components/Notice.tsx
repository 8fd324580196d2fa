import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons, under the text. */
  children?: ReactNode;
  testID?: string;
}

export function Notice({ text, tone = 'warning', icon = 'alert-circle-outline', children, testID }: Props) {
  const { wash, ink } = tones[tone];
  return (
    <View testID={testID} className="gap-3 rounded-control p-3" style={{ backgroundColor: colors[wash] }}>
      <View className="flex-row items-center gap-2.5">
        <Icon name={icon} size={20} color={colors[ink]} />
        <Text role="alert" aria-live="polite" variant="small" color={ink} className="flex-1">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
