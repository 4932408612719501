import type { Likeness, SeenPiece } from "../types";
import { unpackLikeness } from "./likeness";

const dot = (a: Float32Array, b: Float32Array): number => a.reduce((sum, value, index) => sum + value * b[index], 0);

/** From 0 to 1: how surely two pictures show the very same garment in the same colour. */
export const sameness = (a: Likeness, b: Likeness): number => {
  const [first, second] = [unpackLikeness(a), unpackLikeness(b)];
  const [lightness, green, blue] = first.tints.map((value, index) => value - second.tints[index]);
  const colourGap = Math.max(0, Math.hypot(lightness / 3, green, blue) - 7);
  return (Math.min(1, Math.max(0, dot(first.identity, second.identity))) * Math.exp(-((colourGap / 5) ** 2))) ** 0.6;
};

/** The garments that could stand in for the piece, best first. None means that it is missing. */
export const rankMatches = <T extends SeenPiece>(piece: SeenPiece, wardrobe: T[]): T[] =>
  wardrobe
    .filter(({ facts }) => facts.kind === piece.facts.kind && facts.colour === piece.facts.colour)
    .map((garment) => ({ garment, score: sameness(piece.likeness, garment.likeness) }))
    .sort((a, b) => b.score - a.score)
    .map(({ garment }) => garment);
