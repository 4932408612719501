import { scaleSize } from "../geometry/box";
import { grow } from "../image/distance";
import { firm, unionOf, without } from "../image/area";
import { above, areaOf, type Mask, resizeMask } from "../image/mask";
import { keepRegions } from "../image/regions";
import { anyOf, FIGURE, figureOf } from "./parseParts";
import type { Part, Parts } from "./person";

/** A patch of skin, hair or cloth is the person's own if this share of it lies in their silhouette. */
const OWN_SHARE = 0.15;
/** Patches are told apart in copies this many pixels tall, in which the silhouette may be `SLACK` pixels off. */
const HEIGHT = 224;
const SLACK = 4;

/** A bag hangs on the person by a handle that the reading finds this likely, and loses for up to `SLACK` pixels. */
const HANDLE = 0.02;

/** These are also checked apart, since a bystander can touch the person in the picture. Silhouettes leave out bags. */
const LAYERS: Part[][] = [
  ["skin", "glasses", "hair", "head", "shoes"],
  ["top", "outer", "dress", "neckwear", "bottom"],
];

export const toBackground = (parts: Parts, { data: shares }: Mask): void => {
  const [figure, background] = [FIGURE.map((part) => parts[part].data), parts.background.data];
  for (let index = 0; index < shares.length; index++) {
    if (!shares[index]) continue;
    for (const data of figure) {
      const amount = data[index] * shares[index];
      data[index] -= amount;
      background[index] += amount;
    }
  }
};

/** Turns other people, and things mistaken for clothes, into background. The silhouette covers the masks' view. */
export const dropStrangers = (parts: Parts, silhouette: Mask): void => {
  const size = scaleSize(parts.background, HEIGHT / parts.background.height);
  const own = grow(resizeMask(silhouette, size), SLACK);
  const [figure, bag, ...layers] = [figureOf(parts), parts.bag, ...LAYERS.map((names) => anyOf(parts, names))].map(
    (mask) => resizeMask(mask, size),
  );
  const handles = grow(above(bag, HANDLE), SLACK / 2);
  const strays = unionOf(
    ...[unionOf(figure, handles), ...layers].map((mask) =>
      keepRegions(firm(mask), ({ area }, inside) => inside < OWN_SHARE * area, own),
    ),
  );
  if (areaOf(strays) === 0) return;
  const rest = without(figure, strays);
  toBackground(parts, resizeMask(without(grow(strays, 2), grow(rest, 1)), parts.background));
};
