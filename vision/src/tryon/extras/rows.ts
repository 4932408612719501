import { clipBox } from "../../geometry/box";
import { type Area, boxOf } from "../../image/area";

/** Keeps the work of `where` to the rows of an area between two heights. */
export const rowsOf = (area: Area, from: number, to = area.height): Area => ({
  ...area,
  box: clipBox({ ...boxOf(area), top: from, height: to - from }, area),
});
