import { headingAt, march, type Path, pathAt } from "../../geometry/path";
import {
  across,
  between,
  bothSides,
  direction,
  distance,
  outward,
  type Point,
  type Side,
  type Sides,
  SIDES,
  step,
  subtract,
} from "../../geometry/point";
import { arch, evenly } from "../../geometry/scalar";
import { heightAbove, middleOf, type Patch, tabulate, upFrom, widthOf } from "../../geometry/strip";
import { type Pin, warpThrough } from "../../geometry/warp";
import { traceArmholes } from "./armholes";
import { coveredBy } from "./flat";
import { curveOf, type Finish } from "./neckline";
import { type Fitting, tailor, type Tailored } from "./tailor";

/** The part of a top above the armpits. Its cloth runs on past its `edge` at the neck and its `armholes`, to be trimmed there. */
export type Yoke = Tailored & {
  source: Patch;
  target: Patch;
  height: number;
  finish: Finish;
  edge: Path;
  /** Null with sleeves. */
  armholes: Sides<Path> | null;
  /** Where in the sticker a point of the figure takes its cloth from. */
  clothAt: (point: Point) => Point;
};

/** In units: the width of the band round a neckline, and how far cloth runs on past the shoulders. */
export const BAND = 0.03;
const ALLOWANCE = 0.04;
/** As shares of the chest's width: what is left out of an edge, where the background shows, and of an armhole, where the cloth creased. */
const FRAYED = 0.008;
const CREASED = 0.045;
const GRID = 29;

/** A point just inside the top edge of a shoulder as it lies, which may sag or hump between its two ends. */
const onFlatShoulder = ({ piece, neckline, flatChest }: Fitting, side: Side, t: number): Point => {
  const [chest, up, isCloth] = [widthOf(flatChest), upFrom(flatChest), coveredBy(piece.silhouette, piece.size)];
  const above = step(between(neckline.neck[side], neckline.shoulder[side], t), up, 0.015 * chest);
  return step(above, up, -0.012 * chest - march(above, { x: -up.x, y: -up.y }, 0.08 * chest, (x, y) => !isCloth(x, y)));
};

/** So far into the cloth from a place on the edge of a neckline. */
export const offEdge = (edge: Path, t: number, depth: number): Point =>
  step(pathAt(edge, t), across(headingAt(edge, t)), -depth);

/** The edge as it lay goes onto the clean one, and the band along it keeps its width. */
const neckPins = ({ neckline, figure, flatChest, scale }: Fitting, edge: Path): Pin[] => {
  const frayed = (FRAYED / 3) * widthOf(flatChest);
  const pinAt = (t: number, depth: number): Pin => ({
    from: offEdge(edge, t, depth),
    to: offEdge(neckline.edge, t, frayed + depth / scale),
  });
  // Fronts that lie open have no throat.
  if (heightAbove(flatChest, neckline.throat) < 0.03 * widthOf(flatChest)) return [pinAt(0, 0), pinAt(1, 0)];
  return [
    ...evenly(9, (t) => pinAt(t, 0)),
    ...(neckline.finish === "band" ? [0.3, 0.5, 0.7] : []).map((t) => pinAt(t, BAND * figure.unit)),
  ];
};

/** `below` is the bodice, whose top edge the yoke shares. */
export const shapeYoke = (fitting: Fitting, below: { source: Patch; target: Patch }): Yoke => {
  const { piece, neckline, figure, flatChest, chest } = fitting;
  const tailored = tailor(fitting);
  const { neck, shoulder, rim } = tailored;
  const edge = curveOf(tailored);
  const armholes = piece.sleeves ? null : traceArmholes(fitting, shoulder);

  const onChest = [0, 0.1].flatMap((v) =>
    evenly(9, (u): Pin => ({ from: below.target(u, v), to: below.source(u, v) })),
  );
  const onSide = (side: Side): Pin[] => {
    const inward = direction(flatChest[side], middleOf(flatChest));
    const within = (point: Point, share: number): Point => step(point, inward, share * widthOf(flatChest));
    if (armholes)
      return [0, 0.25, 0.5, 0.75].map((t) => ({
        from: pathAt(armholes.worn[side], t),
        to: within(pathAt(armholes.flat[side], t), FRAYED),
      }));
    return [
      ...[1 / 3, 2 / 3, 1].map((t) => ({
        from: between(neck[side], shoulder[side], t),
        to: onFlatShoulder(fitting, side, t),
      })),
      ...[1 / 3, 2 / 3].map((t) => ({
        from: between(shoulder[side], chest[side], t),
        to: within(between(neckline.shoulder[side], flatChest[side], t), CREASED),
      })),
    ];
  };
  const onCollar = (neckline.finish === "collar" ? SIDES : []).map((side): Pin => ({
    from: neck[side],
    to: onFlatShoulder(fitting, side, 0),
  }));
  // A print goes on up from the chest at the same width, rather than fanning out to the shoulders.
  const [flatRise, rise] = [
    subtract(middleOf(neckline.neck), middleOf(flatChest)),
    subtract(middleOf(neck), middleOf(chest)),
  ];
  const hasRoom = !armholes && heightAbove(flatChest, neckline.throat) > -0.6 * flatRise.y;
  const onPrint = (hasRoom ? [0.3, 0.7] : []).map((u): Pin => ({
    from: step(below.target(u, 0), rise, 0.4),
    to: step(below.source(u, 0), flatRise, 0.4),
  }));
  const clothAt = warpThrough([
    ...onChest,
    ...onPrint,
    ...onCollar,
    ...SIDES.flatMap(onSide),
    ...neckPins(fitting, edge),
  ]);

  const allowance = ALLOWANCE * figure.unit;
  const height = distance(middleOf(chest), middleOf(rim)) + allowance;
  const crown = step(middleOf(chest), direction(middleOf(chest), middleOf(neck)), height);
  const corners = bothSides((side) => {
    const tip = step(shoulder[side], direction(chest.left, chest.right), outward(side) * allowance);
    return between(chest[side], tip, height / Math.max(height / 2, heightAbove(chest, middleOf(shoulder))));
  });
  const toCrown = subtract(crown, middleOf(corners));
  const target = tabulate((u, v) => {
    const foot = below.target(u, 0);
    const seen = (foot.x - chest.left.x) / (chest.right.x - chest.left.x);
    return between(step(between(corners.left, corners.right, seen), toCrown, arch(seen)), foot, v);
  }, GRID);
  const source = tabulate((u, v) => clothAt(target(u, v)), GRID);
  return {
    ...tailored,
    source,
    target,
    height,
    finish: neckline.finish,
    edge,
    armholes: armholes && armholes.worn,
    clothAt,
  };
};
