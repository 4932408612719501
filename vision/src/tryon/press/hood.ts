import type { UpperAnatomy } from "../../anatomy/anatomy";
import { wholeOf } from "../../geometry/box";
import { march } from "../../geometry/path";
import { bothSides, outward } from "../../geometry/point";
import { evenly, lerp, mean, smoothStep } from "../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../geometry/series";
import { middleOf, widthOf } from "../../geometry/strip";
import { maskFrom } from "../../image/mask";
import { cropRaster, isOpaqueAt, type Raster, resizeRaster } from "../../image/raster";
import { fadeLayer, mergeLayers } from "../draw/layer";
import { slideRaster } from "./slide";
import { isFront, type Torso } from "./torso";

/** As a share of the chest's width: what stands lower above the neck is a collar. */
const LOWEST_HOOD = 0.24;
/** The share of the way from the neck to each shoulder that a hood at rest covers. */
const SPREAD = 0.65;
/** A tall roll neck is all front, where at least this share of a hood's middle is out of sight on its wearer. */
const LEAST_HIDDEN = 0.5;
/** As a share of the chest's width: the height above the neck over which the hood's own foot fades into the dome. */
const FOOT = 0.12;
const ROWS = 32;

/** Stretches each row of a picture so that its outline becomes a dome. */
const domed = (hood: Raster, middle: number, radius: number): Raster => {
  const { width, height } = hood;
  const edges = bothSides((side) => {
    const from = side === "left" ? 0 : width;
    const gapAt = (y: number): number =>
      march({ x: from, y }, { x: -outward(side), y: 0 }, width, (x) => !isOpaqueAt(hood, x, y));
    return smoothSeries(
      evenly(ROWS, (t) => from - outward(side) * gapAt(lerp(0.02, 0.98, t) * height)),
      1,
    );
  });
  return slideRaster(hood, (y) => {
    const { left, right } = bothSides((side) => seriesAt(edges[side], y / height));
    const half = radius * Math.sqrt(1 - (1 - y / height) ** 2.5);
    return [0, width].map((x) => [x, lerp(left, right, 0.5 + (x - middle) / (2 * half))]);
  });
};

/** A hood lies in its photo as it fell: pointed, askew or spread out. This sets it on the shoulders as an even dome. */
export const settleHood = async (torso: Torso, { neck, shoulder, armpit }: UpperAnatomy): Promise<Torso> => {
  const { raster, inside } = torso;
  const [middle, seam, chest] = [middleOf(neck).x, Math.floor(Math.min(neck.left.y, neck.right.y)), widthOf(armpit)];
  const hidden = evenly(ROWS, (t) => Number(isOpaqueAt(raster, middle, t * seam) && !isFront(torso, middle, t * seam)));
  if (seam < LOWEST_HOOD * chest || mean(hidden) < LEAST_HIDDEN) return torso;

  const toShoulders = {
    ...wholeOf(raster),
    height: Math.floor(Math.max(seam, Math.min(shoulder.left.y, shoulder.right.y))),
  };
  const hood = await resizeRaster(cropRaster(raster, { ...toShoulders, height: Math.ceil(0.9 * seam) }), toShoulders);
  const dome = { ...toShoulders, ...domed(hood, middle, lerp(widthOf(neck), widthOf(shoulder), SPREAD) / 2) };
  const body = fadeLayer({ ...wholeOf(raster), ...raster }, (x, y) =>
    y > seam ? 1 : smoothStep(FOOT * chest, 0, seam - y) * Number(isOpaqueAt(dome, x, y)),
  );
  const zoom = raster.width / inside.width;
  return {
    raster: mergeLayers([dome, body]),
    inside: maskFrom(inside, (index, column, row) => {
      const [x, y] = [(column + 0.5) * zoom, (row + 0.5) * zoom];
      return y < dome.height && !isOpaqueAt(body, x, y) ? 1 : inside.data[index];
    }),
  };
};
