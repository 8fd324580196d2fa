/** When each field was last written, in milliseconds of server time. */
export type Stamps<Fields> = { [Field in keyof Fields]?: number };

export type Stamped<Fields> = Fields & { stamps: Stamps<Fields> };

export interface Edit<Fields> {
  values: Partial<Fields>;
  stamps: Stamps<Fields>;
}

const fieldsOf = <Fields>(record: Partial<Fields> | Stamps<Fields>) =>
  Object.keys(record) as (keyof Fields)[];

/**
 * The values that differ from the record's, or null when none does. Each is stamped later than the value
 * that it replaces, so it wins even when the clock is behind.
 */
export function editOf<Fields>(
  record: Stamped<Fields>,
  values: Partial<Fields>,
  time: number,
): Edit<Fields> | null {
  const edit: Edit<Fields> = { values: {}, stamps: {} };
  for (const field of fieldsOf<Fields>(values)) {
    const value = values[field];
    if (value === undefined || JSON.stringify(value) === JSON.stringify(record[field])) continue;
    edit.values[field] = value;
    edit.stamps[field] = Math.max(time, (record.stamps[field] ?? 0) + 1);
  }
  return fieldsOf(edit.values).length > 0 ? edit : null;
}

/** Last write wins, field by field: the part of an edit that is no older than the record, with its stamps. */
export function winningPart<Fields>(stamps: Stamps<Fields>, edit: Edit<Fields>): Stamped<Partial<Fields>> {
  const values: Partial<Fields> = {};
  const merged = { ...stamps };
  for (const field of fieldsOf<Fields>(edit.stamps)) {
    if ((edit.stamps[field] ?? 0) < (stamps[field] ?? 0)) continue;
    values[field] = edit.values[field];
    merged[field] = edit.stamps[field];
  }
  return { ...values, stamps: merged };
}

/** Stops a clock that runs ahead from beating edits that are really later. */
export function cappedAt<Fields>(edit: Edit<Fields>, time: number): Edit<Fields> {
  const stamps: Stamps<Fields> = {};
  for (const field of fieldsOf<Fields>(edit.stamps)) stamps[field] = Math.min(edit.stamps[field] ?? 0, time);
  return { values: edit.values, stamps };
}
