import { arch, evenly, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { colourGap, meanColour } from "../../../image/colour";
import { depthInside } from "../../../image/distance";
import { alphaOf, sampleMask } from "../../../image/mask";
import { copyRaster, luminance } from "../../../image/raster";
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
/** Height over width: a front that looks taller than this was seen at an angle. */
const TALLEST_ASPECT = 0.41;
/** In grey levels: a lens lighter than this is clear, and shows the table that it lay on. */
const CLEAR_LENS = 140;
const LENS = { clear: { light: 1, opacity: 0.1 }, tinted: { light: 0.42, opacity: 0.84 } };

/**
 * A lens has the table behind it in its photo, and now a face in shade. Eyes that the person's own dark glasses hid
 * cannot be shown, so over them any lens is dark.
 */
const overFace = ({ sketch, cutOut }: Prop, { photo }: Front, eyesAreHidden: boolean): Texture => {
  const lens = meanColour(
    sketch,
    evenly(5, (t) => photo(0.25, lerp(0.45, 0.7, t))),
  );
  const isClear = luminance(...lens) > CLEAR_LENS;
  const { light, opacity } = isClear && !eyesAreHidden ? LENS.clear : LENS.tinted;
  const raster = copyRaster(cutOut.raster);
  depthInside(alphaOf(raster)).data.forEach((depth, index) => {
    const isLens =
      smoothStep(80, 35, colourGap(raster.data.subarray(index * 4), lens)) *
      smoothStep(0.01, 0.025, depth / raster.width);
    for (const channel of [0, 1, 2]) raster.data[index * 4 + channel] *= lerp(1, light, isLens);
    if (!eyesAreHidden) raster.data[index * 4 + 3] *= lerp(1, opacity, isLens);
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
  const [project, height] = [skull.tiltedBy(0), 2 * HALF_WIDTH * Math.min(front.aspect, TALLEST_ASPECT)];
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
