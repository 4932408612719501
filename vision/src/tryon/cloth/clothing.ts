import type { GarmentFacts } from "@penderie/core";
import sharp from "sharp";
import type { Anatomy, UpperAnatomy } from "../../anatomy/anatomy";
import { scaleSize, type Size } from "../../geometry/box";
import { smoothStep } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { shrink } from "../../image/distance";
import { alphaOf, isInside, type Mask, resizeMask } from "../../image/mask";
import { copyRaster, toRaster } from "../../image/raster";
import { spreadColour } from "../../image/spread";
import type { Texture } from "../draw/panel";
import type { Scene } from "../scene";
import { where, without } from "../../image/area";
import { hemRange } from "./hem";

/** A piece that is draped on the body. Its geometry is in the sticker's pixels. */
export type Clothing<Shape extends Anatomy = Anatomy> = {
  id: string;
  facts: GarmentFacts;
  anatomy: Shape;
  size: Size;
  /** Stretches over the sticker. */
  silhouette: Mask;
  /** `whole` is the sticker, `front` leaves out the inside of its back, and `bolt` is opaque cloth without an edge. */
  textures: Record<"whole" | "front" | "bolt", Texture>;
};

/** Texture pixels to each picture pixel: enough that resampling twice does not blur a print. */
const OVERSAMPLING = 1.25;
/** In the sticker's pixels: how deep its background's colour may have seeped into the edge. */
const SEEPAGE = 1.5;

export const coveredBy = (mask: Mask, size: Size): ((x: number, y: number) => boolean) => {
  const holds = isInside(mask);
  return (x, y) => holds((x * mask.width) / size.width, (y * mask.height) / size.height);
};

export const unfold = async (
  piece: { id: string; facts: GarmentFacts; sticker: Uint8Array },
  anatomy: Anatomy,
  scene: Scene,
): Promise<Clothing> => {
  const { figure } = scene;
  const { width, height } = await sharp(piece.sticker).metadata();
  const top = anatomy.shape === "upper" ? figure.neck.base.left.y : figure.levels.waist;
  const density = (OVERSAMPLING * scene.zoom * (hemRange(figure, piece.facts)[1] - top)) / Math.max(height, width / 2);
  const raster = await toRaster(sharp(piece.sticker).resize({ ...scaleSize({ width, height }, density), fit: "fill" }));

  const silhouette = alphaOf(raster);
  const bolt = spreadColour(raster, shrink(silhouette, Math.max(1, SEEPAGE * density)));
  const cutTo = (mask: Mask): Texture => {
    const cut = copyRaster(bolt);
    for (let index = 0; index < mask.data.length; index++) {
      // A yoke reaches above the sticker, where the top row would repeat.
      cut.data[index * 4 + 3] = index < mask.width ? 0 : 255 * smoothStep(0.25, 0.85, mask.data[index]);
    }
    return { raster: cut, density };
  };
  for (let at = 3; at < bolt.data.length; at += 4) bolt.data[at] = 255;
  const whole = cutTo(silhouette);
  const cutFront = ({ insideMask, armpit }: UpperAnatomy): Texture => {
    // Only an outer may stay open below the armpits: under a shirt there is nothing to show.
    const lowest = piece.facts.category === "outer" ? Infinity : middleOf(armpit).y * density;
    return cutTo(
      without(
        silhouette,
        where(resizeMask(insideMask, raster), (_x, y) => Number(y < lowest)),
      ),
    );
  };
  const front = anatomy.shape === "upper" ? cutFront(anatomy) : whole;
  return {
    id: piece.id,
    facts: piece.facts,
    anatomy,
    size: { width, height },
    silhouette,
    textures: { whole, front, bolt: { raster: bolt, density } },
  };
};
