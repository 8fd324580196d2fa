// Everything that a user can change. Each write stores its rows and its outbox entry in one transaction.
import { and, eq, type SQL } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import type { SessionType } from '@/domain/kinds';
import { countByType, type Mark } from '@/domain/marks';
import { editOf } from '@/domain/merge';
import { positionEarnedBy, STARTING_POSITION, typedPosition } from '@/domain/position';
import { gradeOf, scoreOf } from '@/domain/score';
import { isAmong } from '@/lib/database/bulk';
import type { Change, ProfileFields, SessionFields, StudentFields } from '@/lib/database/changes';
import type { Database, LocalStore } from '@/lib/database/localStore';
import {
  comments,
  drafts,
  outbox,
  parentLinks,
  profile,
  sessions,
  type Session,
} from '@/lib/database/schema';
import type { AyahRange, AyahRef } from '@/quran/types';
import { findSession, findStudent } from './applyChange';
import { dropEntries, entriesWhere, recordChange } from './outbox';
import { estimateServerTime } from './serverState';

export type StudentDetails = Omit<StudentFields, 'position'> & { position: AyahRef };

export interface FinishedAssessment {
  id: string;
  studentId: string;
  /** Names the failed work if the student has gone. */
  studentName?: string;
  type: SessionType;
  range: AyahRange;
  ayahCount: number;
  wordCount: number;
  marks: Mark[];
  feedback: string | null;
  sessionNote: string | null;
}

function required<Row>(row: Row | undefined, name: string): Row {
  if (!row) throw new Error(`The ${name} is not on this device`);
  return row;
}

const ownProfile = async (db: Database) => required((await db.select().from(profile))[0], 'profile');

/**
 * Drops the queued work that a deletion makes pointless. The record's own creation is still sent: an earlier
 * try may yet arrive, and only a record that the server has seen leaves a tombstone to stop it.
 */
async function dropQueuedWork(db: Database, ofRecord: SQL, creation: Change['kind']) {
  const entries = await entriesWhere(db, ofRecord);
  await dropEntries(
    db,
    entries.filter(({ change, failure }) => failure || change.kind !== creation),
  );
}

export const updateProfile = (store: LocalStore, values: Partial<ProfileFields>) =>
  store.write(async (db) => {
    const own = await ownProfile(db);
    const edit = editOf<ProfileFields>(own, values, await estimateServerTime(db));
    if (edit) await recordChange(db, { kind: 'editProfile', profileId: own.id, edit });
  });

/** Registers even an unchanged token, which another account on this phone may have taken. Null withdraws it. */
export const setPushToken = (store: LocalStore, token: string | null) =>
  store.write(async (db) => {
    const { pushToken } = await ownProfile(db);
    if (pushToken && pushToken !== token)
      await recordChange(db, { kind: 'withdrawPushToken', token: pushToken });
    if (token) await recordChange(db, { kind: 'registerPushToken', token });
  });

/** Resolves to the new student's id. */
export const addStudent = (store: LocalStore, name: string) =>
  store.write(async (db) => {
    const student = {
      id: randomUUID(),
      teacherId: (await ownProfile(db)).id,
      name,
      birthYear: null,
      halaqa: null,
      notes: null,
      position: STARTING_POSITION,
      createdAt: await estimateServerTime(db),
      stamps: {},
    };
    await recordChange(db, { kind: 'addStudent', studentId: student.id, student });
    return student.id;
  });

export const updateStudent = (store: LocalStore, studentId: string, details: Partial<StudentDetails>) =>
  store.write(async (db) => {
    const student = required(await findStudent(db, studentId), 'student');
    const values = { ...details, position: details.position && typedPosition(details.position) };
    const edit = editOf<StudentFields>(student, values, await estimateServerTime(db));
    if (edit) await recordChange(db, { kind: 'editStudent', studentId, edit });
  });

export const deleteStudent = (store: LocalStore, studentId: string) =>
  store.write(async (db) => {
    if (!(await findStudent(db, studentId))) return;
    await dropQueuedWork(db, eq(outbox.studentId, studentId), 'addStudent');
    await recordChange(db, { kind: 'deleteStudent', studentId });
    await db.delete(drafts).where(eq(drafts.studentId, studentId));
  });

