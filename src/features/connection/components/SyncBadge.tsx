import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors } from '@/lib/theme/tokens';
import type { SyncState } from '@/sync/unsentWork';

const LOOKS = {
  pending: { icon: 'cloud-upload-outline', color: 'warning' },
  synced: { icon: 'cloud-done-outline', color: 'slate' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
} as const;

export function SyncBadge({ state }: { state: SyncState }) {
  const { t } = useTranslation('sync');
  const { icon, color } = LOOKS[state];
  return (
    <View testID={`sync-${state}`} className="flex-row items-center gap-1">
      <Icon name={icon} size={15} color={colors[color]} />
      <Text variant="small" color={color}>
        {t(`state.${state}`)}
      </Text>
    </View>
  );
}
