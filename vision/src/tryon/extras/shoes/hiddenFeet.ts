import { wholeOf } from "../../../geometry/box";
import { scale } from "../../../geometry/point";
import { smoothStep } from "../../../geometry/scalar";
import { boxPatch } from "../../../geometry/strip";
import { addGrain } from "../../draw/develop";
import { fadeLayer, type Layer } from "../../draw/layer";
import { drawPanel } from "../../draw/panel";
import type { Scene } from "../../scene";
import { UNDERLAP } from "../../wearer/oldHems";
import { centimetreOf, type Outcome } from "../prop";
import { type Collar, placeBy } from "./mend/collars";
import { onFoot, shadeAnkle } from "./shin";
import { wearStandIns } from "./standIns";

const shadeAbove = (collar: Collar, scene: Scene): Layer =>
  fadeLayer(shadeAnkle(collar.side, collar.middle.y, scene), (x, y) =>
    smoothStep(0.3, 0, placeBy(collar, scale({ x, y }, 1 / scene.zoom), centimetreOf(scene)).below),
  );

/** What the person's own shoes lack below the new `hem`, or others in their place. */
export const completeFeet = (hem: number, scene: Scene): Outcome => {
  if (!scene.footwear) return wearStandIns(scene);
  const placed = scene.footwear.mends
    .filter(({ collar }) => collar.middle.y > hem - UNDERLAP * scene.figure.unit || collar.wasHidden)
    .flatMap(({ collar, patch }) => {
      const panel = { source: boxPatch(wholeOf(patch)), target: boxPatch(patch) };
      const drawn = addGrain(drawPanel(panel, { raster: patch, density: 1 }, scene), scene);
      return onFoot(collar.isOpen ? [drawn] : [shadeAbove(collar, scene), drawn], collar.side, scene);
    });
  return { placed };
};
