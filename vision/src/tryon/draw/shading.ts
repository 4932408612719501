import { direction, distance, type Point } from "../../geometry/point";
import { clamp, lerp } from "../../geometry/scalar";
import type { Lighting } from "../body/lighting";

/** The share of the light that comes from all around, under a clouded sky and in hard light. */
const AMBIENT = { soft: 0.48, hard: 0.34 };
/** In grey levels: what cloth reflects of the light whatever its colour. */
const SHEEN = 34;
/** Cloth that hangs gets less light than it did lying flat for its photo. */
const HANGING_LIGHT = 0.98;
/** The share of the light that a furrow loses, for each unit of its curvature in pixels. */
const FURROW_DARKENING = 0.9;

/** How bright a surface is for its unit normal (x right, y down, z to the camera): 1 when it faces the camera. */
export const brightnessUnder = ({ side, hardness }: Lighting): ((x: number, y: number, z: number) => number) => {
  const toLight = { x: lerp(0.5, 0.72, hardness) * Math.sign(side || 1) * lerp(0.5, 1, Math.abs(side)), y: -0.55 };
  const ambient = lerp(AMBIENT.soft, AMBIENT.hard, hardness);
  return (x, y, z) => ambient + (1 - ambient) * Math.max(-0.1, x * toLight.x + y * toLight.y + z);
};

type Raised = Point & { height: number };
type Shade = (
  at: Raised & { turn: number; exposure: number },
  left: Raised,
  right: Raised,
  above: Raised,
  below: Raised,
) => { light: number; sheen: number };

const bending = (before: Raised, at: Raised, after: Raised): number =>
  before === at || after === at
    ? 0
    : (4 * (before.height + after.height - 2 * at.height)) / Math.max(16, distance(before, after) ** 2);

/** Lights a point of cloth by the way it turns round the body and by the slope of the folds between its neighbours. */
export const shadingUnder = (lighting: Lighting): Shade => {
  const brightness = brightnessUnder(lighting);
  return (at, left, right, above, below) => {
    const { turn, exposure } = at;
    const area = (right.x - left.x) * (below.y - above.y) - (right.y - left.y) * (below.x - above.x) || 1;
    const riseAcross = right.height - left.height;
    const riseDown = below.height - above.height;
    const slopeX = clamp((riseAcross * (below.y - above.y) - riseDown * (right.y - left.y)) / area, -1.2, 1.2);
    const slopeY = clamp((riseDown * (right.x - left.x) - riseAcross * (below.x - above.x)) / area, -1.2, 1.2);
    const sideways = direction(left, right);
    const x = turn * sideways.x - slopeX;
    const y = turn * sideways.y - slopeY;
    const z = Math.sqrt(Math.max(0.04, 1 - turn * turn));
    const length = Math.sqrt(x * x + y * y + z * z);
    const curvature = bending(left, at, right) + bending(above, at, below);
    const light =
      HANGING_LIGHT *
      exposure *
      brightness(x / length, y / length, z / length) *
      clamp(1 - FURROW_DARKENING * curvature, 0.8, 1.04);
    // Pale cloth shows its folds without any, and would look like plastic.
    const sheen = SHEEN * Math.max(-0.2, light - 0.82);
    return { light: light - sheen / 255, sheen };
  };
};
