import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { LIMITS } from "@penderie/core";
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest, LogController } from "fastify";
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import type { ServerSettings } from "../settings";
import { MINUTE } from "../time";
import { ApiError, isServerFault, toApiError } from "./apiError";

const sendError = (error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply => {
  const answer = toApiError(error);
  if (isServerFault(answer)) request.log.error(error);
  return reply.code(answer.statusCode).type("application/json").send({ code: answer.code, message: answer.message });
};

/** Clients label an empty body in many ways, and all mean `{}`. */
const readBodiesAsJson = (http: FastifyInstance): void => {
  const parseJson = http.getDefaultJsonParser("error", "error");
  http.removeAllContentTypeParsers();
  http.addContentTypeParser<string>("*", { parseAs: "string" }, (request, text, done) =>
    parseJson(request, text || "{}", done),
  );
};

/** A URL can hold a signature, a city or a position, so the log names only the route. */
const logRoutes = (http: FastifyInstance): void => {
  http.addHook("onResponse", async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
  });
};

/** A connection that was busy when closing began would otherwise be kept alive and hold the shutdown up. */
const hangUpWhenClosing = (http: FastifyInstance): void => {
  http.addHook("onSend", async (_request, reply) => {
    if (!http.server.listening) reply.header("connection", "close");
  });
};

export const createHttp = async (settings: ServerSettings): Promise<FastifyInstance> => {
  const http = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers: { req: ({ method }) => ({ method }) } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY,
    // Long enough for the largest photo on a poor connection.
    requestTimeout: 10 * MINUTE,
    return503OnClosing: false,
    frameworkErrors: sendError,
    schemaErrorFormatter: ([first], part) => new Error(`${part}${first.instancePath}: ${first.message}`),
  });
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(sendError);
  http.setNotFoundHandler((request, reply) => sendError(new ApiError("notFound"), request, reply));
  readBodiesAsJson(http);
  logRoutes(http);
  hangUpWhenClosing(http);

  // A signed link is the permission to show a picture, from whatever origin.
  await http.register(helmet, { crossOriginResourcePolicy: { policy: "cross-origin" } });
  await http.register(multipart, { limits: { fileSize: LIMITS.uploadBytes, parts: 10 } });
  await http.register(rateLimit, { global: false, errorResponseBuilder: () => new ApiError("tooManyRequests") });
  await http.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Penderie", version: "1.0.0" },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  http.get("/openapi.json", { schema: { hide: true } }, async () => http.swagger());
  return http;
};
