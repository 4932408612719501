import { dot, type Point } from "../../../geometry/point";
import { mixOf } from "../../../image/colour";
import { depthInside } from "../../../image/distance";
import { type Mask, maskFrom, mirrorMask, pixelCentre } from "../../../image/mask";
import { colourAt, type Rgb } from "../../../image/raster";
import { findRegions } from "../../../image/regions";
import { indicesIn } from "../../../image/shapes";
import type { View } from "../../../types";
import type { Prop } from "../prop";
import { cutOf } from "./cut";
import type { Shoe } from "./traceShoes";
import { slantOf } from "./wearable";

/** A shoe with its looks. */
export type Pictured = Shoe & {
  colourIn: (point: Point) => Rgb;
  /** How many colours there are along each pixel of its sketch. */
  density: number;
  sole: Rgb;
  slant: number;
  view: View;
};

/** In the pixels of a sketch. */
const RIM = 4;

/** The paler half of the rim round the toe, since the rest is its shadow. */
const soleColour = ({ outline, heading }: Shoe, colourIn: Pictured["colourIn"]): Rgb => {
  const depths = depthInside(outline);
  const rim = indicesIn(outline)
    .filter((index) => depths.data[index] < RIM)
    .map((index) => pixelCentre(outline, index));
  const atToe = rim.sort((a, b) => dot(b, heading) - dot(a, heading)).slice(0, 1 + rim.length / 5);
  // The weakest channel counts, so that a trace of coloured floor is not taken for the sole.
  const palestFirst = atToe.map(colourIn).sort((a, b) => Math.min(...b) - Math.min(...a));
  return mixOf(palestFirst.slice(0, 1 + atToe.length / 2));
};

/** The mean colour of all but its lining. */
export const outsideColour = ({ outline, lining, colourIn }: Pictured): Rgb => {
  const some = indicesIn(outline).filter((index) => index % 11 === 0 && !lining.data[index]);
  return mixOf(some.map((index) => colourIn(pixelCentre(outline, index))));
};

/** A closed shoe has one opening, so any other patch of lining is a toe cap that was taken for it. */
const largestOpening = ({ outline, lining }: Shoe): Mask => {
  const { regions, labels } = findRegions(maskFrom(outline, (at) => Number(outline.data[at] * lining.data[at] > 0)));
  return maskFrom(lining, (at) => (labels[at] === regions.at(0)?.label ? lining.data[at] : 0));
};

export const pictured = (shoe: Shoe, prop: Prop): Pictured => {
  const { raster, density } = prop.filled;
  const [left, top] = [(shoe.outline.width - prop.sketch.width) / 2, (shoe.outline.height - prop.sketch.height) / 2];
  const colourIn = ({ x, y }: Point): Rgb => colourAt(raster, { x: (x - left) * density, y: (y - top) * density });
  const lining = cutOf(prop.kind).front === "open" ? shoe.lining : largestOpening(shoe);
  return {
    ...shoe,
    lining,
    colourIn,
    density,
    sole: soleColour(shoe, colourIn),
    slant: slantOf(shoe, prop.view),
    view: prop.view,
  };
};

export const mirrored = (shoe: Pictured): Pictured => {
  const { width } = shoe.outline;
  return {
    ...shoe,
    outline: mirrorMask(shoe.outline),
    lining: mirrorMask(shoe.lining),
    heading: { x: -shoe.heading.x, y: shoe.heading.y },
    slant: -shoe.slant,
    colourIn: ({ x, y }) => shoe.colourIn({ x: width - x, y }),
  };
};
