import { noise } from "../../../../geometry/noise";
import { clamp, evenly, largestOf, lerp, smoothStep } from "../../../../geometry/scalar";
import { boxBlur } from "../../../../image/blur";
import { depthInside, distanceOutside } from "../../../../image/distance";
import { luminanceOf, type Mask, maskFrom, rowOf } from "../../../../image/mask";
import { meanAround } from "../../../../image/meanAround";
import { colourAt, createRaster, luminance, paintPixel } from "../../../../image/raster";
import { hullOf, shareOf } from "../../../../image/shapes";
import { layerAt } from "../../../draw/layer";
import { footColour, litSkin } from "../bareFoot";
import { shinAt } from "../shin";
import { type CloseUp, closeUpOf, type Mend } from "./closeUp";
import type { Collar, Wearer } from "./collars";

/** In centimetres under the ankle: where the foot takes over from the painted leg. */
const FADE = [-6, -1] as const;
/** In centimetres under the ankle: close trousers bunch no lower. */
const ANKLE_BONE = 3;
/** In centimetres from the old hem: where its shade ends, and where the photo's own foot has taken over. */
const PAST_HEM = { shade: 1.5, real: 9 };
/** A foot with these shares of the leg's light is in sheer tights or deep shade, and stays painted. */
const SHEER = [0.75, 0.5] as const;
/** The shares of its light that a foot has beside the shoe and where it stays painted, and the most that it loses and gains by its own tendons and veins. */
const LIGHT = { byShoe: 0.76, inShade: 0.86, detail: [-0.2, 0.12] } as const;
/** Detail in skin that is darker than this is mostly noise. */
const NOISY = 0.12;
/** How far down its swatch a leg is plain. One row of that alone would make streaks. */
const SHIN = { at: 0.84, reach: 0.04 };

/** Drawn taut from the painted ankle to where the foot comes out of the old hem. Tights give all of its outline. */
const footOutline = ({ side }: Collar, closeUp: CloseUp, toCloth: Float32Array, wearer: Wearer): Mask => {
  const { box, cm, shoes, skin, cloth, below, claim } = closeUp;
  const isSnug = wearer.figure.legs[side].instep?.isSnug;
  // Their colour bleeds into the edge of the shoe.
  const tights = cloth.map((odds, at) => odds + (isSnug ? shoes[at] * clamp(2 - toCloth[at] / 1.5) : 0));
  const corners = maskFrom(box, (at, x, y) => {
    if (below[at] < 0) {
      const { left, right } = shinAt(side, box.top + y + 0.5, wearer);
      if (box.left + x + 0.5 > left.x && box.left + x + 0.5 < right.x) return 1;
    }
    if (claim[at] <= 0) return 0;
    if (isSnug && below[at] > ANKLE_BONE && tights[at] > 0.5) return 1;
    return Math.abs(toCloth[at] / cm - PAST_HEM.shade) < 0.7 ? skin[at] : 0;
  });
  const hull = boxBlur(hullOf(corners), 1).data;
  return maskFrom(box, (at) =>
    smoothStep(0.15, 0.85, Math.max(hull[at] * (tights[at] + skin[at]), clamp(claim[at] + 1) * skin[at])),
  );
};

/** Paints a leg on into its open shoe, with the detail of any skin that shows there, so that neither tone nor outline has a step. */
export const bareInstep = (collar: Collar, wearer: Wearer): Mend => {
  const closeUp = closeUpOf(collar, wearer);
  const { box, cm, view, shoes, skin, cloth, below } = closeUp;
  const [toShoe, toCloth] = [shoes, cloth].map((data) => distanceOutside({ ...box, data }).data);
  const outline = footOutline(collar, closeUp, toCloth, wearer);
  const rounded = boxBlur(depthInside(outline), 2);
  const [depths, radii] = [rounded.data, evenly(box.height, (_, y) => largestOf(rowOf(rounded, y)))];
  const lit = maskFrom(
    box,
    (at) => smoothStep(0.7, 0.95, skin[at]) * smoothStep(0, 2 * PAST_HEM.shade * cm, toCloth[at]),
  );
  const lights = luminanceOf(view);
  const usual = shareOf(lit, lights) || 0;
  const around = meanAround(lit, (at) => lights.data[at] - usual, 2 * cm);
  const sheerness = smoothStep(...SHEER, (255 * usual) / luminance(...footColour(collar.side, wearer)));
  const [raster, swatch] = [createRaster(box), wearer.skin.legs[collar.side]];
  outline.data.forEach((cover, at) => {
    if (!cover) return;
    const toRight = clamp(depths[at - 1] - depths[at + 1] || 0, -1, 1);
    const u = 0.5 + 0.42 * toRight * clamp(1 - depths[at] / (radii[Math.floor(at / box.width)] || 1));
    const v = SHIN.at + SHIN.reach * noise((0.5 * (at % box.width)) / cm, 0.3 * below[at]);
    const detail = 1 + lit.data[at] * clamp((lights.data[at] - usual - around[at]) / (usual + NOISY), ...LIGHT.detail);
    const inShade = lerp(1, LIGHT.inShade, sheerness * smoothStep(-2, 8, below[at]));
    const light = detail * inShade * lerp(LIGHT.byShoe, 1, smoothStep(-cm, 2.5 * cm, toShoe[at]));
    const painted = Math.max(sheerness, smoothStep(PAST_HEM.real, PAST_HEM.shade, toCloth[at] / cm));
    const colour = litSkin(colourAt(swatch, { x: u * swatch.width, y: v * swatch.height }), light);
    paintPixel(raster, at, colour, cover * painted * smoothStep(...FADE, below[at]));
  });
  return { collar, patch: layerAt(box, raster), cutAt: () => 0 };
};
