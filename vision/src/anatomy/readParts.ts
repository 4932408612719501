import { type Pattern, PATTERNS } from "@penderie/core";
import { Tensor } from "onnxruntime-node";
import type { Box } from "../geometry/box";
import type { Point, Sides } from "../geometry/point";
import { likeliest } from "../garment/chooseFacts";
import { boxPatch } from "../geometry/strip";
import { above, alphaOf, type Mask, resizeMask } from "../image/mask";
import { isOpaqueAt, type Raster, resizeRaster } from "../image/raster";
import { pointsIn } from "../image/shapes";
import { extractFeatures, masksOf, type Models } from "../models/runtime";
import { type Design, NECK_STYLES, type NeckStyle } from "./anatomy";
import { viewThrough } from "./frames";

/** In pixels: the side of the view that the backbone sees, and of the one that sharpens the head's edges. */
const SIDE = 224;
const DETAIL = 128;

/** In the order of training/anatomy/labels.py. */
const PAIRED = [
  "neck",
  "shoulder",
  "outerElbow",
  "outerCuff",
  "innerCuff",
  "innerElbow",
  "armpit",
  "hem",
  "waist",
  "outerHem",
  "innerHem",
] as const;

/** The head places every landmark on every piece. Only those of the piece's own shape mean anything. */
export type Landmarks = Record<(typeof PAIRED)[number], Sides<Point>> & { waistFront: Point; crotch: Point };

/** In the order of training/anatomy/piece.py. */
const PARTS = ["leftSleeve", "rightSleeve", "leftLeg", "rightLeg", "inside"] as const;

/** A V, a collar or a hood that the piece does not have is worse than its own neck, worn as it lay. */
const LEAST_ODDS: Partial<Record<NeckStyle, number>> = { vee: 0.45, turnDown: 0.45, lapels: 0.5, hood: 0.55 };

/** The odds at which a patch is fur, and how many such patches make a trim. */
const FUR = { odds: 0.7, patches: 9 };

const ALL_OVER: Pattern[] = ["stripes", "check", "print"];
/** A faint or small print only lowers the odds that a piece is plain, to below these. */
const SURELY_PLAIN = 0.75;

/** A mask has the raster's size, and holds only on cloth and within the frame. */
export type Reading = {
  landmarks: Landmarks;
  maskOf: (part: (typeof PARTS)[number]) => Mask;
  design: () => Promise<Design>;
  /** These two hold only for a close-up of the neck. */
  neckStyle: () => Promise<NeckStyle>;
  fur: () => Promise<Point[]>;
};

const detailOf = async (view: Raster): Promise<Tensor> => {
  const { data } = await resizeRaster(view, { width: DETAIL, height: DETAIL });
  const onWhite = Uint8Array.from(data, (value, at) =>
    at % 4 === 3 ? value : 255 - ((255 - value) * data[at | 3]) / 255,
  );
  return new Tensor("uint8", onWhite, [1, DETAIL, DETAIL, 4]);
};

/** Runs the head on one frame of a sticker, and answers in the sticker's pixels. */
export const readParts = async (models: Models, sticker: Raster, frame: Box): Promise<Reading> => {
  const view = await viewThrough(sticker, frame, SIDE);
  const features = await extractFeatures(models, view, view);
  const outputs = await models.run("anatomy", { patches: features.patches, detail: await detailOf(view) });

  const shares = outputs.landmarks.data as Float32Array;
  const inFrame = boxPatch(frame);
  const pointAt = (index: number): Point => inFrame(shares[2 * index], shares[2 * index + 1]);
  const pairs = PAIRED.map((name, at) => [name, { left: pointAt(2 * at), right: pointAt(2 * at + 1) }]);
  const masks = masksOf(outputs.parts);
  const [zoomX, zoomY] = [masks[0].width / frame.width, masks[0].height / frame.height];
  const stickerInView = {
    left: -frame.left * zoomX,
    top: -frame.top * zoomY,
    width: sticker.width * zoomX,
    height: sticker.height * zoomY,
  };
  return {
    landmarks: {
      ...Object.fromEntries(pairs),
      waistFront: pointAt(2 * PAIRED.length),
      crotch: pointAt(2 * PAIRED.length + 1),
    } as Landmarks,
    maskOf: (part) => resizeMask(masks[PARTS.indexOf(part)], sticker, stickerInView),
    neckStyle: async () => {
      const odds = (await models.run("neckStyle", features)).odds.data as Float32Array;
      const believed = NECK_STYLES.filter((style, at) => odds[at] >= (LEAST_ODDS[style] ?? 0));
      return likeliest(NECK_STYLES, odds, believed);
    },
    fur: async () => {
      const [odds] = masksOf((await models.run("fur", features)).fur);
      const points = pointsIn(above(odds, FUR.odds))
        .map(({ x, y }) => inFrame(x / odds.width, y / odds.height))
        .filter(({ x, y }) => isOpaqueAt(sticker, x, y));
      return points.length < FUR.patches ? [] : points;
    },
    // The head that files a piece reads the same features.
    design: async () => {
      const { pattern } = await models.run("facts", {
        ...features,
        alpha: new Tensor(alphaOf(view).data, [1, SIDE, SIDE]),
      });
      const oddsOf = (name: Pattern): number => Number(pattern.data[PATTERNS.indexOf(name)]);
      return {
        isPatterned: ALL_OVER.reduce((odds, name) => odds + oddsOf(name), 0) > 0.5,
        hasGraphic: oddsOf("plain") < SURELY_PLAIN,
      };
    },
  };
};
