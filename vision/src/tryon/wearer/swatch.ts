import type { Side } from "../../geometry/point";
import { lerp, smoothStep } from "../../geometry/scalar";
import { patchOf, type Strip } from "../../geometry/strip";
import type { Raster } from "../../image/raster";
import { tintHand } from "../body/skin/handTexture";
import { bareHand } from "../body/skin/skinShapes";
import { addGrain } from "../draw/develop";
import type { Layer } from "../draw/layer";
import { drawPanel, type Panel } from "../draw/panel";
import type { Scene } from "../scene";

type Swatch = {
  shape: Strip;
  raster: Raster;
  /** The shares of the raster's height that the shape's two ends take. */
  rows?: [number, number];
  /** Shares of the shape's length: where painting starts, and by where it is opaque. */
  start?: number;
  fadeIn?: number;
};

/** Lays a swatch of painted skin on a shape of the body. */
export const paintSwatch = ({ shape, raster, rows = [0, 1], start = 0, fadeIn }: Swatch, scene: Scene): Layer => {
  const patch = patchOf(shape);
  const panel: Panel = {
    source: (u, v) => ({ x: u * raster.width, y: lerp(...rows, lerp(start, 1, v)) * raster.height }),
    target: (u, v) => patch(u, lerp(start, 1, v)),
    opacity: (_u, v) => (fadeIn ? smoothStep(0, fadeIn, lerp(start, 1, v)) : 1),
  };
  return addGrain(drawPanel(panel, { raster, density: 1 }, scene), scene);
};

export const paintHand = (side: Side, scene: Scene): Layer => {
  const { figure, skin, lighting } = scene;
  const arm = figure.arms[side];
  const raster = arm.pocket ? tintHand(arm, side, skin.arms[side], lighting) : skin.hands[side];
  return paintSwatch({ shape: bareHand(figure, side), raster, fadeIn: 0.17 }, scene);
};
