import { wholeOf } from "../../../geometry/box";
import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { middleOf, type Patch, patchOf, smoothStrip, spanAt, widthOf } from "../../../geometry/strip";
import type { Panel, Texture } from "../../draw/panel";
import { findEdge } from "../colours";
import { arch, boxPatch, offCentre, type Prop } from "../prop";
import { lowerEdge, rowSpans } from "../silhouette";
import type { Skull } from "./skull";

/** `band` is how many centimetres above the eyes it grips the sides of the head. `overhang` is in units. */
export type Hat = { panels: Panel[]; texture: Texture; band: number; overhang: number };

/** From -1 to 1 across the head, with the middle of the hat over the middle of the face. */
const roundHead = (u: number, { face, radius }: Skull): number =>
  offCentre(u) + clamp(face / radius, -0.25, 0.25) * arch(u);

/** The width of a dome at `v` of the way down it. */
const dome = (v: number): number => (1 - (1 - clamp(v)) ** 2.3) ** 0.48;

/** The rows of a dome crowd toward its top, where its outline turns fastest. */
const crowded = (v: number): number => lerp(0.004, 1, v ** 1.6);

export const beanie = ({ mask, cutOut }: Prop, skull: Skull): Hat => {
  const rows = smoothStrip(rowSpans(mask), 3);
  const cuff = rows.findLastIndex((row) => widthOf(row) > 0.88 * Math.max(...rows.map(widthOf)));
  const body = patchOf(rows.slice(0, Math.max(2, cuff)));
  const hem = lowerEdge(mask, body(0.04, 1).x, body(0.96, 1).x);
  const band = 1.2;
  const bobble = Math.max(0, rows.findIndex((row) => widthOf(row) > 0.5 * mask.width) / rows.length - 0.1);
  const height = clamp((14.5 * mask.height) / mask.width, 12.6, 15) / (1 - Math.min(bobble, 0.3));
  const panel: Panel = {
    source: (u, v) => {
      const { x, y } = body(lerp(0.02, 0.98, u), crowded(v));
      return { x, y: y + crowded(v) * (hem(u) - body(u, 1).y) };
    },
    target: (u, v) => {
      const flatWidth = (body(1, crowded(v)).x - body(0, crowded(v)).x) / mask.width;
      // The head fills out the body of the hat, but not a bobble.
      const width = lerp(flatWidth, dome((crowded(v) - bobble) / (1 - bobble)), 0.8 * smoothStep(0.25, 0.6, flatWidth));
      return skull.toPicture(
        roundHead(lerp(u, smoothStep(0, 1, u), 0.35), skull) * width * (skull.radius + 0.8),
        band + lerp(height, 2.7 * arch(u), crowded(v)),
      );
    },
    turn: (u) => 0.85 * offCentre(u),
  };
  return { panels: [panel], texture: cutOut, band, overhang: 0.014 };
};

/** A cap is mostly photographed from above, where its visor is far longer than it looks from the front. */
export const capFromAbove = ({ mask, sketch, filled }: Prop, skull: Skull): Hat => {
  const outline = patchOf(smoothStrip(rowSpans(mask), 5));
  const bowed: Patch = (u, v) => {
    const { x, y } = outline(lerp(0.05, 0.95, u), v);
    return { x, y: y + 0.15 * v * arch(u) * mask.height };
  };
  const seam = findEdge(sketch, bowed, 0.6, 0.07);
  const lip = lowerEdge(mask, bowed(0.1, seam).x, bowed(0.9, seam).x);
  const band = 3;
  const radius = skull.radius + 0.3;
  const seamHeight = (u: number): number => band + 3.2 * arch(u);
  const crown: Panel = {
    source: (u, v) => bowed(u, lerp(0.14, seam, Math.sqrt(crowded(v)))),
    target: (u, v) =>
      skull.toPicture(roundHead(u, skull) * dome(crowded(v)) * radius, lerp(14.6, seamHeight(u) - 0.5, crowded(v))),
    turn: (u) => 0.75 * offCentre(u),
    exposure: (_u, v) => lerp(1.06, 0.8, v ** 5),
  };
  // Its top catches the light, and its last rows stand for the dark underside.
  const visor: Panel = {
    source: (u, v) => ({ x: bowed(lerp(u, lerp(0.1, 0.9, u), v), seam).x, y: lerp(bowed(u, seam).y, lip(u), v) }),
    target: (u, v) =>
      skull.toPicture(
        roundHead(u, skull) * (radius + 1.1 * Math.sqrt(v)) + 0.7 * skull.face * v * Math.sqrt(arch(u)),
        lerp(seamHeight(u), 0.7 + 2.7 * arch(u), v),
      ),
    turn: (u) => 0.6 * offCentre(u),
    exposure: (_u, v) => lerp(1.14, 0.4, smoothStep(0.62, 0.92, v)),
  };
  return { panels: [crown, visor], texture: filled, band, overhang: 0.04 };
};

/** A hat seen from about eye level already has the outline that it has on a head. */
export const hatAsSeen = ({ kind, mask, cutOut }: Prop, skull: Skull): Hat => {
  const rows = rowSpans(mask);
  const crown = spanAt(rows, 0.42);
  const cmPerPixel =
    (1.84 * skull.radius) / clamp(widthOf(crown), 0.4 * mask.width, (kind === "cap" ? 0.85 : 0.68) * mask.width);
  const height = clamp(mask.height * cmPerPixel, 11.5, 14);
  const lowest = 2;
  const panel: Panel = {
    source: boxPatch(wholeOf(mask)),
    target: (u, v) => skull.toPicture((u * mask.width - middleOf(crown).x) * cmPerPixel, lowest + (1 - v) * height),
  };
  const sides = lowerEdge(mask, crown.left.x, crown.right.x);
  const band = lowest + height * (1 - Math.min(sides(0), sides(1)) / mask.height) + 0.5;
  return { panels: [panel], texture: cutOut, band, overhang: 0.04 };
};
