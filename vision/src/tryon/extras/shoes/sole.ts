import { arch, evenly, indexOfLargest, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import type { Raster, Rgb } from "../../../image/raster";
import { plain, type Solid } from "../../draw/solid";
import { meanColour } from "../colours";
import type { Cut } from "./cut";
import type { Shoe } from "./findShoe";
import { type Foot, TOE } from "./foot";

/** In centimetres: how far a sole stands out from the upper. */
const WELT = 0.3;
/** In grey levels. */
const PALE_SOLE = 25;
const SHADOW = plain([10, 10, 10]);

/** Little of a sole shows in a photo, and only a pale one can be told from the shadow. Any other is given the toe's colour. */
export const soleColour = (sketch: Raster, { photo }: Shoe): Rgb => {
  const [toe, ...rims] = [0.9, 0.95, 0.965, 0.98].map((v) =>
    meanColour(
      sketch,
      evenly(9, (u) => photo(lerp(0.2, 0.8, u), v)),
    ),
  );
  // The weakest channel counts, so that a rim of coloured floor is not taken for one.
  const paleness = rims.map((rim) => Math.min(...rim) - Math.min(...toe));
  return Math.max(...paleness) > PALE_SOLE ? rims[indexOfLargest(paleness)] : toe;
};

/** Its top, which shows in the shade of a sandalled foot, and its edge. */
export const soleOf = (foot: Foot, { sole }: Cut, colour: Rgb): Solid[] => [
  {
    surface: (u, v) => {
      const edge = foot.spotAt((1 - v) * Math.PI, sole, WELT);
      return foot.project({ ...edge, aside: offCentre(u) * edge.aside });
    },
    texture: plain(colour),
    exposure: (u) => lerp(0.85, 0.5, arch(u)),
  },
  {
    surface: (u, v) => foot.project(foot.spotAt(foot.bearingAt(u), (1 - v) * sole, WELT)),
    texture: plain(colour),
    exposure: (_u, v) => lerp(1.08, 0.45, smoothStep(0.6, 1, v)),
  },
];

export const heelPost = (foot: Foot, { heel }: Cut, upper: Solid): Solid => ({
  ...upper,
  surface: (u, v) => {
    const [radius, angle] = [lerp(2.6, 0.8, Math.sqrt(v)), (offCentre(u) * Math.PI) / 2];
    return foot.project({
      forward: radius * Math.cos(angle) - 3.5,
      aside: radius * Math.sin(angle),
      height: lerp(1, -heel, v),
    });
  },
  exposure: () => 0.8,
});

/** A wide, faint shadow, and a dark one where the sole meets the floor. */
export const floorShadows = (foot: Foot, { heel }: Cut): Solid[] =>
  [
    { spread: 7, strength: 0.16 },
    { spread: 2.2, strength: 0.78 },
  ].map(({ spread, strength }) => ({
    surface: (u, v) => foot.onFloor(lerp(heel - 6 - spread, TOE + 1.4 * spread, v), (4.8 + spread) * offCentre(u)),
    texture: SHADOW,
    opacity: (u, v) => strength * smoothStep(1, 0.5, Math.hypot(offCentre(u), offCentre(v) ** 2)),
  }));
