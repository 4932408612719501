import { lerp, mean } from "./scalar";

/** In pixels, with y growing downward. The centre of the first pixel is (0.5, 0.5). */
export type Point = { x: number; y: number };

export const DOWN: Point = { x: 0, y: 1 };
export const UP: Point = { x: 0, y: -1 };

/** Whether a shape covers a point. */
export type Covers = (x: number, y: number) => boolean;

/** Left and right as seen in the picture, not as the wearer has them. */
export type Sides<T> = { left: T; right: T };
export type Side = keyof Sides<unknown>;
export const SIDES = ["left", "right"] as const;

export const bothSides = <T>(make: (side: Side) => T): Sides<T> => ({ left: make("left"), right: make("right") });
export const otherSide = (side: Side): Side => (side === "left" ? "right" : "left");
/** The sign of x when moving from the middle toward that side. */
export const outward = (side: Side): number => (side === "left" ? -1 : 1);

export const add = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });
export const subtract = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const scale = (a: Point, factor: number): Point => ({ x: a.x * factor, y: a.y * factor });
export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
export const distance = (a: Point, b: Point): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
export const between = (a: Point, b: Point, t = 0.5): Point => ({ x: lerp(a.x, b.x, t), y: lerp(a.y, b.y, t) });
export const direction = (from: Point, to: Point): Point => {
  const length = distance(from, to) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
};
export const step = (from: Point, along: Point, length: number): Point => ({
  x: from.x + along.x * length,
  y: from.y + along.y * length,
});
/** For a direction that points down the picture, the one that points right. */
export const across = (along: Point): Point => ({ x: along.y, y: -along.x });

export const centreOf = (points: Point[]): Point => ({
  x: mean(points.map(({ x }) => x)),
  y: mean(points.map(({ y }) => y)),
});
