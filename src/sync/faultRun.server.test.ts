// Three phones of one teacher and one of a parent do 1,000 things over a bad network, with clocks a day off,
// and are killed at any step. Set SEED to try another run.
import {
  comments,
  marks,
  outbox,
  parentLinks,
  people,
  profile,
  sessions,
  students,
} from '@/lib/database/schema';
import { seededRandom } from '../../dev/sample-random';
import { assessmentOf, endingAt } from '../../dev/sync/fixtures';
import { FieldHistory } from '../../dev/sync/model';
import { DAY_MS, noNetwork, Phone, pushesTo, syncInTurn, trueTime } from '../../dev/sync/phone';
import { discardFailed, listFailedWork, retryFailed } from './unsentWork';
import * as writes from './writes';

const SEED = Number(process.env.SEED ?? 1);
const OPERATIONS = 1000;

const user = seededRandom(SEED);
const fate = seededRandom(SEED + 1_000_000);
const tally = {};
const count = (what) => (tally[what] = (tally[what] ?? 0) + 1);

const fields = new FieldHistory();
const made = { students: new Map(), sessions: new Map(), comments: new Map() };
const deletedBy = new Map();
const read = { teacher: new Set(), parent: new Set() };
const everRevoked = new Set();
const linked = new Set();
const owedPushes = new Set();
const reachedServer = new Set();
const discarded = new Set();
const lateRequests = [];
const offline = new Set();

const lineageOf = ({ id, sessionId, studentId }) => [id, sessionId, studentId];
const isAlive = (record) => !lineageOf(record).some((id) => deletedBy.has(id));
const alive = (records) => [...records.values()].filter(isAlive);
const idsOf = (records) => records.map(({ id }) => id).sort();
const freshText = () => `نص ${count('texts')}`;
const noteDeletion = (phone, id) => deletedBy.set(id, [...(deletedBy.get(id) ?? []), phone]);
const noteEdit = (phone, row, field, value) =>
  fields.add(`${row.id}.${field}`, { phone, value, replaced: row[field], at: trueTime() });

const networkOf = (phone, faultRate) => async (path, deliver, body) => {
  async function arrive() {
    const response = await deliver();
    if (response.ok && /save_session|comments/.test(path)) reachedServer.add(/"id":"(.+?)"/.exec(body)?.[1]);
    return response;
  }
  const faults = {
    lostRequest: noNetwork,
    lostReply: () => arrive().then(noNetwork),
    lateRequest() {
      // Auth takes an old refresh token for a stolen one, and rightly ends the sign-in.
      if (!path.endsWith('/token')) lateRequests.push(arrive);
      return noNetwork();
    },
    errorBeforeWork: async () => new Response('Unavailable', { status: 503 }),
    errorAfterWork: () => arrive().then(() => new Response('Gateway timeout', { status: 504 })),
  };
  if (offline.has(phone)) return noNetwork();
  if (!fate.chance(faultRate)) return arrive();
  return fate.pick(Object.values(faults))();
};

