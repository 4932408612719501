import { speckle } from "../../geometry/noise";
import { lerp, smoothStep } from "../../geometry/scalar";
import { chromaOf } from "../../image/colour";
import { luminance } from "../../image/raster";
import type { Lighting } from "../body/light/lighting";
import type { Scene } from "../scene";
import type { Layer } from "./layer";

/** A uniform number within ±1 has this deviation. */
const SPECKLE_DEVIATION = 0.58;

/**
 * A phone that sees little but the piece boosts its colour, so that it would glow beside a face, and pulls its darks and
 * lights toward grey. `fading` is the share of the colour that is taken back, and `contrast` that of a full S-curve.
 */
const AMONG_OTHER_THINGS = { fading: 0.08, contrast: 0.3 };
/** Bright dyes are boosted until they clip. At full chroma they fade this many times more, and lose this share of their light. */
const GLARE = { fading: 0.3, dimming: 0.1 };
/** The grey level that the S-curve takes to white. */
const SHOULDER = 245;

const grainAt = (at: number, seed: number, grain: number): number => (speckle(at, seed) * grain) / SPECKLE_DEVIATION;

const expose = (layer: Layer, { black, white, grain }: Lighting): Layer => {
  const { fading, contrast } = AMONG_OTHER_THINGS;
  const { data, top } = layer;
  const [red, green, blue] = white.map((level, channel) => (level - black[channel]) / 255);
  for (let at = 0; at < data.length; at += 4) {
    if (!data[at + 3]) continue;
    const grey = luminance(data[at], data[at + 1], data[at + 2]);
    const chroma = chromaOf(data[at], data[at + 1], data[at + 2]);
    const glare = smoothStep(70, 230, chroma);
    // A pastel or a navy has no colour to spare.
    const paling = fading * (smoothStep(25, 70, chroma) + GLARE.fading * glare);
    const light = 1 - GLARE.dimming * glare;
    const shift = grainAt(at, top, grain) + contrast * (255 * smoothStep(0, SHOULDER, grey) - grey);
    data[at] = black[0] + lerp(data[at], grey, paling) * light * red + shift;
    data[at + 1] = black[1] + lerp(data[at + 1], grey, paling) * light * green + shift;
    data[at + 2] = black[2] + lerp(data[at + 2], grey, paling) * light * blue + shift;
  }
  return layer;
};

/** Adds the photo's noise to a layer, in place. */
export const addGrain = (layer: Layer, { lighting: { grain } }: Scene): Layer => {
  const { data, top } = layer;
  for (let at = 0; at < data.length; at += 4) {
    const shift = data[at + 3] && grainAt(at, top, grain);
    for (let channel = at; shift && channel < at + 3; channel++) data[channel] += shift;
  }
  return layer;
};

/** Makes a layer from another photo look as if this camera had taken it, in place. */
export const develop = (layer: Layer, { lighting }: Scene): Layer => expose(layer, lighting);
