import { between } from "../../geometry/point";
import { clamp, evenly, lerp } from "../../geometry/scalar";
import { middleOf, type Patch, type Span, widthOf } from "../../geometry/strip";
import { outlineAt } from "../body/figure";
import type { Worn } from "../cloth/dress";
import type { Panel } from "../draw/panel";
import type { Scene } from "../scene";
import { colourGap, meanColour } from "./colours";
import { arch, centimetreOf, offCentre, paint, type Prop, type PutOn } from "./prop";
import { lowerEdge } from "./silhouette";

/** Length over width: a belt laid out straight, and one buckled into a ring and seen from the front, not from above. */
const SLIMNESS = { straight: 7, ring: 1.45 };
/** In centimetres. */
const WIDEST = 5;
const SAG = 1.4;

/** On the waistband if that shows, and otherwise round the waist of whatever covers it. */
const beltLine = (worn: Worn[], scene: Scene): Span => {
  const { figure } = scene;
  const outermost = worn.findLast(({ category }) => category !== "outer");
  const height =
    outermost?.category === "bottom" ? middleOf(outermost.outline[0]).y + 2 * centimetreOf(scene) : figure.levels.waist;
  return outermost?.outline.find((span) => middleOf(span).y >= height) ?? outlineAt(figure, height);
};

/** Part of a belt's photo. It covers the waist from the share `from` of the way across; `aspect` is its height over its width. */
type Stretch = { source: Patch; aspect: number; from: number };

/** A plain stretch, and over it the end with the buckle, which is the end that looks less like the middle. */
const fromStraight = ({ sketch }: Prop): Stretch[] => {
  const [width, length] = [Math.min(sketch.width, sketch.height), Math.max(sketch.width, sketch.height)];
  const strap: Patch = (along, v) =>
    sketch.width === length ? { x: along * length, y: v * width } : { x: v * width, y: along * length };
  const colourAround = (along: number) =>
    meanColour(
      sketch,
      evenly(12, (t) => strap(along + 0.03 * offCentre(t), 0.5)),
    );
  const unlikeMiddle = (along: number): number => colourGap(colourAround(along), colourAround(0.5));
  const buckle = unlikeMiddle(0.03) > unlikeMiddle(0.97) ? 0 : 1;
  const stretch = (start: number, end: number, from: number): Stretch => ({
    source: (u, v) => strap(Math.abs(buckle - lerp(start, end, u)), v),
    aspect: width / ((end - start) * length),
    from,
  });
  return [stretch(0.55, 0.85, 0), stretch(0, 0.18, 0.4)];
};

/** The near side of the ring. The far side rises above it by as much as the near side dips. */
const fromRing = ({ mask }: Prop): Stretch => {
  const [left, right] = [0.03 * mask.width, 0.97 * mask.width];
  const bottom = lowerEdge(mask, left, right);
  const dip = 1.4 * (bottom(0.3) - bottom(0));
  const height = Math.max(mask.height - 2 * dip, 0.09 * mask.width);
  return {
    source: (u, v) => ({
      x: lerp(left, right, lerp(0.05, 0.95, u)),
      y: bottom(lerp(0.05, 0.95, u)) - (1 - v) * height,
    }),
    aspect: height / mask.width,
    from: 0,
  };
};

export const putOnBelt: PutOn = (prop, scene, { worn }) => {
  const slimness = prop.mask.width / prop.mask.height;
  const isStraight = Math.max(slimness, 1 / slimness) > SLIMNESS.straight;
  if (!isStraight && slimness < SLIMNESS.ring) return null;
  const [cm, line] = [centimetreOf(scene), beltLine(worn, scene)];
  const panels = (isStraight ? fromStraight(prop) : [fromRing(prop)]).map(({ source, aspect, from }): Panel => {
    const height = clamp(widthOf(line) * (1 - from) * aspect, 2 * cm, WIDEST * cm);
    return {
      source,
      target: (u, v) => {
        const { x, y } = between(line.left, line.right, lerp(from, 1, u));
        return { x, y: y + (v - 0.5) * height + SAG * cm * arch(lerp(from, 1, u)) };
      },
      turn: (u) => 0.8 * offCentre(lerp(from, 1, u)),
    };
  });
  return {
    placed: panels.map((panel) => ({
      depth: "inner",
      layer: paint(panel, prop.cutOut, scene),
      shadow: { strength: 0.4, lift: 0.01 },
    })),
  };
};