/** Each operation acts on a row that the phone shows: `on` names the table, and `where` narrows it. */
const operations = {
  addStudent: {
    teacher: 5,
    on: profile,
    async run(phone) {
      const name = freshText();
      const id = await phone.does(writes.addStudent, name);
      made.students.set(id, { id, name });
    },
  },
  editStudent: {
    teacher: 14,
    on: students,
    async run(phone, student) {
      const field = user.pick(['name', 'halaqa', 'notes', 'birthYear', 'position']);
      const turn = count(student.id);
      const value = { birthYear: 1900 + turn, position: { surah: 3, ayah: turn } }[field] ?? freshText();
      await phone.does(writes.updateStudent, student.id, { [field]: value });
      noteEdit(phone, student, field, field === 'position' ? { ...value, setBy: 'teacher' } : value);
    },
  },
  deleteStudent: {
    teacher: 2,
    on: students,
    run: (phone, { id }) => phone.does(writes.deleteStudent, id).then(() => noteDeletion(phone, id)),
  },
  saveSession: {
    teacher: 30,
    on: students,
    async run(phone, student) {
      const [type, passes, ayah] = [
        user.pick(['memorization', 'review']),
        user.chance(0.7),
        user.between(20, 285),
      ];
      const assessment = assessmentOf(student.id, { type, ...endingAt(ayah), wordCount: passes ? 40 : 10 });
      assessment.marks[0].note = freshText();
      const { id } = assessment;
      const moves = type === 'memorization' && passes;
      await phone.does(writes.saveSession, assessment);
      if (user.chance(0.2)) await phone.does(writes.saveSession, assessment);
      made.sessions.set(id, { ...assessment, phone, moves });
      if (moves) noteEdit(phone, student, 'position', { surah: 2, ayah, setBy: id });
      if (linked.has(student.id)) owedPushes.add(id);
    },
  },
  editFeedback: {
    teacher: 8,
    on: sessions,
    async run(phone, session) {
      const feedback = freshText();
      await phone.does(writes.editFeedback, session.id, feedback);
      noteEdit(phone, session, 'feedback', feedback);
    },
  },
  deleteSession: {
    teacher: 6,
    on: sessions,
    run: (phone, { id }) => phone.does(writes.deleteSession, id).then(() => noteDeletion(phone, id)),
  },
  addComment: {
    teacher: 8,
    parent: 10,
    on: sessions,
    async run(phone, { id: sessionId, studentId }) {
      const body = freshText();
      const id = await phone.does(writes.addComment, sessionId, body);
      made.comments.set(id, { id, sessionId, studentId, body, phone });
    },
  },
  deleteComment: {
    teacher: 3,
    parent: 3,
    on: comments,
    where: (phone, { authorId }) => authorId === phone.accountId,
    run: (phone, { id }) => phone.does(writes.deleteComment, id).then(() => noteDeletion(phone, id)),
  },
  readSession: {
    teacher: 6,
    parent: 8,
    on: sessions,
    async run(phone, session) {
      const shown = (await phone.rows(comments)).filter(({ sessionId }) => sessionId === session.id);
      await phone.does(writes.markSessionRead, session.id, idsOf(shown));
      for (const { id } of [session, ...shown]) read[phone.role].add(id);
    },
  },
  rename: {
    teacher: 2,
    parent: 1,
    on: profile,
    async run(phone, own) {
      const displayName = freshText();
      await phone.does(writes.updateProfile, { displayName });
      noteEdit(phone, own, 'displayName', displayName);
    },
  },
  revokeLink: {
    teacher: 1,
    on: parentLinks,
    async run(phone, { id, studentId }) {
      await phone.does(writes.revokeLink, id);
      noteDeletion(phone, id);
      everRevoked.add(studentId);
    },
  },
  retryOrDiscard: {
    teacher: 2,
    parent: 1,
    on: outbox,
    where: (_phone, { failure }) => failure,
    async run(phone, { recordId }) {
      if (user.chance(0.5)) return phone.does(retryFailed, recordId);
      await phone.does(discardFailed, recordId);
      discarded.add(recordId);
    },
  },
};

/** Looks and acts in one turn of the store, so that no pull comes between what the user saw and what they did. */
async function operate(phone) {
  const name = user.pick(
    Object.keys(operations).flatMap((key) => Array(operations[key][phone.role] ?? 0).fill(key)),
  );
  const { on, where = () => true, run } = operations[name];
  return phone.undisturbed(async () => {
    const rows = (await phone.rows(on)).filter((row) => where(phone, row));
    if (rows.length === 0) return false;
    // Mostly the newest rows, so that phones collide.
    await run(phone, user.pick(user.chance(0.6) ? rows.slice(-4) : rows));
    return count(name);
  });
}

async function invite(teacher, parent) {
  const student = (await teacher.rows(students)).findLast(({ id }) => !linked.has(id));
  const link = student && (await teacher.invites.createInvite(student.id));
  if (link?.ok && (await parent.invites.redeemInvite(link.data.code)).ok) linked.add(student.id);
}

async function liveThroughFaults(teachers, parent) {
  const phones = [...teachers, parent];
  for (const phone of phones) phone.network = networkOf(phone, 0.15);
  for (
    let done = 0;
    done < OPERATIONS || [...Object.keys(operations), 'restart'].some((kind) => !tally[kind]);
  ) {
    const phone = user.pick(phones);
    if (phone.isDead) await phone.restart().then(() => count('restart'));
    if (await operate(phone)) done += 1;
    if (user.chance(0.08)) await invite(user.pick(teachers), parent);
    if (user.chance(offline.has(phone) ? 0.1 : 0.04) && !offline.delete(phone)) offline.add(phone);
    if (user.chance(0.1)) phone.stepsToLive = user.between(0, 30);
    if (user.chance(0.1)) await lateRequests.shift()?.();
    if (user.chance(0.3)) await phone.sync();
    else if (user.chance(0.3)) void phone.sync();
  }
}

async function comeToRest(phones) {
  offline.clear();
  for (const phone of phones) {
    await phone.engine.halt();
    phone.network = networkOf(phone, 0);
    await phone.restart();
  }
  await syncInTurn(...phones);
  for (const arrive of lateRequests) await arrive();
  await syncInTurn(...phones);
  for (const phone of phones) await phone.engine.halt();
}

async function contentsOf(phone) {
  const keyOf = (row) => row.id ?? JSON.stringify(row);
  const contents = {};
  for (const [name, table] of Object.entries({ people, students, parentLinks, sessions, marks, comments })) {
    contents[name] = (await phone.rows(table)).sort((a, b) => keyOf(a).localeCompare(keyOf(b)));
  }
  const [{ pushToken, ...own }] = await phone.rows(profile);
  return { ...contents, own };
}

