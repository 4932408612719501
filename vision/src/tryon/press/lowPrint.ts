import type { UpperAnatomy } from "../../anatomy/anatomy";
import { lerp, mean } from "../../geometry/scalar";
import { alphaOf } from "../../image/mask";
import type { Raster } from "../../image/raster";
import { flatBody } from "../cloth/flat";
import { coloursOf, lostShare, type Palette, paletteOf } from "./palette";

type Stretch = readonly [number, number];

/** Shares of the body, across and down: where a waistband crosses a top that is tucked in, and the sides, which a placed print seldom reaches. */
const AT_WAISTBAND = { across: [0.25, 0.75], down: [0.58, 0.68] } as const;
// prettier-ignore
const BESIDE = { across: [[0.02, 0.13], [0.87, 0.98]], down: [0.25, 0.95] } as const;
/** The least share of the cloth there that has colours which the sides lack. */
const LEAST_PRINTED = 0.05;

/** Whether a picture or lettering runs so far down a top that tucking it in would cut through it. */
export const hasLowPrint = (raster: Raster, anatomy: UpperAnatomy): boolean => {
  // What runs down a shirt is its placket.
  if (anatomy.neckStyle === "turnDown") return false;
  const { patch } = flatBody(anatomy, alphaOf(raster), raster);
  const paletteIn = (across: Stretch, down: Stretch): Palette =>
    paletteOf(coloursOf(raster, (u, v) => patch(lerp(...across, u), lerp(...down, v))));
  const middle = paletteIn(AT_WAISTBAND.across, AT_WAISTBAND.down);
  return mean(BESIDE.across.map((side) => lostShare(middle, paletteIn(side, BESIDE.down)))) > LEAST_PRINTED;
};
