import type { Colour, GarmentFacts, Kind } from "@penderie/core";
import type { Anatomy } from "../../anatomy/anatomy";
import { lengthOf, scaleSize } from "../../geometry/box";
import { clamp, quantile, smoothStep } from "../../geometry/scalar";
import { middleOf, widthOf } from "../../geometry/strip";
import { without } from "../../image/area";
import { shrink } from "../../image/distance";
import { alphaOf, createMask, type Mask, maskFrom, resizeMask } from "../../image/mask";
import { copyRaster, luminance, type Raster, resizeRaster } from "../../image/raster";
import { indicesIn } from "../../image/shapes";
import { MID_GREY } from "../draw/shading";
import { findBlocks, withoutBands } from "./bands";
import { excessCrumples, type Ironing } from "./crumples";
import { findGround, FLARE, type Ground, readCasts, readOliveShadows, refineLight, type Tones } from "./ground";

/** In pixels: light is read at this size, where a weave or a fine check is one colour. */
const LONGER_SIDE = 200;
/** In pixels of the small picture: the scales at which light is evened. Denim's fading is as wide as the finer ones. */
const SCALES = { broad: [50, 50], fine: [24, 12], cast: 16 };
/** On other colours, unless of denim, a wide patch of another tint is more often a second colour than a second light. */
const COLOURLESS: Colour[] = ["white", "lightGrey", "cream", "grey", "black"];
const DENIM: Kind[] = ["jeans", "denimJacket"];
/** Cloth whose shading may be quilting, pleats, fading or gloss. */
const IN_RELIEF: Kind[] = [...DENIM, "puffer", "gilet", "leatherJacket", "skirt", "shorts"];
const IRONING = {
  creases: { depth: [0.042, 0.028], mostRemoved: 0.72, fineKept: 0.3, lightKept: 0 },
  tailoring: { depth: [0.062, 0.04], mostRemoved: 0.6, fineKept: 0.7, lightKept: 0 },
  relief: { depth: [0.085, 0.085], mostRemoved: 0.6, fineKept: 0.8, lightKept: 0.6 },
} satisfies Record<string, Ironing>;
/** The power by which the depth that is left falls as cloth gets paler than mid-grey, since light bounces about in it. */
const BOUNCE = 0.2;
/** In logarithms, the tint that light can give: a lamp beside a window, haze for each step of dye, and bounce for each of shade. */
const CAST = { ofLamp: 0.12, ofDye: 0.2, ofShade: 0.4 };
/** White, grey, beige and khaki have less `dye` than this, and a higher grey `level`. */
const NEUTRAL = { dye: 0.3, level: 80 };
/** In widths of the chest from its middle: from a top's side seam to where its print may reach. */
const PRINT_WITHIN = [0.48, 0.36] as const;
/** The share of the cloth that is lit less well than all of it is to be. */
const WELL_LIT = 0.55;
/** In logarithms: the most that anything is made brighter or darker. */
const MOST_CHANGE = 0.9;
/** Against the ground's brightness. Dark cloth shows haze as much as light, so a lighter print is moved no more than this. */
const BRIGHTEST_GROUND = 1.6;

const ironingFor = ({ category, kind }: GarmentFacts, level: number): Ironing => {
  const isTailored = category === "outer" || category === "dress" || kind === "sweater";
  const ironing = IRONING[IN_RELIEF.includes(kind) ? "relief" : isTailored ? "tailoring" : "creases"];
  const share = (MID_GREY / level) ** BOUNCE;
  return { ...ironing, depth: [share * ironing.depth[0], share * ironing.depth[1]] };
};

/** Where the cloth may have a picture or lettering. */
const printableOf = (anatomy: Anatomy, cloth: Mask, zoom: number): Mask => {
  if (!anatomy.hasGraphic) return createMask(cloth);
  if (anatomy.shape === "lower") return cloth;
  const [middle, chest] = [middleOf(anatomy.armpit).x, widthOf(anatomy.armpit)];
  return maskFrom(
    cloth,
    (index, x) => cloth.data[index] * smoothStep(...PRINT_WITHIN, Math.abs(x / zoom - middle) / chest),
  );
};

/** The ground's `cloth`, the `light` and the `casts` on it, and the light that all of it is `wanted` to have. */
type Lit = Ground & { cloth: Mask; light: Mask; casts: Float32Array[]; wanted: number };

