import { scaleSize } from "../geometry/box";
import { grow } from "../image/distance";
import { unionOf, without } from "../image/area";
import { areaOf, type Mask, maskFrom, resizeMask } from "../image/mask";
import { findRegions } from "../image/regions";
import { anyOf, FIGURE, figureOf } from "./parseParts";
import type { Part, Parts } from "./person";

/** A patch of skin, hair or cloth is the person's own if this share of it lies in their silhouette. */
const OWN_SHARE = 0.15;
/** Patches are told apart in copies this many pixels tall, in which the silhouette may be `SLACK` pixels off. */
const HEIGHT = 224;
const SLACK = 4;

/** Some are also checked apart, since a bystander can touch the person in the picture. Silhouettes leave out bags. */
const LAYERS: Part[][] = [
  FIGURE,
  ["skin", "glasses", "hair", "head", "shoes"],
  ["top", "outer", "dress", "neckwear", "bottom"],
];

/** The connected parts of the mask that lie mostly outside the silhouette. */
const strayFrom = (silhouette: Mask, mask: Mask): Mask => {
  const { regions, labels } = findRegions(mask);
  const inside = new Float32Array(regions.length + 1);
  for (let index = 0; index < labels.length; index++) inside[labels[index]] += silhouette.data[index];
  const isStray = new Uint8Array(regions.length + 1);
  for (const { label, area } of regions) isStray[label] = Number(inside[label] < OWN_SHARE * area);
  return maskFrom(mask, (index) => isStray[labels[index]]);
};

const toBackground = (parts: Parts, share: Mask): void => {
  for (const { data } of FIGURE.map((part) => parts[part])) {
    for (let index = 0; index < data.length; index++) {
      const amount = data[index] * share.data[index];
      data[index] -= amount;
      parts.background.data[index] += amount;
    }
  }
};

/** Turns other people, and things mistaken for clothes, into background. The silhouette covers the masks' view. */
export const dropStrangers = (parts: Parts, silhouette: Mask): void => {
  const size = scaleSize(parts.background, HEIGHT / parts.background.height);
  const own = grow(resizeMask(silhouette, size), SLACK);
  const strays = unionOf(...LAYERS.map((names) => strayFrom(own, resizeMask(anyOf(parts, names), size))));
  if (areaOf(strays) === 0) return;
  const rest = without(resizeMask(figureOf(parts), size), strays);
  toBackground(parts, resizeMask(without(grow(strays, 2), grow(rest, 1)), parts.background));
};
