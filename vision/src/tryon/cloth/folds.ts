import type { Size } from "../../geometry/box";
import { byRow } from "../../geometry/byRow";
import { noise } from "../../geometry/noise";
import { seededRandom } from "../../geometry/random";
import { bell, lerp, smoothStep } from "../../geometry/scalar";
import { type Crease, type Relief, reliefOf } from "./creases";
import type { Fit } from "./fit";

// Heights and places along the cloth are in units. `x` runs across it, from -1 to 1.

type Place = [x: number, y: number];

/** Creases that fan out between two lines. Each is moved, and made deeper or fainter, by chance. */
type Fan = { count: number; first: [Place, Place]; last: [Place, Place]; width: number; height: number };

/** In units: half of the way round the front of each, and the length of a limb. */
const HALF_GIRTH = { trunk: 0.38, arm: 0.13, leg: 0.17 };
const LENGTH = { arm: 1.05, leg: 1.55 };

/** Each garment falls its own way, and the same way every time. */
export const foldSeed = ({ size }: { size: Size }, fit: Fit): number => fit.drape + ((size.width + size.height) % 97);

const spread = (fans: Fan[], halfGirth: number, seed: number): Relief => {
  const random = seededRandom(seed + 1000);
  const astray = (): number => 2 * random() - 1;
  const creases = fans.flatMap(({ count, first, last, width, height }) =>
    Array.from({ length: count }, (_, at): Crease => {
      const share = (at + 0.5 + 0.4 * astray()) / count;
      const [from, to] = [0, 1].map((end) => ({
        x: halfGirth * (lerp(first[end][0], last[end][0], share) + 0.22 * end * astray()),
        y: lerp(first[end][1], last[end][1], share) + 0.035 * end * astray(),
      }));
      return {
        from,
        to,
        width: width * (1 + 0.25 * astray()),
        height: height * (0.95 + 0.65 * astray()),
        sag: 0.02 * random(),
      };
    }),
  );
  const relief = reliefOf(creases);
  return (x, y) => relief(x * halfGirth, y) + 0.003 * noise(7 * halfGirth * x + seed, 5 * y);
};

const onBothSides = (fan: Fan): Fan[] => {
  const mirror = (line: [Place, Place]) => line.map(([x, y]) => [-x, y]) as [Place, Place];
  return [fan, { ...fan, first: mirror(fan.first), last: mirror(fan.last) }];
};

/** `y` is 0 at the armpits. The chest holds the cloth out; it drags from there to the sides and bunches over `hips`. */
export const bodiceFolds = (hips: number, softness: number, seed: number): Relief => {
  // prettier-ignore
  const fans: Fan[] = [
    { count: 2, first: [[1.1, 0.02], [0.55, -0.24]], last: [[1.1, 0.08], [0.45, -0.04]], width: 0.02, height: 0.004 },
    { count: 2, first: [[1.15, 0.36], [0.4, 0.04]], last: [[1.1, hips], [0.42, 0.06]], width: 0.027, height: 0.01 },
    { count: 1, first: [[0.6, hips + 0.4], [0.35, 0]], last: [[-0.2, hips + 0.4], [0.35, 0]], width: 0.038, height: 0.012 },
    { count: 2, first: [[1.25, hips - 0.34], [0.1, hips - 0.2]], last: [[1.25, hips - 0.1], [0.2, hips - 0.06]], width: 0.021, height: 0.0042 },
  ];
  const folds = spread(fans.flatMap(onBothSides), HALF_GIRTH.trunk, seed);
  return byRow((y) => {
    const [swell, creasing] = [0.05 * bell(y, 0.04, 0.22), softness * smoothStep(-0.3, -0.1, y)];
    return (x) => swell * (1 - x * x * x * x) + (creasing && creasing * folds(x, y));
  });
};

/** Where a top is gathered into a waistband; `y` is the way left to it. */
export const tuckFolds = (seed: number): Relief => {
  // prettier-ignore
  const gathers: Fan = { count: 8, first: [[-0.9, -0.05], [-1, 0.26]], last: [[0.9, -0.05], [1, 0.26]], width: 0.016, height: 0.007 };
  const folds = spread([gathers], HALF_GIRTH.trunk, seed);
  return (x, y) => 0.018 * bell(y, 0.065, 0.055) + folds(x, y);
};

