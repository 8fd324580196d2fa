import type { AyahRange } from '@/quran/types';

/** Ayahs of one surah that were heard, each as often as it was, and the span that they lie in. */
export interface HeardSpan {
  range: AyahRange;
  ayahs: number;
}

export interface SurahRecord extends HeardSpan {
  surah: number;
  errorsPerAyah: number;
}

const LISTED = 3;

export function surahRecords(spans: HeardSpan[], errorsBySurah: ReadonlyMap<number, number>): SurahRecord[] {
  const totals = new Map<number, { first: number; last: number; ayahs: number }>();
  for (const { range, ayahs } of spans) {
    const total = totals.get(range.start.surah) ?? { first: Infinity, last: 0, ayahs: 0 };
    totals.set(range.start.surah, {
      first: Math.min(total.first, range.start.ayah),
      last: Math.max(total.last, range.end.ayah),
      ayahs: total.ayahs + ayahs,
    });
  }
  return Array.from(totals, ([surah, { first, last, ayahs }]) => ({
    surah,
    ayahs,
    range: { start: { surah, ayah: first }, end: { surah, ayah: last } },
    errorsPerAyah: (errorsBySurah.get(surah) ?? 0) / ayahs,
  }));
}

/** Few surahs are shared out between the two lists. At equal rates, the one heard more comes first. */
export function rankSurahs(records: SurahRecord[]) {
  const ranked = (order: 1 | -1) =>
    [...records].sort(
      (a, b) => order * (a.errorsPerAyah - b.errorsPerAyah) || b.ayahs - a.ayahs || a.surah - b.surah,
    );
  const weakest = ranked(-1)
    .filter(({ errorsPerAyah }) => errorsPerAyah > 0)
    .slice(0, Math.min(LISTED, Math.ceil(records.length / 2)));
  const strongest = ranked(1)
    .filter((record) => !weakest.includes(record))
    .slice(0, LISTED);
  return { weakest, strongest };
}
