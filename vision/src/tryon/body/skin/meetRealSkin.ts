import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { blendColours, lightened } from "../../../image/colour";
import { distanceOutside } from "../../../image/distance";
import type { Mask } from "../../../image/mask";
import { copyRaster, createRaster, luminance, type Raster, type Rgb } from "../../../image/raster";
import { spreadColour } from "../../../image/spread";

/** The grey level that stands for real skin just as bright as the painted skin. */
const EVEN = 110;
/** Real skin darker or lighter than these shares is a shadow or a patch of sun, and should not spread. */
const SPREADS = [0.85, 1.5] as const;
/** The same for a hand or forearm that only peeps out of its sleeve. It has no say in the hue. */
const GLIMPSED = [0.84, 1.12] as const;

/** The photo, unrolled as a swatch is, and where that shows the same skin. Its look carries `carry` texels further. */
type RealSkin = { shown: Raster; known: Mask; carry: number; isGlimpsed: boolean };

const texelOf = ({ data }: Raster, index: number): Rgb => [data[4 * index], data[4 * index + 1], data[4 * index + 2]];

/** The colours that paint should meet, and how much lighter they are than it. */
const compare = (painted: Raster, { shown, known, isGlimpsed }: RealSkin): Raster[] => {
  const [colours, ratios] = [copyRaster(shown), createRaster(shown)];
  known.data.forEach((share, index) => {
    if (!share) return;
    const own = texelOf(painted, index);
    const ratio = luminance(...texelOf(shown, index)) / (luminance(...own) || 1);
    const taken = isGlimpsed ? clamp(ratio ** 0.7, ...GLIMPSED) : ratio;
    ratios.data[4 * index] = EVEN * taken;
    if (isGlimpsed) colours.data.set(lightened(own, taken), 4 * index);
  });
  return [colours, ratios];
};

/**
 * Bends painted colours, in place, toward the real skin. None gets lighter than the real skin near it, so a neck that is
 * less shaded than expected makes no glaring chest.
 */
export const meetRealSkin = (painted: Raster, real: RealSkin): Raster => {
  const [colours, ratios] = compare(painted, real).map((each) => spreadColour(each, real.known));
  distanceOutside(real.known).data.forEach((gap, index) => {
    const trust = smoothStep(real.carry, 0, gap) ** 2;
    if (!trust) return;
    const own = texelOf(painted, index);
    const seen = texelOf(colours, index);
    const toSeen = (luminance(...seen) || 1) / (luminance(...own) || 1);
    const ratio = ratios.data[4 * index] / EVEN;
    // Light carries further than a hue, and deep shade or glare hardly at all.
    const gain = Math.min(lerp(1, lerp(clamp(ratio, ...SPREADS), ratio, trust ** 6), trust), Math.max(1, toSeen));
    // Shade is red, and would be salmon if it were only lightened.
    const likeness = Math.max(0.3 * trust ** 2 + 0.5 * trust ** 12, clamp(2.5 * (gain - 1)));
    const hue = blendColours(own, lightened(seen, 1 / toSeen), likeness);
    // Red clipping first would turn a highlight yellow.
    painted.data.set(lightened(hue, Math.min(gain, 255 / hue[0])), 4 * index);
  });
  return painted;
};
