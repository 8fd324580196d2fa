import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScoreBadge } from '@/components/Score';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { CommentComposer } from '@/features/comments/components/CommentComposer';
import { OfflineBanner } from '@/features/connection/components/OfflineBanner';
import { useFormat } from '@/lib/i18n/format';
import { useSettings } from '@/lib/settings';
import { useMarkOpened } from '../hooks/useMarkOpened';
import type { SessionRecord } from '../services/session';
import { Conversation } from './Conversation';
import { FeedbackSheet } from './FeedbackSheet';
import { Summary } from './Summary';
import { TabBar } from './TabBar';

const TABS = ['summary', 'mushaf', 'comments'] as const;
type Tab = (typeof TABS)[number];

/** A new evaluation is read before what was said about it. */
const firstTab = ({ unread, unreadComments }: SessionRecord): Tab =>
  !unread && unreadComments > 0 ? 'comments' : 'summary';

export function SessionDetail({ session, onDelete }: { session: SessionRecord; onDelete: () => void }) {
  const { t } = useTranslation(['sessions', 'comments']);
  const format = useFormat();
  const isTeacher = useSettings(({ account }) => account?.role === 'teacher');
  const [tab, setTab] = useState(firstTab(session));
  const [isEditing, setEditing] = useState(false);
  useMarkOpened(session);

  const count = session.unreadComments;
  const tabs = TABS.map((value) => ({
    value,
    label: t(`tabs.${value}`),
    alert: value === 'comments' && count > 0 ? t('comments:unread', { count }) : undefined,
  }));

  return (
    <Screen
      testID="session-detail"
      scroll={false}
      header={
        <>
          <OfflineBanner />
          <TopBar
            title={session.studentName}
            subtitle={`${t(`sessionType.${session.type}`)} · ${format.dayAndTime(session.createdAt)}`}
            trailing={tab !== 'summary' && <ScoreBadge score={session.score} />}
          />
        </>
      }
      footer={
        <View className="flex-1 flex-row">
          <CommentComposer sessionId={session.id} onSent={() => setTab('comments')} />
        </View>
      }
      overlay={isEditing && <FeedbackSheet session={session} onClose={() => setEditing(false)} />}
    >
      <TabBar label={t('tabs.label')} options={tabs} value={tab} onChange={setTab} />
      {tab === 'summary' && (
        <Summary
          session={session}
          canEdit={isTeacher}
          onEditFeedback={() => setEditing(true)}
          onDelete={onDelete}
        />
      )}
      {tab === 'comments' && <Conversation sessionId={session.id} />}
    </Screen>
  );
}
