/** Passes values to whoever listens, and remembers the last. */
export const createChannel = <T>() => {
  const listeners = new Set<(value: T) => void>();
  let last: T | undefined;

  return {
    latest: () => last,
    send: (value: T) => {
      last = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe: (listener: (value: T) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
};
