import { byRow } from "../../../geometry/byRow";
import { nearestOnSegment, pathAt } from "../../../geometry/path";
import { between, bothSides, outward, type Side } from "../../../geometry/point";
import { arch, clamp, lerp, smoothStep } from "../../../geometry/scalar";
import { seriesAt } from "../../../geometry/series";
import type { Span } from "../../../geometry/strip";
import { nearerLeg } from "../../body/figure";
import { LEG_REACH } from "../../body/skin/skinShapes";
import { fadeLayer, type Layer } from "../../draw/layer";
import { drawPanel, type Panel } from "../../draw/panel";
import type { Shadow } from "../../draw/shadow";
import { plain } from "../../draw/solid";
import type { Scene } from "../../scene";
import { centimetreOf, type Outcome } from "../prop";

/** A shoe keeps the floor's light off this many centimetres of the leg above it. */
const SHADE = { reach: 9, strength: 0.55, colour: plain([40, 16, 10]) };

/** How far down a leg a height in the picture is, as far as the leg is painted. */
export const shinShareAt = (side: Side, y: number, { figure }: Pick<Scene, "figure">): number => {
  const { axis } = figure.legs[side];
  const [knee, ankle] = [pathAt(axis, 0.5).y, pathAt(axis, 1).y];
  return clamp(1 + (0.5 * (y - ankle)) / Math.max(1, ankle - knee), 0, LEG_REACH);
};

/** Level across a leg. Past its end it runs straight down. */
export const shinAt = (side: Side, y: number, scene: Pick<Scene, "figure">): Span => {
  const [{ axis, radii }, t] = [scene.figure.legs[side], shinShareAt(side, y, scene)];
  return bothSides((edge) => ({ x: pathAt(axis, t).x + outward(edge) * seriesAt(radii, t), y }));
};

/** Cuts a layer off where it is further beside a leg than `roomAt` a height allows, in the pixels of a standard look. */
export const closeToShin = (layer: Layer, side: Side, roomAt: (y: number) => number, scene: Scene): Layer =>
  fadeLayer(
    layer,
    byRow((y) => {
      const [{ left, right }, room] = [shinAt(side, y / scene.zoom, scene), Math.max(0, roomAt(y / scene.zoom))];
      return (x) => clamp(room - scene.softness + Math.min(x / scene.zoom - left.x, right.x - x / scene.zoom));
    }),
  );

/** The shade on a leg that goes into its shoe at `collar`. */
export const shadeAnkle = (side: Side, collar: number, scene: Scene): Layer => {
  const panel: Panel = {
    source: () => ({ x: 1, y: 1 }),
    target: (u, v) => {
      const { left, right } = shinAt(side, collar - (0.7 - v) * SHADE.reach * centimetreOf(scene), scene);
      return between(left, right, u);
    },
    opacity: (u, v) => SHADE.strength * Math.min(1, v / 0.85) ** 2.5 * smoothStep(1, 0.9, v) * lerp(1, 0.7, arch(u)),
  };
  return drawPanel(panel, SHADE.colour, scene);
};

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

/** From back to front. The last layer throws the `shadow`. */
export const onFoot = (layers: Layer[], side: Side, scene: Scene, shadow?: Shadow): Outcome["placed"] =>
  layers.map((layer) => ({
    depth: "feet",
    layer: behindNearerLeg(layer, side, scene),
    shadow: layer === layers.at(-1) ? shadow : undefined,
  }));
