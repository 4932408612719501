import { evenly, lerp } from "../../../geometry/scalar";
import { type Mask, rowOf, sampleMask } from "../../../image/mask";
import type { BodyParts } from "../frame";

/** What shows the shape of a leg. A dress, a coat or a bag only hides it. */
const COVERINGS = ["skin", "shoes", "bottom"] as const;

/** `way` is -1 at a left edge and 1 at a right one. Where cloth lies beside skin, the leg `mayGoOn` under it. */
export type Edge = { x: number; way: number; covering: (typeof COVERINGS)[number]; mayGoOn: boolean };

type Run = [from: number, to: number];

/** Where the person is at one height, and the edges there that can be a leg's. */
export type OutlineRow = { y: number; runs: Run[]; edges: Edge[] };

const ROWS = 32;
/** In pixels: how far inside an edge its covering is read. */
const INSIDE = 4;

const runsOf = (mask: Mask, y: number): Run[] => {
  const runs: Run[] = [];
  rowOf(mask, Math.floor(y)).forEach((odds, x, row) => {
    if (odds <= 0.5) return;
    if (row[x - 1] > 0.5) runs[runs.length - 1][1]++;
    else runs.push([x, x + 1]);
  });
  return runs.filter(([from, to]) => to - from > 2 * INSIDE);
};

export const readLegOutline = (parts: BodyParts, top: number, bottom: number): OutlineRow[] =>
  evenly(ROWS, (t) => {
    const y = lerp(top, bottom, t);
    const edgesOf = (run: Run, mayGoOn: boolean): Edge[] =>
      run.flatMap((x, end) => {
        const way = end ? 1 : -1;
        const holds = (mask: Mask): boolean => sampleMask(mask, x - way * INSIDE, y) > 0.5;
        const covering = COVERINGS.find((name) => holds(parts[name]));
        return covering && !holds(parts.arms) ? { x, way, covering, mayGoOn } : [];
      });
    const runs = runsOf(parts.whole, y);
    const ofSkin = runsOf(parts.skin, y).flatMap((run) => edgesOf(run, true));
    return { y, runs, edges: [...runs.flatMap((run) => edgesOf(run, false)), ...ofSkin] };
  });
