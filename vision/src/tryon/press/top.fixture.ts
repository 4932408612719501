import type { GarmentFacts } from "@penderie/core";
import sharp from "sharp";
import type { Rung, UpperAnatomy } from "../../anatomy/anatomy";
import type { Span } from "../../geometry/strip";
import { alphaOf } from "../../image/mask";
import { luminanceAt, type Raster, toRaster } from "../../image/raster";
import { press } from "./press";

/** `sleeve` and `inside` are shapes in SVG. */
type Options = Partial<
  GarmentFacts &
    Pick<UpperAnatomy, "neckStyle" | "isPatterned" | "hasGraphic"> & {
      sleeve: string;
      inside: string;
      rungs: Rung[] | null;
    }
>;

export const draw = (shapes: string) => toRaster(sharp(Buffer.from(`<svg width="300" height="400">${shapes}</svg>`)));
export const span = (half: number, y: number): Span => ({ left: { x: 150 - half, y }, right: { x: 150 + half, y } });
export const body = (fill: string) => `<path d="M50 120L110 100H190L250 120V400H50z" fill="${fill}"/>`;

export const pressed = async (
  shapes: string,
  {
    sleeve = "",
    rungs = null,
    inside = "",
    neckStyle = "round",
    isPatterned = shapes.includes("<pattern"),
    hasGraphic = false,
    ...facts
  }: Options = {},
) => {
  const anatomy: UpperAnatomy = {
    shape: "upper",
    isStrapless: false,
    hidesSleeves: false,
    trousers: null,
    fur: [],
    isPatterned,
    hasGraphic,
    neckStyle,
    neck: span(40, 100),
    throat: { x: 150, y: 110 },
    sleeves: { left: rungs, right: null },
    shoulder: span(100, 120),
    armpit: span(100, 200),
    hem: span(100, 400),
    sleeveMask: alphaOf(await draw(sleeve)),
    insideMask: alphaOf(await draw(inside)),
  };
  const sticker = await draw(shapes + inside + sleeve);
  const filed = { category: "top", kind: "tShirt", colour: "blue", ...facts } as GarmentFacts;
  const result = await press(sticker, anatomy, filed);
  return {
    ...result,
    sticker,
    cloth: await toRaster(sharp(result.cloth)),
    sleeve: result.sleeves && (await toRaster(sharp(result.sleeves.right))),
  };
};
export const rungsBetween = (...ends: number[][]): Rung[] =>
  ends.map(([outerX, outerY, innerX, innerY]) => ({
    outer: { x: outerX, y: outerY },
    inner: { x: innerX, y: innerY },
  }));
export const lightAt = (raster: Raster, x: number, y: number): number => luminanceAt(raster, { x, y });
