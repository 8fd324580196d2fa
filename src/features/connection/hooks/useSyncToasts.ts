import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { useSyncEvent } from '@/sync/SyncProvider';

export function useSyncToasts(): void {
  const { t } = useTranslation('sync');
  useSyncEvent('savedOffline', () => showToast(t('savedOffline'), 'cloud-upload-outline'));
  useSyncEvent('refused', () => showToast(t('refused'), 'alert-circle-outline'));
}
