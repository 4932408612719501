import { direction, distance } from "../../../geometry/point";
import { evenly, lerp, mean } from "../../../geometry/scalar";
import type { Patch } from "../../../geometry/strip";
import { colourAt, luminance, type Raster } from "../../../image/raster";
import type { Prop } from "../prop";

/**
 * What speaks for an end being the heel, fitted to 59 model-labelled pairs: it is narrow, it is far from the camera,
 * and its middle is dark and unlike its rim, as an opening is. A sandal has no opening.
 */
const WEIGHTS = {
  closed: { width: -6, farness: 0.9, light: -1.5, hollowness: 1 },
  open: { width: -6, farness: 0.4, light: 0, hollowness: 0 },
};
/** In grey levels: so that noise on black leather does not count as contrast. */
const GLARE = 15;

const likenessToHeel = (photo: Patch, sketch: Raster, weights: typeof WEIGHTS.open): number => {
  const lightAt = (u: number, v: number): number => Math.log(GLARE + luminance(...colourAt(sketch, photo(u, v))));
  const rows = evenly(11, (v) => evenly(13, (u) => lightAt(lerp(0.14, 0.86, u), lerp(0.08, 0.29, v))));
  const hollowness = mean(rows.flatMap((row) => row.map((light) => Math.abs(light - row[6]))));
  const width = mean([0.15, 0.2, 0.25, 0.3].map((v) => distance(photo(0, v), photo(1, v))));
  return (
    weights.width * Math.log(width) +
    weights.farness * direction(photo(0.5, 0), photo(0.5, 1)).y +
    weights.light * mean(rows.flatMap((row) => row.slice(3, -3))) +
    weights.hollowness * Math.log(0.03 + hollowness)
  );
};

/** The same shoe, turned round if its toe came first. */
export const heelFirst = (photo: Patch, { kind, sketch }: Pick<Prop, "kind" | "sketch">): Patch => {
  // A boot's shaft is as wide as its toe, and boots stand upright in their photos.
  if (kind === "boots") return photo;
  const turned: Patch = (u, v) => photo(1 - u, 1 - v);
  const weights = WEIGHTS[kind === "sandals" ? "open" : "closed"];
  return likenessToHeel(turned, sketch, weights) > likenessToHeel(photo, sketch, weights) ? turned : photo;
};
