import { pathAt } from "../../../geometry/path";
import { bothSides, otherSide, type Point, type Side, SIDES } from "../../../geometry/point";
import { smoothStep } from "../../../geometry/scalar";
import { type Area, firm, unionOf, where } from "../../../image/area";
import { areaOf } from "../../../image/mask";
import type { Rgb } from "../../../image/raster";
import { fadeLayer, type Layer, opacityAt } from "../../draw/layer";
import { lift } from "../../draw/lift";
import { drawPanel } from "../../draw/panel";
import { plain } from "../../draw/solid";
import type { Scene } from "../../scene";
import { centimetreOf, type Outcome } from "../prop";
import { cutOf } from "./cut";
import { behindNearerLeg, shoeBothFeet } from "./shoeBothFeet";
import { shell } from "./upper";

/** In square centimetres: with less in sight a leg would end in a stump, and with more a foot is whole. */
const IN_SIGHT = { least: 35, whole: 110 };
const BLACK_LEATHER: Rgb = [22, 21, 22];

const anklesOf = (side: Side, { figure }: Scene): Point[] =>
  [side, otherSide(side)].map((each) => pathAt(figure.legs[each].axis, 1));

/** The shoe, and any skin in it, at the end of a leg. */
const footOf = (side: Side, scene: Scene): Area => {
  const { parts } = scene;
  const [ankle, otherAnkle] = anklesOf(side, scene);
  const skin = where(parts.skin, (_x, y) => smoothStep(-3 * centimetreOf(scene), 0, y - ankle.y));
  return where(firm(unionOf(parts.shoes, skin)), (x) => Number(Math.abs(x - ankle.x) < Math.abs(x - otherAnkle.x)));
};

const mirrorOnto = (side: Side, twin: Area, scene: Scene): Layer => {
  const { zoom } = scene;
  const [to, from] = anklesOf(side, scene);
  const raster = lift(twin, scene);
  const { left, top, width, height } = raster;
  const mirrored = drawPanel(
    {
      source: (u, v) => ({ x: u * width, y: v * height }),
      target: (u, v) => ({
        x: to.x + from.x - (left + u * width) / zoom,
        y: to.y - from.y + (top + v * height) / zoom,
      }),
    },
    { raster, density: 1 },
    scene,
  );
  return fadeLayer(mirrored, (x, y) => 1 - opacityAt(raster, { x, y }));
};

/** Stands a foot where a long hem hid one: its twin mirrored, or else plain black flats on both. Null when both show. */
export const standHiddenFeet = (scene: Scene): Outcome | null => {
  const feet = bothSides((side) => footOf(side, scene));
  const shown = bothSides((side) => areaOf(feet[side]) / centimetreOf(scene) ** 2);
  const hidden = SIDES.find((side) => shown[side] < IN_SIGHT.least);
  if (!hidden) return null;
  if (shown[otherSide(hidden)] < IN_SIGHT.whole) {
    const flats = cutOf("flats");
    return shoeBothFeet(flats, (foot) => [shell(foot, flats, plain(BLACK_LEATHER))], BLACK_LEATHER, scene);
  }
  const layer = behindNearerLeg(mirrorOnto(hidden, feet[otherSide(hidden)], scene), hidden, scene);
  return { placed: [{ depth: "feet", layer }] };
};
