import { between } from "../../geometry/point";
import { evenly, lerp, quantile } from "../../geometry/scalar";
import { isInside } from "../../image/mask";
import { luminance, luminanceAt, type Raster, type Rgb } from "../../image/raster";
import { isSkinOrShoe } from "./ankles";
import { type Leg, limbSpanAt } from "./figure";
import type { BodyParts } from "./frame";

/** Skin with less than this share of its leg's light lies in shadow. */
const SHADED = 0.66;
/** The share of a leg's length that an old hem's shadow can take. More is the shade of the place. */
const LONGEST = 0.22;

/**
 * The leg with its own skin starting where all of its width shows, and below the shadow of an old hem. A sliver beside
 * a bag, or that shadow, would stay as a stain.
 */
export const belowHemShade = (view: Raster, parts: BodyParts, tone: Rgb, leg: Leg): Leg => {
  const { realFrom, shodFrom } = leg;
  if (realFrom >= shodFrom) return leg;
  const [isLeg, isPerson] = [isSkinOrShoe(parts), isInside(parts.whole)];
  const rows = evenly(30, (share) => {
    const t = lerp(realFrom, shodFrom, 0.98 * share);
    const { left, right } = limbSpanAt(leg, t);
    const probes = evenly(7, (u) => between(left, right, lerp(0.2, 0.8, u)));
    const levels = probes.map((probe) => luminanceAt(view, probe));
    return { t, light: quantile(levels, 0.35), isWhole: probes.every(({ x, y }) => isLeg(x, y) || !isPerson(x, y)) };
  });
  // If no row is whole, only the last is left.
  const shown = rows.slice(rows.findIndex(({ isWhole }) => isWhole));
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
