import sharp from "sharp";
import { cropRaster, type Raster, resizeRaster, toRaster } from "../../image/raster";
import type { Models } from "../../models/runtime";
import { checkBodyPhoto } from "../../person/checkBodyPhoto";
import { findPerson } from "../../person/findPerson";
import type { Person } from "../../person/person";
import { type Body, packBody } from "./body";
import { paintOutPerson } from "./emptyView";
import { framePerson } from "./frame";
import { combHair } from "./hair";
import { readLighting } from "./lighting";
import { measureFigure } from "./measureFigure";
import { sweepScraps } from "./scraps";
import { paintSkin } from "./skinTextures";
import { withStraps } from "./straps";
import { judgeHands } from "./wholeHands";

/** In pixels: more would not sharpen the masks of a standard look. */
const ANALYSIS_SIDE = 2048;

export const openBodyPhoto = (photo: Uint8Array): ReturnType<typeof sharp> =>
  sharp(photo).flatten({ background: "#F2F0E8" });

const describeBody = async (models: Models, photo: Raster, person: Person): Promise<Body> => {
  const framed = framePerson(person, photo);
  const { crop } = framed;
  const view = await resizeRaster(cropRaster(photo, crop), framed.size);
  const parts = withStraps(view, sweepScraps(view, framed), framed.unit);
  const figure = measureFigure({ ...framed, parts }, await judgeHands(models, view, framed));
  const lighting = readLighting(view, figure, parts);
  return {
    crop: {
      left: crop.left / photo.width,
      top: crop.top / photo.height,
      width: crop.width / photo.width,
      height: crop.height / photo.height,
    },
    figure,
    parts: { ...parts, hair: combHair(view, parts, figure.unit) },
    lighting,
    skin: paintSkin(view, figure, parts, lighting),
    emptyView: await paintOutPerson(view, figure, parts),
  };
};

export const analyseBody = async (models: Models, bytes: Uint8Array): Promise<Uint8Array> => {
  const photo = await toRaster(
    openBodyPhoto(bytes).resize(ANALYSIS_SIDE, ANALYSIS_SIDE, { fit: "inside", withoutEnlargement: true }),
  );
  const person = await findPerson(models, photo);
  checkBodyPhoto(person, photo);
  return packBody(await describeBody(models, photo, person));
};
