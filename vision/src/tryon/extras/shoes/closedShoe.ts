import { pathAt } from "../../../geometry/path";
import { arch, clamp, smoothStep } from "../../../geometry/scalar";
import { legShareAt } from "../../body/figure";
import { addGrain, develop } from "../../draw/develop";
import { fadeLayer, type Layer, mergeLayers, opacityAt } from "../../draw/layer";
import { drawPanel } from "../../draw/panel";
import { drawSolids, paintSolids, type Solid } from "../../draw/solid";
import type { Scene } from "../../scene";
import { inSurroundings } from "../ambience";
import type { Outcome } from "../prop";
import { ankleInto } from "./bareFoot";
import { drawBase } from "./base";
import type { Cut } from "./cut";
import { fitShoe, type Fitting } from "./fitShoe";
import { floorShadow } from "./floorShadow";
import { outsideColour, type Pictured } from "./pictured";
import { closeToShin, onFoot, shadeAnkle } from "./shin";
import type { Stance } from "./stance";

const ON_ANKLE = { strength: 0.6, lift: 0.02 };
/** So many centimetres above a hem, a boot is pressed to the leg. From there it swells by `flare` times the square of the way down. */
const UNDER_HEM = { depth: 4, flare: 0.11 };
/** In centimetres: how much nearer its middle is than its sides. */
const ROUNDNESS = 3.5;
/** In centimetres under a shoe's mouth: where the ankle is darkest. */
const SHADED = 3;

const paintUpper = (shoe: Pictured, { source, target }: Fitting, cm: number, scene: Scene): Layer => {
  const upper: Solid = {
    texture: shoe.sheets().upper,
    source,
    surface: (u, v) => ({ z: ROUNDNESS * cm * arch(u), ...target(u, v) }),
    modelling: () => 0.5,
    exposure: () => 1.04,
  };
  return inSurroundings(paintSolids([upper], scene), scene);
};

const paintBase = (shoe: Pictured, fitting: Fitting, upper: Layer, cut: Cut, stance: Stance, scene: Scene): Layer[] => {
  const cm = stance.cm * scene.zoom;
  return drawBase(
    drawPanel({ source: fitting.source, target: fitting.tread }, shoe.sheets().footprint, scene),
    upper,
    { colour: shoe.sole, height: fitting.soleEdge * scene.zoom },
    { colour: outsideColour(shoe), height: cut.collar * cm },
    scene,
  ).map((layer) => develop(layer, scene));
};

/** The whole shoe, then the ankle in it, and then again what of the shoe lies in front of the ankle. */
export const wearClosedShoe = (
  shoe: Pictured,
  cut: Cut,
  stance: Stance,
  hem: number,
  scene: Scene,
): Outcome["placed"] => {
  const [{ figure, zoom }, { side, cm }] = [scene, stance];
  const fitting = fitShoe(shoe, cut, stance, scene);
  const belowMouth = (y: number): number => (y / zoom - fitting.mouth.y) / cm;
  const upper = paintUpper(shoe, fitting, cm, scene);
  const whole = mergeLayers([...paintBase(shoe, fitting, upper, cut, stance, scene), upper]);
  const ankle = drawSolids([ankleInto(fitting, stance, scene)], scene);
  const skin = fadeLayer(mergeLayers([ankle, shadeAnkle(side, fitting.mouth.y + SHADED * cm, scene)]), (x, y) =>
    Math.max(smoothStep(1.5, 0.5, belowMouth(y)), opacityAt(upper, { x, y })),
  );

  const outside = drawPanel({ source: fitting.source, target: fitting.target }, shoe.sheets().outside, scene);
  const front = fadeLayer(upper, (x, y) => {
    const aside = x - fitting.mouth.x * zoom;
    const beforeLeg = smoothStep(0.7, 1, belowMouth(y) + 0.05 * (aside / zoom / cm) ** 2);
    // The ankle swells out over the rim on either side of it, but not over a strap that crosses it.
    const inward = { x: x - aside * 0.4 * smoothStep(9, 1, belowMouth(y)), y };
    return beforeLeg * Math.min(opacityAt(outside, { x, y }), opacityAt(outside, inward));
  });
  const covered = pathAt(figure.legs[side].axis, clamp(legShareAt(figure.levels, hem))).y - UNDER_HEM.depth * cm;
  const layers = [whole, addGrain(skin, scene), front].map((layer) =>
    closeToShin(layer, side, (y) => (UNDER_HEM.flare * Math.max(0, y - covered) ** 2) / cm, scene),
  );
  return [floorShadow(whole, stance, scene), ...onFoot(layers, side, scene, ON_ANKLE)];
};
