import sharp from "sharp";
import { clipBox, scaleSize } from "../geometry/box";
import { clamp } from "../geometry/scalar";
import { type Raster, toRaster } from "../image/raster";
import type { LookRequest } from "../types";
import { openBodyPhoto } from "./body/analyseBody";
import { type Body, unpackBody } from "./body/body";

/** The analysed body with its photo at the size being rendered. */
export type Scene = Body & {
  /** The look's crop of the body photo, in the picture's pixels. */
  photo: Raster;
  /** The picture's pixels to each pixel of a standard look, in which the figure and its parts are given. */
  zoom: number;
  /** How wide an edge is in this photo, in a standard look's pixels. */
  softness: number;
};

/** A scene whose photo is still being decoded. */
export type Stage = Omit<Scene, "photo"> & { photo: Promise<Raster> };

const ZOOM = { standard: 1, refined: 2 };
/** In its own pixels, the width of a sharp edge in a photo. */
const EDGE_WIDTH = 1.4;

export const setStage = async ({ bodyPhoto, bodyAnalysis, quality }: LookRequest): Promise<Stage> => {
  const body = unpackBody(bodyAnalysis);
  const { width, height } = await sharp(bodyPhoto).metadata();
  const [left, cropWidth] = [body.crop.left, body.crop.width].map((share) => Math.round(share * width));
  const [top, cropHeight] = [body.crop.top, body.crop.height].map((share) => Math.round(share * height));
  const crop = clipBox({ left, top, width: cropWidth, height: cropHeight }, { width, height });
  const zoom = ZOOM[quality];
  const photo = toRaster(
    openBodyPhoto(bodyPhoto)
      .extract(crop)
      .resize({ ...scaleSize(body.emptyView, zoom), fit: "fill" }),
  );
  return {
    ...body,
    photo,
    zoom,
    softness: EDGE_WIDTH * clamp(body.emptyView.height / crop.height, 1 / zoom + body.lighting.blur, 2),
  };
};
