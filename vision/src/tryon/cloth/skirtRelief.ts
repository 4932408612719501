import { byRow } from "../../geometry/byRow";
import { outward } from "../../geometry/point";
import { bell, lerp, smoothStep } from "../../geometry/scalar";
import { type Figure, nearerLeg } from "../body/figure";
import type { Relief } from "./creases";
import { skirtFolds } from "./folds";

/** How many times deeper the flutes of a full skirt are at its hem, which they scallop. */
const AT_HEM = 1.35;
/** Below the hips, even a straight skirt has this much cloth to spare for flutes. */
const LEAST_FULLNESS = 0.21;
/** The shares of its light that a narrow skirt loses between the thighs, at the groin, on the further thigh and at its sides. */
const SHADE = { lap: 0.17, groin: 0.08, furtherThigh: 0.12, sides: 0.16 };
const ON_NEARER_THIGH = 0.1;

type Skirt = { band: number; hem: number; fullness: number };

const fluting = (fullness: number): number => smoothStep(0.05, 0.45, fullness);

/** In pixels: the height of a skirt's folds at each place across it and each height in the picture. */
export const skirtRelief = ({ unit, levels }: Figure, { band, hem, fullness }: Skirt, seed: number): Relief => {
  const folds = skirtFolds((hem - band) / unit, Math.max(fullness, LEAST_FULLNESS), seed);
  return byRow((y) => {
    const depth = unit * lerp(1, AT_HEM, lerp(0.8, 1, fluting(fullness)) * smoothStep(levels.hip, hem, y));
    return (x) => depth * folds(x, (y - band) / unit);
  });
};

/** The light at those places. Unless the legs show through a narrow skirt, it is a slab. */
export const lightOverLegs = (figure: Figure, fullness: number): ((x: number, y: number) => number) => {
  const [{ hip, knee }, forward] = [figure.levels, outward(nearerLeg(figure))];
  const closeness = lerp(1, 0.35, fluting(fullness));
  return byRow((y) => {
    const down = (y - hip) / (knee - hip);
    if (down < -0.4) return () => 1;
    const [inLap, onThigh] = [smoothStep(-0.1, 0.55, down), bell(down, 0.55, 0.45)];
    return (x) => {
      const hanging =
        SHADE.lap * bell(x, -0.1 * forward * down, lerp(0.3, 0.19, inLap)) +
        SHADE.furtherThigh * smoothStep(0.1, -0.3, forward * x) * smoothStep(0.2, 1, down) +
        SHADE.sides * x ** 4;
      const groin = SHADE.groin * bell(down, 0.2 - 0.4 * x * x, 0.16) * (1 - x * x);
      return 1 + closeness * (ON_NEARER_THIGH * onThigh * bell(x, 0.42 * forward, 0.3) - inLap * hanging - groin);
    };
  });
};
