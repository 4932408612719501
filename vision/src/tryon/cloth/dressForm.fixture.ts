import type { GarmentFacts } from "@penderie/core";
import sharp from "sharp";
import type { Rung, UpperAnatomy } from "../../anatomy/anatomy";
import { evenly, lerp } from "../../geometry/scalar";
import { type Profile, profileAt } from "../../geometry/series";
import type { Span } from "../../geometry/strip";
import { alphaOf } from "../../image/mask";
import { toRaster } from "../../image/raster";
import { type Layer, opacityAt } from "../draw/layer";
import { press } from "../press/press";
import type { Scene } from "../scene";
import { type Clothing, unfold } from "./clothing";
import { drawCloth } from "./draped";
import { dress, setSleeves, type Worn } from "./dress";
import { fitFor } from "./fit";

/** Shapes in SVG, the half width of the hem, and whatever else differs from a plain blue sweater. */
type Cut = Partial<
  Record<"over" | "inside" | "neckline" | "path", string> & { hem: number } & Omit<UpperAnatomy, "hem">
>;

export const span = (half: number, y: number): Span => ({ left: { x: 300 - half, y }, right: { x: 300 + half, y } });
const arm = (way: number) => ({
  axis: evenly(41, (t) => ({ x: 300 + way * lerp(80, 110, t), y: lerp(200, 450, t) })),
  radii: evenly(41, (t) => lerp(24, 12, t)),
});
const leg = (way: number) => ({
  axis: evenly(41, (t) => ({ x: 300 + way * 40, y: lerp(450, 850, t) })),
  radii: evenly(41, (t) => lerp(41, 15, t)),
  shodFrom: 1,
  instep: null,
});
// prettier-ignore
const HOURGLASS: Profile = [[255, 75], [355, 60], [450, 82], [850, 50]];
export const figure = {
  unit: 250,
  pose: { knee: span(40, 650), ankle: span(40, 850), toe: span(40, 890) },
  levels: { shoulder: 200, armpit: 255, waist: 355, hip: 450, crotch: 495, knee: 650, ankle: 850 },
  neck: { top: span(24, 125), base: span(27, 158) },
  shoulderTip: span(88, 182),
  outline: evenly(96, (t) => span(profileAt(HOURGLASS, lerp(255, 850, t)), lerp(255, 850, t))),
  arms: { left: arm(-1), right: arm(1) },
  legs: { left: leg(-1), right: leg(1) },
};
const lighting = { side: 0, hardness: 0, blur: 0, grain: 0, black: [0, 0, 0], white: [255, 255, 255] };
export const scene = {
  figure,
  lighting,
  zoom: 1,
  softness: 1.4,
  photo: { width: 600, height: 900 },
} as unknown as Scene;

const draw = (shapes: string) => toRaster(sharp(Buffer.from(`<svg width="600" height="500">${shapes}</svg>`)));
export const sleeve = (way: number): Rung[] => [
  { outer: { x: 300 + way * 130, y: 125 }, inner: { x: 300 + way * 140, y: 230 } },
  { outer: { x: 300 + way * 290, y: 420 }, inner: { x: 300 + way * 235, y: 450 } },
];

export const garment = async (
  facts: Partial<GarmentFacts> = {},
  { over = "", inside = "", hem = 140, neckline = "Q300 160 250 100", path = "", ...landmarks }: Cut = {},
): Promise<Clothing> => {
  const outline = `M250 100L170 125L10 420L65 450L160 230L${300 - hem} 500H${300 + hem}L440 230L535 450L590 420L430 125L350 100${neckline}z`;
  const anatomy = {
    shape: "upper",
    neck: span(50, 100),
    throat: { x: 300, y: 130 },
    neckStyle: facts.kind === "hoodie" ? "hood" : "round",
    fur: [],
    shoulder: span(130, 125),
    armpit: span(140, 230),
    hem: span(hem, 500),
    sleeves: { left: sleeve(-1), right: sleeve(1) },
    sleeveMask: alphaOf(await draw("")),
    insideMask: alphaOf(await draw(inside)),
    ...landmarks,
  } as UpperAnatomy;
  const filed = { category: "top", kind: "sweater", hemLength: "hip", sleeveLength: "long", ...facts } as GarmentFacts;
  const sticker = await draw(`<g fill="#248"><path d="${path || outline}"/>${inside}${over}</g>`);
  return unfold({ id: filed.category, facts: filed }, await press(sticker, anatomy, filed), scene);
};
export const wear = (...pieces: Clothing[]): Worn[] => {
  const outfit = pieces.map(({ facts }) => facts);
  return setSleeves(dress(scene.figure, pieces, fitFor(outfit, null)), scene.figure);
};
export const JACKET = { category: "outer", kind: "jacket" };

export const frontOf = (...pieces: Clothing[]): Layer => drawCloth(wear(...pieces)[pieces.length - 1].front, scene);

/** The height at which cloth starts, so far from the middle. */
export const edgeOf = (layer: Layer, aside: number): number | undefined =>
  evenly(161, (_, row) => 120 + row).find((y) => opacityAt(layer, { x: 300 + aside, y }) > 0.5);
