// The request that carries each change to the server. All are safe to repeat.
import type { SupabaseClient } from '@supabase/supabase-js';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Position } from '@/domain/position';
import type { Change } from '@/lib/database/changes';
import type { Reply } from '@/lib/supabase/outcome';

const snakeCased = (fields: object) =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [toSnakeCase(name), value]));

function rowOf(fields: { position?: Position; createdAt?: number; stamps?: object }) {
  const { position, createdAt, stamps, ...plain } = fields;
  return {
    ...snakeCased(plain),
    ...(position && {
      current_surah: position.surah,
      current_ayah: position.ayah,
      position_set_by: position.setBy,
    }),
    ...(createdAt !== undefined && { created_at: new Date(createdAt).toISOString() }),
    ...(stamps && { stamps: snakeCased(stamps) }),
  };
}

export function requestFor(client: SupabaseClient, change: Change): PromiseLike<Reply> {
  // The row rules refuse an update or a delete by matching no row, so these ask for the rows matched.
  const update = (table: string, id: string, edit: { values: object; stamps?: object }) =>
    client
      .from(table)
      .update(rowOf({ ...edit.values, stamps: edit.stamps }))
      .eq('id', id)
      .select('id');
  const remove = (table: string, id: string) => client.from(table).delete().eq('id', id).select('id');

  switch (change.kind) {
    case 'editProfile':
      return update('profiles', change.profileId, change.edit);
    case 'registerPushToken':
      return client.rpc('register_push_token', { token: change.token });
    case 'withdrawPushToken':
      return client.rpc('withdraw_push_token', { token: change.token });
    case 'addStudent':
      return client.from('students').upsert(rowOf(change.student), { ignoreDuplicates: true });
    case 'editStudent':
      return update('students', change.studentId, change.edit);
    case 'deleteStudent':
      return remove('students', change.studentId);
    case 'revokeLink':
      return update('parent_links', change.linkId, { values: { status: 'revoked' } });
    case 'saveSession': {
      // The server records the position before for itself, as another device may have moved it since.
      const { positionBefore, unread, ...session } = change.session;
      return client.rpc('save_session', {
        session: rowOf(session),
        marks: change.marks.map(snakeCased),
        position_stamp: change.edit?.stamps.position ?? null,
      });
    }
    case 'editFeedback':
      return update('sessions', change.sessionId, change.edit);
    case 'deleteSession':
      return remove('sessions', change.sessionId);
    case 'addComment': {
      const { unread, ...comment } = change.comment;
      return client.from('comments').upsert(rowOf(comment), { ignoreDuplicates: true });
    }
    case 'deleteComment':
      return remove('comments', change.commentId);
    case 'markRead':
      return client.rpc('mark_read', { session_id: change.sessionId, comment_ids: change.commentIds });
    case 'notifyParents':
      return client.functions.invoke('notify-session', { body: { session_id: change.sessionId } });
  }
}
