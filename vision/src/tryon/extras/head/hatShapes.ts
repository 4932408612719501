import { march } from "../../../geometry/path";
import { clamp, evenly, lerp, median, smoothStep } from "../../../geometry/scalar";
import { middleOf, type Patch, patchOf, smoothStrip, spanAt, type Strip, widthOf } from "../../../geometry/strip";
import { isInside, type Mask } from "../../../image/mask";
import type { Panel, Texture } from "../../draw/panel";
import { findEdge } from "../colours";
import { arch, offCentre, type Prop } from "../prop";
import { centreOf, indexOfLargest, lowerEdge, pointsOf, rowSpans, stripAlong, symmetryAbout } from "../silhouette";
import type { Skull } from "./skull";

export type Hat = {
  panels: Panel[];
  /** The underside of a brim, seen past the head. */
  behind?: Panel;
  texture: Texture;
  /** How many centimetres above the eyes it grips the sides of the head. */
  band: number;
  /** In units: how far it stands out over the face. */
  overhang: number;
};

/** In radians: the most that a cap lies askew in its photo. */
const MOST_SLANT = 0.8;
/** How far down a hat's photo the tips of its brim are, when it droops and when it stands out stiffly. */
const BRIM_TIPS = { drooping: 0.84, stiff: 0.66 };
/** Against its crown's width: a brim this wide is stiff, wherever its tips are. */
const WIDE_BRIM = 1.9;
/** As a share of a beanie's height: a narrow top that is shorter than this is only the point that it folds to. */
const SMALLEST_BOBBLE = 0.12;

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
    march({ x: lerp(0.4, 0.6, t) * mask.width, y: from }, { x: 0, y: 1 }, mask.height, isInside(mask)),
  );
  const height = Math.min(Math.ceil(from + Math.max(median(depths), from)), mask.height);
  return { ...mask, height, data: mask.data.subarray(0, height * mask.width) };
};

export const beanie = (prop: Prop, skull: Skull): Hat => {
  const mask = withoutFlaps(prop.mask);
  const rows = smoothStrip(rowSpans(mask), 3);
  const widest = Math.max(...rows.map(widthOf));
  const cuff = rows.findLastIndex((row) => widthOf(row) > 0.88 * widest);
  const body = patchOf(rows.slice(0, Math.max(2, cuff)));
  const hem = lowerEdge(mask, body(0.04, 1).x, body(0.96, 1).x);
  const band = 0.7;
  const narrowTop = rows.findIndex((row) => widthOf(row) > 0.5 * widest) / rows.length - 0.1;
  const bobble = narrowTop < SMALLEST_BOBBLE ? 0 : Math.min(narrowTop, 0.3);
  const height = clamp((14 * mask.height) / widest, 13.2, 15.5) / (1 - bobble);
  const panel: Panel = {
    source: (u, v) => {
      const { x, y } = body(lerp(0.02, 0.98, u), crowded(v));
      return { x, y: y + crowded(v) * (hem(u) - body(u, 1).y) };
    },
    target: (u, v) => {
      const flatWidth = (body(1, crowded(v)).x - body(0, crowded(v)).x) / widest;
      // The head fills out the body of the hat, but not a bobble, and the knit pulls in at its edge.
      const width = lerp(
        flatWidth,
        dome((crowded(v) - bobble) / (1 - bobble)),
        bobble ? 0.9 * smoothStep(0.25, 0.6, flatWidth) : 0.85,
      );
      return skull.toPicture(
        roundHead(lerp(u, smoothStep(0, 1, u), 0.35), skull) * width * (skull.radius + 1.1 - 0.8 * v ** 16),
        band + lerp(height, 3.3 * arch(u) ** 0.8, crowded(v)),
      );
    },
    turn: (u) => 0.85 * offCentre(u),
    exposure: (_u, v) => lerp(1.1, 0.98, v) - 0.3 * v ** 30,
  };
  return { panels: [panel], texture: prop.filled, band, overhang: 0.014 };
};

/** A cap's outline along its own length, which is the line that mirrors it best. */
const alongCap = (mask: Mask): Strip => {
  const points = pointsOf(mask);
  const some = points.filter((_, at) => at % 13 === 0);
  const headings = evenly(17, (t) => ({
    x: Math.sin(MOST_SLANT * offCentre(t)),
    y: Math.cos(MOST_SLANT * offCentre(t)),
  }));
  const scores = headings.map((along) => symmetryAbout(mask, some, centreOf(some), along) + 0.15 * along.y);
  return stripAlong(points, headings[indexOfLargest(scores)]);
};

