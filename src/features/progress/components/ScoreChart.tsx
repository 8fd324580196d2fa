import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Line, Polyline } from 'react-native-svg';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PASS_SCORE } from '@/domain/score';
import { useFormat } from '@/lib/i18n/format';
import { colors } from '@/lib/theme/tokens';
import type { ScorePage } from '../services/scores';
import { Drawing } from './Drawing';

const HEIGHT = 176;
const MARGIN = 12;

export function ScoreChart({ points }: Pick<ScorePage, 'points'>) {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const navigation = useNavigation();

  const floor = points.every(({ score }) => score >= 50) ? 50 : 0;
  const ticks = floor === 50 ? [100, 90, 80, PASS_SCORE, 50] : [100, 80, PASS_SCORE, 50, 25, 0];
  const yOf = (score: number) => MARGIN + ((100 - score) / (100 - floor)) * (HEIGHT - 2 * MARGIN);
  const xOf = (index: number, width: number) => ((index + 0.5) / points.length) * width;
  const days = points.map(({ createdAt }) => format.day(createdAt));
  const endDays = [...new Set([days[0], days.at(-1)])];

  return (
    <View testID="score-chart" className="flex-row">
      <View aria-hidden className="w-8">
        {ticks.map((tick) => (
          <Text
            key={tick}
            variant="small"
            color="muted"
            maxFontSizeMultiplier={1.1}
            className="absolute w-full"
            style={{ top: yOf(tick) - 10 }}
          >
            {tick}
          </Text>
        ))}
      </View>
      <View className="flex-1">
        <Drawing height={HEIGHT}>
          {(width) => (
            <>
              {ticks.map((tick) => (
                <Line
                  key={tick}
                  x2={width}
                  y1={yOf(tick)}
                  y2={yOf(tick)}
                  stroke={tick === PASS_SCORE ? colors.muted : colors.track}
                  strokeDasharray={tick === PASS_SCORE ? '4 4' : undefined}
                />
              ))}
              <Polyline
                points={points.map(({ score }, index) => `${xOf(index, width)},${yOf(score)}`).join(' ')}
                fill="none"
                stroke={colors.brand}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              {points.map(({ id, score, type }, index) => (
                <Circle
                  key={id}
                  cx={xOf(index, width)}
                  cy={yOf(score)}
                  r={5}
                  fill={type === 'review' ? colors.white : colors.brand}
                  stroke={colors.brand}
                  strokeWidth={2}
                />
              ))}
            </>
          )}
        </Drawing>
        <View className="absolute w-full flex-row" style={{ height: HEIGHT }}>
          {points.map(({ id, score, type, createdAt }) => (
            <Touchable
              key={id}
              testID="score-point"
              aria-label={t('point', { day: format.day(createdAt), type: t(`sessionType.${type}`), score })}
              onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
              className="flex-1 rounded-inner active:bg-tint"
            />
          ))}
        </View>
        <View aria-hidden className={`flex-row ${endDays.length > 1 ? 'justify-between' : 'justify-center'}`}>
          {endDays.map((day) => (
            <Text key={day} variant="small" color="muted">
              {day}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}
