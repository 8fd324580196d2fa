import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded, LoadingCards } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSyncStatus } from '@/sync/SyncProvider';
import { Roster } from '../components/Roster';
import { useRoster } from '../hooks/useRoster';

function NoStudents({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation('students');
  const isKnown = useSyncStatus((status) => status.hasPulled);
  if (!isKnown) return <LoadingCards />;
  return (
    <EmptyState icon="people-outline" title={t('empty.title')} hint={t('empty.hint')}>
      <Button icon="add" label={t('add')} onPress={onAdd} />
    </EmptyState>
  );
}

export function RosterScreen() {
  const { t } = useTranslation('students');
  const navigation = useNavigation();
  const query = useRoster();
  const add = () => navigation.navigate('AddStudent');
  return (
    <Screen
      testID="roster"
      scroll={query.data?.length === 0}
      header={
        <View className="min-h-16 w-full max-w-column flex-row items-center justify-between self-center px-gutter">
          <Text variant="heading" color="brand">
            {t('appName')}
          </Text>
        </View>
      }
    >
      <Loaded query={query}>
        {(roster) =>
          roster.length > 0 ? <Roster roster={roster} onAdd={add} /> : <NoStudents onAdd={add} />
        }
      </Loaded>
    </Screen>
  );
}
