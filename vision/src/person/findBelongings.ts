import { Tensor } from "onnxruntime-node";
import { type Box, clipBox, type Size } from "../geometry/box";
import { boxInMask } from "../geometry/frames";
import { boxBlur } from "../image/blur";
import { cropMask, type Mask, placeMask, reframeMask } from "../image/mask";
import { cropRaster, type Raster } from "../image/raster";
import { masksOf, type Models, pixelsOf } from "../models/runtime";
import type { Sighting } from "./blazePose";
import { armsOf, figureOf, type Parse } from "./parseParts";
import { settleDoubts } from "./settleDoubts";

/** In pixels: the height at which the network sees the figure, and what its sides have to divide by. */
const [HEIGHT, STRIDE] = [320, 32];
/** A share of the figure's height: how far beside it an umbrella can reach, and a passer-by is seen to go on. */
const MARGIN = 0.12;

const stacked = (masks: Mask[], { width, height }: Size): Tensor => {
  const data = new Float32Array(masks.length * width * height);
  masks.forEach((mask, at) => data.set(mask.data, at * width * height));
  return new Tensor("float32", data, [1, masks.length, height, width]);
};

/** Weighs the reading and BlazePose's silhouette against the picture, to tell what goes with the person. */
export const findBelongings = async (
  models: Models,
  photo: Raster,
  person: Parse & { box: Box },
  { silhouette, square }: Pick<Sighting, "silhouette" | "square">,
): Promise<ReturnType<typeof settleDoubts> & { box: Box }> => {
  const { left, top, width, height } = person.box;
  const box = clipBox({ left: left - MARGIN * height, top, width: width + 2 * MARGIN * height, height }, photo);
  const size = { width: STRIDE * Math.max(1, Math.round((HEIGHT * box.width) / height / STRIDE)), height: HEIGHT };
  const seen = clipBox(boxInMask(person.box, size, box), size);
  const [read, arms, bag] = [figureOf(person.parts), armsOf(person), person.parts.bag].map((mask) =>
    placeMask(cropMask(reframeMask(boxBlur(mask, 1), person.box, box, size), seen), seen, size),
  );
  const outline = reframeMask(silhouette, square, box, size);
  const { belongings } = await models.run("belongings", {
    pixels: await pixelsOf(cropRaster(photo, box), size),
    clues: stacked([read, arms, bag, outline], size),
  });
  return { box, ...settleDoubts({ read, bag, silhouette: outline, owned: masksOf(belongings)[0] }) };
};
