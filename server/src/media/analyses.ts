import type { GarmentFacts } from "@penderie/core";
import type { Vision } from "@penderie/vision/types";
import { ANALYSIS_VERSION } from "@penderie/vision/version";
import { requireConsent } from "../accounts/users";
import type { Context } from "../context";
import { DISCARDED, findPicture, type MediaFile, readMedia, withDrafts } from "./files";

export type Analysed = { picture: Uint8Array; analysis: Uint8Array };

const findAnalysis = ({ db }: Context, { key }: MediaFile, basis: string): MediaFile | undefined =>
  db.get("SELECT key, userId FROM media WHERE analysisOf = ? AND analysisBasis = ? AND expiresAt IS NULL", key, basis);

/** Consent may have been withdrawn, or the picture deleted, while it was being analysed. */
const keepAnalysis = (context: Context, file: MediaFile, basis: string, bytes: Uint8Array): Promise<void> =>
  withDrafts(context, file.userId, async (saveDraft) => {
    const { db } = context;
    const key = await saveDraft({ bytes, format: "analysis" });
    requireConsent(context, file.userId);
    if (!findPicture(context, file.key) || findAnalysis(context, file, basis)) return;
    db.transaction(() => {
      db.run("UPDATE media SET expiresAt = ? WHERE analysisOf = ?", DISCARDED, file.key);
      db.run(
        "UPDATE media SET analysisOf = ?, analysisBasis = ?, expiresAt = NULL WHERE key = ?",
        file.key,
        basis,
        key,
      );
    });
  });

/** Analyses a picture only if no result is stored for these facts and this version of the models. */
const analyseOnce = async (
  context: Context,
  file: MediaFile,
  facts: GarmentFacts | null,
  analyse: (picture: Uint8Array) => Promise<Uint8Array>,
): Promise<Analysed> => {
  const basis = JSON.stringify([ANALYSIS_VERSION, facts]);
  const picture = await readMedia(context, file);
  const known = findAnalysis(context, file, basis);
  // Another job may replace it at this very moment.
  const stored = known && (await readMedia(context, known).catch(() => undefined));
  if (stored) return { picture, analysis: stored };
  requireConsent(context, file.userId);
  const analysis = await analyse(picture);
  await keepAnalysis(context, file, basis, analysis);
  return { picture, analysis };
};

export const analyseBodyPhoto = (context: Context, vision: Vision, photo: MediaFile): Promise<Analysed> =>
  analyseOnce(context, photo, null, vision.analyseBody);

export const analyseSticker = (
  context: Context,
  vision: Vision,
  file: MediaFile,
  facts: GarmentFacts,
): Promise<Analysed> => analyseOnce(context, file, facts, (sticker) => vision.analyseGarment({ sticker, facts }));

export const discardAnalyses = ({ db }: Context, userId: string): void => {
  db.run("UPDATE media SET expiresAt = ? WHERE userId = ? AND analysisOf IS NOT NULL", DISCARDED, userId);
};
