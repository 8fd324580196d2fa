import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segments } from '@/components/Segments';
import { changeSettings, useSettings } from '@/lib/settings';
import { FONT_SIZES, fontSizeOf, rowHeightOf } from '../layout/metrics';
import { QuranText } from './QuranText';

const OPTIONS = FONT_SIZES.map((_, index) => ({ value: index + 1, label: String(index + 1) }));
const SAMPLE = { surah: 1, ayah: 2 };
const PREVIEW_HEIGHT = rowHeightOf(Math.max(...FONT_SIZES));

export function TextSizePicker() {
  const { t } = useTranslation('mushaf');
  const textSize = useSettings((settings) => settings.textSize);
  return (
    <View className="gap-3">
      <View className="rounded-control border border-hairline bg-paper">
        <View className="items-center justify-center" style={{ height: PREVIEW_HEIGHT }}>
          <QuranText testID="text-size-preview" ayah={SAMPLE} size={fontSizeOf(textSize)} />
        </View>
      </View>
      <Segments
        label={t('textSize')}
        options={OPTIONS}
        value={textSize}
        onChange={(value) => changeSettings({ textSize: value })}
      />
    </View>
  );
}
