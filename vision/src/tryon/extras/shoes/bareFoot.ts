import { outward, type Point, type Side } from "../../../geometry/point";
import { bell, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { LEG_REACH } from "../../body/skinShapes";
import { addGrain } from "../../draw/develop";
import { fadeLayer, type Layer } from "../../draw/layer";
import { drawSolids, type Solid } from "../../draw/solid";
import type { Scene } from "../../scene";
import { centimetreOf } from "../prop";
import { type Foot, LEG_FROM } from "./foot";

/** In centimetres: the painted foot fades into the leg over this length, and rests on the footbed at this height. */
const FADE = 5;
const FOOTBED = 1.6;
/** How far down the leg its colour is taken. Any lower, it has the old shoe's shadow. */
const SHIN = 1;
/** In centimetres, from the little toe to the big one: how far toward the other foot, its radius, and where it ends. */
const TOES = [
  { inward: -3.4, radius: 0.72, tip: 15.8 },
  { inward: -2.15, radius: 0.76, tip: 17.2 },
  { inward: -0.8, radius: 0.8, tip: 18.3 },
  { inward: 0.6, radius: 0.84, tip: 19 },
  { inward: 2.4, radius: 1.2, tip: 18.9 },
];

/** A foot in the colour of its leg. Only an open shoe needs the toes. */
export const paintBareFoot = (foot: Foot, side: Side, hasToes: boolean, scene: Scene): Layer => {
  const leg = scene.skin.legs[side];
  const onLeg = (u: number, share: number): Point => ({ x: u * leg.width, y: (share / LEG_REACH) * leg.height });
  const texture = { raster: leg, density: 1 };
  const top = Math.max(foot.ankleHeight + FADE / 2, LEG_FROM + 1);
  const instep: Solid = {
    texture,
    // At the top each place has the very texel of the leg under it.
    source: (u, v) =>
      onLeg(
        0.5 + 0.5 * Math.sin((offCentre(u) * Math.PI) / 2) * lerp(1, 0.5, v ** 2),
        Math.min(foot.legShareAt(lerp(top, FOOTBED, v)), SHIN),
      ),
    modelling: (_u, v) => 0.7 * smoothStep(0.3, 0.9, v),
    surface: (u, v) => {
      const spot = foot.spotAt(foot.bearingAt(u), lerp(top, FOOTBED, v), -0.4 * v ** 2);
      const ball = 15.2 - 0.3 * outward(side) * spot.aside - 0.06 * spot.aside ** 2;
      return foot.project({ ...spot, forward: Math.min(spot.forward, ball) });
    },
  };
  const toes = TOES.map(({ inward, radius, tip }): Solid => ({
    texture,
    source: () => onLeg(0.5, SHIN),
    modelling: () => 0.6,
    surface: (u, v) => {
      const [girth, angle] = [radius * (1 - v ** 8) ** 0.5, offCentre(u) * 0.6 * Math.PI];
      return foot.project({
        forward: lerp(tip - 5.5, tip, Math.sin((v * Math.PI) / 2)),
        aside: girth * Math.sin(angle) - outward(side) * inward,
        height: FOOTBED + 0.6 * radius + (1 - v) * (1.7 - 0.3 * Math.abs(inward)) + girth * Math.cos(angle),
      });
    },
    // The nail is a little lighter.
    exposure: (u, v) => 0.9 + 0.12 * bell(u, 0.5, 0.2) * bell(v, 0.68, 0.12),
    opacity: (_u, v) => smoothStep(0, 0.25, v),
  })).sort((a, b) => a.surface(0.5, 0).z - b.surface(0.5, 0).z);
  const whole = drawSolids([instep, ...(hasToes ? toes : [])], scene);
  const [start, cm] = [instep.surface(0.5, 0).y, centimetreOf(scene)];
  return addGrain(
    fadeLayer(whole, (_x, y) => smoothStep(0, FADE * cm, y / scene.zoom - start)),
    scene,
  );
};
