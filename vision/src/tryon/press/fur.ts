import type { GarmentFacts } from "@penderie/core";
import type { UpperAnatomy } from "../../anatomy/anatomy";
import { noise } from "../../geometry/noise";
import { seededRandom } from "../../geometry/random";
import { clamp, evenly, lerp, offCentre } from "../../geometry/scalar";
import { widthOf } from "../../geometry/strip";
import { mixOf } from "../../image/colour";
import { colourAt, createRaster, isOpaqueAt, luminance, type Raster, type Rgb } from "../../image/raster";
import { blendPixel } from "../draw/layer";

/** In pixels: the length of fur, and its longest hair. */
const SIZE = { width: 144, height: 352 };
const HAIR = 34;
const HAIRS = 11000;
/** As a share of the chest's width: how far round each of its points the colours of the fur are taken. */
const REACH = 0.018;
/** Ranks of brightness: what is darker or lighter there is more often the cloth beside the fur. */
const OWN_COLOURS = [0.14, 0.88] as const;
const SHADES = 12;
/** The light at the root of a hair and at its tip, where even black fur has so many grey levels of gloss. */
const LIGHT = { root: 0.88, tip: 1.08, gloss: 14 };

/** From dark to light. */
const shadesOf = (sticker: Raster, { fur, armpit }: UpperAnatomy, random: () => number): Rgb[] => {
  const near = (at: number): number => at + offCentre(random()) * REACH * widthOf(armpit);
  const seen = fur
    .flatMap((point) => [point, ...evenly(40, () => ({ x: near(point.x), y: near(point.y) }))])
    .filter(({ x, y }) => isOpaqueAt(sticker, x, y))
    .map((point) => colourAt(sticker, point))
    .sort((a, b) => luminance(...a) - luminance(...b));
  const rankAt = (shade: number): number => seen.length * lerp(...OWN_COLOURS, shade / SHADES);
  return evenly(SHADES, (_, shade) => mixOf(seen.slice(rankAt(shade), rankAt(shade + 1) + 1)));
};

/**
 * Fur lies crushed in its photo, and its cutout has no hairs. This grows a length of it anew in its colours: tufts that
 * fan out from a line down the middle. A fluffy knit gets none.
 */
export const growFur = (
  sticker: Raster,
  anatomy: UpperAnatomy,
  { category, kind }: GarmentFacts,
): Raster | undefined => {
  if (!anatomy.fur.length || (anatomy.neckStyle !== "hood" && (category !== "outer" || kind === "cardigan"))) return;
  const [fur, random] = [createRaster(SIZE), seededRandom(1)];
  const shades = shadesOf(sticker, anatomy, random);
  const radius = SIZE.width / 2;
  // The hairs at the edges come first, as those in the middle stand before them.
  for (const rim of evenly(HAIRS, (t) => 1 - t)) {
    const along = lerp(HAIR, SIZE.height - HAIR, random());
    const spine = clamp(along, radius, SIZE.height - radius);
    const outwards = Math.sign(random() - 0.5) * Math.acos((along - spine) / (radius - HAIR));
    const [x, y] = [radius + rim * (radius - HAIR) * Math.sin(outwards), spine + rim * (along - spine)];
    const combed = Math.atan2(rim * Math.sin(outwards), rim * Math.cos(outwards) + 0.75);
    const angle = combed + 0.8 * noise(x / 24, y / 24) + 0.25 * offCentre(random());
    const length = HAIR * clamp(0.45 + 0.25 * noise(x / 26, y / 20) + 0.5 * random() ** 3);
    const rank = clamp(0.6 + 0.5 * noise(x / 24 + 9, y / 22) + 0.25 * offCentre(random()));
    const [red, green, blue] = shades[Math.round(rank * (SHADES - 1))];
    for (let grown = 0; grown < length; grown++) {
      const t = grown / length;
      const [light, gloss] = [lerp(LIGHT.root, LIGHT.tip, t), LIGHT.gloss * t * rank];
      const at = Math.floor(y + grown * Math.cos(angle)) * SIZE.width + Math.floor(x + grown * Math.sin(angle));
      blendPixel(
        fur.data,
        4 * at,
        red * light + gloss,
        green * light + gloss,
        blue * light + gloss,
        lerp(0.8, 0.15, t),
      );
    }
  }
  return fur;
};
