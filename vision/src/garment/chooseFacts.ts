import {
  CATEGORIES,
  type Category,
  CATEGORY_OF_KIND,
  COLOURS,
  type GarmentFacts,
  hasSleeves,
  HEM_LENGTHS,
  HEM_LENGTHS_BY_CATEGORY,
  type HemLength,
  type Kind,
  KINDS_BY_CATEGORY,
  SLEEVE_LENGTHS,
  type SleeveLength,
  STYLES,
} from "@penderie/core";
import { clamp } from "../geometry/scalar";
import type { Traits } from "../similarity/likeness";
import { oddsOf } from "../similarity/odds";
import type { Reading } from "./readSquare";

/** How well each sleeve length goes with a kind, up to 1. One that is left out never does. */
type Sleeves = Partial<Record<SleeveLength, number>>;

type Limits = { warmth: [least: number, most: number]; sleeves?: Sleeves; hems?: HemLength[] };

const ANY_SLEEVES: Sleeves = { sleeveless: 1, short: 1, threeQuarter: 1, long: 1 };
const PAST_THE_ELBOW: Sleeves = { threeQuarter: 1, long: 1 };
/** On these kinds, sleeves that look shorter are more often folded away or out of the frame. */
const USUALLY_LONG: Sleeves = { short: 0.15, threeQuarter: 0.15, long: 1 };
const PAST_THE_KNEE: HemLength[] = ["calf", "ankle"];

/** What a kind's name already says, so that the facts never contradict each other. */
const LIMITS_OF_KIND: Record<Kind, Limits> = {
  cap: { warmth: [2, 3] },
  beanie: { warmth: [4, 5] },
  hat: { warmth: [1, 5] },
  tShirt: { warmth: [1, 2], sleeves: { short: 1 } },
  longSleeveTop: { warmth: [2, 3], sleeves: PAST_THE_ELBOW },
  tankTop: { warmth: [1, 2], sleeves: { sleeveless: 1 } },
  polo: { warmth: [1, 3] },
  shirt: { warmth: [1, 3] },
  blouse: { warmth: [1, 3] },
  sweater: { warmth: [3, 5] },
  sweatshirt: { warmth: [3, 4], sleeves: USUALLY_LONG },
  hoodie: { warmth: [3, 4], sleeves: USUALLY_LONG },
  jacket: { warmth: [3, 5], sleeves: USUALLY_LONG },
  denimJacket: { warmth: [3, 4], sleeves: USUALLY_LONG },
  leatherJacket: { warmth: [3, 4], sleeves: USUALLY_LONG },
  blazer: { warmth: [2, 4], sleeves: { ...USUALLY_LONG, ...PAST_THE_ELBOW } },
  cardigan: { warmth: [2, 4] },
  coat: { warmth: [4, 5], sleeves: USUALLY_LONG },
  trenchCoat: { warmth: [3, 4], sleeves: USUALLY_LONG, hems: ["thigh", "knee", "calf"] },
  puffer: { warmth: [4, 5], sleeves: USUALLY_LONG },
  gilet: { warmth: [2, 4], sleeves: { sleeveless: 1 } },
  jeans: { warmth: [2, 4], hems: PAST_THE_KNEE },
  trousers: { warmth: [2, 5], hems: PAST_THE_KNEE },
  joggers: { warmth: [2, 4], hems: PAST_THE_KNEE },
  leggings: { warmth: [2, 4], hems: PAST_THE_KNEE },
  shorts: { warmth: [1, 2], hems: ["thigh", "knee"] },
  skirt: { warmth: [1, 4] },
  dress: { warmth: [1, 4] },
  jumpsuit: { warmth: [1, 5] },
  trainers: { warmth: [2, 3] },
  boots: { warmth: [4, 5] },
  sandals: { warmth: [1, 1] },
  heels: { warmth: [1, 3] },
  flats: { warmth: [2, 3] },
  dressShoes: { warmth: [2, 4] },
  bag: { warmth: [3, 3] },
  backpack: { warmth: [3, 3] },
  belt: { warmth: [3, 3] },
  scarf: { warmth: [3, 5] },
  tie: { warmth: [3, 3] },
  glasses: { warmth: [2, 2] },
  necklace: { warmth: [3, 3] },
  watch: { warmth: [3, 3] },
  gloves: { warmth: [5, 5] },
};

/** Where on a body a piece was found makes that category this many times likelier. */
const WORN_AS_WEIGHT = 20;

const best = <T>(values: readonly T[], score: (value: T) => number): T =>
  values.reduce((leader, value) => (score(value) > score(leader) ? value : leader));

/** `odds` runs along `values`. */
export const likeliest = <T>(values: readonly T[], odds: Float32Array, allowed = values): T =>
  best(allowed, (value) => odds[values.indexOf(value)]);

/** A category's odds are those of all its kinds, so a piece torn between blazer and coat is still an outer. */
export const oddsOfCategory = (category: Category, reading: Reading): number =>
  oddsOf({ kind: KINDS_BY_CATEGORY[category] }, reading);

/** Kind and sleeves are chosen together, so that whichever is the surer settles the other. */
export const likeliestCut = (category: Category, traits: Traits): { kind: Kind; sleeve: SleeveLength } =>
  best(
    KINDS_BY_CATEGORY[category].flatMap((kind) =>
      SLEEVE_LENGTHS.flatMap((sleeve) => {
        const fit = (LIMITS_OF_KIND[kind].sleeves ?? ANY_SLEEVES)[sleeve];
        return fit ? { kind, sleeve, odds: fit * oddsOf({ kind: [kind], sleeve: [sleeve] }, traits) } : [];
      }),
    ),
    ({ odds }) => odds,
  );

/** Hems run in order, so the median is taken: odds that a top ends at the knee count for the longest that it can have. */
export const middlingHem = (kind: Kind, traits: Traits): HemLength | null => {
  const allowed = LIMITS_OF_KIND[kind].hems ?? HEM_LENGTHS_BY_CATEGORY[CATEGORY_OF_KIND[kind]];
  const oddsUpTo = (hem: HemLength): number =>
    oddsOf({ hem: HEM_LENGTHS.slice(0, HEM_LENGTHS.indexOf(hem) + 1) }, traits);
  return allowed.find((hem) => oddsUpTo(hem) >= 0.5) ?? allowed.at(-1) ?? null;
};

export const chooseFacts = (reading: Reading, wornAs?: Category): GarmentFacts => {
  const category = best(CATEGORIES, (each) => oddsOfCategory(each, reading) * (each === wornAs ? WORN_AS_WEIGHT : 1));
  const { kind, sleeve } = likeliestCut(category, reading);
  const expectedWarmth = reading.warmth.reduce((sum, odds, index) => sum + odds * (index + 1), 0);
  return {
    category,
    kind,
    colour: likeliest(COLOURS, reading.colour),
    style: likeliest(STYLES, reading.style),
    warmth: clamp(Math.round(expectedWarmth), ...LIMITS_OF_KIND[kind].warmth),
    sleeveLength: hasSleeves(category) ? sleeve : null,
    hemLength: middlingHem(kind, reading),
  };
};
