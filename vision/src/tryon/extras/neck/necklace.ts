import { lengthOf } from "../../../geometry/box";
import { outward, SIDES } from "../../../geometry/point";
import { clamp, extentOf, indexOfLargest, lerp, median, offCentre, smoothStep } from "../../../geometry/scalar";
import { boxPatch, middleOf, widthOf } from "../../../geometry/strip";
import { meanColour } from "../../../image/colour";
import type { Mask } from "../../../image/mask";
import { pointsIn } from "../../../image/shapes";
import { type Layer, mergeLayers } from "../../draw/layer";
import type { Panel } from "../../draw/panel";
import { plain } from "../../draw/solid";
import type { Scene } from "../../scene";
import { paint, type Prop, type PutOn } from "../prop";
import { holesIn, rowAreas, rowSpans } from "../silhouette";
import { measureChest } from "./chest";

/** In centimetres: how far below the base of the neck a pendant hangs, its longer side, and half a chain's width. */
const PENDANT = { drop: 12, size: 4.2, chain: 0.26 };
/** In centimetres: how far a necklace spreads past the neck, and how far down it has come round it. */
const [EASE, ROUND_NECK] = [1.8, 5];
/** A pendant has at least this many times as much in a row as its chain has. */
const PENDANT_BULK = 3;
/** As a share of the photo's height: a narrow place with less above it is a clasp. */
const SHORTEST_CHAIN = 0.2;

/** The sides of an open pendant are as thin as a chain, so from a `thin` row it goes on up to where they meet. */
const findBail = (mask: Mask, thin: number): number => {
  const widths = rowSpans(mask).map(widthOf);
  const bail = widths.findLastIndex((width, row) => row <= thin && width < Math.max(...widths.slice(row)) / 2);
  const isOpen = rowAreas(holesIn(mask))[thin] > 0;
  return isOpen && bail > SHORTEST_CHAIN * mask.height ? bail : thin;
};

/** The row at which a pendant hangs from its chain. Null for beads or a collar. */
const findPendant = (mask: Mask): number | null => {
  const areas = rowAreas(mask);
  const [fullest, chain] = [indexOfLargest(areas), median(areas.slice(0, Math.ceil(mask.height / 3)))];
  const thin = areas.findLastIndex((area, row) => row < fullest && area < areas[fullest] / PENDANT_BULK);
  const top = findBail(mask, thin);
  return top > 0 && areas[fullest] > PENDANT_BULK * chain && areas[fullest] < 2 * (mask.height - top) ? top : null;
};

/** A pendant is photographed close up, with its chain cut off, so it is hung at its usual size on a chain drawn anew. */
const hangPendant = ({ mask, sketch, cutOut }: Prop, top: number, scene: Scene): Layer => {
  const { radius, at } = measureChest(scene);
  const rows = rowSpans(mask).slice(top);
  const [left, right] = extentOf(rows.filter(widthOf).flatMap((row) => [row.left.x, row.right.x]));
  const box = { left: left - 2, top, width: right - left + 4, height: rows.length };
  const cmPerPixel = PENDANT.size / lengthOf(box);
  const pendant: Panel = {
    source: boxPatch(box),
    target: (u, v) => at((u - 0.5) * box.width * cmPerPixel, PENDANT.drop - 0.5 + v * box.height * cmPerPixel),
  };
  const metal = plain(
    meanColour(
      sketch,
      pointsIn(mask).filter(({ y }) => y < top + 2),
    ),
  );
  const chains = SIDES.map((side): Panel => ({
    source: () => ({ x: 1, y: 1 }),
    target: (u, v) =>
      at(outward(side) * radius * (1 - v ** 1.7) + PENDANT.chain * offCentre(u), lerp(-0.5, PENDANT.drop, v)),
    exposure: (_u, v) => lerp(0.55, 1, smoothStep(0, 0.25, v)),
  }));
  return mergeLayers([...chains.map((chain) => paint(chain, metal, scene)), paint(pendant, cutOut, scene)]);
};

/** What lies above a necklace's widest point goes behind the neck. */
const layRound = ({ mask, cutOut }: Prop, scene: Scene): Layer => {
  const { radius, at } = measureChest(scene);
  const rows = rowSpans(mask).slice(0, Math.ceil(0.6 * mask.height));
  const widest = rows[indexOfLargest(rows.map(widthOf))];
  const top = widest.left.y;
  const cmPerPixel = (2 * (radius + EASE)) / Math.max(widthOf(widest), 0.45 * (mask.height - top));
  const drop = Math.max((mask.height - top) * cmPerPixel, 12);
  const panel: Panel = {
    source: boxPatch({ left: 0, top, width: mask.width, height: mask.height - top }),
    target: (u, v) => {
      const aside = (u * mask.width - middleOf(widest).x) * cmPerPixel;
      return at(
        // Its ends turn edge on as they go round the neck.
        lerp(Math.sign(aside) * radius, aside, lerp(0.25, 1, clamp((v * drop) / ROUND_NECK))),
        // The stretch is taken up there too, so that a pendant keeps its shape.
        lerp(drop - (1 - v) * (mask.height - top) * cmPerPixel, -1.5, (1 - v) ** 2.5),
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
  return { placed: [{ depth: "outer", layer, shadow: { strength: 0.45, lift: 0.006 } }] };
};
