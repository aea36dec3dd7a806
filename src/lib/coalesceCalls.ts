/**
 * Returns a function that runs `task` one call at a time. The calls made during a run share a
 * single further run, so each caller gets the result of a run that began after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<void> | undefined;

  return () => {
    if (!nextRun) {
      nextRun = lastRun.then(() => {
        nextRun = undefined;
        return task();
      });
      lastRun = nextRun.catch(() => undefined);
    }
    return nextRun;
  };
}
