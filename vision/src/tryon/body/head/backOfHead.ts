import { noise } from "../../../geometry/noise";
import { march } from "../../../geometry/path";
import { bothSides, outward, type Point, subtract } from "../../../geometry/point";
import { bell, lerp, median, quantile, smoothStep } from "../../../geometry/scalar";
import { blendColours, colourBetween } from "../../../image/colour";
import { grow } from "../../../image/distance";
import { isInside, type Mask, maskFrom, pixelCentre } from "../../../image/mask";
import { colourAt, paintPixel, type Raster } from "../../../image/raster";
import { indicesIn } from "../../../image/shapes";
import { spreadColour } from "../../../image/spread";

/** In units from the hub: a head of flattened hair, its half width if that is short, and the least that it goes down. */
export const HEAD = { halfWidth: 0.185, cropped: 0.155, above: 0.225, below: 0.07 };
/** In pixels: how far it runs on under the photo's own hair. */
const UNDERLAP = 8;
/** In units aside at the ears and lower down. There long hair is always drawn, so that no wall shows by the jaw. */
const NAPE = { from: 0.09, to: 0.17 };
/** One pixel of hair in this many tells its length and colour. */
const SAMPLED = 11;
/** The light on the crown, and behind the neck in the head's shadow. */
const LIGHT = [1.1, 0.45] as const;
/** How many locks and strands lie between the parting and the edge, and the shares of light by which they differ. */
const STREAKS = [5, 14, 33].map((count) => ({ count, depth: 0.55 / Math.cbrt(count) }));

/** The head and shoulders in their own pixels. `cover` can hide hair, and `hub` is between the ears, level with the eyes. */
export type Bust = Record<"hair" | "whole" | "cover", Mask> & { view: Raster; hub: Point; unit: number };

/** `u` and `v` are in radii of the skull. Strands leave the parting sideways, one behind the other, and then hang. */
const lightAt = (u: number, v: number): number => {
  const strand = Math.sign(u) * Math.hypot(u, 0.87 * Math.min(0, v));
  const along = Math.atan2(Math.abs(u), Math.max(0, -v)) + Math.max(0, v) / 2;
  const streaks = STREAKS.reduce(
    (sum, { count, depth }) => sum + depth * noise(count * strand, 2.5 * along + count),
    1,
  );
  const [sheen, parting] = [0.3 * bell(along, 0.65, 0.25), 0.5 * bell(u, 0, 0.09)];
  const rounding = 0.3 * smoothStep(0.7, 1, Math.abs(strand));
  return streaks * lerp(...LIGHT, smoothStep(-0.5, 0.6, v)) * (1 + sheen - parting - rounding);
};

/** Draws the hair that a high collar hid, round the skull and behind the neck. It is as long as that in sight on each side. */
export const drawBackOfHead = (onto: Raster, { view, hair, whole, cover, hub, unit }: Bust): void => {
  // Lower down, the old clothes show through the hair.
  const clean = maskFrom(hair, (index, _, y) => (y < hub.y + NAPE.to * unit ? hair.data[index] : 0));
  const [all, samples] = [hair, clean].map((mask) => indicesIn(mask).filter((_, at) => at % SAMPLED === 0));
  const seen = all.map((index) => pixelCentre(hair, index));
  if (samples.length === 0) return;
  const [near, usual] = [spreadColour(view, clean), colourBetween(view, samples, 0.3, 0.85)];
  const sides = bothSides((side) => {
    const own = seen.map((point) => subtract(point, hub)).filter(({ x }) => outward(side) * x > 0);
    const length = Math.max(HEAD.below * unit, quantile([0, ...own.map(({ y }) => y)], 0.99) + 2.5 * UNDERLAP);
    const flattened = lerp(HEAD.cropped, HEAD.halfWidth, smoothStep(HEAD.below, NAPE.to, length / unit));
    // Full hair would otherwise get a hole where an earring or a collar's tip lay in it.
    const widest = Math.max(flattened, median([0, ...own.map(({ x }) => Math.abs(x))]) / unit);
    return { length, reach: 1 + march(hub, { x: outward(side), y: 0 }, widest * unit, isInside(whole)) };
  });
  grow(cover, UNDERLAP).data.forEach((covered, index) => {
    const point = pixelCentre(view, index);
    const { length, reach } = sides[point.x < hub.x ? "left" : "right"];
    const [aside, down] = [Math.abs(point.x - hub.x) / unit, (point.y - hub.y) / unit];
    const isNape = length > 2 * HEAD.below * unit && down > 0 && aside < Math.min(NAPE.to, NAPE.from + down / 2);
    const hidden = whole.data[index] * (isNape ? 1 : covered);
    if (!hidden || aside * unit > reach + 1) return;
    const [u, v] = [(point.x - hub.x) / reach, (point.y - hub.y) / (HEAD.above * unit)];
    const fallen = (Math.max(0, point.y - hub.y) / length) * (1 + 0.1 * noise(12 * u, 0.5));
    const opacity =
      hidden * smoothStep(1.02, 0.92, Math.hypot(u, Math.min(0, v), fallen ** 3) + 0.025 * noise(5 * u, 2 * v));
    if (!opacity) return;
    const colour = blendColours(colourAt(near, point), usual, 0.5 * smoothStep(0.5, -0.8, v));
    paintPixel(onto, index, colour, opacity, lightAt(u, v));
  });
};
