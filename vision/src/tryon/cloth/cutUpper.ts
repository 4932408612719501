import type { UpperAnatomy } from "../../anatomy/anatomy";
import { clipBox, wholeOf } from "../../geometry/box";
import { SIDES } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { type Profile, profileAt } from "../../geometry/series";
import { middleOf, widthOf } from "../../geometry/strip";
import { resizeMask } from "../../image/mask";
import { copyRaster, cropRaster, type Raster } from "../../image/raster";
import type { Texture } from "../draw/panel";
import type { Clothing } from "./clothing";

/** Along the shoulders, sides and hem the wearer gives the outline, so no dip or hole of the sticker's may show there. In place. */
const fillEdges = (
  { data, width, height }: Raster,
  { anatomy: { neck, shoulder, armpit, hem }, facts, sleeves, bolt: { density } }: Clothing<UpperAnatomy>,
): void => {
  const [top, chest, bottom] = [shoulder, armpit, hem].map((span) => middleOf(span).y);
  const aboveHem = lerp(chest, bottom, 0.85);
  // The fronts of an outer may be cut away at the hem. Any other hem is filled right across.
  const rows = facts.category === "outer" ? Math.min(height, density * aboveHem) : height;
  for (const side of SIDES) {
    const reach: Profile = [
      [top, lerp(neck[side].x, shoulder[side].x, 0.3)],
      [chest, lerp(armpit[side].x, middleOf(armpit).x, 0.2)],
      [aboveHem, lerp(armpit[side].x, middleOf(hem).x, 0.2)],
      [lerp(aboveHem, bottom, 0.3), middleOf(hem).x],
    ];
    const start = sleeves ? neck[side].y : armpit[side].y + 0.1 * widthOf(armpit);
    for (let y = Math.max(1, Math.ceil(density * start)); y < rows; y++) {
      const edge = clamp(Math.round(density * profileAt(reach, y / density)), 0, width);
      const [from, to] = side === "left" ? [0, edge] : [edge, width];
      for (let x = from; x < to; x++) data[(y * width + x) * 4 + 3] = 255;
    }
  }
};

/** The cloth cut to the sticker's outline: `whole` above the armpits, and as its `front`, without the inside of its back. */
export const cutUpper = (piece: Clothing<UpperAnatomy>): Record<"whole" | "front", Texture> => {
  const { anatomy, facts, silhouette, bolt } = piece;
  const { density } = bolt;
  const front = copyRaster(bolt.raster);
  for (let index = 0; index < silhouette.data.length; index++) {
    // A yoke reaches above the sticker, where the top row would repeat.
    const cover = index < front.width ? 0 : silhouette.data[index];
    if (cover < 1) front.data[index * 4 + 3] = 255 * smoothStep(0.2, 0.9, cover);
  }
  const whole = cropRaster(front, clipBox({ ...wholeOf(front), height: density * middleOf(anatomy.armpit).y }, front));
  // Only an outer may stay open below the throat: under a shirt there is nothing to show.
  const rows =
    facts.category === "outer"
      ? front.height
      : clamp(
          Math.round(Math.min(middleOf(anatomy.armpit).y, anatomy.throat.y + 0.03 * widthOf(anatomy.armpit)) * density),
          1,
          front.height,
        );
  const { insideMask } = anatomy;
  const inside = resizeMask(
    insideMask,
    { width: front.width, height: rows },
    { ...wholeOf(insideMask), height: (insideMask.height * rows) / front.height },
  );
  for (let index = 0; index < inside.data.length; index++) {
    if (inside.data[index] > 0.15) front.data[index * 4 + 3] *= smoothStep(0.75, 0.15, inside.data[index]);
  }
  fillEdges(front, piece);
  return { whole: { raster: whole, density }, front: { raster: front, density } };
};
