import { bell, lerp, smoothStep } from "../../../../geometry/scalar";
import { type Profile, profileAt } from "../../../../geometry/series";
import { colourAt, type Rgb } from "../../../../image/raster";
import type { Place } from "../../../draw/solid";
import type { Scene } from "../../../scene";
import type { Stance } from "../stance";

/** In grey levels: what leather mirrors of the sky, and of the main light when that is soft and when it is hard; and its share of the floor. */
const GLOSS = { sky: 30, light: [80, 130], floor: 0.13 } as const;
const DAYLIGHT: Rgb = [0.93, 1, 1.12];
/** The share of that light by how far the leather faces up. */
// prettier-ignore
const GLINT: Profile = [[-0.25, 0], [0.05, 0.4], [0.3, 0.5], [0.55, 1], [0.85, 0]];

/** How a colour looks on a shoe. `polish` runs from 0 for cloth to 1. */
export type Finish = (colour: Rgb, facing: Place, polish: number) => Rgb;

type Surroundings = { floor: Rgb; glint: number; side: number };

const finished = ({ floor, glint, side }: Surroundings, colour: Rgb, { x, y, z }: Place, polish: number): Rgb => {
  const ofSky = smoothStep(-0.15, 0.7, y) * lerp(0.45, 1, (1 - Math.abs(z)) ** 2);
  const ofFloor = GLOSS.floor * smoothStep(0.35, -0.1, y) * lerp(0.25, 1, x * x * x * x);
  const gloss = polish && polish * (GLOSS.sky * ofSky + glint * bell(x, 0.45 * side, 0.22) * profileAt(GLINT, y));
  const light = 0.82 + 0.27 * y + 0.17 * x * side - 0.2 * x * x;
  const lit: Rgb = [0, 0, 0];
  for (let channel = 0; channel < 3; channel++) {
    const mirrored = gloss * DAYLIGHT[channel] + ofFloor * floor[channel];
    lit[channel] = colour[channel] * light + mirrored * (1 - colour[channel] / 255);
  }
  return lit;
};

export const finishAt = ({ ankle, ground }: Stance, { emptyView, lighting: { side, hardness } }: Scene): Finish => {
  const around = { floor: colourAt(emptyView, { x: ankle.x, y: ground }), glint: lerp(...GLOSS.light, hardness), side };
  return (colour, facing, polish) => finished(around, colour, facing, polish);
};
