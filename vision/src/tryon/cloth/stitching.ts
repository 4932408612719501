import { noise } from "../../geometry/noise";
import { headingAt, type Path, pathAt } from "../../geometry/path";
import { across, bothSides, outward, type Side, step } from "../../geometry/point";
import { lerp, smoothStep } from "../../geometry/scalar";
import { patchOf } from "../../geometry/strip";
import { plain } from "../draw/solid";
import type { ClothPanel } from "./draped";

const WHITE = plain([255, 255, 255]);

/** The fine light and shade that tell of how cloth is sewn, which a small photo loses. Widths are in pixels. */
const LINES = {
  seam: { light: 0, opacity: 0.12, width: 3.2 },
  glint: { light: 1, opacity: 0.1, width: 5 },
  edge: { light: 1, opacity: 0.16, width: 2.4 },
  thread: { light: 0, opacity: 0.07, width: 2.6 },
  stripe: { light: 1, opacity: 1, width: 3.8 },
};

export const stitch = (line: keyof typeof LINES, path: Path, texture = WHITE): ClothPanel => {
  const { light, opacity, width } = LINES[line];
  const strip = path.map((point, at) =>
    bothSides((side) => step(point, across(headingAt(path, at / (path.length - 1))), (outward(side) * width) / 2)),
  );
  return {
    texture,
    source: () => ({ x: 1, y: 1 }),
    target: patchOf(strip),
    exposure: () => light,
    opacity: () => opacity,
  };
};

/** In units: how far the shadow of a loose edge reaches. */
const SHADOW = { reach: 0.032, strength: 0.76 };

/** The shadow under a loose edge that runs down and round a flap on that side. */
export const shadowAlong = (edge: Path, side: Side, unit: number, share = 1): ClothPanel => ({
  texture: WHITE,
  source: () => ({ x: 1, y: 1 }),
  target: (u, v) =>
    step(pathAt(edge, v), across(headingAt(edge, v)), outward(side) * lerp(-0.5, 1, u) * SHADOW.reach * unit),
  exposure: () => 0,
  // An even one would look drawn.
  opacity: (u, v) => share * SHADOW.strength * smoothStep(1, 0, u) ** 1.5 * (0.8 + 0.3 * noise(3 * v, edge[0].x)),
});
