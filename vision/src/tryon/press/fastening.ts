import type { UpperAnatomy } from "../../anatomy/anatomy";
import { arch, clamp, evenly, indexOfLargest, lerp, mean } from "../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../geometry/series";
import { middleOf, widthOf } from "../../geometry/strip";
import { luminanceAt, type Raster } from "../../image/raster";
import { FLARE } from "./ground";
import { sidesAt } from "./torso";

const ROWS = 48;
/** As shares of the chest's width: how wide a zip is, and how far from the middle it is looked for. */
const ZIP = 0.014;
const FARTHEST = 0.16;

/** At each height, how far from the middle a zip or the edge of a front runs: the plainest line down from the throat. */
export const findFastening = (raster: Raster, anatomy: UpperAnatomy): ((y: number) => number) => {
  const { throat, armpit, hem } = anatomy;
  const [chest, bottom] = [widthOf(armpit), middleOf(hem).y];
  const rows = evenly(ROWS, (t) => lerp(throat.y, bottom, lerp(0.03, 0.95, t))).map((y) => ({
    x: middleOf(sidesAt(anatomy, y)).x,
    y,
  }));
  const levelAt = (x: number, y: number): number => Math.log(luminanceAt(raster, { x, y }) + FLARE);
  const contrasts = rows
    .map(({ x, y }) =>
      evenly(81, (t) => x + lerp(-1, 1, t) * FARTHEST * chest).map((at) =>
        Math.sqrt(Math.abs(2 * levelAt(at, y) - levelAt(at - ZIP * chest, y) - levelAt(at + ZIP * chest, y))),
      ),
    )
    .map((row) => smoothSeries(row, 1.5));
  const around = (count: number, reach: number): number[] => evenly(count, (t) => lerp(-1, 1, t) * reach * chest);
  const lines = around(7, 0.04).flatMap((first) =>
    around(17, 0.12).flatMap((last) =>
      around(7, 0.045).map((bow) => (y: number) => {
        const t = clamp((y - throat.y) / (bottom - throat.y));
        return lerp(throat.x - middleOf(armpit).x + first, last, t) + bow * arch(t);
      }),
    ),
  );
  const plainness = lines.map((line) =>
    mean(rows.map(({ y }, row) => seriesAt(contrasts[row], 0.5 + line(y) / (2 * FARTHEST * chest)))),
  );
  return lines[Math.max(0, indexOfLargest(plainness))];
};
