import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { changeSettings, useSettings } from '@/lib/settings';
import { tajweedColors } from '@/lib/theme/tokens';
import type { TajweedColour } from '@/quran/types';

const RULES = Object.keys(tajweedColors) as TajweedColour[];

export function TajweedLegend() {
  const { t } = useTranslation('mushaf');
  const coloured = useSettings((settings) => settings.tajweedColors);
  return (
    <View
      testID="tajweed-legend"
      className="w-full max-w-column flex-row items-center gap-3 self-center border-b border-track px-gutter"
    >
      <View className="flex-1 flex-row flex-wrap gap-x-1">
        {coloured ? (
          RULES.map((rule) => (
            <View key={rule} className="grow flex-row items-center gap-1">
              <View className="h-2 w-2 rounded-full" style={{ backgroundColor: tajweedColors[rule] }} />
              <Text variant="small" color="slate">
                {t(`rule.${rule}`)}
              </Text>
            </View>
          ))
        ) : (
          <Text variant="small" color="muted">
            {t('tajweedOff')}
          </Text>
        )}
      </View>
      <Toggle
        label={t('tajweedColors')}
        value={coloured}
        onChange={(value) => changeSettings({ tajweedColors: value })}
      />
    </View>
  );
}
