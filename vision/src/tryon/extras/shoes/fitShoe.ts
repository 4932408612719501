import { byRow } from "../../../geometry/byRow";
import { bothSides, outward, type Point } from "../../../geometry/point";
import { arch, clamp, evenly, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { middleOf, type Patch, widthOf } from "../../../geometry/strip";
import type { Scene } from "../../scene";
import type { Cut } from "./cut";
import type { Pictured } from "./pictured";
import { shinAt } from "./shin";
import { type Stance, TOE } from "./stance";
import { setUpright, type Upright } from "./upright";

/** A shoe's photo laid over a foot. */
export type Fitting = {
  source: Patch;
  target: Patch;
  /** Where its outline lies on the sole, under `target`. */
  tread: Patch;
  /** In pixels: as much of the sole's edge as the photo does not show. */
  soleEdge: number;
  /** In the picture: the middle of its opening. */
  mouth: Point;
};

/** In radians: how far a shoe can be turned from the way that it was photographed, before it looks tipped over. */
const LEEWAY = { open: 0.4, tongue: 0.4, shaft: 0.2 };
/** In centimetres: how far the sides of a shoe's photo are bent down, seen edge on and turned to the camera. */
const WALLS = { open: [2.4, 4], tongue: [2.4, 4.5], shaft: [1.5, 3] } as const;
/** In radians: the slants in its photo at which a shoe starts to show its own side and sole, and shows them whole. */
const SHOWS_SIDE = { from: 0.32, open: 1, tongue: 1, shaft: 0.55 };
/** The toe is nearer the camera than the heel, and so this much wider. */
const NEARNESS = 1.09;
/** In centimetres from the ankle: a toe that points further aside looks like a clown's, so the shoe is foreshortened. */
const FURTHEST_ASIDE = 8;
/** In centimetres above the ankle. */
const LOWEST_SHAFT = 4;
/** The least share of its width that an opening is drawn in to. */
const TIGHTEST = 0.72;
/** A shoe's photo looks down on it from near by. These shares of its opening and its shaft are seen on a foot. */
const SEEN = { opening: 0.28, shaft: 0.8 };

/** The height in the picture of each row of a shoe. `pixel` is the size there of one of its own. */
const heightsOf = (
  { frame, levels }: Upright,
  pixel: number,
  cut: Cut,
  { cm, ground, slope, turn }: Stance,
): Profile => {
  const collar = ground - (cut.collar + cut.heel) * cm;
  const floor = ground + (slope * TOE * Math.cos(turn) - cut.sole) * cm;
  const rise = (levels.throat - levels.mouth) * pixel;
  const mouth = collar - (cut.front === "shaft" ? Math.max(LOWEST_SHAFT * cm, SEEN.shaft * rise) : SEEN.opening * rise);
  return [
    [frame(0, 0).y, mouth - SEEN.opening * (levels.mouth - levels.top) * pixel],
    [levels.mouth, mouth],
    // The toe lies flat, so it is foreshortened more than the instep.
    ...evenly(12, (t) => [lerp(levels.throat, frame(0, 1).y, t), lerp(collar, floor, t + 0.04 * arch(t))] as const),
  ];
};

export const fitShoe = (shoe: Pictured, cut: Cut, stance: Stance, scene: Scene): Fitting => {
  const { side, cm, ground, ankle, slope } = stance;
  const showsSide = smoothStep(SHOWS_SIDE.from, SHOWS_SIDE[cut.front], Math.abs(shoe.slant));
  const leeway = LEEWAY[cut.front] * lerp(1, 0.6, showsSide);
  const turn = clamp(stance.turn, shoe.slant - leeway, shoe.slant + leeway);
  const [{ girth }, pixel] = [shoe, shoe.pixelSize * cm];
  const upright = setUpright(shoe, turn, girth, cut);
  const { frame, levels, rowAt, toSketch } = upright;
  const heights = heightsOf(upright, pixel, cut, { ...stance, turn });
  const roundAnkle = widthOf(shinAt(side, ankle.y, scene)) + 2 * (cut.ease + Math.abs(turn)) * cm;
  const snugness = clamp(roundAnkle / (widthOf(rowAt(levels.throat)) * pixel), TIGHTEST, 1);
  const aside = Math.abs(middleOf(rowAt(levels.toe)).x - middleOf(rowAt(levels.ankle)).x) * pixel;
  const spread = Math.min(lerp(NEARNESS, 1, showsSide), (FURTHEST_ASIDE * cm) / aside);
  const [edgeOn, turned] = WALLS[cut.front];

  /** With `sunk` at 1, the row lies flat on the sole. */
  const placeRow = (y: number, sunk: number): ((x: number) => Point) => {
    const [height, toToe] = [profileAt(heights, y), clamp((y - levels.throat) / (levels.toe - levels.throat))];
    const [row, shin] = [rowAt(clamp(y, levels.mouth, levels.toe - 0.2 * girth)), shinAt(side, height, scene)];
    const middle = middleOf(y < levels.ankle ? row : rowAt(levels.ankle)).x;
    // Down to the floor under the heel it holds the leg, however narrow or turned it is.
    const holds = smoothStep(0.5, 6, (ground - height) / cm - cut.heel);
    const nearToe = smoothStep(0, 0.7, toToe);
    const offset = (middleOf(row).x - middle) * pixel * lerp(snugness, spread, nearToe);
    const edges = bothSides((edge) => {
      const reach =
        widthOf(row) * pixel * 0.5 * lerp(snugness, Math.max(spread, spread ** 0.45), nearToe) + outward(edge) * offset;
      return (
        middleOf(shin).x + outward(edge) * (reach + holds * Math.max(0, widthOf(shin) / 2 + cut.ease * cm - reach))
      );
    });
    const forward = Math.max((y - levels.ankle) / (levels.toe - levels.ankle), -0.25);
    const sole =
      ground + (slope * forward * TOE * Math.cos(turn) - cut.sole - cut.heel * smoothStep(0.7, 0.1, forward)) * cm;
    const depth = cm * smoothStep(levels.ankle - girth, levels.ankle, y) * (1 - showsSide * toToe);
    return (x) => {
      const u = (x - row.left.x) / Math.max(1, widthOf(row));
      const wall = depth * lerp(edgeOn, turned, smoothStep(0, 0.4, turn * Math.sign(0.5 - u)));
      const bent = height + clamp(sole - height, 0, wall) * Math.min(1, offCentre(u) ** 2);
      return { x: lerp(edges.left, edges.right, u), y: lerp(bent, sole, sunk * (1 - showsSide)) };
    };
  };
  const placed = (sunk: number): Patch =>
    byRow((v) => {
      const place = placeRow(frame(0, v).y, sunk);
      return (u) => place(frame(u, v).x);
    });
  return {
    source: (u, v) => shoe.inSheets(toSketch(frame(u, v))),
    target: placed(0),
    tread: placed(1),
    soleEdge: cut.sole * cm * lerp(1, 0.4, showsSide),
    mouth: middleOf(shinAt(side, profileAt(heights, levels.mouth), scene)),
  };
};