const readCrumples = (lit: Lit, printable: Mask, facts: GarmentFacts): Tones => {
  const { level, dye, tones, cloth, light, casts, wanted } = lit;
  const levels = maskFrom(cloth, (index) => tones.brightness[index] - light.data[index]);
  const tints = tones.tints.map(
    (tint, channel) => maskFrom(cloth, (index) => tint[index] - casts[channel][index]).data,
  );
  const offHue = maskFrom(cloth, (index) => {
    if (cloth.data[index] < 0.5) return Infinity;
    const shade = Math.min(MOST_CHANGE, Math.abs(tones.brightness[index] - wanted));
    // Lights differ more in blue than in red.
    const gap = Math.sqrt(2 * tints[0][index] ** 2 + 0.6 * tints[2][index] ** 2);
    return gap / (CAST.ofLamp + CAST.ofDye * dye + CAST.ofShade * shade);
  });
  const isBottom = facts.category === "bottom";
  const brightness = (isBottom ? levels : withoutBands(levels, cloth)).data;
  const showsStains = isBottom && dye < NEUTRAL.dye && level > NEUTRAL.level;
  return excessCrumples({ tones: { brightness, tints }, offHue, printable, showsStains }, ironingFor(facts, level));
};

/** For each channel, by how much in logarithms a pixel is brighter than it would be lying flat in an even light. */
type Shading = { channels: Mask[]; groundLevel: number };

const readShading = (small: Raster, zoom: number, anatomy: Anatomy, facts: GarmentFacts): Shading | null => {
  const [alpha, none] = [alphaOf(small), createMask(small)];
  const piece = shrink(alpha, 1);
  const pixels = indicesIn(piece);
  if (pixels.length === 0) return null;
  const ground = findGround(small, pixels);
  const isPlain = !anatomy.isPatterned && facts.colour !== "multicolour";
  const blocks = isPlain ? findBlocks(ground.tones.brightness, piece) : none;
  const [cloth, sound] = [without(alpha, blocks), without(piece, blocks)];

  const refine = (known: Mask, scale: number): Mask => refineLight(ground.tones, sound, known, scale);
  const broad = SCALES.broad.reduce(refine, none);
  // The finest scale would take pale lettering for a shadow.
  const light = SCALES.fine.slice(0, anatomy.hasGraphic && isPlain ? -1 : undefined).reduce(refine, broad);
  const isDenim = DENIM.includes(facts.kind);
  const evened = (isDenim ? broad : light).data;
  const onCloth = pixels.map((index) => evened[index]);
  const wanted = quantile(onCloth, WELL_LIT);

  const untouched = { brightness: none.data, tints: [none.data, none.data, none.data] };
  const casts =
    isDenim || COLOURLESS.includes(facts.colour) ? readCasts(ground.tones, sound, light, SCALES.cast) : untouched.tints;
  const isWhiteShirt = facts.kind === "shirt" && facts.colour === "white";
  const { brightness, tints } = isPlain
    ? readCrumples({ ...ground, cloth, light, casts, wanted }, printableOf(anatomy, piece, zoom), facts)
    : { ...untouched, tints: isWhiteShirt ? readOliveShadows(ground.tones) : untouched.tints };
  const channels = casts.map((cast, channel) =>
    maskFrom(small, (index) => evened[index] - wanted + cast[index] + brightness[index] + tints[channel][index]),
  );
  return { channels, groundLevel: ground.level };
};

/** Takes the room's uneven light, its colour casts and the deepest creases out of a sticker. */
export const evenLight = async (sticker: Raster, anatomy: Anatomy, facts: GarmentFacts): Promise<Raster> => {
  const zoom = LONGER_SIDE / lengthOf(sticker);
  const shading = readShading(await resizeRaster(sticker, scaleSize(sticker, zoom)), zoom, anatomy, facts);
  if (!shading) return sticker;
  const changes = shading.channels
    .map((shade) => maskFrom(shade, (index) => Math.expm1(-clamp(shade.data[index], -MOST_CHANGE, MOST_CHANGE))))
    .map((change) => resizeMask(change, sticker).data);
  const even = copyRaster(sticker);
  const { data } = even;
  for (let index = 0, at = 0; at < data.length; index++, at += 4) {
    const level = luminance(data[at], data[at + 1], data[at + 2]) + FLARE;
    const share = Math.min(1, (BRIGHTEST_GROUND * shading.groundLevel) / level);
    for (let channel = 0; channel < 3; channel++)
      data[at + channel] += share * changes[channel][index] * (data[at + channel] + FLARE);
  }
  return even;
};
