import type { Point } from "../../../geometry/point";
import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { type Mask, pixelCentre, sampleMask } from "../../../image/mask";
import { meanAround } from "../../../image/meanAround";
import { luminance, type Rgb } from "../../../image/raster";
import type { Texture } from "../../draw/panel";
import { textureWithin } from "../texture";

/** The textures of a closed shoe. `footprint`, and `outside` which lacks the lining, are only opacities. */
export type Sheets = Record<"upper" | "footprint" | "outside", Texture>;

/** `depths` is how many pixels inside the outline each one is, and `pixelSize` is in centimetres. */
type Sketched = Record<"outline" | "lining" | "depths", Mask> & { colourIn: (point: Point) => Rgb; pixelSize: number };

/** The share of its light that a shoe has where its edge turns under, and `depth` centimetres inside that. */
const EDGE = { light: 0.82, inside: 1.04, depth: 2 };
/** The share of its light that a lining keeps with a foot in it. */
const LINING_LIGHT = 0.6;
/** Detail is what differs within so many pixels of a sketch, as a ratio. Without a `floor` in grey levels, black is all noise. */
const DETAIL = { reach: 6, gain: 0.7, floor: 8, least: 0.7, most: 1.4 };
/** Texels to each pixel of a sketch, where only an outline is needed. */
const COARSE = 0.6;

const greyOf = (colour: Rgb): number => luminance(colour[0], colour[1], colour[2]);

/** Laces and seams would be lost at the size of a foot, so their contrast is raised against what lies round them. */
const upperOf = ({ outline, lining, depths, colourIn, pixelSize }: Sketched, density: number): Texture => {
  const around = meanAround(
    outline,
    (at) => outline.data[at] && greyOf(colourIn(pixelCentre(outline, at))),
    DETAIL.reach,
  );
  return textureWithin(outline, density, (point) => {
    const { x, y } = point;
    const colour = colourIn(point);
    const usual = around[Math.floor(y) * outline.width + Math.floor(x)];
    const detail = (greyOf(colour) + DETAIL.floor) / (usual + DETAIL.floor);
    const light =
      lerp(EDGE.light, EDGE.inside, smoothStep(0, EDGE.depth, sampleMask(depths, x, y) * pixelSize)) *
      lerp(1, LINING_LIGHT, sampleMask(lining, x, y)) *
      lerp(1, clamp(detail, DETAIL.least, DETAIL.most), DETAIL.gain);
    return [colour[0] * light, colour[1] * light, colour[2] * light, 1];
  });
};

export const sheetsOf = (shoe: Sketched, density: number): Sheets => ({
  upper: upperOf(shoe, density),
  footprint: textureWithin(shoe.outline, COARSE, () => [0, 0, 0, 1]),
  outside: textureWithin(shoe.outline, COARSE, ({ x, y }) => [0, 0, 0, 1 - sampleMask(shoe.lining, x, y)]),
});
