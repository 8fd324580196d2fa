import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { SESSION_TYPES } from '@/domain/kinds';
import type { ScoreView } from '../hooks/useScores';
import { POINTS_PER_PAGE, type ScoreFilter, type ScorePage } from '../services/scores';
import { ScoreChart } from './ScoreChart';
import { ScoreKey } from './ScoreKey';
import { ScoreTrend } from './ScoreTrend';

interface Props {
  studentId: string;
  scores: ScorePage;
  filter: ScoreFilter;
  onView: (view: ScoreView) => void;
}

const FILTERS = ['both', ...SESSION_TYPES] as const;

export function ScoreCard({ studentId, scores, filter, onView }: Props) {
  const { t } = useTranslation('progress');
  return (
    <Card className="gap-2">
      <View role="radiogroup" aria-label={t('filter')} className="flex-row flex-wrap gap-x-1.5">
        {FILTERS.map((choice) => (
          <Chip
            key={choice}
            label={choice === 'both' ? t('both') : t(`sessionType.${choice}`)}
            selected={choice === filter}
            onPress={() => onView({ filter: choice, page: 0 })}
          />
        ))}
      </View>
      {scores.total === 0 ? (
        <EmptyState
          icon="analytics-outline"
          iconSize={56}
          title={t('empty.title')}
          hint={t('empty.ofType')}
        />
      ) : (
        <>
          <ScoreChart points={scores.points} />
          <ScoreKey points={scores.points} />
        </>
      )}
      {scores.total > POINTS_PER_PAGE && (
        <ScoreTrend studentId={studentId} scores={scores} onPage={(page) => onView({ filter, page })} />
      )}
    </Card>
  );
}
