import { object, string } from 'yup';

import { endpoint } from '../_shared/endpoint.ts';
import { recordId } from '../_shared/record-id.ts';
import { Refusal } from '../_shared/refusal.ts';
import { deleteAccount } from './delete-account.ts';
import { notifyParents } from './notify-parents.ts';

const request = object({ session_id: recordId, action: string().oneOf(['delete-account']) });

export default endpoint(request, ({ session_id: sessionId, action }, caller) => {
  if (sessionId && !action) return notifyParents(caller.id, sessionId);
  if (action && !sessionId) return deleteAccount(caller);
  throw new Refusal('bad_request', 'Send either session_id or action');
});
