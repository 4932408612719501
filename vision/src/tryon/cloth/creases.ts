import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { evenly } from "../../geometry/scalar";
import { cropMask, type Mask, sampleMask } from "../../image/mask";

/** The height of cloth at a place on it. */
export type Relief = (x: number, y: number) => number;

/** One of several ways in which a cut can fall, in units. `x` runs across it from -1 to 1, and `y` down it from 0 to 1. */
export type Creases = (seed: number) => Relief;

/** As training/folds writes them: the falls that stand side by side in a map, and its levels to a unit of height. */
const FALLS = 4;
const LEVELS_PER_UNIT = 25_000;

const readFalls = async (cut: string): Promise<Mask[]> => {
  const { data, info } = await sharp(fileURLToPath(new URL(`../../../models/folds/${cut}.png`, import.meta.url)))
    .toColourspace("grey16")
    .raw({ depth: "float" })
    .toBuffer({ resolveWithObject: true });
  const levels = new Float32Array(data.buffer, data.byteOffset, info.width * info.height);
  const heights = { ...info, data: levels.map((level) => (level - 2 ** 15) / LEVELS_PER_UNIT) };
  const width = info.width / FALLS;
  return evenly(FALLS, (_, at) => cropMask(heights, { left: at * width, top: 0, width, height: info.height }));
};

/** The folds of a cut that was simulated once, for all garments. */
export const loadCreases = async (cut: string): Promise<Creases> => {
  const falls = await readFalls(cut);
  return (seed) => {
    const fall = falls[Math.abs(Math.round(seed)) % FALLS];
    return (x, y) => sampleMask(fall, ((x + 1) / 2) * fall.width, y * fall.height);
  };
};
