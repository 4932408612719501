import { once } from "node:events";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";

export const LINK_STATES = ["up", "down", "losingReplies"] as const;

/** One device's connection: a proxy that can drop a request, or deliver it and drop the answer. */
export const openLink = async (serverUrl: string) => {
  let state: (typeof LINK_STATES)[number] = "up";

  const proxy = createServer((incoming, outgoing) => {
    if (state === "down") return outgoing.destroy();
    const upstream = request(
      serverUrl + incoming.url,
      { method: incoming.method, headers: incoming.headers },
      (answer) => {
        if (state === "up") answer.pipe(outgoing.writeHead(answer.statusCode!, answer.headers));
        else outgoing.destroy();
      },
    );
    incoming.pipe(upstream).on("error", () => outgoing.destroy());
    outgoing.on("close", () => outgoing.writableFinished || upstream.destroy());
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    set: (next: typeof state) => void (state = next),
    close: () => proxy.close().closeAllConnections(),
  };
};
