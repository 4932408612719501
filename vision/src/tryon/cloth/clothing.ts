import type { GarmentFacts } from "@penderie/core";
import sharp from "sharp";
import type { Anatomy, UpperAnatomy } from "../../anatomy/anatomy";
import { scaleSize, type Size, wholeOf } from "../../geometry/box";
import { between, bothSides, type Sides, SIDES } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { middleOf, widthOf } from "../../geometry/strip";
import { boxBlur } from "../../image/blur";
import { alphaOf, type Mask, maskFrom, resizeMask } from "../../image/mask";
import { copyRaster, type Raster, toRaster } from "../../image/raster";
import { spreadOpaque } from "../../image/spread";
import type { Texture } from "../draw/panel";
import type { Pressed } from "../press/press";
import type { Scene } from "../scene";
import { hemRange } from "./hem";

/** A piece that is draped on the body. Its geometry is in the sticker's pixels. */
export type Clothing<Shape extends Anatomy = Anatomy> = {
  id: string;
  facts: GarmentFacts;
  anatomy: Shape;
  size: Size;
  /** Stretches over the sticker. */
  silhouette: Mask;
  /** The sticker as opaque cloth, its colours carried on past its edge. */
  bolt: Texture;
  sleeves: Sides<Texture> | null;
};

/** Texture pixels to each picture pixel: enough that resampling twice does not blur a print, unless the photo is blurred too. */
const OVERSAMPLING = { crisp: 1.12, blurred: 0.55 };

export const unfold = async (
  { id, facts }: { id: string; facts: GarmentFacts },
  { anatomy, cloth, sleeves }: Pressed,
  scene: Pick<Scene, "figure" | "lighting" | "zoom">,
): Promise<Clothing> => {
  const { figure } = scene;
  const { width, height } = await sharp(cloth).metadata();
  const top = anatomy.shape === "upper" ? figure.neck.base.left.y : figure.levels.waist;
  const density =
    (lerp(OVERSAMPLING.crisp, OVERSAMPLING.blurred, scene.lighting.blur) *
      scene.zoom *
      (hemRange(figure, facts)[1] - top)) /
    Math.max(height, width / 2);
  const unroll = async (picture: Uint8Array): Promise<Raster> =>
    toRaster(sharp(picture).resize({ ...scaleSize(await sharp(picture).metadata(), density), fit: "fill" }));
  const [raster, ...spread] = await Promise.all([cloth, ...(sleeves ? [sleeves.left, sleeves.right] : [])].map(unroll));
  const silhouette = boxBlur(alphaOf(raster), 1);
  // The background's colour has seeped into the very edge.
  const sound = maskFrom(silhouette, (index) => Number(silhouette.data[index] > 0.97));
  return {
    id,
    facts,
    anatomy,
    size: { width, height },
    silhouette,
    bolt: { raster: spreadOpaque(raster, sound), density },
    sleeves: sleeves && bothSides((side) => ({ raster: spread[SIDES.indexOf(side)], density: 1 })),
  };
};

/** Along the shoulders and sides the wearer gives the outline, so no dip or hole of the sticker's may show there. In place. */
const fillEdges = (
  { data, width, height }: Raster,
  { neck, shoulder, armpit, hem }: UpperAnatomy,
  density: number,
): void => {
  const [top, chest] = [middleOf(shoulder).y, middleOf(armpit).y];
  const rows = Math.min(height, density * lerp(chest, middleOf(hem).y, 0.6));
  for (const side of SIDES) {
    const [onShoulder, onChest] = [
      between(neck[side], shoulder[side], 0.3),
      between(armpit[side], middleOf(armpit), 0.2),
    ];
    for (let y = Math.max(1, Math.ceil(density * neck[side].y)); y < rows; y++) {
      const edge = clamp(
        Math.round(density * lerp(onShoulder.x, onChest.x, smoothStep(top, chest, y / density))),
        0,
        width,
      );
      const [from, to] = side === "left" ? [0, edge] : [edge, width];
      for (let x = from; x < to; x++) data[(y * width + x) * 4 + 3] = 255;
    }
  }
};

/** The cloth cut to the sticker's outline: `whole`, and as its `front`, without the inside of its back. */
export const cutUpper = ({
  anatomy,
  facts,
  silhouette,
  bolt,
  sleeves,
}: Clothing<UpperAnatomy>): Record<"whole" | "front", Texture> => {
  const { density } = bolt;
  const whole = copyRaster(bolt.raster);
  for (let index = 0; index < silhouette.data.length; index++) {
    // A yoke reaches above the sticker, where the top row would repeat.
    const cover = index < whole.width ? 0 : silhouette.data[index];
    if (cover < 1) whole.data[index * 4 + 3] = 255 * smoothStep(0.2, 0.9, cover);
  }
  // Only an outer may stay open below the throat: under a shirt there is nothing to show.
  const rows =
    facts.category === "outer"
      ? whole.height
      : clamp(
          Math.round(Math.min(middleOf(anatomy.armpit).y, anatomy.throat.y + 0.03 * widthOf(anatomy.armpit)) * density),
          1,
          whole.height,
        );
  const { insideMask } = anatomy;
  const inside = resizeMask(
    insideMask,
    { width: whole.width, height: rows },
    { ...wholeOf(insideMask), height: (insideMask.height * rows) / whole.height },
  );
  const front = copyRaster(whole);
  for (let index = 0; index < inside.data.length; index++) {
    if (inside.data[index] > 0.15) front.data[index * 4 + 3] *= smoothStep(0.75, 0.15, inside.data[index]);
  }
  if (sleeves) fillEdges(front, anatomy, density);
  return { whole: { raster: whole, density }, front: { raster: front, density } };
};
