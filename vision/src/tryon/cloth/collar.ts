import { middleOf, type Patch, widthOf } from "../../geometry/strip";
import type { Field, Panel } from "../draw/panel";
import type { Form } from "./draped";
import type { Yoke } from "./yoke";

/** Keeps cloth off the neck, whatever the sticker's inside mask missed, and from standing up above a sleeve. */
export const trimYoke = (target: Patch, yoke: Yoke, hasSleeves: boolean, { figure }: Form): Field => {
  const base = middleOf(figure.neck.base);
  const radius = widthOf(figure.neck.top) / 2;
  const lowest = Math.min(yoke.throat.y, base.y + 0.05 * figure.unit);
  return (u, v) => {
    if (v > 0.5) return 1;
    const { x, y } = target(u, v);
    const offCentre = Math.abs(x - base.x);
    const offNeck = Math.max(offCentre - radius, y - lowest + 0.07 * figure.unit * (offCentre / radius) ** 2);
    const tip = yoke.tips[x < base.x ? "left" : "right"];
    const inward = Math.abs(tip.x - base.x) - offCentre;
    const belowShoulder = hasSleeves
      ? y - tip.y + inward * (inward > 0 ? 0.4 + (2 * inward) / figure.unit : 1.2)
      : Infinity;
    return 0.5 + Math.min(offNeck, belowShoulder) / 2;
  };
};

/** The back of a collar or a hood, which shows behind the neck but not past the shoulders. */
export const backOfCollar = ({ source, target, tips }: Yoke, { figure }: Form): Panel => ({
  source,
  target,
  exposure: () => 0.85,
  opacity: (u, v) => {
    const { x, y } = target(u, v);
    const inward = 0.36 * widthOf(tips) - Math.abs(x - middleOf(tips).x);
    return Math.min(figure.levels.shoulder - y, y - middleOf(figure.neck.base).y + 2 * inward);
  },
});
