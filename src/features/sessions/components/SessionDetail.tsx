import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreBadge } from '@/components/Score';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { CommentComposer } from '@/features/comments/components/CommentComposer';
import { OfflineBanner } from '@/features/connection/components/OfflineBanner';
import { useFormat } from '@/lib/i18n/format';
import { useSettings } from '@/lib/settings';
import type { SessionRecord } from '../services/session';
import { FeedbackSheet } from './FeedbackSheet';
import { Summary } from './Summary';

export function SessionDetail({ session, onDelete }: { session: SessionRecord; onDelete: () => void }) {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const isTeacher = useSettings(({ account }) => account?.role === 'teacher');
  const [isEditing, setEditing] = useState(false);
  return (
    <Screen
      testID="session-detail"
      scroll={false}
      header={
        <><OfflineBanner /><TopBar title={session.studentName}
          subtitle={`${t(`sessionType.${session.type}`)} · ${format.dayAndTime(session.createdAt)}`}
          trailing={<ScoreBadge score={session.score} />}
        /></>} footer={<CommentComposer sessionId={session.id} />}
      overlay={isEditing && <FeedbackSheet session={session} onClose={() => setEditing(false)} />}
    >
      <Summary
        session={session}
        canEdit={isTeacher}
        onEditFeedback={() => setEditing(true)}
        onDelete={onDelete}
      />
    </Screen>
  );
}
