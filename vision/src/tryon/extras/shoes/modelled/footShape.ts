import { smoothStep } from "../../../../geometry/scalar";
import type { Place } from "../../../draw/solid";
import { type Form, joined, rod } from "./sculpt";

/** How an open shoe is built. Lengths are in centimetres. */
export type Build = {
  heel: number;
  sole: number;
  /** The radius of a closed toe's tip. Null where the toes are bare. */
  tip: number | null;
};

/** In centimetres: the heel, ball and toe from the ankle, and the ankle's radius and height. */
export const FOOT = { back: -5.8, ball: 11, toe: 19.3, radius: 3, ankle: 7.5 };

const SHIN = rod([0, 7, -0.3, FOOT.radius], [0, 30, 0, FOOT.radius]);
const ANKLE_BONES = rod([1.6, 7.6, 0.3, 1.4], [-1.6, 6.6, -0.5, 1.35]);
const HEEL = rod([0, 2.6, -2.3, 2.9], [0, 6, -1, 2.4]);
const INSTEP = rod([0.2, 4.7, 1.6, 2.7], [2.1, 1.6, 12, 1.9]);
const MIDDLE = rod([-0.4, 3.7, 3, 2.4], [-0.4, 1.2, 12, 1.45]);
const OUTER_EDGE = rod([-0.8, 1.9, 0, 2.2], [-2.8, 1.1, 10.3, 1.4]);
/** From the big toe to the little one: where each starts, and its tip. */
// prettier-ignore
const TOE_ENDS = [
  [[2.5, 1.3, 13, 1.25], [2.5, 0.95, 17, 1.25]],
  [[0.6, 1.4, 13.4, 0.76], [0.6, 0.7, 17.1, 0.82]],
  [[-0.8, 1.3, 12.8, 0.74], [-0.85, 0.65, 16.3, 0.78]],
  [[-2.1, 1.15, 12, 0.72], [-2.15, 0.6, 15.2, 0.75]],
  [[-3.3, 0.95, 11, 0.72], [-3.3, 0.55, 13.7, 0.72]],
] as const;
const TOES = TOE_ENDS.map(([root, tip]) => rod(root, tip));
const TOE_TIPS = TOE_ENDS.map(([, tip]) => tip);
/** In centimetres: how far up and back the toes reach. */
const TOE_ROOM = { top: 2.7, from: 10 };

const toToes: Form = (x, y, z) => {
  const afar = Math.max(y - TOE_ROOM.top, TOE_ROOM.from - z);
  if (afar > 1) return afar;
  let gap = Infinity;
  for (const toe of TOES) gap = Math.min(gap, toe(x, y, z));
  return gap;
};

/** In centimetres: how far forward the ankle reaches, and the fillet between the parts of a foot. */
const [ANKLE_FRONT, FILLET] = [3.3, 1.2];

const toToeless: Form = (x, y, z) => {
  const forefoot = joined(joined(INSTEP(x, y, z), MIDDLE(x, y, z), FILLET), OUTER_EDGE(x, y, z), FILLET);
  if (forefoot + FILLET < z - ANKLE_FRONT) return forefoot;
  const ankle = joined(joined(SHIN(x, y, z), HEEL(x, y, z), 0.6), ANKLE_BONES(x, y, z), 0.7);
  return joined(ankle, forefoot, FILLET);
};

/** A heel lifts the back of the foot, which bends at its ball. */
const footbedAt = ({ heel, sole }: Build, z: number): number => sole + heel * smoothStep(FOOT.ball, -1, z);
/** That draws the toes in toward the ankle. */
const unbent = ({ heel }: Build, z: number): number => z + 0.4 * heel * smoothStep(0, FOOT.ball, z);

/** Where a place would be if the foot stood flat on the floor. */
export const onFlatFoot = (build: Build, { x, y, z }: Place): Place => ({
  x,
  y: y - footbedAt(build, z),
  z: unbent(build, z),
});

export const nailAt = ({ x, y, z }: Place): number => {
  if (z <= TOE_ROOM.from) return 0;
  let nearest = 1;
  for (const tip of TOE_TIPS) if (y > tip[1]) nearest = Math.min(nearest, Math.hypot(x - tip[0], z - tip[2]) / tip[3]);
  return smoothStep(0.7, 0.4, nearest);
};

/** In centimetres from the ankle. A pointed shoe is longer. */
export const toeOf = ({ tip }: Pick<Build, "tip">): number => FOOT.toe + (tip === null ? 0 : 3 - tip);

const toeBox = (tip: number): Form => rod([0, -0.4, 11.5, 4.3], [0.7, 0.8 - 0.3 * tip, toeOf({ tip }) - tip, tip]);

/** Stands a form on the footbed. The slope stretches distances, so they are shortened to be safe. */
const onFootbed =
  (build: Build, form: Form): Form =>
  (x, height, z) => {
    const y = height - footbedAt(build, z);
    return Math.max(-y, form(x, y, unbent(build, z))) * (build.heel ? 0.8 : 1);
  };

/** The foot, with the shoe's own toe if that is closed. */
export const footForm = (build: Build): Form => {
  const toes = build.tip === null ? toToes : toeBox(build.tip);
  // A shoe's side runs straight down to its sole.
  const lowest = build.tip === null ? 0 : 2;
  return onFootbed(build, (x, y, z) => joined(toToeless(x, Math.max(y, lowest), z), toes(x, y, z), 0.7));
};

/** In centimetres. */
const LEATHER = 0.15;

/** What a sandal's straps lie on: they bridge the toes. */
export const upperForm = (build: Build): Form => {
  const toes = rod([-0.1, -1.6, 12, 4.6], [0.9, -1.1, 16, 3.4]);
  return onFootbed(build, (x, y, z) => joined(toToeless(x, Math.max(y, 1.5), z), toes(x, y, z), 0.7) - LEATHER);
};

const WAIST = rod([0, 0, -2.4, 2.95], [-0.1, 0, 11.3, 4.35]);

export const soleForm = (build: Build): Form => {
  const { heel, sole, tip } = build;
  const toe = tip === null ? rod([-0.1, 0, 12.5, 4.5], [1, 0, 15.7, 3.3]) : toeBox(tip);
  const post = rod([0, 0, -2.6, tip === null ? 1.7 : 0.6], [0, heel + 1, -2.6, 2]);
  // A platform runs on as a wedge.
  const thickness = sole > 2 ? Infinity : sole;
  return (x, y, along) => {
    const z = unbent(build, along);
    const above = y - footbedAt(build, along);
    const slab = Math.max(Math.min(WAIST(x, 0, z), toe(x, 0, z)), -above - thickness);
    return 0.8 * Math.max(-y, -joined(-above, -Math.min(slab, post(x, y, along)), 0.5));
  };
};
