import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  leave?: 'back' | 'close';
  onLeave?: () => void;
  trailing?: ReactNode;
}

export function TopBar({ title, subtitle, leave = 'back', onLeave, trailing }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-16 flex-row items-center gap-1 border-b border-track bg-white py-1.5 pe-3 ps-1.5">
      <IconButton
        icon={leave === 'back' ? 'arrow-back' : 'close'}
        label={t(leave)}
        onPress={onLeave ?? navigation.goBack}
      />
      <View className="flex-1">
        <Text role="heading" variant="heading" color="brand" numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
