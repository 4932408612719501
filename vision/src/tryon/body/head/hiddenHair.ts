import type { Point } from "../../../geometry/point";
import { clamp, smoothStep } from "../../../geometry/scalar";
import { unionOf, without } from "../../../image/area";
import { boxBlur } from "../../../image/blur";
import { shrink } from "../../../image/distance";
import { cropMask, isInside, sampleMask } from "../../../image/mask";
import { cropRaster, type Raster } from "../../../image/raster";
import { createLayer, type Layer } from "../../draw/layer";
import type { Figure } from "../figure";
import type { BodyParts } from "../frame";
import { type Bust, drawBackOfHead, HEAD } from "./backOfHead";
import { middleOfHead } from "./jaw";
import { growStrands, LOCK } from "./strands";

/** In units: how far hair that met a collar falls past it. */
const FALL = 0.06;
/** In pixels: the hair's rim, which the cloth tints, and how far inside its edge strands take root. */
const [RIM, ROOTS] = [2, 10];
/** Pixels toward the neck for each one down, at the tips of the outermost strands. */
const CURL = 0.3;

/** Carries on the hair wherever it came down on the old clothes. Thin hair falls less far. */
const drawEnds = (layer: Layer, { view, hair, cover, hub, unit }: Bust): void => {
  const [volume, isCover] = [boxBlur(hair, 2 * LOCK), isInside(cover)];
  const fallFrom = ({ x, y }: Point): number =>
    isCover(x, y + ROOTS) ? ROOTS + FALL * unit * smoothStep(0.05, 0.5, sampleMask(volume, x, y - LOCK)) : 0;
  const curlAt = ({ x }: Point): number => CURL * clamp((hub.x - x) / (HEAD.halfWidth * unit), -1, 1);
  growStrands(layer, { picture: view, hair, zoom: 1 }, { fallFrom, curlAt, hasRoom: () => true });
};

/** The hair that an old collar, scarf or shoulder hid, which is uncovered there instead of the wall. */
export const drawHiddenHair = (
  photo: Raster,
  figure: Pick<Figure, "pose" | "jaw" | "unit">,
  parts: BodyParts,
): Layer => {
  const { jaw, unit } = figure;
  const [x, y] = [middleOfHead(figure), jaw.brow.y];
  const layer = createLayer({ left: x - 0.6 * unit, top: y - 0.35 * unit, width: 1.2 * unit, height: unit }, photo);
  const [hair, whole, skin, arms, head, glasses] = (["hair", "whole", "skin", "arms", "head", "glasses"] as const).map(
    (part) => cropMask(parts[part], layer),
  );
  const cover = shrink(without(whole, unionOf(hair, without(skin, arms), head, glasses)), RIM);
  const hub = { x: x - layer.left, y: y - layer.top };
  const bust = { view: cropRaster(photo, layer), hair: shrink(hair, RIM), whole, cover, hub, unit };
  drawBackOfHead(layer, bust);
  drawEnds(layer, bust);
  return layer;
};
