import closeWithGrace from "close-with-grace";
import type { FastifyInstance } from "fastify";
import { SECOND } from "../time";

/** On a signal, requests under way get this long to finish. Jobs carry on at the next start. */
const GRACE = 20 * SECOND;

export const closeOnSignal = (http: FastifyInstance): void => {
  closeWithGrace({ delay: GRACE, logger: http.log }, async ({ err }) => {
    if (err) http.log.fatal(err);
    await http.close();
  });
};
