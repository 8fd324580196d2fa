import { serviceClient } from '../_shared/clients.ts';
import { Refusal } from '../_shared/refusal.ts';
import { send } from './send.ts';

const TITLES = {
  ar: { memorization: 'تقييم حفظ جديد', review: 'تقييم مراجعة جديد' },
  en: { memorization: 'New memorization evaluation', review: 'New review evaluation' },
};

interface Claim {
  parent_id: string;
  push_token: string;
  language: keyof typeof TITLES;
  student_id: string;
  student_name: string;
  session_type: keyof typeof TITLES.en;
}

async function deliver(sessionId: string, claim: Claim) {
  const title = `${TITLES[claim.language][claim.session_type]}: ${claim.student_name}`;
  const outcome = await send(claim.push_token, title, { sessionId, studentId: claim.student_id });
  await serviceClient
    .rpc('settle_notification', {
      session_id: sessionId,
      parent_id: claim.parent_id,
      outcome,
    })
    .throwOnError();
  if (outcome === 'token_gone') {
    await serviceClient
      .from('profiles')
      .update({ push_token: null })
      .eq('push_token', claim.push_token)
      .throwOnError();
  }
  return outcome;
}

/** Refuses while any parent is still owed a push, which keeps the step in the teacher's outbox. */
export async function notifyParents(teacherId: string, sessionId: string) {
  const { data } = await serviceClient
    .rpc('claim_notifications', { teacher_id: teacherId, session_id: sessionId })
    .throwOnError();
  if (!data) throw new Refusal('not_your_student');

  const { owed, claimed }: { owed: number; claimed: Claim[] } = data;
  const outcomes = await Promise.all(claimed.map((claim) => deliver(sessionId, claim)));
  if (claimed.length < owed || outcomes.includes('failed')) throw new Refusal('send_failed');
  return { sent: outcomes.filter((outcome) => outcome === 'sent').length };
}
