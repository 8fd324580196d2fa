// Cuts the publisher's file into ayahs and words. Nothing here types, corrects or normalises Quran text.
import type { AyahRef, Surah } from '@/quran/types';

interface Row {
  page: string;
  sura_no: number;
  sura_name_en: string;
  sura_name_ar: string;
  aya_no: number;
  aya_text: string;
}

interface Ayah extends AyahRef {
  /** The page on which it begins. */
  page: number;
  words: string[];
  numberSign: string;
  /** The index of the word that follows ۞, if the ayah has one. */
  thumnSignAt: number | null;
}

export interface Edition {
  surahs: (Surah & { heading: string })[];
  ayahs: Ayah[];
  basmala: string[];
}

export const THUMN_SIGN = '\u06DE';
const RIGHT_TO_LEFT_MARK = '\u200F';
const ASH_SHURA = 42;

function readAyah(row: Row): Ayah {
  const tokens = row.aya_text.replaceAll(RIGHT_TO_LEFT_MARK, '').trim().split(/\s+/);
  const numberSign = tokens.pop()!;
  return {
    surah: row.sura_no,
    ayah: row.aya_no,
    page: Number.parseInt(row.page, 10),
    words: tokens.filter((token) => token !== THUMN_SIGN),
    numberSign,
    thumnSignAt: tokens.includes(THUMN_SIGN) ? tokens.indexOf(THUMN_SIGN) : null,
  };
}

function readSurah(lastRow: Row): Edition['surahs'][number] {
  const printed = lastRow.sura_name_ar.trim();
  // The file ends this one name with a dotted ya.
  const name = lastRow.sura_no === ASH_SHURA ? printed.replace(/ي$/, 'ى') : printed;
  return {
    number: lastRow.sura_no,
    // A final إ is the genitive after "surat"; a name on its own is written سبأ.
    nameAr: name.replace(/\p{Mn}/gu, '').replace(/إ$/, 'أ'),
    nameEn: lastRow.sura_name_en.trim(),
    ayahCount: lastRow.aya_no,
    heading: `سُورَةُ ${name}`,
  };
}

export function readEdition(json: Buffer): Edition {
  const rows: Row[] = JSON.parse(json.toString());
  const ayahs = rows.map(readAyah);
  return {
    surahs: rows.filter((row, index) => row.sura_no !== rows[index + 1]?.sura_no).map(readSurah),
    ayahs,
    basmala: ayahs.find(({ surah, ayah }) => surah === 27 && ayah === 30)!.words.slice(-4),
  };
}
