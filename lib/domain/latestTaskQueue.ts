/**
 * Returns a function that runs tasks one at a time and skips any task that a later one has
 * superseded, so a slow task never overwrites the result of a newer one.
 */
export function createLatestTaskQueue(onError: (error: unknown) => void) {
  let latestTask: () => Promise<void>;
  let completion = Promise.resolve();
  return function enqueueTask(task: () => Promise<void>): Promise<void> {
    latestTask = task;
    completion = completion.then(() => (task === latestTask ? task() : undefined)).catch(onError);
    return completion;
  };
}
