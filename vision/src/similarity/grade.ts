import learned from "../../models/match.json" with { type: "json" };
import type { SeenPiece } from "../types";
import { dot, type Traits } from "./likeness";
import { type Attribute, ATTRIBUTES, oddsOf } from "./odds";
import { excessVariety, shadeGaps } from "./tints";
import { traitsOf } from "./traitsOf";

const { powers, affinities, shadeCosts, leanings } = learned;
const LOOK_DIRECTIONS = learned.lookDirections.map((direction) => Float32Array.from(direction));

type Weights = typeof learned.weights.top;

const CUT: Attribute[] = ["kind", "style", "sleeve", "hem", "shoeCut"];
/** The fit is lenient, since kinds are often misread. Below this agreement they differ plainly, and the grade is 0. */
const LEAST_KIND_AGREEMENT = 0.17;

/** Below a power of 1, what else a piece resembles counts for more. */
const raised = (odds: Float32Array, power: number): Float32Array => {
  const shares = odds.map((each) => each ** power);
  const total = shares.reduce((sum, share) => sum + share);
  return shares.map((share) => share / total);
};

/** How well each value of an attribute would do for the wanted piece, from 0 to 1. */
const likingsOf = (attribute: Attribute, wanted: Traits): Float32Array => {
  const odds = raised(wanted[attribute], powers.wanted[attribute]);
  return odds.map((_, owned) => odds.reduce((sum, each, value) => sum + each * affinities[attribute][value][owned], 0));
};

/** What the facts leave unsaid, such as a hood, quilting or the kind of print. Of unit length. */
const lookOf = ({ identity }: Traits): number[] => {
  const look = LOOK_DIRECTIONS.map((direction) => dot(direction, identity));
  const length = Math.hypot(...look) || 1;
  return look.map((part) => part / length);
};

/** How much each fault counts for this piece. */
const weightsFor = ({ facts, isCovered }: SeenPiece, wanted: Traits): Weights => {
  const { patterned, covered } = learned.weights;
  const isPatterned = 1 - oddsOf({ pattern: ["plain"] }, wanted);
  const weights = { ...learned.weights[facts.category] };
  for (const name of Object.keys(weights) as (keyof Weights)[]) {
    weights[name] *= patterned[name] ** isPatterned * (isCovered ? covered[name] : 1);
  }
  return weights;
};

/** Grades garments up to 1 for the best stand-in, as training/facts/matcher.py does. */
export const graderFor = (piece: SeenPiece): ((owned: Traits) => number) => {
  const wanted = traitsOf(piece);
  const likings = Object.fromEntries(ATTRIBUTES.map((attribute) => [attribute, likingsOf(attribute, wanted)]));
  const [weights, wantedLook] = [weightsFor(piece, wanted), lookOf(wanted)];
  return (owned) => {
    const agreementIn = (attribute: Attribute): number =>
      dot(likings[attribute], raised(owned[attribute], powers.owned[attribute]));
    if (agreementIn("kind") < LEAST_KIND_AGREEMENT) return 0;
    const faultIn = (attribute: Attribute): number => -weights[attribute] * Math.log(agreementIn(attribute));
    const shade = Math.hypot(...shadeGaps(wanted, owned).map((gap, place) => gap * shadeCosts[place]));
    const [busier, plainer] = [excessVariety(owned, wanted), excessVariety(wanted, owned)];
    // The worst fault counts most: the very colour does not make up for another cut.
    const shortfall = Math.hypot(
      ...CUT.map(faultIn),
      faultIn("colour") + weights.shade * shade,
      faultIn("pattern") + weights.busier * busier + weights.plainer * plainer,
    );
    const look = lookOf(owned);
    const unlikeness = 1 - dot(wantedLook, look) + dot(leanings.wanted, wantedLook) + dot(leanings.owned, look);
    return 1 / (1 + Math.exp(shortfall + weights.look * unlikeness - weights.tolerance));
  };
};
