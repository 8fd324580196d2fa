// Numbers are kept as fixed-width ASCII digits: such a string costs nothing to parse, takes one byte a
// character in every engine, and any entry can be read without touching the rest.
export const FIRST_DIGIT = 35;
export const RADIX = 92;

/** A list of integers. */
export interface Column {
  length: number;
  least: number;
  width: number;
  digits: string;
}

/** A list of lists of integers. */
export interface Lists {
  starts: Column;
  values: Column;
}

export function valueAt({ length, least, width, digits }: Column, index: number): number {
  if (!Number.isInteger(index) || index < 0 || index >= length) {
    throw new RangeError(`The Quran data has no entry ${index}.`);
  }
  let value = 0;
  for (let at = index * width, end = at + width; at < end; at++) {
    value = value * RADIX + digits.charCodeAt(at) - FIRST_DIGIT;
  }
  return least + value;
}

export function listAt({ starts, values }: Lists, index: number): number[] {
  const list: number[] = [];
  for (let at = valueAt(starts, index), end = valueAt(starts, index + 1); at < end; at++) {
    list.push(valueAt(values, at));
  }
  return list;
}

/** How many entries of an ascending column are at most `value`. */
export function countUpTo(column: Column, value: number): number {
  let low = 0;
  let high = column.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (valueAt(column, middle) <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}
