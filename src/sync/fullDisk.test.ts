import { eq } from 'drizzle-orm';
import { wholeSurah } from '@/domain/range';
import { deleteDraft, writeDraft } from '@/features/assessment/services/drafts';
import { newDraft } from '@/features/assessment/store/assessment';
import { openLocalStore } from '@/lib/database/localStore';
import { comments, outbox, parentLinks, sessions } from '@/lib/database/schema';
import { everyRow, fillDisk } from '../../dev/sync/disk';
import { assessmentOf, endingAt } from '../../dev/sync/fixtures';
import { keepProfile } from './account';
import { discardFailed, retryFailed } from './unsentWork';
import * as writes from './writes';

const EVERY_WRITE = {
  ...writes,
  retryFailed,
  discardFailed,
  writeDraft: (store, draft) => store.write((db) => writeDraft(db, draft)),
  deleteDraft: (store, studentId) => store.write((db) => deleteDraft(db, studentId)),
};

/** Fills a store with something for each write to change, and gives each write's arguments. */
async function prepareWriteArguments(store) {
  await keepProfile(store, { id: 'me', role: 'teacher', displayName: 'Sample Teacher', language: 'en' });
  const student = { id: await writes.addStudent(store, 'Sample Student A'), name: 'Sample Student A' };
  const session = assessmentOf(student.id);
  await writes.saveSession(store, session);
  const commentId = await writes.addComment(store, session.id, 'Thank you');
  const draft = newDraft({ student, type: 'review', range: wholeSurah(93) });
  await store.write(async (db) => {
    await writeDraft(db, draft);
    await db
      .insert(parentLinks)
      .values({ id: 'link', studentId: student.id, status: 'active', expiresAt: 1 });
    await db.update(sessions).set({ unread: true });
    await db.update(comments).set({ unread: true });
    await db.update(outbox).set({ failure: 'invalid' }).where(eq(outbox.recordId, session.id));
  });
  return {
    updateProfile: [{ language: 'ar' }],
    setPushToken: ['token'],
    addStudent: ['Sample Student B'],
    updateStudent: [student.id, { notes: 'Learns by ear' }],
    deleteStudent: [student.id],
    saveSession: [assessmentOf(student.id, endingAt(25))],
    editFeedback: [session.id, 'Well read'],
    deleteSession: [session.id],
    addComment: [session.id, 'You are welcome'],
    deleteComment: [commentId],
    markSessionRead: [session.id, [commentId]],
    markHistoryRead: [student.id],
    revokeLink: ['link'],
    retryFailed: [session.id],
    discardFailed: [session.id],
    writeDraft: [{ ...draft, feedback: 'Well read' }],
    deleteDraft: [student.id],
  };
}

test.each(Object.keys(EVERY_WRITE))(
  '%s changes nothing wherever the disk fills up, and works once there is room',
  async (name) => {
    const store = await openLocalStore(`${name}.db`);
    const args = (await prepareWriteArguments(store))[name];
    const before = await everyRow(store);

    let room = 0;
    for (; room < 100; room += 1) {
      const freeDisk = await fillDisk(store, room);
      const [{ reason: error }] = await Promise.allSettled([EVERY_WRITE[name](store, ...args)]);
      await freeDisk();
      if (!error) break;
      expect(error.cause.message).toBe('database or disk is full');
      expect(await everyRow(store)).toEqual(before);
    }
    expect(room).toBeGreaterThan(0);
    expect(await everyRow(store)).not.toEqual(before);
    await store.close();
  },
);
