import { clipBox, padBox, scaleBox } from "../../../geometry/box";
import { speckle } from "../../../geometry/noise";
import { type Point, scale } from "../../../geometry/point";
import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { middleOf } from "../../../geometry/strip";
import type { Area } from "../../../image/area";
import { blur } from "../../../image/blur";
import { distanceOutside } from "../../../image/distance";
import { boundsOf, cropMask, isInside, maskFrom, resizeMask } from "../../../image/mask";
import { createRaster, cropRaster } from "../../../image/raster";
import { topOf } from "../../../image/shapes";
import type { Figure } from "../../body/figure";
import { onThroat } from "../../body/head/hair";
import { growStrands } from "../../body/head/strands";
import { type Layer, mergeLayers, opacityAt } from "../../draw/layer";
import type { Scene } from "../../scene";
import { type Ends, rinseHair, SHOWS_THROUGH } from "./rinseHair";

/** In a standard look's pixels from the old cloth: where the photo's hair fades in, and where drawn strands take root. */
const FADE = { from: 0.5, to: 6 };
const ROOTS = { from: 2.5, to: 8 };
/** In the same pixels: the length of a strand, and how far from the clothes they can show between locks. */
const [LENGTH, BETWEEN_LOCKS] = [14, 32];
/** The share of the roots' pixels that grow a strand. */
const DENSITY = 0.25;

const findEnds = (oldClothes: Area, { figure, parts, photo, zoom }: Scene): Ends<Layer> | null => {
  const [bounds, top] = [boundsOf(parts.hair), Math.min(figure.jaw.brow.y, topOf(oldClothes))];
  if (!bounds || bounds.top + bounds.height < top) return null;
  const around = padBox(bounds, LENGTH);
  const box = clipBox({ ...around, top, height: around.top + around.height - top }, oldClothes);
  const [ownHair, skin, head, glasses, whole] = [parts.hair, parts.skin, parts.head, parts.glasses, parts.whole].map(
    (part) => cropMask(part, box).data,
  );
  const toClothes = distanceOutside(cropMask(oldClothes, box)).data;
  const showing = maskFrom(box, (at, x, y) => {
    if (skin[at] > 0.3) return Number(liesOnShoulder(figure, { x: box.left + x, y: box.top + y }));
    // Cloth that shows between locks was read as hair and then combed out, so it is in no part.
    return Number(toClothes[at] < BETWEEN_LOCKS && whole[at] - skin[at] - head[at] - glasses[at] - ownHair[at] > 0.5);
  });
  const offSkin = maskFrom(box, (at) => (skin[at] > 0.3 && !showing.data[at] ? 0 : ownHair[at]));
  const picture = { ...scaleBox(box, zoom), ...cropRaster(photo, scaleBox(box, zoom)) };
  const [hair, cloth, depth] = [offSkin, showing, blur(distanceOutside(showing), 1.5)].map((mask) =>
    resizeMask(mask, picture),
  );
  return { picture, hair, cloth, depth };
};

/** Hair that ends any higher goes on behind the neck, or hangs free, and is carried on in the empty view. */
const liesOnShoulder = (figure: Figure, { x, y }: Point): boolean => {
  const { neck, shoulderTip, unit } = figure;
  const side = x < middleOf(neck.base).x ? "left" : "right";
  const [inner, outer] = [neck.base[side], shoulderTip[side]];
  const line = lerp(inner.y, outer.y, clamp((x - inner.x) / (outer.x - inner.x)));
  return y > line + 0.01 * unit && onThroat(figure, x, y) < 0.2;
};

const drawTips = ({ picture, hair, depth }: Ends<Layer>, head: Layer, { figure, parts, zoom }: Scene): Layer => {
  const tips = { ...picture, ...createRaster(picture) };
  const solid = maskFrom(hair, (index) => Number(hair.data[index] > 0.7 && depth.data[index] > ROOTS.from));
  const fallFrom = ({ x, y }: Point, index: number): number => {
    if (depth.data[index] > ROOTS.to || Math.abs(speckle(x, y)) > DENSITY / zoom) return 0;
    const place = { x: picture.left + x, y: picture.top + y };
    return opacityAt(head, place) === 1 && liesOnShoulder(figure, scale(place, 1 / zoom)) ? LENGTH : 0;
  };
  const hasRoom = (column: number, row: number): boolean => {
    const [x, y] = [(picture.left + column) / zoom, (picture.top + row) / zoom];
    return isInside(parts.whole)(x, y) && onThroat(figure, x, y) < 0.6;
  };
  growStrands(tips, { picture, hair: solid, zoom }, { fallFrom, curlAt: (_, { slant }) => slant / 4, hasRoom });
  return tips;
};

/**
 * Hair that lay on the old clothes or a bare shoulder has no clean edge in the photo. It fades out there, and ends in
 * drawn strands of its own colours instead. Their width is in pixels, so Refine has finer ones.
 */
export const withHairEnds = (head: Layer, oldClothes: Area, scene: Scene): Layer => {
  const ends = findEnds(oldClothes, scene);
  if (!ends) return head;
  const { picture, hair, depth } = ends;
  rinseHair(ends);

  const faded = mergeLayers([{ ...picture, ...createRaster(picture) }, head]);
  const origin = (picture.top - faded.top) * faded.width + picture.left - faded.left;
  for (let index = 0; index < hair.data.length; index++) {
    if (hair.data[index] <= 0.1 || depth.data[index] > SHOWS_THROUGH.vivid) continue;
    const at = 4 * (origin + Math.floor(index / picture.width) * faded.width + (index % picture.width));
    for (let channel = 0; channel < 3; channel++) faded.data[at + channel] = picture.data[index * 4 + channel];
    faded.data[at + 3] *= smoothStep(FADE.from, FADE.to, depth.data[index]);
  }
  return mergeLayers([drawTips(ends, head, scene), faded]);
};
