import { noise } from "../../../geometry/noise";
import type { Point } from "../../../geometry/point";
import { arch, bell, clamp, evenly, extentOf, lerp, median, offCentre, smoothStep } from "../../../geometry/scalar";
import { boxPatch, type Patch, patchOf, smoothStrip, spanAt, widthOf } from "../../../geometry/strip";
import { blur } from "../../../image/blur";
import { depthInside } from "../../../image/distance";
import { luminanceOf, type Mask, maskFrom, sampleMask } from "../../../image/mask";
import { findRegions } from "../../../image/regions";
import { indicesIn } from "../../../image/shapes";
import { spreadColour } from "../../../image/spread";
import type { Layer } from "../../draw/layer";
import type { Panel } from "../../draw/panel";
import { paintSolids } from "../../draw/solid";
import type { Scene } from "../../scene";
import { centimetreOf, flat, paint, type Prop, type PutOn } from "../prop";
import { holesIn, rowSpans, symmetryOf } from "../silhouette";
import { lengthOfCloth } from "../swatch";
import { measureChest } from "./chest";

/** In centimetres: how far a scarf rises behind the neck, and hangs at most. */
const [RISE, LONGEST] = [6.5, 58];
/** As shares of its loop's width: the least size of the hole for the neck, and the place of one that cannot be seen through. */
const HOLE = { least: 0.15, down: 0.32 };
/** The loop for the neck lies within this share of the photo's height. */
const LOOP = 0.4;
/** One that is laid out as it is worn mirrors itself this well, and its top has at most this share of its width. */
const STYLED = { symmetry: { tied: 0.7, tube: 0.9 }, top: 0.8 };
/** Height over the width of its loop: a shorter one has no ends. */
const TIED_ASPECT = 1.6;
/**
 * How many centimetres each spreads past the neck, how much longer or shorter than it lay it hangs, and by how many
 * centimetres one side sags further. A loop goes round twice.
 */
const FALLS = {
  loop: [
    { spread: 7, drape: 1.05, skew: 2.5 },
    { spread: 5.5, drape: 0.55, skew: -2 },
  ],
  tied: [{ spread: 6.3, drape: 1.2, skew: 1 }],
  tube: [{ spread: 4, drape: 0.6, skew: 0 }],
};
/** About how many folds lie across its loop, and the shares of the light that a swell gains and a crease loses. */
const FOLDS = { count: 7, swell: 0.14, crease: 0.28 };
/** The share of the light that is left where it turns under. */
const EDGE_LIGHT = 0.74;
/** The share of its width that it keeps where it hangs free. */
const GATHERED = 0.78;

/** `photo` follows its outline where the ends spread wider than the loop, and `hole` is the middle of that as `u` and `v`. */
type Styled = { photo: Patch; hole: Point; girth: number; style: keyof typeof FALLS };
type Fall = { spread: number; drape: number; skew: number };

/** Where the neck goes in a loop, a tube or a scarf that was tied for its photo. Null if it lies folded or spread out. */
const findNeck = (mask: Mask): Styled | null => {
  const { width, height } = mask;
  const rows = rowSpans(mask);
  const reach = smoothStrip(
    evenly(17, (v) => {
      const [left, right] = extentOf(
        rows.slice(0, Math.max(v + 0.1, LOOP) * height).flatMap((row) => [row.left.x, row.right.x]),
      );
      return { left: { x: left, y: v * height }, right: { x: right, y: v * height } };
    }),
    1.5,
  );
  const [photo, girth] = [patchOf(reach), widthOf(reach[0])];
  const hasEnds = height > TIED_ASPECT * girth;
  const box = findRegions(holesIn(mask)).regions.at(0)?.box;
  if (box && box.width > HOLE.least * girth && box.top + box.height / 2 < 0.6 * height) {
    const { x, y } = boxPatch(box)(0.5, 0.5);
    return {
      photo,
      girth,
      hole: { x: (x - reach[0].left.x) / girth, y: y / height },
      style: hasEnds ? "tied" : "loop",
    };
  }
  const style = hasEnds ? "tied" : "tube";
  const isStyled =
    height > 0.8 * width &&
    widthOf(spanAt(rows, (0.08 * girth) / height)) < STYLED.top * width &&
    symmetryOf(mask) > STYLED.symmetry[style];
  if (!isStyled) return null;
  return { photo, girth, hole: { x: 0.5, y: (HOLE.down * girth) / height }, style };
};

/**
 * The share of the light that each place keeps. A shop lights a scarf flatly, so its own folds are deepened, it gets
 * more that run round the neck and then straight down, and it is rounded, with its underside in shade.
 */
const reliefOf = ({ sketch, mask }: Prop, { photo, hole, girth }: Styled): Mask => {
  const centre = photo(hole.x, hole.y);
  const [levels, depths] = [blur(luminanceOf(spreadColour(sketch, mask)), 1).data, depthInside(mask)];
  const usual = median(indicesIn(mask).map((index) => levels[index])) + 1;
  return maskFrom(mask, (index, x, y) => {
    if (!mask.data[index]) return EDGE_LIGHT;
    const [aside, down] = [(x - centre.x) / girth, (y - centre.y) / girth];
    const fold = noise(FOLDS.count * Math.hypot(aside, Math.min(down, 0.6)) + 1.5 * aside, 2.2 * aside + down);
    return (
      clamp(levels[index] / usual, 0.8, 1.04) ** 1.6 *
      (1.17 + FOLDS.swell * fold - FOLDS.crease * bell(fold, -0.1, 0.22)) *
      lerp(EDGE_LIGHT, 1, clamp(sampleMask(depths, x, y + 3) / 11))
    );
  });
};

