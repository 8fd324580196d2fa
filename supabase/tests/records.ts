import type { SupabaseClient } from '@supabase/supabase-js';
import { randomUUID } from 'node:crypto';

import { type Account, serviceClient } from '../../dev/logins';

export const service = serviceClient();

export const studentRow = (teacherId: string, fields = {}) => ({
  id: randomUUID(),
  teacher_id: teacherId,
  name: 'Sample Student',
  ...fields,
});

export const sessionRow = (studentId: string, fields = {}) => ({
  id: randomUUID(),
  student_id: studentId,
  type: 'review',
  start_surah: 93,
  start_ayah: 1,
  end_surah: 93,
  end_ayah: 11,
  ayah_count: 11,
  word_count: 40,
  score: 94,
  grade: 'excellent',
  created_at: new Date().toISOString(),
  ...fields,
});

export const markRow = (fields = {}) => ({ surah: 93, ayah: 1, word_index: 0, type: 'tajweed', ...fields });

type SessionKey = { id: string; student_id: string };

export const commentRow = (authorId: string, session: SessionKey, fields = {}) => ({
  id: randomUUID(),
  session_id: session.id,
  student_id: session.student_id,
  author_id: authorId,
  body: 'Sample comment',
  ...fields,
});

export async function addStudent(teacher: Account, fields = {}) {
  const student = studentRow(teacher.id, fields);
  await teacher.client.from('students').upsert(student).throwOnError();
  return student;
}

export async function saveSession(teacher: Account, studentId: string, fields = {}, marks = [markRow()]) {
  const session = sessionRow(studentId, fields);
  await teacher.client.rpc('save_session', { session, marks }).throwOnError();
  return session;
}

export async function addComment(author: Account, session: SessionKey, fields = {}) {
  const comment = commentRow(author.id, session, fields);
  await author.client.from('comments').upsert(comment, { ignoreDuplicates: true }).throwOnError();
  return comment;
}

/** What the server really holds, whatever the row rules say. */
export async function stored(table: string, match: Record<string, string>) {
  return (await service.from(table).select().match(match).order('id').throwOnError()).data;
}

export async function poll({ client }: Account, digest: string | null = null) {
  return (await client.rpc('poll', { known_digest: digest }).throwOnError()).data;
}

export async function pull({ client }: Account, id: string, revision = 0) {
  return (await client.rpc('pull_changes', { cursors: [{ id, revision }] }).throwOnError()).data;
}

export async function invoke({ client }: { client: SupabaseClient }, name: string, body: object | string) {
  const { data, error } = await client.functions.invoke(name, { body });
  return error
    ? { status: error.context.status, body: await error.context.json() }
    : { status: 200, body: data };
}
