import { wordCountOf, wordOrdinal } from './ayahs';
import { wordsFile } from './files';
import { RULE_CODES } from './format';
import { listAt, valueAt } from './packed';
import type { AyahRef, QuranWord, TajweedSpan, WordRef } from './types';

export function wordText(ordinal: number): string {
  const { formOfWord, textOfForm, alphabet } = wordsFile();
  return listAt(textOfForm, valueAt(formOfWord, ordinal))
    .map((letter) => alphabet[letter])
    .join('');
}

function wordSpans(ordinal: number): TajweedSpan[] {
  const { formOfWord, spansOfForm, spans } = wordsFile();
  return listAt(spansOfForm, valueAt(formOfWord, ordinal)).map((span) => ({
    start: valueAt(spans.start, span),
    end: valueAt(spans.end, span),
    rule: RULE_CODES[valueAt(spans.rule, span)]!,
  }));
}

export function wordAt({ surah, ayah, wordIndex }: WordRef): QuranWord {
  const ordinal = wordOrdinal({ surah, ayah, wordIndex });
  return { surah, ayah, wordIndex, text: wordText(ordinal), tajweedSpans: wordSpans(ordinal) };
}

export const wordsOfAyah = (ref: AyahRef): QuranWord[] =>
  Array.from({ length: wordCountOf(ref) }, (_, wordIndex) => wordAt({ ...ref, wordIndex }));

/** The basmala is no ayah in this count, so it is cut from the end of 27:30. */
export const basmalaText = () =>
  wordsOfAyah({ surah: 27, ayah: 30 })
    .slice(-4)
    .map(({ text }) => text)
    .join(' ');

/**
 * For a platform's own text engine, which would sort and compose the marks as Unicode does and so misdraw
 * some words. An invisible joiner before each mark at risk keeps the publisher's order.
 */
export const withMarksInPlace = (text: string) =>
  text.replace(
    /[\u0653\u0654\u06E7\u06E8]|(?<=[\u06D6\u06DF\u06EA\u06EC])[\u064E-\u0650\u0670]/g,
    '\uFEFF$&',
  );
