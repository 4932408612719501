import { scaleBox } from "../../geometry/box";
import { mean, smoothStep } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { type Area, firm, unionOf, where, without } from "../../image/area";
import { nearnessTo } from "../../image/distance";
import { isInside, sampleMask } from "../../image/mask";
import { belowJawOf } from "../body/jaw";
import { fadeLayer, type Layer } from "../draw/layer";
import { liftFinely } from "../draw/lift";
import type { Scene } from "../scene";
import { withHairEnds } from "./hairEnds";

/** In units: how far from an old collar the jaw has its shade. */
const COLLAR_SHADE = 0.03;
/** In pixels to either side: the ins and outs of a knitted edge. */
const RAGGED = [-4, -2, 0, 2, 4];

/** Face, hair, glasses and head covering: what stays in front of every garment, pixel for pixel. */
export const headMask = ({ figure, parts }: Scene): Area => {
  const belowJaw = belowJawOf(figure);
  const face = where(without(parts.skin, parts.arms), (x, y) => smoothStep(0.05, 0.015, belowJaw({ x, y })));
  return firm(unionOf(face, parts.hair, parts.glasses, parts.head));
};

/** The head from the photo. Hair that lay on the old clothes ends in strands rather than along its mask's edge. */
export const liftHead = (head: Area, oldClothes: Area, scene: Scene): Layer => {
  const { parts, figure, zoom } = scene;
  const reach = COLLAR_SHADE * figure.unit;
  const whole = liftFinely(head, scene);
  const near = nearnessTo({ ...oldClothes, box: scaleBox(whole, 1 / zoom) }, reach);
  const lowerLip = middleOf(figure.pose.mouth).y + 0.025 * figure.unit;
  const belowJaw = belowJawOf(figure);
  const lifted = fadeLayer(whole, (x, y) => {
    const point = { x: x / zoom, y: y / zoom };
    const isSkin = sampleMask(parts.skin, point.x, point.y) > 0.4;
    if (point.y < lowerLip && (!isSkin || belowJaw(point) < -0.01)) return 1;
    if (!isSkin && sampleMask(parts.hair, point.x, point.y) >= 0.1) return 1;
    // A chin that lay in a scarf has its colour, and a ragged edge that is evened out.
    const fromCollar = reach - mean(RAGGED.map((aside) => sampleMask(near, point.x + aside, point.y)));
    const offCollar = isInside(parts.head)(point.x, point.y) ? 1 : smoothStep(0.8, 3.5, fromCollar);
    if (!isSkin) return offCollar;
    // Under the jaw skin melts into the neck, or its shadow would draw a line there.
    return offCollar * smoothStep(0.042, 0.015, belowJaw(point));
  });
  return withHairEnds(lifted, oldClothes, scene);
};
