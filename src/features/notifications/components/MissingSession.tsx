import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingCards } from '@/components/Loaded';
import { useSync, useSyncStatus } from '@/sync/SyncProvider';

/** Stands in for a session that is not on the device. A push can be ahead of the pull, so it pulls first. */
export function MissingSession() {
  const { t } = useTranslation('notifications');
  const { syncNow } = useSync();
  const online = useSyncStatus((status) => status.online);
  const { mutate: pull, data: outcome } = useMutation({ mutationFn: () => syncNow() });
  useEffect(() => pull(), [pull, online]);

  if (!outcome) return <LoadingCards />;
  if (outcome.ok)
    return (
      <EmptyState icon="document-outline" tone="neutral" title={t('gone.title')} hint={t('gone.hint')} />
    );
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('unreached.title')}
      hint={t('unreached.hint')}
    >
      <Button label={t('retry')} onPress={pull} />
    </EmptyState>
  );
}
