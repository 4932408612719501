import { bell, smoothStep } from "../geometry/scalar";
import { type Mask, maskFrom } from "../image/mask";
import { type Bank, crossingsOf } from "./crossings";
import { lendTexture } from "./lendTexture";
import { mirrorClutter } from "./mirrorClutter";
import type { Level } from "./pyramid";
import { readSurroundings } from "./surroundings";

const ANGLES = 40;
/** Level and upright lines are this many times as likely as those at any other angle. */
const PLUMB = 7;
/** A bank's say goes with these powers of its distance, its change along the line, its mismatch and its straightness. */
const POWER = { distance: -2.4, along: -1.2, mismatch: -0.9, straightness: 1.6 };
/** A line that meets the picture's border fades over this share of its height, or a pillar would run on down the floor. */
const LONE_REACH = 0.11;
/** In levels: a colour this far from the one that most banks agree on has half its say. */
const DISSENT = 12;
/** Where all banks together have this little say for their distance, nothing runs straight. */
const CLUTTER = { none: 0.02, full: 0.007 };
const MID_GREY = 128;

/** The colour of one known pixel, cast along a line of pixels. `fading` is its say by the steps taken. */
type Ray = { from: number; pixels: Int32Array; isBackward: boolean; trust: number; fading: Float32Array };

const straightness = ({ along, across }: Bank): number => across / along;

const raysAt = (level: Level, turn: number): Ray[] => {
  const angle = (Math.PI * turn) / ANGLES;
  const step = 1 / Math.max(Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle)));
  const fading = new Float32Array(level.width + level.height).map(
    (_, steps) => ((2 * turn) % ANGLES ? 1 : PLUMB) * (1 + (steps + 1) * step) ** POWER.distance,
  );
  const loneFading = fading.map((say, steps) => say * bell(steps * step, 0, LONE_REACH * level.height));
  const rays: Ray[] = [];
  for (const { pixels, banks } of crossingsOf(level, angle)) {
    for (let side = 0; side < 2; side++) {
      const bank = banks[side];
      const far = banks[1 - side];
      if (!bank) continue;
      const straight = straightness(bank) * straightness(far ?? bank);
      const trust = straight ** POWER.straightness * bank.along ** POWER.along * bank.mismatch ** POWER.mismatch;
      rays.push({ from: bank.pixel, pixels, isBackward: side > 0, trust, fading: far ? fading : loneFading });
    }
  }
  return rays;
};

/**
 * Paints each pixel with the mean of its rays, and returns their total say. A ray that differs by `dissent` levels from
 * the pixel's colour so far counts half.
 */
const cast = (rays: Ray[], { data, unknown }: Level, dissent: number): Float32Array => {
  const [sums, says] = [new Float32Array(data.length), new Float32Array(unknown.length)];
  const strictness = 1 / (3 * dissent * dissent);
  for (const { from, pixels, isBackward, trust, fading } of rays) {
    const red = data[from * 4];
    const green = data[from * 4 + 1];
    const blue = data[from * 4 + 2];
    const roughness = data[from * 4 + 3];
    for (let place = 0; place < pixels.length; place++) {
      const at = pixels[place] * 4;
      const off = (red - data[at]) ** 2 + (green - data[at + 1]) ** 2 + (blue - data[at + 2]) ** 2;
      const say = (trust * fading[isBackward ? pixels.length - 1 - place : place]) / (1 + strictness * off);
      says[at >> 2] += say;
      sums[at] += say * red;
      sums[at + 1] += say * green;
      sums[at + 2] += say * blue;
      sums[at + 3] += say * roughness;
    }
  }
  for (let at = 0; at < data.length; at++)
    if (unknown[at >> 2]) data[at] = says[at >> 2] ? sums[at] / says[at >> 2] : MID_GREY;
  return says;
};

/**
 * A first guess. Each pixel of a gap takes the colours that it sees in all directions, and most from where the photo
 * runs straight toward it. So a kerb, a rail or a door frame goes on at its own angle. Returns the doubt of each
 * pixel: by how many levels those colours differ.
 */
export const carryLines = (level: Level): Mask => {
  const rays = Array.from({ length: ANGLES }, (_, turn) => raysAt(level, turn)).flat();
  const says = cast(rays, level, Infinity);
  // A plain mean leaves fog between a dark wall and a pale floor.
  const agreed = cast(rays, level, DISSENT);
  const surroundings = readSurroundings(level);
  mirrorClutter(level, surroundings, (index, depth) =>
    smoothStep(CLUTTER.none, CLUTTER.full, says[index] / (1 + depth) ** POWER.distance),
  );
  lendTexture(level, surroundings);
  return maskFrom(level, (index) => agreed[index] && DISSENT * Math.sqrt(says[index] / agreed[index] - 1));
};
