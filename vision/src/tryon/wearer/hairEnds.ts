import { clipBox, padBox, scaleBox } from "../../geometry/box";
import { noise, speckle } from "../../geometry/noise";
import type { Point } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import type { Area } from "../../image/area";
import { blur } from "../../image/blur";
import { distanceOutside } from "../../image/distance";
import { areaOf, boundsOf, cropMask, isInside, type Mask, maskFrom, resizeMask } from "../../image/mask";
import { colourAt, createRaster, cropRaster, luminance, type Raster } from "../../image/raster";
import { spreadColour } from "../../image/spread";
import type { Figure } from "../body/figure";
import { drawStrand, lieOf, LOCK } from "../body/strands";
import { type Layer, mergeLayers, opacityAt } from "../draw/layer";
import type { Scene } from "../scene";

/** In a standard look's pixels from the old cloth: where the photo's hair fades in, and where drawn strands take root. */
const FADE = { from: 0.5, to: 6 };
const ROOTS = { from: 2.5, to: 8 };
/** In the same pixels: how far into the hair the cloth's colour shows through, and the length of a strand. */
const [SHOWS_THROUGH, LENGTH] = [16, 13];
/** The share of the roots' pixels that grow a strand. */
const DENSITY = 0.25;

/** The photo around the hair's ends. `depth` is how far each pixel is from `cloth`, in a standard look's pixels. */
type Ends = { picture: Layer } & Record<"hair" | "cloth" | "depth", Mask>;

const findEnds = (oldClothes: Area, { figure, parts, photo, zoom }: Scene): Ends | null => {
  const [bounds, top] = [boundsOf(parts.hair), middleOf(figure.pose.mouth).y];
  if (!bounds || bounds.top + bounds.height < top) return null;
  const around = padBox(bounds, LENGTH);
  const box = clipBox({ ...around, top, height: around.top + around.height - top }, oldClothes);
  const [ownHair, skin, head, whole] = [parts.hair, parts.skin, parts.head, parts.whole].map(
    (part) => cropMask(part, box).data,
  );
  const toClothes = distanceOutside(cropMask(oldClothes, box)).data;
  // Cloth that shows between locks was read as hair and then combed out, so it is in no part.
  const showing = maskFrom(box, (at) =>
    Number(toClothes[at] < 2 * SHOWS_THROUGH && whole[at] - skin[at] - head[at] - ownHair[at] > 0.5),
  );
  const offSkin = maskFrom(box, (at) => (skin[at] > 0.3 ? 0 : ownHair[at]));
  const picture = { ...scaleBox(box, zoom), ...cropRaster(photo, scaleBox(box, zoom)) };
  const [hair, cloth, depth] = [offSkin, showing, blur(distanceOutside(showing), 1.5)].map((mask) =>
    resizeMask(mask, picture),
  );
  return { picture, hair, cloth, depth };
};

const lightOf = (pixels: Raster["data"], at: number): number =>
  1 + luminance(pixels[at], pixels[at + 1], pixels[at + 2]);

/** Takes the cloth's hue, and a dark cloth's darkness, out of those pixels. The hair that lies deeper is the guide. */
const rinse = ({ picture, hair, cloth, depth }: Ends, pixels: number[]): void => {
  const deep = maskFrom(hair, (index) => Number(hair.data[index] > 0.9 && depth.data[index] > 0.6 * SHOWS_THROUGH));
  if (areaOf(deep) === 0) return;
  const [{ data }, own, old] = [picture, spreadColour(picture, deep).data, spreadColour(picture, cloth).data];
  for (const index of pixels) {
    const at = index * 4;
    const [light, ownLight, oldLight] = [lightOf(data, at), lightOf(own, at), lightOf(old, at)];
    let [shared, tints, dyes] = [0, 1, 1];
    for (let channel = at; channel < at + 3; channel++) {
      const tint = data[channel] - (own[channel] * light) / ownLight;
      const dye = old[channel] - (own[channel] * oldLight) / ownLight;
      [shared, tints, dyes] = [shared + tint * dye, tints + tint * tint, dyes + dye * dye];
    }
    const darkened = smoothStep(0.7, 0.4, Math.max(light, oldLight) / ownLight);
    const share =
      Math.max(darkened, clamp((1.5 * shared) / Math.sqrt(tints * dyes))) *
      smoothStep(SHOWS_THROUGH, 0.6 * SHOWS_THROUGH, depth.data[index]);
    const gain = lerp(light / ownLight, 0.7, darkened);
    for (let channel = at; channel < at + 3; channel++) data[channel] = lerp(data[channel], gain * own[channel], share);
  }
};

