import { scale } from "../../../geometry/point";
import {
  bell,
  evenly,
  extentOf,
  indexOfLargest,
  lerp,
  mean,
  median,
  offCentre,
  quantile,
  quantiles,
  smoothStep,
} from "../../../geometry/scalar";
import { blendColours, colourGap, meanColour, medianOf } from "../../../image/colour";
import { sampleMask } from "../../../image/mask";
import { colourAt, createRaster, isOpaqueAt, luminanceAt, type Raster } from "../../../image/raster";
import type { Texture } from "../../draw/panel";
import { type Prop, propTone } from "../prop";
import type { Strap } from "./strap";

/** In widths of the strap: the most that a buckle stands out past its edge, and the length that is repeated round the waist. */
export const [OVERHANG, REPEATED] = [0.6, 0.7];
/** In widths of the strap. */
const BUCKLE_LENGTH = 1.5;
/** As a share of the strap in sight: how far a buckle may be from its likeliest place. */
const BUCKLE_DOUBT = 0.3;
/** The column of this rank in contrast shows nothing but the strap's pattern. */
const QUIET_RANK = 0.3;
/** A buckle stands out more than that, by so many grey levels and this share of the pattern's own contrast. */
const BUCKLE_CONTRAST = { levels: 6, ofPattern: 0.3 };
/** Metal is so many grey levels brighter than its strap, and takes up at least this share of the stretch round a buckle. */
const METAL = { gleam: 100, share: 0.045 };
/** In widths of the strap from the buckle: from a stretch that is clear of it to one that is not. */
const CLEAR_OF_BUCKLE = [1.3, 0.8] as const;
/** How much each counts against repeating a stretch, beside its mean contrast. */
const FAULT = { offTone: 1.5, uneven: 2, nearBuckle: 255 };
/** In grey levels: what it counts for to stand out by the whole of `OVERHANG`. */
const BULGE = 200;
/** A pattern strays from its row's colour by up to this many of its usual steps. What strays further is a blemish. */
const PATTERN_STEPS = 5;
/** Within a pixel, where the photo is sampled. A coil's photo is much finer than its strap will be. */
const SPOTS = [0.375, 0.875, 0.125, 0.625].map((y, at) => ({ x: (at + 0.5) / 4, y }));

/** Textures that are measured in widths of the strap: the `whole` with the middle of its `buckle`, and a `stretch` to repeat. */
type Unrolled = { whole: Texture; buckle: number | null; stretch: Texture };

/** Above the strap lies the belt's own lining, so there a buckle gets the outline that it has below. */
const straighten = ({ mask, filled }: Prop, { photo, slimness }: Strap, density: number): Raster => {
  const raster = createRaster({
    width: Math.ceil(slimness * density),
    height: Math.ceil((1 + 2 * OVERHANG) * density),
  });
  const coverAt = (u: number, v: number): number => {
    const { x, y } = photo(u, v);
    return y < 0 || y > mask.height ? 0 : sampleMask(mask, x, y);
  };
  for (let y = 0, at = 0; y < raster.height; y++) {
    for (let x = 0; x < raster.width; x++, at += 4) {
      const u = (x + 0.5) / raster.width;
      const v = (y + 0.5) / density - OVERHANG;
      const cover = coverAt(u, v) * (v > 0 ? 1 : coverAt(u, 1.06 - v));
      if (!cover && Math.abs(v - 0.5) > 0.5 + OVERHANG / 2) continue;
      const spots = SPOTS.map((spot) => photo((x + spot.x) / raster.width, (y + spot.y) / density - OVERHANG));
      raster.data.set(
        meanColour(
          filled.raster,
          spots.map((spot) => scale(spot, filled.density)),
        ),
        at,
      );
      raster.data[at + 3] = 255 * cover;
    }
  }
  return raster;
};

/** In grey levels: how unlike the rest of the strap each column is. */
const contrastsIn = ({ raster, density }: Texture, { buckleNear = -1 }: Strap): number[] => {
  const columns = evenly(raster.width, (_, x) =>
    evenly(9, (v) => colourAt(raster, { x, y: (OVERHANG + lerp(0.1, 0.9, v)) * density })),
  );
  const clear = columns.filter((_, x) => Math.abs(x / columns.length - buckleNear) > BUCKLE_DOUBT);
  const usual = evenly(9, (_, row) => medianOf(clear.map((column) => column[row])));
  const below = evenly(6, (t) => Math.floor((OVERHANG + lerp(1.08, 0.95 + OVERHANG, t)) * density));
  return columns.map((column, x) => {
    const bulge = mean(below.map((y) => raster.data[4 * (y * raster.width + x) + 3])) / 255;
    return mean(column.map((colour, row) => colourGap(colour, usual[row]))) + BULGE * bulge;
  });
};

