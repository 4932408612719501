import { lengthOf } from "../../../geometry/box";
import { noise } from "../../../geometry/noise";
import { outward, SIDES } from "../../../geometry/point";
import { bestOf, clamp, extentOf, indexOfLargest, lerp, mean, offCentre, smoothStep } from "../../../geometry/scalar";
import { dropSpikes } from "../../../geometry/series";
import { boxPatch, middleOf, type Patch, spanAt, widthOf } from "../../../geometry/strip";
import { meanColour } from "../../../image/colour";
import { grow } from "../../../image/distance";
import { areaOf, type Mask } from "../../../image/mask";
import { pointsIn } from "../../../image/shapes";
import { type Layer, mergeLayers } from "../../draw/layer";
import type { Panel } from "../../draw/panel";
import { paintSolids, plain } from "../../draw/solid";
import type { Scene } from "../../scene";
import { flat, paint, type Prop, type PutOn } from "../prop";
import { rowAreas, rowSpans } from "../silhouette";
import { measureChest } from "./chest";

/** In centimetres: how far below the base of the neck a pendant hangs, the side of a square as large, its greatest length, and half a chain's width. */
const PENDANT = { drop: 12, size: 4.4, longest: 8, chain: 0.26 };
/** In centimetres: how far a necklace spreads past the neck, and how far down it has come round it. */
const [EASE, ROUND_NECK] = [1.8, 5];
/** Where a neck goes, the upper half of a photo spans this share of its width, and this share of that is empty. It fills this much of a square. */
const OPEN = { span: 0.7, empty: 0.4, filled: 0.36 };
/** A pendant hangs from a place that has at most this share of its width, and takes up this share of the photo's height. */
const BAIL = { width: 0.6, below: 0.08 };
/** One that lies aslant spans less than this share of its photo in every row. */
const ASLANT = 0.4;

/** The row from which a pendant hangs, with or without a chain in its photo. Null for beads or a collar. */
const findPendant = (mask: Mask): number | null => {
  const [widths, half] = [dropSpikes(rowSpans(grow(mask, 1)).map(widthOf), 2), Math.ceil(mask.height / 2)];
  const covered = rowAreas(mask);
  if (Math.max(...widths) < ASLANT * mask.width) return covered.findIndex((area) => area > 0.7 * Math.max(...covered));
  const [spans, areas] = [widths, covered].map((rows) => rows.slice(0, half));
  const isOpen =
    Math.max(...spans) > OPEN.span * mask.width &&
    mean(areas) < (1 - OPEN.empty) * mean(spans) &&
    areaOf(mask) < OPEN.filled * lengthOf(mask) ** 2;
  const [first, last] = [isOpen ? indexOfLargest(spans) : 0, (isOpen ? 1 - BAIL.below : 0.5) * mask.height];
  const bail = widths.findIndex(
    (width, row) => row >= first && row < last && width > 0 && width < BAIL.width * Math.max(...widths.slice(row)),
  );
  if (bail < 0) return isOpen ? null : 0;
  // The two sides of the chain go on until they meet.
  return widths.findIndex(
    (width, row) => row >= bail && width <= Math.min(...widths.slice(row, row + BAIL.below * mask.height)),
  );
};

/** A pendant is photographed close up, with its chain cut off, so it is hung at its usual size on a chain drawn anew. */
const hangPendant = ({ mask, sketch, cutOut }: Prop, top: number, scene: Scene): Layer => {
  const { radius, at } = measureChest(scene);
  const rows = rowSpans(mask).slice(top);
  const filled = rows.filter(widthOf);
  const [left, right] = extentOf(filled.flatMap((row) => [row.left.x, row.right.x]));
  const box = { left: left - 2, top, width: right - left + 4, height: rows.length };
  const lean = filled.length < 2 ? 0 : middleOf(filled[0]).x - middleOf(spanAt(filled, 0.95)).x;
  const slant = Math.abs(lean) > ASLANT * box.width ? lean : 0;
  const cmPerPixel = Math.min(
    PENDANT.size / Math.sqrt((box.width - Math.abs(slant)) * box.height),
    PENDANT.longest / lengthOf(box),
  );
  const hung: Patch = (u, v) =>
    at(
      ((u - 0.5) * box.width + (v - 0.5) * slant) * cmPerPixel,
      PENDANT.drop - 0.8 + v * Math.hypot(box.height, slant) * cmPerPixel,
    );
  const metal = plain(
    meanColour(
      sketch,
      pointsIn(mask).filter(({ y }) => y < top + 6),
    ),
  );
  const chains = SIDES.map((side): Panel => ({
    source: () => ({ x: 1, y: 1 }),
    target: (u, v) =>
      at(outward(side) * radius * (1 - v ** 1.7) + PENDANT.chain * offCentre(u), lerp(-0.5, PENDANT.drop, v)),
    exposure: (_u, v) => lerp(0.5, 0.9, smoothStep(0, 0.25, v)) * (1 + 0.35 * noise(outward(side), 11 * v)),
  }));
  return mergeLayers([
    ...chains.map((chain) => paint(chain, metal, scene)),
    paintSolids([flat(boxPatch(box), hung, cutOut)], scene),
  ]);
};

/** What lies above a necklace's widest point goes behind the neck. */
const layRound = ({ mask, cutOut }: Prop, scene: Scene): Layer => {
  const { radius, at } = measureChest(scene);
  const rows = rowSpans(mask).slice(0, Math.ceil(0.6 * mask.height));
  const widest = bestOf(rows, widthOf);
  const top = widest.left.y;
  const cmPerPixel = (2 * (radius + EASE)) / Math.max(widthOf(widest), 0.45 * (mask.height - top));
  const drop = Math.max((mask.height - top) * cmPerPixel, 12);
  const panel: Panel = {
    source: boxPatch({ left: 0, top, width: mask.width, height: mask.height - top }),
    target: (u, v) => {
      const aside = (u * mask.width - middleOf(widest).x) * cmPerPixel;
      return at(
        // Its ends turn edge on as they go round the neck.
        lerp(Math.sign(aside) * (radius - 0.3), aside, lerp(0.25, 1, clamp((v * drop) / ROUND_NECK))),
        // The stretch is taken up there too, so that a pendant keeps its shape.
        lerp(drop - (1 - v) * (mask.height - top) * cmPerPixel, -1, (1 - v) ** 2.5),
      );
    },
    exposure: (_u, v) => lerp(0.55, 1, smoothStep(0, 3, v * drop)),
    opacity: (_u, v) => smoothStep(0, 1.2, v * drop),
  };
  return paint(panel, cutOut, scene);
};

export const putOnNecklace: PutOn = (prop, scene) => {
  const pendant = findPendant(prop.mask);
  const layer = pendant === null ? layRound(prop, scene) : hangPendant(prop, pendant, scene);
  return { placed: [{ depth: "outer", layer, shadow: { strength: 0.7, lift: 0.008 } }] };
};
