/** Each `run` resolves with a run of the task that began after it was called. Callers who wait share that run. */
export function oneAtATime<Result>(task: () => Promise<Result>) {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | null = null;

  return {
    run(): Promise<Result> {
      if (!waiting) {
        waiting = last.then(() => {
          waiting = null;
          return task();
        });
        last = waiting.catch(() => undefined);
      }
      return waiting;
    },
    idle: () => last,
  };
}
