import { between } from "../../geometry/point";
import { clamp, evenly, lerp } from "../../geometry/scalar";
import { middleOf, type Patch, type Span, widthOf } from "../../geometry/strip";
import { maskFrom } from "../../image/mask";
import { colourAt, luminance, type Rgb } from "../../image/raster";
import { outlineAt } from "../body/figure";
import type { Worn } from "../cloth/dress";
import { develop } from "../draw/develop";
import { type Layer, mergeLayers } from "../draw/layer";
import type { Panel } from "../draw/panel";
import type { Scene } from "../scene";
import { colourGap, meanColour } from "./colours";
import { isUnderOuter } from "./outer";
import { arch, centimetreOf, offCentre, paint, type Prop, type PutOn } from "./prop";
import { lowerEdge, pointsOf } from "./silhouette";
import { drawSolid, plain, type Solid } from "./solid";
import { lengthOfCloth } from "./swatch";

/** Length over width: a belt laid out straight, and one buckled into a ring and seen square on. */
const SLIMNESS = { straight: 7, ring: 2.4 };
/** In centimetres. */
const STRAP_WIDTH = 3.4;
const SAG = 1.2;
/** In grey levels: a colour this near the belt's usual one is its strap, not its buckle or its lining. */
const SAME_LEATHER = 45;
const METALS = { brass: [208, 172, 98], steel: [196, 198, 202] } satisfies Record<string, Rgb>;
/** In grey levels: the glints on brass have this much more red than blue. */
const BRASS_WARMTH = 45;

/** On the waistband if that is outermost, and otherwise round the waist. */
const beltLine = (over: Worn | undefined, scene: Scene): Span => {
  const { figure } = scene;
  const height =
    over?.category === "bottom" ? middleOf(over.outline[0]).y + 1.5 * centimetreOf(scene) : figure.levels.waist;
  return over?.outline.find((span) => middleOf(span).y >= height) ?? outlineAt(figure, height);
};

/** The part of a belt's photo that shows its fastening square on. `slimness` is its length over its width. */
type Fastening = { source: Patch; slimness: number };

/** The end that looks less like the middle. */
const buckleEnd = ({ sketch }: Prop): Fastening => {
  const [width, length] = [Math.min(sketch.width, sketch.height), Math.max(sketch.width, sketch.height)];
  const strap: Patch = (along, v) =>
    sketch.width === length ? { x: along * length, y: v * width } : { x: v * width, y: along * length };
  const colourAround = (along: number): Rgb =>
    meanColour(
      sketch,
      evenly(12, (t) => strap(along + 0.03 * offCentre(t), 0.5)),
    );
  const unlikeMiddle = (along: number): number => colourGap(colourAround(along), colourAround(0.5));
  const [end, slimness] = [unlikeMiddle(0.03) > unlikeMiddle(0.97) ? 0 : 1, 2.4];
  return { source: (u, v) => strap(Math.abs(end - (u * slimness * width) / length), v), slimness };
};

/** The near side of the ring. The far side rises above it by as much as the near side dips. */
const frontOfRing = ({ mask }: Prop): Fastening => {
  const [left, right] = [0.08 * mask.width, 0.92 * mask.width];
  const bottom = lowerEdge(mask, left, right);
  const height = clamp(mask.height - 3 * (bottom(0.3) - bottom(0)), 0.55 * mask.height, mask.height);
  return {
    source: (u, v) => ({ x: lerp(left, right, u), y: bottom(u) - (1 - v) * height }),
    slimness: (right - left) / height,
  };
};

const findFastening = (prop: Prop): Fastening | null => {
  const slimness = prop.mask.width / prop.mask.height;
  if (Math.max(slimness, 1 / slimness) > SLIMNESS.straight) return buckleEnd(prop);
  return slimness > SLIMNESS.ring ? frontOfRing(prop) : null;
};

/** A frame and its prong, for a belt whose own buckle is seen only at an angle. */
const plainBuckle = (line: Span, metal: Rgb, scene: Scene): Layer => {
  const [cm, { x, y }] = [centimetreOf(scene), middleOf(line)];
  const loop = (middle: number, halfWidth: number, halfHeight: number): Solid => ({
    surface: (u, v) => {
      const [cos, sin] = [Math.cos(2 * Math.PI * v), Math.sin(2 * Math.PI * v)];
      const [squared, wire] = [(cos ** 6 + sin ** 6) ** (-1 / 6), 0.3 * offCentre(u)];
      return {
        x: x + (middle + squared * cos * (halfWidth + wire)) * cm,
        y: y + (SAG + squared * sin * (halfHeight + wire)) * cm,
        z: 0.3 * arch(u) * cm,
      };
    },
    texture: plain(metal),
    gloss: 70,
  });
  return develop(mergeLayers([loop(0, 2.2, 1.9), loop(1, 1.1, 0)].map((solid) => drawSolid(solid, scene))), scene);
};

/** However it was coiled for its photo, the strap is cut anew from a plain part of it. Over a closed outer it goes outside. */
export const putOnBelt: PutOn = (prop, scene, { worn }) => {
  const { mask, sketch } = prop;
  const cm = centimetreOf(scene);
  const inner = beltLine(
    worn.findLast(({ category }) => category !== "outer"),
    scene,
  );
  const isOutside = isUnderOuter(middleOf(inner), worn, scene);
  const line = isOutside ? beltLine(worn.at(-1), scene) : inner;
  const stretch = (source: Patch, share: number, width: number): Panel => {
    const roundWaist = (u: number): number => 0.5 + (u - 0.5) * Math.min(share, 1);
    return {
      source,
      target: (u, v) => {
        const { x, y } = between(line.left, line.right, roundWaist(u));
        return { x, y: y + ((v - 0.5) * width + SAG * arch(roundWaist(u))) * cm };
      },
      turn: (u) => 0.8 * offCentre(roundWaist(u)),
      exposure: (_u, v) => lerp(1.12, 0.85, v),
    };
  };

  const darkestFirst = pointsOf(mask).sort(
    (a, b) => luminance(...colourAt(sketch, a)) - luminance(...colourAt(sketch, b)),
  );
  const [leather, glint] = [
    [0.3, 0.55],
    [0.98, 1],
  ].map(([from, to]) =>
    meanColour(sketch, darkestFirst.slice(from * darkestFirst.length, Math.ceil(to * darkestFirst.length))),
  );
  const plainPart = maskFrom(mask, (index, x, y) =>
    colourGap(colourAt(sketch, { x, y }), leather) < SAME_LEATHER ? mask.data[index] : 0,
  );
  const slimness = widthOf(line) / (STRAP_WIDTH * cm);
  const strap = lengthOfCloth(plainPart, slimness);
  const fastening = findFastening(prop);
  const layers = [
    paint(
      stretch((u, v) => strap(v, u), 1, STRAP_WIDTH),
      prop.filled,
      scene,
    ),
    fastening
      ? paint(stretch(fastening.source, (1.25 * fastening.slimness) / slimness, 1.15 * STRAP_WIDTH), prop.cutOut, scene)
      : plainBuckle(line, METALS[glint[0] - glint[2] > BRASS_WARMTH ? "brass" : "steel"], scene),
  ];
  return {
    placed: layers.map((layer) => ({
      depth: isOutside ? "outer" : "inner",
      layer,
      shadow: { strength: 0.35, lift: 0.01 },
    })),
  };
};
