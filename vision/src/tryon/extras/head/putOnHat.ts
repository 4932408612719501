import { noise } from "../../../geometry/noise";
import { SIDES } from "../../../geometry/point";
import { clamp, evenly, smoothStep } from "../../../geometry/scalar";
import { seriesAt, smoothSeries } from "../../../geometry/series";
import { rowsOf, where } from "../../../image/area";
import { isInside, type Mask } from "../../../image/mask";
import type { Scene } from "../../scene";
import type { Prop, PutOn } from "../prop";
import { beanie } from "./beanie";
import { beret } from "./beret";
import { brimmedHat, hasSoftBrim } from "./brimmedHat";
import { bucketHat } from "./bucketHat";
import { cap } from "./cap";
import { findCapByOutline, findCapFromAbove } from "./findCap";
import type { ShapeHat } from "./hat";
import { takeOffOwnHat } from "./ownHat";
import { plainHat } from "./plainHat";
import { hasBrimAllRound, hasVisorAside, showsNoVisor } from "./readOutline";
import { measureSkull, type Skull } from "./skull";

/** Height over width, past which a cap or a brimmed hat was photographed looking down on it. */
const STEEP_ASPECT = 0.98;
/** The same, past which a stiff hat shows so much of its top that it would seem to lie on the head. */
const LEVEL_ASPECT = 0.76;
/** In centimetres: how far hair falls below a hat before it is as full as it was, and how far wisps of it stand out. */
const [HAIR_FALL, WISPS] = [10, 1];
/** The same fall after a hat is taken off, since the shade under its brim passes for hair. */
const FALL_UNDER_BRIM = 16;

/** Hats are easily misfiled, so the outline has a say in whether one gets a visor. */
const shapeOf = (prop: Prop): ShapeHat | null => {
  const { kind, view, mask } = prop;
  const isSteep = mask.height > STEEP_ASPECT * mask.width;
  if (kind === "beanie") return view === "above" ? beret : beanie;
  const hasVisor = kind === "cap" ? !showsNoVisor(prop) : hasVisorAside(prop);
  if (hasVisor) return cap(isSteep && view !== "side" ? findCapFromAbove(prop) : findCapByOutline(prop));
  if (kind === "cap" && !hasBrimAllRound(mask)) return plainHat;
  if (isSteep && view === "above") return null;
  if (hasSoftBrim(mask)) return bucketHat;
  return view === "front" || mask.height < LEVEL_ASPECT * mask.width ? brimmedHat : null;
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
  const [shape, { eye }] = [shapeOf(prop), scene.figure.pose];
  if (!shape) return "wrongAngle";
  // Eyes that the person's own hat hides cannot be painted.
  if (SIDES.some((side) => isInside(scene.parts.head)(eye[side].x, eye[side].y))) return "noPlace";
  const skull = measureSkull(scene);
  const hat = shape(prop, skull, scene);
  const { placed = [], hides = [] } = takeOffOwnHat(skull, hat.band, scene) ?? {};
  return {
    placed: [
      ...(hat.behind ? [{ depth: "behind" as const, layer: hat.behind }] : []),
      ...placed,
      { depth: "head", layer: hat.layer, shadow: { strength: 1.3, lift: hat.overhang } },
    ],
    hides: [pressedHair(scene, skull, hat.band, hides.length ? FALL_UNDER_BRIM : HAIR_FALL), ...hides],
  };
};
