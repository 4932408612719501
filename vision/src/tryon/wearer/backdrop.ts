import { smoothStep } from "../../geometry/scalar";
import { type Area, nearnessTo, unionOf, where } from "../../image/area";
import { resizeRaster } from "../../image/raster";
import { FRINGE } from "../body/emptyView";
import type { Layer } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";

/** What is behind the parts of the person that are `gone`, and their leftovers. The rest is left alone. */
export const uncover = async (gone: Area, scene: Scene): Promise<Layer> => {
  const near = nearnessTo(unionOf(gone, scene.leftovers), FRINGE.faded);
  const photo = await resizeRaster(scene.emptyView, scene.photo);
  return lift(
    where(near, (_x, _y, index) => smoothStep(0, FRINGE.faded - FRINGE.tinted, near.data[index]) / near.data[index]),
    { ...scene, photo },
  );
};
