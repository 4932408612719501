import { noise } from "../../../geometry/noise";
import { scale } from "../../../geometry/point";
import { evenly, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { where } from "../../../image/area";
import { toneOf } from "../../../image/colour";
import { areaOf, isInside } from "../../../image/mask";
import type { Rgb } from "../../../image/raster";
import { pointsIn } from "../../../image/shapes";
import { chinOf } from "../../body/figure";
import { fadeLayer, type Layer, mergeLayers, opacityAt } from "../../draw/layer";
import { drawPanel, type Panel } from "../../draw/panel";
import { plain } from "../../draw/solid";
import type { Scene } from "../../scene";
import { centimetreOf, type Outcome } from "../prop";
import { paintOut } from "./paintOut";
import { BROWS, type Skull } from "./skull";

/** In centimetres: how far inside a hat the head is, and where the forehead and the features end. */
const [HAT_THICKNESS, HALF_FOREHEAD, HALF_FACE] = [0.5, 6, 5.5];
/** In square centimetres. */
const LEAST_HAIR = 15;
/** A head covering with more than this share of it below the chin is a scarf. */
const SCARF_SHARE = 0.03;

/** The person's hair in shade. With none in sight, their brows and lashes speak for it. */
const hairColour = (skull: Skull, scene: Scene): Rgb => {
  const hair = pointsIn(scene.parts.hair);
  const isInSight = hair.length > LEAST_HAIR * centimetreOf(scene) ** 2;
  const roundEyes = evenly(21, (u) => evenly(9, (v) => skull.toPicture(skull.face + 4 * offCentre(u), 3 * v - 1)));
  const points = (isInSight ? hair : roundEyes.flat()).map((point) => scale(point, scene.zoom));
  return isInSight ? toneOf(scene.photo, points, 0.15, 0.6) : toneOf(scene.photo, points, 0, 0.25);
};

/** Strands on both sides of the forehead. */
const temples = (skull: Skull, scene: Scene): Layer => {
  const [asideAt, upAt] = [(u: number) => offCentre(u) * skull.radius, (v: number) => lerp(9, -7, v)];
  const panel: Panel = {
    source: () => ({ x: 1, y: 1 }),
    target: (u, v) => skull.toPicture(asideAt(u), upAt(v)),
    exposure: (u, v) => 1 + 0.35 * noise(1.1 * Math.abs(asideAt(u)) - 3 * v, 2 * v + u),
    opacity: (u, v) => smoothStep(-0.6, 0.6, Math.abs(asideAt(u) - 0.5 * skull.face) + 0.15 * upAt(v) - HALF_FOREHEAD),
  };
  return drawPanel(panel, plain(hairColour(skull, scene)), scene);
};

/** Paints hair or skin over what is left of the person's own hat. A headscarf, which reaches the jaw, stays. */
export const takeOffOwnHat = (skull: Skull, band: number, scene: Scene): Outcome | null => {
  const { parts, figure, zoom } = scene;
  // What is read as a hat between brows and chin is its shade.
  const hat = where(parts.head, (x, y) => {
    const { aside, up } = skull.fromPicture({ x, y });
    return Number(up > BROWS || Math.abs(aside - 0.7 * skull.face) > HALF_FACE);
  });
  const skin = paintOut(hat, isInside(parts.skin), scene);
  const belowChin = where(parts.head, (_x, y) => Number(y > chinOf(figure.pose).y));
  if (!skin || areaOf(belowChin) > SCARF_SHARE * areaOf(parts.head)) return null;
  /** In centimetres. The head rounds off above the new hat's band, and narrows below the ears. */
  const offHead = (x: number, y: number): number => {
    const { aside, up } = skull.fromPicture({ x, y });
    return Math.hypot(aside, Math.max(0, up - band, -0.9 * up)) - skull.radius + HAT_THICKNESS;
  };
  const layer = fadeLayer(
    mergeLayers([skin, temples(skull, scene)]),
    (x, y) => opacityAt(skin, { x, y }) * smoothStep(0.2, -0.2, offHead(x / zoom, y / zoom)),
  );
  // On the head it is only painted over, or the background would show along its edge.
  const beside = where(parts.head, (x, y, index) => {
    const likelihood = parts.head.data[index];
    return (smoothStep(-0.6, -0.2, offHead(x, y)) * smoothStep(0.05, 0.3, likelihood)) / likelihood;
  });
  return { placed: [{ depth: "head", layer }], hides: [beside] };
};
