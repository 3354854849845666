/** Gives a function that starts each job once the one before it has ended, whether or not that worked. */
export function oneAtATime(): <Result>(
  job: () => Promise<Result>,
) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}
