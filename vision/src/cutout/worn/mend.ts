import type { Category } from "@penderie/core";
import { distance } from "../../geometry/point";
import { unionOf, where, within, without } from "../../image/area";
import { grow } from "../../image/distance";
import { areaOf, type Mask, sampleMask } from "../../image/mask";
import { keepRegions, partsOf } from "../../image/regions";
import { centreOfMass, hullOf, sizeOf, topOf } from "../../image/shapes";
import { mirrorAround } from "../mirror";
import { bridged, contactOf, facingOf, TOUCH } from "./bridge";
import type { Layers } from "./layers";

/** As a share of the piece's size: the widest belt or forearm. */
const WIDEST_GAP = 0.42;
/** An arm is only bridged by lines that lean less than this, from 0 to 1. Others would join a cuff to a hip. */
const UPRIGHT = 0.3;
/** As a share of the size: an arm that touches a top within this of its shoulders comes out of an armhole. */
const ARMHOLE = 0.4;
/** A hand in front of a side leaves a ledge, which faces this far upward over this share of the size. */
const LEDGE = { upward: 0.62, width: 0.03 };
/** As shares of the size: the largest nick that the side of a hand leaves, and its mean depth. */
const NICK = { length: 0.45, depth: 0.035 };
/** As a share of the size: how much higher or lower than the other a hidden shoulder is taken to be. */
const SHOULDER = 0.05;
/** In pixels: less contact than this hides nothing, and a shallower bite is only an uneven edge. */
const [LEAST_CONTACT, DENT] = [12, 2];

const below = (row: number, mask: Mask): Mask => where(mask, (_, y) => Number(y > row));

/** The edge runs straight on from where it goes under the cover to where it comes out again. */
const carriedOn = (cloth: Mask, cover: Mask): Mask => {
  const stretches = partsOf(grow(contactOf(cloth, cover), TOUCH), LEAST_CONTACT);
  return within(unionOf(cloth, ...stretches.map((near) => hullOf(within(near, cloth)))), grow(cover, TOUCH));
};

/** What the piece's other side says is behind one part of the cover; null if the two sides do not match. */
const mirrored = (cloth: Mask, part: Mask, cover: Mask): Mask | null => {
  const contact = contactOf(cloth, part);
  const mirror = areaOf(contact) < LEAST_CONTACT ? null : mirrorAround(contact, cloth, grow(cover, TOUCH));
  return mirror && where(grow(part, TOUCH), (x, y) => sampleMask(cloth, mirror(x, y).x, mirror(x, y).y));
};

/** The part of a guess that stands on a ledge of cloth or fills a nick. The rest would be a web from a cuff to the hip. */
const believed = (guess: Mask, cloth: Mask): Mask => {
  const standing = unionOf(cloth);
  const { width, data } = standing;
  for (let index = data.length - width - 1; index >= 0; index--) {
    if (data[index + width] > 0.5) data[index] = Math.max(data[index], guess.data[index]);
  }
  const [added, facing] = [without(standing, cloth), facingOf(cloth)];
  const ledges = where(added, (x, y) => sampleMask(cloth, x, y + 1) * Number(-facing({ x, y }).y > LEDGE.upward));
  const size = sizeOf(cloth);
  return unionOf(
    keepRegions(added, (_, ledge) => ledge > LEDGE.width * size, ledges),
    keepRegions(
      without(guess, cloth),
      ({ area, box }) => box.height < NICK.length * size && area / box.height < NICK.depth * size,
    ),
  );
};

/** Trousers have no cuff for an arm to come out of, so every bite is mended. A waistband's corner needs the other one. */
const behindHands = (cloth: Mask, hands: Mask): Mask => {
  const twins = partsOf(hands, LEAST_CONTACT).flatMap((hand) => mirrored(cloth, hand, hands) ?? []);
  return unionOf(carriedOn(cloth, hands), believed(unionOf(cloth, ...twins), cloth));
};

/** Hair takes a bite out of a shoulder. The other one shows what is missing, or at least how high it reaches. */
const behindLock = (cloth: Mask, lock: Mask, hair: Mask, shoulderRow: number): Mask => {
  const contact = contactOf(cloth, lock);
  if (areaOf(contact) < LEAST_CONTACT) return contact;
  const twin = mirrored(cloth, lock, hair);
  const isMissing = !twin && topOf(contact) > shoulderRow;
  const peak = centreOfMass(where(lock, (_, y) => Number(Math.abs(y - shoulderRow) < 1)));
  const reach = isMissing ? SHOULDER * sizeOf(cloth) : 0;
  const shoulder = where(below(shoulderRow, lock), (x, y) => Number(distance({ x, y }, peak) < reach));
  return within(unionOf(hullOf(unionOf(contact, shoulder)), twin ?? contact), grow(lock, TOUCH));
};

/** The part of a worn piece that its wearer hides with their hair, their arms and what they carry. */
export const hiddenByWearer = (category: Category, { cloth, hair, arms, carried }: Layers): Mask => {
  const [top, size] = [topOf(cloth), sizeOf(cloth)];
  const unbelted = unionOf(cloth, bridged(cloth, carried, WIDEST_GAP * size, 1));
  const joined = unionOf(unbelted, bridged(unbelted, arms, WIDEST_GAP * size, UPRIGHT));

  // Fingertips and their shadows are often read as backdrop.
  const inFront = without(grow(unionOf(arms, carried), TOUCH), joined);
  const sides =
    category === "bottom"
      ? behindHands(joined, inFront)
      : believed(carriedOn(joined, below(top + ARMHOLE * size, inFront)), unbelted);
  const shoulders = partsOf(below(top - SHOULDER * size, hair), LEAST_CONTACT).map((lock) =>
    behindLock(joined, lock, hair, top + SHOULDER * size),
  );
  const hidden = without(unionOf(joined, sides, ...shoulders), cloth);
  return keepRegions(hidden, (_, deep) => deep > 0, without(hidden, grow(cloth, DENT)));
};
