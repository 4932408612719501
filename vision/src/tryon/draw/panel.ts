import { byRow } from "../../geometry/byRow";
import { pathLength } from "../../geometry/path";
import { across, direction, distance, dot, type Point } from "../../geometry/point";
import { evenly, lerp } from "../../geometry/scalar";
import type { Patch } from "../../geometry/strip";
import { createMask, type Mask, maskFrom, rowOf } from "../../image/mask";
import type { Raster } from "../../image/raster";
import type { Scene } from "../scene";
import type { Layer } from "./layer";
import { drawMesh, type Mesh } from "./mesh";
import { FINENESS, lightCloth, type Node } from "./shading";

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

/** In a standard look's pixels: close enough that a hem or a thin strap shows no facets. */
const VERTEX_SPACING = { shaded: 4, plain: 4.5 };
/** The camera looks slightly down on folds, so what stands out also sits lower, and stripes bend with it. */
const RELIEF_DROP = 0.45;

const vertexCount = (line: (t: number) => Point, spacing: number): number =>
  Math.ceil(pathLength(evenly(9, line)) / spacing) + 2;

/** A fold at the `edge` stands out sideways, which breaks up the outline. A furrow there could open a seam. */
const raised = ({ x, y, turn }: Node, sideways: Point, height: number, edge: number): Point => {
  const aside = turn * Math.max(0.7 * edge, 0.4 * edge);
  return { x: x + sideways.x * aside, y: y + sideways.y * aside + RELIEF_DROP * lerp(height, edge, turn ** 4) };
};

const nodeAt = ({ target, turn }: Panel, u: number, v: number): Node => {
  const { x, y } = target(u, v);
  return { x, y, turn: turn?.(u, v) ?? 0 };
};

/** Where a panel's cloth lands once its folds have moved it. */
export const foldedTarget = (panel: Panel): Patch =>
  byRow((v) => {
    const { target, relief = () => 0 } = panel;
    const [sideways, left, right] = [direction(target(0, v), target(1, v)), relief(0, v), relief(1, v)];
    return (u) => raised(nodeAt(panel, u, v), sideways, relief(u, v), lerp(left, right, u));
  });

const layNodes = (panel: Panel, zoom: number): Node[][] => {
  const spacing = VERTEX_SPACING[panel.turn || panel.exposure ? "shaded" : "plain"] / Math.sqrt(zoom);
  const columns = Math.max(...evenly(4, (v) => vertexCount((u) => panel.target(u, v), spacing)));
  const rows = Math.max(...evenly(2, (u) => vertexCount((v) => panel.target(u, v), spacing)));
  return evenly(rows, (v) => evenly(columns, (u) => nodeAt(panel, u, v)));
};

const fineHeights = ({ relief }: Panel, nodes: Node[][]): Mask => {
  const [across, down] = [nodes[0].length, nodes.length].map((count) => FINENESS * (count - 1));
  const size = { width: across + 1, height: down + 1 };
  return relief ? maskFrom(size, (_, x, y) => relief(x / across, y / down)) : createMask(size);
};

type Covering = Pick<Panel, "source" | "exposure" | "opacity"> &
  Pick<Texture, "density"> &
  Pick<Scene, "zoom" | "softness">;

const meshOf = (nodes: Node[][], heights: Mask, covering: Covering): Mesh => {
  const { density, zoom, softness } = covering;
  const [firstRow, lastRow] = [nodes[0], nodes[nodes.length - 1]];
  const mesh: Mesh = nodes.map(() => []);
  for (let row = 0; row < nodes.length; row++) {
    const [line, v, lifts] = [nodes[row], row / (nodes.length - 1), rowOf(heights, FINENESS * row)];
    const sideways = direction(line[0], line[line.length - 1]);
    for (let column = 0; column < line.length; column++) {
      const node = line[column];
      const u = column / (line.length - 1);
      const alongRow = direction(line[column - 1] ?? node, line[column + 1] ?? node);
      const alongColumn = direction(nodes[row - 1]?.[column] ?? node, nodes[row + 1]?.[column] ?? node);
      // Where rows meet an edge at a slant, it is nearer than the way along them.
      const squareness = Math.abs(dot(alongRow, across(alongColumn)));
      const toEdge =
        Math.max(0.4, squareness) *
        Math.min(
          distance(node, line[u < 0.5 ? 0 : line.length - 1]),
          distance(node, (v < 0.5 ? firstRow : lastRow)[column]),
        );
      const opacity = covering.opacity?.(u, v) ?? 1;
      const source = covering.source(u, v);
      const { x, y } = raised(node, sideways, lifts[FINENESS * column], lerp(lifts[0], lifts[lifts.length - 1], u));
      mesh[row].push({
        x: x * zoom,
        y: y * zoom,
        textureX: source.x * density,
        textureY: source.y * density,
        column,
        row,
        light: covering.exposure?.(u, v) ?? 1,
        sheen: 0,
        opacity: opacity === 1 ? toEdge / softness : Math.min(opacity, toEdge / softness),
      });
    }
  }
  return mesh;
};

export const drawPanel = (panel: Panel, { raster, density }: Texture, scene: Scene): Layer => {
  const { source, exposure, opacity } = panel;
  const nodes = layNodes(panel, scene.zoom);
  const heights = fineHeights(panel, nodes);
  const mesh = meshOf(nodes, heights, {
    source,
    exposure,
    opacity,
    density,
    zoom: scene.zoom,
    softness: scene.softness,
  });
  return drawMesh(mesh, raster, scene.photo, panel.turn && lightCloth(nodes, heights, scene.lighting));
};
