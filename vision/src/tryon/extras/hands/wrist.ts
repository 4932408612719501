import { headingAt } from "../../../geometry/path";
import { between, type Side, step } from "../../../geometry/point";
import { clamp, lerp } from "../../../geometry/scalar";
import { type Patch, widthOf } from "../../../geometry/strip";
import { limbSpanAt } from "../../body/figure";
import type { Worn } from "../../cloth/dress";
import type { Scene } from "../../scene";

/** `band` goes round it, and is so many pixels wide. */
type Wrist = { width: number; band: (width: number) => Patch };

/** Just below the cuff, if a sleeve reaches that far. */
export const measureWrist = (side: Side, worn: Worn[], { figure }: Scene): Wrist => {
  const arm = figure.arms[side];
  const wrist = limbSpanAt(arm, clamp(Math.max(...worn.map(({ sleeveReach }) => sleeveReach)) + 0.04, 0.96, 1.04));
  return {
    width: widthOf(wrist),
    band: (width) => (u, v) =>
      step(between(wrist.left, wrist.right, lerp(-0.08, 1.08, u)), headingAt(arm.axis, 0.97), (v - 0.5) * width),
  };
};
