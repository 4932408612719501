export type Turns = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs the tasks it is given one after another, whether or not the earlier ones fail. */
export const createTurns = (): Turns => {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
};
