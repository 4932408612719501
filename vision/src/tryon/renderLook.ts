import type { GarmentFacts } from "@penderie/core";
import { encode, toSharp } from "../image/raster";
import type { Look, LookPiece, LookRequest } from "../types";
import { unpackGarment } from "./analyseGarment";
import type { Figure } from "./body/figure";
import { type Clothing, unfold } from "./cloth/clothing";
import { dress, isSnowsuit, setSleeves, type Worn } from "./cloth/dress";
import { fitFor, fixReasonsFor } from "./cloth/fit";
import { coversHips } from "./cloth/hem";
import type { Extra, Extras } from "./extras/extras";
import { putOnExtras } from "./extras/putOnExtras";
import { hasNewShoes } from "./extras/shoes/wearable";
import { paintLook } from "./paintLook";
import { type Scene, setStage, type Stage } from "./scene";
import { withHandsInPockets } from "./wearer/arms/pockets";
import { inNewShoes } from "./wearer/legs/newFooting";
import { withKneesApart } from "./wearer/legs/partKnees";

const THUMBNAIL_HEIGHT = 600;

const outfitOf = ({ pieces }: LookRequest): GarmentFacts[] => pieces.map(({ facts }) => facts);

/** One garment of each category is draped. All else is put on or set beside the figure, as is what a snowsuit would hide. */
const sortPieces = (pieces: LookPiece[], stage: Stage): { clothing: Promise<Clothing>[]; extras: Extra[] } => {
  const clothing: Promise<Clothing>[] = [];
  const extras: Extra[] = [];
  const analyses = pieces.map(({ analysis }) => unpackGarment(analysis));
  const hasSuit = analyses.some((each, at) => "anatomy" in each && isSnowsuit({ ...each, facts: pieces[at].facts }));
  for (const [at, piece] of pieces.entries()) {
    const [analysis, isHidden] = [analyses[at], hasSuit && piece.facts.category === "bottom"];
    const isFirst = pieces.find(({ facts }) => facts.category === piece.facts.category) === piece;
    if ("anatomy" in analysis && isFirst && !isHidden) clothing.push(unfold(piece, analysis, stage));
    else extras.push({ ...piece, ...("view" in analysis ? analysis : { view: "front" }) });
  }
  return { clothing, extras };
};

/** Lays the outfit on the figure without drawing it. */
export const drapeLook = async (request: LookRequest): Promise<{ scene: Scene; worn: Worn[]; extras: Extras }> => {
  const asPhotographed = await setStage(request);
  const { clothing, extras } = sortPieces(request.pieces, asPhotographed);
  const hasNewHem = request.pieces.some(({ facts }) => coversHips(facts.category));
  const isShodAnew = hasNewShoes(extras) || !asPhotographed.footwear;
  const stage = isShodAnew && hasNewHem ? inNewShoes(asPhotographed) : asPhotographed;
  const outfit = outfitOf(request);
  const putOn = (unfolded: Clothing[]): { figure: Figure; worn: Worn[] } => {
    const hasLowPrint = unfolded.some((piece) => piece.hasLowPrint);
    const fit = fitFor(outfit, request.fix, hasLowPrint);
    const standing = withKneesApart(stage.figure, unfolded, fit);
    const hung = dress(standing, unfolded, fit);
    const figure = withHandsInPockets(standing, hung, outfit) ?? standing;
    return { figure, worn: setSleeves(hung, figure) };
  };
  const [photo, { figure, worn }] = await Promise.all([stage.photo, Promise.all(clothing).then(putOn)]);
  const scene = { ...stage, figure, photo };
  return { scene, worn, extras: await putOnExtras(extras, worn, scene) };
};

export const renderLook = async (request: LookRequest): Promise<Look> => {
  const { scene, worn, extras } = await drapeLook(request);
  const look = await paintLook(worn, extras, scene);
  const [picture, thumbnail] = await Promise.all([
    encode(toSharp(look).removeAlpha().jpeg({ quality: 92, chromaSubsampling: "4:4:4" })),
    encode(toSharp(look).removeAlpha().resize({ height: THUMBNAIL_HEIGHT }).jpeg({ quality: 82 })),
  ]);
  return { picture, thumbnail, besideIds: extras.besideIds, fixReasons: fixReasonsFor(outfitOf(request)) };
};
