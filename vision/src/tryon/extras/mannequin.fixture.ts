import { readFile } from "node:fs/promises";
import { CATEGORY_OF_KIND, type GarmentFacts, type Kind } from "@penderie/core";
import sharp from "sharp";
import type { Point } from "../../geometry/point";
import { type Mask, maskFrom } from "../../image/mask";
import { colourAt, type Rgb } from "../../image/raster";
import { MODELS_DIR } from "../../models/download";
import { loadModels } from "../../models/runtime";
import type { View } from "../../types";
import { analyseBody } from "../body/analyseBody";
import { unpackBody } from "../body/body";
import { type Layer, mergeLayers, opacityAt } from "../draw/layer";
import type { Scene } from "../scene";
import type { Extra, Extras } from "./extras";
import { putOnExtras } from "./putOnExtras";

export const sample = (name: string): Promise<Buffer> =>
  readFile(new URL(`../../../../dev/samples/${name}.jpg`, import.meta.url));

export const models = await loadModels({ modelsDir: MODELS_DIR, threads: 1 });
const body = unpackBody(await analyseBody(models, await sample("mannequin")));
export const scene: Scene = { ...body, photo: body.emptyView, zoom: 1, softness: 1.4 };

/** SVG shapes, which are red unless they say otherwise. */
type Drawing = [width: number, height: number, shapes: string];

export const DOME: Drawing = [200, 200, '<ellipse cx="100" cy="200" rx="100" ry="200"/>'];
export const CAP: Drawing = [200, 290, '<rect width="200" height="290" rx="90"/>'];
export const BRIMMED: Drawing = [
  300,
  140,
  '<rect x="70" width="160" height="120" rx="30"/><ellipse cx="150" cy="115" rx="150" ry="25"/>',
];

export const extra = async (
  kind: Kind,
  [width, height, shapes]: Drawing,
  view: View = "front",
  id: string = kind,
): Promise<Extra> => ({
  id,
  view,
  facts: { kind, category: CATEGORY_OF_KIND[kind] } as GarmentFacts,
  sticker: await sharp(Buffer.from(`<svg width="${width}" height="${height}" fill="red">${shapes}</svg>`))
    .png()
    .toBuffer(),
});

export const wear = async (...extras: Promise<Extra>[]): Promise<Extras> =>
  putOnExtras(await Promise.all(extras), [], scene);

export const coverAt = ({ placed }: Extras, point: Point): number =>
  Math.max(...placed.map(({ depth, layer }) => (depth === "behind" ? 0 : opacityAt(layer, point))));

export const pictureOf = ({ placed }: Extras): Layer => mergeLayers(placed.map(({ layer }) => layer));

export const pixelsOf = (look: Extras, isWanted: (colour: Rgb) => boolean): Mask => {
  const picture = pictureOf(look);
  return maskFrom(picture, (at, x, y) =>
    Number(picture.data[at * 4 + 3] > 200 && isWanted(colourAt(picture, { x, y }))),
  );
};

export const redAndBlue = (look: Extras): Mask[] =>
  [0, 2].map((channel) => pixelsOf(look, (rgb) => rgb[channel] > 2 * rgb[2 - channel]));

export const inCentimetres = (pixels: number): number => (50 * pixels) / scene.figure.unit;