/** Hair that ends any higher goes on behind the neck, or hangs free, and is carried on in the empty view. */
const liesOnShoulder = ({ neck, shoulderTip, unit }: Figure, { x, y }: Point): boolean => {
  const side = x < middleOf(neck.base).x ? "left" : "right";
  const [inner, outer] = [neck.base[side], shoulderTip[side]];
  return y > lerp(inner.y, outer.y, clamp((x - inner.x) / (outer.x - inner.x))) + 0.01 * unit;
};

const growStrands = (
  { picture, hair, depth }: Ends,
  pixels: number[],
  head: Layer,
  { figure, parts, zoom }: Scene,
): Layer => {
  const strands = { ...picture, ...createRaster(picture) };
  const solid = maskFrom(hair, (index) => Number(hair.data[index] > 0.7 && depth.data[index] > ROOTS.from));
  const lieAt = lieOf(picture, solid, LOCK * zoom);
  const isOnPerson = (x: number, y: number): boolean =>
    isInside(parts.whole)((picture.left + x) / zoom, (picture.top + y) / zoom);
  for (const index of pixels.toReversed()) {
    const [x, y] = [index % picture.width, Math.floor(index / picture.width)];
    if (!solid.data[index] || depth.data[index] > ROOTS.to || Math.abs(speckle(x, y)) > DENSITY / zoom) continue;
    const place = { x: picture.left + x, y: picture.top + y };
    if (opacityAt(head, place) < 1 || !liesOnShoulder(figure, { x: place.x / zoom, y: place.y / zoom })) continue;
    const length = LENGTH * zoom * (0.9 + 0.25 * noise(x / zoom / LOCK, y / zoom / LENGTH) + 0.3 * speckle(y, x));
    const { slant, wave } = lieAt(index);
    const shape = { length, slant: slant + 0.15 * speckle(x, -y), wave, curl: slant / 4, bend: LENGTH * zoom };
    drawStrand(strands, { ...shape, root: { x, y }, colour: colourAt(picture, { x, y }) }, isOnPerson);
  }
  return strands;
};

/**
 * Hair that lay on the old clothes has no clean edge in the photo. It fades out there, and ends in drawn strands of its
 * own colours instead. Their width is in pixels, so Refine has finer ones.
 */
export const withHairEnds = (head: Layer, oldClothes: Area, scene: Scene): Layer => {
  const ends = findEnds(oldClothes, scene);
  if (!ends) return head;
  const { picture, hair, depth } = ends;
  const pixels: number[] = [];
  hair.data.forEach((share, index) => share > 0.1 && depth.data[index] < SHOWS_THROUGH && pixels.push(index));
  rinse(ends, pixels);

  const faded = mergeLayers([{ ...picture, ...createRaster(picture) }, head]);
  const origin = (picture.top - faded.top) * faded.width + picture.left - faded.left;
  for (const index of pixels) {
    const at = 4 * (origin + Math.floor(index / picture.width) * faded.width + (index % picture.width));
    for (let channel = 0; channel < 3; channel++) faded.data[at + channel] = picture.data[index * 4 + channel];
    faded.data[at + 3] *= smoothStep(FADE.from, FADE.to, depth.data[index]);
  }
  return mergeLayers([growStrands(ends, pixels, head, scene), faded]);
};
