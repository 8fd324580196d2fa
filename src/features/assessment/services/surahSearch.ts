import { parseWholeNumber, searchKey } from '@/domain/typedText';
import { SURAHS } from '@/quran/surahs';
import type { Surah } from '@/quran/types';

/** What else halaqas call a surah: an older title, its opening words, or its letters spelt out. */
const OTHER_NAMES: Record<number, string[]> = {
  1: ['الحمد', 'أم الكتاب'],
  9: ['براءة', 'Baraah'],
  17: ['بني إسرائيل', 'Bani Israil'],
  20: ['طاها'],
  36: ['ياسين'],
  38: ['صاد'],
  40: ['المؤمن'],
  47: ['القتال'],
  50: ['قاف'],
  55: ['الرحمان'],
  58: ['قد سمع'],
  67: ['تبارك', 'Tabarak'],
  68: ['نون'],
  76: ['الدهر', 'Dahr'],
  78: ['عم', 'Amma'],
  87: ['سبح'],
  94: ['الانشراح', 'ألم نشرح', 'Inshirah'],
  96: ['اقرأ', 'Iqra'],
  99: ['الزلزال', 'Zilzal'],
  111: ['تبت', 'اللهب', 'Lahab'],
  112: ['التوحيد', 'الصمد'],
};

const TITLE = /^(سوره|sura[ht]?(ul)?)/;
const ARTICLE = /^(ال|[ae]l|[ae](sh|dh|th|[tdrzsn])(?=\2))/;

/** Folds the ways that one sound is written in Latin letters: Yaseen and Yā-Sīn, Tawba and Taubah. */
const bySound = (key: string) =>
  key
    .replace(/ء/g, '')
    .replace(/e/g, 'i')
    .replace(/o/g, 'u')
    .replace(/aw/g, 'au')
    .replace(/ay/g, 'ai')
    .replace(/q/g, 'k')
    .replace(/(th|.)\1+/g, '$1')
    .replace(/ah$/, 'a');

const consonants = (sound: string) =>
  sound
    .replace(/dh|z/g, 'd')
    .replace(/th/g, 's')
    .replace(/[aiuy]/g, '');

function spellings(text: string): string[] {
  const key = searchKey(text).replace(TITLE, '');
  return [key, key.replace(ARTICLE, '')].filter(Boolean).map(bySound);
}

/** From the closest kind of match to the loosest. */
const MATCHES: ((name: string, typed: string) => boolean)[] = [
  (name, typed) => name === typed,
  (name, typed) => name.startsWith(typed),
  (name, typed) => name.includes(typed),
];
const soundsAlike = (name: string, typed: string) => consonants(name) === consonants(typed);

let index: { surah: Surah; names: string[] }[] | undefined;

/** The surahs that a typed name or number could mean, the likeliest first. */
export function searchSurahs(text: string): readonly Surah[] {
  const typed = spellings(text);
  if (typed.length === 0) return SURAHS;
  const number = parseWholeNumber(searchKey(text).replace(TITLE, ''));
  if (number !== null) return SURAHS.filter((surah) => String(surah.number).startsWith(String(number)));

  const entries = (index ??= SURAHS.map((surah) => ({
    surah,
    names: [surah.nameAr, surah.nameEn, ...(OTHER_NAMES[surah.number] ?? [])].flatMap(spellings),
  })));
  const matching = (matches: typeof soundsAlike) =>
    entries
      .filter(({ names }) => names.some((name) => typed.some((spelling) => matches(name, spelling))))
      .map(({ surah }) => surah);
  const found = new Set(MATCHES.flatMap(matching));
  return found.size > 0 ? [...found] : matching(soundsAlike);
}
