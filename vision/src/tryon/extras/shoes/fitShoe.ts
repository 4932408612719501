import { byRow } from "../../../geometry/byRow";
import { bothSides, outward, type Point } from "../../../geometry/point";
import { arch, clamp, evenly, largestOf, lerp, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { middleOf, type Patch, widthOf } from "../../../geometry/strip";
import { depthInside } from "../../../image/distance";
import { sampleMask } from "../../../image/mask";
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
  /** In the picture: the middle of its opening, and the tip of its toe. */
  mouth: Point;
  toe: Point;
  /** How many centimetres inside the shoe's outline a point of its sketch is. */
  depthAt: (point: Point) => number;
};

/** In radians: how far a shoe can be turned from the way that it was photographed, before it looks tipped over. */
const LEEWAY = { open: 0.22, tongue: 0.22, shaft: 0.1 };
/** In centimetres: how far the sides of a shoe fall from its top, seen edge on and turned to the camera. */
const WALLS = { open: [1.6, 4], tongue: [1.6, 4], shaft: [0, 2.5] } as const;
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
    // A closed toe lies flat, so it is foreshortened more than the instep.
    ...evenly(
      12,
      (t) =>
        [
          lerp(levels.throat, frame(0, 1).y, t),
          lerp(collar, floor, t + (cut.front === "open" ? 0 : 0.04) * arch(t)),
        ] as const,
    ),
  ];
};

export const fitShoe = (shoe: Pictured, cut: Cut, stance: Stance, scene: Scene): Fitting => {
  const { side, cm, ground, ankle } = stance;
  const turn = clamp(stance.turn, shoe.slant - LEEWAY[cut.front], shoe.slant + LEEWAY[cut.front]);
  const depths = depthInside(shoe.outline);
  const girth = 2 * largestOf(depths.data);
  const pixel = (cut.width * cm * (1 + 0.1 * Math.abs(shoe.slant))) / girth;
  const upright = setUpright(shoe, turn, girth, cut);
  const { frame, levels, rowAt, toSketch } = upright;
  const heights = heightsOf(upright, pixel, cut, { ...stance, turn });
  const roundAnkle = widthOf(shinAt(side, ankle.y, scene)) + 2 * (cut.ease + Math.abs(turn)) * cm;
  const snugness = clamp(roundAnkle / (widthOf(rowAt(levels.throat)) * pixel), TIGHTEST, 1);
  const [edgeOn, turned] = WALLS[cut.front];

  const placeRow = (y: number): ((x: number) => Point) => {
    const [height, toToe] = [profileAt(heights, y), clamp((y - levels.throat) / (levels.toe - levels.throat))];
    const [row, shin] = [rowAt(clamp(y, levels.mouth, levels.toe - 0.2 * girth)), shinAt(side, height, scene)];
    const middle = middleOf(y < levels.ankle ? row : rowAt(levels.ankle)).x;
    // Down to the floor under the heel it holds the leg, however narrow or turned it is.
    const holds = smoothStep(0.5, 6, (ground - height) / cm - cut.heel);
    const edges = bothSides((edge) => {
      const reach = outward(edge) * (row[edge].x - middle) * pixel * lerp(snugness, 1, smoothStep(0, 0.65, toToe));
      return (
        middleOf(shin).x + outward(edge) * (reach + holds * Math.max(0, widthOf(shin) / 2 + cut.ease * cm - reach))
      );
    });
    const depth = cm * smoothStep(levels.ankle - girth, levels.ankle, y) * (1 - toToe);
    return (x) => {
      const u = (x - row.left.x) / Math.max(1, widthOf(row));
      const wall = lerp(edgeOn, turned, smoothStep(0, 0.4, turn * Math.sign(0.5 - u)));
      return { x: lerp(edges.left, edges.right, u), y: height + wall * depth * smoothStep(0, 0.6, Math.abs(u - 0.5)) };
    };
  };
  return {
    source: (u, v) => toSketch(frame(u, v)),
    target: byRow((v) => {
      const place = placeRow(frame(0, v).y);
      return (u) => place(frame(u, v).x);
    }),
    mouth: middleOf(shinAt(side, profileAt(heights, levels.mouth), scene)),
    toe: placeRow(levels.toe)(middleOf(rowAt(levels.toe)).x),
    depthAt: ({ x, y }) => (sampleMask(depths, x, y) * pixel) / cm,
  };
};
