import { suitsClimate, type Climate, type DicePiece } from "@penderie/core";

/** Which of Pip's lines explains the outfit. */
export const adviceFor = (pieces: DicePiece[], climate: Climate, hasForecast: boolean) => {
  if (climate.outerReason && !pieces.some(({ category }) => category === "outer")) return "noOuter";
  if (!pieces.every((piece) => suitsClimate(piece, climate))) return "nearest";
  if (!hasForecast) return "season";
  return climate.outerReason ?? (["hot", "warm", "mild"] as const)[climate.warmth - 1];
};
