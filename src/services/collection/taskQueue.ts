export type RunTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in the order of the calls. */
export function createTaskQueue(): RunTask {
  let lastRun: Promise<unknown> = Promise.resolve();
  return task => {
    const run = lastRun.then(task, task);
    lastRun = run;
    return run;
  };
}

/**
 * Like `createTaskQueue`, for interchangeable tasks: the calls that arrive
 * during a run share the single run that follows it.
 */
export function createCoalescingTaskQueue<Result>() {
  const runTask = createTaskQueue();
  let nextRun: Promise<Result> | null = null;
  return (task: () => Promise<Result>): Promise<Result> => {
    nextRun ??= runTask(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
