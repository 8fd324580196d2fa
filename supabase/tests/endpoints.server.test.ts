import { createAccount, newClient, serverSetting } from '../../dev/logins';
import { invoke } from './records';

let teacher;

beforeAll(async () => {
  teacher = await createAccount({ role: 'teacher' });
});

describe.each(['create-invite', 'redeem-invite', 'notify-session'])('%s', (name) => {
  test('refuses a caller who is not signed in', async () => {
    expect(await invoke({ client: newClient() }, name, {})).toMatchObject({
      status: 401,
      body: { error: 'signed_out' },
    });
  });

  test('refuses a bad body', async () => {
    for (const body of [
      'not JSON',
      [],
      {},
      { student_id: 'x', session_id: 'x', code: {} },
      { action: 'other' },
    ]) {
      expect(await invoke(teacher, name, body)).toMatchObject({
        status: 400,
        body: { error: 'bad_request' },
      });
    }
  });

  test('lets a browser ask, and read a refusal', async () => {
    const url = `${serverSetting('url')}/functions/v1/${name}`;
    const preflight = await fetch(url, { method: 'OPTIONS' });
    expect(preflight.headers.get('access-control-allow-headers')).toContain('authorization');
    const refusal = await fetch(url, { method: 'POST' });
    expect([refusal.status, refusal.headers.get('access-control-allow-origin')]).toEqual([401, '*']);
  });
});
