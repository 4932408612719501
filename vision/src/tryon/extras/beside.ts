import sharp from "sharp";
import { type Box, padBox, type Size } from "../../geometry/box";
import { middleOf } from "../../geometry/strip";
import { toRaster } from "../../image/raster";
import type { Layer } from "../draw/layer";
import type { Scene } from "../scene";
import type { Extra } from "./extras";

/** Shares of the picture's width. */
const TILE_SIDE = 0.21;
const GAP = 0.025;
/** Shares of a tile's side. */
const CORNER_RADIUS = 0.12;
const STICKER_SIDE = 0.82;
const TILE_COLOUR = "#FCFAF7";
const MOST_IN_ONE_COLUMN = 5;

/** Squares up one edge of the picture from its foot, and up the other edge too when there are many. */
export const layTiles = (count: number, picture: Size, startsLeft: boolean): Box[] => {
  const rows = count > MOST_IN_ONE_COLUMN ? Math.ceil(count / 2) : count;
  const gap = Math.round(GAP * picture.width);
  const side = Math.floor(Math.min(TILE_SIDE * picture.width, (picture.height - gap) / rows - gap));
  return Array.from({ length: count }, (_, at) => ({
    left: at < rows === startsLeft ? gap : picture.width - gap - side,
    top: picture.height - ((at % rows) + 1) * (side + gap),
    width: side,
    height: side,
  }));
};

/** A white card with a soft shadow, which falls in the gap round it. */
const drawTile = async ({ sticker }: Extra, tile: Box, gap: number): Promise<Layer> => {
  const box = padBox(tile, gap >> 1);
  const card = `rect x="${gap >> 1}" y="${gap >> 1}" width="${tile.width}" height="${tile.height}" rx="${CORNER_RADIUS * tile.width}"`;
  const svg = `<svg width="${box.width}" height="${box.height}">
    <filter id="shadow"><feGaussianBlur stdDeviation="${gap / 6}"/><feOffset dy="${gap / 12}"/></filter>
    <${card} opacity="0.3" filter="url(#shadow)"/><${card} fill="${TILE_COLOUR}"/>
  </svg>`;
  const side = Math.round(STICKER_SIDE * tile.width);
  const input = await sharp(sticker).resize(side, side, { fit: "inside" }).png({ compressionLevel: 0 }).toBuffer();
  return { ...box, ...(await toRaster(sharp(Buffer.from(svg)).composite([{ input }]))) };
};

/** Shows the pieces that cannot be worn on cards, on the side where the figure leaves more room. */
export const setBeside = (extras: Extra[], { figure, photo, zoom }: Scene): Promise<Layer[]> => {
  const tiles = layTiles(extras.length, photo, middleOf(figure.pose.ankle).x * zoom > photo.width / 2);
  return Promise.all(extras.map((extra, at) => drawTile(extra, tiles[at], GAP * photo.width)));
};
