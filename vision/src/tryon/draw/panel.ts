import { pathLength } from "../../geometry/path";
import { across, direction, distance, dot, type Point } from "../../geometry/point";
import { evenly } from "../../geometry/scalar";
import type { Patch } from "../../geometry/strip";
import type { Raster } from "../../image/raster";
import type { Scene } from "../scene";
import type { Layer } from "./layer";
import { drawMesh, type Mesh } from "./mesh";
import { shadingUnder } from "./shading";

/** A number at each place of a patch. */
export type Field = (u: number, v: number) => number;

/** A picture, and how many of its pixels there are to each unit of a panel's `source`. */
export type Texture = { raster: Raster; density: number };

/** A piece of a texture laid on the figure. `target` and heights are in the pixels of a standard look. */
export type Panel = {
  source: Patch;
  target: Patch;
  /** How far the surface faces its left (-1) or right (1) edge. Without it, the texture keeps its own light. */
  turn?: Field;
  /** The height of folds and swells toward the camera. */
  relief?: Field;
  /** The share of the light that reaches it. */
  exposure?: Field;
  opacity?: Field;
};

/** In a standard look's pixels: close enough that a fold's shading shows no facets. */
const VERTEX_SPACING = { shaded: 3, plain: 4.5 };
/** The camera looks slightly down on folds, so what stands out also sits lower, and stripes bend with it. */
const RELIEF_DROP = 0.45;

type Node = Point & { u: number; v: number; height: number; turn: number; exposure: number };

const vertexCount = (line: (t: number) => Point, spacing: number): number =>
  Math.ceil(pathLength(evenly(9, line)) / spacing) + 2;

const nodesAcross = (
  { target, relief, turn: turnAt, exposure: exposureAt }: Panel,
  v: number,
): ((u: number) => Node) => {
  const sideways = direction(target(0, v), target(1, v));
  return (u) => {
    const { x, y } = target(u, v);
    const height = relief?.(u, v) ?? 0;
    const turn = turnAt?.(u, v) ?? 0;
    // At the edges a fold stands out sideways, which is what breaks up the outline.
    return {
      x: x + sideways.x * turn * height,
      y: y + (sideways.y * turn + RELIEF_DROP) * height,
      u,
      v,
      height,
      turn,
      exposure: exposureAt?.(u, v) ?? 1,
    };
  };
};

/** Where a panel's cloth lands once its folds have moved it. */
export const foldedTarget =
  (panel: Panel): Patch =>
  (u, v) =>
    nodesAcross(panel, v)(u);

const layNodes = (panel: Panel, zoom: number): Node[][] => {
  const spacing = VERTEX_SPACING[panel.turn || panel.exposure ? "shaded" : "plain"] / Math.sqrt(zoom);
  const columns = Math.max(...evenly(4, (v) => vertexCount((u) => panel.target(u, v), spacing)));
  const rows = Math.max(...evenly(2, (u) => vertexCount((v) => panel.target(u, v), spacing)));
  return evenly(rows, (v) => evenly(columns, nodesAcross(panel, v)));
};

export const drawPanel = (panel: Panel, { raster, density }: Texture, scene: Scene): Layer => {
  const { zoom, softness } = scene;
  const nodes = layNodes(panel, zoom);
  const shade = shadingUnder(scene.lighting);
  const [firstRow, lastRow] = [nodes[0], nodes[nodes.length - 1]];
  const mesh: Mesh = nodes.map((row, rowIndex) =>
    row.map((node, column) => {
      const { u, v } = node;
      const [left, right] = [row[column - 1] ?? node, row[column + 1] ?? node];
      const [above, below] = [nodes[rowIndex - 1]?.[column] ?? node, nodes[rowIndex + 1]?.[column] ?? node];
      const { light, sheen } = panel.turn ? shade(node, left, right, above, below) : { light: node.exposure, sheen: 0 };
      // Where rows meet an edge at a slant, it is nearer than the way along them.
      const squareness = Math.abs(dot(direction(left, right), across(direction(above, below))));
      const toEdge =
        Math.max(0.4, squareness) *
        Math.min(
          distance(node, row[u < 0.5 ? 0 : row.length - 1]),
          distance(node, (v < 0.5 ? firstRow : lastRow)[column]),
        );
      const opacity = panel.opacity?.(u, v) ?? 1;
      const source = panel.source(u, v);
      return {
        x: node.x * zoom,
        y: node.y * zoom,
        textureX: source.x * density,
        textureY: source.y * density,
        light,
        sheen,
        opacity: opacity === 1 ? toEdge / softness : Math.min(opacity, toEdge / softness),
      };
    }),
  );
  return drawMesh(mesh, raster, scene.photo);
};
