import { type Box, scaleBox } from "../../../geometry/box";
import { subtract } from "../../../geometry/point";
import { evenly, lerp, median, smoothStep, toAndFro } from "../../../geometry/scalar";
import { patchOf, type Strip } from "../../../geometry/strip";
import { type Area, where } from "../../../image/area";
import { shrink } from "../../../image/distance";
import { alphaOf, areaOf, cropMask, inverseOf, type Mask, maskFrom, resizeMask, rowOf } from "../../../image/mask";
import { cropRaster, type Raster } from "../../../image/raster";
import { spreadColour, spreadOpaque } from "../../../image/spread";
import { inpaint } from "../../../inpaint/inpaint";
import type { Level } from "../../../inpaint/pyramid";
import { trunkTurn } from "../../cloth/wrap";
import { type Layer, mergeLayers } from "../../draw/layer";
import { lift } from "../../draw/lift";
import { drawPanel, type Panel } from "../../draw/panel";
import type { Scene } from "../../scene";

/** In square units: less of a garment than this tells too little of its cloth. */
const ENOUGH_SEEN = 0.04;
/** In units: how much of a garment's edge is tinted by what lies beside it. */
const TINTED_EDGE = 0.02;
/** A spot is odd when it differs by this many levels, and this many times as much as most of the cloth does. */
const ODD = { levels: 32, times: 2.4 };
/** No skin has this share more red than blue, so spots that have are a print. */
const VIVID = 0.55;
const SAMPLES = 2000;
/** The share of its length past which the last of several shapes melts into the others. */
const MELTS_FROM = 0.75;

export const isSeen = (area: Area, { figure }: Scene): boolean => areaOf(area) > ENOUGH_SEEN * figure.unit ** 2;

/** From a smooth first guess, patches would repeat only the plainest part of a print. */
const mirrorUpward = (level: Level): void => {
  const known = maskFrom(level, (index) => 1 - level.unknown[index]);
  level.data.set(spreadColour(level, known).data);
  const widths = evenly(level.height, (_t, y) => rowOf(known, y).reduce((sum, share) => sum + share));
  const isWide = (width: number): boolean => width > Math.max(...widths) / 2;
  const [top, bottom, row] = [widths.findIndex(isWide), widths.findLastIndex(isWide), 4 * level.width];
  for (let y = 0; y < top; y++) {
    const from = Math.round(lerp(top, bottom, toAndFro((top - y) / (bottom + 1 - top))));
    for (let at = 0; at < row; at++)
      if (level.unknown[(y * row + at) >> 2]) level.data[y * row + at] = level.data[from * row + at];
  }
};

/** Skin in a rip, or a misread bit of something else, is far warmer than the cloth and must not be repeated. */
const withoutOddSpots = (cloth: Mask, { data }: Raster): Mask => {
  const warmthAt = (index: number): number => data[4 * index] - data[4 * index + 2];
  const samples = evenly(SAMPLES, (t) => Math.floor(t * (cloth.data.length - 1))).filter(
    (index) => cloth.data[index] > 0.5,
  );
  const warmths = samples.map(warmthAt);
  const usual = median(warmths);
  const limit = Math.max(ODD.levels, ODD.times * median(warmths.map((warmth) => Math.abs(warmth - usual))));
  const isOdd = (index: number): boolean => warmthAt(index) - usual > limit;
  const isPrint = median(samples.filter(isOdd).map((index) => warmthAt(index) / data[4 * index])) > VIVID;
  return isPrint ? cloth : where(cloth, (_x, _y, index) => Number(!isOdd(index)));
};

/** An opaque picture of the cloth that is `seen`, repeated in patches all over a box. */
export const weaveOn = (seen: Area, box: Box, { photo, figure, zoom }: Scene): Layer => {
  const zoomed = scaleBox(box, zoom);
  const view = cropRaster(photo, zoomed);
  const cloth = withoutOddSpots(resizeMask(cropMask(seen, box), zoomed), view);
  const hole = inverseOf(shrink(cloth, TINTED_EDGE * figure.unit * zoom));
  return { ...zoomed, ...inpaint(view, hole, hole, mirrorUpward) };
};

/** The same in smooth colours, which repeats no print or button. */
export const tintOn = (seen: Area, scene: Scene): Layer => {
  const layer = lift(seen, scene);
  return { ...layer, ...spreadOpaque(layer, shrink(alphaOf(layer), TINTED_EDGE * scene.figure.unit * scene.zoom)) };
};

/** Cuts shapes of the body out of the cloth where it lies, and rounds them with the photo's light. */
export const cutFrom = (cloth: Layer, shapes: Strip[], scene: Scene): Layer => {
  const { zoom } = scene;
  const corner = { x: cloth.left / zoom, y: cloth.top / zoom };
  const panels = shapes.map(patchOf).map((target, at): Panel => ({
    source: (u, v) => subtract(target(u, v), corner),
    target,
    turn: (u) => 0.7 * trunkTurn(u),
    opacity: (_u, v) => (at > 0 && at === shapes.length - 1 ? smoothStep(1, MELTS_FROM, v) : 1),
  }));
  return mergeLayers(panels.map((panel) => drawPanel(panel, { raster: cloth, density: zoom }, scene)));
};
