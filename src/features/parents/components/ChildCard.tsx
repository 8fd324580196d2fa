import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ScoreBadge } from '@/components/Score';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UnreadBadge } from '@/features/comments/components/UnreadBadge';
import { rangeOf } from '@/features/sessions/services/sessionRange';
import type { Session } from '@/lib/database/schema';
import { useFormat } from '@/lib/i18n/format';
import { isolated } from '@/lib/i18n/language';
import { colors } from '@/lib/theme/tokens';
import type { Child } from '../services/children';

export function ChildCard({ child }: { child: Child }) {
  const { t } = useTranslation('parents');
  const format = useFormat();
  const navigation = useNavigation();
  const { lastSession: last } = child;
  const teacher = child.teacherName && t('home.teacher', { name: isolated(child.teacherName) });
  const summary = last
    ? [format.day(last.createdAt), t(`sessionType.${last.type}`), format.surah(last.startSurah)].join(' · ')
    : t('home.noSessions');
  const score = last && format.spokenScore(last.score);

  return (
    <Card testID="child" className="gap-3">
      <Touchable
        testID="child-summary"
        aria-label={[child.name, teacher, summary, score].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('StudentDetail', { studentId: child.id })}
        className="flex-row items-center gap-3"
      >
        <Avatar name={child.name} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {isolated(child.name)}
          </Text>
          <Text variant="small" color="muted">
            {summary}
          </Text>
          {!!teacher && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {teacher}
            </Text>
          )}
        </View>
        {last ? <ScoreBadge score={last.score} testID="last-score" /> : <Onward />}
      </Touchable>
      {last && <LatestFeedback child={child} session={child.lastWithFeedback ?? last} />}
    </Card>
  );
}

const Onward = () => <Icon name="chevron-forward" size={18} color={colors.muted} />;

function LatestFeedback({ child, session }: { child: Child; session: Session }) {
  const { t } = useTranslation(['parents', 'comments']);
  const format = useFormat();
  const navigation = useNavigation();
  // Feedback on an earlier passage must not read as being about the score above it.
  const about =
    session.id !== child.lastSession?.id &&
    `${format.day(session.createdAt)} · ${format.range(rangeOf(session))}`;
  const unread = child.unread > 0 && t('comments:unread', { count: child.unread });
  return (
    <Touchable
      testID="latest-feedback"
      aria-label={[t('home.openSession'), about, session.feedback, unread].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      className="min-h-14 flex-row items-center gap-2 rounded-control bg-surface py-3 pe-3 ps-4"
    >
      <View className="flex-1">
        {!!about && (
          <Text variant="small" color="slate">
            {about}
          </Text>
        )}
        <Text numberOfLines={3} color={session.feedback ? 'ink' : 'brand'}>
          {session.feedback ?? t('home.openSession')}
        </Text>
      </View>
      {unread ? <UnreadBadge count={child.unread} /> : <Onward />}
    </Touchable>
  );
}
