import { nearestOnSegment } from "../../../geometry/path";
import type { Point } from "../../../geometry/point";
import { lerp, smoothStep } from "../../../geometry/scalar";
import { type Area, firm, possibly, where, without } from "../../../image/area";
import { maskFrom, sampleMask } from "../../../image/mask";
import { spreadColour } from "../../../image/spread";
import { outsideJawOf } from "../../body/head/jaw";
import { fadeLayer, type Layer } from "../../draw/layer";
import { lift } from "../../draw/lift";
import type { Scene } from "../../scene";

/** In units: how much of the jaw turns under. */
const TURN = 0.022;
/** In units past the traced jaw, which a scarf pushes in a little: where the paint fades out. */
const EDGE = [0.011, 0.003] as const;
/** The share of the light that reaches the underside. */
const UNDERSIDE = 0.84;
/** In units from the line of the mouth. */
const LIPS = 0.02;

/** The part of the jaw that a scarf or collar `spoilt`, by hiding or tinting it, in the colours of the rest of the face. */
export const paintJaw = (spoilt: Area, scene: Scene): Layer => {
  const { figure, parts, zoom } = scene;
  const [{ pose, unit }, outsideJaw] = [figure, outsideJawOf(figure)];
  const inSight = [parts.hair, parts.head].reduce(without, firm(possibly(spoilt)));
  const jaw = lift(
    where(inSight, (x, y, index) => parts.whole.data[index] * smoothStep(...EDGE, outsideJaw({ x, y }))),
    scene,
  );
  const placeOf = (x: number, y: number): Point => ({ x: (jaw.left + x + 0.5) / zoom, y: (jaw.top + y + 0.5) / zoom });
  const seen = maskFrom(jaw, (_, column, row) => {
    const { x, y } = placeOf(column, row);
    const offLips = nearestOnSegment({ x, y }, pose.mouth.left, pose.mouth.right).gap > LIPS * unit;
    return Number(offLips && sampleMask(parts.skin, x, y) - sampleMask(spoilt, x, y) > 0.7 && outsideJaw({ x, y }) < 0);
  });
  if (!seen.data.includes(1)) return fadeLayer(jaw, () => 0);
  const light = maskFrom(jaw, (_, x, y) => lerp(UNDERSIDE, 1, smoothStep(0, -TURN, outsideJaw(placeOf(x, y))))).data;
  jaw.data.set(spreadColour(jaw, seen).data.map((level, at) => (at % 4 === 3 ? level : level * light[at >> 2])));
  return jaw;
};
