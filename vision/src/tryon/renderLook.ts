import sharp from "sharp";
import { clipBox, scaleSize } from "../geometry/box";
import { clamp } from "../geometry/scalar";
import { encode, toRaster, toSharp } from "../image/raster";
import type { Look, LookPiece, LookRequest } from "../types";
import { unpackGarment } from "./analyseGarment";
import { openBodyPhoto } from "./body/analyseBody";
import { unpackBody } from "./body/body";
import { type Clothing, unfold } from "./cloth/clothing";
import { dress } from "./cloth/dress";
import { fitFor, fixReasonsFor } from "./cloth/fit";
import type { Extra } from "./extras/extras";
import { putOnExtras } from "./extras/putOnExtras";
import { paintLook } from "./paintLook";
import type { Scene } from "./scene";

const ZOOM = { standard: 1, refined: 2 };
const THUMBNAIL_HEIGHT = 600;
/** In its own pixels, the width of a sharp edge in a photo. */
const EDGE_WIDTH = 1.4;

const setScene = async ({ bodyPhoto, bodyAnalysis, quality }: LookRequest): Promise<Scene> => {
  const body = unpackBody(bodyAnalysis);
  const { width, height } = await sharp(bodyPhoto).metadata();
  const [left, cropWidth] = [body.crop.left, body.crop.width].map((share) => Math.round(share * width));
  const [top, cropHeight] = [body.crop.top, body.crop.height].map((share) => Math.round(share * height));
  const crop = clipBox({ left, top, width: cropWidth, height: cropHeight }, { width, height });
  const zoom = ZOOM[quality];
  const photo = await toRaster(
    openBodyPhoto(bodyPhoto)
      .extract(crop)
      .resize({ ...scaleSize(body.emptyView, zoom), fit: "fill" }),
  );
  return { ...body, photo, zoom, softness: EDGE_WIDTH * clamp(body.emptyView.height / crop.height, 1 / zoom, 2) };
};

/** One garment of each category is draped. All else, a second top included, is put on or set beside the figure. */
const sortPieces = (pieces: LookPiece[], scene: Scene): { clothing: Promise<Clothing>[]; extras: Extra[] } => {
  const clothing: Promise<Clothing>[] = [];
  const extras: Extra[] = [];
  for (const piece of pieces) {
    const analysis = unpackGarment(piece.analysis);
    const isFirst = pieces.find(({ facts }) => facts.category === piece.facts.category) === piece;
    if ("anatomy" in analysis && isFirst) clothing.push(unfold(piece, analysis.anatomy, scene));
    else extras.push({ ...piece, view: "view" in analysis ? analysis.view : "front" });
  }
  return { clothing, extras };
};

export const renderLook = async (request: LookRequest): Promise<Look> => {
  const scene = await setScene(request);
  const outfit = request.pieces.map(({ facts }) => facts);
  const pieces = sortPieces(request.pieces, scene);
  const worn = dress(scene.figure, await Promise.all(pieces.clothing), fitFor(outfit, request.fix));
  const extras = await putOnExtras(pieces.extras, worn, scene);
  const look = await paintLook(worn, extras, scene);
  const [picture, thumbnail] = await Promise.all([
    encode(toSharp(look).removeAlpha().jpeg({ quality: 92, chromaSubsampling: "4:4:4" })),
    encode(toSharp(look).removeAlpha().resize({ height: THUMBNAIL_HEIGHT }).jpeg({ quality: 82 })),
  ]);
  return { picture, thumbnail, besideIds: extras.besideIds, fixReasons: fixReasonsFor(outfit) };
};
