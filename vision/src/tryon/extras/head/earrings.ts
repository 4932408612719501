import type { Box } from "../../../geometry/box";
import { outward, SIDES } from "../../../geometry/point";
import { boxPatch } from "../../../geometry/strip";
import { grow } from "../../../image/distance";
import { isInside, type Mask } from "../../../image/mask";
import { findRegions } from "../../../image/regions";
import { paintSolids } from "../../draw/solid";
import type { Scene } from "../../scene";
import { centimetreOf, flat, type Outcome, type Prop } from "../prop";
import { measureSkull } from "./skull";

/** In centimetres: the most that an earring measures, and how far below the middle of the ear it hangs. */
const [LARGEST, LOBE] = [{ width: 2.8, height: 5.4 }, 2];
/** In the pixels of a sketch: half the widest gap between the links of one earring. */
const LINK = 4;
/** In centimetres: a face that is turned this far toward an ear hides it. */
const TURNED_AWAY = 3.5;

/** One of two things that hang side by side, each for most of the photo's height. */
export const findEarring = (mask: Mask): Box | null => {
  const long = findRegions(grow(mask, LINK)).regions.filter(({ box }) => box.height > 0.6 * mask.height);
  const isPair = long.length === 2 && long[0].box.width + long[1].box.width <= mask.width;
  return isPair ? long[0].box : null;
};

export const hangEarrings = ({ cutOut }: Prop, earring: Box, scene: Scene): Outcome | "noPlace" => {
  const [cm, { face }] = [centimetreOf(scene), measureSkull(scene)];
  const pixel = cm * Math.min(LARGEST.width / earring.width, LARGEST.height / earring.height);
  const [width, height] = [earring.width * pixel, earring.height * pixel];
  const placed = SIDES.flatMap((side): Outcome["placed"] => {
    const ear = scene.figure.pose.ear[side];
    const top = ear.y + LOBE * cm;
    if (outward(side) * face > TURNED_AWAY || isInside(scene.parts.head)(ear.x, top)) return [];
    const layer = paintSolids(
      [
        flat(
          boxPatch(earring),
          boxPatch({ left: ear.x + (0.2 * outward(side) - 0.5) * width, top, width, height }),
          cutOut,
        ),
      ],
      scene,
    );
    return [{ depth: "head", layer, shadow: { strength: 0.3, lift: 0.008 } }];
  });
  return placed.length ? { placed } : "noPlace";
};
