import { noise } from "../../../geometry/noise";
import { march } from "../../../geometry/path";
import { DOWN, outward, type Side, SIDES } from "../../../geometry/point";
import { arch, bell, clamp, evenly, lerp, median, offCentre, smoothStep } from "../../../geometry/scalar";
import { type Patch, patchOf, smoothStrip, widthOf } from "../../../geometry/strip";
import { isInside, type Mask } from "../../../image/mask";
import { paintSolids, type Solid } from "../../draw/solid";
import { findEdge } from "../findEdge";
import { centimetreOf, flat } from "../prop";
import { lowerEdge, rowSpans } from "../silhouette";
import type { ShapeHat } from "./hat";
import type { HatPhoto } from "./levelHat";
import type { Skull } from "./skull";

/** As a share of a beanie's height: a narrow top that is shorter than this is only the point that it folds to. */
const SMALLEST_BOBBLE = 0.12;
/** In centimetres above the eyes: its edge arches over the face, and is pulled down over the ears. */
const EDGE = { brow: 4.3, ears: -2.6 };
/** In centimetres: how far it stands off the head, and how uneven its outline is. */
const [THICKNESS, LUMPS] = [1.05, 0.4];
/** How far its top leans away from the face. */
const SLOUCH = 0.42;
/** How far down a beanie its cuff or ribbing usually starts. That stands out, or the hat would pass for a helmet. */
const CUFF = 0.68;
/** How many ribs of the knit are in sight. */
const RIBS = 11;
/**
 * An ear flap hangs at `least` this share of the hat's width. The rest is in centimetres, and a face that is turned
 * further toward one than `hiddenPast` hides it.
 */
const FLAP = { least: 0.1, hatWidth: 26, top: 2, width: 7, longest: 26, hiddenPast: 3 };

/** From -1 to 1 across the head, with the middle of the hat over the middle of the face. */
const roundHead = (u: number, { face, radius }: Skull): number =>
  offCentre(u) + clamp(face / radius, -0.25, 0.25) * arch(u);

/** The width of a dome at `v` of the way down it. */
const dome = (v: number): number => (1 - (1 - clamp(v / 0.8)) ** 2.1) ** 0.5;

/** The rows of a dome crowd toward its top, where its outline turns fastest. */
const crowded = (v: number): number => lerp(0.004, 1, v ** 1.4);

/** The hat down to where its middle ends. */
const withoutFlaps = (mask: Mask): Mask => {
  const from = 0.25 * mask.height;
  const depths = evenly(5, (t) =>
    march({ x: lerp(0.4, 0.6, t) * mask.width, y: from }, DOWN, mask.height, isInside(mask)),
  );
  const height = Math.min(Math.ceil(from + Math.max(median(depths), from)), mask.height);
  return { width: mask.width, height, data: mask.data.subarray(0, height * mask.width) };
};

/** Wool has no highlight. Its ribs open where it is stretched, and the slack above the head gathers in creases. */
const lightOnKnit = (u: number, down: number): number =>
  1 +
  0.045 * down * Math.sin(2 * Math.PI * RIBS * u) +
  0.06 * noise(17 * u, 14 * down) -
  0.3 * bell(down, 0.22, 0.25) * bell(noise(3.2 * u + 1.2 * down, 1.6 * down + 0.5), 0, 0.2) -
  0.28 * down ** 26;

/** What hangs below `from` on one side of the photo, in its own outline and beside the face. */
const earFlap = ({ mask, cutOut, toPhoto }: HatPhoto, from: number, side: Side, skull: Skull): Solid => {
  const length = Math.min((FLAP.hatWidth * (mask.height - from)) / mask.width, FLAP.longest);
  return {
    ...flat(
      (u, v) => toPhoto({ x: (mask.width * (1 + outward(side) * u)) / 2, y: lerp(from, mask.height + 1, v) }),
      (u, v) =>
        skull.toPicture(
          outward(side) * (skull.radius + THICKNESS - FLAP.width * (1 - u) + 1.6 * smoothStep(3, 11, v * length)),
          FLAP.top - v * length,
        ),
      cutOut,
    ),
    opacity: (u, v) => smoothStep(0, 0.1, u - 0.55 * smoothStep(9, 4, v * length)),
    exposure: () => 0.88,
  };
};

export const beanie: ShapeHat = (prop, skull, scene) => {
  const mask = withoutFlaps(prop.mask);
  const rows = smoothStrip(rowSpans(mask), 3);
  const widest = Math.max(...rows.map(widthOf));
  const cuff = rows.findLastIndex((row) => widthOf(row) > 0.88 * widest);
  const body = patchOf(rows.slice(0, Math.max(2, cuff)));
  const hem = lowerEdge(mask, body(0.04, 1).x, body(0.96, 1).x);
  const narrowTop = rows.findIndex((row) => widthOf(row) > 0.5 * widest) / rows.length - 0.1;
  const bobble = narrowTop < SMALLEST_BOBBLE ? 0 : Math.min(narrowTop, 0.3);
  const top = clamp((16 * mask.height) / widest, 14.6, 16.2) * (1 + 0.9 * bobble);
  const inPhoto: Patch = (u, down) => {
    const { x, y } = body(lerp(0.02, 0.98, u), down);
    return prop.toPhoto({ x, y: y + down * (hem(u) - body(u, 1).y) });
  };
  const fold = findEdge(prop.sketch, inPhoto, CUFF, 0.1).at;
  const onCuff = (down: number): number => smoothStep(-0.03, 0.03, down - fold);
  const knit: Solid = {
    texture: prop.filled,
    source: (u, v) => inPhoto(u, crowded(v)),
    surface: (u, v) => {
      const down = crowded(v);
      const flatWidth = (body(1, down).x - body(0, down).x) / widest;
      // The head fills out the body of the hat, but not its top or a bobble, and the knit pulls in at its edge.
      const filled = lerp(0.62, 0.95, down) * (bobble ? smoothStep(0, 0.12, down - bobble) : 1);
      const girth = skull.radius + THICKNESS * (0.65 + 0.55 * onCuff(down) - 0.8 * down ** 10);
      const width = lerp(flatWidth, dome((down - bobble) / (1 - bobble)), filled) * girth;
      const aside = roundHead(lerp(u, smoothStep(0, 1, u), 0.5), skull);
      const lump = LUMPS * smoothStep(0, 0.15, down) * (1 - down ** 6) * noise(3 * u + 0.4, 5 * down);
      const bearing = skull.bearingAt(0.5 + Math.asin(0.99 * aside) / Math.PI);
      const edge = lerp(EDGE.brow, EDGE.ears, 1.25 * smoothStep(0.1, 2.15, Math.abs(bearing)));
      return {
        ...skull.toPicture(
          aside * (width + lump) - SLOUCH * skull.face * (1 - down) ** 2,
          lerp(top + lump, edge, down),
        ),
        z: width * Math.sqrt(1 - 0.9 * aside ** 2) * centimetreOf(scene),
      };
    },
    modelling: () => 0.8,
    exposure: (u, v) => lightOnKnit(u, crowded(v)) * (1 - 0.25 * (onCuff(crowded(v) + 0.07) - onCuff(crowded(v)))),
  };
  const flapped = prop.mask.height - mask.height > FLAP.least * mask.width ? SIDES : [];
  const flaps = flapped
    .filter((side) => outward(side) * skull.face < FLAP.hiddenPast)
    .map((side) => earFlap(prop, 0.88 * mask.height, side, skull));
  return { layer: paintSolids([...flaps, knit], scene), band: EDGE.ears + 2.3, overhang: 0.018 };
};
