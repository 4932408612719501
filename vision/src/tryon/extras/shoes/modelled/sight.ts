import { type Box, clipBox, scaleBox } from "../../../../geometry/box";
import { outward } from "../../../../geometry/point";
import { clamp, lerp, smoothStep } from "../../../../geometry/scalar";
import { middleOf, widthOf } from "../../../../geometry/strip";
import { createRaster, paintPixel, type Rgb } from "../../../../image/raster";
import { type Layer, layerAt } from "../../../draw/layer";
import type { Place } from "../../../draw/solid";
import type { Scene } from "../../../scene";
import { shinAt } from "../shin";
import type { Stance } from "../stance";
import type { Form } from "./sculpt";

/** What a pixel shows of a form: a `place` on it, and how far that faces right, up and toward the camera. */
export type Spot = { index: number; cover: number; place: Place; facing: Place };

export type Sighting = { box: Box; spots: Spot[] };

/** In centimetres: where a form starts to follow the painted shin, its radius once it does, and its top. */
type Shaft = { from: number; radius: number; top: number };

/** In centimetres from the ankle: no form reaches further. */
const REACH = { toe: 22, back: -7, aside: 6.5 };
/** In centimetres: a line of sight that comes this near has met the form, and it moves on by at least this much. */
const [MET, LEAST_STRIDE] = [0.04, 0.25];
/** In centimetres: lines of sight this near to one that came all the way start where that one first neared the form. */
const BEAM = 0.6;
/** In centimetres: the height over which a form bends onto the shin. */
const BEND = 5;

const facingAt = (form: Form, x: number, y: number, z: number, reach: number): Place => {
  const here = form(x, y, z);
  const right = form(x + reach, y, z) - here;
  const up = form(x, y + reach, z) - here;
  const near = form(x, y, z + reach) - here;
  const length = Math.sqrt(right * right + up * up + near * near) || 1;
  return { x: right / length, y: up / length, z: near / length };
};

/** Looks at a form as it stands: turned with its foot, and with its shaft round the shin. */
export const sight = (form: Form, shaft: Shaft, stance: Stance, scene: Scene, finely = form): Sighting => {
  const [{ side, ankle, ground, cm, turn, slope }, { zoom }] = [stance, scene];
  const [sin, cos, inward, edge] = [Math.sin(turn), Math.cos(turn), -outward(side), (0.5 * scene.softness) / cm];
  const bounds = {
    left: ankle.x + (Math.min(0, sin * REACH.toe) - REACH.aside) * cm,
    top: ground - (shaft.top - slope * REACH.back) * cm,
    width: (Math.abs(sin) * REACH.toe + 2 * REACH.aside) * cm,
    height: (shaft.top + slope * (REACH.toe - REACH.back)) * cm,
  };
  const box = clipBox(scaleBox(bounds, zoom), scene.photo);
  const spots: Spot[] = [];
  for (let row = 0; row < box.height; row++) {
    const shin = shinAt(side, (box.top + row + 0.5) / zoom, scene);
    const height = (ground - shin.left.y) / cm;
    const onShin = smoothStep(shaft.from, shaft.from + BEND, height);
    const middle = lerp(ankle.x, middleOf(shin).x, onShin);
    const size = lerp(cm, widthOf(shin) / (2 * shaft.radius), onShin);
    // It ends on the floor.
    const furthest = Math.max(REACH.back, (-height - 2 * edge) / slope);
    let beamEnd = -Infinity;
    let start = REACH.toe;
    for (let column = 0; column < box.width; column++) {
      const right = ((box.left + column + 0.5) / zoom - middle) / size;
      let isScouting = right > beamEnd;
      if (isScouting) {
        beamEnd = right + BEAM;
        start = REACH.toe;
      }
      let near = 0;
      let miss = Infinity;
      for (let at = start; at > furthest && miss > MET;) {
        const gap = form(inward * (right * cos - at * sin), height + slope * at, right * sin + at * cos);
        if (isScouting && gap < BEAM + 2 * edge) {
          start = at + BEAM;
          isScouting = false;
        }
        if (gap < miss) near = at;
        miss = Math.min(miss, gap);
        at -= Math.max(LEAST_STRIDE, gap);
      }
      // The next lines of sight miss by nearly as much.
      column += Math.max(0, Math.floor(0.8 * (miss - 2 * edge) * size * zoom));
      if (miss >= 2 * edge) continue;
      near -= Math.min(0, miss);
      const place = { x: inward * (right * cos - near * sin), y: height + slope * near, z: right * sin + near * cos };
      const { x, y, z } = facingAt(finely, place.x, Math.max(place.y, 3 * edge), place.z, edge);
      const facing = { x: inward * x * cos + z * sin, y, z: z * cos - inward * x * sin };
      spots.push({ index: row * box.width + column, cover: clamp(1 - (miss - MET) / (2 * edge)), place, facing });
    }
  }
  return { box, spots };
};

/** What is painted on a spot. Null leaves it clear. */
export type Coat = { colour: Rgb; opacity: number } | null;

export const paintSpots = ({ box, spots }: Sighting, coatAt: (spot: Spot) => Coat): Layer => {
  const layer = layerAt(box, createRaster(box));
  for (const spot of spots) {
    const coat = coatAt(spot);
    if (coat) paintPixel(layer, spot.index, coat.colour, coat.opacity * spot.cover);
  }
  return layer;
};
