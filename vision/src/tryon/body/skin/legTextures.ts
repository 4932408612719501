import { bothSides, outward, type Point, scale, type Side, SIDES, type Sides } from "../../../geometry/point";
import { clamp, evenly, lerp, mean, offCentre, smoothStep } from "../../../geometry/scalar";
import { seriesAt } from "../../../geometry/series";
import { patchOf } from "../../../geometry/strip";
import { isInside, type Mask, pixelCentre } from "../../../image/mask";
import { colourAt, createRaster, paintPixel, type Raster, type Rgb } from "../../../image/raster";
import type { Figure } from "../figure";
import type { Lighting } from "../light/lighting";
import { withHair } from "./flesh";
import { legFlesh } from "./legFlesh";
import { probeLeg, PROBES, shifted, type Shifts, shiftsBy, usualShift } from "./legShifts";
import { skinColour } from "./skinColour";
import { bareLeg, LEG_REACH } from "./skinShapes";

// Both legs have one tone from hip to foot. The paint goes some way toward the real skin, and that comes the rest.

const TEXELS = { width: 44, height: 260 };
/** The shares of both legs that are bare where they start to have a say in the tone, and where they have all of it. */
const SAY = [0.1, 0.36] as const;
/** The most that paint follows real legs. Any darker or greyer than the body, they wear tights. */
const FOLLOWS = { light: [-0.2, 0.7], warmth: [-0.1, 0.8], sallowness: [-0.1, 0.06], form: [-0.45, 0.35] } as const;
/** How much darker it may get where they are also warmer, as skin is in shade. */
const IN_SHADE = 0.45;
/** With this much of a leg bare, it is no longer a skirt that darkens it, and it stays as light or dark as it is. */
const OWN_LIGHT = [0.5, 0.62] as const;
/** As shares of a leg: how far below its old hem real skin gets its own changes of tone back. */
const CLEAR_OF_HEM = [0.08, 0.4] as const;

const paintWhole = (figure: Figure, side: Side, lighting: Lighting, tone: Rgb, hair: number): Raster => {
  const [fleshAt, patch] = [legFlesh(figure, side, lighting), patchOf(bareLeg(figure, side))];
  const swatch = createRaster(TEXELS);
  for (let index = 0; index < swatch.width * swatch.height; index++) {
    const texel = pixelCentre(swatch, index);
    const [u, v] = [texel.x / swatch.width, texel.y / swatch.height];
    const [x, t] = [offCentre(u) * outward(side), v * LEG_REACH];
    const flesh = withHair(fleshAt(x, t), hair, x, t);
    paintPixel(swatch, index, skinColour(tone, lighting, flesh, scale(patch(u, v), 1 / figure.unit)), 1);
  }
  return swatch;
};

const withinReason = ([red, green, blue]: Rgb, bare: number): Rgb => {
  const warmth = clamp(red - blue, ...FOLLOWS.warmth);
  const sallowness = clamp(green - (red + blue) / 2, ...FOLLOWS.sallowness);
  const inShade = IN_SHADE * smoothStep(FOLLOWS.warmth[0], 0.1, warmth);
  const light = lerp(clamp(green, FOLLOWS.light[0] - inShade, FOLLOWS.light[1]), green, smoothStep(...OWN_LIGHT, bare));
  return [light - sallowness + warmth / 2, light, light - sallowness - warmth / 2];
};

const shiftSwatch = ({ width, height, data }: Raster, along: Shifts, across: Shifts): Raster => ({
  width,
  height,
  data: data.map((level, at) => {
    if (at % 4 === 3) return level;
    const { x, y } = pixelCentre(TEXELS, at >> 2);
    const u = (x / width - PROBES.from) / (PROBES.to - PROBES.from);
    return shifted(level, seriesAt(along[at % 4], (LEG_REACH * y) / height) + seriesAt(across[at % 4], u));
  }),
});

/** `skin` is what the photo shows bare and clear of the old clothes. */
export const paintLegs = (
  view: Raster,
  { figure, skin, lighting }: { figure: Figure; skin: Mask; lighting: Lighting },
  tone: Rgb,
  hair: number,
): Sides<Raster> => {
  const swatches = bothSides((side) => paintWhole(figure, side, lighting, tone, hair));
  const shownAt = (at: Point): Rgb | null => (isInside(skin)(at.x, at.y) ? colourAt(view, at) : null);
  const probes = bothSides((side) => probeLeg(figure, side, swatches[side], shownAt));
  const ofBoth = SIDES.flatMap((side) => probes[side]);
  const usual = usualShift(ofBoth);
  const say = smoothStep(...SAY, ofBoth.length / (2 * PROBES.row * PROBES.column));
  const followed = withinReason(usual, 1 - Math.min(figure.legs.left.realFrom, figure.legs.right.realFrom));
  return bothSides((side) => {
    const real = shiftsBy("row", probes[side], usual);
    const along = real.map((shifts, channel) =>
      evenly(PROBES.row, (t, row) => {
        const own = smoothStep(...CLEAR_OF_HEM, t - figure.legs[side].realFrom);
        return say * (followed[channel] + own * (shifts[row] - usual[channel]));
      }),
    );
    // The light falls across both legs alike, so each learns its form from its twin too.
    const across = shiftsBy("column", [...ofBoth, ...probes[side]], usual).map((shifts) =>
      shifts.map((shift) => say * clamp(shift - mean(shifts), ...FOLLOWS.form)),
    );
    return shiftSwatch(swatches[side], along, across);
  });
};
