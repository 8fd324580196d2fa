import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { ScorePill } from '@/components/Score';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { UnreadBadge } from '@/features/comments/components/UnreadBadge';
import { useFormat } from '@/lib/i18n/format';
import { colors } from '@/lib/theme/tokens';
import { wasHeardOn, type RosterEntry } from '../services/roster';

interface Props {
  student: RosterEntry;
  today: number;
}

export const StudentRow = memo(function StudentRow({ student, today }: Props) {
  const { t } = useTranslation('students');
  const format = useFormat();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { id: studentId, name, position, lastHeardAt, lastScore: score, hasDraft, unread } = student;
  const heardToday = wasHeardOn(student, today);
  const lastHeard = lastHeardAt === null ? t('notHeardYet') : format.day(lastHeardAt);
  const scorePill = score !== null && <ScorePill score={score} testID="last-score" />;
  return (
    <View testID="student-row" className="flex-row items-center rounded-card border border-hairline pe-4">
      <Touchable
        namedByContent
        onPress={() => navigation.navigate('StudentDetail', { studentId })}
        className="flex-1 flex-row items-center gap-3 py-3 pe-3 ps-4"
      >
        {!isNarrow && <Avatar name={name} />}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" color="muted">
            {format.place(position)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <View className="flex-row items-center gap-1">
              {heardToday && <Icon name="checkmark-circle" size={15} color={colors.success} />}
              <Text variant="small" medium={heardToday} color={heardToday ? 'success' : 'muted'}>
                {lastHeard}
              </Text>
            </View>
            {isNarrow && scorePill}
            {hasDraft && <Pill text={t('draft')} tone="warning" />}
            <UnreadBadge count={unread} />
          </View>
        </View>
        {!isNarrow && scorePill}
      </Touchable>
      <IconButton
        icon="book-outline"
        tone={heardToday && !hasDraft ? 'brand' : 'solid'}
        label={t(hasDraft ? 'resume' : 'assess', { name })}
        onPress={() => navigation.navigate('SessionSetup', { studentId })}
      />
    </View>
  );
});
