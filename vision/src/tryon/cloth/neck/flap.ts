import { noise } from "../../../geometry/noise";
import { headingAt, type Path, pathAt, pathLength } from "../../../geometry/path";
import { direction, dot, outward, type Point, type Side, step, subtract } from "../../../geometry/point";
import { lerp, smoothStep, toAndFro } from "../../../geometry/scalar";
import { heightAbove, joinEdges, patchOf } from "../../../geometry/strip";
import type { Rgb } from "../../../image/raster";
import type { Texture } from "../../draw/panel";
import { plain } from "../../draw/solid";
import type { ClothPanel } from "../draped";
import { shadowAlong, stitch } from "../stitching";

/** Cloth that is turned back along `fold` as far as its `edge`, which has as many points. From `loose` on, that lies on the chest. */
export type Flap = { side: Side; fold: Path; edge: Path; loose: number };

/** `tipping` is the colour of a stripe along the edge. */
type FlapCloth = { texture: Texture; tipping?: Rgb; isPatterned: boolean };

/** In units: how wide the cloth that flaps are cut from would be worn. */
const CLOTH_WIDTH = 0.24;
/** In units: a shorter end is only the thickness of the fold. */
const SHORTEST_END = 0.045;
/** It stands off the chest, and so catches more light. */
const LIGHT = { fold: 1.14, edge: 1.07 };
/** How many times darker its shadow must be to show amid a pattern. */
const AMID_PATTERN = 1.45;

/** In units: no flap lies quite flat. */
const CURL = 0.007;
/** In units: how far from its edge it is stitched. */
const HEM = 0.014;

const endsOf = ({ fold, edge }: Flap, unit: number): Path[] =>
  [
    [fold[0], edge[0]],
    [edge[edge.length - 1], fold[fold.length - 1]],
  ].filter((end) => pathLength(end) > SHORTEST_END * unit);

/** Its grain runs along the fold, so a pattern sets it off from the body. */
const faceOf = ({ side, fold, edge }: Flap, texture: Texture, unit: number): ClothPanel => {
  const { width, height } = texture.raster;
  const density = width / (CLOTH_WIDTH * unit);
  // Both flaps are laid from the edge inward, as a mesh blunts its last corner.
  const target = patchOf(joinEdges(edge, fold));
  const grain = { left: fold[0], right: fold[fold.length - 1] };
  const along = direction(grain.left, grain.right);
  return {
    texture,
    target,
    source: (u, v) => {
      const point = target(u, v);
      return {
        x: width * toAndFro((density * heightAbove(grain, point)) / width),
        y: height * toAndFro((density * dot(subtract(point, grain.left), along)) / height),
      };
    },
    relief: (u, v) => CURL * unit * noise(1.5 * u + 3 * outward(side), 2.5 * v),
    turn: (u, v) => lerp(0.5, -0.15, smoothStep(1, 0.65, u)) - 0.25 * (1 - v),
    exposure: (u) => lerp(LIGHT.edge, LIGHT.fold, u),
  };
};

/** From the shoulder along its edge, and along its end, a little way in. */
const hemsOf = ({ fold, edge, loose }: Flap, unit: number): Path[] => {
  const inner = edge.map((point, row) => step(point, direction(point, fold[row]), HEM * unit));
  const back = (path: Path): Point => step(pathAt(path, 1), headingAt(path, 1), -HEM * unit);
  return [inner.with(-1, back(inner)).slice(Math.max(0, loose - 1)), [back(inner), back(fold)]];
};

/** A shadow shows a flap on pale cloth, and the light on its edge shows it on dark cloth. */
export const sewFlaps = (flaps: Flap[], { texture, tipping, isPatterned }: FlapCloth, unit: number): ClothPanel[] => [
  ...flaps.flatMap((flap) =>
    [flap.edge.slice(flap.loose), ...endsOf(flap, unit)].map((line) =>
      shadowAlong(line, flap.side, unit, isPatterned ? AMID_PATTERN : 1),
    ),
  ),
  ...flaps.flatMap((flap) => [
    faceOf(flap, texture, unit),
    ...hemsOf(flap, unit).map((line) => (tipping ? stitch("stripe", line, plain(tipping)) : stitch("thread", line))),
    ...[flap.edge, ...endsOf(flap, unit)].map((line) => stitch("edge", line)),
  ]),
];
