import type { Side } from "../../../geometry/point";
import { clamp } from "../../../geometry/scalar";
import { colourBetween } from "../../../image/colour";
import { alphaOf } from "../../../image/mask";
import { indicesIn } from "../../../image/shapes";
import { wasSleeved } from "../../body/figure";
import { toneAcross } from "../../body/skin/handTexture";
import type { Layer } from "../../draw/layer";
import type { Scene } from "../../scene";

/** The share of the difference that goes, and the most that a colour may change by. More is a glove. */
const [EVENING, GAIN] = [0.9, [0.6, 1.8] as const];

/** A hand out of a sleeve may be cold, sunlit or in the old cuff's shade. It takes the tone of its painted arm, in place. */
export const relightHand = (real: Layer, side: Side, { figure, skin }: Scene): Layer => {
  const indices = wasSleeved(figure.arms[side]) ? indicesIn(alphaOf(real)) : [];
  if (!indices.length) return real;
  const painted = toneAcross(skin.arms[side], 0.86);
  const shown = colourBetween(real, indices, 0.35, 0.85);
  const gains = painted.map((level, channel) => (level / shown[channel]) ** EVENING);
  if (gains.some((gain) => gain !== clamp(gain, ...GAIN))) return real;
  for (let at = 0; at < real.data.length; at += 4) gains.forEach((gain, channel) => (real.data[at + channel] *= gain));
  return real;
};
