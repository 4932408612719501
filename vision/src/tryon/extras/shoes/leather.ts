import { clamp, evenly, indexOfLargest, median } from "../../../geometry/scalar";
import { boxPatch, type Patch } from "../../../geometry/strip";
import { maskFrom } from "../../../image/mask";
import { colourAt, luminance, type Rgb } from "../../../image/raster";
import { colourGap } from "../colours";
import type { Prop } from "../prop";
import { lowerEdge, pointsOf } from "../silhouette";
import { findSwatch } from "../swatch";

/** What most of a shoe is made of. */
export type Leather = { colour: Rgb; swatch: Patch; sole: Rgb };

/** In grey levels. */
const SAME_COLOUR = 28;
/** One leather can be this many times lighter or darker from place to place. */
const SHADING = 1.6;
/** In the pixels of a sketch: how far above the outline a sole is read, clear of its shadow. */
const SOLE_INSET = 4;

const isSameLeather = (colour: Rgb, other: Rgb): boolean => {
  const gain = clamp((luminance(...colour) + 1) / (luminance(...other) + 1), 1 / SHADING, SHADING);
  const relit = other.map((level) => level * gain);
  return colourGap(colour, relit) < SAME_COLOUR;
};

const medianColour = (colours: Rgb[]): Rgb => {
  const [red, green, blue] = [0, 1, 2].map((channel) => median(colours.map((colour) => colour[channel])));
  return [red, green, blue];
};

export const findLeather = ({ mask, sketch }: Prop): Leather => {
  const colours = pointsOf(mask).flatMap((point, at) => (at % 23 ? [] : [colourAt(sketch, point)]));
  const groups = colours.flatMap((colour, at) =>
    at % 13 ? [] : [colours.filter((other) => isSameLeather(colour, other))],
  );
  const largest = groups[indexOfLargest(groups.map(({ length }) => length))];
  // The darker half is in shadow, which the model foot casts anew.
  const middling = median(largest.map((each) => luminance(...each)));
  const colour = medianColour(largest.filter((each) => luminance(...each) >= middling));
  const evenlyLit = maskFrom(mask, (index, x, y) =>
    colourGap(colourAt(sketch, { x, y }), colour) < SAME_COLOUR ? mask.data[index] : 0,
  );
  const bottom = lowerEdge(mask, 0.15 * mask.width, 0.85 * mask.width);
  const rim = evenly(21, (u) => colourAt(sketch, { x: (0.15 + 0.7 * u) * mask.width, y: bottom(u) - SOLE_INSET }));
  return {
    colour,
    swatch: boxPatch(findSwatch(evenlyLit)),
    sole: medianColour(rim),
  };
};
