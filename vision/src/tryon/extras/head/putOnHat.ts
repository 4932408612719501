import { noise } from "../../../geometry/noise";
import { SIDES } from "../../../geometry/point";
import { smoothStep } from "../../../geometry/scalar";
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

/** In centimetres: how far below a hat its hair is still pressed in. */
const HAIR_FALL = 22;
/** How fast hair swells below it. It does so less where a hat was taken off, since the shade under that passes for hair. */
const SWELL = { free: 0.85, underBrim: 0.38 };

const SHAPES: Record<HatForm, ShapeHat> = {
  capHeadOn: cap(findCapHeadOn),
  capFromAside: cap(findCapByOutline),
  brimmed: brimmedHat,
  beanie,
  dome: plainHat,
  beret,
};

/** The hair, or old hat, that would stick out above the band. Below it, hair swells back to its own outline. */
const pressedHair = ({ parts }: Scene, skull: Skull, band: number, rate: number): Mask =>
  where(rowsOf(parts.whole, 0, skull.toPicture(0, -1.5 * HAIR_FALL).y), (x, y, index) => {
    const { aside, up } = skull.fromPicture({ x, y });
    const fallen = Math.max(0, band + 1 - up);
    const isSpared = (fallen > HAIR_FALL / 2 ? 1 - parts.hair.data[index] : parts.arms.data[index]) > 0.5;
    if (fallen > HAIR_FALL || isSpared) return 0;
    const swell = (rate * fallen ** 0.85) / (1 - 0.7 * (fallen / HAIR_FALL) ** 6);
    const beyond = Math.hypot(aside, Math.max(0, up - band)) - skull.radius - swell;
    // The fuller it gets, the more it parts into locks, which slope outward.
    const lock = noise(1.1 * (Math.abs(aside) + 0.5 * up), 0.25 * up);
    return smoothStep(-0.4, 0.5, beyond / (1 + 0.25 * swell) + 0.3 * lock) / parts.whole.data[index];
  });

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
    hides: [pressedHair(scene, skull, hat.band, hides.length ? SWELL.underBrim : SWELL.free), ...hides],
  };
};
