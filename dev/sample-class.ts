// Fills the development server with a class, three months of sessions, a linked parent and their comments.
import { addHours } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { type Language, LANGUAGES } from '@/domain/kinds';

import { configuredServerUrl } from './configured-server';
import { DEVELOPMENT, localSupabase } from './local-supabase';
import { type Account, createAccount, requireLocal, targetServer } from './logins';
import { linkParent, loadSampleClass } from './sample-data';
import { SAMPLE_TEXT } from './sample-text';
import { runScript } from './script';

const TEACHER_EMAIL = 'teacher@midad.test';
const PARENT_EMAIL = 'parent@midad.test';
const LINKED_CHILDREN = 3;

async function fill(teacher: Account, parent: Account, language: Language) {
  const { students, sessions } = await loadSampleClass(teacher.id, {
    students: 25,
    sessionsPerStudent: 180,
    language,
  });
  const { threads } = SAMPLE_TEXT[language];

  for (const [index, child] of students.slice(0, LINKED_CHILDREN).entries()) {
    await linkParent(parent.id, child.id);
    // The last day's two sessions stay unread.
    const seen = sessions.filter((session) => session.student_id === child.id).slice(0, -2);
    for (const session of seen) {
      await parent.client.rpc('mark_read', { session_id: session.id, comment_ids: [] }).throwOnError();
    }

    const discussed = seen.at(-1);
    if (!discussed) continue;
    for (const [turn, body] of (threads[index] ?? []).entries()) {
      const author = turn % 2 === 0 ? parent : teacher;
      await author.client
        .from('comments')
        .insert({
          id: randomUUID(),
          session_id: discussed.id,
          student_id: child.id,
          author_id: author.id,
          body,
          created_at: addHours(discussed.created_at, turn + 1).toISOString(),
        })
        .throwOnError();
    }
  }
  console.log(`Added ${students.length} students and ${sessions.length} sessions.`);
}

async function main(args: string[]) {
  const { values } = parseArgs({ args, options: { language: { type: 'string', default: 'ar' } } });
  const language = LANGUAGES.find((known) => known === values.language);
  if (!language) throw new Error(`--language is ${LANGUAGES.join(' or ')}.`);
  const configuredUrl = configuredServerUrl();
  if (configuredUrl) requireLocal(configuredUrl);

  const supabase = await localSupabase(DEVELOPMENT);
  const { server, release } = await supabase.joinOrStart();
  try {
    targetServer(server);
    const { teacherName, parentName } = SAMPLE_TEXT[language];
    const teacher = await createAccount({
      role: 'teacher',
      email: TEACHER_EMAIL,
      displayName: teacherName,
      language,
    });
    const parent = await createAccount({
      role: 'parent',
      email: PARENT_EMAIL,
      displayName: parentName,
      language,
    });
    const { data: existing } = await teacher.client.from('students').select('id').limit(1).throwOnError();
    if (existing.length > 0) console.log('The sample teacher already has a class.');
    else await fill(teacher, parent, language);
    console.log(`Sign in as ${TEACHER_EMAIL} or ${PARENT_EMAIL}.`);
    console.log('The code appears in the terminal that runs `npm start` or `npm run web`.');
  } finally {
    await release();
  }
}

runScript(main);
