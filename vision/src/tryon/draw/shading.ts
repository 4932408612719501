import { speckle } from "../../geometry/noise";
import { direction, distance, type Point, scale, subtract } from "../../geometry/point";
import { clamp, lerp, smoothStep } from "../../geometry/scalar";
import { blur } from "../../image/blur";
import { createMask, type Mask, maskFrom, sampleMask } from "../../image/mask";
import type { Lighting } from "../body/light/lighting";

/** The share of the light that comes from all around, under a clouded sky and in hard light. */
const AMBIENT = { soft: 0.48, hard: 0.34 };
/** In grey levels: what cloth reflects of the light whatever its colour. */
const SHEEN = 68;
/** The share of a faint shadow that white cloth fills in. */
const BOUNCE = 0.4;
/** The share of a highlight that is left. With all of it, every fold would gleam like satin. */
const MATT = 0.7;
/** The share by which threads catch more or less light. Without them, plain cloth looks airbrushed. */
const WEAVE = 0.022;
/** In pixels, how far cloth shades its neighbours; and the share of the light lost for each pixel that it lies below them. */
const FURROW = { width: 3.5, darkening: 0.15 };

/** In the sun: the brightness of shade, and the shares of the light on a front between which its edge lies. */
const SUN = { shade: 0.32, edge: [0.13, 0.5] } as const;

/** The way to the sun for each step toward the camera. It stands high, and so grazes whatever is upright. */
export const towardSun = ({ side }: Lighting): Point => ({
  x: Math.sign(side || 1) * lerp(0.6, 1.25, Math.abs(side)),
  y: -1.15,
});

/** How bright a surface is for its unit normal (x right, y down, z to the camera): 1 when it faces the camera. */
export const brightnessUnder = (lighting: Lighting): ((x: number, y: number, z: number) => number) => {
  const { side, hardness, sun } = lighting;
  const toLight = { x: lerp(0.5, 0.72, hardness) * Math.sign(side || 1) * lerp(0.5, 1, Math.abs(side)), y: -0.65 };
  const [ambient, toSun] = [lerp(AMBIENT.soft, AMBIENT.hard, hardness), towardSun(lighting)];
  const [dawn, day] = SUN.edge;
  return (x, y, z) => {
    const diffuse = ambient + (1 - ambient) * Math.max(-0.1, x * toLight.x + y * toLight.y + z);
    if (!sun) return diffuse;
    const facing = x * toSun.x + y * toSun.y + z;
    // A camera evens out what is sunlit, and most of all what is brightest.
    const lit = 1 + (facing - 1) * (facing > 1 ? 0.4 : 0.45);
    return lerp(diffuse, lerp(SUN.shade + 0.22 * z, lit, smoothStep(dawn, day, facing)), sun);
  };
};

/** Cloth that is darker than this level needs sheen to show its folds. In paler cloth, light bounces about and softens them. */
export const MID_GREY = 125;

/** In grey levels, on black cloth. */
export const sheenAt = (light: number): number => SHEEN * Math.max(-0.1, light - 0.9);

/**
 * The light that a fold gets back from its own walls, for the square of a channel's level. Pale cloth so keeps its colour
 * in the shade, where it would otherwise look sooty.
 */
export const bounceAt = (light: number, grey: number): number => (BOUNCE * light * (1 - light) * grey) / 255 ** 3;

/** A place of the cloth in a standard look, and how far it has turned round the body there. */
export type Node = Point & { turn: number };

/** Folds are lit at this many steps between two nodes, as their creases are far finer than the cloth's outline. */
export const FINENESS = 2;

/** The way that one fine step goes, between the neighbours of the node at `index`. */
const stepAt = (index: number, count: number, nodeAt: (index: number) => Node): Point => {
  const [from, to] = [Math.max(0, index - 1), Math.min(count - 1, index + 1)];
  return scale(subtract(nodeAt(to), nodeAt(from)), 1 / (FINENESS * (to - from)));
};

/** Lights cloth by the way it turns round the body, by the slope of its folds, and by how deep it lies among them. */
export const lightCloth = (nodes: Node[][], heights: Mask, lighting: Lighting): Mask => {
  const brightness = brightnessUnder(lighting);
  const { width, height, data } = heights;
  const [rows, columns] = [nodes.length, nodes[0].length];
  const turns = maskFrom({ width: columns, height: rows }, (_, column, row) => nodes[row][column].turn);
  const spacing = distance(nodes[0][columns >> 1], nodes[rows - 1][columns >> 1]) / height;
  const around = blur(heights, FURROW.width / Math.max(0.5, spacing)).data;
  const light = createMask(heights);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const right = stepAt(column, columns, (at) => nodes[row][at]);
      const down = stepAt(row, rows, (at) => nodes[at][column]);
      const area = right.x * down.y - right.y * down.x || 1;
      const sideways = direction({ x: 0, y: 0 }, right);
      for (let y = row * FINENESS; y < Math.min(height, (row + 1) * FINENESS); y++) {
        for (let x = column * FINENESS; x < Math.min(width, (column + 1) * FINENESS); x++) {
          const at = y * width + x;
          const inner = clamp(y, 1, height - 2) * width + clamp(x, 1, width - 2);
          const riseAcross = (data[inner + 1] - data[inner - 1]) / 2;
          const riseDown = (data[inner + width] - data[inner - width]) / 2;
          const turn = sampleMask(turns, x / FINENESS + 0.5, y / FINENESS + 0.5);
          const normalX = turn * sideways.x - clamp((riseAcross * down.y - riseDown * right.y) / area, -1.2, 1.2);
          const normalY = turn * sideways.y - clamp((riseDown * right.x - riseAcross * down.x) / area, -1.2, 1.2);
          const normalZ = Math.sqrt(Math.max(0.04, 1 - turn * turn));
          const length = Math.sqrt(normalX * normalX + normalY * normalY + normalZ * normalZ);
          const lit = brightness(normalX / length, normalY / length, normalZ / length);
          light.data[at] =
            (1 + WEAVE * speckle(x, y)) *
            Math.min(lit, lerp(1, lit, MATT)) *
            clamp(1 - FURROW.darkening * (around[at] - data[at]), 0.7, 1.03);
        }
      }
    }
  }
  return light;
};
