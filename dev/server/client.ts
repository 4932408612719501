import { randomUUID } from "node:crypto";
import {
  type ErrorCode,
  errorSchema,
  type Garment,
  type OutfitEdit,
  type Route,
  type RouteInput,
  type RouteReply,
  ROUTES,
  type TryOn,
} from "@penderie/core";
import { DEV_ROUTES, type Product } from "./devRoutes";

const ALL_ROUTES = { ...ROUTES, ...DEV_ROUTES };
type Routes = typeof ALL_ROUTES;

type Input = { params?: Record<string, string>; query?: object; body?: unknown };

export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Talks to a running server over HTTP, as one device. The test logins, the tests and the benchmark use it. */
export class Client {
  #cursor: string | undefined;

  constructor(
    readonly url: string,
    public token = "",
  ) {}

  send(name: keyof Routes, { params = {}, query = {}, body }: Input = {}): Promise<Response> {
    const { method, url }: Route = ALL_ROUTES[name];
    const path = url.replace(/:(\w+)/, (_, param: string) => encodeURIComponent(params[param]));
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
    const content =
      body === undefined || body instanceof FormData
        ? body
        : new Blob([JSON.stringify(body)], { type: "application/json" });
    return fetch(`${this.url}${path}?${search}`, {
      method,
      headers: { authorization: `Bearer ${this.token}` },
      body: content,
    });
  }

  async call<Name extends keyof Routes>(
    name: Name,
    input?: RouteInput<Routes[Name]>,
  ): Promise<RouteReply<Routes[Name]>> {
    const response = await this.send(name, input as Input);
    const answer = response.status === 204 ? undefined : await response.json();
    if (response.ok) return answer as RouteReply<Routes[Name]>;
    const { code, message } = errorSchema.parse(answer);
    throw new Refused(response.status, code, message);
  }

  async signIn(email: string): Promise<RouteReply<Routes["signIn"]>> {
    await this.call("requestCode", { body: { email } });
    const [mail] = await this.call("readInbox", { query: { to: email } });
    const session = await this.call("signIn", { body: { email, code: mail.text.replace(/\D/g, "") } });
    this.token = session.token;
    return session;
  }

  async upload(photo: Uint8Array): Promise<string> {
    const body = new FormData();
    body.set("file", new Blob([new Uint8Array(photo)]), "photo");
    return (await this.call("upload", { body })).key;
  }

  async download(key: string): Promise<Buffer> {
    const { urls } = await this.call("signUrls", { body: { keys: [key] } });
    const response = await fetch(urls[key]);
    if (!response.ok) throw new Error(`The link to ${key} answered ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  }

  async buy(product: Product): Promise<RouteReply<Routes["applyPurchase"]>> {
    const { outcome, receipt } = await this.call("buy", { body: { product } });
    if (!receipt) throw new Error(`The purchase ${outcome}`);
    return this.call("applyPurchase", { body: { receipt } });
  }

  /** Returns once the server has accepted the garment; `garment` waits for its sticker. */
  async addGarment(photo: Uint8Array): Promise<Garment> {
    return this.call("addGarment", { body: { id: randomUUID(), sourceKey: await this.upload(photo) } });
  }

  async saveOutfit(garmentIds: string[], more?: Partial<OutfitEdit>): Promise<string> {
    const outfit = {
      id: randomUUID(),
      garmentIds,
      origin: "manual",
      updatedAt: new Date().toISOString(),
      ...more,
    } as const;
    await this.call("sendEdits", { body: { outfits: [outfit] } });
    return outfit.id;
  }

  startTryOn(outfitId: string): Promise<TryOn> {
    return this.call("startTryOn", { body: { id: randomUUID(), outfitId } });
  }

  /** The garment, once it is no longer processing. */
  garment({ id }: { id: string }): Promise<Garment> {
    return this.#when(
      () => this.call("getGarment", { params: { id } }),
      ({ status }) => status !== "processing",
    );
  }

  /** The try-on, once no work on it is left. */
  tryOn({ id }: { id: string }): Promise<TryOn> {
    const isSettled = ({ status, pending }: TryOn) => status === "failed" || (status === "done" && !pending);
    return this.#when(() => this.call("getTryOn", { params: { id } }), isSettled);
  }

  async #when<T>(read: () => Promise<T>, isSettled: (record: T) => boolean): Promise<T> {
    for (;;) {
      // Taken before the read, so that a change just after it cannot be slept through.
      const since = this.#cursor;
      const record = await read();
      if (isSettled(record)) return record;
      this.#cursor = (await this.call("readFeed", { query: { since, wait: 25 } })).cursor;
    }
  }
}
