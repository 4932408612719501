import { spanAt, widthOf } from "../../../geometry/strip";
import { isSliver } from "../prop";
import { lowerEdge, rowSpans } from "../silhouette";
import type { HatPhoto } from "./levelHat";

/** What a hat's photo shows. A `dome` could be a beanie or a cap that is seen head on. */
export type HatForm = "capHeadOn" | "capFromAside" | "brimmed" | "beanie" | "beret" | "dome";

/**
 * Height over width: the most for a cap from aside, for a hat with a plain brim and for one that merely flares, and the
 * least and the usual for a cap from above.
 */
const ASPECT = { sideOn: 0.66, brimmed: 0.8, flared: 0.92, tall: 1.12, long: 1.25 };
/** As a share of its width: a hem that dips or arches less than this is straight, one that dips more is round, and only ear flaps arch further. */
const DIP = { straight: 0.04, round: 0.065, flaps: -0.25 };
/** As shares of its width: the crown inside a stiff brim and inside a crumpled one, and one that would hide any. */
const CROWN = { slim: 0.73, stout: 0.82, whole: 0.9 };
/** As shares of its width: the narrowest top that is no point or bobble, and the most room behind a side-on cap's crown. */
const [BLUNT, BEHIND_CAP] = [0.36, 0.11];
/** With less room than this behind the crown, what sticks out in front is a visor. */
const FLUSH = 0.025;
/** The share of a hat that its mirror image covers, when nothing sticks out on one side, and when all of it lies within its brim. */
const [EVEN, OVAL] = [0.92, 0.965];
/** How much an outline must speak for a brim, by a slim crown, a round hem and a low whole. */
const BRIM = 0.04;
/** From its own level a bucket hat has a straight hem, but it is low, and its top nearly as wide as its crown. */
const BUCKET = { square: 0.78, crown: 0.79, aspect: 0.75 };

/** As shares of the hat's width. `crown` is measured above any brim, and `behind` is the lesser room beside it. */
type Outline = Record<"aspect" | "dip" | "top" | "crown" | "behind", number> & { isLopsided: boolean };

const measure = ({ mask, symmetry }: HatPhoto): Outline => {
  const { width, height } = mask;
  const [rows, hem] = [rowSpans(mask), lowerEdge(mask, 0.15 * width, 0.85 * width)];
  const crown = spanAt(rows, 0.33);
  return {
    aspect: height / width,
    dip: (hem(0.5) - (hem(0) + hem(1)) / 2) / width,
    top: widthOf(spanAt(rows, 0.15)) / width,
    crown: widthOf(crown) / width,
    behind: Math.min(crown.left.x, width - crown.right.x) / width,
    isLopsided: symmetry < EVEN && height < ASPECT.tall * width,
  };
};

/** The form of an outline that leaves no doubt. */
const plainToSee = ({ aspect, dip, top, crown, behind, isLopsided }: Outline, { view }: HatPhoto): HatForm | null => {
  if (dip < DIP.flaps) return "beanie";
  if (view === "above" && aspect > ASPECT.long && dip > DIP.straight) return "capHeadOn";
  if (view === "side" && isLopsided && aspect < ASPECT.sideOn && behind < BEHIND_CAP) return "capFromAside";
  const hasBrim = crown < CROWN.slim && aspect < ASPECT.brimmed && 1 - crown + 2 * dip - aspect / 2 > BRIM;
  const isBucket = top > BUCKET.square * crown && crown < BUCKET.crown && aspect < BUCKET.aspect;
  return (hasBrim || isBucket) && top > BLUNT && behind > BEHIND_CAP ? "brimmed" : null;
};

/** The form of the kind that it is filed as, unless that takes a brim or a visor of which there is no sign. */
const asFiled = (
  { aspect, dip, top, crown, behind, isLopsided }: Outline,
  { kind, view, symmetry }: HatPhoto,
): HatForm | null => {
  const isRound = dip > DIP.round;
  if (kind === "beanie") return view === "above" && isRound ? "beret" : "beanie";
  if (kind === "hat") {
    if (isRound && crown > CROWN.whole) return symmetry > OVAL && aspect < ASPECT.brimmed ? "brimmed" : null;
    const isFlared = crown < CROWN.stout && aspect < ASPECT.flared && behind > FLUSH;
    return dip > DIP.straight || isFlared ? "brimmed" : "dome";
  }
  if (top < BLUNT && aspect > ASPECT.brimmed) return "beanie";
  if (isLopsided || (isRound && aspect < ASPECT.brimmed && crown > CROWN.stout)) return "capFromAside";
  if (crown < BUCKET.crown && aspect < BUCKET.aspect) return "brimmed";
  if (dip < -DIP.straight && crown > BUCKET.crown) return "capHeadOn";
  return (isRound ? aspect > 1 : aspect > ASPECT.tall && view === "above") ? "capHeadOn" : "dome";
};

/** Hats are easily misfiled, so the outline comes first. Null for a sliver, or a stiff hat whose photo shows little but its top. */
export const formOf = (hat: HatPhoto): HatForm | null => {
  if (isSliver(hat.mask)) return null;
  const outline = measure(hat);
  return plainToSee(outline, hat) ?? asFiled(outline, hat);
};
