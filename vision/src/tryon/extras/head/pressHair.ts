import { noise } from "../../../geometry/noise";
import { march } from "../../../geometry/path";
import { outward, type Point, scale, type Side, SIDES, subtract } from "../../../geometry/point";
import { clamp, evenly, lerp, smoothStep } from "../../../geometry/scalar";
import { type Area, rowsOf, where } from "../../../image/area";
import { isInside, sampleMask } from "../../../image/mask";
import { fadeLayer, type Layer } from "../../draw/layer";
import { liftFinely } from "../../draw/lift";
import { drawSolids, type Solid } from "../../draw/solid";
import type { Scene } from "../../scene";
import { centimetreOf, flat } from "../prop";
import { BROWS, type Skull } from "./skull";

/** In centimetres: how far below a hat its hair is drawn in, and by how much at most. Curls that slant more look like wings. */
const [FALL, MOST_DRAWN] = [13, 3];
/** In centimetres: how far it runs on under the hat. */
const TUCKED = 2;
/** In centimetres inside the skull's outline: where the hair that is drawn in takes over from the hair that stays. */
const SEAM = [1.8, 0.4] as const;

/** In centimetres: how far beside the skull hair may swell, once it has fallen so far from the band. */
const swellAt = (fallen: number): number => 0.85 * Math.max(0, fallen) - 0.3 + 4 * smoothStep(0.5 * FALL, FALL, fallen);

/** The hair on one side, drawn in until it passes under the band. What still stands out is thinned into locks. */
const locksOn = (side: Side, hair: Layer, band: number, skull: Skull, scene: Scene): Solid => {
  const at = (past: number, fallen: number): Point =>
    skull.toPicture(outward(side) * (skull.radius + past), band - fallen);
  // Hair that came out lower, from under the person's own hat, is drawn up.
  const underOwnHat = evenly(2 * FALL, (t) => t * FALL).filter((fallen) => {
    const { x, y } = at(-SEAM[1], fallen - TUCKED);
    return isInside(scene.parts.head)(x, y);
  });
  const drawnUp = Math.min(Math.max(0, ...underOwnHat), FALL / 2);
  const [cm, holds] = [centimetreOf(scene), isInside(scene.parts.hair)];
  const spares = evenly(
    6,
    (_, fallen) => march(at(0, fallen + drawnUp), { x: outward(side), y: 0 }, FALL * cm, holds) / cm - 0.6 * fallen,
  );
  const drawnIn = Math.min(Math.max(...spares), MOST_DRAWN);
  const [pastAt, fallenAt] = [(u: number) => lerp(-SEAM[0] - 1, FALL, u), (v: number) => lerp(-TUCKED, FALL + 2, v)];
  return {
    ...flat(
      (u, v) => {
        const pull = clamp(1 - fallenAt(v) / FALL);
        const before = at(pastAt(u) + drawnIn * pull ** 1.4, fallenAt(v) + drawnUp * pull);
        return subtract(scale(before, scene.zoom), { x: hair.left, y: hair.top });
      },
      (u, v) => at(pastAt(u), fallenAt(v)),
      { raster: hair, density: 1 },
    ),
    opacity: (u, v) => {
      const [past, fallen] = [pastAt(u), fallenAt(v)];
      const lock = 0.16 * (fallen + TUCKED) * noise(0.6 * (past - 0.6 * fallen), 0.3 * fallen);
      const joined = smoothStep(-SEAM[0] - 1, -SEAM[0], past) * smoothStep(FALL + 2, FALL, fallen);
      return joined * smoothStep(0.7, -0.7, past - swellAt(fallen) + lock);
    },
  };
};

/** Hair above a hat's band is `hidden`. Below it, the hair is drawn in rather than cut off, and so keeps its own outline. */
export const pressHair = (skull: Skull, band: number, scene: Scene): { locks: Layer; hidden: Area } => {
  const { whole, hair, arms, skin, glasses } = scene.parts;
  // A band is highest in front, and so on the side that the face is turned to.
  const bandOn = (way: number): number => band + 0.6 * Math.max(0, way * skull.face);
  const lowest = skull.toPicture(0, band - 1.5 * FALL).y;
  const lifted = liftFinely(rowsOf(hair, 0, lowest), scene);
  const hidden = where(rowsOf(whole, 0, lowest), (x, y, index) => {
    const { aside, up } = skull.fromPicture({ x, y });
    const fallen = bandOn(Math.sign(aside)) - up;
    const inside = skull.radius - Math.hypot(aside, Math.min(0, fallen));
    const spared = up > 2 * BROWS ? arms.data[index] : skin.data[index] + glasses.data[index];
    const pressed = smoothStep(0.7, 0.3, spared) * (fallen < 0 ? 1 : smoothStep(0, 0.3, hair.data[index]));
    return (pressed * smoothStep(...SEAM, inside) * smoothStep(FALL, FALL - 3, fallen)) / whole.data[index];
  });
  const locks = SIDES.map((side) => locksOn(side, lifted, bandOn(outward(side)), skull, scene));
  const offFace = (x: number, y: number): number =>
    1 - sampleMask(skin, x / scene.zoom, y / scene.zoom) - sampleMask(glasses, x / scene.zoom, y / scene.zoom);
  return { locks: fadeLayer(drawSolids(locks, scene), offFace), hidden };
};
