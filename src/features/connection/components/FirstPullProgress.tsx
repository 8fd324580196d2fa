import { LinearProgress } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { leftToRight } from '@/lib/i18n/language';
import { colors, radii } from '@/lib/theme/tokens';
import { useSyncStatus } from '@/sync/SyncProvider';

export function FirstPullProgress() {
  const { t } = useTranslation('sync');
  const progress = useSyncStatus((status) => status.firstPull);
  if (progress === null) return null;
  const percent = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('firstPull')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID="first-pull"
    >
      <View aria-hidden className="gap-2 rounded-control bg-tint p-3">
        <View className="flex-row gap-3">
          <Text variant="small" color="brand" className="flex-1">
            {t('firstPull')}
          </Text>
          <Text variant="small" medium color="brand">
            {leftToRight(`${percent}%`)}
          </Text>
        </View>
        {/* Animated, it fills from the left in Arabic too. */}
        <LinearProgress
          animation={false}
          value={progress}
          color="primary"
          trackColor={colors.white}
          style={{ height: 6, borderRadius: radii.inner }}
        />
      </View>
    </View>
  );
}
