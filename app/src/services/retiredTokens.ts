import { ROUTES } from "@penderie/core";
import type { TokenStore } from "../ports/types";
import { createClient } from "./client";
import { codeOf } from "./failure";
import { createTurns } from "./turns";

/** Lets signing out work offline: the token is kept, for no other use, until the server has ended its session. */
export const createRetiredTokens = (baseUrl: string, store: TokenStore) => {
  const inTurn = createTurns();
  const read = async () => (await store.read())?.split(" ") ?? [];

  const change = (update: (tokens: string[]) => string[]) =>
    inTurn(async () => {
      const tokens = update(await read());
      await (tokens.length > 0 ? store.write(tokens.join(" ")) : store.clear());
    });

  const revoke = async (token: string) => {
    try {
      await createClient(ROUTES, { baseUrl, getToken: () => token }).signOut();
    } catch (error) {
      if (codeOf(error) !== "unauthorised") throw error;
    }
    await change((tokens) => tokens.filter((other) => other !== token));
  };

  return {
    add: (token: string) => change((tokens) => [...tokens, token]),

    /** Rejects, keeping the rest, if the server cannot be reached. */
    revokeAll: async () => {
      for (const token of await inTurn(read)) await revoke(token);
    },
  };
};

export type RetiredTokens = ReturnType<typeof createRetiredTokens>;
