import { useTranslation } from 'react-i18next';
import { ask } from '@/components/Dialog';
import { showToast } from '@/components/Toast';
import { isValidRange, MAX_SURAHS, rangeContains, wholeSurah } from '@/domain/range';
import { useFormat } from '@/lib/i18n/format';
import { compareAyahs } from '@/quran/ayahs';
import type { AyahRef } from '@/quran/types';
import { changeRange, useAssessment } from '../store/assessment';

/** The questions that shorten, extend or replace the running passage. */
export function useRangeChanges() {
  const { t } = useTranslation('assessment');
  const format = useFormat();

  async function offerEndAt({ surah, ayah }: AyahRef) {
    const { range, marks } = useAssessment.getState().draft;
    const shorter = { start: range.start, end: { surah, ayah } };
    if (compareAyahs(shorter.end, range.end) === 0) return showToast(t('endHere.isLast'), 'flag-outline');
    const count = marks.filter((mark) => !rangeContains(shorter, mark)).length;
    const hint = t('endHere.hint', { range: format.range(shorter) });
    const answer = await ask({
      icon: 'flag-outline',
      tone: count > 0 ? 'danger' : 'brand',
      title: t('endHere.title', { ayah }),
      hint: count > 0 ? `${hint} ${t('endHere.drops', { count })}` : hint,
      choices: [{ value: 'end', label: t('endHere.action'), tone: count > 0 ? 'alert' : 'solid' }],
    });
    if (answer) changeRange(shorter);
  }

  /** Resolves to whether the surah is now in the passage. */
  async function reachSurah(number: number): Promise<boolean> {
    const { range, marks } = useAssessment.getState().draft;
    if (range.start.surah <= number && number <= range.end.surah) return true;
    const whole = wholeSurah(number);
    const extended =
      number < range.start.surah ? { ...range, start: whole.start } : { ...range, end: whole.end };
    const canExtend = isValidRange(extended);
    const surah = format.surah(number);
    const choices = [
      ...(canExtend ? [{ value: 'extend', label: t('surahs.extend') }] : []),
      ...(marks.length === 0
        ? [{ value: 'instead', label: t('surahs.instead', { surah }), tone: 'brand' } as const]
        : []),
    ];
    const hint = canExtend
      ? t('surahs.wouldBecome', { range: format.range(extended) })
      : t('surahs.tooFar', { limit: MAX_SURAHS });
    const answer = await ask({
      icon: 'book-outline',
      title: t('surahs.outside', { surah }),
      choices,
      ...(choices.length > 0
        ? { hint }
        : { hint: `${hint} ${t('surahs.finishFirst')}`, cancelLabel: t('close') }),
    });
    if (answer) changeRange(answer === 'extend' ? extended : whole);
    return answer !== null;
  }

  return { offerEndAt, reachSurah };
}
