import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { gradeOf, type Grade } from '@/domain/score';
import { useFormat } from '@/lib/i18n/format';
import type { Tone } from '@/lib/theme/tokens';
import { Pill } from './Pill';
import { Text } from './Text';

interface Props {
  score: number;
  testID?: string;
}

const GRADE_TONES: Record<Grade, Tone> = {
  excellent: 'success',
  very_good: 'success',
  good: 'brand',
  weak: 'warning',
  repeat: 'danger',
};

function useGrade(score: number) {
  const { t } = useTranslation();
  const grade = t(`grade.${gradeOf(score)}`);
  const spoken = {
    accessible: true,
    role: 'img',
    'aria-label': useFormat().spokenScore(score),
  } as const;
  return { grade, spoken };
}

/** The score over its grade. The font has no tabular figures, so the width does not follow the text. */
export function ScoreBadge({ score, testID }: Props) {
  const { grade, spoken } = useGrade(score);
  return (
    <View
      {...spoken}
      testID={testID}
      className="min-w-[84px] items-center rounded-control bg-brand px-2 pb-1 pt-1.5"
    >
      <Text variant="title" color="white" style={{ lineHeight: 24 }}>
        {score}
      </Text>
      <Text variant="small" color="white">
        {grade}
      </Text>
    </View>
  );
}

export function ScorePill({ score, testID }: Props) {
  const { spoken } = useGrade(score);
  return <Pill {...spoken} testID={testID} text={String(score)} tone={GRADE_TONES[gradeOf(score)]} />;
}
