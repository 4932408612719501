import { clipBox, scaleBox, squareAround, wholeOf } from "../geometry/box";
import { distance } from "../geometry/point";
import { bell, clamp, largestOf, smoothStep } from "../geometry/scalar";
import { within, without } from "../image/area";
import { blur, boxBlur } from "../image/blur";
import { depthInside } from "../image/distance";
import { above, luminanceOf, type Mask, maskFrom, pixelCentre } from "../image/mask";
import { cropRaster, type Raster, resizeRaster } from "../image/raster";
import { type Board, findDonors, sourcesOf } from "./donors";
import { CELL, fitGraft, type Graft, layGraft } from "./graft";

/** In cells: how far a graft reaches from its spot, and how wide a spot is. */
const [REACH, SPOT] = [22, 3];
/** The most spots that are tried, and in levels the least flaw of one and the least gain of a graft. */
const [ROUNDS, LEAST] = [12, { flaw: 2.5, gain: 130 }];
/** A spot that has had a graft loses this share of its claim to another. */
const SERVED = 0.4;
/** Doubt is a flaw beyond the photo's `grain` and a share of the `texture` that was laid over it, up to `most` levels. */
const DOUBT = { grain: 4, texture: 0.6, most: 18 };
/** In cells: a guess is good this near the rim. */
const SHALLOW = 4;
/** A mark has so many `times` the contrast of its `ground`. It is cut short if this `share` of the cells `near` it is made up. */
const MARK = { times: 2.5, ground: 9, share: 0.4, near: 4 };
/** In levels: what is made up is a worse donor than the photo by this much. */
const SECOND_HAND = 3;

type Stakes = Pick<Board, "seen" | "worth" | "striking"> & Record<"hole" | "doubt", Mask>;

/** Fog where the guess was in doubt, and marks that the hole cuts short, such as half a logo. A bystander is no mark. */
const flawsOf = (contrast: Mask, { hole, doubt, seen, striking }: Stakes): Mask => {
  const roots = maskFrom(contrast, (index) => Math.sqrt(contrast.data[index]));
  const [ground, near, depth] = [blur(roots, MARK.ground), blur(within(hole, seen), MARK.near), depthInside(hole)];
  return maskFrom(hole, (index) => {
    const fog = doubt.data[index] * smoothStep(0, SHALLOW, depth.data[index]) - DOUBT.texture * contrast.data[index];
    const mark = (contrast.data[index] - MARK.times * ground.data[index] ** 2) * clamp(near.data[index] / MARK.share);
    return clamp(Math.max(fog - DOUBT.grain, striking.data[index] ? 0 : mark), 0, DOUBT.most);
  });
};

const boardOf = async (picture: Raster, stakes: Stakes): Promise<Board> => {
  const { hole, seen, worth, striking } = stakes;
  const cells = await resizeRaster(cropRaster(picture, scaleBox(wholeOf(hole), CELL)), hole);
  const light = luminanceOf(cells);
  const soft = boxBlur(light, 1).data;
  const details = maskFrom(light, (index) => 255 * Math.abs(light.data[index] - soft[index]));
  const blurred = boxBlur(details, 1).data;
  const contrast = maskFrom(light, (index) => Math.max(0, blurred[index]));
  return {
    cells,
    contrast,
    seen,
    flaw: flawsOf(contrast, stakes),
    worth: maskFrom(hole, (index) => (hole.data[index] > 0.5 ? 0 : worth.data[index])),
    striking: maskFrom(hole, (index) => striking.data[index] + SECOND_HAND * hole.data[index]),
  };
};

/**
 * Covers the worst places of a painted hole with large, sharp pieces from elsewhere in the picture, which is changed in
 * place. The masks are in cells. Returns those outside the hole that were covered too.
 */
export const coverSmears = async (picture: Raster, stakes: Stakes): Promise<Mask> => {
  const board = await boardOf(picture, stakes);
  const claims = maskFrom(board.seen, (index) => board.seen.data[index]);
  for (let round = 0; round < ROUNDS; round++) {
    const needs = blur(within(board.flaw, claims), SPOT).data;
    const need = largestOf(needs);
    if (need < LEAST.flaw) break;
    const spot = pixelCentre(claims, needs.indexOf(need));
    const box = clipBox(squareAround(spot, 2 * REACH), claims);
    const best = findDonors(spot, box, board).reduce<Graft | null>(
      (rival, donor) => fitGraft(donor, box, board, rival?.gain ?? LEAST.gain) ?? rival,
      null,
    );
    if (best) layGraft(best, picture, board);
    for (const index of sourcesOf(box, claims))
      claims.data[index] *= 1 - (best ? SERVED : 1) * bell(distance(pixelCentre(claims, index), spot), 0, 2 * SPOT);
  }
  return without(above(without(stakes.worth, board.worth), 0), stakes.hole);
};
