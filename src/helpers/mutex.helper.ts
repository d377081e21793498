export type RunExclusive = <Result>(
  task: () => Result | Promise<Result>,
) => Promise<Result>;

/** Runs tasks one at a time in call order. Not reentrant: a task must not await another. */
export function createMutex(): RunExclusive {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
