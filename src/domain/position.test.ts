import { positionEarnedBy } from './position';

const range = { start: { surah: 1, ayah: 1 }, end: { surah: 2, ayah: 20 } };

test.each([
  ['memorization', 65, { surah: 2, ayah: 20, setBy: 'the session' }],
  ['memorization', 64, null],
  ['review', 100, null],
])('a %s that scores %i earns %j', (type, score, position) => {
  expect(positionEarnedBy({ id: 'the session', type, score, range })).toEqual(position);
});
