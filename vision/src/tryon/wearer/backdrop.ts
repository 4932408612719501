import { scaleSize } from "../../geometry/box";
import { smoothStep } from "../../geometry/scalar";
import { type Area, nearnessTo, unionOf, where } from "../../image/area";
import { distanceOutside } from "../../image/distance";
import { resizeMask, sampleMask } from "../../image/mask";
import { resizeRaster } from "../../image/raster";
import { FRINGE } from "../body/emptyView";
import type { Layer } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";

/** Distances are compared in cells of this many pixels, and count as equal within this many cells. */
const [CELL, TIE] = [4, 4];

/** A kept bag keeps its strap, and a bare leg its shadow. */
const leftoversOf = (gone: Area, { leftovers, parts }: Scene): Area => {
  const [toGone, toPerson] = [gone, parts.whole].map((area) =>
    distanceOutside(resizeMask(area, scaleSize(area, 1 / CELL))),
  );
  return where(leftovers, (x, y) =>
    Number(sampleMask(toGone, x / CELL, y / CELL) < sampleMask(toPerson, x / CELL, y / CELL) + TIE),
  );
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
