import { LIMITS } from '@/domain/limits';
import { MAX_SURAHS } from '@/domain/range';

import { createAccount } from '../../dev/logins';
import { addComment, addStudent, markRow, pull, saveSession, stored } from './records';

const OUT_OF_LIMITS = { code: '23514' };

let teacher, student, session;

beforeAll(async () => {
  teacher = await createAccount({ role: 'teacher' });
  student = await addStudent(teacher);
  session = await saveSession(teacher, student.id);
});

const rename = async (name) =>
  teacher.client.from('profiles').update({ display_name: name }).eq('id', teacher.id).throwOnError();

const WRITERS = {
  name: [rename, (name) => addStudent(teacher, { name })],
  halaqa: [(halaqa) => addStudent(teacher, { halaqa })],
  studentNotes: [(notes) => addStudent(teacher, { notes })],
  feedback: [(feedback) => saveSession(teacher, student.id, { feedback })],
  sessionNote: [(note) => saveSession(teacher, student.id, { session_note: note })],
  markNote: [(note) => saveSession(teacher, student.id, {}, [markRow({ note })])],
  comment: [(body) => addComment(teacher, session, { body })],
};

test.each(Object.entries(LIMITS))(
  '%s holds %i characters, counted as the forms count them',
  async (field, limit) => {
    for (const write of WRITERS[field]) {
      await write('🌙'.repeat(limit));
      await expect(write('م'.repeat(limit + 1))).rejects.toMatchObject(OUT_OF_LIMITS);
    }
  },
);

test('names and comments cannot be blank', async () => {
  for (const write of [...WRITERS.name, ...WRITERS.comment]) {
    for (const blank of ['', ' \n']) await expect(write(blank)).rejects.toMatchObject(OUT_OF_LIMITS);
  }
});

test.each([{ current_surah: 0 }, { current_surah: 115 }, { current_ayah: 286 }, { birth_year: 15 }])(
  'a student with %j is refused',
  (fields) => expect(addStudent(teacher, fields)).rejects.toMatchObject(OUT_OF_LIMITS),
);

test.each([
  { start_ayah: 5, end_ayah: 4 },
  { end_surah: 92 },
  { end_surah: 93 + MAX_SURAHS },
  { score: 101 },
  { score: -1 },
  { word_count: 0 },
  { grade: 'perfect' },
  { type: 'draft' },
  { previous_surah: 1 },
  { created_at: 'infinity' },
])('a session with %j is refused', (fields) =>
  expect(saveSession(teacher, student.id, fields)).rejects.toMatchObject(OUT_OF_LIMITS),
);

test('the widest range and the highest ayah are accepted', async () => {
  const { id } = await saveSession(teacher, student.id, {
    start_surah: 2,
    start_ayah: 285,
    end_surah: 1 + MAX_SURAHS,
  });
  expect(await stored('sessions', { id })).toHaveLength(1);
});

test('a bad mark refuses its whole session', async () => {
  const { id } = await addStudent(teacher);
  await expect(saveSession(teacher, id, {}, [markRow(), markRow()])).rejects.toMatchObject({ code: '23505' });
  await expect(saveSession(teacher, id, {}, [markRow({ type: 'other' })])).rejects.toMatchObject(
    OUT_OF_LIMITS,
  );
  expect(await stored('sessions', { student_id: id })).toEqual([]);
});

test.each([`أَحْمَد %_ '";-- <b>🌙</b> \\n`, '{"a": 1}', 'null', '007'])('%s stays text', async (text) => {
  const { id } = await addStudent(teacher, { name: text });
  await addComment(teacher, await saveSession(teacher, id, { feedback: text }, [markRow({ note: text })]), {
    body: text,
  });
  expect(await pull(teacher, id)).toMatchObject({
    students: [{ name: text }],
    sessions: [{ feedback: text, marks: [{ note: text }] }],
    comments: [{ body: text }],
  });
});
