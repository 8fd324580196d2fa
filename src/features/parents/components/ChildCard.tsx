import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ScoreBadge, ScorePill } from '@/components/Score';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UnreadBadge } from '@/features/comments/components/UnreadBadge';
import { rangeOf } from '@/lib/database/sessionRange';
import { useFormat } from '@/lib/i18n/format';
import { isolated } from '@/lib/i18n/language';
import { colors } from '@/lib/theme/tokens';
import type { Child } from '../services/children';

const Onward = () => <Icon name="chevron-forward" size={18} color={colors.muted} />;

export function ChildCard({ child }: { child: Child }) {
  const { t } = useTranslation('parents');
  const format = useFormat();
  const navigation = useNavigation();
  const { lastSession: last, quotedSession } = child;
  // The badge sits on the part that leads to the news: the quoted session, or else the child's history.
  const unreadInHistory = quotedSession?.hasNews ? 0 : child.unread;
  const summary = last
    ? `${format.day(last.createdAt)} · ${t(`sessionType.${last.type}`)}`
    : t('home.noSessions', { teacher: isolated(child.teacherName ?? t('role.teacher')) });

  return (
    <Card testID="child" className="gap-3">
      <Touchable
        testID="child-summary"
        namedByContent
        onPress={() => navigation.navigate('StudentDetail', { studentId: child.id })}
        className="flex-row items-center gap-3"
      >
        <Avatar name={child.name} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {isolated(child.name)}
          </Text>
          <Text variant="small" color="muted">
            {summary}
          </Text>
          {unreadInHistory > 0 && (
            <View className="mt-1 items-start">
              <UnreadBadge count={unreadInHistory} />
            </View>
          )}
        </View>
        {last ? <ScoreBadge score={last.score} testID="last-score" /> : <Onward />}
      </Touchable>
      {quotedSession && <LatestFeedback child={child} session={quotedSession} />}
    </Card>
  );
}

function LatestFeedback({ child, session }: { child: Child; session: NonNullable<Child['quotedSession']> }) {
  const { t } = useTranslation('parents');
  const format = useFormat();
  const navigation = useNavigation();
  // Feedback on an earlier session must not read as being about the score above it.
  const isEarlier = session.id !== child.lastSession?.id;
  return (
    <Touchable
      testID="latest-feedback"
      namedByContent
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      className="gap-1 rounded-control bg-surface px-4 pb-3 pt-2.5"
    >
      <View className="-me-1 min-h-7 flex-row items-center gap-2">
        <Text variant="small" medium color="brand" className="flex-1">
          {isEarlier && `${format.day(session.createdAt)} · `}
          {format.range(rangeOf(session))}
        </Text>
        {isEarlier && <ScorePill score={session.score} />}
        {session.hasNews ? <UnreadBadge count={child.unread} /> : <Onward />}
      </View>
      <Text numberOfLines={3}>{session.feedback ?? t('home.openSession')}</Text>
      {!!child.teacherName && (
        <Text variant="small" color="slate" numberOfLines={1}>
          {isolated(child.teacherName)}
        </Text>
      )}
    </Touchable>
  );
}