function expectStudents(server) {
  expect(idsOf(server.students)).toEqual(idsOf(alive(made.students)));
  for (const student of server.students) {
    const { id, position } = student;
    const start = { surah: 1, ayah: 1, setBy: null };
    const untouched = { name: made.students.get(id).name, halaqa: null, notes: null, birthYear: null };
    for (const field of Object.keys(untouched)) {
      expect(fields.mayEndAs(`${id}.${field}`, untouched[field])).toContainEqual(student[field]);
    }
    const wasPutBack = [...made.sessions.values()].some(
      (one) => one.studentId === id && one.moves && !isAlive(one),
    );
    const allowed = wasPutBack
      ? [start, ...fields.everGiven(`${id}.position`)]
      : fields.mayEndAs(`${id}.position`, start);
    expect(allowed.filter(({ setBy }) => !deletedBy.has(setBy))).toContainEqual(position);
  }
}

function expectSessions(server) {
  expect(idsOf(server.sessions)).toEqual(idsOf(alive(made.sessions)));
  for (const { id, studentId, endAyah, feedback } of server.sessions) {
    const saved = made.sessions.get(id);
    expect([studentId, endAyah]).toEqual([saved.studentId, saved.range.end.ayah]);
    expect(server.marks.filter(({ sessionId }) => sessionId === id)).toMatchObject(saved.marks);
    expect(fields.mayEndAs(`${id}.feedback`, null)).toContainEqual(feedback);
  }
}

function expectComments(server) {
  // What a parent does around a revocation may arrive on either side of it.
  const isCertain = ({ id, studentId }) =>
    made.comments.get(id).phone.role === 'teacher' || !everRevoked.has(studentId);
  expect(idsOf(server.comments.filter(isCertain))).toEqual(idsOf(alive(made.comments).filter(isCertain)));
  for (const comment of server.comments) {
    const { body, phone } = made.comments.get(comment.id);
    expect(comment).toMatchObject({ body, unread: phone.role === 'parent' && !read.teacher.has(comment.id) });
  }
}

function expectParentsView(view, server, pushes) {
  expect(server.parentLinks.filter((link) => !isAlive(link))).toEqual([]);
  const children = server.parentLinks
    .filter(({ status }) => status === 'active')
    .map(({ studentId }) => studentId);
  expect(idsOf(view.students)).toEqual(children.sort());
  expect(idsOf(view.sessions)).toEqual(
    idsOf(server.sessions.filter(({ studentId }) => children.includes(studentId))),
  );
  expect(pushes).toEqual([...new Set(pushes)]);
  for (const { id, unread } of view.sessions.filter(({ studentId }) => !everRevoked.has(studentId))) {
    expect(unread).toBe(!read.parent.has(id));
    if (owedPushes.has(id)) expect(pushes).toContain(id);
  }
}

/** Whatever never got to the server is still shown as failed, unless its own phone gave it up. */
async function expectNothingSilentlyLost(server) {
  const stored = new Set([...reachedServer, ...idsOf(server.sessions), ...idsOf(server.comments)]);
  for (const record of [...made.sessions.values(), ...made.comments.values()]) {
    const { id, phone } = record;
    const isGivenUp =
      discarded.has(id) || lineageOf(record).some((owner) => deletedBy.get(owner)?.includes(phone));
    if (stored.has(id) || isGivenUp) continue;
    expect((await phone.store.read(listFailedWork)).map(({ recordId }) => recordId)).toContain(id);
  }
}

test(`every phone ends with what was saved, and nothing else (seed ${SEED})`, async () => {
  const first = await Phone.signedIn('teacher');
  const teachers = [first, await first.another(DAY_MS), await first.another(-DAY_MS)];
  const parent = await Phone.signedIn('parent', { clockError: -DAY_MS });
  const token = `token-${parent.accountId}`;
  await parent.does(writes.setPushToken, token);
  await syncInTurn(parent);

  await liveThroughFaults(teachers, parent);
  await comeToRest([...teachers, parent]);

  const server = await contentsOf(await first.another());
  const parentsView = await contentsOf(await parent.another());
  for (const phone of [...teachers, parent]) {
    expect(await contentsOf(phone)).toEqual(phone === parent ? parentsView : server);
    expect((await phone.rows(outbox)).filter(({ failure }) => !failure)).toEqual([]);
  }
  for (const { own } of [server, parentsView]) {
    expect(fields.mayEndAs(`${own.id}.displayName`, `A ${own.role}`)).toContain(own.displayName);
  }
  expectStudents(server);
  expectSessions(server);
  expectComments(server);
  expectParentsView(parentsView, server, await pushesTo(token));
  await expectNothingSilentlyLost(server);
}, 300_000);
