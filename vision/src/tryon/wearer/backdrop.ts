import { smoothStep } from "../../geometry/scalar";
import { distanceOutside } from "../../image/distance";
import { type Mask, maskFrom } from "../../image/mask";
import { resizeRaster } from "../../image/raster";
import { FRINGE } from "../body/emptyView";
import type { Layer } from "../draw/layer";
import { lift } from "../draw/lift";
import type { Scene } from "../scene";

/** What is behind the parts of the person that are `gone`. The rest of the photo is left alone. */
export const uncover = async (gone: Mask, scene: Scene): Promise<Layer> => {
  const { data } = distanceOutside(gone);
  const photo = await resizeRaster(scene.emptyView, scene.photo);
  return lift(
    maskFrom(gone, (index) => smoothStep(FRINGE + 3, FRINGE, data[index])),
    { ...scene, photo },
  );
};
