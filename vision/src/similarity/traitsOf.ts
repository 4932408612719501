import { type Kind, KINDS_BY_CATEGORY } from "@penderie/core";
import { likeliestCut, middlingHem } from "../garment/chooseFacts";
import type { SeenPiece } from "../types";
import { type Traits, unpackLikeness } from "./likeness";
import { areLikeliest, type Attribute, type Claim, FLAT, given, HEELED, oddsOf } from "./odds";

/** An owner cannot correct the cut of a shoe, so it follows a corrected kind. */
const CUTS_OF_KIND: Partial<Record<Kind, Claim["shoeCut"]>> = {
  heels: HEELED,
  flats: FLAT,
  trainers: FLAT,
  boots: ["flatBoot", "highBoot", "tallBoot", "snowBoot"],
  sandals: ["backless", "flatSandal", "highSandal"],
};

/** A hem with lower odds was not read but follows from the kind, as that of trousers under a long coat. */
const LEAST_HEM = 0.1;

/**
 * The odds of a piece, given its category. A fact that is not the likeliest is its owner's correction or follows from
 * its kind, so it counts as certain. Kind and sleeves are filed as the likeliest pair, and the hem as the median.
 */
export const traitsOf = ({ facts, likeness }: SeenPiece): Traits => {
  const read = unpackLikeness(likeness);
  const traits = { ...read, kind: given("kind", read, KINDS_BY_CATEGORY[facts.category]) };
  const filed = likeliestCut(facts.category, traits);
  const trusting = (name: Attribute, fact: string | null): Float32Array =>
    fact === null || areLikeliest(name, [fact], traits) ? traits[name] : given(name, traits, [fact]);
  const hem = middlingHem(facts.kind, traits);
  const isHemAsRead = hem !== null && hem === facts.hemLength && oddsOf({ hem: [hem] }, traits) > LEAST_HEM;
  return {
    ...traits,
    colour: trusting("colour", facts.colour),
    style: trusting("style", facts.style),
    ...(!isHemAsRead && { hem: trusting("hem", facts.hemLength) }),
    ...(facts.sleeveLength !== filed.sleeve && { sleeve: trusting("sleeve", facts.sleeveLength) }),
    ...(facts.kind !== filed.kind && {
      kind: trusting("kind", facts.kind),
      shoeCut: given("shoeCut", traits, CUTS_OF_KIND[facts.kind]),
    }),
  };
};
