import type { UpperAnatomy } from "../../../anatomy/anatomy";
import { between, distance, DOWN, scale, type Side, SIDES, step } from "../../../geometry/point";
import { arch, clamp, evenly, lerp, smoothStep } from "../../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../../geometry/series";
import { heightAbove, middleOf, type Patch, patchOf, spanOf, upFrom, widthOf } from "../../../geometry/strip";
import { medianOf } from "../../../image/colour";
import { colourAt } from "../../../image/raster";
import type { Figure } from "../../body/figure";
import type { Panel, Texture } from "../../draw/panel";
import { plain } from "../../draw/solid";
import { shareOfColour } from "../../press/palette";
import type { Clothing } from "../clothing";
import type { ClothPanel } from "../draped";
import { BAND } from "../pins";
import { shadowAlong, stitch } from "../stitching";
import { limbTurn, skyLight } from "../wrap";
import type { Yoke } from "../yoke";
import { curveOf, offEdge } from "./opening";

const INSIDE_LIGHT = 0.6;
/** In units: how far the back of a neckline rises behind the neck. */
const NAPE = 0.025;
/** In widths of the neck: the back of a wider neckline is hidden by the shoulders. */
const CLOSE_NECK = 1.4;
/** The shares of the way from the neck to the shoulder's tip between which a strap stays put. */
const STRAP_REST = [0.3, 0.55] as const;
/** The least share of a plain band that has its usual colour. */
const PLAIN_BAND = 0.6;
/** In units: the height of a closed collar at the throat. Against its width: the most that its seam sags. */
const [COLLAR_FRONT, DEEPEST_SEAM] = [0.095, 0.32];

/** The inside of a collar or a band, where it goes on round the back of the neck. */
const backOf = ({ rim, edge, clothAt }: Yoke, { unit }: Figure): Panel => {
  const cloth = clothAt(offEdge(edge, 0.1, (BAND * unit) / 2));
  return {
    source: () => cloth,
    target: (u, v) =>
      step(between(rim.left, rim.right, lerp(-0.03, 1.03, u)), DOWN, unit * lerp(-NAPE * Math.sqrt(arch(u)), 0.1, v)),
    exposure: () => INSIDE_LIGHT,
  };
};

/** A strap runs taut from the peak of the bodice over the shoulder, however it lay, and is cut from the trim of the neckline. */
const strapOf = ({ neck, shoulder, edge, clothAt }: Yoke, figure: Figure, side: Side): Panel => {
  const [base, tip, foot] = [figure.neck.base[side], figure.shoulderTip[side], between(neck[side], shoulder[side])];
  const rest = clamp((foot.x - base.x) / (tip.x - base.x), ...STRAP_REST);
  const half = distance(neck[side], shoulder[side]) / (2 * Math.abs(tip.x - base.x));
  const sunk = 0.015 * figure.unit;
  return {
    source: (u, v) => clothAt(offEdge(edge, lerp(0.5, 0.1, v), lerp(0.3, 0.7, u) * BAND * figure.unit)),
    target: patchOf([
      spanOf(side, between(base, tip, rest + half), between(base, tip, rest - half)),
      spanOf(side, step(shoulder[side], DOWN, sunk), step(neck[side], DOWN, sunk)),
    ]),
    turn: (u) => limbTurn(u) / 2,
    exposure: (_u, v) => lerp(0.8, 1.08, smoothStep(0, 0.15, v)),
  };
};

/** A plain band is the same all round, so it is patched wherever a label or a scrap of a hanger breaks its colour. */
const mendBand = ({ edge, clothAt }: Yoke, { raster, density }: Texture, { unit, levels }: Figure): ClothPanel[] => {
  const target: Patch = (u, v) => offEdge(edge, lerp(u, lerp(0.02, 0.98, u), v), v * BAND * unit);
  const colours = evenly(41, (u) => [0.2, 0.6].map((v) => colourAt(raster, scale(clothAt(target(u, v)), density))));
  const usual = medianOf(colours.flat());
  if (shareOfColour(colours.flat(), usual) < PLAIN_BAND) return [];
  const breaks = smoothSeries(
    colours.map((across) => 1 - shareOfColour(across, usual)),
    1.5,
  );
  return [
    {
      texture: plain(usual),
      source: () => ({ x: 1, y: 1 }),
      target,
      exposure: (u, v) => skyLight((target(u, v).y - levels.shoulder) / unit),
      opacity: (u) => clamp(6 * seriesAt(breaks, u)),
    },
  ];
};

/** The seam round the foot of a collar that closes high on the neck. Without it a roll neck melts into the shoulders. */
const collarSeam = ({ neck, throat }: Yoke, { unit }: Figure): ClothPanel[] => {
  const sag = COLLAR_FRONT * unit - heightAbove(neck, throat);
  if (sag > DEEPEST_SEAM * widthOf(neck)) return [];
  const seam = curveOf({ rim: neck, throat: step(middleOf(neck), upFrom(neck), -sag), roundness: 1.7 }).slice(1, -1);
  return [shadowAlong(seam, "left", unit, 0.4)];
};

/** What is sewn to the top of a yoke: behind the wearer, `under` the yoke and `over` it. */
export const finishYoke = (
  yoke: Yoke,
  { bolt: texture, anatomy, collar }: Clothing<UpperAnatomy>,
  figure: Figure,
): Record<"back" | "under" | "over", ClothPanel[]> => {
  const { finish, edge } = yoke;
  const alongEdge = (depth: number) =>
    evenly(edge.length, (t) => offEdge(edge, lerp(0.04, 0.96, t), depth * figure.unit));
  const patches = finish === "band" && !anatomy.isPatterned ? mendBand(yoke, texture, figure) : [];
  const seam = finish === "collar" && anatomy.neckStyle === "standing" && !collar ? collarSeam(yoke, figure) : [];
  return {
    back: widthOf(yoke.rim) < CLOSE_NECK * widthOf(figure.neck.base) ? [{ ...backOf(yoke, figure), texture }] : [],
    under: finish === "straps" ? SIDES.map((side) => ({ ...strapOf(yoke, figure, side), texture })) : [],
    over:
      finish === "band" && !yoke.armholes
        ? [...patches, stitch("glint", alongEdge(0.4 * BAND)), stitch("seam", alongEdge(BAND))]
        : seam,
  };
};
