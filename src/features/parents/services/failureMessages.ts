import type { Failure } from '@/lib/supabase/outcome';

function generalMessage({ reason }: Failure) {
  if (reason === 'timeout') return 'failure.timeout';
  return reason === 'signed_out' ? 'failure.signedOut' : 'failure.server';
}

export function inviteFailureMessage(failure: Failure) {
  if (failure.reason === 'offline') return 'invite.offline';
  return failure.reason === 'refused' && failure.status === 403 ? 'invite.unsynced' : generalMessage(failure);
}

const LINK_REFUSALS = new Map<number, `link.${'alreadyLinked' | 'invalid' | 'tooManyTries'}`>([
  [409, 'link.alreadyLinked'],
  [410, 'link.invalid'],
  [429, 'link.tooManyTries'],
]);

export function linkFailureMessage(failure: Failure) {
  if (failure.reason === 'offline') return 'link.offline';
  return (failure.reason === 'refused' && LINK_REFUSALS.get(failure.status)) || generalMessage(failure);
}
