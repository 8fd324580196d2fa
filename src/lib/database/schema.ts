import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Language, Role, SessionType } from '@/domain/kinds';
import type { ErrorType } from '@/domain/marks';
import type { Stamps } from '@/domain/merge';
import type { Position } from '@/domain/position';
import type { Grade } from '@/domain/score';
import type { Change, FailureReason, ProfileFields, SessionFields, StudentFields } from './changes';

// Every time is in milliseconds since 1970.

const flag = () => integer({ mode: 'boolean' }).notNull().default(false);

const stamps = <Fields>() => text({ mode: 'json' }).notNull().default({}).$type<Stamps<Fields>>();

const ofStudent = () =>
  text()
    .notNull()
    .references(() => students.id, { onDelete: 'cascade' });

/** One row: the account that owns this file. */
export const profile = sqliteTable('profile', {
  id: text().primaryKey(),
  role: text().$type<Role>().notNull(),
  displayName: text().notNull(),
  language: text().$type<Language>().notNull(),
  notificationsEnabled: integer({ mode: 'boolean' }).notNull().default(true),
  /** This device's own. A pull never brings one. */
  pushToken: text(),
  stamps: stamps<ProfileFields>(),
});

/** The names of the other teachers and parents that this account may see. */
export const people = sqliteTable('people', {
  id: text().primaryKey(),
  displayName: text().notNull(),
});

export const students = sqliteTable('students', {
  id: text().primaryKey(),
  teacherId: text().notNull(),
  name: text().notNull(),
  birthYear: integer(),
  halaqa: text(),
  notes: text(),
  position: text({ mode: 'json' }).$type<Position>().notNull(),
  createdAt: integer().notNull(),
  stamps: stamps<StudentFields>(),
});

export const parentLinks = sqliteTable(
  'parent_links',
  {
    id: text().primaryKey(),
    studentId: ofStudent(),
    parentId: text(),
    /** Null once the code has been used. */
    code: text(),
    status: text().$type<'pending' | 'active' | 'revoked'>().notNull(),
    expiresAt: integer().notNull(),
  },
  (link) => [index('parent_links_by_student').on(link.studentId)],
);

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    studentId: ofStudent(),
    teacherId: text().notNull(),
    type: text().$type<SessionType>().notNull(),
    startSurah: integer().notNull(),
    startAyah: integer().notNull(),
    endSurah: integer().notNull(),
    endAyah: integer().notNull(),
    ayahCount: integer().notNull(),
    wordCount: integer().notNull(),
    score: integer().notNull(),
    grade: text().$type<Grade>().notNull(),
    feedback: text(),
    sessionNote: text(),
    /** Null unless the session moved the position. */
    positionBefore: text({ mode: 'json' }).$type<Position>(),
    createdAt: integer().notNull(),
    /** This account is a parent's, and has not opened the session. */
    unread: flag(),
    stamps: stamps<SessionFields>(),
  },
  (session) => [
    index('sessions_by_student').on(session.studentId, session.createdAt),
    index('sessions_by_type').on(session.studentId, session.type, session.createdAt),
    index('sessions_by_passage').on(
      session.studentId,
      session.type,
      session.startSurah,
      session.endSurah,
      session.endAyah,
      session.score,
    ),
    index('sessions_by_unread').on(session.unread, session.studentId),
  ],
);

export const marks = sqliteTable(
  'marks',
  {
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** Repeats the session's, so that a student's marks are counted from one index. */
    studentId: text().notNull(),
    surah: integer().notNull(),
    ayah: integer().notNull(),
    wordIndex: integer().notNull(),
    type: text().$type<ErrorType>().notNull(),
    note: text(),
  },
  (mark) => [
    primaryKey({ columns: [mark.sessionId, mark.surah, mark.ayah, mark.wordIndex] }),
    index('marks_by_student').on(mark.studentId, mark.surah, mark.ayah),
  ],
);

export const comments = sqliteTable(
  'comments',
  {
    id: text().primaryKey(),
    /** No foreign key: a pull can bring a comment a page before its session. */
    sessionId: text().notNull(),
    studentId: ofStudent(),
    authorId: text().notNull(),
    body: text().notNull(),
    createdAt: integer().notNull(),
    /** Someone else wrote it, and this account has not seen it. */
    unread: flag(),
  },
  (comment) => [
    index('comments_by_session').on(comment.sessionId, comment.unread),
    index('comments_by_unread').on(comment.unread, comment.studentId),
  ],
);

/** An assessment in progress. Drafts never leave the device. */
export const drafts = sqliteTable('drafts', {
  /** Empty for a trial assessment, which has no student. */
  studentId: text().primaryKey(),
  body: text({ mode: 'json' }).notNull(),
  updatedAt: integer().notNull(),
});

/** Sessions that this device has already shown a notification for. */
export const announcedSessions = sqliteTable('announced_sessions', {
  sessionId: text().primaryKey(),
});

/** Changes that the server has not accepted yet, in the order that they were made. */
export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    change: text({ mode: 'json' }).$type<Change>().notNull(),
    /** The record that shows as pending. Null for errands that nobody waits on, such as notifying. */
    recordId: text(),
    studentId: text(),
    sessionId: text(),
    /** Names failed work after its student has gone. */
    studentName: text(),
    queuedAt: integer().notNull(),
    failure: text().$type<FailureReason>(),
  },
  (entry) => [index('outbox_by_record').on(entry.recordId), index('outbox_by_student').on(entry.studentId)],
);

/** How far each student's rows have been pulled. */
export const cursors = sqliteTable('cursors', {
  studentId: ofStudent().primaryKey(),
  revision: integer().notNull(),
  /** The whole history has arrived once, so any further session is news. */
  caughtUp: flag(),
});

/** One row: what the server last said about itself. */
export const serverState = sqliteTable('server_state', {
  id: integer().primaryKey(),
  /** Server time minus device time. */
  clockOffset: integer().notNull().default(0),
  /** Sums up all that the last whole pull brought. */
  digest: text(),
  hasPulled: flag(),
});

export type Profile = typeof profile.$inferSelect;
export type Student = typeof students.$inferSelect;
export type ParentLink = typeof parentLinks.$inferSelect;
export type Session = typeof sessions.$inferSelect;
export type Comment = typeof comments.$inferSelect;
export type OutboxEntry = typeof outbox.$inferSelect;
