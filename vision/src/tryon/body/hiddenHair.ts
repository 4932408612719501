import { noise, speckle } from "../../geometry/noise";
import { outward, type Point, type Side, SIDES } from "../../geometry/point";
import { clamp, smoothStep } from "../../geometry/scalar";
import { middleOf } from "../../geometry/strip";
import { boxBlur } from "../../image/blur";
import { shrink } from "../../image/distance";
import { cropMask, isInside, type Mask, sampleMask } from "../../image/mask";
import { colourAt, cropRaster, type Raster } from "../../image/raster";
import { spreadColour } from "../../image/spread";
import { createLayer, type Layer } from "../draw/layer";
import type { BodyParts, Framed } from "./frame";
import { drawStrand, lieOf, LOCK, type Strand } from "./strands";

/** In units: how far hair that met a collar falls past it, and the half width of the back of the head. */
const [FALL, NAPE] = [0.085, 0.19];
/** In pixels: the hair's rim, which the cloth tints, how far inside its edge strands take root, and their bend. */
const [RIM, ROOTS, BEND] = [2, 9, 16];
/** Pixels toward the neck for each one down, at the tips of the outermost strands. */
const CURL = 0.3;
/** Hair behind the neck lies in the head's shadow. */
const NAPE_LIGHT = 0.5;
/** Strands to each pixel, so that no wall shows between them. */
const NAPE_DENSITY = 5;

/** The head and shoulders in their own pixels. `neck` is its middle at the height of the mouth. */
type Bust = Record<"hair" | "whole" | "skin", Mask> & { view: Raster; neck: Point; unit: number };

type Hanging = Omit<Strand, "curl" | "bend">;

/** Strands that carry on wherever the hair came down on the old clothes, lowest first. Thin or curly hair falls less far. */
const endsOf = ({ view, hair, whole, skin, neck, unit }: Bust): Hanging[] => {
  const [lieAt, volume] = [lieOf(view, hair), boxBlur(hair, 2 * LOCK)];
  const [isHair, isPerson, isSkin] = [hair, whole, skin].map(isInside);
  const strands: Hanging[] = [];
  hair.data.forEach((share, index) => {
    const [x, y] = [index % hair.width, Math.floor(index / hair.width)];
    if (share < 1 || y < neck.y - FALL * unit) return;
    if (isHair(x, y + ROOTS) || isSkin(x, y + ROOTS) || !isPerson(x, y + ROOTS)) return;
    const { slant, wave } = lieAt(index);
    const fall = ((FALL * unit) / (1 + wave)) * smoothStep(0.05, 0.5, sampleMask(volume, x, y - LOCK));
    strands.push({
      root: { x: x + 0.5 * speckle(y, x), y },
      length: (ROOTS + fall) * (0.7 + 0.15 * noise(x / LOCK, y / BEND) + 0.25 * speckle(x, y)),
      slant: slant + 0.12 * speckle(x, -y),
      wave,
      colour: colourAt(view, { x, y }),
    });
  });
  return strands.reverse();
};

/** Strands behind one side of the neck, as long as the hair that shows on that side. */
const napeOf = ({ hair, neck, unit }: Bust, colours: Raster, side: Side): Hanging[] => {
  const offsets = Array.from({ length: 1.4 * NAPE * unit }, (_, offset) => offset);
  const offsetsOfHair = (y: number): number[] =>
    offsets.filter((offset) => isInside(hair)(neck.x + outward(side) * offset, y));
  let length = 0;
  for (let y = neck.y; y < hair.height; y++) if (offsetsOfHair(y).length > LOCK) length = y - neck.y;
  const width = Math.min(NAPE * unit, offsetsOfHair(neck.y + length / 2).at(-LOCK) ?? 0);
  return Array.from({ length: NAPE_DENSITY * width }, (_, number) => {
    const root = { x: neck.x + (outward(side) * number) / NAPE_DENSITY, y: neck.y };
    const light = NAPE_LIGHT * (1 + 0.3 * noise(root.x / 2.5, 0.5));
    const [red, green, blue] = colourAt(colours, { x: root.x, y: root.y + length / 2 });
    return {
      root,
      length: (length + ROOTS) * (1 + 0.08 * noise(root.x / LOCK, 0.5)) + ROOTS * speckle(number, 0),
      slant: (CURL * (root.x - neck.x)) / width,
      wave: 0,
      colour: [red * light, green * light, blue * light],
    };
  });
};

/** The hair that an old collar, scarf or shoulder hid, which is uncovered there instead of the wall. */
export const drawHiddenHair = (
  photo: Raster,
  { pose, unit }: Pick<Framed, "pose" | "unit">,
  parts: BodyParts,
): Layer => {
  const [ears, mouth] = [middleOf(pose.ear), middleOf(pose.mouth)];
  const around = { left: ears.x - 0.6 * unit, top: mouth.y - 0.2 * unit, width: 1.2 * unit, height: 0.7 * unit };
  const layer = createLayer(around, photo);
  const [hair, whole, skin] = [parts.hair, parts.whole, parts.skin].map((part) => cropMask(part, layer));
  const neck = { x: ears.x - layer.left, y: mouth.y - layer.top };
  const bust = { view: cropRaster(photo, layer), hair: shrink(hair, RIM), whole, skin, neck, unit };
  const colours = spreadColour(bust.view, bust.hair);
  for (const strand of [...SIDES.flatMap((side) => napeOf(bust, colours, side)), ...endsOf(bust)]) {
    const curl = CURL * clamp((neck.x - strand.root.x) / (NAPE * unit), -1, 1);
    drawStrand(layer, { ...strand, curl, bend: BEND }, isInside(whole));
  }
  return layer;
};
