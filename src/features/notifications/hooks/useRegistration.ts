import { useEffect } from 'react';
import { students } from '@/lib/database/schema';
import { useLocalQuery } from '@/lib/localData';
import { changeSettings, useSettings } from '@/lib/settings';
import { wantsNotifications } from '../services/preference';
import { usePermission } from './usePermission';

/** Registers a parent's phone once it has a child to hear about, and again at each launch: tokens change. */
export function useRegistration() {
  const isParent = useSettings(({ account }) => account?.role === 'parent');
  const { permission, register } = usePermission();
  const { data: expectsNews } = useLocalQuery(
    ['expectsNews'],
    async (db) => (await db.$count(students)) > 0 && wantsNotifications(db),
    { enabled: isParent },
  );

  useEffect(() => {
    if (!expectsNews || !permission) return;
    if (permission === 'askable') {
      // After one refusal, only Settings asks again.
      if (useSettings.getState().askedForNotifications) return;
      changeSettings({ askedForNotifications: true });
    }
    register();
  }, [expectsNews, permission, register]);
}
