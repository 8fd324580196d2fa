import { once } from 'node:events';
import { createServer } from 'node:http';
import { env } from 'node:process';

import { send } from '../functions/notify-session/send';

test('with no gateway set, nothing is sent and nothing is left to retry', async () => {
  delete env.PUSH_GATEWAY_URL;
  expect(await send('token', 'Title', {})).toBe('no_gateway');
});

test('the gateway gets the secret, and a dropped connection counts as a failure', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const authorizations = [];
  const gateway = createServer((request) => {
    authorizations.push(request.headers.authorization);
    request.socket.destroy();
  });
  await once(gateway.listen(0, '127.0.0.1').unref(), 'listening');
  Object.assign(env, {
    PUSH_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
    PUSH_GATEWAY_SECRET: 'secret',
  });

  expect(await send('token', 'Title', {})).toBe('failed');
  expect(authorizations).toEqual(['Bearer secret']);
  expect(logged).toHaveBeenCalledTimes(1);
  gateway.close();
});
