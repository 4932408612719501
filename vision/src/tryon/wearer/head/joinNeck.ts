import { scaleBox, scaleSize } from "../../../geometry/box";
import { type Point, scale } from "../../../geometry/point";
import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import type { Area } from "../../../image/area";
import { blur } from "../../../image/blur";
import { distanceOutside } from "../../../image/distance";
import { maskFrom, resizeMask } from "../../../image/mask";
import { colourAt, createRaster, luminance, paintPixel, type Rgb } from "../../../image/raster";
import { spreadColour } from "../../../image/spread";
import { belowJawOf } from "../../body/head/jaw";
import { fadeLayer, type Layer, mergeLayers, opacityAt } from "../../draw/layer";
import type { Scene } from "../../scene";
import type { OldHems } from "../oldHems";
import { bustBox, hairShade } from "./hairShade";

/** In a standard look's pixels: the gains are smooth, so they are worked out coarsely. */
const CELL = 2;
/** The grey level that stands for a gain of 1. */
const EVEN = 128;
/** In units: how far paint takes after the skin that it meets. */
const CARRY = 0.11;
/** In units: how much of the face speaks for the neck under it, and how much of that an old collar tints. */
const [JAW_RIM, TINTED] = [0.04, 0.02];
/** The share of the jaw's light that the neck has right under it, in flat light and in hard. */
const UNDER_JAW = [0.78, 0.62] as const;
/** The least and most gain beside a real neck and under a jaw, which may have a beard, and how far a colour's may part from that. */
const GAIN = { neck: [0.35, 1.25], jaw: [0.72, 1.3], hue: [0.86, 1.16] } as const;

/** `real` is the part of the photo's `skin` that will lie on the paint. */
type Seen = { real: Area; skin: Area; hems: Pick<OldHems, "clearance"> };

/** How many times lighter the photo is than the paint at a pixel, and each of its colours on top of that. */
const compare = (painted: Layer, { photo }: Scene, pixel: Point): { light: number; hue: Rgb } => {
  const own = colourAt(painted, { x: pixel.x - painted.left, y: pixel.y - painted.top });
  const ratios = colourAt(photo, pixel).map((level, channel) => (level + 4) / (own[channel] + 4)) as Rgb;
  const light = luminance(...ratios);
  return { light, hue: ratios.map((ratio) => clamp(ratio / light, ...GAIN.hue)) as Rgb };
};

/** The painted neck and chest in the hair's shade, bent to the very colour of the skin that they meet, so that no seam shows. */
export const joinNeck = (trunk: Layer, { real, skin, hems }: Seen, scene: Scene): Layer => {
  const { figure, lighting, zoom } = scene;
  const [box, belowJaw] = [bustBox(scene), belowJawOf(figure)];
  const painted = mergeLayers([trunk, fadeLayer(hairShade(scene), (x, y) => opacityAt(trunk, { x, y }))]);
  const underJaw = lerp(...UNDER_JAW, smoothStep(0, 0.6, lighting.hardness));
  const gains = createRaster(scaleSize(box, 1 / CELL));
  const known = maskFrom(gains, (cell, column, row) => {
    const point = { x: box.left + column * CELL, y: box.top + row * CELL };
    const [index, pixel] = [point.y * skin.width + point.x, scale(point, zoom)];
    if (skin.data[index] < 0.9 || opacityAt(painted, pixel) < 1) return 0;
    const pastJaw = belowJaw(point);
    const isFace = pastJaw < 0;
    if (isFace ? pastJaw < -JAW_RIM || hems.clearance(index, TINTED) < 1 : real.data[index] < 0.3) return 0;
    const { light, hue } = compare(painted, scene, pixel);
    const gain = isFace ? clamp(underJaw * light, ...GAIN.jaw) : clamp(light, ...GAIN.neck);
    paintPixel(gains, cell, hue, 1, EVEN * gain);
    return 1;
  });
  const spread = spreadColour(gains, known).data;
  const say = distanceOutside(known).data.map((gap) => smoothStep(CARRY * figure.unit, 0, gap * CELL) ** 2);
  const { left, top, ...size } = scaleBox(box, zoom);
  for (let channel = 0; channel < 3; channel++) {
    const coarse = maskFrom(known, (cell) => lerp(1, spread[4 * cell + channel] / EVEN, say[cell]));
    const gain = resizeMask(blur(coarse, 1), size).data;
    for (let row = 0, index = 0; row < size.height; row++) {
      let at = 4 * ((top - painted.top + row) * painted.width + left - painted.left) + channel;
      for (let column = 0; column < size.width; column++, at += 4) painted.data[at] *= gain[index++];
    }
  }
  return painted;
};
