import { type Kind, KINDS_BY_CATEGORY } from "@penderie/core";
import { likeliestCut } from "../garment/chooseFacts";
import type { SeenPiece } from "../types";
import { type Traits, unpackLikeness } from "./likeness";
import { areLikeliest, type Attribute, type Claim, FLAT, given, HEELED } from "./odds";

/** An owner cannot correct the cut of a shoe, so it follows a corrected kind. */
const CUTS_OF_KIND: Partial<Record<Kind, Claim["shoeCut"]>> = {
  heels: HEELED,
  flats: FLAT,
  trainers: FLAT,
  boots: ["flatBoot", "highBoot", "tallBoot", "snowBoot"],
  sandals: ["backless", "flatSandal", "highSandal"],
};

/**
 * The odds of a piece, given its category. A fact that is not the likeliest is its owner's correction or follows from
 * its kind, so it counts as certain. Kind and sleeves are filed as the likeliest pair.
 */
export const traitsOf = ({ facts, likeness }: SeenPiece): Traits => {
  const read = unpackLikeness(likeness);
  const traits = { ...read, kind: given("kind", read, KINDS_BY_CATEGORY[facts.category]) };
  const filed = likeliestCut(facts.category, traits);
  const trusting = (name: Attribute, fact: string | null): Float32Array =>
    fact === null || areLikeliest(name, [fact], traits) ? traits[name] : given(name, traits, [fact]);
  return {
    ...traits,
    colour: trusting("colour", facts.colour),
    style: trusting("style", facts.style),
    hem: trusting("hem", facts.hemLength),
    ...(facts.sleeveLength !== filed.sleeve && { sleeve: trusting("sleeve", facts.sleeveLength) }),
    ...(facts.kind !== filed.kind && {
      kind: trusting("kind", facts.kind),
      shoeCut: given("shoeCut", traits, CUTS_OF_KIND[facts.kind]),
    }),
  };
};
