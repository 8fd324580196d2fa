// The reciter is taken to stop at the end of each ayah and to read through its pause signs.
import type { TajweedRule, TajweedSpan } from '@/quran/types';
import {
  DAGGER_ALIF,
  FINAL_YA,
  readLetters,
  SMALL_HIGH_YA,
  SMALL_WAW,
  SMALL_YA,
  type Extent,
  type Letter,
} from './letters';

type Finding = [TajweedRule, Extent];

const ALIFS = `اى${DAGGER_ALIF}`;
const WAWS = `و${SMALL_WAW}`;
const YAS = `ي${FINAL_YA}${SMALL_YA}${SMALL_HIGH_YA}`;
const MERGE_NOON = 'ينمولر';
/** The fifteen letters of ikhfa, and the ba of iqlab. */
const HIDE_NOON = 'تثجدذزسشصضطظفقكب';
const QALQALA = 'قطبجد';

const isOneOf = (chars: string, letter?: Letter) => letter !== undefined && chars.includes(letter.char);

function isLongVowel(letter: Letter, before?: Letter): boolean {
  if (letter.vowel || letter.shadda) return false;
  if (isOneOf(WAWS, letter)) return before?.vowel === 'u';
  if (isOneOf(YAS, letter)) return before?.vowel === 'i';
  return isOneOf(ALIFS, letter);
}

const isLeen = (letter: Letter, before?: Letter) =>
  isOneOf(WAWS + YAS, letter) && !letter.vowel && before?.vowel === 'a';

/** The next letter, past any unsounded alif that ends this word. */
function letterAfter(letters: Letter[], index: number): Letter | undefined {
  const { wordIndex } = letters[index]!;
  const [next, afterNext] = [letters[index + 1], letters[index + 2]];
  const endsWord = next?.wordIndex === wordIndex && afterNext?.wordIndex !== wordIndex;
  return endsWord && isOneOf('اى', next) ? afterNext : next;
}

function noonRules(noon: Extent, next: Letter): Finding[] {
  if (isOneOf(HIDE_NOON, next)) return [['ikhfa', noon]];
  const merges = isOneOf(MERGE_NOON, next) && next.wordIndex !== noon.wordIndex;
  return merges ? merging(noon, next) : [];
}

const merging = (from: Extent, into: Extent): Finding[] => [
  ['idgham', from],
  ['idgham', into],
];

/** What becomes of a tanwin or an unvowelled consonant when it meets the next letter. */
function meetingRules(letter: Letter, index: number, letters: Letter[]): Finding[] {
  const next = letterAfter(letters, index);
  if (!next) return [];
  if (letter.tanwin) {
    // Before a connecting alif a tanwin takes a vowel, unless it is written as merging across it.
    const heard = letter.staggered && next.char === 'ا' ? letters[letters.indexOf(next) + 1]! : next;
    return noonRules(letter.tanwin, heard);
  }
  if (letter.vowel || isLongVowel(letter, letters[index - 1])) return [];
  if (letter.char === 'ن') return noonRules(letter, next);
  if (letter.char === 'م' && next.char === 'ب') return [['ikhfa', letter]];
  if (letter.char === 'م' && next.char === 'م') return merging(letter, next);
  // Within a word, a bare lam is the article's, and a bare ya only spells a doubled ya in full (68:6).
  const isSpelling = isOneOf('لي', letter) && next.wordIndex === letter.wordIndex;
  return next.shadda && !isSpelling ? merging(letter, next) : [];
}

function ownRules(letter: Letter, index: number): Finding[] {
  if (letter.maddSign) return [['madd', letter]];
  // A shadda on the first letter comes from joining the ayah before, which a stop does not do.
  if (isOneOf('نم', letter) && letter.shadda && index > 0) return [['ghunna', letter]];
  return isOneOf(QALQALA, letter) && letter.sukun ? [['qalqala', letter]] : [];
}

function stopRules(lastWord: Letter[]): Finding[] {
  const letters = isOneOf(SMALL_WAW + SMALL_YA, lastWord.at(-1)) ? lastWord.slice(0, -1) : lastWord;
  const [last, before, earlier] = letters.toReversed();
  if (!last || isOneOf(ALIFS, last) || isLongVowel(last, before)) return [];
  if (last.tanwin && last.vowel === 'a' && last.char !== 'ة') return [];

  const findings: Finding[] = isOneOf(QALQALA, last) ? [['qalqala', last]] : [];
  if (before && (isLongVowel(before, earlier) || isLeen(before, earlier))) findings.push(['madd', before]);
  return findings;
}

/** Only the letters that open some surahs, which are read by name, put the madd sign on a consonant. */
const isReadByName = (word: Letter[]) =>
  word.some((letter) => letter.maddSign && isOneOf('سصعقكلمن', letter));

/** The spans of each word of one ayah, in order and never overlapping. */
export function tajweedOfAyah(words: string[]): TajweedSpan[][] {
  const lettersOfWord = words.map(readLetters);
  const letters = lettersOfWord.flat();
  // Where two findings fall on one letter the first stands, so a merged letter has no ghunna or qalqala.
  const findings = [
    ...letters.flatMap(meetingRules),
    ...letters.flatMap(ownRules),
    ...stopRules(lettersOfWord.at(-1)!),
  ];

  const spansOfWord = words.map((): TajweedSpan[] => []);
  for (const [rule, { wordIndex, start, end }] of findings) {
    const spans = spansOfWord[wordIndex]!;
    if (rule !== 'madd' && isReadByName(lettersOfWord[wordIndex]!)) continue;
    if (!spans.some((span) => span.start === start)) spans.push({ start, end, rule });
  }
  return spansOfWord.map((spans) => spans.sort((a, b) => a.start - b.start));
}
