import type { Point } from "../../../geometry/point";
import { arch, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import type { Patch } from "../../../geometry/strip";
import type { Rgb } from "../../../image/raster";
import type { Layer } from "../../draw/layer";
import type { Panel, Texture } from "../../draw/panel";
import { paintSolids, plain, type Solid } from "../../draw/solid";
import type { Scene } from "../../scene";
import { centimetreOf, type Prop, propTone } from "../prop";
import { OVERHANG } from "./unroll";

const METALS = { brass: [208, 172, 98], steel: [196, 198, 202] } satisfies Record<string, Rgb>;
/** In grey levels: the glints on brass have this much more red than blue. */
const BRASS_WARMTH = 45;
/** In widths of the strap: how far from its middle a buckle, with its keeper, ends. */
const BUCKLE_REACH = 1.7;

/** A frame and its prong, for a belt whose own buckle is out of sight. */
export const plainBuckle = (prop: Prop, { x, y }: Point, width: number, scene: Scene): Layer => {
  const [red, , blue] = propTone(prop, 0.98, 1);
  const cm = centimetreOf(scene);
  const loop = (middle: number, halfWidth: number, halfHeight: number): Solid => ({
    surface: (u, v) => {
      const [cos, sin] = [Math.cos(2 * Math.PI * v), Math.sin(2 * Math.PI * v)];
      const [squared, wire] = [(cos ** 6 + sin ** 6) ** (-1 / 6), 0.36 * offCentre(u)];
      return {
        x: x + (middle + squared * cos * (halfWidth + wire)) * cm,
        y: y + squared * sin * (halfHeight + wire) * cm,
        z: 0.3 * arch(u) * cm,
      };
    },
    texture: plain(METALS[red - blue > BRASS_WARMTH ? "brass" : "steel"]),
    gloss: 70,
  });
  return paintSolids([loop(0, 2.4, width / 2 + 0.15), loop(1.1, 1.2, 0)], scene);
};

/** The stretch round the buckle, on a `waist` that is `slimness` times the strap's width. */
export const ownBuckle = ({ raster, density }: Texture, buckle: number, waist: Patch, slimness: number): Panel => {
  const alongAt = (u: number): number =>
    lerp(Math.max(buckle - BUCKLE_REACH, 0), Math.min(buckle + BUCKLE_REACH, raster.width / density), u);
  return {
    source: (u, v) => ({ x: alongAt(u), y: v * (1 + 2 * OVERHANG) }),
    target: (u, v) => waist(0.5 + (alongAt(u) - buckle) / slimness, lerp(-OVERHANG, 1 + OVERHANG, v)),
    opacity: (u) => smoothStep(BUCKLE_REACH, 0.7 * BUCKLE_REACH, Math.abs(alongAt(u) - buckle)),
  };
};
