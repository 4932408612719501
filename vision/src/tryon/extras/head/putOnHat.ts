import { SIDES } from "../../../geometry/point";
import { isInside } from "../../../image/mask";
import { inSurroundings } from "../ambience";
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
import { pressHair } from "./pressHair";
import { formOf, type HatForm } from "./readOutline";
import { measureSkull } from "./skull";

const SHAPES: Record<HatForm, ShapeHat> = {
  capHeadOn: cap(findCapHeadOn),
  capFromAside: cap(findCapByOutline),
  brimmed: brimmedHat,
  beanie,
  dome: plainHat,
  beret,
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
  const hair = pressHair(skull, hat.band, scene);
  return {
    placed: [
      ...(hat.behind ? [{ depth: "behind" as const, layer: hat.behind }] : []),
      ...placed,
      { depth: "head", layer: hair.locks },
      { depth: "head", layer: inSurroundings(hat.layer, scene), shadow: { strength: 1.45, lift: hat.overhang } },
    ],
    hides: [hair.hidden, ...hides],
  };
};
