import { lengthOf } from "../../../geometry/box";
import { noise } from "../../../geometry/noise";
import { march, marchTo } from "../../../geometry/path";
import { distance, step } from "../../../geometry/point";
import { arch, evenly, lerp, offCentre } from "../../../geometry/scalar";
import { type Patch, patchOf, smoothStrip } from "../../../geometry/strip";
import { isInside, type Mask } from "../../../image/mask";
import type { Panel } from "../../draw/panel";
import { centimetreOf, paint, type PutOn } from "../prop";
import { lengthOfCloth } from "../swatch";
import { measureChest } from "./chest";

/**
 * Sewn into a ring, it has a hole in the middle of its photo and cloth all round that. Gives that cloth with `u` from
 * the hole outward and `v` round it, or null for any other scarf.
 */
const findLoop = (mask: Mask): Patch | null => {
  const [centre, reach, holds] = [{ x: mask.width / 2, y: mask.height / 2 }, lengthOf(mask), isInside(mask)];
  const spokes = evenly(25, (t) => {
    const heading = { x: -Math.sin(2 * Math.PI * t), y: -Math.cos(2 * Math.PI * t) };
    const left = step(centre, heading, marchTo(centre, heading, reach, holds));
    return { left, right: step(left, heading, march(left, heading, reach, holds)) };
  });
  const isLoop = spokes.every(({ left }) => distance(centre, left) > 1 && distance(centre, left) < reach / 2);
  return isLoop ? patchOf(smoothStrip(spokes, 1)) : null;
};

/** Wound once round the neck, with both ends hanging in front. A loop hangs in one more coil instead. */
export const putOnScarf: PutOn = ({ mask, filled }, scene) => {
  const { radius, at } = measureChest(scene);
  const cm = centimetreOf(scene);
  const [cloth, loop] = [lengthOfCloth(mask, 4), findLoop(mask)];
  const end = (sign: number, length: number): Panel => ({
    // One end shows less of the cloth, so that the two do not repeat each other.
    source: (u, v) => cloth(u, lerp(sign > 0 ? 0.3 : 0, 1, v)),
    target: (u, v) => {
      const middle = sign * lerp(radius - 0.5, 6.2, v) + 0.7 * noise(2 * v, sign + 0.5);
      return at(middle + offCentre(u) * lerp(3.2, 6, Math.sqrt(v)), v * (length + sign * offCentre(u)));
    },
    turn: (u) => 0.55 * offCentre(u),
    relief: (u, v) => lerp(1, 0.55, v) * cm * noise(3.2 * u + 5 * sign, 1.3 * v),
  });
  const coil = (top: number, reach: number, sag: number): Panel => ({
    source: (u, v) => loop?.(v, 0.5 * u + 0.025 * sag) ?? cloth(v * 0.7, lerp(0.1, 0.7, u) + 0.03 * sag),
    target: (u, v) => {
      const round = Math.sin((offCentre(u) * Math.PI) / 2);
      return at(
        round * (radius + reach + 1.8 * v + 0.9 * arch(v)),
        top + 4.6 * v + (sag + 2.4 * v) * (1 - round ** 2) ** 0.7,
      );
    },
    turn: (u) => 0.75 * offCentre(u),
    relief: (u, v) => cm * (1.2 * arch(v) + 0.5 * noise(1.6 * u + sag, 3 * v + u)) * Math.sqrt(arch(u)),
  });
  const hanging = loop ? [coil(0, 3.4, 17), coil(-0.8, 2.8, 11.5)] : [end(1, 46), end(-1, 54)];
  const panels = [...hanging, coil(-4.4, -0.4, 3.4), coil(-2.2, 1.8, 6.4)];
  return {
    placed: panels.map((panel) => ({
      depth: "outer",
      layer: paint({ ...panel, exposure: () => 0.9 }, filled, scene),
      shadow: { strength: 0.55, lift: 0.022 },
    })),
  };
};
