import { wholeOf } from "../../geometry/box";
import { noise } from "../../geometry/noise";
import { direction, type Point, step } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { type Profile, profileAt } from "../../geometry/series";
import { middleOf, type Patch, widthOf } from "../../geometry/strip";
import type { Mask } from "../../image/mask";
import type { Panel } from "../draw/panel";
import type { Scene } from "../scene";
import { arch, boxPatch, centimetreOf, offCentre, paint, type PutOn } from "./prop";
import { findSwatch, indexOfLargest, rowSpans } from "./silhouette";

/** In centimetres from the middle of the base of the neck. `radius` is the neck's. */
type Chest = { radius: number; at: (aside: number, down: number) => Point };

const measureChest = (scene: Scene): Chest => {
  const { neck, pose } = scene.figure;
  const [cm, top] = [centimetreOf(scene), middleOf(neck.base)];
  const [right, fall] = [direction(neck.base.left, neck.base.right), direction(top, middleOf(pose.hip))];
  return {
    radius: widthOf(neck.base) / 2 / cm,
    at: (aside, down) => step(step(top, right, aside * cm), fall, down * cm),
  };
};

/** A length of a piece's cloth, `slimness` times as long as it is wide, however the piece was folded for its photo. */
const lengthOfCloth = (mask: Mask, slimness: number): Patch => {
  const swatch = findSwatch(mask);
  const [short, long] = [Math.min(swatch.width, swatch.height), Math.max(swatch.width, swatch.height)];
  const share = clamp((1.5 * long) / (slimness * short), 0.4, 0.92);
  return (u, v) => {
    const travelled = ((1 - v) * slimness * share * short) / long;
    const [aside, along] = [0.5 + (u - 0.5) * share, Math.abs((travelled % 2) - 1)];
    return swatch.height === long ? boxPatch(swatch)(aside, along) : boxPatch(swatch)(along, aside);
  };
};

/** Wound once round the neck, with both ends hanging in front. */
export const putOnScarf: PutOn = ({ mask, filled }, scene) => {
  const { radius, at } = measureChest(scene);
  const cm = centimetreOf(scene);
  const cloth = lengthOfCloth(mask, 4);
  const end = (sign: number, length: number): Panel => ({
    source: cloth,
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
  const panels = [end(1, 46), end(-1, 54), coil(-4.4, -0.4, 3.4), coil(-2.2, 1.8, 6.4)];
  return {
    placed: panels.map((panel) => ({
      depth: "outer",
      layer: paint(panel, filled, scene),
      shadow: { strength: 0.55, lift: 0.022 },
    })),
  };
};

/** Half widths by the distance below the base of the neck, in centimetres. */
const TIE_BLADE: Profile = [
  [7, 0.9],
  [12, 2],
  [46, 3.9],
  [50.5, 0.1],
];
const TIE_KNOT: Profile = [
  [4, 1.7],
  [5, 2],
  [8.4, 1],
];

export const putOnTie: PutOn = ({ mask, cutOut, filled }, scene) => {
  const { at } = measureChest(scene);
  const shaped = (profile: Profile, slimness: number): Panel => ({
    source: lengthOfCloth(mask, slimness),
    target: (u, v) => {
      const down = lerp(profile[0][0], profile[profile.length - 1][0], v);
      return at(offCentre(u) * profileAt(profile, down), down);
    },
    turn: (u) => 0.7 * offCentre(u),
  });
  const aspect = mask.height / mask.width;
  const isBow = aspect > 0.3 && aspect < 0.7;
  const bow: Panel = {
    source: boxPatch(wholeOf(mask)),
    target: (u, v) => at(6 * offCentre(u), 5 + 6 * aspect * offCentre(v)),
  };
  const layers = isBow
    ? [paint(bow, cutOut, scene)]
    : [shaped(TIE_BLADE, 7), shaped(TIE_KNOT, 1)].map((panel) => paint(panel, filled, scene));
  return { placed: layers.map((layer) => ({ depth: "inner", layer, shadow: { strength: 0.45, lift: 0.012 } })) };
};

/** What lies above a necklace's widest point goes behind the neck. */
export const putOnNecklace: PutOn = ({ mask, cutOut }, scene) => {
  const { radius, at } = measureChest(scene);
  const rows = rowSpans(mask).slice(0, Math.ceil(0.6 * mask.height));
  const widest = rows[indexOfLargest(rows.map(widthOf))];
  const top = widest.left.y;
  const cmPerPixel = (2 * (radius + 1.2)) / Math.max(widthOf(widest), 0.45 * (mask.height - top));
  const drop = Math.max((mask.height - top) * cmPerPixel, 12);
  const panel: Panel = {
    source: boxPatch({ left: 0, top, width: mask.width, height: mask.height - top }),
    // The stretch is taken up near the neck, so that a pendant keeps its shape.
    target: (u, v) =>
      at(
        (u * mask.width - middleOf(widest).x) * cmPerPixel,
        lerp(drop - (1 - v) * (mask.height - top) * cmPerPixel, -0.5, (1 - v) ** 2.5),
      ),
    exposure: (_u, v) => lerp(0.55, 1, smoothStep(0, 3, v * drop)),
    opacity: (_u, v) => smoothStep(0, 1.2, v * drop),
  };
  return { placed: [{ depth: "outer", layer: paint(panel, cutOut, scene), shadow: { strength: 0.45, lift: 0.006 } }] };
};
