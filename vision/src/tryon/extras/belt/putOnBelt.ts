import { noise } from "../../../geometry/noise";
import { between, DOWN, step } from "../../../geometry/point";
import { arch, bell, lerp, offCentre, smoothStep, toAndFro } from "../../../geometry/scalar";
import { middleOf, type Patch, type Span, widthOf } from "../../../geometry/strip";
import { outlineAt } from "../../body/figure";
import type { Worn } from "../../cloth/dress";
import { fadeLayer, type Layer } from "../../draw/layer";
import type { Panel } from "../../draw/panel";
import { drawSolids, plain, type Solid } from "../../draw/solid";
import type { Scene } from "../../scene";
import { isUnderOuter } from "../outer";
import { centimetreOf, flat, paint, propTone, type PutOn } from "../prop";
import { ownBuckle, plainBuckle } from "./buckle";
import { findStrap } from "./findStrap";
import { BELT } from "./strap";
import { REPEATED, unroll } from "./unroll";

/** In centimetres: how far a belt dips in front, and how far its middle lies below the top of a waistband. */
const [SAG, BELOW_BAND] = [1.5, 1.6];
/** Texture pixels to each picture pixel. */
const OVERSAMPLING = 1.3;
/** As a share of the strap's width: its rim in the photo, which has some of the table's colour. */
const RIM = 0.07;
/** Where a waistband's two front loops are, as a share of its width from the middle, and how wide. */
const LOOPS = { aside: 0.29, centimetres: 1.2 };
/** The creases under a belt: how many centimetres they reach, about how many pairs each side has, and how dark they are. */
const GATHERS = { reach: 11, count: 3, shade: 0.48 };

/** On the waistband if that is outermost, and otherwise round the waist. */
const beltLine = (over: Worn | undefined, scene: Scene): Span => {
  const { figure } = scene;
  const height =
    over?.category === "bottom" ? middleOf(over.outline[0]).y + BELOW_BAND * centimetreOf(scene) : figure.levels.waist;
  return over?.outline.find((span) => middleOf(span).y >= height) ?? outlineAt(figure, height);
};

/** The waistband shows where its loops cross the strap. */
const throughLoops = (layer: Layer, line: Span, scene: Scene): Layer =>
  fadeLayer(layer, (x) => {
    const offLoop = Math.abs(Math.abs(x / scene.zoom - middleOf(line).x) - LOOPS.aside * widthOf(line));
    return smoothStep(-0.7, 0.7, offLoop - (LOOPS.centimetres / 2) * centimetreOf(scene));
  });

/** The shade in the creases that a belt pulls into loose cloth, which fan out above and below it. */
const gathers = (waist: Patch, scene: Scene): Layer => {
  const reach = GATHERS.reach * centimetreOf(scene);
  const shade: Solid = {
    ...flat(waist, (u, v) => step(waist(lerp(0.03, 0.97, u), 0.5), DOWN, reach * offCentre(v)), plain([0, 0, 0])),
    opacity: (u, v) => {
      const away = Math.abs(offCentre(v));
      const crease = bell(noise(GATHERS.count * offCentre(u) * (1 - 0.3 * away), 1.6 * v + 0.3), 0, 0.3);
      return GATHERS.shade * (0.25 + crease) * (1 - away) ** 1.6 * smoothStep(0, 0.15, arch(u));
    },
  };
  return drawSolids([shade], scene);
};

/** However it was coiled for its photo, the strap is straightened and run round the waist. Over a closed outer it goes outside. */
export const putOnBelt: PutOn = (prop, scene, { worn }) => {
  const cm = centimetreOf(scene);
  const over = worn.findLast(
    ({ category, hem }) => category !== "outer" && hem > scene.figure.levels.waist + (GATHERS.reach * cm) / 2,
  );
  const inner = beltLine(over, scene);
  const isOutside = isUnderOuter(middleOf(inner), worn, scene);
  const line = isOutside ? beltLine(worn.at(-1), scene) : inner;
  const strap = findStrap(prop);
  const width = strap?.centimetres ?? BELT.usual;
  const own = strap && unroll(prop, strap, OVERSAMPLING * width * cm * scene.zoom);
  const slimness = widthOf(line) / (width * cm);
  const panel: Panel = {
    source: (u, v) => ({
      x: REPEATED * toAndFro((u * slimness) / REPEATED),
      y: lerp(RIM, 1 - RIM, v),
    }),
    target: (u, v) => {
      const { x, y } = between(line.left, line.right, u);
      return { x, y: y + ((v - 0.5) * width + SAG * arch(u)) * cm };
    },
    turn: (u) => 0.9 * offCentre(u),
    exposure: (_u, v) => lerp(1.2, 0.9, v),
  };
  const layers = [
    paint(panel, own?.stretch ?? plain(propTone(prop, 0.3, 0.55)), scene),
    own?.buckle
      ? paint(ownBuckle(own.whole, own.buckle, panel.target, slimness), own.whole, scene)
      : plainBuckle(prop, panel.target(0.5, 0.5), width, scene),
  ];
  const depth = isOutside ? ("outer" as const) : ("inner" as const);
  const isOnWaistband = over?.category === "bottom" && !isOutside;
  const placed = layers.map((layer) => ({
    depth,
    layer: isOnWaistband && width <= BELT.usual ? throughLoops(layer, line, scene) : layer,
    shadow: { strength: 0.45, lift: 0.012 },
  }));
  return { placed: over && !isOnWaistband ? [{ depth, layer: gathers(panel.target, scene) }, ...placed] : placed };
};
