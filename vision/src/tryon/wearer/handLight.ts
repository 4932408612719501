import type { Side } from "../../geometry/point";
import { clamp, evenly, lerp } from "../../geometry/scalar";
import { colourBetween, meanColour } from "../../image/colour";
import { alphaOf } from "../../image/mask";
import { indicesIn } from "../../image/shapes";
import { wasSleeved } from "../body/figure";
import { passesFor } from "../body/skinTone";
import type { Layer } from "../draw/layer";
import type { Scene } from "../scene";

/** The share of the difference that goes, and the most that a colour may change by. */
const [EVENING, GAIN] = [0.9, [0.7, 1.6] as const];

/** A hand out of a sleeve may be cold, sunlit or in the old cuff's shade. It takes the tone of its painted arm, in place. */
export const relightHand = (real: Layer, side: Side, { figure, skin }: Scene): Layer => {
  const indices = wasSleeved(figure.arms[side]) ? indicesIn(alphaOf(real)) : [];
  if (!indices.length) return real;
  const swatch = skin.arms[side];
  const painted = meanColour(
    swatch,
    evenly(9, (t) => ({ x: lerp(0.15, 0.85, t) * swatch.width, y: 0.8 * swatch.height })),
  );
  const shown = colourBetween(real, indices, 0.35, 0.85);
  // A glove keeps its colour.
  if (!passesFor(painted)(shown)) return real;
  const gains = painted.map((level, channel) => clamp((level / shown[channel]) ** EVENING, ...GAIN));
  for (let at = 0; at < real.data.length; at += 4) gains.forEach((gain, channel) => (real.data[at + channel] *= gain));
  return real;
};
