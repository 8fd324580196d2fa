// Reads this edition's Maghribi spelling as a row of letters, each with what its marks say about it.

export interface Extent {
  wordIndex: number;
  start: number;
  end: number;
}

/** Its extent is the letter with its vowel marks, up to any tanwin or pause sign, or through its madd sign. */
export interface Letter extends Extent {
  char: string;
  /** `light` is a snatched, inclined or eased vowel, written as a dot. */
  vowel: 'a' | 'i' | 'u' | 'light' | null;
  tanwin: Extent | null;
  /** The edition staggers a tanwin that merges or is hidden. */
  staggered: boolean;
  shadda: boolean;
  sukun: boolean;
  maddSign: boolean;
}

export const DAGGER_ALIF = '\u0670';
export const FINAL_YA = '\u06D2';
export const SMALL_WAW = '\u06E5';
export const SMALL_YA = '\u06E6';
export const SMALL_HIGH_YA = '\u06E7';
const SMALL_NOON = '\u06E8';
const SHADDA = '\u0651';
const SUKUN = '\u0652';
const MADD_SIGN = '\u0653';

// Unicode counts three of the small letters as marks, and the tatweel as a letter. Here the small letters
// are read as letters, and the tatweel only when it seats a hamza.
const LETTER_WITH_MARKS =
  /(?!\u0640[^\u0654\u0655])([\p{L}\u0670\u06E7\u06E8])([^\p{L}\u0670\u06E7\u06E8\u06D6\u06E9]*)/gu;
const TANWIN = /[\u064B-\u064D\u0656\u0657\u065E]|[\u064E-\u0650]\u06E2/;
const STAGGERED_TANWIN = /[\u0656\u0657\u065E]/;
const HAMZA_MARK = /[\u0654\u0655]/;
const VOWELS = [
  ['a', /[\u064E\u064B\u0657]/],
  ['u', /[\u064F\u064C\u065E]/],
  ['i', /[\u0650\u064D\u0656]/],
  ['light', /[\u06DF\u06EA\u06EC]/],
] as const;

function soundOf(written: string, marks: string): string {
  if (HAMZA_MARK.test(marks)) return 'ء';
  return written === SMALL_NOON ? 'ن' : written;
}

export function readLetters(word: string, wordIndex: number): Letter[] {
  const letters = Array.from(word.matchAll(LETTER_WITH_MARKS), (match): Letter => {
    const [whole, written = '', marks = ''] = match;
    const start = match.index;
    const tanwin = TANWIN.exec(whole);
    const afterMaddSign = whole.indexOf(MADD_SIGN) + 1;
    const end = start + (tanwin?.index ?? (afterMaddSign || whole.length));
    return {
      wordIndex,
      start,
      end,
      char: soundOf(written, marks),
      vowel: VOWELS.find(([, signs]) => signs.test(marks))?.[0] ?? null,
      tanwin: tanwin && { wordIndex, start: end, end: end + tanwin[0].length },
      staggered: STAGGERED_TANWIN.test(marks),
      shadda: marks.includes(SHADDA),
      sukun: marks.includes(SUKUN),
      // After أ the sign only spells a hamza and an alif.
      maddSign: afterMaddSign > 0 && written !== 'أ',
    };
  });
  // A tanwin on a final alif vowels the consonant before it, which is printed bare.
  const [last, before] = letters.toReversed();
  if (last?.tanwin && before && 'اى'.includes(last.char)) before.vowel = 'a';
  return letters;
}
