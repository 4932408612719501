import { pathAt } from "../../geometry/path";
import { bothSides, distance, scale, type Side } from "../../geometry/point";
import { clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import { patchOf } from "../../geometry/strip";
import { meanColour } from "../../image/colour";
import { pixelCentre } from "../../image/mask";
import { showsOnlyAnkle } from "../body/figure";
import { bareLeg } from "../body/skinShapes";
import { type Layer, opacityAt } from "../draw/layer";
import type { Scene } from "../scene";
import type { OldHems } from "./oldHems";

const UNCHANGED = [1, 1, 1];
/** Any more would bring out the noise of a deep shadow. */
const GAIN = [0.6, 3] as const;
/** Toes lay clear of the old hem, and get only this share of the change. They start so many units below the ankle. */
const TOES = { share: 0.35, from: 0.1, to: 0.3 };

/** By how much each channel of a real ankle has to grow to match the painted leg under it. */
const gainOf = (side: Side, real: Layer, hems: OldHems, { figure, skin, photo, zoom }: Scene): number[] => {
  const [leg, swatch] = [figure.legs[side], skin.legs[side]];
  if (!showsOnlyAnkle(leg) || !hems.isTakenOff(pathAt(leg.axis, 0.6))) return UNCHANGED;
  const onLeg = patchOf(bareLeg(figure, side));
  const places = evenly(16, (down) => evenly(7, (across) => [lerp(0.15, 0.85, across), lerp(0.82, 0.99, down)]))
    .flat()
    .map(([u, v]) => ({ shown: scale(onLeg(u, v), zoom), painted: { x: u * swatch.width, y: v * swatch.height } }))
    .filter(({ shown }) => opacityAt(real, shown) > 0.3);
  if (!places.length) return UNCHANGED;
  const shown = meanColour(
    photo,
    places.map((place) => place.shown),
  );
  return meanColour(
    swatch,
    places.map((place) => place.painted),
  ).map((level, channel) => clamp(level / (shown[channel] + 1), ...GAIN));
};

/** An ankle that peeped from under the old hem has its shade, or the glow of the floor. It takes the light of its leg, in place. */
export const relightAnkles = (real: Layer, hems: OldHems, scene: Scene): Layer => {
  const { figure, zoom } = scene;
  const gains = bothSides((side) => gainOf(side, real, hems, scene));
  if (gains.left === gains.right) return real;
  const ankles = bothSides((side) => pathAt(figure.legs[side].axis, 1));
  for (let index = 0; index < real.width * real.height; index++) {
    if (!real.data[4 * index + 3]) continue;
    const { x, y } = pixelCentre(real, index);
    const at = { x: (real.left + x) / zoom, y: (real.top + y) / zoom };
    const side = distance(at, ankles.left) < distance(at, ankles.right) ? "left" : "right";
    const share = lerp(1, TOES.share, smoothStep(TOES.from, TOES.to, (at.y - ankles[side].y) / figure.unit));
    // What is light already, such as the other foot, gains little.
    const dimness = gains[side][0] > 1 ? smoothStep(300, 220, gains[side][0] * real.data[4 * index]) : 1;
    gains[side].forEach((gain, channel) => (real.data[4 * index + channel] *= gain ** (share * dimness)));
  }
  return real;
};
