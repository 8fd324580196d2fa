import { createServer } from './createServer';

afterEach(() => jest.useRealTimers());

test('a call to a stalled server ends as a timeout after 15 seconds, and its request is then dropped', async () => {
  jest.useFakeTimers();
  const dropped = jest.fn();
  const server = createServer({
    url: 'http://127.0.0.1',
    key: 'key',
    storage: { getItem: () => null, setItem() {}, removeItem() {} },
    fetch: (_input, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)).finally(dropped),
  });
  const ended = jest.fn();
  void server.call((client) => client.auth.signInWithOtp({ email: 'anyone' })).then(ended);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(ended).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(ended).toHaveBeenCalledWith({ ok: false, reason: 'timeout' });
  await jest.advanceTimersByTimeAsync(1_000);
  expect(dropped).toHaveBeenCalled();
});
