import type { Readable } from "node:stream";
import { errorSchema, type Route, type RouteReply, type RouteRequest, type ROUTES } from "@penderie/core";
import type { FastifyContextConfig, FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from "fastify";
import { z } from "zod";
import { authenticate, type Session } from "../accounts/sessions";
import { requireConsent } from "../accounts/users";
import type { Context } from "../context";
import { ApiError } from "./apiError";

type Caller<R extends Route> = R extends { isPublic: true } ? unknown : Session;

type Call<R extends Route> = RouteRequest<R> & Caller<R> & { request: FastifyRequest; reply: FastifyReply };

type Answer<R extends Route> = R extends { replyType: string }
  ? Readable | Buffer
  : R extends { reply: z.ZodType }
    ? RouteReply<R>
    : unknown;

export type Handlers<Routes extends Record<string, Route>> = {
  [Name in keyof Routes]: (
    context: Context,
    call: Call<Routes[Name]>,
  ) => Answer<Routes[Name]> | Promise<Answer<Routes[Name]>>;
};

/** One feature's share of the contract. */
export type FeatureRoutes = Partial<Handlers<typeof ROUTES>>;

const PUBLIC_BODY_BYTES = 4 * 1024;
/** Room for a touch-up with every stroke and point that the contract allows. */
const BODY_BYTES = 10 * 1024 * 1024;

/** Listing every fault of a larger body could take seconds, so its check stops at the first. */
const EXPLAINED_BODY_BYTES = 64 * 1024;

/** The file is streamed by the handler, so validation never sees it. */
const fileForm = z.object({ file: z.file().optional() });

const schemaOf = ({ summary, isPublic, params, query, body, takesFile, reply, replyType }: Route): FastifySchema => ({
  summary,
  security: isPublic ? [] : [{ session: [] }],
  ...(params && { params }),
  ...(query && { querystring: query }),
  ...(body && { body }),
  ...(takesFile && { consumes: ["multipart/form-data"], body: fileForm }),
  response: {
    ...(reply && { 200: reply }),
    ...(replyType && { 200: { content: { [replyType]: { schema: z.file() } } } }),
    ...(!reply && !replyType && { 204: z.null() }),
    "4xx": errorSchema,
    "5xx": errorSchema,
  },
});

const screenBody = (route: Route, request: FastifyRequest): void => {
  if (route.takesFile || !request.isMultipart()) request.body ??= {};
  const { "transfer-encoding": isChunked, "content-length": bytes } = request.headers;
  const isLarge = isChunked || Number(bytes) > EXPLAINED_BODY_BYTES;
  if (route.body && isLarge && !z.validate(route.body, request.body)) throw new ApiError("invalidRequest");
};

/** Validation, types, the session and consent checks and OpenAPI all follow from the table of routes. */
export const registerRoutes = <Routes extends Record<string, Route>>(
  http: FastifyInstance,
  context: Context,
  routes: Routes,
  handlers: Handlers<Routes>,
  configs: { [Name in keyof Routes]?: FastifyContextConfig } = {},
): void => {
  const sessions = new WeakMap<FastifyRequest, Session>();
  for (const [name, route] of Object.entries(routes)) {
    const handle = handlers[name] as (context: Context, call: object) => unknown;
    http.route({
      method: route.method,
      url: route.url,
      schema: { operationId: name, ...schemaOf(route) },
      config: configs[name],
      bodyLimit: route.isPublic ? PUBLIC_BODY_BYTES : BODY_BYTES,
      onRequest: async (request, reply) => {
        // A phone's HTTP cache would keep an account's records and pictures after sign-out.
        reply.header("cache-control", "no-store");
        if (route.isPublic) return;
        const session = authenticate(context, request.headers.authorization);
        if (route.needsConsent) requireConsent(context, session.userId);
        sessions.set(request, session);
      },
      preValidation: async (request) => screenBody(route, request),
      handler: async (request, reply) => {
        const { params, query, body } = request;
        const answer = await handle(context, { params, query, body, request, reply, ...sessions.get(request) });
        if (route.method !== "GET") await context.db.flush();
        return route.reply || route.replyType ? answer : reply.code(204).send();
      },
    });
  }
};
