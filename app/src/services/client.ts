import { errorSchema, type Route, type RouteInput, type RouteReply, type ROUTES } from "@penderie/core";
import { create, HttpStatusCode, isCancel, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { Failure, type Outcome } from "./failure";

type Settings = Pick<AxiosRequestConfig, "signal" | "timeout"> & { form?: FormData };

type Call<R extends Route> = (
  ...request: keyof RouteInput<R> extends never ? [Settings?] : [RouteInput<R> & Settings]
) => Promise<RouteReply<R>>;

/** One method a route. Each checks its answer against the contract, and rejects with a `Failure`. */
export type Client<Routes extends Record<string, Route>> = { [Name in keyof Routes]: Call<Routes[Name]> };

export type Api = Client<typeof ROUTES>;

type Options = {
  baseUrl: string;
  getToken(): string | null;
  onTokenRefused?(): void;
  onReachable?(isReachable: boolean): void;
};

type Request = Settings & { params?: Record<string, string>; query?: unknown; body?: unknown };

/** Longer than the server lets a job take, so that its own answer comes first. */
const TIMEOUT_MS = 100_000;

export const bearer = (token: string | null) => ({ Authorization: `Bearer ${token}` });

/** An answer that the contract does not know comes from a proxy or a captive portal. */
const interpret = (route: Route, { status, data }: AxiosResponse<unknown>): Outcome<unknown> => {
  if (status === HttpStatusCode.NoContent) return { ok: true, value: undefined };
  const reply = status < HttpStatusCode.MultipleChoices ? route.reply?.safeParse(data) : undefined;
  if (reply?.success) return { ok: true, value: reply.data };
  const unexplained = status === HttpStatusCode.PayloadTooLarge ? "tooLarge" : "offline";
  return { ok: false, code: errorSchema.safeParse(data).data?.code ?? unexplained };
};

export const createClient = <Routes extends Record<string, Route>>(
  routes: Routes,
  { baseUrl, getToken, onTokenRefused, onReachable }: Options,
): Client<Routes> => {
  const http = create({ baseURL: baseUrl, timeout: TIMEOUT_MS, validateStatus: null });

  const call = async (route: Route, { params = {}, query, body, form, ...settings }: Request = {}) => {
    const token = getToken();
    const response = await http
      .request<unknown>({
        ...settings,
        method: route.method,
        url: route.url.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name])),
        params: query,
        data: form ?? body,
        headers: {
          ...(!route.isPublic && bearer(token)),
          // Left to itself axios calls a form or an empty body URL-encoded.
          "Content-Type": form ? "multipart/form-data" : body !== undefined && "application/json",
        },
      })
      .catch((error: unknown) => {
        if (!isCancel(error)) onReachable?.(false);
        throw new Failure("offline");
      });
    // Data that outlived its session must not reach the next account's store.
    if (token !== getToken() && response.status !== HttpStatusCode.NoContent) throw new Failure("unauthorised");

    const outcome = interpret(route, response);
    onReachable?.(outcome.ok || outcome.code !== "offline");
    if (outcome.ok) return outcome.value;
    if (outcome.code === "unauthorised") onTokenRefused?.();
    throw new Failure(outcome.code);
  };

  const methods = Object.entries(routes).map(([name, route]) => [name, (request?: Request) => call(route, request)]);
  return Object.fromEntries(methods);
};
