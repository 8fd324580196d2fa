import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { MissingSession } from '@/features/notifications/components/MissingSession';
import { useFormat } from '@/lib/i18n/format';
import { useLocalQuery } from '@/lib/localData';
import type { ScreenProps } from '@/lib/routes';
import { deleteSession } from '@/sync/writes';
import { SessionDetail } from '../components/SessionDetail';
import { useDeleteAndLeave } from '../hooks/useDeleteAndLeave';
import { readSession } from '../services/session';

export function SessionDetailScreen({ route }: ScreenProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const { t } = useTranslation('sessions');
  const format = useFormat();
  // Not kept between visits, because what is unread now decides the first tab.
  const query = useLocalQuery(['sessionDetail', sessionId], (db) => readSession(db, sessionId), {
    gcTime: 0,
  });
  const removal = useDeleteAndLeave((store) => deleteSession(store, sessionId), t('remove.done'));
  const session = query.data;

  if (!session || removal.isDone) {
    return (
      <Screen scroll={false} header={<TopBar title={t('title')} />}>
        <Loaded query={query}>{() => !removal.isDone && <MissingSession key={sessionId} />}</Loaded>
      </Screen>
    );
  }

  const before = session.positionIfDeleted;
  const hints = [
    t('remove.hint'),
    before &&
      t('remove.positionGoesBack', {
        position: format.place(before),
      }),
  ];
  const question = {
    title: t('remove.title'),
    hint: hints.filter(Boolean).join(' '),
    action: t('remove.action'),
  };
  return <SessionDetail key={sessionId} session={session} onDelete={() => removal.ask(question)} />;
}
