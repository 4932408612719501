import { boxBlur } from "../image/blur";
import { depthInside } from "../image/distance";
import { maskFrom } from "../image/mask";
import { oddnessAt } from "./oddness";
import { bridgeGaps } from "./bridge";
import type { Level } from "./pyramid";

/** In pixels each way: what is compared, what is then copied, and how far a source may lie. */
const [COMPARED, COPIED, FARTHEST] = [3, 2, 18];
/** A guessed pixel has this much of a settled one's say. */
const GUESS_WEIGHT = 0.02;
/** A source's cost grows by this share for each pixel to the side, and up or down. */
const [DRIFT_COST, CLIMB_COST] = [0.02, 0.06];
/** A colour is common if such a share of the pixels within reach has it: round about, up a post or along a kerb. */
const COMMON = [
  { share: 0.15, reach: { width: 36, height: 9 } },
  { share: 0.6, reach: { width: 0, height: 14 } },
  { share: 0.6, reach: { width: 24, height: 0 } },
];
/** Each level by which a source's colours are rare costs as much as a level of mismatch on this many pixels. */
const SHOWY_COST = 18;

const stepsWithin = (reach: number): { x: number; y: number }[] =>
  Array.from({ length: (2 * reach + 1) ** 2 }, (_, at) => ({
    x: (at % (2 * reach + 1)) - reach,
    y: Math.floor(at / (2 * reach + 1)) - reach,
  })).sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));
const [COMPARED_STEPS, COPIED_STEPS, SOURCE_STEPS] = [COMPARED, COPIED, FARTHEST].map(stepsWithin);

/** In squared levels: how much the patch around each pixel draws the eye, as a sign or a bright vest does. */
const showinessOf = (level: Level): Float32Array => {
  const counts = level.unknown.map((isGap) => 1 - isGap);
  const companies = COMMON.map((company) => ({ ...company, counts }));
  const rarity = maskFrom(
    level,
    (index) => counts[index] && Math.min(...companies.map((company) => oddnessAt(level, index, company))) ** 2,
  );
  return boxBlur(rarity, COPIED).data;
};

/**
 * A first guess for a scene: the smooth one, replaced from the rim inward with copies of what lies nearby. That carries
 * slanted edges on, and leaves no fog between a dark wall and a pale floor. What draws the eye is copied least.
 */
export const growInward = (level: Level): void => {
  bridgeGaps(level);
  const { width, height, data, unknown } = level;
  const hole = { width, height, data: new Float32Array(unknown) };
  const [depth, nearHole] = [depthInside(hole).data, boxBlur(hole, COMPARED).data];
  const isWithin = (x: number, y: number, margin: number): boolean =>
    x >= margin && y >= margin && x < width - margin && y < height - margin;
  const showiness = showinessOf(level);
  const isGuess = unknown.slice();
  const gaps = [...unknown.keys()].filter((index) => unknown[index]).sort((a, b) => depth[a] - depth[b]);
  for (const gap of gaps) {
    if (!isGuess[gap]) continue;
    const [column, row] = [gap % width, Math.floor(gap / width)];
    const [compared, copied] = [COMPARED_STEPS, COPIED_STEPS].map((steps) =>
      steps.filter(({ x, y }) => isWithin(column + x, row + y, 0)).map(({ x, y }) => gap + y * width + x),
    );
    compared.sort((a, b) => isGuess[a] - isGuess[b]);
    let [best, lowest] = [0, Infinity];
    for (const { x, y } of SOURCE_STEPS) {
      const shift = y * width + x;
      if (!isWithin(column + x, row + y, COMPARED) || nearHole[gap + shift] > 0) continue;
      const factor = 1 + DRIFT_COST * Math.abs(x) + CLIMB_COST * Math.abs(y);
      let cost = SHOWY_COST * showiness[gap + shift];
      for (let step = 0; step < compared.length && cost < lowest; step++) {
        const weight = factor * (isGuess[compared[step]] ? GUESS_WEIGHT : 1);
        for (let at = compared[step] * 4, end = at + 4; at < end; at++) {
          const change = data[at] - data[at + 4 * shift];
          cost += weight * change * change;
        }
      }
      if (cost < lowest) [best, lowest] = [shift, cost];
    }
    for (const index of copied) {
      if (isGuess[index]) data.copyWithin(index * 4, (index + best) * 4, (index + best + 1) * 4);
      isGuess[index] = 0;
    }
  }
};
