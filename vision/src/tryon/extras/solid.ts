import { pathLength } from "../../geometry/path";
import type { Point } from "../../geometry/point";
import { evenly, lerp } from "../../geometry/scalar";
import type { Patch } from "../../geometry/strip";
import type { Rgb } from "../../image/raster";
import type { Layer } from "../draw/layer";
import { drawMesh } from "../draw/mesh";
import type { Field, Texture } from "../draw/panel";
import type { Scene } from "../scene";

/** In the pixels of a standard look. `z` grows toward the camera. */
export type Place = Point & { z: number };

/** The side of a rounded form that faces the camera. Later rows are drawn over earlier ones. */
export type Solid = {
  surface: (u: number, v: number) => Place;
  texture: Texture;
  /** Where in the texture each place is. One of a single colour needs none. */
  source?: Patch;
  /** In grey levels: its highlight, from none on felt to about 70 on polished leather. */
  gloss?: number;
  /** How far the form's own turning shades it: less than 1 where its texture is shaded already. */
  modelling?: Field;
  exposure?: Field;
  opacity?: Field;
};

/** In the picture's pixels: close enough for the edge of a strap. */
const VERTEX_SPACING = 2;
/** The share of the light that reaches a surface turned away from it, in soft light and in hard. */
const AMBIENT = { soft: 0.52, hard: 0.4 };
/** A surface that faces the light is this much brighter than its photo. */
const FULL_LIGHT = 1.1;
/** The higher, the smaller a highlight. */
const POLISH = 14;

export const plain = (colour: Rgb): Texture => ({
  raster: { width: 2, height: 2, data: new Uint8ClampedArray(16).map((_, at) => colour[at % 4] ?? 255) },
  density: 1,
});

const unitOf = (x: number, y: number, z: number): Place => {
  const length = Math.hypot(x, y, z) || 1;
  return { x: x / length, y: y / length, z: z / length };
};

const facing = (a: Place, b: Place): number => Math.max(0, a.x * b.x + a.y * b.y + a.z * b.z);

/** The outward normal between four neighbours, of a surface that runs from left to right and from top to bottom. */
const normalOf = (left: Place, right: Place, above: Place, below: Place): Place => {
  const [ax, ay, az] = [right.x - left.x, right.y - left.y, right.z - left.z];
  const [dx, dy, dz] = [below.x - above.x, below.y - above.y, below.z - above.z];
  return unitOf(ay * dz - az * dy, az * dx - ax * dz, ax * dy - ay * dx);
};

export const drawSolid = (solid: Solid, scene: Scene): Layer => {
  const { surface, texture, source, gloss = 0, modelling, exposure, opacity } = solid;
  const { zoom, lighting } = scene;
  const countAlong = (line: (t: number, other: number) => Point): number =>
    2 +
    Math.ceil(
      (zoom * Math.max(...evenly(3, (other) => pathLength(evenly(9, (t) => line(t, other)))))) / VERTEX_SPACING,
    );
  const [columns, rows] = [countAlong(surface), countAlong((v, u) => surface(u, v))];
  const places = evenly(rows, (v) => evenly(columns, (u) => surface(u, v)));
  const toLight = unitOf(0.6 * lighting.side, -0.6, 0.8);
  const halfway = unitOf(toLight.x, toLight.y, toLight.z + 0.6);
  const ambient = lerp(AMBIENT.soft, AMBIENT.hard, lighting.hardness);
  const mesh = evenly(rows, (v, row) =>
    evenly(columns, (u, column) => {
      const place = places[row][column];
      const beside = (right: number, down: number): Place => places[row + down]?.[column + right] ?? place;
      const normal = normalOf(beside(-1, 0), beside(1, 0), beside(0, -1), beside(0, 1));
      const light = lerp(ambient, FULL_LIGHT, facing(normal, toLight));
      const { x, y } = source?.(u, v) ?? { x: 1, y: 1 };
      return {
        x: place.x * zoom,
        y: place.y * zoom,
        textureX: x * texture.density,
        textureY: y * texture.density,
        light: lerp(1, light, modelling?.(u, v) ?? 1) * (exposure?.(u, v) ?? 1),
        sheen: gloss * facing(normal, halfway) ** POLISH,
        opacity: opacity?.(u, v) ?? 1,
      };
    }),
  );
  return drawMesh(mesh, texture.raster, scene.photo);
};
