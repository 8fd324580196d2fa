import { desc, eq } from 'drizzle-orm';
import * as yup from 'yup';
import { SESSION_TYPES, type SessionType } from '@/domain/kinds';
import { ERROR_TYPES, type Mark } from '@/domain/marks';
import { isValidRange } from '@/domain/range';
import type { Database } from '@/lib/database/localStore';
import { drafts, students } from '@/lib/database/schema';
import { isWord } from '@/quran/ayahs';
import type { AyahRange, WordRef } from '@/quran/types';

/** All that is needed to carry on with an assessment. */
export interface Draft {
  /** Becomes the session's id, so saving twice stores one session. */
  id: string;
  /** Null in a trial. The name is kept in case the student is deleted on another device. */
  student: { id: string; name: string } | null;
  type: SessionType;
  range: AyahRange;
  marks: Mark[];
  /** A note in the open sheet that is not on its mark yet. */
  typedNote: { word: WordRef; text: string } | null;
  sessionNote: string;
  feedback: string;
  /** The first word in view. */
  place: WordRef | null;
}

const VERSION = 1;

const whole = yup.number().integer().required();
const text = yup.string().defined();
const ayah = yup.object({ surah: whole, ayah: whole });
const word = ayah.shape({ wordIndex: whole }).test((ref) => !ref || isWord(ref));

const bodySchema: yup.ObjectSchema<Draft & { version: number }> = yup.object({
  version: whole.oneOf([VERSION]),
  id: text,
  student: yup.object({ id: text, name: text }).nullable().defined(),
  type: yup.string().oneOf(SESSION_TYPES).required(),
  range: yup.object({ start: ayah.required(), end: ayah.required() }).required(),
  marks: yup
    .array(word.shape({ type: yup.string().oneOf(ERROR_TYPES).required(), note: text.nullable() }))
    .required(),
  typedNote: yup.object({ word: word.required(), text }).nullable().defined(),
  sessionNote: text,
  feedback: text,
  place: word.nullable().defined(),
});

/** A body that this version cannot read is left as it is, until the teacher chooses to discard it. */
export type StoredDraft = Draft | 'unreadable';

function parse(body: unknown): StoredDraft {
  if (!bodySchema.isValidSync(body, { strict: true }) || !isValidRange(body.range)) return 'unreadable';
  const { version, ...draft } = body;
  return draft;
}

const TRIAL = '';

export async function readDraft(db: Database, studentId = TRIAL): Promise<StoredDraft | null> {
  const [row] = await db.select().from(drafts).where(eq(drafts.studentId, studentId));
  return row ? parse(row.body) : null;
}

/** The latest draft, then those whose student has gone, which no roster row leads to. */
export async function readDraftsToOffer(db: Database): Promise<Draft[]> {
  const rows = await db
    .select({ body: drafts.body, listed: students.id })
    .from(drafts)
    .leftJoin(students, eq(students.id, drafts.studentId))
    .orderBy(desc(drafts.updatedAt));
  return rows
    .filter(({ listed }, index) => index === 0 || !listed)
    .map(({ body }) => parse(body))
    .filter((draft) => draft !== 'unreadable');
}

export async function writeDraft(db: Database, draft: Draft): Promise<void> {
  const row = { body: { version: VERSION, ...draft }, updatedAt: Date.now() };
  await db
    .insert(drafts)
    .values({ studentId: draft.student?.id ?? TRIAL, ...row })
    .onConflictDoUpdate({ target: drafts.studentId, set: row });
}

export async function deleteDraft(db: Database, studentId = TRIAL): Promise<void> {
  await db.delete(drafts).where(eq(drafts.studentId, studentId));
}
