import sharp from "sharp";
import { type Box, padBox, type Size } from "../../geometry/box";
import { middleOf } from "../../geometry/strip";
import { toRaster } from "../../image/raster";
import type { Layer } from "../draw/layer";
import type { Scene } from "../scene";
import type { Extra } from "./extras";

/** Shares of the picture's width. */
const TILE_SIDE = 0.21;
const GAP = 0.032;
/** Shares of a tile's side. */
const CORNER_RADIUS = 0.12;
const STICKER_SIDE = 0.8;
/** In hundredths of it: a strip with torn ends. */
const TAPE = "M-20 -6h40l-2 3l2 3l-2 3l2 3h-40l2 -3l-2 -3l2 -3z";
const COLOURS = { tile: "#E9E5D8", tape: "#F4C753" };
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

/** A tile as the app shows them, in a white frame, taped to the picture. */
const tileSvg = (side: number, margin: number): string => {
  const card = `rect x="${margin}" y="${margin}" width="${side}" height="${side}" rx="${CORNER_RADIUS * side}"`;
  return `<svg width="${side + 2 * margin}" height="${side + 2 * margin}">
    <filter id="shadow"><feGaussianBlur stdDeviation="${margin / 4}"/><feOffset dy="${margin / 6}"/></filter>
    <radialGradient id="light" r="0.7"><stop stop-color="white"/><stop offset="1" stop-color="${COLOURS.tile}"/></radialGradient>
    <${card} opacity="0.35" filter="url(#shadow)"/>
    <${card} fill="url(#light)" stroke="white" stroke-width="${0.025 * side}"/>
    <path d="${TAPE}" fill="${COLOURS.tape}" opacity="0.92" transform="translate(${margin + side / 2} ${margin}) rotate(-4) scale(${side / 100})"/>
  </svg>`;
};

const drawTile = async ({ sticker }: Extra, tile: Box, picture: Size): Promise<Layer> => {
  const margin = Math.round(GAP * picture.width);
  const svg = tileSvg(tile.width, margin);
  const side = Math.round(STICKER_SIDE * tile.width);
  const input = await sharp(sticker).resize(side, side, { fit: "inside" }).png({ compressionLevel: 0 }).toBuffer();
  return { ...padBox(tile, margin), ...(await toRaster(sharp(Buffer.from(svg)).composite([{ input }]))) };
};

/** Shows the pieces that cannot be worn on cards, on the side where the feet leave more room. */
export const setBeside = (extras: Extra[], { figure, photo, zoom }: Scene): Promise<Layer[]> => {
  const tiles = layTiles(extras.length, photo, middleOf(figure.pose.toe).x * zoom > photo.width / 2);
  return Promise.all(extras.map((extra, at) => drawTile(extra, tiles[at], photo)));
};
