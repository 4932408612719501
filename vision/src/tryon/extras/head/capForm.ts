import { lerp, offCentre } from "../../../geometry/scalar";
import type { HeadSpot } from "./skull";

/** In centimetres: half the crown's width and length, the height of its top and sides, and the visor's length. */
export const CAP = { radius: 8.6, depth: 9.8, top: 13.6, band: 0.7, visor: 7.4 };
/** In centimetres: how much higher the band is on the forehead than over the ears. */
const BAND_RISE = 5.9;
/** In radians from the front: where the visor's ends are sewn on. */
const VISOR_SPAN = 1.25;

/**
 * A bearing is 0 at the front and grows to the right; `v` runs from the button down to the band. With no `bend`, band
 * and visor lie flat.
 */
export const crownSpot = (bearing: number, v: number, bend = 1): HeadSpot => {
  const slope = lerp(0.01, 1, v) * (Math.PI / 2);
  const girth = Math.sin(slope) ** 0.5 * (1 - 0.12 * Math.cos(slope));
  return {
    aside: CAP.radius * girth * Math.sin(bearing),
    up: lerp(CAP.band + bend * BAND_RISE * Math.max(Math.cos(bearing), -0.2), CAP.top, Math.cos(slope)),
    forward: CAP.depth * girth * Math.cos(bearing),
  };
};

/** `v` runs from the seam to the edge. It slopes down, and its corners are bent further. */
export const visorSpot = (u: number, v: number, bend = 1): HeadSpot => {
  const out = offCentre(u);
  const seam = crownSpot(VISOR_SPAN * out, 1, bend);
  const reach = v * (1 - out ** 6) ** 0.45;
  return {
    aside: seam.aside + 1.7 * reach * out,
    up: seam.up - bend * reach * (1.7 + 2.2 * out ** 2),
    forward: seam.forward + reach * (CAP.visor + 1.5 * out ** 2),
  };
};
