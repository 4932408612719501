import { lerp, median, smoothStep } from "../geometry/scalar";
import type { Level } from "./pyramid";

/** An edge is carried across a gap if it runs straight for about this many pixels before it. */
const RUN_UP = 5;
/** In pixels: an edge that meets the picture's border fades over this far, or a pillar would run on down the floor. */
const LONE_REACH = 70;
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
          const unconfirmed = before === null ? end - place : after === null ? place - start : 0;
          change[4 * (first + place * along) + channel] =
            smoothStep(LONE_REACH, 0, unconfirmed) * lerp(before ?? after ?? 0, after ?? before ?? 0, share);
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

/** For each pixel of a gap: its four neighbours, each one's share of the pull, and what the carried edges add to that. */
type Pulls = { neighbours: Int32Array; shares: Float32Array; offsets: Float32Array };

const pullsOn = (gaps: Int32Array, level: Level): Pulls => {
  const { width, height } = level;
  const upright = carryEdges(level, { count: width, length: height, along: width, toNeighbour: 1 });
  const flat = carryEdges(level, { count: height, length: width, along: 1, toNeighbour: width });
  const neighbours = new Int32Array(4 * gaps.length);
  const [shares, offsets] = [new Float32Array(neighbours.length), new Float32Array(neighbours.length)];
  gaps.forEach((index, gap) => {
    const isOpen = [index % width > 0, index % width < width - 1, index >= width, index < (height - 1) * width];
    let total = 0;
    for (let side = 0; side < 4; side++) {
      if (!isOpen[side]) continue;
      const { toNeighbour, change, flow } = side < 2 ? upright : flat;
      const way = side % 2 ? 1 : -1;
      neighbours[gap * 4 + side] = index + way * toNeighbour;
      const edge = Math.min(index, index + way * toNeighbour);
      shares[gap * 4 + side] = flow[edge];
      total += flow[edge];
      for (let channel = 0; channel < 4; channel++) {
        offsets[gap * 4 + channel] -= way * flow[edge] * change[edge * 4 + channel];
      }
    }
    for (let at = gap * 4; at < gap * 4 + 4; at++) {
      shares[at] /= total;
      offsets[at] /= total;
    }
  });
  return { neighbours, shares, offsets };
};

/**
 * A first guess for a small level. Level and upright edges, such as a kerb or a door frame, are continued behind the
 * person, and colour then seeps in from all sides without crossing them.
 */
export const bridgeGaps = (level: Level): void => {
  const { data, unknown } = level;
  const gaps = Int32Array.from(unknown.keys()).filter((index) => unknown[index]);
  const { neighbours, shares, offsets } = pullsOn(gaps, level);
  for (let channel = 0; channel < 4; channel++) {
    const levels = new Float32Array(unknown).map((isGap, index) => (isGap ? 128 : data[index * 4 + channel]));
    for (let sweep = 0; sweep < SWEEPS; sweep++) {
      for (let gap = 0; gap < gaps.length; gap++) {
        let wanted = offsets[gap * 4 + channel];
        for (let at = gap * 4; at < gap * 4 + 4; at++) wanted += shares[at] * levels[neighbours[at]];
        levels[gaps[gap]] += OVER_RELAXATION * (wanted - levels[gaps[gap]]);
      }
    }
    for (const index of gaps) data[index * 4 + channel] = levels[index];
  }
};
