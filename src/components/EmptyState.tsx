import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/theme/tokens';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  iconSize?: number;
  tone?: Tone;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, iconSize = 88, tone, title, hint, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 p-6">
      <IconDisc name={icon} size={iconSize} tone={tone} />
      <Text role="heading" variant="title" align="center" className="mt-2">
        {title}
      </Text>
      {!!hint && (
        <Text color="muted" align="center" className="max-w-80">
          {hint}
        </Text>
      )}
      {!!children && <View className="mt-4 w-full max-w-80 gap-2">{children}</View>}
    </View>
  );
}
