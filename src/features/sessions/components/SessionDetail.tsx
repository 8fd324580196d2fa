import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ScoreBadge } from '@/components/Score';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { wordKey } from '@/domain/marks';
import { CommentComposer } from '@/features/comments/components/CommentComposer';
import { OfflineBanner } from '@/features/connection/components/OfflineBanner';
import { Mushaf } from '@/features/mushaf/components/Mushaf';
import { TajweedLegend } from '@/features/mushaf/components/TajweedLegend';
import { useFormat } from '@/lib/i18n/format';
import { useSettings } from '@/lib/settings';
import type { WordRef } from '@/quran/types';
import { useMarkOpened } from '../hooks/useMarkOpened';
import type { SessionRecord } from '../services/session';
import { Conversation } from './Conversation';
import { FeedbackSheet } from './FeedbackSheet';
import { MarkStepper } from './MarkStepper';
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
  const [markIndex, setMarkIndex] = useState(0);
  const { marks } = session;
  const mark = tab === 'mushaf' ? marks[markIndex] : undefined;
  useMarkOpened(session);

  function showMark(word: WordRef) {
    const index = marks.findIndex((marked) => wordKey(marked) === wordKey(word));
    if (index >= 0) setMarkIndex(index);
    setTab('mushaf');
    Keyboard.dismiss();
  }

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
        <>
          {mark && <MarkStepper mark={mark} index={markIndex} total={marks.length} onStep={setMarkIndex} />}
          {/* Only hidden, because it holds what has been typed. */}
          <View className="flex-1 flex-row" style={{ display: mark ? 'none' : 'flex' }}>
            <CommentComposer sessionId={session.id} onSent={() => setTab('comments')} />
          </View>
        </>
      }
      overlay={isEditing && <FeedbackSheet session={session} onClose={() => setEditing(false)} />}
    >
      <TabBar label={t('tabs.label')} options={tabs} value={tab} onChange={setTab} />
      {tab === 'summary' && (
        <Summary
          session={session}
          canEdit={isTeacher}
          onMarkPress={showMark}
          onEditFeedback={() => setEditing(true)}
          onDelete={onDelete}
        />
      )}
      {tab === 'mushaf' && (
        <>
          <TajweedLegend />
          <Mushaf
            range={session.range}
            marks={marks}
            initialWord={mark && { ...mark, wordIndex: 0 }}
            selectedWord={mark}
            onWordPress={showMark}
          />
        </>
      )}
      {tab === 'comments' && <Conversation sessionId={session.id} />}
    </Screen>
  );
}
