import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARD_CLASSES } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { ScorePill } from '@/components/Score';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { rangeOf } from '@/lib/database/sessionRange';
import { UnreadBadge } from '@/features/comments/components/UnreadBadge';
import { SyncBadge } from '@/features/connection/components/SyncBadge';
import { SyncState } from '@/features/connection/components/SyncState';
import { useFormat } from '@/lib/i18n/format';
import type { HistoryEntry } from '../services/history';

const DISCS = {
  memorization: { name: 'book-outline', tone: 'brand' },
  review: { name: 'repeat', tone: 'neutral' },
} as const;

interface Props {
  session: HistoryEntry;
  day: string;
  /** A parent sends no sessions, so theirs are always synced. */
  showsSync: boolean;
}

export const SessionRow = memo(function SessionRow({ session, day, showsSync }: Props) {
  const { t } = useTranslation('students');
  const format = useFormat();
  const navigation = useNavigation();
  const { id: sessionId, type, score, state } = session;
  const occasion = `${t(`sessionType.${type}`)} · ${day}`;
  const unread = Number(session.unread) + session.unreadComments;
  return (
    <SyncState recordId={sessionId} state={state} failure={session.failure}>
      <Touchable
        testID="session-row"
        namedByContent
        onPress={() => navigation.navigate('SessionDetail', { sessionId })}
        className={`${CARD_CLASSES} flex-row items-center gap-3`}
      >
        <IconDisc {...DISCS[type]} />
        <View className="flex-1">
          <Text variant="strong">{format.range(rangeOf(session))}</Text>
          <Text variant="small" color="muted">
            {occasion}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
            {showsSync && <SyncBadge state={state} />}
            <UnreadBadge count={unread} />
          </View>
        </View>
        <ScorePill score={score} testID="session-score" />
      </Touchable>
    </SyncState>
  );
});
