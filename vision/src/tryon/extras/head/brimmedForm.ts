import { bestOf, evenly, lerp, mean } from "../../../geometry/scalar";
import { spanAt, widthOf } from "../../../geometry/strip";
import type { Mask } from "../../../image/mask";
import { rowSpans } from "../silhouette";

/**
 * A hat that is round all over, in radii of its band: the `height` of its crown, how far its brim reaches out and how far
 * that drops. `dome` runs from 0 for a flat top to 1 for a round one.
 */
export type BrimmedForm = { height: number; dome: number; brim: number; drop: number };

/** How far along the way from the middle of the top to the edge of the brim the band is. */
export const BAND = 0.6;

/** The ring at `v` of that way. `up` is from the band. */
export const ringOf = ({ height, dome, brim, drop }: BrimmedForm, v: number): { radius: number; up: number } => {
  const out = (v - BAND) / (1 - BAND);
  if (out >= 0) return { radius: 1 + brim * out, up: -drop * out };
  const slope = ((v / BAND) ** 1.5 * Math.PI) / 2;
  const squareness = lerp(5, 2.4, dome);
  const reach = (Math.sin(slope) ** squareness + Math.cos(slope) ** squareness) ** (-1 / squareness);
  const rise = reach * Math.cos(slope);
  return { radius: reach * Math.sin(slope) * (1 - 0.16 * rise), up: height * rise };
};

/** The form that a photo shows, how far its camera was tilted down, and its band's radius and row in the photo's pixels. */
export type BrimmedPhoto = { form: BrimmedForm; tilt: number; radius: number; band: number; misfit: number };

/** In radii of the band: the usual crown and brim. An outline seen from above says little of either. */
const USUAL = { height: 1.15, brim: 0.55, drop: 0.3 };
/** As a share of the photo's width: the misfit that a whole radius off the usual counts for. */
const ODDNESS = { height: 0.03, brim: 0.03, drop: 0.02 };
/** In radians. */
const TILTS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.65, 0.8, 1];

const FORMS = [0.3, 0.4, 0.5, 0.6, 0.75, 0.9, 1.1, 1.4].flatMap((brim) =>
  [0, 0.2, 0.4, 0.6].flatMap((drop) =>
    [0, 0.5, 1].map((dome) => {
      const form = { height: 1, dome, brim, drop };
      return { form, rings: evenly(21, (v) => ringOf(form, v)) };
    }),
  ),
);

/** The form and angle that best explain the outline of a hat that stands upright. */
export const fitBrimmedForm = (mask: Mask): BrimmedPhoto => {
  const spans = rowSpans(mask);
  const rows = evenly(20, (t) => spanAt(spans, lerp(0.04, 0.96, t)));
  const fits = FORMS.flatMap(({ form: { dome, brim, drop }, rings }) =>
    TILTS.map((tilt): BrimmedPhoto => {
      const [radius, sin, cos] = [mask.width / 2 / (1 + brim), Math.sin(tilt), Math.cos(tilt)];
      const band = mask.height - radius * ((1 + brim) * sin + drop * cos);
      // The crown is as high as it can be with none of its rings past the top of the photo.
      const height = Math.min(
        ...rings.filter(({ up }) => up > 0).map((ring) => (band / radius - ring.radius * sin) / (ring.up * cos)),
      );
      const misses = rows.map((row) => {
        const level = (band - row.left.y) / radius;
        let squared = 0;
        for (const ring of rings) {
          const depth = (level - ring.up * (ring.up > 0 ? height : 1) * cos) / sin;
          squared = Math.max(squared, ring.radius ** 2 - depth ** 2);
        }
        return Math.abs(2 * radius * Math.sqrt(squared) - widthOf(row)) / mask.width;
      });
      const oddness =
        ODDNESS.height * (height - USUAL.height) ** 2 +
        ODDNESS.brim * (brim - USUAL.brim) ** 2 +
        ODDNESS.drop * (drop - USUAL.drop) ** 2;
      return { form: { height, dome, brim, drop }, tilt, radius, band, misfit: mean(misses) + oddness };
    }),
  );
  return bestOf(fits, ({ misfit }) => -misfit);
};
