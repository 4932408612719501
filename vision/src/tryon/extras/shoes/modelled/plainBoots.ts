import type { Side } from "../../../../geometry/point";
import { smoothStep } from "../../../../geometry/scalar";
import { develop } from "../../../draw/develop";
import type { Scene } from "../../../scene";
import type { Outcome } from "../../prop";
import { BOOT, toBoot, toCreasedBoot, weltAt } from "./bootShape";
import { cutOf } from "../cut";
import { floorShadow } from "../floorShadow";
import { finishAt } from "./leather";
import type { ShoeColours } from "./plan";
import { onFoot, shadeAnkle } from "../shin";
import { paintSpots, sight } from "./sight";
import { standModel } from "../stance";

/** In centimetres. */
const WELT = 0.3;
const SHAFT = { from: 4, radius: 3.45, top: BOOT.height };
/** In centimetres: the top of the shaft is its mouth, which is left to the leg and dips in front. */
const MOUTH = { from: 0.55, to: 0.85, dip: 1.1 };
/** In centimetres under the top: where the leg is darkest. */
const SHADED = 3.2;

export const wearPlainBoot = (colours: ShoeColours, side: Side, scene: Scene): Outcome["placed"] => {
  const stance = standModel(side, cutOf("boots").heel, scene);
  const finish = finishAt(stance, scene);
  const boot = paintSpots(sight(toBoot, SHAFT, stance, scene, toCreasedBoot), ({ place, facing }) => {
    const aboveSole = place.y - weltAt(place.z);
    const colour =
      aboveSole < WELT
        ? finish(colours.sole, { x: facing.x, y: 0, z: 1 }, 0.4)
        : finish(colours.upper, facing, smoothStep(WELT, 1, aboveSole));
    return {
      colour,
      opacity: smoothStep(MOUTH.from, MOUTH.to, BOOT.height - place.y - MOUTH.dip * (1 - facing.x ** 2)),
    };
  });
  const shade = shadeAnkle(side, stance.ground - (BOOT.height - SHADED) * stance.cm, scene);
  return [floorShadow(boot, stance, scene), ...onFoot([shade, develop(boot, scene)], side, scene)];
};
