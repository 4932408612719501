import { wholeOf } from "../../../geometry/box";
import { noise } from "../../../geometry/noise";
import { arch, bell, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { boxPatch, type Patch } from "../../../geometry/strip";
import { paintSolids, type Solid } from "../../draw/solid";
import type { Scene } from "../../scene";
import { isUnderOuter } from "../outer";
import { centimetreOf, flat, type Prop, type PutOn } from "../prop";
import { lengthOfCloth } from "../swatch";
import { measureChest } from "./chest";

/** Half widths by the distance below the base of the neck, in centimetres. It is worn loose, as it is without a collar. */
// prettier-ignore
const BLADE: Profile = [[10, 1], [12.5, 2.3], [17, 2.9], [46, 4], [50.5, 0.1]];
// prettier-ignore
const KNOT: Profile = [[6.2, 1.9], [7, 2.5], [9, 2], [11.2, 1]];
/** In centimetres: where a bow sits, the width of the band, and how far the blade swings aside. */
const [BOW_DROP, BAND_WIDTH, SWING] = [5.2, 2.1, 1.3];

const shaped = (profile: Profile, source: Patch, { filled }: Prop, scene: Scene): Solid => {
  const [{ at }, cm] = [measureChest(scene), centimetreOf(scene)];
  return {
    texture: filled,
    source,
    surface: (u, v) => {
      const down = lerp(profile[0][0], profile[profile.length - 1][0], v);
      const aside = offCentre(u) * profileAt(profile, down) + SWING * smoothStep(12, 45, down);
      return { z: 0.9 * cm * Math.sqrt(arch(u) * lerp(0.3, 1, arch(v))), ...at(aside, down) };
    },
    gloss: 26,
  };
};

/** Under the knot the blade is pinched into a dimple, and further down it ripples. */
const lightOnBlade = (u: number, v: number): number =>
  1.04 - 0.45 * bell(u, 0.46, 0.16) * bell(v, 0.04, 0.1) + 0.09 * noise(0.8 * u + 2 * v, 5 * v);

export const putOnTie: PutOn = (prop, scene, { worn }) => {
  const [{ mask, cutOut, filled }, { radius, at }] = [prop, measureChest(scene)];
  if (isUnderOuter(at(0, KNOT[1][0]), worn, scene)) return "noPlace";
  const aspect = mask.height / mask.width;
  const isBow = aspect > 0.3 && aspect < 0.7;
  const [cloth, patch] = [lengthOfCloth(mask, 7), lengthOfCloth(mask, 1)];
  // It comes from behind the neck, edge on, and runs straight to the knot.
  const band: Solid = {
    ...flat(
      (u, v) => cloth(v, u),
      (u, v) => {
        const [round, width] = [Math.sin((offCentre(u) * Math.PI) / 2), BAND_WIDTH * (v - 0.5)];
        const down = lerp(isBow ? BOW_DROP : KNOT[1][0] + 0.5, -0.8, Math.abs(offCentre(u)) ** 1.3);
        return at(round * (radius + 0.7 * width * Math.abs(round)), down + width * Math.sqrt(arch(u)));
      },
      filled,
    ),
    exposure: (u, v) => lerp(0.55, 1, arch(u)) * lerp(1.15, 0.8, v),
  };
  const front = isBow
    ? [flat(boxPatch(wholeOf(mask)), (u, v) => at(6 * offCentre(u), BOW_DROP + 6 * aspect * offCentre(v)), cutOut)]
    : [
        { ...shaped(BLADE, cloth, prop, scene), exposure: lightOnBlade },
        shaped(KNOT, (u, v) => patch(v, 1 - u), prop, scene),
      ];
  const shadow = { strength: 0.7, lift: 0.018 };
  return { placed: [band, ...front].map((solid) => ({ depth: "inner", layer: paintSolids([solid], scene), shadow })) };
};
