import { grow } from "../image/distance";
import { type Mask, maskFrom } from "../image/mask";
import { findRegions } from "../image/regions";
import { anyOf, FIGURE, reassign } from "./parseParts";
import type { Part, Parts } from "./person";

/** A patch of skin, hair or cloth is the person's own if this share of it lies in their silhouette. */
const OWN_SHARE = 0.15;
/** How far the silhouette may miss the true outline, as a share of the masks' height. */
const SILHOUETTE_SLACK = 0.02;
/** The soft edge of what is kept, in pixels. */
const FRINGE = 4;

/** The connected parts of the mask that lie mostly outside the silhouette. */
const strayFrom = (silhouette: Mask, mask: Mask): Mask => {
  const { regions, labels } = findRegions(mask);
  const inside = new Float32Array(regions.length + 1);
  for (let index = 0; index < labels.length; index++) inside[labels[index]] += silhouette.data[index];
  const isStray = new Uint8Array(regions.length + 1);
  for (const { label, area } of regions) isStray[label] = Number(inside[label] < OWN_SHARE * area);
  return maskFrom(mask, (index) => isStray[labels[index]]);
};

/** Checked apart, since a bystander can touch the person in the picture. Bags are not: silhouettes leave them out. */
const SEPARABLE: Part[][] = [
  ["skin", "glasses", "hair", "head", "shoes"],
  ["top", "outer", "dress", "neckwear"],
  ["bottom"],
];

/** Turns other people, and things mistaken for clothes, into background. The silhouette has the masks' size. */
export const dropStrangers = (parts: Parts, silhouette: Mask): void => {
  const own = grow(silhouette, SILHOUETTE_SLACK * silhouette.height);
  const figure = anyOf(parts, FIGURE);
  const drop = ({ data }: Mask): void => {
    for (let index = 0; index < data.length; index++) if (data[index]) figure.data[index] = 0;
  };
  for (const names of SEPARABLE) drop(strayFrom(own, anyOf(parts, names)));
  drop(strayFrom(own, figure));
  const kept = grow(figure, FRINGE);
  reassign(
    parts,
    FIGURE,
    "background",
    maskFrom(kept, (index) => 1 - kept.data[index]),
  );
};
