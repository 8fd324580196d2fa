import { strings } from './strings';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const all = (language) =>
  new Map(Object.entries(strings).flatMap(([name, both]) => flatten(both[language], `${name}:`)));

function placeholdersByKey(language) {
  const found = {};
  for (const [key, text] of all(language)) {
    const names = (found[key.replace(PLURAL, '')] ??= new Set());
    for (const [, name] of text.matchAll(/{{(\w+)/g)) if (name !== 'count') names.add(name);
  }
  return found;
}

test('Arabic and English have the same strings, with the same placeholders', () => {
  expect(placeholdersByKey('ar')).toEqual(placeholdersByKey('en'));
});

test.each(['ar', 'en'])('every counted string has all the plural forms of %s', (language) => {
  const texts = all(language);
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const needed = [...texts.keys()]
    .filter((key) => PLURAL.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL, `_${form}`)));
  expect(needed.filter((key) => !texts.has(key))).toEqual([]);
});

test('digits are Western in Arabic too', () => {
  expect([...all('ar')].filter(([, text]) => /[٠-٩۰-۹]/.test(text))).toEqual([]);
});
