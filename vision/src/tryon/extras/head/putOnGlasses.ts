import { wholeOf } from "../../../geometry/box";
import { clamp, evenly, lerp, smoothStep } from "../../../geometry/scalar";
import { depthInside } from "../../../image/distance";
import { alphaOf } from "../../../image/mask";
import { copyRaster, luminance } from "../../../image/raster";
import type { Panel, Texture } from "../../draw/panel";
import { colourGap, meanColour } from "../colours";
import { arch, boxPatch, offCentre, paint, type Prop, type PutOn } from "../prop";
import { pointsOf, symmetryAbout } from "../silhouette";
import { measureSkull } from "./skull";

/** In centimetres. */
const HALF_WIDTH = 7.2;
/** Glasses that are less symmetric or taller than this show their arms, so they were not seen from the front. */
const LEAST_SYMMETRY = 0.72;
const TALLEST_ASPECT = 0.56;
/** In grey levels: a lens lighter than this is clear, and shows the table that it lay on. */
const CLEAR_LENS = 140;

const withClearLenses = ({ sketch, cutOut }: Prop): Texture => {
  const lens = meanColour(
    sketch,
    [0.25, 0.75].flatMap((u) => evenly(5, (t) => boxPatch(wholeOf(sketch))(u, lerp(0.45, 0.7, t)))),
  );
  if (luminance(...lens) < CLEAR_LENS) return cutOut;
  const raster = copyRaster(cutOut.raster);
  depthInside(alphaOf(raster)).data.forEach((depth, index) => {
    const isLens =
      smoothStep(70, 35, colourGap(raster.data.subarray(index * 4), lens)) *
      smoothStep(0.01, 0.025, depth / raster.width);
    raster.data[index * 4 + 3] *= 1 - 0.92 * isLens;
  });
  return { ...cutOut, raster };
};

export const putOnGlasses: PutOn = (prop, scene) => {
  const { mask } = prop;
  const aspect = mask.height / mask.width;
  const symmetry = symmetryAbout(mask, pointsOf(mask), { x: mask.width / 2, y: 0 }, { x: 0, y: 1 });
  if (aspect > TALLEST_ASPECT || symmetry < LEAST_SYMMETRY) return null;

  const skull = measureSkull(scene);
  const turn = clamp(skull.face / skull.radius, -0.6, 0.6);
  const panel: Panel = {
    source: boxPatch(wholeOf(mask)),
    // The bridge stands in front of the eyes, so it swings further than they do when the head turns.
    target: (u, v) =>
      skull.toPicture(
        skull.face + offCentre(u) * HALF_WIDTH * Math.sqrt(1 - turn ** 2) + turn * (2.4 * arch(u) - 1.2),
        (0.42 - v) * 2 * HALF_WIDTH * aspect,
      ),
  };
  return {
    placed: [
      { depth: "head", layer: paint(panel, withClearLenses(prop), scene), shadow: { strength: 0.35, lift: 0.01 } },
    ],
  };
};
