import { timingSafeEqual } from "node:crypto";
import type { Context } from "../context";
import { HOUR, SECOND } from "../time";

type Grant = { expires: string; signature: string };

const LIFETIME = HOUR;

const signatureOf = ({ sign }: Context, key: string, expires: string): string => sign(`link ${key} ${expires}`);

export const signedPath = (context: Context, key: string): string => {
  const expires = String(Math.ceil((Date.now() + LIFETIME) / SECOND));
  return `/media/${key}?${new URLSearchParams({ expires, signature: signatureOf(context, key, expires) })}`;
};

export const isGranted = (context: Context, key: string, { expires, signature }: Grant): boolean => {
  const given = Buffer.from(signature);
  const expected = Buffer.from(signatureOf(context, key, expires));
  return given.length === expected.length && timingSafeEqual(given, expected) && Date.now() < Number(expires) * SECOND;
};
