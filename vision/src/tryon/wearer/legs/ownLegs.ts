import { pathAt } from "../../../geometry/path";
import { bothSides, otherSide, type Point, scale, SIDES, type Sides } from "../../../geometry/point";
import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { seriesAt } from "../../../geometry/series";
import { type Area, rowsOf, where } from "../../../image/area";
import { sampleMask } from "../../../image/mask";
import { colourAt } from "../../../image/raster";
import { type Figure, nearerLeg, shareDown } from "../../body/figure";
import { probeLeg, shiftBetween, shifted, shiftsBy, usualShift } from "../../body/skin/legShifts";
import { HEM_SHADOW } from "../../body/skin/skinTextures";
import { type Layer, opacityAt } from "../../draw/layer";
import { lift } from "../../draw/lift";
import type { Scene } from "../../scene";
import { type OldHems, placePastHem } from "../oldHems";

/** As a share of the leg: the length over which real skin takes over from the paint. A foot is always its own. */
const FADE = 0.13;
/** In units: the edge of a foot that lay against the old clothes is tinted by them. */
const FOOT_EDGE = 0.011;
/** In units for the whole length of a leg: how fast an ankle widens into its foot. */
const ANKLE_FLARE = 0.6;
/** In units: skin this near a leg is its own, and not the foot of a twin that stands higher. */
const BESIDE = 0.025;
/** Any more would bring out the noise of a deep shadow. */
const MOST_SHIFT = [-0.8, 1.6] as const;
/** As a shift: how much lighter than the rest of its row a highlight is. */
const GLEAM = 0.3;
/** Toes lay clear of the old hem, and get only this share of the change. They start so many units below the ankle. */
const TOES = { share: 0.35, from: 0.06, to: 0.26 };

/** How much of the photo's skin is used, by the leg that it lies on. Where they cross, that is the nearer one. */
const realShareAt = (point: Point, from: Sides<number>, figure: Figure): number => {
  const places = bothSides((side) => placePastHem(figure.legs[side], point, figure.unit));
  const nearer = nearerLeg(figure);
  const side = places[nearer].outside < Math.max(0, places[otherSide(nearer)].outside) ? nearer : otherSide(nearer);
  const shares = bothSides((each) => {
    const [{ t, outside, leeway }, { realFrom }] = [places[each], figure.legs[each]];
    // A real ankle that is wider than the painted one would start in a ledge.
    const intoFoot = t < 1 && realFrom > 0.8 ? ANKLE_FLARE * figure.unit * Math.max(0, t - 0.93) : Infinity;
    const faded = smoothStep(Math.min(realFrom, 0.95), Math.min(realFrom + FADE, 1), t);
    return t < from[each] ? 0 : faded * clamp(Math.min(leeway, intoFoot) - outside);
  });
  return places[side].outside < BESIDE * figure.unit ? shares[side] : Math.max(shares.left, shares.right);
};

/** Real skin has the old hem's shade, the tint of tights or the glow of the floor. It takes the tone of its painted leg, in place. */
const matchPaint = (real: Layer, area: Area, { figure, skin, photo, zoom }: Scene): Layer => {
  const rowsOfLegs = bothSides((side) => {
    const [leg, swatch] = [figure.legs[side], skin.legs[side]];
    const probes = probeLeg(figure, side, swatch, (at) =>
      sampleMask(area, at.x, at.y) > 0.15 ? colourAt(photo, scale(at, zoom)) : null,
    );
    const fromPaint = shiftsBy("row", probes, usualShift(probes));
    return (y: number) => {
      const t = shareDown(leg, y);
      const share = lerp(1, TOES.share, smoothStep(TOES.from, TOES.to, (y - pathAt(leg.axis, 1).y) / figure.unit));
      const shifts = fromPaint.map((channel) => share * clamp(-seriesAt(channel, t), ...MOST_SHIFT));
      return { x: pathAt(leg.axis, t).x, shifts };
    };
  });
  const { data, width, height } = real;
  const paint = colourAt(skin.legs.left, { x: skin.legs.left.width / 2, y: 0.75 * skin.legs.left.height })[1];
  for (let y = 0; y < height; y++) {
    const { left, right } = bothSides((side) => rowsOfLegs[side]((real.top + y) / zoom));
    // Where the legs cross, both get the same.
    const slope = (right.x - left.x) / ((right.x - left.x) ** 2 / 2 + (2 * BESIDE * figure.unit) ** 2);
    for (let x = 0, at = 4 * y * width; x < width; x++, at += 4) {
      if (!data[at + 3]) continue;
      const toRight = clamp(0.5 + slope * ((real.left + x) / zoom - (left.x + right.x) / 2));
      const rise = lerp(left.shifts[1], right.shifts[1], toRight);
      // What would come out much lighter than the paint lay outside the shade.
      const share = rise > 0 ? clamp((2 * GLEAM - shiftBetween(paint, data[at + 1])) / (GLEAM + rise)) : 1;
      for (let channel = 0; channel < 3; channel++)
        data[at + channel] = shifted(
          data[at + channel],
          share * lerp(left.shifts[channel], right.shifts[channel], toRight),
        );
    }
  }
  return real;
};

/** The photo's own `skin` of the legs `from` these shares down, to lie over the `painted` ones. */
export const ownLegs = (
  skin: Area,
  from: Sides<number>,
  painted: Layer[],
  hems: OldHems,
  scene: Scene,
): { area: Area; layer: Layer } => {
  const { figure, zoom } = scene;
  const top = Math.min(...SIDES.map((side) => pathAt(figure.legs[side].axis, from[side]).y));
  const area = where(rowsOf(skin, top), (x, y, index) => {
    const isOverPaint =
      y < figure.levels.ankle ? 1 : Math.max(...painted.map((leg) => opacityAt(leg, scale({ x, y }, zoom))));
    return realShareAt({ x, y }, from, figure) * hems.clearance(index, lerp(FOOT_EDGE, HEM_SHADOW, isOverPaint));
  });
  return { area, layer: matchPaint(lift(area, scene), area, scene) };
};