/** `y` is 0 at the waist. A full skirt falls in flutes that deepen toward the hem; a narrow one strains across the hips. */
export const skirtFolds = (length: number, fullness: number, seed: number): Relief => {
  // prettier-ignore
  const fans: Fan[] = [
    ...onBothSides({ count: 2, first: [[1.3, 0.24], [-0.2, 0.36]], last: [[1.3, 0.5], [-0.1, 0.7]], width: 0.026, height: 0.005 }),
    { count: 1, first: [[-0.3, length + 0.3], [0.8, 0.4]], last: [[0.4, length + 0.3], [-0.8, 0.4]], width: 0.05, height: 0.014 },
  ];
  const tightness = smoothStep(0.5, 0.1, fullness);
  const strain = spread(fans, HALF_GIRTH.trunk, seed);
  return (x, y) => {
    const v = y / length;
    const wave = noise(lerp(1.7, 2.8, fullness) * x + seed + 0.2 * noise(x, 2 * v), 0.45 * v + seed);
    const flutes = lerp(0.022, 0.062, fullness) * smoothStep(-0.1, 0.9, v) * (Math.sqrt(wave * wave + 0.05) - 0.5);
    return flutes * (1 - (x * x * x) ** 2) + (tightness && tightness * strain(x, y));
  };
};

/** `x` grows outward and `y` is the share of the way to the wrist. `bend` runs from 0, a straight arm, to 1. */
export const sleeveFolds = (bend: number, seed: number): Relief => {
  // prettier-ignore
  const fans: Fan[] = [
    { count: 2, first: [[-1.2, 0.3], [0.5, 0.02]], last: [[-0.9, 0.55], [0.8, 0.1]], width: 0.028, height: 0.005 },
    { count: 3, first: [[-1.6, 0.44], [0.9, 0.36]], last: [[-1.6, 0.62], [0.8, 0.66]], width: 0.019, height: lerp(0.004, 0.009, bend) },
    { count: 2, first: [[1.7, 0.5], [0, 0.4]], last: [[1.7, 0.74], [-0.3, 0.6]], width: 0.024, height: 0.005 },
    ...onBothSides({ count: 2, first: [[1.7, 0.72], [-1, 0.84]], last: [[1.7, 0.93], [-1, 0.96]], width: 0.018, height: 0.004 }),
  ];
  const folds = spread(fans, HALF_GIRTH.arm, seed);
  return (x, t) => folds(x, t * LENGTH.arm);
};

/** `x` grows outward and `y` is the share of the way from hip to ankle. `slack` runs from 0, skin-tight, to 1. */
export const trouserFolds = (slack: number, seed: number): Relief => {
  // prettier-ignore
  const fans: Fan[] = [
    { count: 3, first: [[-1.2, 0.14], [0.9, -0.08]], last: [[-1.2, 0.3], [0.7, 0.24]], width: 0.019, height: 0.003 },
    { count: 2, first: [[-0.9, 0.95], [0.4, 0.1]], last: [[0.9, 1.7], [-0.1, 0.7]], width: 0.032, height: lerp(0.002, 0.013, slack) },
    ...onBothSides({ count: 2, first: [[1.5, 0.8], [-0.1, 0.58]], last: [[1.5, 0.94], [0, 1.02]], width: lerp(0.019, 0.027, slack), height: 0.0037 }),
    { count: 2, first: [[1.6, 1.2], [-0.8, 1.36]], last: [[1.6, 1.46], [-1, 1.6]], width: lerp(0.02, 0.03, slack), height: lerp(0.0035, 0.005, slack) },
    { count: 1, first: [[-1.6, 1.3], [0.6, 1.46]], last: [[-1.6, 1.42], [0.6, 1.56]], width: lerp(0.02, 0.03, slack), height: lerp(0.0035, 0.005, slack) },
  ];
  const folds = spread(fans, HALF_GIRTH.leg, seed);
  return (x, t) => folds(x, t * LENGTH.leg) + 0.016 * (1 - 0.6 * slack) * bell(t, 0.48, 0.07) * (1 - x * x);
};
