import { noise } from "../../../geometry/noise";
import { march } from "../../../geometry/path";
import { DOWN } from "../../../geometry/point";
import { arch, bell, clamp, evenly, lerp, median, offCentre, smoothStep } from "../../../geometry/scalar";
import { patchOf, smoothStrip, widthOf } from "../../../geometry/strip";
import { isInside, type Mask } from "../../../image/mask";
import type { Panel } from "../../draw/panel";
import { centimetreOf, paint } from "../prop";
import { lowerEdge, rowSpans } from "../silhouette";
import type { ShapeHat } from "./hat";
import type { Skull } from "./skull";

/** As a share of a beanie's height: a narrow top that is shorter than this is only the point that it folds to. */
const SMALLEST_BOBBLE = 0.12;
/** In centimetres: how much higher its edge is on the forehead than over the ears, and how uneven its outline is. */
const [BAND_RISE, LUMPS] = [5.1, 0.32];
/** How far its top leans away from the face. */
const SLOUCH = 0.5;

/** From -1 to 1 across the head, with the middle of the hat over the middle of the face. */
const roundHead = (u: number, { face, radius }: Skull): number =>
  offCentre(u) + clamp(face / radius, -0.25, 0.25) * arch(u);

/** The width of a dome at `v` of the way down it. */
const dome = (v: number): number => (1 - (1 - clamp(v)) ** 2.3) ** 0.48;

/** The rows of a dome crowd toward its top, where its outline turns fastest. */
const crowded = (v: number): number => lerp(0.004, 1, v ** 1.6);

/** Ear flaps and their cords would not fit this head, so the hat ends where its middle does. */
const withoutFlaps = (mask: Mask): Mask => {
  const from = 0.25 * mask.height;
  const depths = evenly(5, (t) =>
    march({ x: lerp(0.4, 0.6, t) * mask.width, y: from }, DOWN, mask.height, isInside(mask)),
  );
  const height = Math.min(Math.ceil(from + Math.max(median(depths), from)), mask.height);
  return { ...mask, height, data: mask.data.subarray(0, height * mask.width) };
};

export const beanie: ShapeHat = (prop, skull, scene) => {
  const mask = withoutFlaps(prop.mask);
  const rows = smoothStrip(rowSpans(mask), 3);
  const widest = Math.max(...rows.map(widthOf));
  const cuff = rows.findLastIndex((row) => widthOf(row) > 0.88 * widest);
  const body = patchOf(rows.slice(0, Math.max(2, cuff)));
  const hem = lowerEdge(mask, body(0.04, 1).x, body(0.96, 1).x);
  const band = -1.8;
  const narrowTop = rows.findIndex((row) => widthOf(row) > 0.5 * widest) / rows.length - 0.1;
  const bobble = narrowTop < SMALLEST_BOBBLE ? 0 : Math.min(narrowTop, 0.3);
  const height = clamp((17 * mask.height) / widest, 16.4, 17.4) * (1 + 0.8 * bobble);
  const panel: Panel = {
    source: (u, v) => {
      const { x, y } = body(lerp(0.02, 0.98, u), crowded(v));
      return { x, y: y + crowded(v) * (hem(u) - body(u, 1).y) };
    },
    target: (u, v) => {
      const down = crowded(v);
      const flatWidth = (body(1, down).x - body(0, down).x) / widest;
      // The head fills out the body of the hat, but not its top or a bobble, and the knit pulls in at its edge.
      const filled = lerp(0.72, 0.9, down) * (bobble ? smoothStep(0, 0.12, down - bobble) : 1);
      const width =
        lerp(flatWidth, dome((down - bobble) / (1 - bobble)), filled) * (skull.radius + 1.35 - 0.6 * v ** 16);
      const [aside, lump] = [
        lerp(u, smoothStep(0, 1, u), 0.35),
        LUMPS * smoothStep(0, 0.15, down) * noise(3 * u + 0.4, 4.5 * down),
      ];
      const edge = BAND_RISE * Math.cos(skull.bearingAt(0.5 + Math.asin(0.97 * offCentre(aside)) / Math.PI));
      return skull.toPicture(
        roundHead(aside, skull) * (width + lump) - SLOUCH * (skull.face + 1.5) * (1 - down) ** 2,
        band + lerp(height + lump, edge, down),
      );
    },
    turn: (u) => 0.62 * offCentre(u),
    // The slack above the head gathers in creases.
    relief: (u, v) => 0.3 * centimetreOf(scene) * bell(v, 0.4, 0.3) * noise(5 * u + 1.5 * v, 1.5 * v),
    exposure: (_u, v) => lerp(1.03, 0.96, v) - 0.3 * v ** 30,
  };
  return { layer: paint(panel, prop.filled, scene), band: band + 1.3, overhang: 0.014 };
};
