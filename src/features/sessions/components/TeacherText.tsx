import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { colors, tones, type Tone } from '@/lib/theme/tokens';

interface Props {
  label: string;
  text: string;
  tone: Tone;
  /** An action beside the text. */
  children?: ReactNode;
}

export function TeacherText({ label, text, tone, children }: Props) {
  const { wash, ink } = tones[tone];
  return (
    <View className="flex-row items-start gap-3 rounded-card p-4" style={{ backgroundColor: colors[wash] }}>
      <View className="flex-1 gap-1">
        <Text role="heading" variant="label" color={ink}>
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </View>
      {children}
    </View>
  );
}
