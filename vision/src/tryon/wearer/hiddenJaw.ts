import { clipBox, padBox } from "../../geometry/box";
import { depthWithin, nearestOnSegment } from "../../geometry/path";
import { across, between, direction, outward, type Point, SIDES, step } from "../../geometry/point";
import { evenly, extentOf, lerp, smoothStep } from "../../geometry/scalar";
import { middleOf, widthOf } from "../../geometry/strip";
import { type Area, where } from "../../image/area";
import { shrink } from "../../image/distance";
import { isInside, luminanceOf, maskFrom, sampleMask } from "../../image/mask";
import { spreadColour } from "../../image/spread";
import { chinOf } from "../body/figure";
import type { Layer } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";

/** In units: how much of the face's edge has the scarf's colour, and how much of the jaw turns under. */
const [TINTED, TURN] = [0.022, 0.03];
/** The share of the light that reaches the underside. */
const UNDERSIDE = 0.8;
/** In units from the line of the mouth. */
const LIPS = 0.02;

/** From cheek to cheek, a little inside where most jaws are. */
const jawLine = ({ figure: { pose }, parts }: Scene): Point[] => {
  const { x, y } = between(middleOf(pose.mouth), chinOf(pose), 0.75);
  // A chin that is tucked into a scarf is longer than the foreshortened face suggests.
  const [ears, chin] = [
    middleOf(pose.ear),
    between(middleOf(pose.eye), chinOf(pose), isInside(parts.skin)(x, y) ? 0.98 : 1.1),
  ];
  const sideways = across(direction(middleOf(pose.eye), chin));
  const [left, right] = SIDES.map((side) =>
    evenly(12, (t) => {
      const reach = 0.46 * widthOf(pose.ear) * Math.cos((t * Math.PI) / 2);
      return step(between(ears, chin, Math.sin((t * Math.PI) / 2)), sideways, outward(side) * reach);
    }),
  );
  return [...left, ...right.toReversed()];
};

/** The lower face in the colours of its `skin`. It lies under the real one, and shows where a scarf or collar hid that. */
export const paintJaw = (skin: Area, scene: Scene): Layer => {
  const { figure, parts, zoom } = scene;
  const { pose, unit } = figure;
  const line = jawLine(scene);
  const [[left, right], [top, bottom]] = (["x", "y"] as const).map((axis) =>
    extentOf(line.map((point) => point[axis])),
  );
  const box = clipBox(padBox({ left, top, width: right - left, height: bottom - top }, 2), parts.whole);
  const jaw = lift(
    where({ ...parts.whole, box }, (x, y) => smoothStep(-2, 1, depthWithin(line, { x, y }))),
    scene,
  );
  const placeOf = (x: number, y: number): Point => ({ x: (jaw.left + x + 0.5) / zoom, y: (jaw.top + y + 0.5) / zoom });
  const seen = maskFrom(jaw, (_, column, row) => {
    const { x, y } = placeOf(column, row);
    return nearestOnSegment({ x, y }, pose.mouth.left, pose.mouth.right).gap < LIPS * unit ? 0 : sampleMask(skin, x, y);
  });
  const [clean, toEdge] = [TINTED, TINTED / 4].map((rim) => spreadColour(jaw, shrink(seen, rim * unit * zoom)));
  const [{ data }, inner, edge] = [clean, luminanceOf(clean), luminanceOf(toEdge)];
  // Any lighter than the edge of the real face, it would look like a second chin.
  const light = maskFrom(
    jaw,
    (index, x, y) =>
      Math.min(1, edge.data[index] / inner.data[index] || 1) *
      lerp(UNDERSIDE, 1, smoothStep(0, TURN * unit, depthWithin(line, placeOf(x, y)))),
  );
  return { ...jaw, data: data.map((level, at) => (at % 4 === 3 ? level : level * light.data[at >> 2])) };
};
