import sharp from "sharp";
import { wholeOf } from "../../geometry/box";
import { bothSides, type Sides } from "../../geometry/point";
import { cropRaster, type Raster, resizeRaster, toRaster } from "../../image/raster";
import type { Models } from "../../models/runtime";
import { checkBodyPhoto } from "../../person/checkBodyPhoto";
import { findPerson } from "../../person/findPerson";
import type { Person } from "../../person/person";
import { layerAt, paintOver } from "../draw/layer";
import { mendFootwear } from "../extras/shoes/mend/footwear";
import { withWholePhone } from "./arms/phone";
import { judgeHands } from "./arms/wholeHands";
import { findPeople } from "./background/bystanders";
import { findCompanions, withoutCompanions } from "./background/companions";
import { paintOutPerson } from "./background/emptyView";
import { type Body, packBody } from "./body";
import { guessPhysique, type Physique } from "./brawn";
import { type Framed, framePerson } from "./frame";
import { combHair } from "./head/hair";
import { drawHiddenHair } from "./head/hiddenHair";
import { traceJaw } from "./head/traceJaw";
import { belowHemShade } from "./legs/hemShade";
import { readLighting } from "./light/lighting";
import { judgeSun } from "./light/sunlit";
import { measureFigure } from "./measureFigure";
import { sweepScraps } from "./scraps";
import { paintSkin } from "./skin/skinTextures";
import { seenTone } from "./skin/skinTone";

/** In pixels: more would not sharpen the masks of a standard look. */
const ANALYSIS_SIDE = 2048;

export const openBodyPhoto = (photo: Uint8Array): ReturnType<typeof sharp> =>
  sharp(photo).flatten({ background: "#F2F0E8" });

type Reading = Omit<Body, "crop" | "footwear" | "leftovers" | "emptyView">;

type Verdicts = Physique & { wholeHands: Sides<number>; sun: number };

/** All of a body that needs no model. `view` is the look's crop of the photo. */
const readBody = (view: Raster, framed: Framed, { wholeHands, sun, brawn, hairiness }: Verdicts): Reading => {
  const tone = seenTone(view, framed);
  const subject = { ...framed, brawn, jaw: traceJaw(view, framed) };
  const parts = sweepScraps(view, subject, tone);
  const measured = measureFigure({ ...subject, parts }, wholeHands);
  const figure = { ...measured, legs: bothSides((side) => belowHemShade(view, parts, tone, measured.legs[side])) };
  const lighting = readLighting(view, figure, parts, sun);
  return {
    figure,
    parts: { ...parts, hair: combHair(view, parts, figure) },
    lighting,
    skin: paintSkin(view, { figure, parts, lighting }, tone, hairiness),
  };
};

const describeBody = async (models: Models, photo: Raster, person: Person): Promise<Body> => {
  const found = withWholePhone(framePerson(person, photo));
  const { crop, size } = found;
  const view = await resizeRaster(cropRaster(photo, crop), size);
  const people = await findPeople(models, view);
  const companions = findCompanions(people, found);
  const framed = withoutCompanions(found, companions);
  const body = readBody(view, framed, {
    wholeHands: await judgeHands(models, view, framed),
    sun: await judgeSun(models, view),
    ...(await guessPhysique(models, view, framed)),
  });
  const { emptyView, leftovers } = await paintOutPerson(view, { ...framed, parts: body.parts }, people, companions);
  paintOver(layerAt(wholeOf(emptyView), emptyView), drawHiddenHair(view, body.figure, body.parts));
  return {
    crop: {
      left: crop.left / photo.width,
      top: crop.top / photo.height,
      width: crop.width / photo.width,
      height: crop.height / photo.height,
    },
    ...body,
    footwear: mendFootwear({ ...body, photo: view }),
    leftovers,
    emptyView,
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
