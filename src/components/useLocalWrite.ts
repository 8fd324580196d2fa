import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { LocalStore } from '@/lib/database/localStore';
import { useLocalStore } from '@/lib/localData';
import { showToast } from './Toast';

/** A write to SQLite that tells the user when it fails. */
export function useLocalWrite<Input = void, Output = unknown>(
  write: (store: LocalStore, input: Input) => Promise<Output>,
) {
  const { t } = useTranslation();
  const store = useLocalStore();
  return useMutation({
    mutationFn: (input: Input) => write(store, input),
    onError: () => showToast(t('writeFailed'), 'alert-circle-outline'),
  });
}
