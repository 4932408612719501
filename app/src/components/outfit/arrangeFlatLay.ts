import type { Category, Garment, Kind } from "@penderie/core";
import { fitWithin, type Box, type Size } from "../../utils/geometry";

type Piece = Pick<Garment, "category" | "kind" | "hemLength" | "aspect">;

/** The most room that a piece takes, in heights of a top, so that the pieces keep about their true proportions. */
const ROOM: Record<Category, Size> = {
  head: { width: 0.54, height: 0.42 },
  top: { width: 1.1, height: 1 },
  outer: { width: 1.15, height: 1.1 },
  bottom: { width: 0.88, height: 1.5 },
  dress: { width: 1.15, height: 2 },
  shoes: { width: 0.68, height: 0.56 },
  accessory: { width: 0.46, height: 0.46 },
};
const ROOM_OF_KIND: Partial<Record<Kind, Size>> = {
  bag: { width: 0.6, height: 0.7 },
  backpack: { width: 0.6, height: 0.7 },
  scarf: { width: 0.5, height: 0.8 },
  tie: { width: 0.4, height: 0.8 },
  watch: { width: 0.32, height: 0.36 },
};
const ROOM_OF_LONG_COAT: Size = { width: 1.15, height: 1.6 };
const GAP = 0.07;
const HEAD_TO_TOE: Category[] = ["outer", "head", "dress", "top", "bottom", "accessory", "shoes"];

export const isBodyPiece = ({ category }: Piece): boolean => ["top", "bottom", "dress"].includes(category);

const roomFor = ({ category, kind, hemLength }: Piece): Size =>
  category === "outer" && hemLength !== "waist" && hemLength !== "hip"
    ? ROOM_OF_LONG_COAT
    : (ROOM_OF_KIND[kind] ?? ROOM[category]);

type Sized<Laid> = Size & { piece: Laid };
type Line<Laid> = Size & { items: Sized<Laid>[] };

const span = (lengths: number[]) =>
  Math.max(
    0,
    lengths.reduce((sum, length) => sum + length + GAP, -GAP),
  );
const widthsOf = (sizes: Size[]) => sizes.map(({ width }) => width);
const heightsOf = (sizes: Size[]) => sizes.map(({ height }) => height);

/** Stacks the items, side by side wherever they fit in the width. */
const stack = <Laid>(items: Sized<Laid>[], maxWidth: number): Size & { lines: Line<Laid>[] } => {
  const groups: Sized<Laid>[][] = [];
  for (const item of items) {
    const last = groups.at(-1);
    if (last && span(widthsOf([...last, item])) <= maxWidth) last.push(item);
    else groups.push([item]);
  }
  const lines = groups.map((group) => ({
    items: group,
    width: span(widthsOf(group)),
    height: Math.max(...heightsOf(group)),
  }));
  return { lines, width: Math.max(0, ...widthsOf(lines)), height: span(heightsOf(lines)) };
};

/** Widths to try for the column of small things. The one that lets the outfit be drawn largest wins. */
const SIDE_WIDTHS = [0, 1.3, 1.8];

/** Lays an outfit out as on a bed: the top above the bottom, and the rest in a column beside them. */
export const arrangeFlatLay = <Laid extends Piece>(
  pieces: readonly Laid[],
  frame: Size,
): { piece: Laid; box: Box }[] => {
  const sized = [...pieces]
    .sort((a, b) => HEAD_TO_TOE.indexOf(a.category) - HEAD_TO_TOE.indexOf(b.category))
    .map((piece) => ({ piece, ...fitWithin(piece.aspect, roomFor(piece)) }));
  const isBody = ({ piece }: Sized<Laid>) => isBodyPiece(piece);

  const { columns, width, height, scale } = SIDE_WIDTHS.map((sideWidth) => {
    const side = stack(
      sized.filter((item) => !isBody(item)),
      sideWidth,
    );
    const columns = [side, stack(sized.filter(isBody), 0)].filter(({ lines }) => lines.length > 0);
    const [width, height] = [span(widthsOf(columns)), Math.max(...heightsOf(columns))];
    return { columns, width, height, scale: Math.min(frame.width / width, frame.height / height) };
  }).reduce((best, layout) => (layout.scale > best.scale ? layout : best));

  const laid: { piece: Laid; box: Box }[] = [];
  let columnLeft = (frame.width / scale - width) / 2;
  for (const column of columns) {
    // A top and its bottom stay together; the other column spreads to their height.
    const air = isBody(column.lines[0].items[0]) ? 0 : (height - column.height) / column.lines.length;
    let top = (frame.height / scale - column.height - air * (column.lines.length - 1)) / 2;
    for (const line of column.lines) {
      let left = columnLeft + (column.width - line.width) / 2;
      for (const item of line.items) {
        const itemTop = top + (line.height - item.height) / 2;
        laid.push({
          piece: item.piece,
          box: { left: left * scale, top: itemTop * scale, width: item.width * scale, height: item.height * scale },
        });
        left += item.width + GAP;
      }
      top += line.height + GAP + air;
    }
    columnLeft += column.width + GAP;
  }
  return laid;
};
