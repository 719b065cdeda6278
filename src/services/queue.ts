type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one at a time, in order. Writes that overlap can reorder on Android. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    // The caller gets the failure; the next job only needs to know that this one ended.
    last = result.catch(() => undefined);
    return result;
  };
}
