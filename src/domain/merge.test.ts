import fc from 'fast-check';
import { cappedAt, editOf, winningPart } from './merge';

const applied = (record, edit) => ({ ...record, ...winningPart(record.stamps, edit) });

test('an edit holds only what changed, and null clears a field', () => {
  const record = { name: 'أحمد', halaqa: 'الفجر', notes: 'x', position: { surah: 2, ayah: 5 }, stamps: {} };
  const same = { name: 'أحمد', notes: undefined, position: { surah: 2, ayah: 5 } };
  expect(editOf(record, same, 7)).toBeNull();
  expect(editOf(record, { ...same, halaqa: null }, 7)).toEqual({
    values: { halaqa: null },
    stamps: { halaqa: 7 },
  });
});

test('an edit is stamped later than the value that it replaces, however slow the clock', () => {
  expect(editOf({ name: 'old', stamps: { name: 500 } }, { name: 'new' }, 100).stamps).toEqual({ name: 501 });
});

test('edits leave the latest value of each field, in any order and however often they arrive', () => {
  const writes = fc.uniqueArray(
    fc.record({ field: fc.constantFrom('name', 'notes'), at: fc.integer({ min: 1 }) }),
    {
      selector: ({ at }) => at,
    },
  );
  fc.assert(
    fc.property(writes, (list) => {
      const edits = list.map(({ field, at }) => ({
        values: { [field]: `at ${at}` },
        stamps: { [field]: at },
      }));
      const merged = [...edits, ...edits].reduce(applied, { name: 'at 0', notes: 'at 0', stamps: {} });
      for (const name of ['name', 'notes']) {
        const times = list.filter(({ field }) => field === name).map(({ at }) => at);
        expect(merged[name]).toBe(`at ${Math.max(0, ...times)}`);
      }
    }),
    { seed: 1 },
  );
});

test('a cap lowers only the stamps that are in the future', () => {
  const edit = { values: { name: 'a', notes: 'b' }, stamps: { name: 900, notes: 100 } };
  expect(cappedAt(edit, 500)).toEqual({ ...edit, stamps: { name: 500, notes: 100 } });
});
