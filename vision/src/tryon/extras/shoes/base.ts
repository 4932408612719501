import { boxAround, padBox } from "../../../geometry/box";
import { clamp, evenly, lerp, smoothStep } from "../../../geometry/scalar";
import { lightened } from "../../../image/colour";
import type { Rgb } from "../../../image/raster";
import { createLayer, type Layer, opacityAt } from "../../draw/layer";
import type { Scene } from "../../scene";

/** `height` is in the picture's pixels. */
type Wall = { colour: Rgb; height: number };

/**
 * What a photo from above cannot show: the edge of the sole under the shoe's footprint, and the heel that rises from
 * there to the upper.
 */
export const drawBase = (footprint: Layer, upper: Layer, sole: Wall, heel: Wall, { photo }: Scene): Layer[] => {
  const box = padBox(boxAround(footprint, upper), sole.height);
  const [edge, flank] = [createLayer(box, photo), createLayer(box, photo)];
  for (let column = 0; column < edge.width; column++) {
    const [onFloor, above] = [footprint, upper].map((layer) =>
      evenly(edge.height, (_, row) => opacityAt(layer, { x: edge.left + column, y: edge.top + row })),
    );
    const cover = Math.max(...onFloor);
    const solid = onFloor.lastIndexOf(cover);
    const welt = onFloor.slice(solid).reduce((row, share) => row + share / cover, solid);
    const top = Math.max(
      onFloor.findIndex((share, row) => share + above[row] > 0.5 * cover),
      welt - heel.height,
    );
    for (let row = Math.ceil(top); cover && row < Math.min(edge.height, welt + sole.height); row++) {
      const [at, below] = [4 * (row * edge.width + column), row + 0.5 - welt];
      const light = lerp(0.95, 0.55, smoothStep(0.45, 1, below / sole.height));
      edge.data.set([...lightened(sole.colour, light), 255 * cover * clamp(sole.height - below + 0.5)], at);
      const shade = lerp(0.68, 0.92, smoothStep(0, 0.5, -below / heel.height));
      flank.data.set([...lightened(heel.colour, shade), 255 * cover * clamp(-below - 0.5)], at);
    }
  }
  return [edge, flank];
};
