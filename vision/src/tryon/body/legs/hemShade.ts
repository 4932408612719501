import { between } from "../../../geometry/point";
import { evenly, lerp, mean, quantile } from "../../../geometry/scalar";
import { isInside } from "../../../image/mask";
import { luminance, luminanceAt, type Raster, type Rgb } from "../../../image/raster";
import { type Leg, limbSpanAt } from "../figure";
import type { BodyParts } from "../frame";
import { isSkinOrShoe } from "./ankles";

/** Skin with less than this share of its leg's light lies in shadow. */
const SHADED = 0.66;
/** The share of a leg's length that an old hem's shadow can take. More is the shade of the place. */
const LONGEST = 0.22;
/** Cloth that covers more than this share of the width, in more than this many of its 80 rows, is no mere strap. */
const BREAK = { across: 0.2, rows: 2 };

/**
 * The leg with its own skin starting where all of its width shows from there down, and below the shadow of an old hem.
 * A sliver beside a bag, a hole in jeans, a patch of tights or that shadow would stay as a stain.
 */
export const belowHemShade = (view: Raster, parts: BodyParts, tone: Rgb, leg: Leg): Leg => {
  const [isLeg, isPerson] = [isSkinOrShoe(parts), isInside(parts.whole)];
  const rows = evenly(81, (share) => {
    const t = leg.shodFrom * share;
    const { left, right } = limbSpanAt(leg, t);
    const probes = evenly(7, (u) => between(left, right, lerp(0.2, 0.8, u)));
    const levels = probes.map((probe) => luminanceAt(view, probe));
    const covered = mean(probes.map(({ x, y }) => Number(isPerson(x, y) && !isLeg(x, y))));
    return { t, light: quantile(levels, 0.35), covered };
  });
  const isBroken = (_: unknown, at: number): boolean =>
    rows.slice(Math.max(0, at - BREAK.rows), at + 1).every(({ covered }) => covered > BREAK.across);
  const unbroken = rows.slice(Math.max(0, rows.findLastIndex(isBroken)));
  const from = unbroken.findIndex(({ covered }) => !covered);
  if (from < 0 || unbroken.length - from < BREAK.rows) return { ...leg, realFrom: 1 };
  const shown = unbroken.slice(from);
  const [first, last] = [shown[0], shown[shown.length - 1]];
  // Between a hem and a boot all of it can lie in shadow.
  const isShort = last.t - first.t < LONGEST;
  const usual = isShort
    ? luminance(...tone)
    : quantile(
        shown.map(({ light }) => light),
        0.75,
      );
  const lit = shown.find(({ light }) => light > SHADED * usual) ?? last;
  return { ...leg, realFrom: lit.t - first.t < LONGEST ? lit.t : first.t };
};
