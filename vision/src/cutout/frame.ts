import { type Box, clipBox, lengthOf } from "../geometry/box";
import { boxInMask, boxInPhoto } from "../geometry/frames";
import { boundsOrWhole } from "../image/mask";
import type { Raster } from "../image/raster";
import { fitWithin, type Photo, viewOf } from "./photo";
import { DIFFERENCE } from "./plainBackdrop";
import type { Cut } from "./segment";

/** In pixels: the size at which the surroundings are searched. */
const VIEW_LENGTH = 640;
/** As shares of the subject's length: how far it may have been taken to reach too far, and the room to leave it. */
const MARGIN = { error: 0.04, room: 0.07 };

/** The pixels of a row or a column, as their places in the view's data. */
type Line = number[];

const hasColour = ({ data }: Raster, line: Line, colourAt: number): boolean =>
  line.every((at) =>
    [0, 1, 2].every((channel) => Math.abs(data[at + channel] - data[colourAt + channel]) <= 2 * DIFFERENCE.same),
  );

/** The subject and whoever wears it: they end at the first plain line on each side, and else where the view does. */
export const extentOf = (view: Raster, subject: Box): Box => {
  const [error, room] = [MARGIN.error, MARGIN.room].map((share) => Math.round(share * lengthOf(subject)));
  const endOf = (lineAt: (at: number) => Line, from: number, way: 1 | -1, limit: number): number => {
    // Plain cloth can fill a line too, so the subject has only ended once it has been seen.
    for (let at = from, wasSeen = false; at >= 0 && at < limit; at += way) {
      const line = lineAt(at);
      if (!hasColour(view, line, line[0])) wasSeen = true;
      else if (wasSeen) {
        // The lines just before it are blurred. Past them, a backdrop goes on beside the subject and a page does not.
        const last = at - 3 * way;
        const sides = lineAt(last).filter((_, place) => place === 0 || place === line.length - 1);
        return hasColour(view, sides, line[0]) ? at + way * room : last;
      }
    }
    return way > 0 ? limit : 0;
  };
  const ends = (lineAt: (at: number) => Line, start: number, length: number, limit: number): number[] => {
    const inset = Math.min(error, length >> 2);
    return [endOf(lineAt, start + inset, -1, limit), endOf(lineAt, start + length - inset, 1, limit)];
  };
  const placeOf = (x: number, y: number): number => (y * view.width + x) * 4;
  const row = (y: number): Line => Array.from({ length: subject.width }, (_, x) => placeOf(subject.left + x, y));
  const column = (x: number): Line => Array.from({ length: subject.height }, (_, y) => placeOf(x, subject.top + y));
  const [top, bottom] = ends(row, subject.top, subject.height, view.height);
  const [left, right] = ends(column, subject.left, subject.width, view.width);
  return clipBox({ left, top, width: right - left, height: bottom - top }, view);
};

/** The part of `widest` that is worth a closer look at the cut: without spare backdrop, or the page around a picture. */
export const frameAround = async (photo: Photo, { box, garment }: Cut, widest: Box): Promise<Box> => {
  const frame = clipBox(widest, photo);
  const view = await viewOf(photo, frame, fitWithin(frame, VIEW_LENGTH));
  const subject = boxInMask(boxInPhoto(boundsOrWhole(garment), garment, box), view, frame);
  return clipBox(boxInPhoto(extentOf(view, clipBox(subject, view)), view, frame), photo);
};
