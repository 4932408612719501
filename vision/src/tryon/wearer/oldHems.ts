import { pathAt } from "../../geometry/path";
import { distance, type Point } from "../../geometry/point";
import { lerp, smoothStep } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { type Area, where } from "../../image/area";
import { nearnessTo } from "../../image/distance";
import { isInside, sampleMask } from "../../image/mask";
import { type Limb, placeOn } from "../body/figure";
import { HEM_SHADOW } from "../body/skin/skinTextures";
import { fadeLayer, type Layer } from "../draw/layer";
import type { Scene } from "../scene";

/** In units: skin runs this far up under a new hem, so that no gap opens where the hem waves. */
export const UNDERLAP = 0.07;

/** In units for the whole length of a limb: how fast its outline may leave the painted one. */
const TAPER = 0.3;
/** As shares of a limb: how far past the old hem the taper starts, and where a hand or a foot may be any shape. */
const [TAPER_AFTER, FREE_FROM] = [0.05, 0.93];

/**
 * Past an old hem a limb's outline eases from the painted one to the real one rather than in a step. Gives how far along
 * the limb a point is, by how many pixels it is `outside` the painted outline, and by how many that may be left there.
 */
export const placePastHem = (limb: Limb, point: Point, unit: number): Record<"t" | "outside" | "leeway", number> => {
  const { t } = placeOn(limb, point);
  const leeway = t > FREE_FROM ? Infinity : TAPER * unit * Math.max(0, t - limb.realFrom - TAPER_AFTER);
  return { t, outside: distance(point, pathAt(limb.axis, t)) - seriesAt(limb.radii, t), leeway };
};

/** Skin less its outermost pixel, which is tinted by what lay beside it. Averaging keeps the new edge from being jagged. */
export const withoutRim = (skin: Area): Area => {
  const { data, width } = skin;
  return where(skin, (_x, _y, at) => {
    const around = (data[at] + data[at - 1] + data[at + 1] + data[at - width] + data[at + width]) / 5 || 0;
    return smoothStep(0.25, 0.88, around) / data[at];
  });
};

/** Where real skin gives way to painted skin. */
export type OldHems = {
  isTakenOff: (point: Point) => boolean;
  /** From 0 beside the old clothes to 1 at `reach` units from them. */
  clearance: (index: number, reach: number) => number;
  /** Beside real skin or a shoe, the photo's outline is the truth. Beside the old clothes it says nothing. `trust` lessens that where a limb was moved. */
  keepWithin: (painted: Layer, trust: (point: Point) => number) => Layer;
};

export const findOldHems = (takenOff: Area, { figure: { unit }, parts, zoom }: Scene): OldHems => {
  const farthest = HEM_SHADOW * unit;
  const [near, isOff] = [nearnessTo(takenOff, farthest), isInside(takenOff)];
  return {
    isTakenOff: ({ x, y }) => isOff(x, y),
    clearance: (index, reach) => smoothStep(0.3 * reach * unit, reach * unit, farthest - near.data[index]),
    keepWithin: (painted, trust) =>
      fadeLayer(painted, (x, y) => {
        const inside = smoothStep(0.3, 0.7, sampleMask(parts.whole, x / zoom, y / zoom));
        if (inside === 1) return 1;
        const kept = Math.max(inside, smoothStep(0, 0.25 * farthest, sampleMask(near, x / zoom, y / zoom)));
        return kept === 1 ? 1 : lerp(1, kept, trust({ x: x / zoom, y: y / zoom }));
      }),
  };
};
