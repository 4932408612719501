import { nearestOnSegment } from "../../geometry/path";
import type { Point } from "../../geometry/point";
import { bell, lerp, smoothStep } from "../../geometry/scalar";
import { type Area, firm, where, without } from "../../image/area";
import { distanceOutside } from "../../image/distance";
import { maskFrom, sampleMask } from "../../image/mask";
import { hullOf } from "../../image/shapes";
import { spreadColour } from "../../image/spread";
import { possibly } from "../body/emptyView";
import { outsideJawOf } from "../body/jaw";
import { fadeLayer, type Layer } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";

/** In units: how much of the jaw turns under, how soft its edge is, and half the width of the chin. */
const [TURN, SOFTNESS, CHIN] = [0.022, 0.008, 0.05];
/** In units: no more is added to the face, in case the jaw was traced round a scarf. */
const MADE_UP = { cheek: 0.028, chin: 0.055 };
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
    where(inSight, (x, y, index) => parts.whole.data[index] * smoothStep(0.7, -0.3, outsideJaw({ x, y }) / SOFTNESS)),
    scene,
  );
  const placeOf = (x: number, y: number): Point => ({ x: (jaw.left + x + 0.5) / zoom, y: (jaw.top + y + 0.5) / zoom });
  const seen = maskFrom(jaw, (_, column, row) => {
    const { x, y } = placeOf(column, row);
    const offLips = nearestOnSegment({ x, y }, pose.mouth.left, pose.mouth.right).gap > LIPS * unit;
    return Number(offLips && sampleMask(parts.skin, x, y) - sampleMask(spoilt, x, y) > 0.7 && outsideJaw({ x, y }) < 0);
  });
  const light = maskFrom(jaw, (_, x, y) => lerp(UNDERSIDE, 1, smoothStep(0, -TURN, outsideJaw(placeOf(x, y))))).data;
  jaw.data.set(spreadColour(jaw, seen).data.map((level, at) => (at % 4 === 3 ? level : level * light[at >> 2])));
  const pastFace = distanceOutside(hullOf(seen));
  return fadeLayer(jaw, (x, y) => {
    const most = lerp(MADE_UP.cheek, MADE_UP.chin, bell(x / zoom, figure.jaw.chin.x, CHIN * unit));
    return smoothStep(most, most - SOFTNESS, sampleMask(pastFace, x - jaw.left, y - jaw.top) / zoom / unit);
  });
};
