import type { Language } from '@/domain/kinds';
import type { Mark } from '@/domain/marks';
import type { Edit } from '@/domain/merge';
import type { Position } from '@/domain/position';
import type { Comment, Session, Student } from './schema';

export interface ProfileFields {
  displayName: string;
  language: Language;
  notificationsEnabled: boolean;
}

export interface StudentFields {
  name: string;
  birthYear: number | null;
  halaqa: string | null;
  notes: string | null;
  position: Position;
}

export interface SessionFields {
  feedback: string | null;
}

interface UnderStudent {
  studentId: string;
}

interface UnderSession extends UnderStudent {
  sessionId: string;
}

/** One thing that the user did. It holds all of its data, so it outlives the rows that it made. */
export type Change =
  | { kind: 'editProfile'; profileId: string; edit: Edit<ProfileFields> }
  | { kind: 'registerPushToken' | 'withdrawPushToken'; token: string }
  | ({ kind: 'addStudent'; student: Student } & UnderStudent)
  | ({ kind: 'editStudent'; edit: Edit<StudentFields> } & UnderStudent)
  | ({ kind: 'deleteStudent' } & UnderStudent)
  | ({ kind: 'revokeLink'; linkId: string } & UnderStudent)
  | ({
      kind: 'saveSession';
      session: Session;
      marks: Mark[];
      /** The student's move, when the session earned one. */
      edit: Edit<StudentFields> | null;
    } & UnderSession)
  | ({ kind: 'editFeedback'; edit: Edit<SessionFields> } & UnderSession)
  | ({ kind: 'deleteSession'; positionBefore: Position | null } & UnderSession)
  | ({ kind: 'addComment'; commentId: string; comment: Comment } & UnderSession)
  | ({ kind: 'deleteComment'; commentId: string } & UnderSession)
  | ({ kind: 'markRead'; commentIds: string[] } & UnderSession)
  | ({ kind: 'notifyParents' } & UnderSession);

/** Why the server refused a change: its student or session has gone, the row rules, or a constraint. */
export type FailureReason = 'gone' | 'not_allowed' | 'invalid';
