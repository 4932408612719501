import type { z } from "zod";

/** A route with neither `reply` nor `replyType` answers 204. */
export type Route = {
  summary: string;
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  url: string;
  isPublic?: true;
  needsConsent?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart, with the field `file`. */
  takesFile?: true;
  reply?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  replyType?: string;
};

type Part = "params" | "query" | "body";

/** What a caller sends. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };

/** The same, after validation. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type RouteReply<R extends Route> = R extends { reply: z.ZodType } ? z.output<R["reply"]> : undefined;
