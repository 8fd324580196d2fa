import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { QuranText } from '@/features/mushaf/components/QuranText';
import { useFormat } from '@/lib/i18n/format';
import { colors } from '@/lib/theme/tokens';
import { isAyah } from '@/quran/ayahs';
import { ayahOf, type TypedAyah } from '../services/setupForm';

interface Props {
  label: string;
  value: TypedAyah;
  error?: string;
  onChangeAyah: (text: string) => void;
  /** Open a SurahPickerSheet in the screen's overlay. */
  onChooseSurah: () => void;
  testID?: string;
}

/** Printed mushafs number ayahs differently, so it shows the chosen ayah's opening words. */
export function AyahPicker({ label, value, error, onChangeAyah, onChooseSurah, testID }: Props) {
  const { t } = useTranslation('assessment');
  const surah = `${value.surah} · ${useFormat().surah(value.surah)}`;
  const ayah = ayahOf(value);
  return (
    <View testID={testID} className="gap-1 rounded-card border border-hairline bg-white px-3.5 pb-2 pt-3.5">
      <View className="flex-row items-center gap-2">
        <Text aria-hidden variant="small" color="muted" className="min-w-9 max-w-20">
          {label}
        </Text>
        <Touchable
          aria-label={t('setup.surahOf', { label, surah })}
          testID={testID && `${testID}-surah`}
          onPress={onChooseSurah}
          className="flex-1 flex-row items-center gap-1 self-stretch rounded-control border border-hairline bg-surface pe-2 ps-3"
        >
          <Text medium numberOfLines={2} className="flex-1">
            {surah}
          </Text>
          <Icon name="chevron-down" size={18} color={colors.muted} />
        </Touchable>
        <Field
          hideLabel
          label={t('setup.ayahOf', { label })}
          testID={testID && `${testID}-ayah`}
          value={value.ayah}
          invalid={!!error}
          onChangeText={onChangeAyah}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          className="w-16"
          style={{ textAlign: 'center', paddingHorizontal: 4 }}
        />
      </View>
      <View className="min-h-touch justify-center">
        {error ? (
          <Text role="alert" aria-live="polite" variant="small" color="danger">
            {error}
          </Text>
        ) : (
          isAyah(ayah) && <QuranText ayah={ayah} size={22} />
        )}
      </View>
    </View>
  );
}
