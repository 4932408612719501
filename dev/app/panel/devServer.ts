import { showToast } from "@penderie/app/src/components/common/toast";
import { useEffect, useState } from "react";
import { connectToDevServer } from "../ports";

export type DevRequest<T> = (dev: Awaited<ReturnType<typeof connectToDevServer>>) => Promise<T>;

const POLL_MS = 1000;

/** Resolves to undefined, after a toast, if the request fails. */
export const askDevServer = <T>(request: DevRequest<T>): Promise<T | undefined> =>
  connectToDevServer()
    .then(request)
    .catch((error: Error) => void showToast(`The dev server says: ${error.message}`, { type: "error" }));

export const usePolled = <T>(request: DevRequest<T>): [T | undefined, (value: T | undefined) => void] => {
  const [value, setValue] = useState<T>();

  useEffect(() => {
    const poll = () => askDevServer(request).then(setValue);
    void poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [request]);

  return [value, setValue];
};
