import { randomInt } from "node:crypto";
import { type Address, translatorFor } from "@penderie/core";
import type { Context } from "../context";
import { ApiError } from "../http/apiError";
import { ago, HOUR, MINUTE, now } from "../time";
import { hashAddress } from "./users";

const DIGITS = 6;
const LIFETIME = 10 * MINUTE;
const GUESSES = 5;
const CODES_AN_HOUR = 5;

const hashCode = ({ sign }: Context, addressHash: string, code: string): string => sign(`code ${code} ${addressHash}`);

const deliver = async ({ ports }: Context, address: Address, code: string, locale: string): Promise<void> => {
  const t = await translatorFor(locale);
  const text = t("signInMessage.code", { code });
  if ("phone" in address) return ports.sms?.send({ to: address.phone, text });
  return ports.mail.send({
    to: address.email,
    subject: t("signInMessage.subject"),
    text: `${text}\n\n${t("signInMessage.notYou")}`,
  });
};

export const sendCode = async (context: Context, address: Address, locale = "en"): Promise<void> => {
  const { db, ports, log } = context;
  if ("phone" in address && !ports.sms) throw new ApiError("invalidRequest", "This server signs in by e-mail only.");
  const addressHash = hashAddress(context, address);
  const recent = db.count(
    "SELECT count(*) FROM signInCodes WHERE addressHash = ? AND createdAt > ?",
    addressHash,
    ago(HOUR),
  );
  if (recent >= CODES_AN_HOUR) throw new ApiError("tooManyRequests");

  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, "0");
  const codeHash = hashCode(context, addressHash, code);
  db.put("signInCodes", { addressHash, codeHash, guessesLeft: GUESSES, createdAt: now() });
  try {
    await deliver(context, address, code, locale);
  } catch (error) {
    db.run("DELETE FROM signInCodes WHERE addressHash = ? AND codeHash = ?", addressHash, codeHash);
    // A mail server's message quotes the address, which must stay out of the log.
    const { code: cause, responseCode } = error as { code?: string; responseCode?: number };
    log.error({ cause, responseCode }, "A sign-in code could not be sent");
    throw new ApiError("codeNotSent");
  }
};

/** Only an address's newest code counts. A right guess uses it up. */
export const redeemCode = (context: Context, address: Address, code: string): boolean => {
  const addressHash = hashAddress(context, address);
  const guessHash = hashCode(context, addressHash, code);
  const [codeHash] = context.db.column<string>(
    `UPDATE signInCodes SET guessesLeft = iif(codeHash = ?, 0, guessesLeft - 1)
     WHERE id = (SELECT max(id) FROM signInCodes WHERE addressHash = ?) AND guessesLeft > 0 AND createdAt > ?
     RETURNING codeHash`,
    guessHash,
    addressHash,
    ago(LIFETIME),
  );
  return codeHash === guessHash;
};

export const forgetOldCodes = ({ db }: Context): void => {
  db.run("DELETE FROM signInCodes WHERE createdAt <= ?", ago(HOUR));
};
