import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { useLocalWrite } from '@/components/useLocalWrite';
import type { Role } from '@/domain/kinds';
import { useResumeDraft } from '@/features/assessment/hooks/useResumeDraft';
import { useFormat } from '@/lib/i18n/format';
import { useToday } from '@/lib/useToday';
import { markHistoryRead } from '@/sync/writes';
import { useHistory } from '../hooks/useHistory';
import type { HistoryEntry } from '../services/history';
import type { StudentRecord } from '../services/student';
import { CardList } from './CardList';
import { SessionRow } from './SessionRow';
import { Shortcut } from './Shortcut';

interface Props {
  student: StudentRecord;
  reader: Role;
  onInvite: () => void;
}

const ROWS_IN_VIEW = 3;

function Shortcuts({ student, reader, onInvite, sessions }: Props & { sessions: HistoryEntry[] }) {
  const { t } = useTranslation(['students', 'comments']);
  const format = useFormat();
  const navigation = useNavigation();
  const resume = useResumeDraft();
  const markRead = useLocalWrite(markHistoryRead);
  const { id: studentId, draftUpdatedAt } = student;
  const isUnreadInView = sessions.slice(0, ROWS_IN_VIEW).some(({ id }) => id === student.unreadSessionId);
  const unreadSessionId = isUnreadInView ? null : student.unreadSessionId;
  const needsParent = reader === 'teacher' && student.parentCount === 0;
  // A newly linked child arrives with a whole history, which nobody should have to open row by row.
  const hasBacklog = student.unreadSessions > ROWS_IN_VIEW;
  if (draftUpdatedAt === null && unreadSessionId === null && !needsParent && !hasBacklog) return null;
  return (
    <View className="gap-3 pb-3">
      {draftUpdatedAt !== null && (
        <Shortcut
          testID="draft-row"
          icon="create-outline"
          tone="warning"
          label={t('history.resume')}
          hint={format.dayAndTime(draftUpdatedAt)}
          onPress={() => resume(studentId)}
        />
      )}
      {unreadSessionId !== null && (
        <Shortcut
          icon="chatbubble-ellipses-outline"
          tone="danger"
          label={t('history.unread')}
          hint={t('comments:unread', { count: student.unread })}
          onPress={() => navigation.navigate('SessionDetail', { sessionId: unreadSessionId })}
        />
      )}
      {hasBacklog && (
        <Button
          compact
          tone="brand"
          icon="checkmark-done"
          label={t('history.markRead')}
          loading={markRead.isPending}
          onPress={() => markRead.mutate(studentId)}
        />
      )}
      {needsParent && (
        <Shortcut
          icon="person-add-outline"
          tone="brand"
          label={t('inviteParent')}
          hint={t('noParent')}
          onPress={onInvite}
        />
      )}
    </View>
  );
}

export function History(props: Props) {
  const { t } = useTranslation('students');
  const format = useFormat();
  const { query, readMore } = useHistory(props.student.id);
  // "Today" becomes "Yesterday" at midnight.
  useToday();
  return (
    <Loaded query={query}>
      {(sessions) => (
        <CardList
          testID="history"
          data={sessions}
          renderItem={({ item }) => (
            <SessionRow
              showsSync={props.reader === 'teacher'}
              session={item}
              day={format.day(item.createdAt)}
            />
          )}
          onEndReached={readMore}
          onEndReachedThreshold={1.5}
          ListHeaderComponent={<Shortcuts {...props} sessions={sessions} />}
          ListEmptyComponent={
            <EmptyState
              icon="book-outline"
              title={t('history.empty')}
              hint={t(`history.emptyHint.${props.reader}`)}
            />
          }
        />
      )}
    </Loaded>
  );
}
