import { bothSides, outward } from "../../../../geometry/point";
import { bell, clamp, lerp, smoothStep, toAndFro } from "../../../../geometry/scalar";
import { boxBlur } from "../../../../image/blur";
import { colourBetween } from "../../../../image/colour";
import { depthInside, distanceOutside } from "../../../../image/distance";
import { type Mask, maskFrom, sampleMask } from "../../../../image/mask";
import type { Raster } from "../../../../image/raster";
import { hullOf, indicesIn } from "../../../../image/shapes";
import { spreadColour } from "../../../../image/spread";
import { shareByColour } from "../../../../person/shareByColour";
import { layerAt } from "../../../draw/layer";
import { claimOf, type CloseUp, closeUpOf, HEEL_DEPTH, type Mend } from "./closeUp";
import { type Collar, shaftOf, type Wearer } from "./collars";

/** In centimetres: how far a shoe stands off the leg at least, and at most for a low one and for a boot. */
const EASE = { least: 0.35, most: [0.4, 0.7] } as const;
/** A shoe slopes out from its collar for so many centimetres from the front and the side, though not toward a toe that is turned so far aside. */
const SHOULDER = [4, 2] as const;
const TURNED = [0.1, 0.8] as const;
/** In centimetres: the radius of a heel, and how far behind the ankle it is. */
const HEEL = { radius: 3.1, behind: 1.2 };
/** In centimetres under a boot's rim: any lower, it bends into its foot. */
const STRAIGHT_SHAFT = 7;
/** A shoe with these odds of being cloth is painted over, as are so many centimetres round it. A cuff may reach further. */
const DOUBT = { odds: 0.15, rim: 0.6, cuff: 2.5 };
/** So many centimetres of the shoe are mirrored into the gap, and count for this share. Over `fade` more the rest turns plain. */
const MIRRORED = { depth: 2.5, share: 0.5, fade: 1.8 };
/** The share of its light that the patch keeps at its edge, and the grey levels of its highlight. */
const [EDGE_LIGHT, SHEEN] = [0.72, 12];
/** In centimetres: half the width of the rim, which catches the light. */
const LIP = 0.3;
/** In pixels: the width of a cut edge. */
const SOFTNESS = 1.8;

/** Where a shoe can be. What stands out of that is a cuff, a strap or tights. */
const roomFor = (collar: Collar, { box, cm, aside, below }: CloseUp): Mask => {
  const widest = collar.radius + lerp(...EASE.most, shaftOf(collar));
  const lowest = lerp(...SHOULDER, Math.abs(collar.turn));
  // A toe that points away can lie as high in the picture as its collar.
  const toToe = bothSides((side) => smoothStep(...TURNED, collar.turn * outward(side)));
  return maskFrom(box, (at) => {
    const past = Math.abs(aside[at]) - widest;
    const shoulder =
      past > 0 ? lerp(Math.min(2 * past, lowest), -0.3 * past, aside[at] < 0 ? toToe.left : toToe.right) : 0;
    return clamp(0.5 + ((below[at] - shoulder) * cm) / SOFTNESS);
  });
};

/** Drawn taut round the collar, the heel and what shows of the shoe. It never covers floor that the photo shows. */
const wholeOutline = (collar: Collar, closeUp: CloseUp, { data: room }: Mask): Mask => {
  const [{ radius, turn, height }, { box, shoes, cloth, aside, below, claim }] = [collar, closeUp];
  const isLow = shaftOf(collar) < 1;
  const corners = maskFrom(box, (at) => {
    if (Math.abs(aside[at]) < radius + EASE.least && Math.abs(below[at]) < 1) return 1;
    const toHeel = (aside[at] + HEEL.behind * turn) ** 2 + (below[at] - height - HEEL_DEPTH) ** 2;
    if (isLow && toHeel < HEEL.radius ** 2) return 1;
    return claim[at] > 0 && (isLow || below[at] < STRAIGHT_SHAFT) ? shoes[at] * room[at] : 0;
  });
  const hull = boxBlur(hullOf(corners), 2).data;
  return maskFrom(box, (at) => room[at] * smoothStep(0.25, 0.75, Math.min(hull[at], shoes[at] + cloth[at])));
};

