import { between } from "../../geometry/point";
import { evenly, lerp, quantile } from "../../geometry/scalar";
import { colourAt, luminance, type Raster } from "../../image/raster";
import { type Leg, limbSpanAt } from "./figure";

/** Skin with less than this share of its leg's light lies in shadow. */
const SHADED = 0.62;
/** The share of a leg's length that an old hem's shadow can take. More is the shade of the place. */
const LONGEST = 0.22;

/** The leg with its own skin starting below the shadow that the sun threw of an old hem, which would stay as a stain. */
export const belowHemShade = (view: Raster, leg: Leg): Leg => {
  const { realFrom, shodFrom } = leg;
  const rows = evenly(30, (share) => {
    const t = lerp(realFrom, Math.max(realFrom, shodFrom), share);
    const { left, right } = limbSpanAt(leg, t);
    const levels = evenly(7, (u) => luminance(...colourAt(view, between(left, right, lerp(0.2, 0.8, u)))));
    return { t, light: quantile(levels, 0.35) };
  });
  const usual = quantile(
    rows.map(({ light }) => light),
    0.75,
  );
  const lit = rows.find(({ light }) => light > SHADED * usual);
  return lit && lit.t - realFrom < LONGEST ? { ...leg, realFrom: lit.t } : leg;
};
