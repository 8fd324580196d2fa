import { object, string } from 'yup';

import { serviceClient } from '../_shared/clients.ts';
import { endpoint } from '../_shared/endpoint.ts';
import { Refusal, type RefusalCode } from '../_shared/refusal.ts';

type Outcome = { student_id: string } | { refusal: RefusalCode };

export default endpoint(object({ code: string().required() }), async (body, caller) => {
  const code = body.code.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');
  const { data } = await serviceClient.rpc('redeem_invite', { parent_id: caller.id, code }).throwOnError();
  const outcome: Outcome = data;
  if ('refusal' in outcome) throw new Refusal(outcome.refusal);
  return outcome;
});
