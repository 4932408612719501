import { clipBox, padBox } from "../../../geometry/box";
import { dot, type Point } from "../../../geometry/point";
import { largestOf } from "../../../geometry/scalar";
import { mixOf } from "../../../image/colour";
import { depthInside } from "../../../image/distance";
import { boundsOrWhole, cropMask, type Mask, maskFrom, mirrorMask, pixelCentre } from "../../../image/mask";
import { colourAt, type Rgb } from "../../../image/raster";
import { findRegions } from "../../../image/regions";
import { indicesIn } from "../../../image/shapes";
import type { View } from "../../../types";
import type { Prop } from "../prop";
import { cutOf } from "./cut";
import { type Sheets, sheetsOf } from "./sheets";
import type { Shoe } from "./traceShoes";
import { slantOf } from "./wearable";

/** A shoe with its looks, on no more of its sketch than it needs. */
export type Pictured = Shoe & {
  colourIn: (point: Point) => Rgb;
  /** Its width in the pixels of its sketch, and the size of one in centimetres. */
  girth: number;
  pixelSize: number;
  /** Made once for a shoe and its mirror image. `inSheets` is where a point of either lies in them. */
  sheets: () => Sheets;
  inSheets: (point: Point) => Point;
  sole: Rgb;
  slant: number;
  view: View;
};

/** In the pixels of a sketch: the rim that is sole, and the room that is kept round a shoe. */
const [RIM, MARGIN] = [4, 4];
/** One pixel in so many is enough for a mean colour. */
const SAMPLED = 11;
/** The share by which a shoe looks wider for each squared radian that it is turned. */
const WIDENING = 0.35;

/** The paler half of the rim round the toe, since the rest is its shadow. */
const soleColour = (depths: Mask, heading: Point, colourIn: Pictured["colourIn"]): Rgb => {
  const rim = indicesIn(depths)
    .filter((index) => depths.data[index] < RIM)
    .map((index) => pixelCentre(depths, index));
  const atToe = rim.sort((a, b) => dot(b, heading) - dot(a, heading)).slice(0, 1 + rim.length / 5);
  // The weakest channel counts, so that a trace of coloured floor is not taken for the sole.
  const palestFirst = atToe.map(colourIn).sort((a, b) => Math.min(...b) - Math.min(...a));
  return mixOf(palestFirst.slice(0, 1 + atToe.length / 2));
};

/** The mean colour of all but its lining. */
export const outsideColour = ({ outline, lining, colourIn }: Pictured): Rgb => {
  const some = indicesIn(outline).filter((index) => index % SAMPLED === 0 && !lining.data[index]);
  return mixOf(some.map((index) => colourIn(pixelCentre(outline, index))));
};

/** A closed shoe has one opening, so any other patch of lining is a toe cap that was taken for it. */
const largestOpening = (outline: Mask, lining: Mask): Mask => {
  const { regions, labels } = findRegions(maskFrom(outline, (at) => Number(outline.data[at] * lining.data[at] > 0)));
  return maskFrom(lining, (at) => (labels[at] === regions.at(0)?.label ? lining.data[at] : 0));
};

export const pictured = (shoe: Shoe, prop: Prop): Pictured => {
  const { raster, density } = prop.filled;
  const box = clipBox(padBox(boundsOrWhole(shoe.outline, 0), MARGIN), shoe.outline);
  const left = box.left - (shoe.outline.width - prop.sketch.width) / 2;
  const top = box.top - (shoe.outline.height - prop.sketch.height) / 2;
  const colourIn = ({ x, y }: Point): Rgb => colourAt(raster, { x: (left + x) * density, y: (top + y) * density });
  const [cut, slant] = [cutOf(prop.kind, shoe), slantOf(shoe, prop.view)];
  const [outline, anyLining] = [cropMask(shoe.outline, box), cropMask(shoe.lining, box)];
  const lining = cut.front === "open" ? anyLining : largestOpening(outline, anyLining);
  const depths = depthInside(outline);
  const girth = 2 * largestOf(depths.data);
  const pixelSize = (cut.width * (1 + WIDENING * slant ** 2)) / girth;
  let sheets: Sheets | undefined;
  return {
    ...shoe,
    outline,
    lining,
    colourIn,
    girth,
    pixelSize,
    sheets: () => (sheets ??= sheetsOf({ outline, lining, depths, colourIn, pixelSize }, density)),
    inSheets: (point) => point,
    sole: soleColour(depths, shoe.heading, colourIn),
    slant,
    view: prop.view,
  };
};

export const mirrored = (shoe: Pictured): Pictured => {
  const flipped = ({ x, y }: Point): Point => ({ x: shoe.outline.width - x, y });
  return {
    ...shoe,
    outline: mirrorMask(shoe.outline),
    lining: mirrorMask(shoe.lining),
    heading: { x: -shoe.heading.x, y: shoe.heading.y },
    slant: -shoe.slant,
    colourIn: (point) => shoe.colourIn(flipped(point)),
    inSheets: (point) => shoe.inSheets(flipped(point)),
  };
};
