import { outward, scale, type Side } from "../../geometry/point";
import { pixelCentre } from "../../image/mask";
import { colourAt, createRaster, type Raster } from "../../image/raster";
import { type Arm, restsOnHip } from "./figure";
import { handFlesh } from "./flesh";
import type { Lighting } from "./lighting";
import { skinColour } from "./skinColour";
import { ARM_REACH, HAND } from "./skinShapes";

/** The modelled hand, in the colour that its arm ends in. */
export const tintHand = (arm: Arm, side: Side, skin: Raster, lighting: Lighting): Raster => {
  const fleshAt = handFlesh(restsOnHip(arm, side) ? "handResting" : side === "left" ? "handCurled" : "handLoose", side);
  const tone = colourAt(skin, { x: skin.width / 2, y: (0.96 / ARM_REACH) * skin.height });
  const hand = createRaster(HAND);
  for (let index = 0; index < hand.width * hand.height; index++) {
    const at = pixelCentre(hand, index);
    const flesh = fleshAt(((2 * at.x) / hand.width - 1) * outward(side), at.y / hand.height);
    if (!flesh.exposure) continue;
    hand.data.set([...skinColour(tone, lighting, flesh, scale(at, 1 / HAND.unit)), 255 * flesh.cover], index * 4);
  }
  return hand;
};
