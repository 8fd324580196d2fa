import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { HeroCard } from '@/components/HeroCard';
import { Text } from '@/components/Text';
import { countWords } from '@/domain/range';
import { gradeOf } from '@/domain/score';
import { useFormat } from '@/lib/i18n/format';
import { colors } from '@/lib/theme/tokens';
import type { AyahRange } from '@/quran/types';

interface Props {
  range: AyahRange;
  score: number;
  /** Stands beside the word count. */
  fact: { label: string; value: string; testID?: string };
}

const SIZE = 88;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 40, fill: 'none', stroke: colors.white, strokeWidth: 8 };
const ROUND = 2 * Math.PI * RING.r;

export function ResultHero({ range, score, fact }: Props) {
  const { t } = useTranslation('assessment');
  const format = useFormat();
  const grade = t(`grade.${gradeOf(score)}`);
  return (
    <HeroCard
      label={format.range(range)}
      title={grade}
      facts={[{ label: t('result.wordCount'), value: String(countWords(range)), testID: 'word-count' }, fact]}
      aside={
        <View
          accessible
          role="img"
          aria-label={t('scoreAndGrade', { score, grade })}
          testID="result-score"
          className="items-center justify-center"
          style={{ width: SIZE, height: SIZE }}
        >
          <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
            <Circle {...RING} strokeOpacity={0.2} />
            {score > 0 && (
              <Circle
                {...RING}
                strokeLinecap="round"
                strokeDasharray={[(ROUND * score) / 100, ROUND]}
                transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
              />
            )}
          </Svg>
          <Text variant="hero" color="white">
            {score}
          </Text>
        </View>
      }
    />
  );
}