/** In its own folds and outline. What lies above the middle of its hole goes behind the neck. */
const paintFall = (
  { mask, cutOut }: Prop,
  relief: Mask,
  { photo, hole, girth }: Styled,
  { spread, drape, skew }: Fall,
  scene: Scene,
): Layer => {
  const { radius, throat, at } = measureChest(scene);
  const [rise, centre] = [clamp(throat + 1, 3.5, RISE), photo(hole.x, hole.y)];
  const length = Math.min((drape * 2 * (radius + spread) * (mask.height - centre.y)) / girth, LONGEST);
  const onChest = (u: number, v: number): [aside: number, down: number] => {
    const below = photo(u, v).y - centre.y;
    const gathered = lerp(1, GATHERED, smoothStep(5, 30, (below * length) / (mask.height - centre.y)));
    // It closes in where it goes behind the neck.
    const closed = lerp(0.72, 1, smoothStep(-centre.y, 0.4 * centre.y, below));
    const aside = gathered * closed * (radius + spread) * (offCentre(u) - offCentre(hole.x) * arch(u));
    const sag = (1.5 + 2 * skew * offCentre(u)) * arch(u) * smoothStep(0, 0.3 * centre.y, below);
    return [aside, sag + below * (below < 0 ? rise / centre.y : length / (mask.height - centre.y))];
  };
  /** In centimetres, and negative on the neck. */
  const offNeck = (u: number, v: number): number => {
    const [aside, down] = onChest(u, v);
    return Math.hypot(aside, 0.8 * Math.max(0, down + 4)) - radius + 0.8;
  };
  return paintSolids(
    [
      {
        ...flat(photo, (u, v) => at(...onChest(u, v)), cutOut),
        opacity: (u, v) => 0.5 + 2 * offNeck(u, v),
        exposure: (u, v) =>
          sampleMask(relief, photo(u, v).x, photo(u, v).y) *
          lerp(0.8, 1.08, smoothStep(-rise, 3, onChest(u, v)[1])) *
          lerp(0.75, 1, clamp(offNeck(u, v) / 3)) *
          (1 + 0.2 * scene.lighting.side * offCentre(u)),
      },
    ],
    scene,
  );
};

const wearAsStyled = (prop: Prop, styled: Styled, scene: Scene): Layer[] => {
  const relief = reliefOf(prop, styled);
  return FALLS[styled.style].map((fall) => paintFall(prop, relief, styled, fall, scene));
};

/** Wound once round the neck, with both ends hanging in front. */
const windRound = ({ mask, filled }: Prop, scene: Scene): Layer[] => {
  const { radius, at } = measureChest(scene);
  const [cm, cloth] = [centimetreOf(scene), lengthOfCloth(mask, 4)];
  const end = (sign: number, length: number): Panel => ({
    // One end shows less of the cloth, so that the two do not repeat each other.
    source: (u, v) => cloth(u, lerp(sign > 0 ? 0.3 : 0, 1, v)),
    target: (u, v) => {
      const middle = sign * lerp(radius - 0.5, 6.2, v) + 0.7 * noise(2 * v, sign + 0.5);
      return at(middle + offCentre(u) * lerp(3.2, 6, Math.sqrt(v)), v * (length + sign * offCentre(u)));
    },
    turn: (u) => 0.55 * offCentre(u),
    relief: (u, v) => lerp(1, 0.55, v) * cm * noise(3.2 * u + 5 * sign, 1.3 * v),
  });
  const coil = (top: number, reach: number, sag: number): Panel => ({
    source: (u, v) => cloth(v * 0.7, lerp(0.1, 0.7, u) + 0.03 * sag),
    target: (u, v) => {
      const round = Math.sin((offCentre(u) * Math.PI) / 2);
      return at(
        round * (radius + reach + 1.8 * v + 0.9 * arch(v)),
        top + 4.6 * v + (sag + 2.4 * v) * (1 - round ** 2) ** 0.7,
      );
    },
    turn: (u) => 0.75 * offCentre(u),
    relief: (u, v) => cm * (1.2 * arch(v) + 0.5 * noise(1.6 * u + sag, 3 * v + u)) * Math.sqrt(arch(u)),
  });
  return [end(1, 46), end(-1, 54), coil(-4.4, -0.4, 3.4), coil(-2.2, 1.8, 6.4)].map((panel) =>
    paint({ ...panel, exposure: () => 0.9 }, filled, scene),
  );
};

export const putOnScarf: PutOn = (prop, scene) => {
  const neck = findNeck(prop.mask);
  const layers = neck ? wearAsStyled(prop, neck, scene) : windRound(prop, scene);
  return { placed: layers.map((layer) => ({ depth: "outer", layer, shadow: { strength: 0.68, lift: 0.03 } })) };
};
