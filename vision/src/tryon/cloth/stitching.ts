import { headingAt, type Path } from "../../geometry/path";
import { across, bothSides, outward, step } from "../../geometry/point";
import { patchOf } from "../../geometry/strip";
import type { Texture } from "../draw/panel";
import type { ClothPanel } from "./draped";

const WHITE: Texture = { raster: { width: 2, height: 2, data: new Uint8ClampedArray(16).fill(255) }, density: 1 };

/** The fine light and shade that tell of how cloth is sewn, which a small photo loses. Widths are in pixels. */
const LINES = {
  seam: { light: 0, opacity: 0.12, width: 3.2 },
  glint: { light: 1, opacity: 0.1, width: 5 },
};

export const stitch = (line: keyof typeof LINES, path: Path): ClothPanel => {
  const { light, opacity, width } = LINES[line];
  const strip = path.map((point, at) =>
    bothSides((side) => step(point, across(headingAt(path, at / (path.length - 1))), (outward(side) * width) / 2)),
  );
  return {
    texture: WHITE,
    source: () => ({ x: 1, y: 1 }),
    target: patchOf(strip),
    exposure: () => light,
    opacity: () => opacity,
  };
};
