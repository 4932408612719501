import { across, bothSides, direction, distance, dot, outward, type Point, subtract } from "../../geometry/point";
import { clamp } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { chinOf, type Figure } from "./figure";

/** In units: the least that a jaw reaches to either side of the chin, and how far below the ear it ends. */
const [LEAST_REACH, EAR_LOBE] = [0.15, 0.055];

/** How many units a point lies below the line of the jaw, which rises from the chin to each ear lobe. */
export const belowJawOf = ({ pose, unit }: Pick<Figure, "pose" | "unit">): ((point: Point) => number) => {
  const [eyes, chin] = [middleOf(pose.eye), chinOf(pose)];
  const [down, length] = [direction(eyes, chin), distance(eyes, chin)];
  const lobes = bothSides((side) => {
    const ear = subtract(pose.ear[side], chin);
    return {
      reach: Math.max(LEAST_REACH * unit, outward(side) * dot(ear, across(down))),
      rise: clamp(-dot(ear, down) - EAR_LOBE * unit, 0.3 * length, 0.6 * length),
    };
  });
  return (point) => {
    const offset = subtract(point, chin);
    const aside = dot(offset, across(down));
    const { reach, rise } = lobes[aside < 0 ? "left" : "right"];
    return (dot(offset, down) + rise * Math.min(1, (aside / reach) ** 2)) / unit;
  };
};
