import type { IndexFile } from '@/quran/format';
import type { Edition } from './edition';
import { packColumn, startsOf } from './pack';

const THUMNS_IN_HIZB = 8;

// Four ayahs run over a page, and the publisher's file does not say at which word. Each turns where the
// Kufan count ends an ayah, since the publisher's editions share their page breaks.
const WORD_THAT_TURNS_THE_PAGE: Record<string, number> = {
  '4:44': 14,
  '20:86': 15,
  '24:36': 14,
  '24:42': 38,
};

/** The indexes at which a new part begins, and then the total. */
const boundaries = (parts: number[]) => [
  ...parts.flatMap((part, index) => (part === parts[index - 1] ? [] : index)),
  parts.length,
];

export async function buildIndexFile({ surahs, ayahs }: Edition): Promise<IndexFile> {
  // Published as an ES module only.
  const { findThumunAlHizbByAyahId } = await import('quran-meta/qalun');
  const listedThumns = boundaries(ayahs.map((_, index) => findThumunAlHizbByAyahId(index + 1)));
  // Three times the edition prints ۞ a few ayahs after the listed start, and a teacher goes by the sign.
  const printedThumns = listedThumns.map((first, index) => {
    const signed = ayahs
      .slice(first, listedThumns[index + 1])
      .find(({ thumnSignAt }) => thumnSignAt !== null);
    return signed ? ayahs.indexOf(signed) : first;
  });

  const firstWordOfAyah = startsOf(ayahs.map(({ words }) => words));
  const firstAyahOfPage = boundaries(ayahs.map(({ page }) => page));
  const firstWordOfPage = firstAyahOfPage.map((ordinal) => {
    const before = ayahs[ordinal - 1];
    const turn = before && WORD_THAT_TURNS_THE_PAGE[`${before.surah}:${before.ayah}`];
    return turn ? firstWordOfAyah[ordinal - 1]! + turn : firstWordOfAyah[ordinal]!;
  });

  return {
    surahs: surahs.map(({ heading, ...surah }) => surah),
    firstAyahOfSurah: packColumn(boundaries(ayahs.map(({ surah }) => surah))),
    firstAyahOfPage: packColumn(firstAyahOfPage),
    firstAyahOfHizb: packColumn(listedThumns.filter((_, index) => index % THUMNS_IN_HIZB === 0)),
    firstAyahOfThumn: packColumn(printedThumns),
    firstWordOfAyah: packColumn(firstWordOfAyah),
    firstWordOfPage: packColumn(firstWordOfPage),
  };
}
