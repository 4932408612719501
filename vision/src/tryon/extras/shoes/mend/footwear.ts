import { type Box, clipBox, padBox } from "../../../../geometry/box";
import type { Point } from "../../../../geometry/point";
import { clamp, lerp, smoothStep } from "../../../../geometry/scalar";
import { seriesAt } from "../../../../geometry/series";
import { type Area, areaIn, boxOf, where } from "../../../../image/area";
import { boundsOf, createMask, type Mask } from "../../../../image/mask";
import { type Leg, placeOn } from "../../../body/figure";
import type { Layer } from "../../../draw/layer";
import { type ByteMask, toBytes } from "../../../packing";
import { bareInstep } from "./bareInstep";
import { type Collar, findCollars, type Wearer } from "./collars";
import { lacksFoot } from "./lacksFoot";
import { mendShoe } from "./mendShoe";

/** The person's own shoes without the old clothes: what the photo shows of them, and what is painted on at each collar. */
export type Footwear = { shoes: ByteMask; mends: { collar: Collar; patch: Layer }[] };

/** A tall boot starts above this share of the leg, and its shaft is at most so much wider. */
const TALL_BOOT = { from: 0.88, ease: 1.27 };
/** In pixels: the soft edge of a shoe. */
const RIM = 4;
/** In units, between two straps. */
const WIDEST_GAP = 0.19;

const inShaft = (point: Point, leg: Leg): number => {
  if (leg.shodFrom > TALL_BOOT.from) return 0;
  const { t, gap } = placeOn(leg, point);
  return t > leg.shodFrom ? clamp((TALL_BOOT.ease * seriesAt(leg.radii, t) - gap) / RIM + 0.5) : 0;
};

const bridgeGaps = (shoes: Mask, { left, top, width, height }: Box, widest: number): Mask => {
  const bridged = createMask(shoes);
  for (let x = left; x < left + width; x++) {
    for (let y = top, last = -Infinity; y < top + height; y++) {
      if (shoes.data[y * shoes.width + x] <= 0.5) continue;
      for (let row = y - last < widest ? last : y; row <= y; row++) bridged.data[row * shoes.width + x] = 1;
      last = y;
    }
  }
  return bridged;
};

/** Tights between straps, or a part of a boot that was misread, would otherwise leave a foot in two pieces. */
const wholeShoes = ({ figure: { legs, unit }, parts: { shoes, skin, whole } }: Wearer): Area => {
  // Dark shorts can be faintly taken for shoes, and would stretch the search over both legs.
  const box = clipBox(padBox(boundsOf(shoes) ?? boxOf(shoes), RIM), shoes);
  const bridged = bridgeGaps(shoes, box, WIDEST_GAP * unit).data;
  return where(areaIn(whole, box), (x, y, at) => {
    const isCloth = skin.data[at] <= 0.3 && shoes.data[at] < 0.75;
    const withShoe = isCloth ? Math.max(bridged[at], inShaft({ x, y }, legs.left), inShaft({ x, y }, legs.right)) : 0;
    return smoothStep(0.3, 0.75, lerp(shoes.data[at], whole.data[at], withShoe)) / whole.data[at];
  });
};

/** Null where too little of the shoes shows to mend them. */
export const mendFootwear = (wearer: Wearer): Footwear | null => {
  if (lacksFoot(wearer)) return null;
  const mended = findCollars(wearer).flatMap((collar) => (collar.isOpen ? bareInstep : mendShoe)(collar, wearer) ?? []);
  const keptAt = (x: number, y: number): number => clamp(mended.reduce((kept, { cutAt }) => kept - cutAt(x, y), 1));
  return {
    shoes: toBytes(where(wholeShoes(wearer), keptAt)),
    mends: mended.map(({ collar, patch }) => ({ collar, patch })),
  };
};
