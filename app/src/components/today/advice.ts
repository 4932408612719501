import { suitsClimate, type Climate, type DicePiece } from "@penderie/core";

/** Which of Pip's lines explains an outfit that is just what the day asks for. */
export const weatherAdvice = ({ warmth, outerReason }: Climate, hasForecast: boolean) =>
  hasForecast ? (outerReason ?? (["hot", "warm", "mild"] as const)[warmth - 1]) : "season";

/** Pip owns up first to where the outfit falls short. */
export const adviceFor = (pieces: DicePiece[], climate: Climate, hasForecast: boolean) => {
  if (climate.outerReason && !pieces.some(({ category }) => category === "outer")) return "noOuter";
  return pieces.every((piece) => suitsClimate(piece, climate)) ? weatherAdvice(climate, hasForecast) : "nearest";
};
