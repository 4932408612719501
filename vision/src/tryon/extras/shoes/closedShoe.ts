import { pathAt } from "../../../geometry/path";
import type { Point } from "../../../geometry/point";
import { clamp, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { lightened } from "../../../image/colour";
import { pixelCentre, sampleMask } from "../../../image/mask";
import { meanAround } from "../../../image/meanAround";
import { luminance } from "../../../image/raster";
import { legShareAt } from "../../body/figure";
import { addGrain, develop } from "../../draw/develop";
import { fadeLayer, type Layer, mergeLayers, opacityAt } from "../../draw/layer";
import { drawSolids, paintSolids, type Solid } from "../../draw/solid";
import type { Scene } from "../../scene";
import { flat, type Outcome } from "../prop";
import { type Texel, textureWithin } from "../texture";
import { ankleInto } from "./bareFoot";
import { drawBase } from "./base";
import type { Cut } from "./cut";
import { fitShoe, type Fitting } from "./fitShoe";
import { floorShadow } from "./floorShadow";
import { outsideColour, type Pictured } from "./pictured";
import { closeToShin, onFoot, shadeAnkle } from "./shin";
import type { Stance } from "./stance";

const ON_ANKLE = { strength: 0.6, lift: 0.02 };
/** The shares of their light that a shoe's edge keeps as it turns under, and its lining with a foot in it. */
const [EDGE_LIGHT, LINING_LIGHT] = [0.82, 0.6];
/** So many centimetres above a hem, a boot is pressed to the leg. From there it swells by `flare` times the square of the way down. */
const UNDER_HEM = { depth: 4, flare: 0.11 };
/** Detail is what differs within so many pixels of a sketch. */
const DETAIL = { reach: 6, gain: 0.7 };
/** Texels to each pixel of a sketch, where only an outline is needed. */
const COARSE = 0.6;

/** Something in the shoe's outline, which lands where the shoe does. */
const sheetOf = (
  { outline }: Pictured,
  { source, target }: Fitting,
  density: number,
  texelAt: (point: Point) => Texel,
): Solid => flat(source, target, textureWithin(outline, density, texelAt));

/** Laces and seams would be lost at the size of a foot, so their contrast is raised against what lies round them. */
const paintUpper = (shoe: Pictured, fitting: Fitting, scene: Scene): Layer => {
  const { outline, lining, colourIn } = shoe;
  const around = meanAround(
    outline,
    (at) => (outline.data[at] ? luminance(...colourIn(pixelCentre(outline, at))) : 0),
    DETAIL.reach,
  );
  const upper = sheetOf(shoe, fitting, shoe.density, (point) => {
    const [colour, depth] = [colourIn(point), fitting.depthAt(point)];
    const detail = (luminance(...colour) + 8) / (around[Math.floor(point.y) * outline.width + Math.floor(point.x)] + 8);
    const light =
      lerp(EDGE_LIGHT, 1.04, smoothStep(0, 2, depth)) *
      lerp(1, LINING_LIGHT, sampleMask(lining, point.x, point.y)) *
      lerp(1, clamp(detail, 0.7, 1.4), DETAIL.gain);
    return [...lightened(colour, light), 1];
  });
  return paintSolids([{ ...upper, exposure: (u) => 1 + 0.14 * scene.lighting.side * offCentre(u) }], scene);
};

const paintBase = (shoe: Pictured, fitting: Fitting, upper: Layer, cut: Cut, stance: Stance, scene: Scene): Layer[] => {
  const cm = stance.cm * scene.zoom;
  return drawBase(
    drawSolids([sheetOf(shoe, { ...fitting, target: fitting.tread }, COARSE, () => [0, 0, 0, 1])], scene),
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
  const upper = paintUpper(shoe, fitting, scene);
  const whole = mergeLayers([...paintBase(shoe, fitting, upper, cut, stance, scene), upper]);
  const ankle = drawSolids([ankleInto(fitting, stance, scene)], scene);
  const skin = fadeLayer(mergeLayers([ankle, shadeAnkle(side, fitting.mouth.y + 3 * cm, scene)]), (x, y) =>
    Math.max(smoothStep(1.5, 0.5, belowMouth(y)), opacityAt(upper, { x, y })),
  );

  const outside = drawSolids(
    [sheetOf(shoe, fitting, COARSE, ({ x, y }) => [0, 0, 0, 1 - sampleMask(shoe.lining, x, y)])],
    scene,
  );
  const front = fadeLayer(upper, (x, y) => {
    const aside = x - fitting.mouth.x * zoom;
    const beforeLeg = smoothStep(0.2, 0.5, belowMouth(y) + 0.06 * (aside / zoom / cm) ** 2);
    // The ankle swells out over the rim on either side of it, but not over a strap that crosses it.
    const inward = { x: x - aside * 0.4 * smoothStep(9, 1, belowMouth(y)), y };
    return beforeLeg * Math.min(opacityAt(outside, { x, y }), opacityAt(outside, inward));
  });
  const covered = pathAt(figure.legs[side].axis, clamp(legShareAt(figure.levels, hem))).y - UNDER_HEM.depth * cm;
  const layers = [whole, addGrain(skin, scene), front].map((layer) =>
    closeToShin(layer, side, (y) => (UNDER_HEM.flare * Math.max(0, y - covered) ** 2) / cm, scene),
  );
  return [{ depth: "behind", layer: floorShadow(whole, stance, scene) }, ...onFoot(layers, side, scene, ON_ANKLE)];
};
