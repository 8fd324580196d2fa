import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { t } from 'i18next';
import type { Language } from '@/domain/kinds';
import { gradeOf } from '@/domain/score';
import { surahOf } from '@/quran/surahs';
import type { AyahRange, AyahRef } from '@/quran/types';
import { leftToRight, useLanguage } from './language';

const position = ({ surah, ayah }: AyahRef) => leftToRight(`${surah}:${ayah}`);

/** Returns "1–11", or one number when `first` equals `last`. U+2060 prevents a line break after the dash. */
export const formatInterval = (first: number, last: number) =>
  first === last ? String(first) : leftToRight(`${first}–\u2060${last}`);

function createFormatters(language: Language) {
  const locale = language === 'ar' ? ar : enGB;
  const surah = (number: number) => surahOf(number)[language === 'ar' ? 'nameAr' : 'nameEn'];

  function formatRange({ start, end }: AyahRange): string {
    if (start.surah !== end.surah)
      return `${surah(start.surah)} ${start.ayah} – ${surah(end.surah)} ${end.ayah}`;
    return `${surah(start.surah)} ${formatInterval(start.ayah, end.ayah)}`;
  }

  function day(time: number): string {
    const daysAgo = differenceInCalendarDays(Date.now(), time);
    if (daysAgo === 0) return t('today');
    if (daysAgo === 1) return t('yesterday');
    return format(time, isThisYear(time) ? 'd MMM' : 'd MMM y', { locale });
  }

  return {
    surah,
    range: formatRange,
    position,
    place: (ref: AyahRef) => `${surah(ref.surah)} · ${position(ref)}`,
    spokenScore: (score: number) => t('scoreAndGrade', { score, grade: t(`grade.${gradeOf(score)}`) }),
    day,
    dayAndTime: (time: number) => `${day(time)} · ${leftToRight(format(time, 'HH:mm'))}`,
    weekdayAndDate: (time: number) => format(time, 'EEEE d MMMM', { locale }),
  };
}

const FORMATS = { ar: createFormatters('ar'), en: createFormatters('en') };

/** Surahs, passages, scores and dates, as the interface writes them. */
export const useFormat = () => FORMATS[useLanguage()];
