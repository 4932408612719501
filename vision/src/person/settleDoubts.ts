import { lerp, smoothStep } from "../geometry/scalar";
import { unionOf, where, without } from "../image/area";
import { grow, shrink } from "../image/distance";
import { above, type Mask, maskFrom } from "../image/mask";
import { keepRegions } from "../image/regions";

/** How likely the reading finds a pixel that it did not quite rule out, and one that the try-on would paint out. */
export const READ = { hardly: 0.005, possibly: 0.17 };
/** In pixels: the soft rim of a reading, and half the width of a strap with that rim. */
const [RIM, THIN] = [1.5, 2.5];
/** In pixels: a hint this near a stranger is theirs, and a strap leaves the figure by more. */
const REACH = 8;
/** The reading is torn about what it finds less likely than this on average. A bag counts for half as much again. */
const TORN = 0.87;
/** In pixels, the least and a large stranger, and how likely the network may find each to be the person's. */
const STRANGER = { least: { area: 300, owned: 0.3 }, large: { area: 2000, owned: 0.8 } };
/** How likely the network finds it that a pixel is the person's. */
const OWNED = { hardly: 0.08, possibly: 0.22, likely: 0.55 };
/** The least shares of a missed thing. What lies beside a bag counts as suspected. */
const SHARE = { suspected: 0.1, likely: 0.25 };
/** What the reading did not quite rule out counts as this many times as likely. */
const SUSPICION = 2;
/** Shares of the height: a patch that starts lower is the feet's shadow, and a line a joint in the floor. */
const [FLOOR, SOLES] = [0.8, 0.88];
/** The same: no strap ends this high, where the faces of bystanders are. */
const SHOULDERS = 0.25;

/** How likely each pixel is the person's: to the reading, as their bag, to BlazePose, and to the network that weighs those. */
type Opinions = Record<"read" | "bag" | "silhouette" | "owned", Mask>;

const findStrangers = ({ read, bag, silhouette, owned }: Opinions): Mask => {
  const outlined = grow(silhouette, RIM);
  const { least, large } = STRANGER;
  const torn = keepRegions(
    without(above(read, READ.possibly), outlined),
    ({ area }, sum) => area > least.area && sum < TORN * area,
    maskFrom(read, (index) => read.data[index] + bag.data[index] / 2),
  );
  const disowned = keepRegions(
    torn,
    ({ area }, sum) => sum / area < lerp(least.owned, large.owned, smoothStep(least.area, large.area, area)),
    owned,
  );
  return without(grow(disowned, 2 * RIM), outlined);
};

const findMissed = ({ read, bag, owned }: Opinions, strangers: Mask): Mask => {
  const figure = keepRegions(
    without(above(read, READ.possibly), strangers),
    ({ area }, sum) => sum > OWNED.likely * area,
    owned,
  );
  const suspected = above(read, READ.hardly);
  const hints = without(
    unionOf(suspected, above(owned, OWNED.hardly)),
    unionOf(grow(figure, RIM), grow(strangers, REACH)),
  );
  // A wheel or a kerb stands out as much as a parcel or a strap. Only the reading knows which is which.
  const leads = keepRegions(
    hints,
    ({ area }, sum) => sum > SHARE.suspected * area,
    unionOf(suspected, grow(bag, REACH)),
  );
  const odds = where(leads, (_x, _y, index) => owned.data[index] * lerp(1, SUSPICION, suspected.data[index]));
  const things = keepRegions(
    above(odds, OWNED.possibly),
    ({ area, box }, sum) => sum > SHARE.likely * area && box.top < FLOOR * read.height,
    above(odds, OWNED.likely),
  );
  // What is thin is easy to paint out, so a hint is enough.
  const threads = keepRegions(
    grow(without(leads, grow(shrink(leads, THIN), 2 * THIN)), RIM),
    ({ area, box }, near) =>
      near < area - 1 && box.top < SOLES * read.height && box.top + box.height > SHOULDERS * read.height,
    grow(figure, REACH),
  );
  return keepRegions(unionOf(grow(things, RIM), threads), (_, touching) => touching > 0, grow(figure, 3 * RIM));
};

/** What the reading took wrongly, and what it missed. Half a thing is worse than all or none, so each is judged whole. */
export const settleDoubts = (opinions: Opinions): Record<"strangers" | "missed", Mask> => {
  const strangers = findStrangers(opinions);
  return { strangers, missed: findMissed(opinions, strangers) };
};
