import { march, pathAt } from "../../../geometry/path";
import { between, bothSides, DOWN, otherSide, type Side, type Sides } from "../../../geometry/point";
import { bell, clamp, evenly, lerp, quantile } from "../../../geometry/scalar";
import { middleOf } from "../../../geometry/strip";
import { type Area, where } from "../../../image/area";
import { isInside } from "../../../image/mask";
import { bootTop } from "../../body/figure";
import type { Scene } from "../../scene";
import { centimetreOf, type Outcome } from "../prop";
import { shinAt } from "./shin";

/** In centimetres: how far under the ankle a shoe is looked for, and how far over it the tongue of a low one reaches. */
const [UNDER_ANKLE, TONGUE] = [8, 2];
/** In centimetres: how far two tops may differ, how far each dips in front, and how far a shoe reaches from its leg's middle. */
const [UNEVEN, DIP, REACH] = [0.8, 1.2, 4.5];

/** How many pixels above the ankle a shoe ends. Null where the photo shows skin going into it. */
const heightOf = (side: Side, scene: Scene): number | null => {
  const { figure, parts } = scene;
  const [cm, ankle] = [centimetreOf(scene), pathAt(figure.legs[side].axis, 1).y];
  const [start, isShoe] = [pathAt(figure.legs[side].axis, bootTop(figure) - 0.12).y, isInside(parts.shoes)];
  const onShin = (u: number, y: number): number =>
    between(shinAt(side, y, scene).left, shinAt(side, y, scene).right, u).x;
  const lowest = ankle + UNDER_ANKLE * cm;
  const tops = evenly(
    9,
    (u) => start + march({ x: u, y: start }, DOWN, lowest - start, (_, y) => !isShoe(onShin(u, y), y)),
  );
  const top = quantile(tops, 0.15);
  const around = evenly(11, (v) => top + lerp(-2, UNDER_ANKLE, v) * cm);
  const bare = around.flatMap((y) => evenly(5, (u) => isInside(parts.skin)(onShin(u, y), y))).filter(Boolean);
  return quantile(tops, 0.6) > lowest - 1 || bare.length > 3 ? null : ankle - top;
};

const above = (tops: Sides<number>, scene: Scene): Area => {
  const [cm, { shoes }] = [centimetreOf(scene), scene.parts];
  const middles = bothSides((side) => middleOf(shinAt(side, tops[side], scene)).x);
  return where(shoes, (x, y, index) => {
    const side = Math.abs(x - middles.left) < Math.abs(x - middles.right) ? "left" : "right";
    // Where one shoe stands before the other, its top cannot be told from that one's shaft.
    const isShared = Math.abs(x - middles[otherSide(side)]) < REACH * cm;
    const top = isShared ? Math.min(tops.left, tops.right) : tops[side];
    return clamp(top - y + DIP * (bell(x, middles[side], 2.5 * cm) - 0.4) * cm) / shoes.data[index];
  });
};

/** Cuts the person's own shoes to one height, since the top of the taller one is more likely tights or a cuff. */
export const levelBootTops = (scene: Scene): Outcome => {
  const { left, right } = bothSides((side) => heightOf(side, scene));
  if (left === null || right === null) return { placed: [] };
  const cm = centimetreOf(scene);
  const height = Math.max(Math.min(left, right) + UNEVEN * cm, TONGUE * cm);
  const tops = bothSides(
    (side) => pathAt(scene.figure.legs[side].axis, 1).y - clamp({ left, right }[side], TONGUE * cm, height),
  );
  return { placed: [], hides: [above(tops, scene)] };
};
