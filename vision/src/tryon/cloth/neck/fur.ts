import type { UpperAnatomy } from "../../../anatomy/anatomy";
import { wholeOf } from "../../../geometry/box";
import { headingAt, pathAt, resamplePath, smoothPath } from "../../../geometry/path";
import { across, bothSides, DOWN, outward, type Point, SIDES, step } from "../../../geometry/point";
import { arch, evenly, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { boxPatch, outwardShare, type Patch, patchOf } from "../../../geometry/strip";
import type { Figure } from "../../body/figure";
import type { Clothing } from "../clothing";
import type { ClothPanel } from "../draped";
import { limbTurn } from "../wrap";
import { rollsOf } from "./hood";

/** How far out on a hood's roll fur lies, between which shares of its length, and its radius in units. */
const FUR = {
  hood: { out: 0.6, from: 0.12, to: 0.95, radius: 0.12 },
  collar: { out: 0.55, from: 0.28, to: 0.92, radius: 0.105 },
};
/** In its radii: how far below it its shadow falls. */
const FUR_SHADOW = { drop: 0.2, strength: 0.35 };
const ROWS = 25;

/** A fur trim or collar lies where a hood does. */
export const drapeFur = (
  { fur, anatomy }: Clothing<UpperAnatomy>,
  figure: Figure,
  throat: Point,
  isOpen: boolean,
): ClothPanel[] => {
  if (!fur) return [];
  const { out, from, to, radius } = FUR[anatomy.neckStyle === "hood" ? "hood" : "collar"];
  const [rolls, reach] = [rollsOf(figure, throat, isOpen), radius * figure.unit];
  return SIDES.flatMap((side) => {
    const line = evenly(12, (t) => rolls[side](outwardShare(side, out), lerp(from, to, t)));
    const [first, last] = [0, 1].map((end) =>
      step(pathAt(line, end), headingAt(line, end), offCentre(end) * 0.8 * reach),
    );
    const spine = smoothPath(resamplePath([first, ...line, last], ROWS), 2);
    const strip = evenly(ROWS, (t, at) =>
      bothSides((edge) => step(spine[at], across(headingAt(spine, t)), outward(edge) * reach * lerp(0.65, 1, arch(t)))),
    );
    const hairs = { texture: fur, source: boxPatch(wholeOf(fur.raster)), target: patchOf(strip) };
    const shadow: Patch = (u, v) => step(hairs.target(u, v), DOWN, FUR_SHADOW.drop * reach);
    return [
      {
        ...hairs,
        target: shadow,
        exposure: () => 0,
        opacity: (u, v) => FUR_SHADOW.strength * arch(u) * smoothStep(0.3, 0.6, v),
      },
      { ...hairs, turn: (u) => 0.85 * limbTurn(u) },
    ] satisfies ClothPanel[];
  });
};
