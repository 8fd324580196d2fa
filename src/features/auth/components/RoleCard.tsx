import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconDisc } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Role } from '@/domain/kinds';
import { colors } from '@/lib/theme/tokens';

const ICONS = { teacher: 'book-outline', parent: 'people-outline' } as const;

export function RoleCard({
  role,
  selected,
  onPress,
}: {
  role: Role;
  selected: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('auth');
  return (
    <Touchable
      role="radio"
      aria-label={t(`role.${role}`)}
      aria-checked={selected}
      accessibilityHint={t(`profile.${role}`)}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border-2 p-4 ${
        selected ? 'border-brand bg-tint' : 'border-hairline bg-white'
      }`}
    >
      <IconDisc name={ICONS[role]} size={48} tone={selected ? 'solid' : 'brand'} />
      <View className="flex-1">
        <Text variant="heading" color={selected ? 'brand' : 'ink'}>
          {t(`role.${role}`)}
        </Text>
        <Text variant="small" color="slate">
          {t(`profile.${role}`)}
        </Text>
      </View>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={selected ? colors.brand : colors.outline}
      />
    </Touchable>
  );
}
