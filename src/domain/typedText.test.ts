import { characterCount } from './limits';
import { cleanText, parseWholeNumber, searchKey } from './typedText';

test.each([
  ['٢٠', 20],
  ['۲۰۱۵', 2015],
  [' 1 2\u200f', 12],
  ['', null],
  ['2.5', null],
  ['-3', null],
  ['1e3', null],
])('%j is read as %j', (typed, number) => {
  expect(parseWholeNumber(typed)).toBe(number);
});

test.each([
  ['احمد', 'أَحْمَد'],
  ['فاطمه', 'فاطمة'],
  ['عبدالله', 'عبد الله'],
  ['مصطفي', 'مصطفى'],
  [' BAQARA', 'Al-Baqarah'],
  ['duha', 'Aḍ-Ḍuḥā'],
])('%s finds %s', (typed, name) => {
  expect(searchKey(name)).toContain(searchKey(typed));
});

test('wildcards stay text in a search', () => {
  expect(searchKey('%_')).toBe('%_');
});

test('stored text keeps emoji and markup, and drops what Postgres refuses', () => {
  expect(cleanText(' <b>"أحسنت" 🌟</b>\0\ud83c ')).toBe('<b>"أحسنت" 🌟</b>');
  expect(cleanText(' \u200f ')).toBe('');
  expect(characterCount('🌟🌟')).toBe(2);
});
