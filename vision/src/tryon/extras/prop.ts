import type { Kind } from "@penderie/core";
import sharp from "sharp";
import type { Size } from "../../geometry/box";
import type { Patch } from "../../geometry/strip";
import { toneOf } from "../../image/colour";
import { alphaOf, boundsOf, type Mask } from "../../image/mask";
import { copyRaster, type Raster, type Rgb, toRaster } from "../../image/raster";
import { pointsIn } from "../../image/shapes";
import { spreadColour } from "../../image/spread";
import type { Worn } from "../cloth/dress";
import { develop } from "../draw/develop";
import type { Layer } from "../draw/layer";
import { drawPanel, type Panel, type Texture } from "../draw/panel";
import type { Solid } from "../draw/solid";
import { restoreColour } from "../press/trueColour";
import type { Scene } from "../scene";
import type { Extra, ExtraAnalysis, Extras } from "./extras";

/** An extra's sticker, opened. It is measured in the pixels of `sketch`, which is the same at every quality. */
export type Prop = ExtraAnalysis & {
  kind: Kind;
  sketch: Raster;
  mask: Mask;
  /** Keeps the piece's own outline. */
  cutOut: Texture;
  /** Opaque all over, for a panel that has an outline of its own. */
  filled: Texture;
};

export type Outcome = Pick<Extras, "placed"> & Partial<Pick<Extras, "hides" | "grips">>;

/** Why a piece goes beside the figure: its photo does not let it be worn, or the pose and outfit would hide it. */
type Unworn = "wrongAngle" | "noPlace";

/** `earlier` counts the pieces in the same place. */
export type PutOn = (prop: Prop, scene: Scene, outfit: { worn: Worn[]; earlier: number }) => Outcome | Unworn;

export const SKETCH_SIDE = 160;
/** In the sketch's pixels: a thinner sliver has no shape to read. A belt laid out straight has five. */
const THINNEST = 3;
const CENTIMETRES_PER_UNIT = 50;

/** In the pixels of a standard look. */
export const centimetreOf = ({ figure }: Pick<Scene, "figure">): number => figure.unit / CENTIMETRES_PER_UNIT;

export const isSliver = ({ width, height }: Size): boolean => Math.min(width, height) < THINNEST;

/** `length` is about how many centimetres its longer side will cover, so that its texture is as fine as the picture. */
export const openProp = async (
  { sticker, facts, view, shoes }: Extra,
  length: number,
  scene: Scene,
): Promise<Prop | null> => {
  const withSide = async (pixels: number): Promise<Raster> => {
    const raster = await toRaster(sharp(sticker).resize(pixels, pixels, { fit: "inside" }));
    // An accessory is often named for a small part of it, such as a frame.
    return facts.category === "accessory" ? raster : restoreColour(raster, facts.colour);
  };
  const side = Math.round(length * centimetreOf(scene) * scene.zoom);
  const [sketch, fine] = await Promise.all([withSide(SKETCH_SIDE), withSide(side)]);
  const mask = alphaOf(sketch);
  if (isSliver(sketch) || !boundsOf(mask)) return null;
  const raster = spreadColour(fine, alphaOf(fine));
  const opaque = copyRaster(raster);
  for (let at = 3; at < opaque.data.length; at += 4) opaque.data[at] = 255;
  const density = side / SKETCH_SIDE;
  return {
    kind: facts.kind,
    view,
    shoes,
    sketch,
    mask,
    cutOut: { raster, density },
    filled: { raster: opaque, density },
  };
};

/** Its mean colour between two shares of the way from its darkest to its lightest. */
export const propTone = ({ mask, sketch }: Prop, from: number, to: number): Rgb =>
  toneOf(sketch, pointsIn(mask), from, to);

export const paint = (panel: Panel, texture: Texture, scene: Scene): Layer =>
  develop(drawPanel(panel, texture, scene), scene);

/** In its own light. As a solid it is drawn finely enough for a piece that covers few pixels. */
export const flat = (source: Patch, target: Patch, texture: Texture): Solid => ({
  texture,
  source,
  surface: (u, v) => ({ z: 0, ...target(u, v) }),
  modelling: () => 0,
});
