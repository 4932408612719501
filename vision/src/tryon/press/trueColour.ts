import type { Colour } from "@penderie/core";
import { clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { colourBetween } from "../../image/colour";
import { copyRaster, luminance, type Raster, type Rgb } from "../../image/raster";

/** The grey levels between which such cloth lies when it is well exposed. */
const LEVELS: Partial<Record<Colour, [darkest: number, lightest: number]>> = {
  black: [0, 36],
  lightGrey: [165, 255],
  white: [210, 255],
};
/** A piece may be filed under the wrong colour, so it is never made darker or lighter than by these factors. */
const MOST_CHANGE = [0.75, 1.12] as const;
/** The share of a window's blue cast that is taken out, and the shares of a level between which a cast becomes dye. */
const CAST = { removed: 0.72, likely: 0.05, strongest: 0.08 };
/** Light bounces about in pale cloth on a body, so its folds are this much less dark than under a lamp or a window. */
const SHADOW_LIFT = 0.35;
const SAMPLES = 4001;

/** The mean of the pixels of middling brightness, which leaves out a print. */
const usualColour = (sticker: Raster): Rgb | null => {
  const cloth = evenly(SAMPLES, (t) => Math.round(t * (sticker.width * sticker.height - 1))).filter(
    (index) => sticker.data[index * 4 + 3] === 255,
  );
  return cloth.length > 0
    ? (colourBetween(sticker, cloth, 0.35, 0.65).map((level) => clamp(level, 1, 254)) as Rgb)
    : null;
};

/**
 * A camera that sees little but the piece makes black and white alike a grey, tinted by the room. This takes them back
 * along a curve that holds both ends, so that a print keeps its own blacks and whites.
 */
export const restoreColour = (sticker: Raster, colour: Colour): Raster => {
  const levels = LEVELS[colour];
  const usual = levels && usualColour(sticker);
  if (!usual) return sticker;
  const seen = luminance(...usual);
  const gain = clamp(clamp(seen, ...levels) / seen, ...MOST_CHANGE);
  const lift = colour === "black" ? 0 : SHADOW_LIFT;
  const tint = Math.max(...usual.map((level) => Math.abs(level / seen - 1)));
  // Any other tint stays: cream, blush and mint would be lost with it.
  const removed = usual[2] === Math.max(...usual) ? CAST.removed * smoothStep(CAST.strongest, CAST.likely, tint) : 0;
  const restored = copyRaster(sticker);
  usual.forEach((level, channel) => {
    const wanted = clamp((gain * level) / lerp(1, level / seen, removed), 1, 254);
    const darker = (share: number): number => wanted * (share + lift * share ** 2 * (1 - share));
    const curve = evenly(256, (_, value) =>
      value < level ? darker(value / level) : lerp(wanted, 255, (value - level) / (255 - level)),
    );
    for (let at = channel; at < restored.data.length; at += 4) restored.data[at] = curve[restored.data[at]];
  });
  return restored;
};
