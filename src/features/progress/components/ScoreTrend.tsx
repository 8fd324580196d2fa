import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Polyline, Rect } from 'react-native-svg';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatInterval } from '@/lib/i18n/format';
import { useLocalQuery } from '@/lib/localData';
import { colors } from '@/lib/theme/tokens';
import { readScoreTrend, type ScorePage } from '../services/scores';
import { Drawing } from './Drawing';

interface Props {
  studentId: string;
  scores: ScorePage;
  onPage: (page: number) => void;
}

const HEIGHT = 44;
const MARGIN = 5;
const NARROWEST_WINDOW = 6;

/** A long history at a glance, shaded where the chart above stands in it. */
export function ScoreTrend({ studentId, scores: { points, filter, page, earlier, total }, onPage }: Props) {
  const { t } = useTranslation('progress');
  const { data: trend = [] } = useLocalQuery(['trend', studentId, filter], (db) =>
    readScoreTrend(db, studentId, filter),
  );
  const floor = Math.min(50, ...trend);
  const yOf = (score: number) => MARGIN + ((100 - score) / (100 - floor)) * (HEIGHT - 2 * MARGIN);
  const last = earlier + points.length;

  function draw(width: number) {
    const shaded = Math.max(NARROWEST_WINDOW, (points.length / total) * width);
    const line = trend.map((score, index) => `${((index + 0.5) / trend.length) * width},${yOf(score)}`);
    return (
      <>
        <Rect width={width} height={HEIGHT} rx={4} fill={colors.surface} />
        <Rect
          x={Math.max(0, (last / total) * width - shaded)}
          width={shaded}
          height={HEIGHT}
          rx={4}
          fill={colors.brand}
          opacity={0.18}
        />
        {line.length > 0 && (
          <Polyline
            points={line.join(' ')}
            fill="none"
            stroke={colors.brand}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        )}
      </>
    );
  }

  return (
    <View className="mt-1 flex-row gap-2 border-t border-track pt-3">
      <IconButton
        icon="chevron-back"
        tone="brand"
        label={t('earlier')}
        disabled={earlier === 0}
        onPress={() => onPage(page + 1)}
      />
      <View className="flex-1 gap-1">
        <Drawing height={HEIGHT}>{draw}</Drawing>
        <Text variant="small" color="muted" align="center">
          {t('showing', { shown: formatInterval(earlier + 1, last), total })}
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        tone="brand"
        label={t('later')}
        disabled={page === 0}
        onPress={() => onPage(page - 1)}
      />
    </View>
  );
}
