import { type Box, boxAround, padBox } from "../../../geometry/box";
import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { paintPixel, type Rgb } from "../../../image/raster";
import { createLayer, type Layer, opacityAt } from "../../draw/layer";
import type { Scene } from "../../scene";

/** `height` is in the picture's pixels. */
type Wall = { colour: Rgb; height: number };

/** The shares of their light that a sole's edge and a heel keep, at the welt and away from it. */
const LIGHT = { sole: { atWelt: 0.95, away: 0.55 }, heel: { atWelt: 0.68, away: 0.92 } };

/** A layer's opacities down one column of a box. */
const opacitiesDown = (layer: Layer, { left, top, height }: Box, column: number): number[] => {
  const opacities: number[] = [];
  for (let y = top; y < top + height; y++) opacities.push(opacityAt(layer, { x: left + column, y }));
  return opacities;
};

/**
 * What a photo from above cannot show: the edge of the sole under the shoe's footprint, and the heel that rises from
 * there to the upper.
 */
export const drawBase = (footprint: Layer, upper: Layer, sole: Wall, heel: Wall, { photo }: Scene): Layer[] => {
  const box = padBox(boxAround(footprint, upper), sole.height);
  const [edge, flank] = [createLayer(box, photo), createLayer(box, photo)];
  for (let column = 0; column < edge.width; column++) {
    const [onFloor, above] = [opacitiesDown(footprint, edge, column), opacitiesDown(upper, edge, column)];
    const cover = Math.max(...onFloor);
    const solid = onFloor.lastIndexOf(cover);
    const welt = onFloor.slice(solid).reduce((row, share) => row + share / cover, solid);
    const top = Math.max(
      onFloor.findIndex((share, row) => share + above[row] > 0.5 * cover),
      welt - heel.height,
    );
    for (let row = Math.ceil(top); cover && row < Math.min(edge.height, welt + sole.height); row++) {
      const at = row * edge.width + column;
      const below = row + 0.5 - welt;
      const onSole = lerp(LIGHT.sole.atWelt, LIGHT.sole.away, smoothStep(0.45, 1, below / sole.height));
      paintPixel(edge, at, sole.colour, cover * clamp(sole.height - below + 0.5), onSole);
      const onHeel = lerp(LIGHT.heel.atWelt, LIGHT.heel.away, smoothStep(0, 0.5, -below / heel.height));
      paintPixel(flank, at, heel.colour, cover * clamp(-below - 0.5), onHeel);
    }
  }
  return [edge, flank];
};
