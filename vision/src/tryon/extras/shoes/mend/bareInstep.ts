import { clamp, lerp, smoothStep } from "../../../../geometry/scalar";
import { depthInside, distanceOutside } from "../../../../image/distance";
import { maskFrom } from "../../../../image/mask";
import { createRaster, paintPixel } from "../../../../image/raster";
import type { Scene } from "../../../scene";
import { footColour, litSkin } from "../bareFoot";
import { onFoot } from "../shin";
import { closeUpOf, drawPatch, type Mend } from "./closeUp";
import type { Collar } from "./collars";

/** In centimetres under the ankle: where the foot takes over from the painted leg. */
const FADE = [-2.5, 1.5] as const;
/** The shares of its light that a foot has at its edge, on its instep and beside the shoe. */
const LIGHT = { edge: 0.62, instep: 1.05, byShoe: 0.72 };

/** Tights give a foot's true outline, so in an open shoe they are painted over as skin. */
export const bareInstep = (collar: Collar, scene: Scene): Mend => {
  const closeUp = closeUpOf(collar, scene);
  const { box, cm, shoes, cloth, below, claim } = closeUp;
  const depths = depthInside(maskFrom(box, (at) => (claim[at] > -1 ? cloth[at] + shoes[at] : 0))).data;
  const toShoe = distanceOutside(maskFrom(box, (at) => shoes[at])).data;
  const [raster, colour] = [createRaster(box), footColour(collar.side, scene)];
  cloth.forEach((odds, at) => {
    const cover = smoothStep(0.15, 0.85, odds) * clamp(claim[at] + 1) * smoothStep(...FADE, below[at] - collar.height);
    if (!cover) return;
    const form = lerp(LIGHT.edge, LIGHT.instep, smoothStep(-cm, 3 * cm, depths[at]));
    paintPixel(raster, at, litSkin(colour, form * lerp(LIGHT.byShoe, 1, smoothStep(-cm, 2.5 * cm, toShoe[at]))), cover);
  });
  return { placed: onFoot([drawPatch(raster, closeUp, scene)], collar.side, scene) };
};
