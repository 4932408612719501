import { arch, clamp, evenly, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { colourGap, meanColour } from "../../../image/colour";
import { depthInside } from "../../../image/distance";
import { alphaOf } from "../../../image/mask";
import { copyRaster, luminance } from "../../../image/raster";
import type { Panel, Texture } from "../../draw/panel";
import { paint, type Prop, type PutOn } from "../prop";
import { findFront, type Front } from "./findFront";
import { findOwnGlasses } from "./ownGlasses";
import { measureSkull } from "./skull";

/** In centimetres. */
const HALF_WIDTH = 7.7;
/** Height over width: a front that looks taller than this was seen at an angle. */
const TALLEST_ASPECT = 0.41;
/** In grey levels: a lens lighter than this is clear, and shows the table that it lay on. */
const CLEAR_LENS = 140;

/**
 * A lens has the table behind it in its photo, and now a face in shade. Eyes that the person's own dark glasses hid
 * cannot be shown, so there clear lenses are `smoked`.
 */
const overFace = ({ sketch, cutOut }: Prop, { photo }: Front, smoked: boolean): Texture => {
  const lens = meanColour(
    sketch,
    evenly(5, (t) => photo(0.25, lerp(0.45, 0.7, t))),
  );
  const isClear = luminance(...lens) > CLEAR_LENS;
  const [channels, loss] = [isClear && !smoked ? [3] : [0, 1, 2], isClear ? 0.9 : 0.45];
  const raster = copyRaster(cutOut.raster);
  depthInside(alphaOf(raster)).data.forEach((depth, index) => {
    const isLens =
      smoothStep(80, 35, colourGap(raster.data.subarray(index * 4), lens)) *
      smoothStep(0.01, 0.025, depth / raster.width);
    for (const channel of channels) raster.data[index * 4 + channel] *= 1 - loss * isLens;
  });
  return { ...cutOut, raster };
};

export const putOnGlasses: PutOn = (prop, scene) => {
  const front = findFront(prop.mask);
  if (!front) return "wrongAngle";

  const skull = measureSkull(scene);
  const turn = clamp(skull.face / skull.radius, -0.6, 0.6);
  const panel: Panel = {
    source: front.photo,
    // The bridge stands in front of the eyes, so it swings further than they do when the head turns.
    target: (u, v) =>
      skull.toPicture(
        skull.face + offCentre(u) * HALF_WIDTH * Math.sqrt(1 - turn ** 2) + turn * (2.4 * arch(u) - 1.2),
        (0.42 - v) * 2 * HALF_WIDTH * Math.min(front.aspect, TALLEST_ASPECT),
      ),
    turn: (u) => 0.55 * offCentre(u),
    exposure: () => 0.92,
  };
  const own = findOwnGlasses(scene);
  const layer = paint(panel, overFace(prop, front, own?.areDark ?? false), scene);
  return {
    placed: [
      ...(own ? [{ depth: "head" as const, layer: own.cover }] : []),
      { depth: "head", layer, shadow: { strength: 0.75, lift: 0.016 } },
    ],
  };
};
