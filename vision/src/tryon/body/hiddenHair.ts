import { noise, speckle } from "../../geometry/noise";
import { outward, type Point, type Side, SIDES } from "../../geometry/point";
import { clamp, smoothStep } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { unionOf, where, without } from "../../image/area";
import { boxBlur } from "../../image/blur";
import { shrink } from "../../image/distance";
import { cropMask, isInside, type Mask, sampleMask } from "../../image/mask";
import { colourAt, cropRaster, type Raster } from "../../image/raster";
import { spreadColour } from "../../image/spread";
import { createLayer, type Layer, mergeLayers } from "../draw/layer";
import { drawCrown } from "./crown";
import type { Figure } from "./figure";
import type { BodyParts } from "./frame";
import { BEND, drawStrand, growStrands, LOCK, type Strand } from "./strands";

/** In units: how far hair that met a collar falls past it, and the half width of the back of the head. */
const [FALL, NAPE] = [0.06, 0.19];
/** In units above the mouth: the nape starts behind the ear lobes. */
const LOBE = 0.06;
/** From this many units aside it starts ever lower, or its corners would stand out under a new hat. */
const CORNER = { from: 0.12, slope: 2.2 };
/** In pixels: the hair's rim, which the cloth tints, and how far inside its edge strands take root. */
const [RIM, ROOTS] = [2, 10];
/** Pixels toward the neck for each one down, at the tips of the outermost strands. */
const CURL = 0.3;
/** Hair behind the neck lies in the head's shadow. */
const NAPE_LIGHT = 0.5;
/** Strands to each pixel, so that no wall shows between them. */
const NAPE_DENSITY = 5;

/** The head and shoulders in their own pixels. `cover` can hide hair, and `neck` is at the height of the mouth. */
type Bust = Record<"hair" | "whole" | "cover", Mask> & { view: Raster; neck: Point; unit: number };

const curlToward = ({ neck, unit }: Bust, root: Point): number =>
  CURL * clamp((neck.x - root.x) / (NAPE * unit), -1, 1);

/** Carries on the hair wherever it came down on the old clothes. Thin hair falls less far. */
const drawEnds = (layer: Layer, bust: Bust): void => {
  const { view, hair, cover, unit } = bust;
  const volume = boxBlur(hair, 2 * LOCK);
  const isCover = isInside(shrink(cover, RIM));
  const fallFrom = ({ x, y }: Point): number =>
    isCover(x, y + ROOTS) ? ROOTS + FALL * unit * smoothStep(0.05, 0.5, sampleMask(volume, x, y - LOCK)) : 0;
  growStrands(
    layer,
    { picture: view, hair, zoom: 1 },
    { fallFrom, curlAt: (root) => curlToward(bust, root), hasRoom: () => true },
  );
};

/** Strands behind one side of the neck, as long as the hair that shows on that side. */
const napeOf = (bust: Bust, colours: Raster, side: Side): Strand[] => {
  const { hair, neck, unit } = bust;
  const offsets = Array.from({ length: 1.4 * NAPE * unit }, (_, offset) => offset);
  const offsetsOfHair = (y: number): number[] =>
    offsets.filter((offset) => isInside(hair)(neck.x + outward(side) * offset, y));
  let length = Math.max(0, Math.ceil(hair.height - neck.y) - 1);
  while (length > 0 && offsetsOfHair(neck.y + length).length <= LOCK) length--;
  const width = Math.min(NAPE * unit, offsetsOfHair(neck.y + length / 2).at(-LOCK) ?? 0);
  return Array.from({ length: NAPE_DENSITY * width }, (_, number) => {
    const offset = number / NAPE_DENSITY;
    const rise = LOBE * unit - CORNER.slope * Math.max(0, offset - CORNER.from * unit);
    const root = { x: neck.x + outward(side) * offset, y: neck.y - rise };
    const light = NAPE_LIGHT * (1 + 0.3 * noise(root.x / 2.5, 0.5));
    const [red, green, blue] = colourAt(colours, { x: root.x, y: neck.y + length / 2 });
    return {
      root,
      length: rise + (length + ROOTS) * (1 + 0.08 * noise(root.x / LOCK, 0.5)) + ROOTS * speckle(number, 0),
      slant: (CURL * (root.x - neck.x)) / width,
      wave: 0,
      curl: curlToward(bust, root),
      bend: BEND,
      colour: [red * light, green * light, blue * light],
    };
  });
};

/** The hair that an old collar, scarf or shoulder hid, which is uncovered there instead of the wall. */
export const drawHiddenHair = (
  photo: Raster,
  figure: Pick<Figure, "pose" | "jaw" | "unit">,
  parts: BodyParts,
): Layer => {
  const { pose, unit } = figure;
  const [ears, mouth] = [middleOf(pose.ear), middleOf(pose.mouth)];
  const around = { left: ears.x - 0.6 * unit, top: mouth.y - 0.3 * unit, width: 1.2 * unit, height: 0.8 * unit };
  const layer = createLayer(around, photo);
  const [hair, whole, skin, arms, head, glasses] = (["hair", "whole", "skin", "arms", "head", "glasses"] as const).map(
    (part) => cropMask(parts[part], layer),
  );
  const cover = without(whole, unionOf(hair, without(skin, arms), head, glasses));
  const neck = { x: ears.x - layer.left, y: mouth.y - layer.top };
  const bust = { view: cropRaster(photo, layer), hair: shrink(hair, RIM), whole, cover, neck, unit };
  // Lower down, the old clothes show through the hair.
  const colours = spreadColour(
    bust.view,
    where(bust.hair, (_x, y) => Number(y < neck.y)),
  );
  const hasRoom = isInside(without(whole, head));
  for (const strand of SIDES.flatMap((side) => napeOf(bust, colours, side))) drawStrand(layer, strand, hasRoom);
  drawEnds(layer, bust);
  const crown = drawCrown(photo, figure, parts);
  return crown ? mergeLayers([crown, layer]) : layer;
};
