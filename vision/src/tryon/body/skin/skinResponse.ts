import { clamp } from "../../../geometry/scalar";
import { colourBetween } from "../../../image/colour";
import { logLevel } from "../../../image/hue";
import { luminance, type Raster, type Rgb } from "../../../image/raster";

/** The powers of the light by which each colour of skin falls into shade, and rises into a highlight. */
export type SkinResponse = Record<"shade" | "highlight", Rgb>;

/** Light scatters under the skin and comes back red, so red changes least. */
export const USUAL_RESPONSE: SkinResponse = { shade: [0.96, 1.17, 1.28], highlight: [0.76, 0.82, 0.85] };
/** Ranks in a face's brightness. */
const MIDDLE = [0.45, 0.75] as const;
/** The mean of 128 faces: by how much the log of each colour differs there from the middle. */
const USUAL_FACE = {
  shade: { ranks: [0.1, 0.35], change: [-0.255, -0.335, -0.363] },
  highlight: { ranks: [0.88, 0.99], change: [0.146, 0.228, 0.269] },
} as const;
/** The share of a face's unusual hue that a real arm has too, and the most that is taken over. */
const HUE = { share: 0.6, most: 0.09 };

/** How this skin takes the light in this photo: with red, brown or grey shade. How deep that is follows from the light. */
export const readSkinResponse = (photo: Raster, onFace: number[]): SkinResponse => {
  if (!onFace.length) return USUAL_RESPONSE;
  const middle = colourBetween(photo, onFace, ...MIDDLE);
  const powersIn = (end: keyof SkinResponse): Rgb => {
    const { ranks, change } = USUAL_FACE[end];
    const excess = colourBetween(photo, onFace, ranks[0], ranks[1]).map(
      (level, channel) => (logLevel(level) - logLevel(middle[channel]) - change[channel]) / change[1],
    ) as Rgb;
    const overall = luminance(...excess);

    return USUAL_RESPONSE[end].map(
      (power, channel) => power + clamp(HUE.share * (excess[channel] - overall), -HUE.most, HUE.most),
    ) as Rgb;
  };
  return { shade: powersIn("shade"), highlight: powersIn("highlight") };
};
