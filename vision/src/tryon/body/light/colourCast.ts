import { clamp, median } from "../../../geometry/scalar";
import { colourBetween } from "../../../image/colour";
import { type Hue, hueOf } from "../../../image/hue";
import { luminance, type Raster, type Rgb } from "../../../image/raster";

/** Fitted to 128 faces: the usual hue of skin, were it black, and how that changes with each grey level. */
const USUAL_SKIN = { warmth: [0.87, -0.0029], sallowness: [-0.125, 0.0004] };
/** Bright greys may have a colour of their own, so only this share of their hue is put down to the light, up to these limits. */
const OF_GREYS = { share: 0.36, warmth: [-0.08, 0.06], sallowness: [-0.03, 0.03] } as const;
/** The same for a hue that both the skin and the place have. A tan before a cream wall is commoner than a yellow lamp. */
const OF_BOTH = { share: 0.6, warmth: [-0.15, 0.05], sallowness: [-0.07, 0.04] } as const;

const agreed = (first: number, second: number): number => median([first, second, 0]);

/** The hue of the light, from that of the bright `greys`, and from the pixels of the skin and of all else that is well lit. */
export const colourCast = (photo: Raster, greys: Rgb, onSkin: number[], wellLit: number[]): Hue => {
  const { data } = photo;
  const skin = colourBetween(photo, onSkin, 0.3, 0.9);
  const place = wellLit.map((index) => hueOf([data[4 * index], data[4 * index + 1], data[4 * index + 2]]));
  const castIn = (axis: keyof Hue): number => {
    const taken = ({ share, [axis]: limits }: typeof OF_GREYS | typeof OF_BOTH, hue: number): number =>
      clamp(share * hue, limits[0], limits[1]);
    const unusual = hueOf(skin)[axis] - USUAL_SKIN[axis][0] - USUAL_SKIN[axis][1] * luminance(...skin);
    const shared = onSkin.length && place.length && agreed(unusual, median(place.map((hue) => hue[axis])));
    return taken(OF_GREYS, hueOf(greys)[axis]) + taken(OF_BOTH, shared);
  };
  return { warmth: castIn("warmth"), sallowness: castIn("sallowness") };
};