/** A stud or a crooked edge would zigzag round the waist, so only stripes and an all-over pattern are kept. */
const stretchFrom = (left: number, { raster, density }: Texture): Texture => {
  const stretch = createRaster({ width: Math.ceil(REPEATED * density) + 1, height: Math.ceil(density) });
  const rows = evenly(stretch.height, (_, y) =>
    evenly(stretch.width, (_, x) => colourAt(raster, { x: left + x, y: OVERHANG * density + y })),
  );
  const most =
    PATTERN_STEPS * median(rows.flatMap((row) => row.slice(1).map((colour, x) => colourGap(colour, row[x]))));
  const texels = rows.flatMap((row) => {
    const usual = medianOf(row);
    return row.flatMap((colour) => [
      ...blendColours(usual, colour, Math.min(1, most / (colourGap(colour, usual) + 1))),
      255,
    ]);
  });
  stretch.data.set(texels);
  return { raster: stretch, density };
};

/** The column that is likeliest to be the middle of the buckle, and whether it stands out enough to be one. */
const findBuckle = (contrasts: number[], { buckleNear }: Strap, density: number): { at: number; isSeen: boolean } => {
  const quiet = quantile(contrasts, QUIET_RANK);
  const length = BUCKLE_LENGTH * density;
  const excesses = contrasts.map((_, x) =>
    contrasts
      .slice(Math.max(0, x - length / 2), x + length / 2)
      .reduce((sum, each) => sum + (each - quiet) / length, 0),
  );
  const at = indexOfLargest(
    excesses.map((excess, x) => excess * (buckleNear ? bell(x / excesses.length, buckleNear, BUCKLE_DOUBT) : 1)),
  );
  return { at, isSeen: excesses[at] > BUCKLE_CONTRAST.ofPattern * quiet + BUCKLE_CONTRAST.levels };
};

/** Whether only a scrap of metal gleams round a column, at the strap's upper edge. Then the rest of the buckle lay above it. */
const isCutOff = ({ raster, density }: Texture, column: number): boolean => {
  const rows = evenly(16, (v) =>
    evenly(24, (u) => {
      const [x, y] = [column + offCentre(u) * density, (OVERHANG + lerp(-0.15, 1.15, v)) * density];
      return isOpaqueAt(raster, x, y) ? luminanceAt(raster, { x, y }) : 0;
    }),
  );
  const [usual, glint] = quantiles(rows.flat(), [0.4, 0.99]);
  const metal = rows.map((row) => mean(row.map((level) => Number(level > lerp(usual, glint, 0.45)))));
  return glint > usual + METAL.gleam && mean(metal) < METAL.share && mean(metal.slice(0, rows.length / 3)) > 0;
};

/** The first column of the stretch that is most like the belt as a whole. */
const calmestStart = (prop: Prop, { raster, density }: Texture, contrasts: number[], buckle: number): number => {
  const tone = propTone(prop, 0.25, 0.65);
  const length = REPEATED * density;
  const faults = contrasts.slice(0, -length).map((_, x) => {
    const stretch = contrasts.slice(x, x + length);
    const [least, most] = extentOf(stretch);
    const nearness = smoothStep(...CLEAR_OF_BUCKLE, Math.abs(x + stretch.length / 2 - buckle) / density);
    // The buckle may be sewn to a tab of another colour.
    const offTone = colourGap(tone, medianOf(evenly(7, (v) => colourAt(raster, { x, y: (OVERHANG + v) * density }))));
    return FAULT.offTone * offTone + mean(stretch) + FAULT.uneven * (most - least) + FAULT.nearBuckle * nearness;
  });
  return Math.max(0, indexOfLargest(faults.map((fault) => -fault)));
};

/** With `density` pixels to the strap's width. */
export const unroll = (prop: Prop, strap: Strap, density: number): Unrolled => {
  const whole = { raster: straighten(prop, strap, density), density };
  const contrasts = contrastsIn(whole, strap);
  const { at, isSeen } = findBuckle(contrasts, strap, density);
  return {
    whole,
    buckle: isSeen && !isCutOff(whole, at) ? (at + 0.5) / density : null,
    stretch: stretchFrom(calmestStart(prop, whole, contrasts, at), whole),
  };
};
