import { noise } from "../../../geometry/noise";
import { SIDES } from "../../../geometry/point";
import { clamp, evenly, smoothStep } from "../../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../../geometry/series";
import { rowsOf, where } from "../../../image/area";
import { isInside, type Mask } from "../../../image/mask";
import type { Scene } from "../../scene";
import type { PutOn } from "../prop";
import { beanie } from "./beanie";
import { beret } from "./beret";
import { brimmedHat } from "./brimmedHat";
import { cap } from "./cap";
import { findCapByOutline, findCapHeadOn } from "./findCap";
import type { ShapeHat } from "./hat";
import { levelHat } from "./levelHat";
import { takeOffOwnHat } from "./ownHat";
import { plainHat } from "./plainHat";
import { formOf, type HatForm } from "./readOutline";
import { measureSkull, type Skull } from "./skull";

/** In centimetres: how far hair falls below a hat before it is as full as it was, and how far wisps of it stand out. */
const [HAIR_FALL, WISPS] = [10, 1];
/** The same fall after a hat is taken off, since the shade under its brim passes for hair. */
const FALL_UNDER_BRIM = 16;

const SHAPES: Record<HatForm, ShapeHat> = {
  capHeadOn: cap(findCapHeadOn),
  capFromAside: cap(findCapByOutline),
  brimmed: brimmedHat,
  beanie,
  dome: plainHat,
  beret,
};

/** The hair, or old hat, that would stick out above the band. Below it, hair swells back to its own outline. */
const pressedHair = ({ parts }: Scene, skull: Skull, band: number, fall: number): Mask => {
  const isHair = (aside: number, fallen: number): boolean => {
    const { x, y } = skull.toPicture(aside, band - fallen * fall);
    return isInside(parts.hair)(x, y);
  };
  const outward = evenly(30, (t) => t * HAIR_FALL);
  const [left, right] = [-1, 1].map((way) =>
    smoothSeries(
      evenly(9, (fallen) => WISPS + (outward.findLast((past) => isHair(way * (skull.radius + past), fallen)) ?? 0)),
      2,
    ),
  );
  const lowest = skull.toPicture(0, band - 2 * fall).y;
  return where(rowsOf(parts.whole, 0, lowest), (x, y, index) => {
    const { aside, up } = skull.fromPicture({ x, y });
    const fallen = (band + 1 - up) / fall;
    if (fallen > 1 || parts.arms.data[index] > 0.5) return 0;
    const swell = seriesAt(aside < 0 ? left : right, fallen) * (1 - (1 - clamp(fallen)) ** 1.6);
    const beyond = Math.hypot(aside, Math.max(0, up - band)) - skull.radius - swell;
    // The fuller it gets, the more it parts into locks, which slope outward.
    const [loose, lock] = [1 + 0.4 * swell, noise(1.1 * (Math.abs(aside) + 0.5 * up), 0.25 * up)];
    return smoothStep(-0.3, 0.4, beyond / loose + 0.45 * lock) / parts.whole.data[index];
  });
};

export const putOnHat: PutOn = (prop, scene) => {
  const { eye } = scene.figure.pose;
  // Eyes that the person's own hat hides cannot be painted.
  if (SIDES.some((side) => isInside(scene.parts.head)(eye[side].x, eye[side].y))) return "noPlace";
  const [photo, skull] = [levelHat(prop), measureSkull(scene)];
  const form = formOf(photo);
  if (!form) return "wrongAngle";
  const hat = SHAPES[form](photo, skull, scene);
  const { placed = [], hides = [] } = takeOffOwnHat(skull, hat.band, scene) ?? {};
  return {
    placed: [
      ...(hat.behind ? [{ depth: "behind" as const, layer: hat.behind }] : []),
      ...placed,
      { depth: "head", layer: hat.layer, shadow: { strength: 1.45, lift: hat.overhang } },
    ],
    hides: [pressedHair(scene, skull, hat.band, hides.length ? FALL_UNDER_BRIM : HAIR_FALL), ...hides],
  };
};