/** Next to the old clothes, a cuff that was read as shoe is told by its colours. */
const possiblyCloth = ({ box, cm, view, shoes, cloth }: CloseUp): Mask => {
  const both = maskFrom(box, (at) => shoes[at] + cloth[at]);
  const gaps = distanceOutside(maskFrom(box, (at) => (cloth[at] > DOUBT.odds ? both.data[at] : 0))).data;
  const asCloth = maskFrom(box, (at) => Math.max(cloth[at], gaps[at] < DOUBT.cuff * cm ? 0.4 * both.data[at] : 0));
  shareByColour(both, [asCloth, maskFrom(box, (at) => both.data[at] - asCloth.data[at])], view);
  const { data } = boxBlur(asCloth, 1);
  return maskFrom(box, (at) => Number(!gaps[at] || data[at] > 0.6));
};

/** Goes on with the `known` part of a shoe over the rest of its outline, laces and stripes included. */
const continued = (
  known: Mask,
  opacity: Mask,
  depths: Mask,
  collar: Collar,
  closeUp: CloseUp,
  light: number,
): Raster => {
  const { box, cm, view, aside, below } = closeUp;
  const [raster, gaps, indices] = [spreadColour(view, known), distanceOutside(known).data, indicesIn(known)];
  // The lowest rows are its sole.
  const usual = colourBetween(view, indices.slice(0, 1 + 0.8 * indices.length), 0.4, 0.65);
  opacity.data.forEach((cover, at) => {
    if (!cover) return;
    const reach = gaps[at] + MIRRORED.depth * cm * toAndFro(gaps[at] / cm / MIRRORED.depth);
    const from = at + Math.round(0.7 * collar.turn * reach) + box.width * Math.round(reach);
    const plainness = smoothStep(0, MIRRORED.fade, gaps[at] / cm);
    const shade = lerp(EDGE_LIGHT, 1, smoothStep(0, cm, depths.data[at]));
    const onLip = bell(below[at], LIP, LIP);
    const sheen = SHEEN * (onLip + plainness * bell(aside[at] / collar.radius, 0.4 * light, 0.4));
    for (let channel = 0; channel < 3; channel++) {
      const plain = lerp(raster.data[4 * at + channel], usual[channel], plainness);
      const level = known.data[from] ? lerp(plain, view.data[4 * from + channel], MIRRORED.share) : plain;
      raster.data[4 * at + channel] = level * shade + sheen;
    }
    raster.data[4 * at + 3] = 255 * cover;
  });
  return raster;
};

/** Cuts the person's own shoe to its collar, and paints what the old hem hid of it. */
export const mendShoe = (collar: Collar, wearer: Wearer): Mend | null => {
  const closeUp = closeUpOf(collar, wearer);
  const { box, cm, shoes } = closeUp;
  const room = roomFor(collar, closeUp);
  const outline = wholeOutline(collar, closeUp, room);
  const depths = depthInside(outline);
  const toCloth = distanceOutside(possiblyCloth(closeUp)).data;
  const opacity = maskFrom(box, (at) => outline.data[at] * smoothStep(DOUBT.rim * cm, 0.5, toCloth[at]));
  const known = maskFrom(box, (at) => Number(opacity.data[at] < 0.4 && shoes[at] > 0.5 && depths.data[at] > cm / 2));
  if (!known.data.includes(1)) return null;

  const patch = layerAt(box, continued(known, opacity, depths, collar, closeUp, wearer.lighting.side));
  const claimAt = claimOf(collar.side, wearer);
  return {
    collar,
    patch,
    cutAt: (x, y) => {
      const isBeside = y > box.top && (x < box.left || x > box.left + box.width);
      const outside = isBeside ? 0 : y < box.top ? 1 : 1 - sampleMask(room, x - box.left, y - box.top);
      return outside && outside * clamp(claimAt({ x, y }) + 0.5);
    },
  };
};
