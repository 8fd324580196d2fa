const LONE_SURROGATE = /[\ud800-\udfff]/gu;

/** Text as it is stored: trimmed, and without the two things that Postgres cannot hold. */
export function cleanText(text: string): string {
  const storable = text.replaceAll('\0', '').replace(LONE_SURROGATE, '');
  return compactText(storable) === '' ? '' : storable.trim();
}

/** Both Eastern digit blocks start at a multiple of 16. */
const westernDigits = (text: string) =>
  text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** A code, number or address without the spaces and direction marks that keyboards and pasting add. */
export const compactText = (text: string) =>
  westernDigits(text).replace(/[\s\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');

export function parseWholeNumber(text: string): number | null {
  const digits = compactText(text);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** Folds the ways that one name gets spelt. For matching only: never shown, never applied to Quran text. */
export const searchKey = (text: string) =>
  compactText(text.normalize('NFKD'))
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed'‘’ʿʾ`-]/g, '')
    .replace(/ٱ/g, 'ا')
    .replace(/[ىیے]/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/ک/g, 'ك');
