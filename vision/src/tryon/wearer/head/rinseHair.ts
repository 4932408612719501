import { clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { chromaOf } from "../../../image/colour";
import { areaOf, type Mask, maskFrom } from "../../../image/mask";
import { luminance, type Raster } from "../../../image/raster";
import { spreadColour } from "../../../image/spread";

/** In a standard look's pixels: how far into the hair a plain cloth shows through, and a vivid one. */
export const SHOWS_THROUGH = { plain: 16, vivid: 50 };
/** In levels between its strongest and weakest channel: where a cloth stops being plain, and where it is vivid. */
const CHROMA = { plain: 30, vivid: 60 };
/** The share of that depth in which the cloth shows fully. */
const FULLY = 0.6;

/** The photo around the hair's ends. `depth` is how far each pixel is from `cloth`, in a standard look's pixels. */
export type Ends<Picture = Raster> = { picture: Picture } & Record<"hair" | "cloth" | "depth", Mask>;

const lightOf = (pixels: Raster["data"], at: number): number =>
  1 + luminance(pixels[at], pixels[at + 1], pixels[at + 2]);

const reachOf = ({ picture: { data }, cloth }: Ends): number => {
  const chroma = cloth.data.reduce((sum, share, index) => {
    const at = index * 4;
    return sum + share * chromaOf(data[at], data[at + 1], data[at + 2]);
  }, 0);
  const vividness = smoothStep(CHROMA.plain, CHROMA.vivid, chroma / (1 + areaOf(cloth)));
  return lerp(SHOWS_THROUGH.plain, SHOWS_THROUGH.vivid, vividness);
};

/** Takes the cloth's hue, and a dark cloth's darkness, out of the hair, in place. The hair that lies deeper is the guide. */
export const rinseHair = (ends: Ends): void => {
  const [{ picture, hair, cloth, depth }, reach] = [ends, reachOf(ends)];
  const clearance = hair.data.map((share, index) => (share > 0.1 ? depth.data[index] / reach : 1));
  const deep = maskFrom(hair, (index) => Number(hair.data[index] > 0.9 && clearance[index] > FULLY));
  if (areaOf(deep) === 0) return;
  const [{ data }, own, old] = [picture, spreadColour(picture, deep).data, spreadColour(picture, cloth).data];
  clearance.forEach((clear, index) => {
    if (clear >= 1) return;
    const at = index * 4;
    const [light, ownLight, oldLight] = [lightOf(data, at), lightOf(own, at), lightOf(old, at)];
    // Shade dulls the hair's hue, but light adds none.
    const hairAt = (channel: number, level: number): number =>
      level + (own[channel] - ownLight) * Math.min(1, level / ownLight);
    let [shared, tints, dyes] = [0, 1, 1];
    for (let channel = at; channel < at + 3; channel++) {
      const [tint, dye] = [data[channel] - hairAt(channel, light), old[channel] - hairAt(channel, oldLight)];
      [shared, tints, dyes] = [shared + tint * dye, tints + tint * tint, dyes + dye * dye];
    }
    const darkened = smoothStep(0.7, 0.4, Math.max(light, oldLight) / ownLight);
    const share = Math.max(darkened, clamp((1.5 * shared) / Math.sqrt(tints * dyes))) * smoothStep(1, FULLY, clear);
    const level = lerp(light, 0.7 * ownLight, 0.6 * darkened);
    for (let channel = at; channel < at + 3; channel++)
      data[channel] = lerp(data[channel], hairAt(channel, level), share);
  });
};
