import type { UpperAnatomy } from "../../../anatomy/anatomy";
import { evenly, lerp, quantile } from "../../../geometry/scalar";
import { boxPatch, middleOf, type Patch, patchOf, smoothStrip, widthOf } from "../../../geometry/strip";
import type { Texture } from "../../draw/panel";
import type { Clothing } from "../clothing";
import { coveredBy } from "../flat";

/** As a share of the chest's width: a hood that stands lower above the neck hung behind its piece. */
const LOWEST_HOOD = 0.24;
const ROWS = 16;

/** The cloth of half a hood: from its outer edge inward, and from its crown to its foot. */
export type Half = { patch: Patch; texture: Texture };
export type FlatHood = Record<"shell" | "lining", Half>;

/** One looks into a hood that lay spread above its piece. */
const liningOf = ({ anatomy, silhouette, size, bolt }: Clothing<UpperAnatomy>): Half | null => {
  const { neck, armpit } = anatomy;
  const isCloth = coveredBy(silhouette, size);
  const seam = Math.min(neck.left.y, neck.right.y);
  if (seam < LOWEST_HOOD * widthOf(armpit)) return null;
  const rows = evenly(ROWS, (t) => lerp(0.25, 1, t) * seam).map((y) => {
    const onCloth = evenly(81, (t) => lerp(neck.left.x, neck.right.x, 2 * t - 0.5)).filter((x) => isCloth(x, y));
    const [left, right] = [0.06, 0.94].map((share) => ({
      x: onCloth.length ? quantile(onCloth, share) : middleOf(neck).x,
      y,
    }));
    return { left, right };
  });
  const whole = patchOf(smoothStrip([...rows.slice(0, -1), neck], 2));
  return { patch: (u, v) => whole(lerp(-0.1, 0.4, u), 0.7 * v), texture: bolt };
};

/** Null for a piece without a hood. */
export const flatHood = (piece: Clothing<UpperAnatomy>): FlatHood | null => {
  const { anatomy, collar } = piece;
  if (anatomy.neckStyle !== "hood" || !collar) return null;
  const { width, height } = collar.raster;
  const shell = { patch: boxPatch({ left: 0, top: 0, width: 0.6 * width, height: 0.6 * height }), texture: collar };
  return { shell, lining: liningOf(piece) ?? shell };
};
