import { padBox } from "../../geometry/box";
import { headingAt, pathAt } from "../../geometry/path";
import { between, distance, dot, type Point, type Side, SIDES, step, subtract } from "../../geometry/point";
import { clamp, lerp, median, smoothStep } from "../../geometry/scalar";
import { widthOf } from "../../geometry/strip";
import { grow } from "../../image/distance";
import { boundsOf, sampleMask } from "../../image/mask";
import { luminance } from "../../image/raster";
import { limbSpanAt } from "../body/figure";
import { fadeLayer } from "../draw/layer";
import type { Panel } from "../draw/panel";
import type { Scene } from "../scene";
import { where } from "../../image/area";
import { meanColour } from "./colours";
import { boxPatch, centimetreOf, offCentre, paint, type PutOn } from "./prop";
import { pointsOf } from "./silhouette";
import { findSwatch } from "./swatch";

/** In centimetres. */
const WATCH_CASE = 3.8;
const GLOVE_CUFF = 2;
const HAND_LENGTH = 23;

const handsInSight = ({ figure }: Scene): Side[] => SIDES.filter((side) => !figure.arms[side].isBehind);

/** The dial, with as much of the strap as reaches round the wrist. */
export const putOnWatch: PutOn = ({ mask, cutOut }, scene, { worn }) => {
  const side = handsInSight(scene).at(-1);
  if (!side) return "noPlace";
  const arm = scene.figure.arms[side];
  const belowCuff = clamp(Math.max(...worn.map(({ sleeveReach }) => sleeveReach)) + 0.04, 0.96, 1.02);
  const wrist = limbSpanAt(arm, belowCuff);
  const size = WATCH_CASE * centimetreOf(scene);
  const [short, long] = [Math.min(mask.width, mask.height), Math.max(mask.width, mask.height)];
  const shown = Math.min(long, (short * widthOf(wrist)) / size);
  const panel: Panel = {
    source: (u, v) => {
      const along = (long + offCentre(u) * shown) / 2;
      return mask.height === long ? { x: (1 - v) * short, y: along } : { x: along, y: v * short };
    },
    target: (u, v) =>
      step(between(wrist.left, wrist.right, lerp(-0.08, 1.08, u)), headingAt(arm.axis, 0.97), (v - 0.5) * size),
    turn: (u) => 0.7 * offCentre(u),
  };
  return { placed: [{ depth: "arms", layer: paint(panel, cutOut, scene), shadow: { strength: 0.4, lift: 0.008 } }] };
};

/** The hands keep their outline and their light, and take the gloves' material. */
export const putOnGloves: PutOn = ({ mask, filled }, scene) => {
  const { figure, parts, photo, zoom } = scene;
  const cm = centimetreOf(scene);
  const padded = grow(parts.arms, 0.4 * cm);
  const lightAt = ({ x, y }: Point): number => luminance(...meanColour(photo, [{ x: x * zoom, y: y * zoom }]));
  const placed = handsInSight(scene).flatMap((side) => {
    const [wrist, heading] = [pathAt(figure.arms[side].axis, 1), headingAt(figure.arms[side].axis, 0.97)];
    const hand = where(padded, (x, y) =>
      distance({ x, y }, wrist) < HAND_LENGTH * cm
        ? smoothStep(-1, 1, dot(subtract({ x, y }, wrist), heading) + GLOVE_CUFF * cm)
        : 0,
    );
    const bounds = boundsOf(hand);
    if (!bounds) return [];
    const target = boxPatch(padBox(bounds, 3));
    const usualLight = Math.max(1, median(pointsOf(hand).map(lightAt)));
    const panel: Panel = {
      source: boxPatch(findSwatch(mask)),
      target,
      exposure: (u, v) => clamp(lightAt(target(u, v)) / usualLight, 0.5, 1.2),
    };
    return [
      {
        depth: "arms" as const,
        layer: fadeLayer(paint(panel, filled, scene), (x, y) => sampleMask(hand, x / zoom, y / zoom)),
      },
    ];
  });
  return placed.length ? { placed } : "noPlace";
};
