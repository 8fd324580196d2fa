import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useLocalStore } from '@/lib/localData';
import { useSettings } from '@/lib/settings';
import { setPushToken } from '@/sync/writes';
import { usePushGateway } from '../services/pushGateway';

/** What the system allows, and `register`, which asks for more and gives the server a parent's token. */
export function usePermission() {
  const gateway = usePushGateway();
  const store = useLocalStore();
  const isParent = useSettings(({ account }) => account?.role === 'parent');
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => gateway.permission(),
  });

  // It is changed outside the app: in the phone's settings, or in the system's dialog.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  const { mutate: register } = useMutation({
    async mutationFn() {
      const token = await gateway.register();
      // With permission, no token may only mean no signal, so the one that the server has is left there.
      const isSettled = token !== null || (await gateway.permission()) !== 'granted';
      if (isParent && isSettled) await setPushToken(store, token);
    },
    onSettled: () => refetch(),
  });

  return { permission, register };
}
