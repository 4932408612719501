import { scaleSize } from "../../geometry/box";
import { smoothStep } from "../../geometry/scalar";
import { type Area, unionOf, where } from "../../image/area";
import { distanceOutside, grow, nearnessTo } from "../../image/distance";
import { resizeMask, sampleMask } from "../../image/mask";
import { resizeRaster } from "../../image/raster";
import { keepRegions } from "../../image/regions";
import { FRINGE } from "../body/background/emptyView";
import type { Layer } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";

/** Distances are compared in cells of this many pixels, and count as equal within this many cells. */
const [CELL, TIE] = [4, 4];
/** A leftover goes whole if this share of it is no nearer to anything that stays. So a kept bag keeps its strap. */
const CLINGING = 0.25;

const leftoversOf = (gone: Area, { leftovers, parts }: Scene): Area => {
  const [coarse, ...sources] = [leftovers, gone, parts.whole].map((area) =>
    resizeMask(area, scaleSize(area, 1 / CELL)),
  );
  const [toGone, toPerson] = sources.map((source) => distanceOutside(source).data);
  const clinging = where(coarse, (_x, _y, index) => Number(toGone[index] < toPerson[index] + TIE));
  const staying = grow(
    keepRegions(coarse, ({ area }, clung) => clung < CLINGING * area, clinging),
    1,
  );
  return where(leftovers, (x, y) => 1 - sampleMask(staying, x / CELL, y / CELL));
};

/** What is behind the parts of the person that are `gone`, and their leftovers. The rest is left alone. */
export const uncover = async (gone: Area, scene: Scene): Promise<Layer> => {
  const near = nearnessTo(unionOf(gone, leftoversOf(gone, scene)), FRINGE.faded);
  const photo = scene.zoom === 1 ? scene.emptyView : await resizeRaster(scene.emptyView, scene.photo);
  return lift(
    where(near, (_x, _y, index) => smoothStep(0, FRINGE.faded - FRINGE.tinted, near.data[index]) / near.data[index]),
    { ...scene, photo },
  );
};
