import { noise } from "../../../geometry/noise";
import type { Point } from "../../../geometry/point";
import { bell, clamp, smoothStep } from "../../../geometry/scalar";
import type { Rgb } from "../../../image/raster";
import { brightnessUnder } from "../../draw/shading";
import type { Lighting } from "../light/lighting";
import type { Flesh } from "./flesh";

/** The share of the way to white that skin goes where it mirrors the main light, the sky, and what lies behind it, and for each share of light that a crest gains. */
const SHEEN = { light: 0.12, sky: 0.28, rim: 0.11, crest: 0.22 };
/** A tone holds this much sheen already. */
const SHEEN_IN_TONE = 0.055;
/** Even a sheen has a little of the skin's colour. */
const SHEEN_TINT: Rgb = [1.06, 0.97, 0.93];
const FLUSH_TINT: Rgb = [0.004, -0.035, -0.03];

/** What skin mirrors is nearly white whatever its tone. Without it, skin looks like clay, and dark skin has no form. */
const sheenOn = ({ faceX, faceY, exposure, tint }: Flesh, { side }: Lighting): number => {
  const light = SHEEN.light * bell(faceX, 0.35 * side, 0.26) * bell(faceY, -0.3, 0.4);
  const sky = SHEEN.sky * smoothStep(-0.1, -0.8, faceY);
  const rim = SHEEN.rim * smoothStep(0.42, 0.8, Math.abs(faceX)) * (1 + 0.7 * side * Math.sign(faceX));
  const crest = SHEEN.crest * clamp(exposure - 1.06, 0, 0.2);
  return (light + Math.max(sky, rim, crest)) * Math.min(1, exposure * tint[1]) ** 5;
};

/** In colour levels: above this a camera eases a highlight toward white, and so keeps some of its form. */
const KNEE = 185;

const rollOff = (level: number): number =>
  level < KNEE ? level : KNEE + (255 - KNEE) * Math.tanh((level - KNEE) / (255 - KNEE));

const beforeRollOff = (level: number): number =>
  level < KNEE ? level : KNEE + (255 - KNEE) * Math.atanh(Math.min(0.86, (level - KNEE) / (255 - KNEE)));

/** `place` is in units, and only sets the faint mottling. */
export const skinColour = (tone: Rgb, lighting: Lighting, flesh: Flesh, place: Point): Rgb => {
  const { faceX, faceY } = flesh;
  const faceZ = Math.sqrt(Math.max(0.08, 1 - faceX * faceX));
  const length = Math.sqrt(faceX ** 2 + faceY ** 2 + faceZ ** 2);
  const mottle =
    noise(9 * place.x, 6 * place.y) +
    0.55 * noise(31 * place.x, 24 * place.y) +
    0.8 * noise(83 * place.x, 71 * place.y);
  const light =
    brightnessUnder(lighting)(faceX / length, faceY / length, faceZ / length) * flesh.exposure * (1 + 0.028 * mottle);
  const flush = 0.6 * noise(7 * place.x + 40, 5 * place.y) + 0.35 * noise(43 * place.x + 9, 37 * place.y);
  const sheen = sheenOn(flesh, lighting) * (1 + 0.3 * mottle) - SHEEN_IN_TONE * Math.min(1, tone[1] / 160);
  return tone.map((value, channel) => {
    const lit = light ** lighting.onSkin[light < 1 ? "shade" : "highlight"][channel];
    const matt = rollOff(beforeRollOff(value) * flesh.tint[channel] * lit * (1 + flush * FLUSH_TINT[channel]));
    return matt + sheen * Math.max(0, Math.min(250, lighting.white[channel] * SHEEN_TINT[channel]) - matt);
  }) as Rgb;
};
