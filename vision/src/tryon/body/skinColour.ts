import { noise } from "../../geometry/noise";
import type { Point } from "../../geometry/point";
import { bell } from "../../geometry/scalar";
import { luminance, type Rgb } from "../../image/raster";
import { brightnessUnder } from "../draw/shading";
import type { Flesh } from "./flesh";
import type { Lighting } from "./lighting";

/** Light scatters under the skin and comes back red, so red fades least in shade. */
const SHADE_DEPTH: Rgb = [0.93, 1.15, 1.32];
/** In colour levels, on the darkest skin: its highlight, and the share of that which a tone holds already. */
const GLOSS = { peak: 30, inTone: 0.22 };
const FLUSH_TINT: Rgb = [0.004, -0.035, -0.03];

/** What skin mirrors of the light is white whatever its tone, and is most of what gives dark skin its form. */
const glossOn = (tone: Rgb, { side }: Lighting, faceX: number, faceY: number): number =>
  GLOSS.peak * (bell(faceX, 0.3 * side, 0.26) * bell(faceY, -0.3, 0.4) - GLOSS.inTone) * (1 - luminance(...tone) / 255);

/** The tone of skin that has this colour where it faces the camera. */
export const withoutGloss = (colour: Rgb, lighting: Lighting): Rgb =>
  colour.map((level) => level - glossOn(colour, lighting, 0, 0)) as Rgb;

/** In colour levels: above this a camera eases a highlight toward white, and so keeps some of its form. */
const KNEE = 185;

const rollOff = (level: number): number =>
  level < KNEE ? level : KNEE + (255 - KNEE) * Math.tanh((level - KNEE) / (255 - KNEE));

const beforeRollOff = (level: number): number =>
  level < KNEE ? level : KNEE + (255 - KNEE) * Math.atanh(Math.min(0.8, (level - KNEE) / (255 - KNEE)));

/** `place` is in units, and only sets the faint mottling. */
export const skinColour = (tone: Rgb, lighting: Lighting, flesh: Flesh, place: Point): Rgb => {
  const { faceX, faceY } = flesh;
  const faceZ = Math.sqrt(Math.max(0.08, 1 - faceX * faceX));
  const length = Math.sqrt(faceX ** 2 + faceY ** 2 + faceZ ** 2);
  const mottle =
    noise(9 * place.x, 6 * place.y) +
    0.75 * noise(31 * place.x, 24 * place.y) +
    0.9 * noise(83 * place.x, 71 * place.y);
  const light =
    brightnessUnder(lighting)(faceX / length, faceY / length, faceZ / length) * flesh.exposure * (1 + 0.03 * mottle);
  const flush = 0.6 * noise(7 * place.x + 40, 5 * place.y) + 0.35 * noise(43 * place.x + 9, 37 * place.y);
  const gloss =
    glossOn(tone, lighting, faceX, faceY) * Math.min(1, flesh.exposure * flesh.tint[1]) ** 3 * (1 + 0.2 * mottle);
  return tone.map((value, channel) =>
    rollOff(
      beforeRollOff(value) * flesh.tint[channel] * light ** SHADE_DEPTH[channel] * (1 + flush * FLUSH_TINT[channel]) +
        gloss,
    ),
  ) as Rgb;
};
