import { clipBox, scaleBox, wholeOf } from "../../../geometry/box";
import { createRaster, cropRaster } from "../../../image/raster";
import type { Stacked } from "../../draw/compose";
import { type Layer, layerAt } from "../../draw/layer";
import type { Scene } from "../../scene";
import { bustBox } from "./hairShade";

const SHADOW = { strength: 0.75, lift: 0.055 };

/** Only the shadow of an open outer's fronts. They stand well off a bare chest, which would glow between them. */
export const lapelShade = (outer: Layer, scene: Scene): Stacked => {
  const bust = scaleBox(bustBox(scene), scene.zoom);
  const rows = clipBox({ ...wholeOf(outer), height: bust.top + bust.height - outer.top }, outer);
  const layer = layerAt(outer, createRaster({ width: 1, height: 1 }));
  return { layer, shadow: { ...SHADOW, caster: layerAt(outer, cropRaster(outer, rows)) } };
};
