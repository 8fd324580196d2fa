import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirmRemoval } from '@/components/Dialog';
import { showToast } from '@/components/Toast';
import { useLocalWrite } from '@/components/useLocalWrite';
import type { LocalStore } from '@/lib/database/localStore';

/** Asks, deletes the record that a screen shows, and leaves the screen. */
export function useDeleteAndLeave(remove: (store: LocalStore) => Promise<void>, doneMessage: string) {
  const navigation = useNavigation();
  const { mutate, isSuccess: isDone } = useLocalWrite(remove);
  // After a render, so that the screen has dropped its guard on typed text.
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  async function ask(question: Parameters<typeof confirmRemoval>[0]) {
    if (await confirmRemoval(question)) mutate(undefined, { onSuccess: () => showToast(doneMessage) });
  }

  return { ask, isDone };
}
