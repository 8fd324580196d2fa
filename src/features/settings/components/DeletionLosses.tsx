import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Role } from '@/domain/kinds';
import { useSyncStatus } from '@/sync/SyncProvider';

interface Props {
  role: Role;
  counts: { students: number; sessions: number; comments: number };
}

export function DeletionLosses({ role, counts: { students, sessions, comments } }: Props) {
  const { t } = useTranslation('settings');
  const isWhole = useSyncStatus((status) => status.hasPulled);
  const tile = (kind: 'students' | 'sessions' | 'links' | 'comments', count: number) => (
    <View accessible className="flex-1 rounded-card bg-dangerTint px-4 py-3">
      <Text variant="label" color="danger">
        {t(`deletion.lost.${kind}`)}
      </Text>
      <Text variant="hero" color="danger" testID={`lost-${kind}`}>
        {count}
      </Text>
    </View>
  );
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        {tile(role === 'teacher' ? 'students' : 'links', students)}
        {role === 'teacher' ? tile('sessions', sessions) : tile('comments', comments)}
      </View>
      {!isWhole && <Notice text={t('deletion.partial')} />}
    </View>
  );
}
