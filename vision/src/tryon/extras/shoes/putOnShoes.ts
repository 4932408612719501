import { nearestOnSegment, pathAt } from "../../../geometry/path";
import { otherSide, type Side } from "../../../geometry/point";
import { lerp, smoothStep } from "../../../geometry/scalar";
import { seriesAt } from "../../../geometry/series";
import { nearerLeg } from "../../body/figure";
import { LEG_REACH } from "../../body/skinShapes";
import { addGrain } from "../../draw/develop";
import { fadeLayer, type Layer } from "../../draw/layer";
import { drawPanel, type Panel, type Texture } from "../../draw/panel";
import type { Scene } from "../../scene";
import { type Area, nearnessTo, where } from "../../../image/area";
import { centimetreOf, offCentre, type Outcome, paint, type PutOn, softenOutline } from "../prop";
import { findShoe } from "./findShoe";
import { type Foot, type Spot, standFoot, TOE } from "./foot";
import { cutOf, wrapUpper } from "./upper";

const BLACK: Texture = {
  raster: { width: 2, height: 2, data: new Uint8ClampedArray(16).map((_, at) => (at % 4 === 3 ? 255 : 12)) },
  density: 1,
};
/** In centimetres: the painted foot fades into the leg between these heights. */
const SKIN_FADE = { from: 12, to: 19 };
/** In centimetres: skin this near an old shoe has its shadow or its colour, so it is painted anew. */
const OLD_SHOE_SHADOW = 1.5;
const TOE_WIDTH = 1.7;

const floorShadow = (foot: Foot, heel: number, scene: Scene): Layer => {
  const panel: Panel = {
    source: () => ({ x: 1, y: 1 }),
    target: (u, v) =>
      foot.project({ forward: lerp(-10, TOE + 4.5, v), aside: 8.5 * offCentre(u), height: -0.3 - heel * (1 - v) }),
    opacity: (u, v) => 0.55 * smoothStep(1, 0.4, Math.hypot(offCentre(u), offCentre(v) ** 2)) ** 1.5,
  };
  return drawPanel(panel, BLACK, scene);
};

const betweenToes = ({ forward, aside }: Spot): number =>
  smoothStep(14.5, 16.5, forward + 0.5 * Math.abs(aside)) * Math.sin((Math.PI * aside) / TOE_WIDTH) ** 4;

const bareFoot = (foot: Foot, side: Side, scene: Scene): Layer => {
  const raster = scene.skin.legs[side];
  const heightAt = (v: number): number => lerp(SKIN_FADE.to, 1, v);
  const spotAt = (u: number, v: number): Spot => foot.spotAt(foot.bearingAt(u), heightAt(v), -0.45 * v ** 2);
  const panel: Panel = {
    source: (u, v) => ({ x: lerp(0.05, 0.95, u) * raster.width, y: (lerp(0.92, 1, v) / LEG_REACH) * raster.height }),
    target: (u, v) => foot.project(spotAt(u, v)),
    exposure: (u, v) => 1 - 0.4 * betweenToes(spotAt(u, v)),
    opacity: (_u, v) => smoothStep(SKIN_FADE.to, SKIN_FADE.from, heightAt(v)),
  };
  return addGrain(drawPanel(panel, { raster, density: 1 }, scene), scene);
};

const heelPost = (foot: Foot, heel: number, upper: Panel): Panel => ({
  source: (u) => upper.source(lerp(0.4, 0.6, u), 0.4),
  target: (u, v) =>
    foot.project({ forward: -3, aside: offCentre(u) * lerp(2.6, 0.7, Math.sqrt(v)), height: lerp(1, -heel, v) }),
  exposure: () => 0.7,
});

/** Both shoes are drawn over both legs, so the further one gives way where the nearer shin crosses it. */
const behindNearerLeg = (layer: Layer, side: Side, { figure, zoom }: Scene): Layer => {
  if (side === nearerLeg(figure)) return layer;
  const { axis, radii } = figure.legs[nearerLeg(figure)];
  const [calf, ankle] = [pathAt(axis, 0.75), pathAt(axis, 1)];
  return fadeLayer(layer, (x, y) => {
    const { t, gap } = nearestOnSegment({ x: x / zoom, y: y / zoom }, calf, ankle);
    return smoothStep(-1.5, 0, gap - seriesAt(radii, lerp(0.75, 1, t)));
  });
};

/** The old shoes, the skin beside them, and toes that showed in them. */
const oldFeet = (scene: Scene): Area => {
  const { figure, parts } = scene;
  const ankles = figure.pose.ankle[nearerLeg(figure)].y;
  const nearShoes = nearnessTo(parts.shoes, OLD_SHOE_SHADOW * centimetreOf(scene)).data;
  return where(
    parts.whole,
    (_x, y, index) => (y > ankles || nearShoes[index] ? 1 : parts.shoes.data[index]) / parts.whole.data[index],
  );
};

export const putOnShoes: PutOn = (prop, scene) => {
  const shoe = prop.view !== "side" && findShoe(prop.mask, prop.kind);
  if (!shoe) return null;
  const { figure } = scene;
  const last = cutOf(prop.kind);
  const { heel } = last;
  const upperOn = wrapUpper(prop, shoe);
  const placed = [otherSide(nearerLeg(figure)), nearerLeg(figure)].flatMap((side): Outcome["placed"] => {
    const foot = standFoot(scene, side, last);
    const upper = upperOn(foot);
    const trim = (layer: Layer): Layer => behindNearerLeg(softenOutline(layer), side, scene);
    const under = [
      floorShadow(foot, heel, scene),
      ...(heel ? [paint(heelPost(foot, heel, upper), prop.filled, scene)] : []),
    ];
    return [
      ...under.map((layer) => ({ depth: "behind" as const, layer })),
      { depth: "feet", layer: trim(bareFoot(foot, side, scene)) },
      { depth: "feet", layer: trim(paint(upper, prop.filled, scene)), shadow: { strength: 0.5, lift: 0.012 } },
    ];
  });
  return { placed, hides: [oldFeet(scene)] };
};
