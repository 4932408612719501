import { createHash, randomUUID } from "node:crypto";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { FastifyRequest } from "fastify";
import { LIMITS } from "@penderie/core";
import { requireConsent } from "../accounts/users";
import type { Context } from "../context";
import { ApiError } from "../http/apiError";
import { now } from "../time";
import { saveMedia } from "./files";

const requireRoom = ({ db }: Context, userId: string): void => {
  const unattached = db.count(
    "SELECT count(*) FROM media WHERE userId = ? AND expiresAt > ? AND uploadHash IS NOT NULL",
    userId,
    now(),
  );
  if (unattached >= LIMITS.unattachedUploads) throw new ApiError("tooManyUploads");
};

async function* readUpload(request: FastifyRequest): AsyncGenerator<Buffer> {
  const malformed = new ApiError("invalidRequest", 'Send one whole photo as multipart/form-data, in the field "file".');
  const part = await request.file().catch(() => undefined);
  if (part?.fieldname !== "file") throw malformed;
  try {
    for await (const chunk of part.file.iterator({ destroyOnReturn: false })) {
      if (part.file.truncated) break;
      yield chunk;
    }
  } catch {
    throw malformed;
  } finally {
    // A client reads the answer only once the rest of its request has been taken off its hands.
    part.file.resume();
  }
  if (part.file.truncated) throw new ApiError("imageTooLarge");
}

/** Stores the request's photo upright and without metadata. It waits its turn on disk, not in memory. */
export const receivePhoto = async (context: Context, userId: string, request: FastifyRequest): Promise<string> => {
  requireRoom(context, userId);
  const path = join(context.folder.incoming, randomUUID());
  try {
    await writeFile(path, readUpload(request));
    const photo = await context.intake.serve(userId, async ({ preparePhoto }) => preparePhoto(await readFile(path)));
    // Either may have changed while the photo was arriving.
    requireConsent(context, userId);
    requireRoom(context, userId);
    return await saveMedia(context, userId, photo, createHash("sha256").update(photo.bytes).digest("base64"));
  } finally {
    await rm(path, { force: true });
  }
};

export const clearIncoming = async ({ folder }: Context): Promise<void> => {
  await rm(folder.incoming, { recursive: true, force: true });
  await mkdir(folder.incoming);
};