/** Saves once however often it is called. If the student has gone meanwhile, it is kept as failed work. */
export const saveSession = (store: LocalStore, assessment: FinishedAssessment) =>
  store.write(async (db) => {
    const { id, studentId, type, range, marks, wordCount } = assessment;
    const queued = await entriesWhere(db, eq(outbox.recordId, id));
    if (queued.length > 0 || (await findSession(db, id))) return;

    const student = await findStudent(db, studentId);
    const score = scoreOf(countByType(marks), wordCount);
    const position = positionEarnedBy({ id, type, score, range });
    const edit =
      student && position ? editOf<StudentFields>(student, { position }, await estimateServerTime(db)) : null;
    const session: Session = {
      id,
      studentId,
      teacherId: (await ownProfile(db)).id,
      type,
      startSurah: range.start.surah,
      startAyah: range.start.ayah,
      endSurah: range.end.surah,
      endAyah: range.end.ayah,
      ayahCount: assessment.ayahCount,
      wordCount,
      score,
      grade: gradeOf(score),
      feedback: assessment.feedback,
      sessionNote: assessment.sessionNote,
      positionBefore: student && position ? student.position : null,
      // The device's own time, because "today" is the device's calendar day.
      createdAt: Date.now(),
      unread: false,
      stamps: {},
    };
    await recordChange(
      db,
      { kind: 'saveSession', studentId, sessionId: id, session, marks, edit },
      assessment.studentName,
    );
    await recordChange(db, { kind: 'notifyParents', studentId, sessionId: id });
    await db.delete(drafts).where(eq(drafts.studentId, studentId));
  });

export const editFeedback = (store: LocalStore, sessionId: string, feedback: string | null) =>
  store.write(async (db) => {
    const session = required(await findSession(db, sessionId), 'session');
    const edit = editOf<SessionFields>(session, { feedback }, await estimateServerTime(db));
    if (edit) await recordChange(db, { kind: 'editFeedback', studentId: session.studentId, sessionId, edit });
  });

export const deleteSession = (store: LocalStore, sessionId: string) =>
  store.write(async (db) => {
    const session = await findSession(db, sessionId);
    if (!session) return;
    await dropQueuedWork(db, eq(outbox.sessionId, sessionId), 'saveSession');
    const { studentId, positionBefore } = session;
    await recordChange(db, { kind: 'deleteSession', studentId, sessionId, positionBefore });
  });

/** Resolves to the new comment's id. */
export const addComment = (store: LocalStore, sessionId: string, body: string) =>
  store.write(async (db) => {
    const { studentId } = required(await findSession(db, sessionId), 'session');
    const comment = {
      id: randomUUID(),
      sessionId,
      studentId,
      authorId: (await ownProfile(db)).id,
      body,
      // Server time, so that a reply follows its question whatever the two phones' clocks say.
      createdAt: await estimateServerTime(db),
      unread: false,
    };
    await recordChange(db, { kind: 'addComment', studentId, sessionId, commentId: comment.id, comment });
    return comment.id;
  });

export const deleteComment = (store: LocalStore, commentId: string) =>
  store.write(async (db) => {
    const [comment] = await db.select().from(comments).where(eq(comments.id, commentId));
    if (!comment) return;
    const { studentId, sessionId } = comment;
    await dropQueuedWork(db, eq(outbox.recordId, commentId), 'addComment');
    await recordChange(db, { kind: 'deleteComment', studentId, sessionId, commentId });
  });

/** Marks a session and those of its comments that were seen as read. Writes nothing when they already are. */
export const markSessionRead = (store: LocalStore, sessionId: string, seenCommentIds: string[]) =>
  store.write(async (db) => {
    const session = await findSession(db, sessionId);
    const unread = await db
      .select({ id: comments.id })
      .from(comments)
      .where(
        and(
          eq(comments.sessionId, sessionId),
          eq(comments.unread, true),
          isAmong(comments.id, seenCommentIds),
        ),
      );
    if (!session || (!session.unread && unread.length === 0)) return;
    const commentIds = unread.map(({ id }) => id);
    await recordChange(db, { kind: 'markRead', studentId: session.studentId, sessionId, commentIds });
  });

/** Marks every session of a child as read. Their comments stay unread. */
export const markHistoryRead = (store: LocalStore, studentId: string) =>
  store.write(async (db) => {
    const unread = await db
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(eq(sessions.studentId, studentId), eq(sessions.unread, true)));
    for (const { id } of unread)
      await recordChange(db, { kind: 'markRead', studentId, sessionId: id, commentIds: [] });
  });

export const revokeLink = (store: LocalStore, linkId: string) =>
  store.write(async (db) => {
    const [link] = await db.select().from(parentLinks).where(eq(parentLinks.id, linkId));
    if (!link || link.status === 'revoked') return;
    await recordChange(db, { kind: 'revokeLink', studentId: link.studentId, linkId });
  });
