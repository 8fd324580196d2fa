import { t } from 'i18next';
import * as yup from 'yup';
import { SESSION_TYPES } from '@/domain/kinds';
import { MAX_SURAHS, rangeProblems } from '@/domain/range';
import { parseWholeNumber } from '@/domain/typedText';
import { useSettings } from '@/lib/settings';
import { isAyah } from '@/quran/ayahs';
import { surahOf } from '@/quran/surahs';
import type { AyahRange, AyahRef } from '@/quran/types';

/** An ayah as a form holds it. */
export interface TypedAyah {
  surah: number;
  ayah: string;
}

type TypedRange = Record<keyof AyahRange, TypedAyah>;

export const ayahOf = ({ surah, ayah }: TypedAyah): AyahRef => ({
  surah,
  ayah: parseWholeNumber(ayah) ?? NaN,
});

export const asTyped = ({ surah, ayah }: AyahRef): TypedAyah => ({ surah, ayah: String(ayah) });

export const typedRange = ({ start, end }: TypedRange): AyahRange => ({
  start: ayahOf(start),
  end: ayahOf(end),
});

export function ayahMessage(typed: TypedAyah): string | undefined {
  if (isAyah(ayahOf(typed))) return undefined;
  const { nameAr, nameEn, ayahCount } = surahOf(typed.surah);
  const surah = useSettings.getState().language === 'ar' ? nameAr : nameEn;
  return t('assessment:problem.ayahOutsideSurah', { surah, ayahCount });
}

function spanMessage(typed: TypedRange): string | undefined {
  for (const problem of rangeProblems(typedRange(typed))) {
    if (problem.kind === 'startAfterEnd') return t('assessment:problem.startAfterEnd');
    if (problem.kind === 'tooManySurahs')
      return t('assessment:problem.tooManySurahs', { limit: MAX_SURAHS, surahCount: problem.surahCount });
  }
  return undefined;
}

const typedAyah = yup
  .object({ surah: yup.number().required(), ayah: yup.string().defined() })
  .test('inSurah', (typed, { path, createError }) => {
    const message = ayahMessage(typed);
    return !message || createError({ path: `${path}.ayah`, message });
  });

export const setupSchema = yup
  .object({ type: yup.string().oneOf(SESSION_TYPES).required(), start: typedAyah, end: typedAyah })
  .test('span', (typed, { createError }) => {
    const message = spanMessage(typed);
    return !message || createError({ path: 'end.surah', message });
  });

export type SetupValues = yup.InferType<typeof setupSchema>;
