import type { Change } from '@/lib/database/changes';

/** Every kind that a release's outbox must hold. A refused errand is dropped, so it is never stored as failed. */
export const CAN_FAIL: Record<Change['kind'], boolean> = {
  editProfile: true,
  addStudent: true,
  editStudent: true,
  deleteStudent: true,
  revokeLink: true,
  saveSession: true,
  editFeedback: true,
  deleteSession: true,
  addComment: true,
  deleteComment: true,
  registerPushToken: false,
  withdrawPushToken: false,
  markRead: false,
  notifyParents: false,
};
