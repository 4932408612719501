import type { FastifyInstance } from "fastify";
import { SECOND } from "../time";

/** Requests under way get this long to finish. Jobs carry on at the next start. */
const GRACE = 20 * SECOND;

/** Ctrl-C arrives twice, from the terminal and again from npm, so a second signal does not cut the shutdown short. */
export const closeOnSignal = async (http: FastifyInstance): Promise<void> => {
  await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  setTimeout(() => process.exit(1), GRACE);
  await http.close();
  process.exit(0);
};
