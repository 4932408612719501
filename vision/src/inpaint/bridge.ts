import { lerp, median } from "../geometry/scalar";
import type { Level } from "./pyramid";

/** An edge is carried across a gap if it runs straight for about this many pixels before it. */
const RUN_UP = 5;
/** A carried edge of this many levels lets half as much colour through as open ground. */
const BARRIER = 10;
const SWEEPS = 120;
const OVER_RELAXATION = 1.8;

/** For each pixel, the expected change of colour to its next neighbour, and how freely colour flows between them. */
type Edges = { toNeighbour: number; change: Float32Array; flow: Float32Array };

/** Parallel lines of pixels: rows or columns. */
type Lines = { count: number; length: number; along: number; toNeighbour: number };

/** Carries the edges that lie between neighbouring lines along those lines, through the gaps. */
const carryEdges = ({ data, unknown }: Level, { count, length, along, toNeighbour }: Lines): Edges => {
  const change = new Float32Array(data.length);
  for (let first = 0; first < (count - 1) * toNeighbour; first += toNeighbour) {
    const isHidden = (place: number): boolean =>
      unknown[first + place * along] + unknown[first + place * along + toNeighbour] > 0;
    const changeOver = (start: number, way: number, channel: number): number | null => {
      const seen = [];
      for (let place = start; seen.length < RUN_UP && place >= 0 && place < length && !isHidden(place); place += way) {
        const at = 4 * (first + place * along) + channel;
        seen.push(data[at + 4 * toNeighbour] - data[at]);
      }
      return seen.length > 0 ? (median(seen) * seen.length) / RUN_UP : null;
    };
    for (let start = 0, end = 0; start < length; start = ++end) {
      while (end < length && isHidden(end)) end++;
      for (let channel = 0; channel < 4 && end > start; channel++) {
        const [before, after] = [changeOver(start - 1, -1, channel), changeOver(end, 1, channel)];
        for (let place = start; place < end; place++) {
          const share = (place - start + 0.5) / (end - start);
          change[4 * (first + place * along) + channel] = lerp(before ?? after ?? 0, after ?? before ?? 0, share);
        }
      }
    }
  }
  const flow = Float32Array.from(unknown, (_, index) => {
    const strength = Math.hypot(change[index * 4], change[index * 4 + 1], change[index * 4 + 2]);
    return 1 / (1 + (strength / BARRIER) ** 2);
  });
  return { toNeighbour, change, flow };
};

/**
 * A first guess for a small level. Level and upright edges, such as a kerb or a door frame, are continued behind the
 * person, and colour then seeps in from all sides without crossing them.
 */
export const bridgeGaps = (level: Level): void => {
  const { width, height, unknown } = level;
  const upright = carryEdges(level, { count: width, length: height, along: width, toNeighbour: 1 });
  const flat = carryEdges(level, { count: height, length: width, along: 1, toNeighbour: width });
  const colours = Float32Array.from(level.data, (value, at) => (unknown[at >> 2] ? 128 : value));
  const wanted = new Float32Array(4);
  const pull = ({ toNeighbour, change, flow }: Edges, index: number, way: number): number => {
    const neighbour = index + way * toNeighbour;
    const edge = Math.min(index, neighbour);
    for (let channel = 0; channel < 4; channel++) {
      wanted[channel] += flow[edge] * (colours[neighbour * 4 + channel] - way * change[edge * 4 + channel]);
    }
    return flow[edge];
  };

  for (let sweep = 0; sweep < SWEEPS; sweep++) {
    for (let index = 0; index < unknown.length; index++) {
      if (!unknown[index]) continue;
      let total = 0;
      if (index % width > 0) total += pull(upright, index, -1);
      if (index % width < width - 1) total += pull(upright, index, 1);
      if (index >= width) total += pull(flat, index, -1);
      if (index < unknown.length - width) total += pull(flat, index, 1);
      for (let channel = 0, at = index * 4; channel < 4; channel++, at++) {
        colours[at] += OVER_RELAXATION * (wanted[channel] / total - colours[at]);
        wanted[channel] = 0;
      }
    }
  }
  level.data.set(colours);
};
