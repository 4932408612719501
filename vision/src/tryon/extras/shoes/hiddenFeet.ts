import { wholeOf } from "../../../geometry/box";
import { boxPatch } from "../../../geometry/strip";
import { addGrain } from "../../draw/develop";
import { drawPanel } from "../../draw/panel";
import type { Scene } from "../../scene";
import { UNDERLAP } from "../../wearer/oldHems";
import type { Outcome } from "../prop";
import { onFoot, shadeAnkle } from "./shin";
import { wearStandIns } from "./standIns";

/** What the person's own shoes lack below the new `hem`, or others in their place. */
export const completeFeet = (hem: number, scene: Scene): Outcome => {
  if (!scene.footwear) return wearStandIns(scene);
  const placed = scene.footwear.mends
    .filter(({ collar }) => collar.middle.y > hem - UNDERLAP * scene.figure.unit || collar.wasHidden)
    .flatMap(({ collar: { side, middle, isOpen }, patch }) => {
      const panel = { source: boxPatch(wholeOf(patch)), target: boxPatch(patch) };
      const drawn = addGrain(drawPanel(panel, { raster: patch, density: 1 }, scene), scene);
      return onFoot(isOpen ? [drawn] : [shadeAnkle(side, middle.y, scene), drawn], side, scene);
    });
  return { placed };
};
