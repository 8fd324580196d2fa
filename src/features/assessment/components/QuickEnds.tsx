import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { compareAyahs, endOfPage, endOfSurah, endOfThumn, isAyah } from '@/quran/ayahs';
import type { AyahRange, AyahRef } from '@/quran/types';

const ENDS = [
  ['surah', endOfSurah],
  ['page', endOfPage],
  ['thumn', endOfThumn],
] as const;

export function QuickEnds({ range, onPick }: { range: AyahRange; onPick: (end: AyahRef) => void }) {
  const { t } = useTranslation('assessment');
  const [tapped, setTapped] = useState<string>();
  const hasStart = isAyah(range.start);
  // A surah, its page and its thumn can all end on one ayah.
  const fitting = ENDS.filter(([, endOf]) => hasStart && compareAyahs(endOf(range.start), range.end) === 0);
  const [selected] = fitting.find(([name]) => name === tapped) ?? fitting[0] ?? [];
  return (
    <View role="radiogroup" aria-label={t('setup.endAt')} className="flex-row flex-wrap gap-x-2">
      {ENDS.map(([name, endOf]) => (
        <Chip
          key={name}
          label={t(`setup.ends.${name}`)}
          selected={name === selected}
          disabled={!hasStart}
          onPress={() => {
            setTapped(name);
            onPick(endOf(range.start));
          }}
        />
      ))}
    </View>
  );
}
