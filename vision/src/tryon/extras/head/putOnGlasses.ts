import { distance } from "../../../geometry/point";
import { arch, clamp, evenly, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { colourGap, meanColour } from "../../../image/colour";
import { depthInside } from "../../../image/distance";
import { alphaOf, type Mask, maskFrom, sampleMask } from "../../../image/mask";
import { copyRaster, type Raster } from "../../../image/raster";
import { spreadColour } from "../../../image/spread";
import { fadeLayer, type Layer } from "../../draw/layer";
import type { Texture } from "../../draw/panel";
import { paintSolids, type Solid } from "../../draw/solid";
import type { Scene } from "../../scene";
import type { Prop, PutOn } from "../prop";
import { findFront, type Front } from "./findFront";
import { findOwnGlasses } from "./ownGlasses";
import { measureSkull, type Skull } from "./skull";

/** In centimetres: half the front's width, how far forward of the ears its bridge and its hinges are, and an arm's height. */
const [HALF_WIDTH, BRIDGE, HINGE, ARM] = [7.6, 10.2, 7.8, 0.9];
/** Height over width: a front that looks lower or taller than these was seen at an angle. */
const ASPECT = [0.34, 0.41] as const;
/** In grey levels: a lens that is nowhere darker than this in any channel is clear, and shows the table that it lay on. */
const CLEAR_LENS = 140;
/** The share of its light that a tinted lens keeps, and how opaque a clear one, a faint tint and a deep one are. */
const LENS = { light: 0.45, clear: 0.1, faint: 0.55, deep: 0.85 };
/** As shares of a lens's width: the thinnest rim, and the thickest. */
const RIM = { thin: 0.035, thick: 0.17 };

/** In lenses of that `width` in pixels. A tint may be graded, so it is followed outward from what is surely glass. */
const findGlass = (raster: Raster, width: number): Mask => {
  const depths = depthInside(alphaOf(raster)).data;
  const widen = (glass: Mask): Mask => {
    const tints = spreadColour(raster, glass).data;
    return maskFrom(raster, (index) => {
      const gap = colourGap(raster.data.subarray(4 * index), tints.subarray(4 * index));
      return smoothStep(100, 45, gap) * smoothStep(0.5, 1.5, depths[index] / (RIM.thin * width));
    });
  };
  return widen(widen(maskFrom(raster, (index) => Number(depths[index] > RIM.thick * width))));
};

/**
 * A lens has the table behind it in its photo, and now a face in shade. Eyes that the person's own dark glasses hid
 * cannot be shown, so over them any lens is dark.
 */
const overFace = ({ sketch, cutOut }: Prop, { photo }: Front, eyesAreHidden: boolean): Texture => {
  const isClear = evenly(3, (t) =>
    meanColour(
      sketch,
      evenly(5, (u) => photo(lerp(0.2, 0.3, u), lerp(0.35, 0.7, t))),
    ),
  ).every((colour) => Math.min(...colour) > CLEAR_LENS);
  const raster = copyRaster(cutOut.raster);
  findGlass(raster, distance(photo(0, 0.5), photo(0.5, 0.5)) * cutOut.density).data.forEach((isLens, index) => {
    const pixel = raster.data.subarray(4 * index, 4 * index + 4);
    const tinted = lerp(LENS.faint, LENS.deep, smoothStep(220, 90, Math.min(pixel[0], pixel[1], pixel[2])));
    if (!isClear || eyesAreHidden) for (const channel of [0, 1, 2]) pixel[channel] *= lerp(1, LENS.light, isLens);
    if (!eyesAreHidden) pixel[3] *= lerp(1, isClear ? LENS.clear : tinted, isLens);
  });
  return { ...cutOut, raster };
};

/** The arm on the side of the head that is turned to the camera. It runs back from `hinge` centimetres up, and under the hair. */
const paintArm = ({ filled }: Prop, { photo }: Front, hinge: number, skull: Skull, scene: Scene): Layer => {
  const project = skull.tiltedBy(0);
  const arm: Solid = {
    texture: filled,
    source: (_u, v) => photo(0.02, lerp(0.15, 0.3, v)),
    surface: (u, v) =>
      project({
        aside: -Math.sign(skull.face) * lerp(0.97 * HALF_WIDTH, skull.radius - 0.4, u),
        up: hinge - 0.8 * u + (0.5 - v) * ARM * lerp(1, 0.6, u),
        forward: HINGE * (1 - u),
      }),
    modelling: () => 0,
    exposure: (_u, v) => lerp(0.9, 0.6, v),
  };
  return fadeLayer(
    paintSolids([arm], scene),
    (x, y) => 1 - sampleMask(scene.parts.hair, x / scene.zoom, y / scene.zoom),
  );
};

export const putOnGlasses: PutOn = (prop, scene) => {
  const front = findFront(prop.mask);
  if (!front) return "wrongAngle";

  const [skull, own] = [measureSkull(scene), findOwnGlasses(scene)];
  const [project, height] = [skull.tiltedBy(0), 2 * HALF_WIDTH * clamp(front.aspect, ...ASPECT)];
  const frame: Solid = {
    texture: overFace(prop, front, own?.areDark ?? false),
    source: front.photo,
    surface: (u, v) =>
      project({
        aside: offCentre(u) * HALF_WIDTH,
        up: (0.42 - v) * height,
        forward: lerp(HINGE, BRIDGE, arch(u)) + 0.6 * (arch(v) - 1),
      }),
    // The sky glances off the top of the lenses, and the brow shades the rest.
    gloss: 34,
    modelling: () => 0.8,
    exposure: (_u, v) => lerp(1.05, 0.85, v),
  };
  const shadow = { strength: 0.95, lift: 0.02 };
  return {
    placed: [
      ...(own ? [{ depth: "head" as const, layer: own.cover }] : []),
      { depth: "head", layer: paintArm(prop, front, 0.2 * height, skull, scene), shadow },
      { depth: "head", layer: paintSolids([frame], scene), shadow },
    ],
  };
};
