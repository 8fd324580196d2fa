import { createServer } from './createServer';

afterEach(() => jest.useRealTimers());

const STALLS = {
  'before it answers': (aborted) => aborted,
  'in the body': async (aborted) => new Response(new ReadableStream({ start: () => aborted })),
};

test.each(Object.keys(STALLS))(
  'a call that stalls %s times out after 15 seconds, and is dropped',
  async (stall) => {
    jest.useFakeTimers();
    const dropped = jest.fn();
    const server = createServer({
      url: 'http://127.0.0.1',
      key: 'key',
      storage: { getItem: () => null, setItem() {}, removeItem() {} },
      fetch: (_input, { signal }) =>
        STALLS[stall](
          new Promise((_resolve, reject) => signal.addEventListener('abort', reject)).finally(dropped),
        ),
    });
    const ended = jest.fn();
    void server.call((client) => client.auth.signInWithOtp({ email: 'anyone' })).then(ended);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(ended).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(ended).toHaveBeenCalledWith({ ok: false, reason: 'timeout' });
    await jest.advanceTimersByTimeAsync(1_000);
    expect(dropped).toHaveBeenCalled();
  },
);
