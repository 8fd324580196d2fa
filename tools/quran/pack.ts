import { FIRST_DIGIT, RADIX, type Column, type Lists } from '@/quran/packed';

export function packColumn(values: number[]): Column {
  const least = values.reduce((a, b) => Math.min(a, b), 0);
  const spread = values.reduce((a, b) => Math.max(a, b), 0) - least;
  let width = 1;
  while (RADIX ** width <= spread) width++;

  const digits = Buffer.alloc(values.length * width);
  values.forEach((value, index) => {
    for (let place = width - 1, rest = value - least; place >= 0; place--, rest = Math.floor(rest / RADIX)) {
      digits[index * width + place] = FIRST_DIGIT + (rest % RADIX);
    }
  });
  return { length: values.length, least, width, digits: digits.toString('ascii') };
}

/** Where each list would start if they were joined, and then the total. */
export function startsOf(lists: unknown[][]): number[] {
  let total = 0;
  return [0, ...lists.map((list) => (total += list.length))];
}

export const packLists = (lists: number[][]): Lists => ({
  starts: packColumn(startsOf(lists)),
  values: packColumn(lists.flat()),
});

/** Numbers distinct values in the order first seen. */
export class Catalogue<T> {
  readonly entries: T[] = [];
  private readonly ids = new Map<string, number>();

  idOf = (entry: T): number => {
    const key = JSON.stringify(entry);
    const id = this.ids.get(key) ?? this.entries.push(entry) - 1;
    this.ids.set(key, id);
    return id;
  };

  column = (pick: (entry: T) => number): Column => packColumn(this.entries.map(pick));
}
