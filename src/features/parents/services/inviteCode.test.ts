import fc from 'fast-check';
import { createInstance } from 'i18next';
import { translationOptions } from '@/lib/i18n/options';
import { readInviteCode } from './inviteCode';

test.each([
  ' ab3-k7q ',
  'A B 3 K 7 Q',
  'ab٣–k۷q',
  'AB3ـK7Q',
  '\u200f«AB3K7Q».\n',
  'ＡＢ３Ｋ７Ｑ',
  'Dear parent, the code is AB3K7Q. Thanks',
  'الرمز:AB3K7Qبارك الله فيكم',
  'AB3K7Q, again: AB3K7Q',
])('%j is read as AB3K7Q', (typed) => {
  expect(readInviteCode(typed)).toEqual({ code: 'AB3K7Q' });
});

test.each([
  ['', 'length'],
  ['AB3K7', 'length'],
  ['AB3K7QQ', 'length'],
  ['Dear parent, thanks', 'length'],
  ['AB3K70', 'alphabet'],
  ['ab3k7i', 'alphabet'],
  ['شلا3ن7', 'alphabet'],
  ['Omar AB3K7Q and Hind ZZ9Y8X', 'several'],
])('%j is refused for its %s', (typed, problem) => {
  expect(readInviteCode(typed)).toEqual({ problem });
});

test.each(['ar', 'en'])(
  'the whole shared message in %s gives its code, whatever the child is called',
  async (language) => {
    const t = await createInstance().init(translationOptions(language));
    const names = fc.constantFrom('MARYAM', 'Hassan', 'مريم', 'HASSAN 234567');
    fc.assert(
      fc.property(fc.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/), names, (code, name) => {
        const message = t('parents:invite.message', { name, code, date: 'Sunday 14 August' });
        expect(readInviteCode(`[07/01, 16:20] Teacher: ${message}`)).toEqual({ code });
        // A one-line field turns pasted line breaks into spaces.
        expect(readInviteCode(message.replaceAll('\n', ' '))).toEqual({ code });
      }),
      { seed: 4 },
    );
  },
);
