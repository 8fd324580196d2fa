import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useLocalStore } from '@/lib/localData';
import type { Routes } from '@/lib/routes';
import { useSettings } from '@/lib/settings';
import { useSync, useSyncEvent } from '@/sync/SyncProvider';
import { useRegistration } from '../hooks/useRegistration';
import {
  announceComments,
  announceSessions,
  claimAnnouncement,
  shouldShowPush,
} from '../services/announcements';
import { usePushGateway, type Subject } from '../services/pushGateway';
import { tidyTray } from '../services/tray';

/** When a notification fails, the unread badge still tells the news. */
const quietly = (task: Promise<unknown>) => void task.catch(() => undefined);

/** Raises, opens and clears the signed-in account's notifications. It draws nothing. */
export function NotificationWatcher({ navigation }: { navigation: NavigationContainerRef<Routes> }) {
  const gateway = usePushGateway();
  const store = useLocalStore();
  const { syncNow } = useSync();
  const isTeacher = useSettings(({ account }) => account?.role === 'teacher');
  useRegistration();

  function isOffScreen({ sessionId }: Subject) {
    const route = navigation.getCurrentRoute();
    return route?.name !== 'SessionDetail' || route.params.sessionId !== sessionId;
  }

  useSyncEvent('newSessions', (news) => quietly(announceSessions(store, gateway, news)));
  useSyncEvent('newComments', (news) => {
    if (isTeacher) quietly(announceComments(store, gateway, news.filter(isOffScreen)));
  });

  const open = useEffectEvent((subject: Subject) => {
    const { sessionId } = subject;
    quietly(claimAnnouncement(store, sessionId));
    // On top of what is open, so that an assessment or a half-typed comment is still there afterwards.
    if (isOffScreen(subject)) navigation.dispatch(StackActions.push('SessionDetail', { sessionId }));
  });
  useEffect(() => gateway.onOpen((subject) => open(subject)), [gateway]);

  useEffect(
    () => gateway.onPush((subject) => shouldShowPush(store, subject).finally(() => void syncNow())),
    [gateway, store, syncNow],
  );

  useEffect(() => store.onChange(() => quietly(tidyTray(store, gateway))), [gateway, store]);

  // A sign-out with no connection cannot withdraw the token from the server, so the device gives it up.
  useEffect(
    () =>
      useSettings.subscribe((settings, before) => {
        if (settings.account?.id !== before.account?.id) quietly(gateway.unregister());
      }),
    [gateway],
  );

  return null;
}
