import { pathAt } from "../../../geometry/path";
import { bothSides, otherSide, type Point, type Side, SIDES } from "../../../geometry/point";
import { smoothStep } from "../../../geometry/scalar";
import { type Area, firm, unionOf, where } from "../../../image/area";
import { grow } from "../../../image/distance";
import { areaOf } from "../../../image/mask";
import { keepRegions } from "../../../image/regions";
import { fadeLayer, type Layer, opacityAt } from "../../draw/layer";
import { lift } from "../../draw/lift";
import { drawPanel } from "../../draw/panel";
import type { Scene } from "../../scene";
import { centimetreOf, type Outcome } from "../prop";
import { rowsOf } from "../rows";
import { completeOwnShoes } from "./collars";
import { cutOf } from "./cut";
import { plainShoe } from "./plainShoe";
import { behindNearerLeg } from "./shin";
import { wearShoes } from "./wearShoes";

/** In square centimetres: with less in sight a leg would end in a stump, and with more a foot is whole. */
const IN_SIGHT = { least: 35, whole: 110 };

const anklesOf = (side: Side, { figure }: Scene): Point[] =>
  [side, otherSide(side)].map((each) => pathAt(figure.legs[each].axis, 1));

/** The shoe, and any skin in it, at the end of a leg. */
const footOf = (side: Side, scene: Scene): Area => {
  const { parts } = scene;
  const [ankle, otherAnkle] = anklesOf(side, scene);
  const top = ankle.y - 3 * centimetreOf(scene);
  const skin = where(rowsOf(parts.skin, top), (_x, y) => smoothStep(top, ankle.y, y));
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

/** Makes up what a long hem hid of the feet: the top of a shoe, a whole one from its twin, or else plain flats on both. */
export const completeFeet = (hem: number, scene: Scene): Outcome => {
  const feet = bothSides((side) => footOf(side, scene));
  const shown = bothSides((side) =>
    scene.figure.legs[side].instep ? areaOf(feet[side]) / centimetreOf(scene) ** 2 : 0,
  );
  const hidden = SIDES.find((side) => shown[side] < IN_SIGHT.least);
  if (!hidden) return completeOwnShoes(hem, scene);
  if (shown[otherSide(hidden)] < IN_SIGHT.whole)
    return wearShoes(({ turn }) => plainShoe(scene.lighting.side, turn), cutOf("flats"), scene);
  const layer = behindNearerLeg(mirrorOnto(hidden, feet[otherSide(hidden)], scene), hidden, scene);
  const remnant = keepRegions(unionOf(feet.left, feet.right), (_, ofTwin) => !ofTwin, feet[otherSide(hidden)]);
  return { placed: [{ depth: "feet", layer }], hides: [grow(remnant, 2)] };
};
