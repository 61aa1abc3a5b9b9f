export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after the previous one has settled. */
export function createSerialQueue(): EnqueueTask {
  let lastSettled: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastSettled.then(task);
    lastSettled = Promise.allSettled([result]);
    return result;
  };
}
