import type { Size } from "../../geometry/box";
import { byRow } from "../../geometry/byRow";
import { bell, clamp, lerp, offCentre, smoothStep, toAndFro } from "../../geometry/scalar";
import { type Creases, loadCreases, type Relief } from "./creases";
import type { Fit } from "./fit";

// Heights and places along the cloth are in units. `x` runs across it, from -1 to 1.

const load = (...cuts: string[]): Promise<Creases[]> => Promise.all(cuts.map(loadCreases));

const [BODICE, SLEEVE_WRINKLES, LEG_WRINKLES] = await load("bodice", "sleeveWrinkles", "legWrinkles");
const RUMPLES = await loadCreases("rumples");
const SKIRTS = await load("narrowSkirt", "flaredSkirt", "fullSkirt");
const SLEEVES = await load("sleeve", "bentSleeve");
const LEGS = await load("slimLeg", "straightLeg", "wideLeg");

/** The shares of the way down the simulated pieces at which the body's landmarks lie. */
const ON_BODICE = { armpits: 0.23, hips: 0.77 };
const ON_LEG = { hip: 0.083, ankle: 0.917 };
/** How far above a waistband a top is gathered. */
const TUCK_LENGTH = 0.3;
/** The share of the simulated depth that is drawn, as a garment's photo has folds of its own. */
const DEPTH = { folds: 0.75, wrinkles: 0.6, rumples: 0.32, gathers: 0.16, flutes: 0.5 };

/** The share of the rumples' map that goes across a piece, and down each unit of its `y`. */
const RUMPLED = { trunk: { across: 1, down: 0.77 }, leg: { across: 0.55, down: 1.2 } };

/** Adds a day's wear, mirrored where the piece is longer than the map. */
const rumpled = (folds: Relief, seed: number, { across, down }: typeof RUMPLED.leg): Relief => {
  const rumples = RUMPLES(seed);
  return (x, y) => folds(x, y) + DEPTH.rumples * rumples(across * x, toAndFro(clamp(down * (y + 0.4), 0, 2)));
};

/** The folds of a piece that lies `share` of the way along a row of cuts. */
const betweenCuts = (cuts: Creases[], share: number, seed: number): Relief => {
  const place = clamp(share) * (cuts.length - 1);
  const [before, after] = [Math.floor(place), Math.ceil(place)].map((at) => cuts[at](seed));
  const mix = smoothStep(0.25, 0.75, place % 1);
  if (mix % 1 === 0) return mix ? after : before;
  return (x, y) => lerp(before(x, y), after(x, y), mix);
};

/** Each garment falls its own way, and the same way every time. */
export const foldSeed = ({ size }: { size: Size }, fit: Fit): number => fit.drape + ((size.width + size.height) % 97);

/** `y` is 0 at the armpits. The chest holds the cloth out; it drags from there to the waist and bunches over `hips`. */
export const bodiceFolds = (hips: number, softness: number, seed: number): Relief => {
  const folds = BODICE(seed);
  const draped = byRow((y) => {
    const [swell, depth] = [0.05 * bell(y, 0.04, 0.22), DEPTH.folds * softness * smoothStep(-0.2, 0.1, y)];
    const down = lerp(ON_BODICE.armpits, ON_BODICE.hips, y / Math.max(0.5, hips));
    return (x) => swell * (1 - x * x * x * x) + depth * folds(x, down);
  });
  return rumpled(draped, seed, RUMPLED.trunk);
};

/** A top is gathered into a waistband as a skirt's flutes are, but twice as finely; `y` is the way left to it. */
export const tuckFolds = (seed: number): Relief => {
  const flutes = betweenCuts(SKIRTS, 1, seed);
  return byRow((y) => {
    const [pouch, depth] = [0.02 * bell(y, 0.065, 0.055), DEPTH.gathers * smoothStep(TUCK_LENGTH, -0.05, y)];
    return (x) =>
      pouch + (depth && depth * (1 - x * x * x * x) * flutes(0.8 * offCentre(toAndFro(1.3 * x + 0.5)), 0.3 + y));
  });
};

/** `y` is 0 at the waist. A full skirt falls in flutes that deepen toward the hem; a narrow one drags from one hip. */
export const skirtFolds = (length: number, fullness: number, seed: number): Relief => {
  const folds = betweenCuts(SKIRTS, fullness, seed);
  const depth = lerp(DEPTH.folds, DEPTH.flutes * clamp(length, 0.6, 1.2), smoothStep(0.1, 0.5, fullness));
  const draped = byRow((y) => {
    const belly = 0.055 * bell(y, 0.3, 0.26);
    return (x) => (belly + depth * folds(x, y / Math.max(0.8, length))) * (1 - (x * x * x) ** 2);
  });
  return rumpled(draped, seed + 1, RUMPLED.trunk);
};

/** `x` grows outward and `y` is the share of the way to the wrist. `bend` runs from 0, a straight arm, to 1. */
export const sleeveFolds = (bend: number, seed: number): Relief => {
  const [folds, wrinkles] = [betweenCuts(SLEEVES, 2 * bend, seed), SLEEVE_WRINKLES(seed)];
  return (x, t) => DEPTH.folds * folds(x, t) + DEPTH.wrinkles * wrinkles(x, t);
};

/** `x` grows outward and `y` is the share of the way from hip to ankle. `slack` runs from 0, skin-tight, to 1. */
export const trouserFolds = (slack: number, seed: number): Relief => {
  const [folds, wrinkles] = [betweenCuts(LEGS, slack ** 2, seed), LEG_WRINKLES(seed)];
  const draped = byRow((t) => {
    const [knee, offSeat] = [0.016 * (1 - 0.6 * slack) * bell(t, 0.48, 0.07), smoothStep(-0.1, 0.05, t)];
    const down = lerp(ON_LEG.hip, ON_LEG.ankle, t);
    return (x) => knee * (1 - x * x) + offSeat * (DEPTH.folds * folds(x, down) + DEPTH.wrinkles * wrinkles(x, down));
  });
  return rumpled(draped, seed, RUMPLED.leg);
};
