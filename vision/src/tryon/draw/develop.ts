import { speckle } from "../../geometry/noise";
import type { Scene } from "../scene";
import type { Layer } from "./layer";

/** A uniform number within ±1 has this deviation. */
const SPECKLE_DEVIATION = 0.58;

/** Adds the photo's noise to a layer, in place. */
export const addGrain = (layer: Layer, { lighting }: Scene): Layer => {
  const { data } = layer;
  for (let at = 0; at < data.length; at += 4) {
    if (!data[at + 3]) continue;
    const grain = (speckle(at, layer.top) * lighting.grain) / SPECKLE_DEVIATION;
    for (let channel = 0; channel < 3; channel++) data[at + channel] += grain;
  }
  return layer;
};

/** Makes a layer from another photo look as if this camera had taken it, in place. */
export const develop = (layer: Layer, scene: Scene): Layer => {
  const { black, white } = scene.lighting;
  const { data } = layer;
  for (let channel = 0; channel < 3; channel++) {
    const gain = (white[channel] - black[channel]) / 255;
    for (let at = channel; at < data.length; at += 4) data[at] = black[channel] + data[at] * gain;
  }
  return addGrain(layer, scene);
};
