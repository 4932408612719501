import { outward, scale, type Side } from "../../../geometry/point";
import { evenly, lerp } from "../../../geometry/scalar";
import { meanColour } from "../../../image/colour";
import { pixelCentre } from "../../../image/mask";
import { createRaster, paintPixel, type Raster, type Rgb } from "../../../image/raster";
import { type Arm, restsOnHip } from "../figure";
import type { Lighting } from "../light/lighting";
import { handFlesh } from "./flesh";
import { skinColour } from "./skinColour";
import { ARM_REACH, HAND } from "./skinShapes";

/** The colour of an arm's swatch at a share of its length. */
export const toneAcross = (skin: Raster, t: number): Rgb =>
  meanColour(
    skin,
    evenly(9, (u) => ({ x: lerp(0.2, 0.8, u) * skin.width, y: (t / ARM_REACH) * skin.height })),
  );

/** The modelled hand, in the colour that its arm ends in. */
export const tintHand = (arm: Arm, side: Side, skin: Raster, lighting: Lighting): Raster => {
  const atEase = side === "left" ? "handCurled" : "handLoose";
  const fleshAt = handFlesh(arm.pocket ? "handInPocket" : restsOnHip(arm, side) ? "handResting" : atEase, side);
  const tone = toneAcross(skin, 0.96);
  const hand = createRaster(HAND);
  for (let index = 0; index < hand.width * hand.height; index++) {
    const at = pixelCentre(hand, index);
    const flesh = fleshAt(((2 * at.x) / hand.width - 1) * outward(side), at.y / hand.height);
    paintPixel(hand, index, skinColour(tone, lighting, flesh, scale(at, 1 / HAND.unit)), flesh.cover);
  }
  return hand;
};
