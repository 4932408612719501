import type { UpperAnatomy } from "../../anatomy/anatomy";
import { noise } from "../../geometry/noise";
import { pathAt, smoothPath } from "../../geometry/path";
import {
  across,
  between,
  bothSides,
  direction,
  outward,
  type Point,
  scale,
  type Side,
  SIDES,
  step,
} from "../../geometry/point";
import { clamp, evenly, indexOfLargest, lerp, mean, quantile, smoothStep, toAndFro } from "../../geometry/scalar";
import {
  boxPatch,
  middleOf,
  outwardShare,
  type Patch,
  patchOf,
  smoothStrip,
  spanOf,
  widthOf,
} from "../../geometry/strip";
import { luminanceAt } from "../../image/raster";
import type { Figure } from "../body/figure";
import type { Panel, Texture } from "../draw/panel";
import type { Clothing } from "./clothing";
import type { ClothPanel } from "./draped";
import { coveredBy } from "./flat";
import { openingAt } from "./fronts";
import { stitch } from "./stitching";
import { limbTurn } from "./wrap";

/** As a share of the chest's width: what stands lower above the neck is a collar. */
const LOWEST_HOOD = 0.24;

const ROWS = 16;

/** The cloth of half a hood: from its outer edge inward, and from its crown to its foot. */
type FlatHood = { half: Patch; texture: Texture };

type Place = [aside: number, down: number];

/** The edges of the roll that a hood makes round the neck, from behind the jaw to the throat: in units from the neck's side. */
// prettier-ignore
const ROLL: Record<"outer" | "inner", Place[]> = {
  outer: [[-0.01, -0.125], [0.07, -0.115], [0.135, -0.04], [0.155, 0.035], [0.025, 0.115]],
  inner: [[-0.018, -0.11], [-0.016, -0.07], [-0.012, -0.03], [-0.015, 0.015], [-0.05, 0.06]],
};
/** In units below the base of the neck: where the two sides meet. */
const CROSSING = { outer: 0.19, inner: 0.11 };
/** In units: how far one side laps over the other there. */
const LAP = 0.025;
/** How many times wider the hood of an open coat spreads. */
const OPEN_BREADTH = 1.3;
const SHADOW = { strength: 0.45, reach: 0.45 };
const INSIDE_LIGHT = 0.5;

/** The point so far to the right of the neck's base and below it. Above the base it leans with the neck. */
const byNeck = ({ neck }: Figure, aside: number, down: number): Point => {
  const [base, sideways] = [middleOf(neck.base), direction(neck.base.left, neck.base.right)];
  const up = down < 0 ? between(across(sideways), direction(base, middleOf(neck.top))) : across(sideways);
  return step(step(base, sideways, aside), up, -down);
};

const raisedHood = ({ anatomy, silhouette, size, bolt }: Clothing<UpperAnatomy>): Patch | null => {
  const { neck, armpit } = anatomy;
  const isCloth = coveredBy(silhouette, size);
  const seam = Math.min(neck.left.y, neck.right.y);
  if (seam < LOWEST_HOOD * widthOf(armpit)) return null;
  const rows = evenly(ROWS, (t) => lerp(0.25, 1, t) * seam).map((y) => {
    const onCloth = evenly(81, (t) => lerp(neck.left.x, neck.right.x, 2 * t - 0.5)).filter((x) => isCloth(x, y));
    const [left, right] = [0.06, 0.94].map((share) => ({
      x: onCloth.length ? quantile(onCloth, share) : middleOf(neck).x,
      y,
    }));
    return { left, right };
  });

  const whole = patchOf(smoothStrip([...rows.slice(0, -1), neck], 2));
  // A hood that fell to one side shows its lining there, so the half that is more like the body serves for both.
  const toneOf = (patch: Patch): number =>
    mean(evenly(25, (t) => luminanceAt(bolt.raster, scale(patch(toAndFro(5 * t), t), bolt.density))));
  const body = toneOf(patchOf([anatomy.shoulder, armpit]));
  const halves = SIDES.map(
    (side): Patch =>
      (u, v) =>
        whole(outwardShare(side, 1 - 0.36 * u), v),
  );
  return halves[indexOfLargest(halves.map((half) => -Math.abs(toneOf(half) - body)))];
};