/** A cap is mostly photographed from above, where its visor is far longer than it looks from the front. */
export const capFromAbove = ({ mask, sketch, filled }: Prop, skull: Skull): Hat => {
  const outline = patchOf(alongCap(mask));
  const bowed: Patch = (u, v) => outline(lerp(0.05, 0.95, u), Math.min(v * (1 + 0.15 * arch(u)), 0.98));
  const seam = findEdge(sketch, bowed, 0.6, 0.07).at;
  const band = 2.6;
  const radius = skull.radius + 0.2;
  const seamHeight = (u: number): number => band + 3.9 * arch(u) ** 0.8;
  const crown: Panel = {
    source: (u, v) => bowed(u, lerp(0.14, seam, Math.sqrt(crowded(v)))),
    target: (u, v) =>
      skull.toPicture(
        roundHead(u, skull) * dome(crowded(v)) ** 0.85 * lerp(0.92, 1, v) * radius,
        lerp(14, seamHeight(u) - 0.5, crowded(v)),
      ),
    turn: (u) => 0.75 * offCentre(u),
    exposure: (_u, v) => lerp(1.08, 0.72, v ** 7),
  };
  // Its top catches the light, and its last rows stand for the dark underside.
  const visor: Panel = {
    source: (u, v) => bowed(lerp(u, lerp(0.1, 0.9, u), v), lerp(seam, 0.86, v)),
    target: (u, v) =>
      skull.toPicture(
        roundHead(u, skull) * (radius + 1 * Math.sin(2.2 * v)) +
          0.9 * skull.face * Math.sin(2.2 * v) * Math.sqrt(arch(u)),
        lerp(seamHeight(u), 0.2 + 3 * arch(u) ** 0.7, v),
      ),
    turn: (u) => 0.6 * offCentre(u),
    exposure: (_u, v) => lerp(1.2, 0.32, smoothStep(0.56, 0.76, v)),
  };
  return { panels: [crown, visor], texture: filled, band, overhang: 0.05 };
};

/**
 * A hat lying on a table has a brim that dips toward the camera. On a head the brim rises over the face instead, and
 * its underside shows at the back. Otherwise the hat keeps the outline that it has in its photo.
 */
export const brimmedHat = ({ kind, mask, cutOut }: Prop, skull: Skull): Hat => {
  const crown = spanAt(rowSpans(mask), 0.42);
  const crownWidth = clamp(widthOf(crown), 0.4 * mask.width, (kind === "cap" ? 0.85 : 0.72) * mask.width);
  const cmPerPixel = (1.9 * skull.radius) / crownWidth;
  const lowest = lowerEdge(mask, 0.02 * mask.width, 0.98 * mask.width);
  const edge = (u: number): number => Math.max(lowest(u), crown.left.y);
  const stiffness = Math.max(
    smoothStep(BRIM_TIPS.drooping, BRIM_TIPS.stiff, Math.max(edge(0), edge(1)) / mask.height),
    0.7 * smoothStep(0.8 * WIDE_BRIM, WIDE_BRIM, mask.width / crownWidth),
  );
  const [top, front, tips] = [clamp(2 + mask.height * cmPerPixel, 13.4, 14.5), 3.2, lerp(0, 5, stiffness)];
  const asideAt = (u: number): number => (u * mask.width - lerp(middleOf(crown).x, mask.width / 2, 0.3)) * cmPerPixel;
  const panel: Panel = {
    source: (u, v) => ({ x: u * mask.width, y: v * (edge(u) + 2) }),
    target: (u, v) => {
      const asSeen = lerp(top, front - 2, (v * edge(u)) / edge(0.5));
      const lifted = lerp(tips, front, arch(u)) - lerp(top, front - 2, edge(u) / edge(0.5));
      return skull.toPicture(asideAt(u), asSeen + lifted * v ** 2);
    },
    turn: (u) => 0.5 * offCentre(u),
  };
  const behind: Panel = {
    source: (u, v) => panel.source(lerp(0.25, 0.75, u), lerp(0.88, 0.93, v)),
    target: (u, v) =>
      skull.toPicture(
        asideAt(lerp(0.03, 0.97, u)),
        tips + lerp(0.6 + (front - tips) * arch(u), -(2 + tips) * Math.sqrt(arch(u)), v),
      ),
    exposure: (u) => lerp(0.62, 0.25, arch(u)),
  };
  return {
    panels: [panel],
    behind: kind === "cap" ? undefined : behind,
    texture: cutOut,
    band: front,
    overhang: 0.045,
  };
};
