import { bell, clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { middleOf, widthOf } from "../../../geometry/strip";
import type { Rgb } from "../../../image/raster";
import { furtherLegFirst } from "../../body/figure";
import type { Lighting } from "../../body/lighting";
import { develop } from "../../draw/develop";
import { createLayer, type Layer } from "../../draw/layer";
import type { Scene } from "../../scene";
import type { Outcome } from "../prop";
import { BOOT, creaseAt, toBoot, weltAt } from "./bootShape";
import { cutOf } from "./cut";
import { floorShadow } from "./floorShadow";
import { behindNearerLeg, shadeAnkle, shinAt } from "./shin";
import { findStance, type Stance } from "./stance";
import { oldFeet } from "./wearShoes";

const COLOURS = { leather: [25, 24, 26], sole: [32, 28, 26] } satisfies Record<string, Rgb>;
/** In grey levels: what leather mirrors of the sky, and of the main light when that is soft and when it is hard. */
const GLOSS = { sky: 30, light: [66, 115] } as const;
/** In centimetres: the radius of the leg that the shaft is made for. */
const SHIN = 3.45;

type Vector = [x: number, y: number, z: number];

/** `facing` runs right, up and toward the camera. */
const glossOf = ([x, y, z]: Vector, { side, hardness }: Lighting): number =>
  GLOSS.sky * smoothStep(-0.15, 0.7, y) * lerp(0.35, 1, (1 - Math.abs(z)) ** 2) +
  lerp(...GLOSS.light, hardness) *
    bell(x, 0.45 * side, 0.22) *
    lerp(0.4, 1, bell(y, 0.55, 0.2)) *
    smoothStep(0.9, 0.6, y) *
    smoothStep(-0.25, 0.1, y) +
  0.4 * GLOSS.sky * bell(Math.abs(x), 0.85, 0.14);

/** Follows the line of sight through each pixel until it meets the boot. */
const paintBoot = ({ side, ankle, ground, cm, turn, slope }: Stance, scene: Scene): Layer => {
  const pixels = cm * scene.zoom;
  const [sin, cos] = [Math.sin(turn), Math.cos(turn)];
  const shin = shinAt(side, ground - BOOT.height * cm, scene);
  const [lean, fullness] = [(middleOf(shin).x - ankle.x) / cm, widthOf(shin) / (2 * SHIN * cm)];
  const gapAt = (right: number, y: number, near: number, isCreased = false): number => {
    const onShin = smoothStep(3, BOOT.height, y);
    const aside = (right - lean * onShin) / lerp(1, fullness, onShin);
    const x = aside * cos - near * sin;
    const z = aside * sin + near * cos;
    return toBoot(x, y, z) + (isCreased ? creaseAt(x, y, z, ankle.x) : 0);
  };
  const [left, top] = [Math.min(0, sin) * BOOT.toe + Math.min(0, lean) + BOOT.back, -BOOT.height + slope * BOOT.back];
  const layer = createLayer(
    {
      left: ankle.x * scene.zoom + left * pixels,
      top: ground * scene.zoom + top * pixels,
      width: (Math.abs(sin) * BOOT.toe + Math.abs(lean) - 2 * BOOT.back) * pixels,
      height: (slope * BOOT.toe - top) * pixels,
    },
    scene.photo,
  );
  const edge = (0.5 * scene.softness) / cm;
  for (let index = 0; index < layer.width * layer.height; index++) {
    const right = (layer.left + (index % layer.width) + 0.5) / pixels - ankle.x / cm;
    const height = ground / cm - (layer.top + Math.floor(index / layer.width) + 0.5) / pixels;
    let [near, miss] = [0, Infinity];
    for (let at = BOOT.toe; at > BOOT.back && miss > 0.01;) {
      const gap = gapAt(right, height + slope * at, at);
      if (gap < miss) near = at;
      miss = Math.min(miss, gap);
      at -= Math.max(0.08, gap);
    }
    const y = height + slope * near;
    // The mouth of the shaft is left to the leg.
    const cover = clamp(1 - miss / (2 * edge)) * clamp((BOOT.height - 0.55 - y) / (2 * edge));
    if (!cover) continue;
    const here = gapAt(right, y, near, true);
    const rises = [
      gapAt(right + edge, y, near, true),
      gapAt(right, y + edge, near, true),
      gapAt(right, y, near + edge, true),
    ];
    const length = Math.hypot(...rises.map((rise) => rise - here));
    const facing = rises.map((rise) => (rise - here) / length) as Vector;
    const overWelt = y - weltAt(right * sin + near * cos);
    const [colour, gloss] = overWelt < 0.1 ? [COLOURS.sole, 0.4] : [COLOURS.leather, smoothStep(0.1, 1, overWelt)];
    const light = 0.75 + 0.45 * facing[1] + 0.25 * facing[0] * scene.lighting.side;
    const shine = gloss * glossOf(facing, scene.lighting);
    layer.data.set([...colour.map((level) => level * light + shine), 255 * cover], 4 * index);
  }
  return develop(layer, scene);
};

/** Black ankle boots, which go with trousers as with a skirt, and need no foot to be painted. */
export const wearPlainBoots = (scene: Scene): Outcome => ({
  placed: furtherLegFirst(scene.figure).flatMap((side): Outcome["placed"] => {
    const stance = findStance(side, cutOf("boots"), scene);
    const boot = paintBoot(stance, scene);
    const shade = shadeAnkle(side, stance.ground - (BOOT.height - 2) * stance.cm, scene);
    return [
      { depth: "behind", layer: floorShadow(boot, stance, scene) },
      ...[shade, boot].map((layer) => ({ depth: "feet" as const, layer: behindNearerLeg(layer, side, scene) })),
    ];
  }),
  hides: [oldFeet(scene)],
});
