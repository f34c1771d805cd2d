/**
 * Returns a function that runs `task` once at a time. Calls made during a run share one further run, so each returned
 * promise settles after a run that started after its call.
 */
export function createSerialRunner(task) {
  let previousRun = Promise.resolve();
  let queuedRun = null;
  return function requestRun() {
    if (queuedRun) return queuedRun;
    queuedRun = previousRun.then(() => {
      queuedRun = null;
      return task();
    });
    previousRun = queuedRun.catch(() => {});
    return queuedRun;
  };
}
