import { padBox, scaleBox } from "../../../geometry/box";
import type { Side } from "../../../geometry/point";
import { bell, clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { middleOf, widthOf } from "../../../geometry/strip";
import { pixelCentre } from "../../../image/mask";
import { colourAt, type Rgb } from "../../../image/raster";
import { furtherLegFirst } from "../../body/figure";
import type { Lighting } from "../../body/lighting";
import { develop } from "../../draw/develop";
import { createLayer, type Layer } from "../../draw/layer";
import type { Scene } from "../../scene";
import type { Outcome } from "../prop";
import { BOOT, overWelt, toBoot, toCreasedBoot } from "./bootShape";
import { cutOf } from "./cut";
import { floorShadow } from "./floorShadow";
import { behindNearerLeg, shadeAnkle, shinAt } from "./shin";
import { findStance, type Stance } from "./stance";
import { oldFeet } from "./wearShoes";

const COLOURS = { leather: [19, 18, 20], sole: [32, 28, 26] } satisfies Record<string, Rgb>;
/** In grey levels: what leather mirrors of the sky, and of the main light when that is soft and when it is hard; and its share of the floor. */
const GLOSS = { sky: 30, light: [80, 130], floor: 0.13 } as const;
const DAYLIGHT: Rgb = [0.93, 1, 1.12];
/** The share of that light by how far the leather faces up. */
// prettier-ignore
const GLINT: Profile = [[-0.25, 0], [0.05, 0.4], [0.3, 0.5], [0.55, 1], [0.85, 0]];
/** In centimetres: the radius of the leg that the shaft is made for. */
const SHIN = 3.45;
/** Against the modelled boot, for a slight frame and a brawny one. */
const SIZE = [0.91, 1.02] as const;
/** In centimetres: how far a boot reaches past the lines from its ankle to its toe and its top. */
const MARGIN = 8;
/** In centimetres: a line of sight that comes this near has met the boot, and it moves on by at least this much. */
const [MET, LEAST_STRIDE] = [0.01, 0.08];
/** In centimetres: this much of the shaft's top is its mouth, which is left to the leg. */
const MOUTH = 0.55;

/** Runs right, up and toward the camera. Places are in centimetres from the floor under the ankle. */
type Vector = [right: number, up: number, near: number];
type Distances = (...place: Vector) => number;

/** A shape as it stands: turned with its foot, and with its shaft round the shin. */
const placed = (shape: Distances, { side, ankle, ground, cm, turn }: Stance, scene: Scene): Distances => {
  const [sin, cos] = [Math.sin(turn), Math.cos(turn)];
  const shin = shinAt(side, ground - BOOT.height * cm, scene);
  const [lean, fullness] = [(middleOf(shin).x - ankle.x) / cm, widthOf(shin) / (2 * SHIN * cm)];
  return (right, up, near) => {
    const onShin = smoothStep(3, BOOT.height, up);
    const aside = (right - lean * onShin) / lerp(1, fullness, onShin);
    return shape(aside * cos - near * sin, up, aside * sin + near * cos);
  };
};

/** Where a line of sight meets a shape, or else passes nearest to it, and by how much it then misses. */
const sight = (toShape: Distances, right: number, height: number, slope: number): { place: Vector; miss: number } => {
  let [near, miss] = [0, Infinity];
  for (let at = BOOT.toe; at > BOOT.back && miss > MET;) {
    const gap = toShape(right, height + slope * at, at);
    if (gap < miss) near = at;
    miss = Math.min(miss, gap);
    at -= Math.max(LEAST_STRIDE, gap);
  }
  return { place: [right, height + slope * near, near], miss };
};

const facingAt = (toShape: Distances, [x, y, z]: Vector, reach: number): Vector => {
  const here = toShape(x, y, z);
  const rises = [toShape(x + reach, y, z) - here, toShape(x, y + reach, z) - here, toShape(x, y, z + reach) - here];
  const length = Math.hypot(...rises);
  return rises.map((rise) => rise / length) as Vector;
};

const colourOf = ([x, y, z]: Vector, aboveSole: number, floor: Rgb, { side, hardness }: Lighting): number[] => {
  const ofSky = smoothStep(-0.15, 0.7, y) * lerp(0.45, 1, (1 - Math.abs(z)) ** 2);
  const ofFloor = GLOSS.floor * smoothStep(0.35, -0.1, y) * lerp(0.25, 1, x ** 4);
  const ofLight = bell(x, 0.45 * side, 0.22) * profileAt(GLINT, y);
  const gloss = GLOSS.sky * ofSky + lerp(...GLOSS.light, hardness) * ofLight;
  const [colour, polish] = aboveSole < 0.1 ? [COLOURS.sole, 0.4] : [COLOURS.leather, smoothStep(0.1, 1, aboveSole)];
  return colour.map(
    (level, channel) =>
      level * (0.75 + 0.45 * y + 0.25 * x * side) + polish * gloss * DAYLIGHT[channel] + ofFloor * floor[channel],
  );
};

const paintBoot = (stance: Stance, scene: Scene): Layer => {
  const { ankle, ground, cm, turn, slope } = stance;
  const [toSmooth, toCreased, toWelt] = [toBoot, toCreasedBoot, overWelt].map((shape) => placed(shape, stance, scene));
  const [toe, edge] = [Math.sin(turn) * BOOT.toe, (0.6 * scene.softness) / cm];
  const floor = colourAt(scene.emptyView, { x: ankle.x, y: ground });
  const box = {
    left: ankle.x + Math.min(0, toe) * cm,
    top: ground - BOOT.height * cm,
    width: Math.abs(toe) * cm,
    height: BOOT.height * cm,
  };
  const layer = createLayer(scaleBox(padBox(box, MARGIN * cm), scene.zoom), scene.photo);
  for (let index = 0; index < layer.width * layer.height; index++) {
    const { x, y } = pixelCentre(layer, index);
    const [right, height] = [(layer.left + x) / scene.zoom - ankle.x, ground - (layer.top + y) / scene.zoom];
    const { place, miss } = sight(toSmooth, right / cm, height / cm, slope);
    const cover = clamp(1 - miss / (2 * edge)) * clamp((BOOT.height - MOUTH - place[1]) / (2 * edge));
    if (!cover) continue;
    const colour = colourOf(facingAt(toCreased, place, edge), toWelt(...place), floor, scene.lighting);
    layer.data.set([...colour, 255 * cover], 4 * index);
  }
  return develop(layer, scene);
};

/** A shin that slants ends beside its ankle, and the heel has to hide that end. */
const standInBoot = (side: Side, scene: Scene): Stance => {
  const stance = findStance(side, cutOf("boots"), scene);
  const { x } = middleOf(shinAt(side, stance.ground, scene));
  return { ...stance, ankle: { ...stance.ankle, x }, cm: stance.cm * lerp(...SIZE, scene.figure.brawn) };
};

/** Black ankle boots, which go with trousers as with a skirt, and need no foot to be painted. */
export const wearPlainBoots = (scene: Scene): Outcome => ({
  placed: furtherLegFirst(scene.figure).flatMap((side): Outcome["placed"] => {
    const stance = standInBoot(side, scene);
    const boot = paintBoot(stance, scene);
    const shade = shadeAnkle(side, stance.ground - (BOOT.height - 3.2) * stance.cm, scene);
    return [
      { depth: "behind", layer: floorShadow(boot, stance, scene) },
      ...[shade, boot].map((layer) => ({ depth: "feet" as const, layer: behindNearerLeg(layer, side, scene) })),
    ];
  }),
  hides: [oldFeet(scene)],
});
