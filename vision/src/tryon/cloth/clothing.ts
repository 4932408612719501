import type { GarmentFacts } from "@penderie/core";
import sharp from "sharp";
import type { Anatomy } from "../../anatomy/anatomy";
import { scaleSize, type Size } from "../../geometry/box";
import { bothSides, type Sides, SIDES } from "../../geometry/point";
import { lerp } from "../../geometry/scalar";
import { boxBlur } from "../../image/blur";
import { above, alphaOf, type Mask } from "../../image/mask";
import { type Raster, type Rgb, toRaster } from "../../image/raster";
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
  collar: Texture | null;
  tipping?: Rgb;
  fur?: Texture;
  hasLowPrint: boolean;
};

/** Texture pixels to each picture pixel: enough that resampling twice does not blur a print, unless the photo is blurred too. */
const OVERSAMPLING = { crisp: 1.12, blurred: 0.55 };
/** In units: about how wide fur is worn. */
const FUR_WIDTH = 0.26;

export const unfold = async (
  { id, facts }: { id: string; facts: GarmentFacts },
  { anatomy, cloth, sleeves, collar, tipping, fur, hasLowPrint }: Pressed,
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
  const sound = above(silhouette, 0.97);
  return {
    id,
    facts,
    anatomy,
    size: { width, height },
    silhouette,
    bolt: { raster: spreadOpaque(raster, sound), density },
    sleeves: sleeves && bothSides((side) => ({ raster: spread[SIDES.indexOf(side)], density: 1 })),
    collar: collar && { raster: await unroll(collar), density: 1 },
    tipping,
    fur: fur && {
      raster: await toRaster(sharp(fur).resize(Math.round(FUR_WIDTH * figure.unit * scene.zoom))),
      density: 1,
    },
    hasLowPrint,
  };
};
