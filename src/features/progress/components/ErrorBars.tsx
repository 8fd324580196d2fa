import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { ERROR_TYPES, type ErrorCounts } from '@/domain/marks';
import { colors, markColors } from '@/lib/theme/tokens';
import { Drawing } from './Drawing';

const THICKNESS = 14;

export function ErrorBars({ counts }: { counts: ErrorCounts }) {
  const { t } = useTranslation();
  const most = Math.max(1, ...Object.values(counts));
  return (
    <Card testID="error-bars" className="gap-3">
      {ERROR_TYPES.map((type) => (
        <View
          key={type}
          accessible
          role="img"
          aria-label={`${t(`errorType.${type}`)}: ${counts[type]}`}
          testID={`error-bar-${type}`}
          className="flex-row items-center gap-2"
        >
          <Text variant="small" color="slate" maxFontSizeMultiplier={1.2} className="w-24">
            {t(`errorType.${type}`)}
          </Text>
          <View className="flex-1">
            <Drawing height={THICKNESS}>
              {(width) => (
                <>
                  <Rect width={width} height={THICKNESS} rx={THICKNESS / 2} fill={colors.track} />
                  <Rect
                    width={(counts[type] / most) * width}
                    height={THICKNESS}
                    rx={THICKNESS / 2}
                    fill={markColors[type].ink}
                  />
                </>
              )}
            </Drawing>
          </View>
          <Text medium align="end" maxFontSizeMultiplier={1.2} className="w-9">
            {counts[type]}
          </Text>
        </View>
      ))}
    </Card>
  );
}
