// The server's rows, and how each becomes a local one.
import type { Language, Role, SessionType } from '@/domain/kinds';
import type { ErrorType } from '@/domain/marks';
import type { Grade } from '@/domain/score';
import type { Comment, ParentLink, Profile, Session, Student } from '@/lib/database/schema';

export interface Revision {
  id: string;
  revision: number;
}

type WireStamps = Record<string, number | undefined>;

export interface WireProfile {
  id: string;
  role: Role;
  display_name: string;
  language: Language;
  notifications_enabled: boolean;
  stamps: WireStamps;
}

interface WireLink {
  id: string;
  student_id: string;
  parent_id: string | null;
  code: string | null;
  status: ParentLink['status'];
  expires_at: string;
}

interface WireStudent {
  id: string;
  teacher_id: string;
  name: string;
  birth_year: number | null;
  halaqa: string | null;
  notes: string | null;
  current_surah: number;
  current_ayah: number;
  position_set_by: string | null;
  stamps: WireStamps;
  created_at: string;
  links: WireLink[];
}

interface WireSession {
  id: string;
  student_id: string;
  teacher_id: string;
  type: SessionType;
  start_surah: number;
  start_ayah: number;
  end_surah: number;
  end_ayah: number;
  ayah_count: number;
  word_count: number;
  score: number;
  grade: Grade;
  feedback: string | null;
  session_note: string | null;
  previous_surah: number | null;
  previous_ayah: number | null;
  previous_set_by: string | null;
  read_by: string[];
  stamps: WireStamps;
  created_at: string;
  marks: { surah: number; ayah: number; word_index: number; type: ErrorType; note: string | null }[];
}

interface WireComment {
  id: string;
  session_id: string;
  student_id: string;
  author_id: string;
  body: string;
  read_by: string[];
  created_at: string;
}

/** Who and what the account may see. A null profile means that the account has gone. */
interface Directory {
  profile: WireProfile | null;
  people: { id: string; display_name: string }[];
  students: Revision[];
}

/** The directory is left out when the digest is the one that the device sent. */
export type PollReply = { server_time: number; digest: string } & (Directory | { students?: undefined });

export interface Page {
  students: WireStudent[];
  sessions: WireSession[];
  comments: WireComment[];
  tombstones: { id: string }[];
  cursors: Revision[];
}

export type PulledProfile = Omit<Profile, 'pushToken'>;

type Reader = Pick<Profile, 'id' | 'role'>;

export const profileFrom = (row: WireProfile): PulledProfile => ({
  id: row.id,
  role: row.role,
  displayName: row.display_name,
  language: row.language,
  notificationsEnabled: row.notifications_enabled,
  stamps: {
    displayName: row.stamps.display_name,
    language: row.stamps.language,
    notificationsEnabled: row.stamps.notifications_enabled,
  },
});

export const linkFrom = (row: WireLink): ParentLink => ({
  id: row.id,
  studentId: row.student_id,
  parentId: row.parent_id,
  code: row.code,
  status: row.status,
  expiresAt: Date.parse(row.expires_at),
});

export const studentFrom = ({ stamps: { birth_year, ...stamps }, ...row }: WireStudent): Student => ({
  id: row.id,
  teacherId: row.teacher_id,
  name: row.name,
  birthYear: row.birth_year,
  halaqa: row.halaqa,
  notes: row.notes,
  position: { surah: row.current_surah, ayah: row.current_ayah, setBy: row.position_set_by },
  createdAt: Date.parse(row.created_at),
  stamps: { ...stamps, birthYear: birth_year },
});

export const sessionFrom = (row: WireSession, reader: Reader): Session => ({
  id: row.id,
  studentId: row.student_id,
  teacherId: row.teacher_id,
  type: row.type,
  startSurah: row.start_surah,
  startAyah: row.start_ayah,
  endSurah: row.end_surah,
  endAyah: row.end_ayah,
  ayahCount: row.ayah_count,
  wordCount: row.word_count,
  score: row.score,
  grade: row.grade,
  feedback: row.feedback,
  sessionNote: row.session_note,
  positionBefore:
    row.previous_surah && row.previous_ayah
      ? { surah: row.previous_surah, ayah: row.previous_ayah, setBy: row.previous_set_by }
      : null,
  createdAt: Date.parse(row.created_at),
  unread: reader.role === 'parent' && !row.read_by.includes(reader.id),
  stamps: row.stamps,
});

export const marksFrom = (session: WireSession) =>
  session.marks.map(({ surah, ayah, word_index, type, note }) => ({
    sessionId: session.id,
    studentId: session.student_id,
    surah,
    ayah,
    wordIndex: word_index,
    type,
    note,
  }));

export const commentFrom = (row: WireComment, reader: Reader): Comment => ({
  id: row.id,
  sessionId: row.session_id,
  studentId: row.student_id,
  authorId: row.author_id,
  body: row.body,
  createdAt: Date.parse(row.created_at),
  unread: row.author_id !== reader.id && !row.read_by.includes(reader.id),
});
