export type SerialQueue = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Runs tasks one at a time in call order. A failure rejects only its own call. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
