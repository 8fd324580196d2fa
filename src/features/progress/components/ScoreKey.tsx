import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { PASS_SCORE } from '@/domain/score';
import type { ScorePage } from '../services/scores';

/** Explains the chart: its symbols to the eye, and its figures to a screen reader. */
export function ScoreKey({ points }: Pick<ScorePage, 'points'>) {
  const { t } = useTranslation('progress');
  const scores = points.map(({ score }) => score);
  const summary = t('summary', {
    sessions: scores.length,
    average: Math.round(scores.reduce((sum, score) => sum + score) / scores.length),
    lowest: Math.min(...scores),
    highest: Math.max(...scores),
  });
  const entries = [
    { name: t('sessionType.memorization'), symbol: 'h-3 w-3 rounded-full bg-brand' },
    { name: t('sessionType.review'), symbol: 'h-3 w-3 rounded-full border-2 border-brand' },
    { name: t('pass', { score: PASS_SCORE }), symbol: 'h-0.5 w-3.5 border-x-[5px] border-muted' },
  ];
  return (
    <View accessible role="img" aria-label={summary} className="flex-row flex-wrap justify-center gap-x-4">
      {entries.map(({ name, symbol }) => (
        <View key={name} className="flex-row items-center gap-1.5">
          <View className={symbol} />
          <Text variant="small" color="slate">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}
