import { object } from 'yup';

import { serviceClient } from '../_shared/clients.ts';
import { endpoint } from '../_shared/endpoint.ts';
import { recordId } from '../_shared/record-id.ts';
import { Refusal } from '../_shared/refusal.ts';

// No 0, O, 1 or I. That leaves 32 characters, so a random byte picks each equally often.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 6;
const UNIQUE_VIOLATION = '23505';

function randomCode(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(CODE_LENGTH));
  return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

async function createInvite(teacherId: string, studentId: string): Promise<object> {
  const { data: link, error } = await serviceClient.rpc('create_invite', {
    teacher_id: teacherId,
    student_id: studentId,
    code: randomCode(),
  });
  if (error?.code === UNIQUE_VIOLATION) return createInvite(teacherId, studentId);
  if (error) throw error;
  if (!link) throw new Refusal('not_your_student');
  return link;
}

export default endpoint(object({ student_id: recordId.required() }), (body, caller) =>
  createInvite(caller.id, body.student_id),
);
