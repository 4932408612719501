import { lengthOf, scaleSize } from "../../geometry/box";
import { median, smoothStep } from "../../geometry/scalar";
import { alphaOf, luminanceOf, resizeMask } from "../../image/mask";
import { meanAround } from "../../image/meanAround";
import { copyRaster, type Raster, resizeRaster } from "../../image/raster";

/** In pixels: about the size at which a standard look shows a garment. What is finer is mostly the camera's noise. */
const LONGER_SIDE = 260;
/** In those pixels: how wide a seam, a lapel's shadow or a crease is. */
const WIDTH = 3.3;
/** The share by which faint relief is deepened, and the most that is added, in grey levels. A print needs none. */
const DEEPENING = { share: 0.7, most: 10 };

/** In grey levels: the usual relief of smooth cloth, and of cloth that would only get coarser. */
const ROUGHNESS = { poplin: 2, tweed: 8 };

/** A piece that lies flat in a dim room shows less relief than it does when worn, so its seams and lapels would vanish. */
export const deepenSeams = async (sticker: Raster): Promise<Raster> => {
  const small = await resizeRaster(sticker, scaleSize(sticker, LONGER_SIDE / lengthOf(sticker)));
  const [cloth, { data: levels }] = [alphaOf(small), luminanceOf(small)];
  const [sums, shares] = [(index: number) => levels[index], () => 1].map((value) => meanAround(cloth, value, WIDTH));
  const relief = levels.map(
    (level, index) => cloth.data[index] ** 4 * 255 * (level - sums[index] / shares[index]) || 0,
  );
  const roughness = median([0, ...relief.filter((_, index) => cloth.data[index] === 1).map(Math.abs)]);
  const share = DEEPENING.share * smoothStep(ROUGHNESS.tweed, ROUGHNESS.poplin, roughness);
  const changes = relief.map((depth) => DEEPENING.most * Math.tanh((share * depth) / DEEPENING.most));
  const deepened = copyRaster(sticker);
  resizeMask({ ...cloth, data: changes }, sticker).data.forEach((change, index) => {
    for (let at = index * 4; at < index * 4 + 3; at++) deepened.data[at] += change;
  });
  return deepened;
};