/** A hood that hung behind its piece is cut anew. */
const hiddenHood = (texture: Texture): FlatHood => {
  const { width, height } = texture.raster;
  return { half: boxPatch({ left: 0, top: 0, width: 0.65 * width, height: 0.6 * height }), texture };
};

/** Null for a piece without a hood. */
export const flatHood = (piece: Clothing<UpperAnatomy>): FlatHood | null => {
  if (piece.anatomy.neckStyle !== "hood") return null;
  const half = raisedHood(piece);
  if (half) return { half, texture: piece.bolt };
  return piece.collar && hiddenHood(piece.collar);
};

/** A hood lies in its photo as it fell. Worn, it is a thick roll round the neck. */
export const drapeHood = (
  { half, texture }: FlatHood,
  figure: Figure,
  throat: Point,
  isOpen: boolean,
): Record<"back" | "front", ClothPanel[]> => {
  const { unit } = figure;
  const apartAt = (down: number): number => (isOpen ? openingAt(figure, down) : -LAP * unit);
  const radius = widthOf(figure.neck.base) / 2;
  const lowered = clamp((throat.y - middleOf(figure.neck.base).y) / unit - CROSSING.inner + 0.02, 0, 0.1);
  const rolls = bothSides((side) => {
    const [outer, inner] = (["outer", "inner"] as const).map((edge) => {
      const corners = [
        ...ROLL[edge].map(([aside, down]) =>
          byNeck(
            figure,
            outward(side) * Math.max(apartAt(down) - LAP * unit, radius + aside * unit * (isOpen ? OPEN_BREADTH : 1)),
            down * unit,
          ),
        ),
        byNeck(figure, outward(side) * apartAt(CROSSING[edge]), (CROSSING[edge] + lowered) * unit),
      ];
      return smoothPath(
        evenly(41, (t) => pathAt(corners, t)),
        4,
      );
    });
    return patchOf(outer.map((point, row) => spanOf(side, point, inner[row])));
  });
  const shadowOf = (side: Side): Panel => ({
    source: half,
    target: (u, v) => rolls[side](0.5 + outward(side) * lerp(0.3, 0.5 + SHADOW.reach, u), lerp(0.56, 1, v)),
    exposure: () => 0,
    opacity: (u, v) => SHADOW.strength * smoothStep(1, 0.1, u) * smoothStep(0.05, 0.3, v) * smoothStep(1, 0.6, v),
  });
  // Its hemmed brim runs up and out from the throat, and between that and the neck one looks into its shadow.
  const brimAt = (v: number): number => 0.62 * smoothStep(0.85, 0.05, v);
  const rollOf = (side: Side): Panel => ({
    source: (u, v) => half(1 - outwardShare(side, u), v),
    target: rolls[side],
    turn: (u) => 0.5 * limbTurn(u),
    relief: (u, v) => 0.006 * unit * noise(2.5 * u + 1.5 * v + 4 * outward(side), 1.5 * v),
    exposure: (u, v) => {
      const past = outwardShare(side, u) - brimAt(v);
      return lerp(lerp(INSIDE_LIGHT, 0.85, smoothStep(-0.5, 0, past)), 1.1, smoothStep(-0.1, 0.02, past));
    },
    opacity: (_u, v) => smoothStep(1, isOpen ? 0.8 : 0.94, v),
  });
  const pastBrim = (side: Side, share: number): Point[] =>
    evenly(25, (t) => lerp(0.12, 0.92, t)).map((v) => rolls[side](outwardShare(side, brimAt(v) + share), v));
  const sewn = (side: Side): ClothPanel[] => [
    { ...rollOf(side), texture },
    stitch("glint", pastBrim(side, 0.08)),
    stitch("seam", pastBrim(side, 0.3)),
  ];
  const inside: Panel = {
    source: half,
    target: patchOf(
      [-0.1, 0.04].map((down) => bothSides((side) => byNeck(figure, outward(side) * 1.1 * radius, down * unit))),
    ),
    exposure: () => INSIDE_LIGHT,
  };
  return {
    back: [{ ...inside, texture }],
    front: [...SIDES.map((side) => ({ ...shadowOf(side), texture })), ...SIDES.flatMap(sewn)],
  };
};
