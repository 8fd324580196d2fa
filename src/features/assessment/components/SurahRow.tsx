import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/lib/i18n/format';
import type { Surah } from '@/quran/types';

interface Props {
  surah: Surah;
  current: boolean;
  /** Given for a surah of the running assessment. */
  markCount?: number;
  onPress: (surah: number) => void;
}

export const SURAH_ROW_HEIGHT = 64;

export function SurahRow({ surah: { number, ayahCount }, current, markCount, onPress }: Props) {
  const { t } = useTranslation('assessment');
  const name = useFormat().surah(number);
  const inPassage = markCount !== undefined;
  const detail = inPassage ? t('surahs.inPassage') : t('ayahs', { count: ayahCount });
  return (
    <View className="py-0.5" style={{ height: SURAH_ROW_HEIGHT }}>
      <Touchable
        namedByContent
        testID={`surah-${number}`}
        onPress={() => onPress(number)}
        className={`flex-1 flex-row items-center gap-3 rounded-control px-2.5 ${
          current || inPassage ? 'bg-tint' : 'bg-white'
        }`}
      >
        <View
          className={`h-10 w-10 items-center justify-center rounded-full border ${
            current ? 'border-brand bg-brand' : 'border-hairline bg-white'
          }`}
        >
          <Text variant="small" medium color={current ? 'white' : 'slate'} maxFontSizeMultiplier={1.2}>
            {number}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {name}
          </Text>
          <Text variant="small" color="slate" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {detail}
          </Text>
        </View>
        {!!markCount && (
          <Pill
            role="img"
            aria-label={t('mistakes', { count: markCount })}
            text={String(markCount)}
            icon="flag"
            tone="danger"
          />
        )}
      </Touchable>
    </View>
  );
}
