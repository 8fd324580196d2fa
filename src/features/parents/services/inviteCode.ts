import { compactText } from '@/domain/typedText';

const LENGTH = 6;
const CODE = /^[A-HJ-NP-Z2-9]{6}$/;

type Reading = { code: string } | { problem: 'length' | 'alphabet' | 'several' };

const lettersAndDigits = (text: string) => compactText(text).replace(/[^\p{L}\p{N}]|ـ/gu, '');

const codesAmong = (parts: string[]) => [
  ...new Set(parts.map(lettersAndDigits).filter((part) => CODE.test(part))),
];

/** Finds the code in what was typed or pasted. What cannot be one is never sent: wrong tries are rationed. */
export function readInviteCode(typed: string): Reading {
  const text = typed.normalize('NFKC');
  const whole = lettersAndDigits(text).toUpperCase();
  if (whole.length === LENGTH) return CODE.test(whole) ? { code: whole } : { problem: 'alphabet' };

  // Inside a message only capitals count, or the word "parent" would be a code. A name in capitals can
  // still pass for one, so a code that is set apart, as in the shared message, comes first.
  const setApart = codesAmong(text.split(/\n|\s{2}/));
  const [code, another] = setApart.length > 0 ? setApart : codesAmong(text.split(/[^A-Za-z\p{N}]+/u));
  if (another) return { problem: 'several' };
  return code ? { code } : { problem: 'length' };
}

/** The code in a text too long to be a code with spaces, so that a pasted message shrinks to its code. */
export function codeInMessage(text: string): string | null {
  const reading = readInviteCode(text);
  return text.length > 3 * LENGTH && 'code' in reading ? reading.code : null;
}
