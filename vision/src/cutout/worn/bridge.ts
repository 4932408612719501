import { march } from "../../geometry/path";
import { across, direction, dot, type Point, scale, step } from "../../geometry/point";
import { evenly, offCentre } from "../../geometry/scalar";
import { within, without } from "../../image/area";
import { blur } from "../../image/blur";
import { grow, shrink } from "../../image/distance";
import { createMask, isInside, type Mask, sampleMask } from "../../image/mask";
import { pointsIn } from "../../image/shapes";

/** In pixels: cloth this near to something touches it. */
export const TOUCH = 3;
/** In radians: two edges face each other when a line leaves one and meets the other within this of squarely. */
const FACING = 0.6;
const TURNS = evenly(9, (t) => FACING * offCentre(t));

export const contactOf = (cloth: Mask, cover: Mask): Mask => within(grow(without(cover, cloth), TOUCH), cloth);

/** Which way the cloth's edge faces at a point. */
export const facingOf = (cloth: Mask): ((point: Point) => Point) => {
  const soft = blur(cloth, 2);
  return ({ x, y }) =>
    direction(
      { x: sampleMask(soft, x + 1, y), y: sampleMask(soft, x, y + 1) },
      { x: sampleMask(soft, x - 1, y), y: sampleMask(soft, x, y - 1) },
    );
};

/**
 * The cover between edges of cloth that face each other, as they do across a belt, a necklace or a forearm. They lie at
 * most `widest` pixels apart, along a line that leans by at most `mostLean`, from 0 for upright to 1 for level.
 */
export const bridged = (cloth: Mask, cover: Mask, widest: number, mostLean: number): Mask => {
  const [facing, isCloth, isCovered] = [facingOf(cloth), isInside(cloth), isInside(grow(cover, TOUCH - 1))];
  const crossing = (from: Point, way: Point): Point[] => {
    const path = [from, step(from, way, 1)];
    let end = step(from, way, 2);
    for (; !isCloth(end.x, end.y); end = step(end, way, 1)) {
      if (path.push(end) > widest || !isCovered(end.x, end.y)) return [];
    }
    if (-dot(facing(end), way) < Math.cos(FACING)) return [];
    // A line that runs along an arm would lengthen the sleeve that it comes out of.
    const middle = path[path.length >> 1];
    const [left, right] = [-1, 1].map((sign) => march(middle, scale(across(way), sign), path.length, isCovered));
    return left + right < path.length ? [] : path;
  };

  const bridges = createMask(cloth);
  for (const from of pointsIn(without(contactOf(cloth, cover), shrink(cloth, 1)))) {
    const outward = Math.atan2(facing(from).y, facing(from).x);
    const ways = TURNS.map((turn) => ({ x: Math.cos(outward + turn), y: Math.sin(outward + turn) }));
    for (const { x, y } of ways.flatMap((way) => (Math.abs(way.x) <= mostLean ? crossing(from, way) : []))) {
      bridges.data[Math.floor(y) * cloth.width + Math.floor(x)] = 1;
    }
  }
  return shrink(grow(bridges, 2), 1);
};
