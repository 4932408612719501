import { distance, type Point } from "./point";

export type Pin = { from: Point; to: Point };

/** Lets pins that nearly coincide disagree without tearing the sheet. */
const SLACK = 1e-4;

const bend = (gap: number): number => (gap > 0 ? gap * gap * Math.log(gap) : 0);

/** Gauss-Jordan elimination, in place, on rows that end in their right-hand sides. */
const eliminate = (rows: number[][]): void => {
  for (let column = 0; column < rows.length; column++) {
    let best = column;
    for (let at = column; at < rows.length; at++)
      if (Math.abs(rows[at][column]) > Math.abs(rows[best][column])) best = at;
    const pivot = rows[best].map((value) => value / rows[best][column]);
    rows[best] = rows[column];
    rows[column] = pivot;
    for (const row of rows) {
      const factor = row === pivot ? 0 : row[column];
      for (let at = column; at < row.length; at++) row[at] -= factor * pivot[at];
    }
  }
};

/** The least bent mapping of the plane that takes each pin where it asks (a thin-plate spline). */
export const warpThrough = (pins: readonly Pin[]): ((point: Point) => Point) => {
  const size = Math.max(...pins.map(({ from }) => distance(from, pins[0].from)));
  const flatTerms = ({ x, y }: Point): number[] => [1, x / size, y / size];
  const termsAt = (point: Point): number[] => [
    ...pins.map(({ from }) => bend(distance(from, point) / size)),
    ...flatTerms(point),
  ];
  const rows = [
    ...pins.map(({ from, to }, index) => [...termsAt(from).with(index, SLACK), to.x, to.y]),
    ...[0, 1, 2].map((term) => [...pins.map(({ from }) => flatTerms(from)[term]), 0, 0, 0, 0, 0]),
  ];
  eliminate(rows);
  const weights = rows.map((row) => ({ x: row[rows.length], y: row[rows.length + 1] }));
  return (point) => {
    const [warped, flat] = [{ x: 0, y: 0 }, flatTerms(point)];
    for (let index = 0; index < weights.length; index++) {
      const term = index < pins.length ? bend(distance(pins[index].from, point) / size) : flat[index - pins.length];
      warped.x += term * weights[index].x;
      warped.y += term * weights[index].y;
    }
    return warped;
  };
};
