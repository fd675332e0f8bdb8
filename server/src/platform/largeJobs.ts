let lastJob: Promise<unknown> = Promise.resolve();

/** Work that can take hundreds of megabytes runs one job at a time. */
export function asLargeJob<Result>(
  job: () => Promise<Result>
): Promise<Result> {
  const result = lastJob.then(job);
  lastJob = result.then(
    () => undefined,
    () => undefined
  );
  return result;
}
