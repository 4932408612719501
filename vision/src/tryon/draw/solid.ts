import { scaleBox, scaleSize } from "../../geometry/box";
import { pathLength } from "../../geometry/path";
import type { Point } from "../../geometry/point";
import { clamp, evenly, lerp, smoothStep } from "../../geometry/scalar";
import type { Patch } from "../../geometry/strip";
import { plainRaster } from "../../image/colour";
import type { Rgb } from "../../image/raster";
import type { Scene } from "../scene";
import { develop } from "./develop";
import { createLayer, type Layer, mergeLayers } from "./layer";
import { drawMesh, type Mesh } from "./mesh";
import type { Field, Texture } from "./panel";
import { brightnessUnder, MID_GREY, sheenAt } from "./shading";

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

/** In a standard look's pixels: close enough for the edge of a strap. */
const VERTEX_SPACING = 3;
/** The share of each pixel that is spread to its neighbour, by the width of the photo's edges. */
const SPILL = { shares: [0.1, 0.36], widths: [1.4, 2.4] } as const;
/** The higher, the smaller a highlight. */
const POLISH = 14;

export const plain = (colour: Rgb): Texture => ({
  raster: plainRaster(colour, { width: 2, height: 2 }),
  density: 1,
});

const normalised = (x: number, y: number, z: number): Place => {
  const length = Math.sqrt(x * x + y * y + z * z) || 1;
  return { x: x / length, y: y / length, z: z / length };
};

const facing = (a: Place, b: Place): number => Math.max(0, a.x * b.x + a.y * b.y + a.z * b.z);

const stepBetween = (from: Place, to: Place): Place => ({ x: to.x - from.x, y: to.y - from.y, z: to.z - from.z });

/** The outward normal between four neighbours, of a surface that runs from left to right and from top to bottom. */
const normalOf = (left: Place, right: Place, above: Place, below: Place): Place => {
  const [a, d] = [stepBetween(left, right), stepBetween(above, below)];
  return normalised(a.y * d.z - a.z * d.y, a.z * d.x - a.x * d.z, a.x * d.y - a.y * d.x);
};

/** At twice the size of the picture. */
const meshOf = (solid: Solid, { zoom, lighting }: Scene): Mesh => {
  const { surface, texture, source, gloss = 0, modelling, exposure, opacity } = solid;
  const countAlong = (line: (t: number, other: number) => Point): number =>
    2 +
    Math.ceil(
      (Math.sqrt(zoom) * Math.max(...evenly(3, (other) => pathLength(evenly(9, (t) => line(t, other)))))) /
        VERTEX_SPACING,
    );
  const [columns, rows] = [countAlong(surface), countAlong((v, u) => surface(u, v))];
  const places = evenly(rows, (v) => evenly(columns, (u) => surface(u, v)));
  const toLight = normalised(0.6 * lighting.side, -0.6, 0.8);
  const halfway = normalised(toLight.x, toLight.y, toLight.z + 0.6);
  const brightness = brightnessUnder(lighting);
  return evenly(rows, (v, row) =>
    evenly(columns, (u, column) => {
      const place = places[row][column];
      const normal = normalOf(
        places[row][column - 1] ?? place,
        places[row][column + 1] ?? place,
        places[row - 1]?.[column] ?? place,
        places[row + 1]?.[column] ?? place,
      );
      const [lit, depth] = [brightness(normal.x, normal.y, normal.z), modelling?.(u, v) ?? 1];
      const exposed = exposure?.(u, v) ?? 1;
      const sheen = depth * sheenAt(lit * exposed);
      const { x, y } = source?.(u, v) ?? { x: 1, y: 1 };
      return {
        x: place.x * zoom * 2,
        y: place.y * zoom * 2,
        textureX: x * texture.density,
        textureY: y * texture.density,
        column,
        row,
        light: lerp(1, lit, depth) * exposed - sheen / MID_GREY,
        sheen: sheen + gloss * facing(normal, halfway) ** POLISH,
        opacity: opacity?.(u, v) ?? 1,
      };
    }),
  );
};

/** As soft as the photo, since a piece that is crisper than the face beside it looks stuck on. */
const halve = (layer: Layer, { photo, softness }: Scene): Layer => {
  const { left, top, width, height, data } = layer;
  const half = createLayer(scaleBox(layer, 0.5), photo);
  const spill = lerp(...SPILL.shares, smoothStep(...SPILL.widths, softness));
  const shares = [(1 - spill) ** 2, spill * (1 - spill), spill * (1 - spill), spill ** 2];
  const sums = new Float32Array(half.data.length);
  for (let y = top, from = 0; y < top + height; y++) {
    for (let x = left; x < left + width; x++, from += 4) {
      for (let corner = 0; data[from + 3] && corner < 4; corner++) {
        const column = clamp((x >> 1) + (corner & 1) * (x & 1 || -1) - half.left, 0, half.width - 1);
        const row = clamp((y >> 1) + (corner >> 1) * (y & 1 || -1) - half.top, 0, half.height - 1);
        const [to, alpha] = [(row * half.width + column) * 4, data[from + 3] * shares[corner]];
        for (let channel = 0; channel < 3; channel++) sums[to + channel] += data[from + channel] * alpha;
        sums[to + 3] += alpha;
      }
    }
  }
  const means = half.data;
  for (let at = 0; at < sums.length; at += 4) {
    means[at + 3] = sums[at + 3] / 4;
    for (let channel = at; sums[at + 3] && channel < at + 3; channel++) means[channel] = sums[channel] / sums[at + 3];
  }
  return half;
};

/** From back to front. An outline lies where a form turns away, not at its mesh's edge, so it is drawn large to be smooth. */
export const drawSolids = (solids: Solid[], scene: Scene): Layer => {
  const large = solids.map((solid) => drawMesh(meshOf(solid, scene), solid.texture.raster, scaleSize(scene.photo, 2)));
  return halve(mergeLayers(large), scene);
};

export const paintSolids = (solids: Solid[], scene: Scene): Layer => develop(drawSolids(solids, scene), scene);
