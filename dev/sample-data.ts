import { addMinutes, setHours, startOfToday, subDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import type { Language } from '@/domain/kinds';

import { serviceClient } from './logins';
import { sampleHistory } from './sample-history';
import { seededRandom } from './sample-random';
import { SAMPLE_TEXT, sampleName } from './sample-text';

const ROWS_PER_REQUEST = 500;

interface ClassSize {
  students: number;
  sessionsPerStudent: number;
  seed?: number;
  language?: Language;
}

/** A class as the server's rows, heard twice a day until yesterday. The seed decides all but ids and dates. */
function sampleClass(
  teacherId: string,
  { students, sessionsPerStudent, seed = 1, language = 'en' }: ClassSize,
) {
  const random = seededRandom(seed);
  const text = SAMPLE_TEXT[language];
  const lessonOf = (session: number) =>
    setHours(subDays(startOfToday(), Math.ceil((sessionsPerStudent - session) / 2)), 16);

  const children = Array.from({ length: students }, (_, index) => {
    const turn = random.between(0, 120);
    const times = Array.from({ length: sessionsPerStudent }, (_, session) =>
      addMinutes(lessonOf(session), turn + 4 * ((sessionsPerStudent - session) % 2)),
    );
    const { assessments, position } = sampleHistory(times, random, text);
    const id: string = randomUUID();
    return {
      student: {
        id,
        teacher_id: teacherId,
        name: sampleName(text, index),
        birth_year: new Date().getFullYear() - random.between(6, 14),
        halaqa: random.pick(text.halaqas),
        notes: random.chance(0.3) ? random.pick(text.studentNotes) : null,
        current_surah: position.surah,
        current_ayah: position.ayah,
        position_set_by: position.setBy,
        created_at: subDays(lessonOf(0), 1).toISOString(),
      },
      sessions: assessments.map(({ session }) => ({ ...session, student_id: id, teacher_id: teacherId })),
      marks: assessments.flatMap(({ session, marks }) =>
        marks.map((mark) => ({ ...mark, session_id: session.id, student_id: id })),
      ),
    };
  });

  return {
    students: children.map((child) => child.student),
    sessions: children.flatMap((child) => child.sessions),
    marks: children.flatMap((child) => child.marks),
  };
}

async function insertRows(table: string, rows: object[]) {
  const service = serviceClient();
  for (let from = 0; from < rows.length; from += ROWS_PER_REQUEST) {
    await service
      .from(table)
      .insert(rows.slice(from, from + ROWS_PER_REQUEST))
      .throwOnError();
  }
}

/** Gives the teacher a class on the local server. Returns its rows, each student's sessions oldest first. */
export async function loadSampleClass(teacherId: string, size: ClassSize) {
  const rows = sampleClass(teacherId, size);
  await insertRows('students', rows.students);
  await insertRows('sessions', rows.sessions);
  await insertRows('error_marks', rows.marks);
  return rows;
}

/** Links without an invite. Returns the link's id. */
export async function linkParent(parentId: string, studentId: string): Promise<string> {
  const id = randomUUID();
  await insertRows('parent_links', [
    { id, parent_id: parentId, student_id: studentId, status: 'active', linked_at: new Date().toISOString() },
  ]);
  return id;
}
