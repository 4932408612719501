import type { UpperAnatomy } from "../../anatomy/anatomy";
import { march } from "../../geometry/path";
import { bothSides, outward } from "../../geometry/point";
import { evenly, lerp, mean, smoothStep } from "../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../geometry/series";
import { middleOf, widthOf } from "../../geometry/strip";
import { hasCloth, isFront, slideTorso, type Torso } from "./torso";

/** As shares of the chest's width: what stands lower above the neck is a collar, and a hood at rest is this wide. */
const LOWEST_HOOD = 0.24;
const RESTING_WIDTH = 0.62;
/** A tall roll neck is all front, where at least this share of a hood's middle is out of sight on its wearer. */
const LEAST_HIDDEN = 0.5;
/** The share of its height over which a hood swells from its seam to its full width. */
const SWELL = 0.3;
const ROWS = 32;

/** A hood lies in its photo as it fell: pointed, askew or spread over the shoulders. This makes an even dome of it. */
export const roundHood = (torso: Torso, { neck, armpit }: UpperAnatomy): Torso => {
  const { raster } = torso;
  const [middle, seam, chest] = [middleOf(neck).x, Math.min(neck.left.y, neck.right.y), widthOf(armpit)];
  const hidden = evenly(ROWS, (t) => Number(hasCloth(raster, middle, t * seam) && !isFront(torso, middle, t * seam)));
  if (seam < LOWEST_HOOD * chest || mean(hidden) < LEAST_HIDDEN) return torso;

  const edges = bothSides((side) => {
    const from = side === "left" ? 0 : raster.width;
    const gapAt = (y: number): number =>
      march({ x: from, y }, { x: -outward(side), y: 0 }, raster.width, (x) => !hasCloth(raster, x, y));
    return smoothSeries(
      evenly(ROWS, (t) => from - outward(side) * gapAt(lerp(0.02, 1, t) * seam)),
      1,
    );
  });
  const radius = Math.max(RESTING_WIDTH * chest, widthOf(neck)) / 2;
  return slideTorso(torso, (y) => {
    if (y >= seam) return null;
    const rise = 1 - y / seam;
    const seen = bothSides((side) => seriesAt(edges[side], y / seam));
    const { left, right } = bothSides((side) =>
      lerp(seen[side], middle + outward(side) * radius * Math.sqrt(1 - rise ** 3), smoothStep(0, SWELL, rise)),
    );
    return [
      [left - raster.width, seen.left - 4 * raster.width],
      [left, seen.left],
      [right, seen.right],
      [right + raster.width, seen.right + 4 * raster.width],
    ];
  });
};
