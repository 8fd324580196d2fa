import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingCards } from '@/components/Loaded';
import { FailedWork } from '@/features/connection/components/FailedWork';
import { FirstPullProgress } from '@/features/connection/components/FirstPullProgress';
import { useSyncStatus } from '@/sync/SyncProvider';
import { ScrollingTab } from './ScrollingTab';

/** Until the server has answered once, an empty store does not mean an empty class. */
export function NoStudents() {
  const { t } = useTranslation('students');
  const navigation = useNavigation();
  const state = useSyncStatus(({ hasPulled, online, signIn }) => {
    if (hasPulled) return 'empty';
    return online && signIn === 'valid' ? 'arriving' : 'unreached';
  });
  return (
    <ScrollingTab>
      <FirstPullProgress />
      <FailedWork />
      {state === 'arriving' ? (
        <View className="-mx-gutter">
          <LoadingCards />
        </View>
      ) : (
        <EmptyState
          icon={state === 'empty' ? 'people-outline' : 'cloud-offline-outline'}
          title={t(`${state}.title`)}
          hint={t(`${state}.hint`)}
        >
          <Button icon="add" label={t('add')} onPress={() => navigation.navigate('AddStudent')} />
        </EmptyState>
      )}
    </ScrollingTab>
  );
}
