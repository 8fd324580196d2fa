import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useServerStep } from '@/features/auth/hooks/useServerStep';
import { OfflineBanner } from '@/features/connection/components/OfflineBanner';
import { useLocalQuery } from '@/lib/localData';
import type { ScreenProps } from '@/lib/routes';
import { useSettings } from '@/lib/settings';
import { useSync, useSyncStatus } from '@/sync/SyncProvider';
import { DeletionLosses } from '../components/DeletionLosses';
import { countOwnRecords, deleteEverywhere, isConfirmation } from '../services/deletion';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('settings');
  const account = useSettings((settings) => settings.account);
  const online = useSyncStatus((status) => status.online);
  const counts = useLocalQuery(['ownRecords'], countOwnRecords);
  const deleting = useServerStep(deleteEverywhere);
  const [typed, setTyped] = useState('');

  // The counts should include what another phone added a moment ago.
  const { syncNow } = useSync();
  useEffect(() => void syncNow(), [syncNow]);

  if (!account) return null;
  const problem = deleting.failure?.reason ?? (online ? null : 'offline');
  const hasStudents = account.role === 'teacher' && counts.data?.students !== 0;
  return (
    <Screen
      header={
        <>
          {online && <OfflineBanner />}
          <TopBar title={t('deletion.action')} />
        </>
      }
      footer={
        <View className="flex-1 gap-3">
          {problem && <Notice text={t(`deletion.problem.${problem}`)} />}
          <View className="flex-row flex-wrap gap-3">
            <Button
              tone="brand"
              className="grow"
              label={t(hasStudents ? 'deletion.keepStudents' : 'deletion.keepAccount')}
              disabled={deleting.isPending}
              onPress={navigation.goBack}
            />
            <Button
              tone="alert"
              className="min-w-24 grow"
              label={t('delete')}
              disabled={!isConfirmation(typed)}
              loading={deleting.isPending}
              onPress={() => deleting.run(account.id)}
            />
          </View>
        </View>
      }
    >
      <View className="gap-2">
        <Text role="heading" variant="title">
          {t('deletion.title')}
        </Text>
        <Text color="muted">{t(`deletion.${account.role}`)}</Text>
      </View>
      <Loaded query={counts}>{(data) => <DeletionLosses role={account.role} counts={data} />}</Loaded>
      <Field
        label={t('deletion.confirm', { word: t('deletion.word') })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
