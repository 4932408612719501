import { marchTo, type Path, pathAt } from "../../geometry/path";
import { between, direction, type Point, scale, type Side, SIDES, step, subtract } from "../../geometry/point";
import { evenly } from "../../geometry/scalar";
import { heightAbove, middleOf, upFrom, widthOf } from "../../geometry/strip";
import type { Pin } from "../../geometry/warp";
import type { Panel } from "../draw/panel";
import type { Armholes } from "./armholes";
import { coveredBy } from "./flat";
import { offEdge } from "./neck/opening";
import type { Fitting, Tailored } from "./tailor";

// A pin runs from a point of the figure to the point of the sticker that is worn there.

/** In units: the width of the band round a neckline. */
export const BAND = 0.03;
/** As shares of the chest's width: what is left out at each edge, where the background shows or the cloth creased. */
const LEFT_OUT = { armhole: 0.008, shoulder: 0.012, sleeveSeam: 0.055 };
/** As shares of the chest's width: how far a shoulder may hump and sag between its two ends. */
const UNEVEN = { hump: 0.015, sag: 0.065 };

const onFlatShoulder = ({ piece, neckline, flatChest }: Fitting, side: Side, t: number): Point => {
  const [chest, down] = [widthOf(flatChest), scale(upFrom(flatChest), -1)];
  const isCloth = coveredBy(piece.silhouette, piece.size);
  const above = step(between(neckline.neck[side], neckline.shoulder[side], t), down, -UNEVEN.hump * chest);
  const gap = marchTo(above, down, (UNEVEN.hump + UNEVEN.sag) * chest, isCloth);
  return step(above, down, gap + LEFT_OUT.shoulder * chest);
};

const inward = ({ flatChest }: Fitting, side: Side, point: Point, share: number): Point =>
  step(point, direction(flatChest[side], middleOf(flatChest)), share * widthOf(flatChest));

/** The edge as it lay goes onto the clean one, and the band or the collar along it keeps its width. */
export const neckPins = (fitting: Fitting, { neck }: Tailored, edge: Path): Pin[] => {
  const { neckline, figure, flatChest } = fitting;
  const pinAt = (t: number, depth: number): Pin => ({
    from: offEdge(edge, t, depth),
    to: offEdge(neckline.edge, t, depth / fitting.scale),
  });
  const feet = (neckline.finish === "collar" ? SIDES : []).map((side) => ({
    from: neck[side],
    to: onFlatShoulder(fitting, side, 0),
  }));
  // Fronts that lie open have no throat.
  if (heightAbove(flatChest, neckline.throat) < 0.03 * widthOf(flatChest)) return [...feet, pinAt(0, 0), pinAt(1, 0)];
  const band = (neckline.finish === "band" ? [0.3, 0.5, 0.7] : []).map((t) => pinAt(t, BAND * figure.unit));
  return [...feet, ...evenly(9, (t) => pinAt(t, 0)), ...band];
};

export const armholePins = (fitting: Fitting, { worn, flat }: Armholes): Pin[] =>
  SIDES.flatMap((side) =>
    [0, 0.25, 0.5, 0.75].map((t) => ({
      from: pathAt(worn[side], t),
      to: inward(fitting, side, pathAt(flat[side], t), LEFT_OUT.armhole),
    })),
  );

/** Along the shoulders of a piece with sleeves, and down the seams of those. */
export const seamPins = (fitting: Fitting, { neck, shoulder }: Tailored): Pin[] => {
  const { neckline, flatChest, chest } = fitting;
  return SIDES.flatMap((side) => [
    ...[1 / 3, 2 / 3, 1].map((t) => ({
      from: between(neck[side], shoulder[side], t),
      to: onFlatShoulder(fitting, side, 0.92 * t),
    })),
    ...[1 / 3, 2 / 3].map((t) => ({
      from: between(shoulder[side], chest[side], t),
      to: inward(fitting, side, between(neckline.shoulder[side], flatChest[side], t), LEFT_OUT.sleeveSeam),
    })),
  ]);
};

/** The yoke goes on from the bodice. So does a print, at the same width, rather than fanning out to the shoulders. */
export const chestPins = (
  { piece, neckline, flatChest, chest }: Fitting,
  { neck }: Tailored,
  { source, target }: Panel,
): Pin[] => {
  const flatRise = subtract(middleOf(neckline.neck), middleOf(flatChest));
  const rise = subtract(middleOf(neck), middleOf(chest));
  const hasRoomForPrint = piece.sleeves && heightAbove(flatChest, neckline.throat) > -0.6 * flatRise.y;
  return [
    ...[0, 0.1].flatMap((v) => evenly(9, (u) => ({ from: target(u, v), to: source(u, v) }))),
    ...(hasRoomForPrint ? [0.3, 0.7] : []).map((u) => ({
      from: step(target(u, 0), rise, 0.4),
      to: step(source(u, 0), flatRise, 0.4),
    })),
  ];
};
