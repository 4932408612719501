import { across, centreOf, dot, outward, subtract } from "../../../geometry/point";
import { bestOf } from "../../../geometry/scalar";
import { areaOf } from "../../../image/mask";
import { centreOfMass } from "../../../image/shapes";
import type { View } from "../../../types";
import type { Prop, PutOn } from "../prop";
import { wearClosedShoe } from "./closedShoe";
import { cutOf } from "./cut";
import { wearOpenShoe } from "./modelled/openShoe";
import { mirrored, type Pictured, pictured } from "./pictured";
import { planOf } from "./modelled/plan";
import { replaceShoes } from "./replaceShoes";
import { findStance, type Stance } from "./stance";
import type { Shoe } from "./traceShoes";
import { fullnessOf, slantOf, wearableShoes } from "./wearable";

/** A shoe that shows this share as well as its twin is not hidden by it. */
const AS_GOOD = 0.9;
/** In radians: toes look better turned out than in, and a shoe on the foot that it was made for. */
const LIKING = { turnedOut: 0.15, ownFoot: 0.08 };

/** Best is a shoe that faces the camera and that the other does not hide: the larger, lower and fuller one. */
const meritOf = (shoe: Shoe, view: View): number => {
  const lowness = shoe.outline.height + centreOfMass(shoe.outline).y;
  return (
    (areaOf(shoe.outline) * lowness * fullnessOf(shoe) ** (view === "above" ? 9 : 4)) /
    (1 + Math.abs(slantOf(shoe, view)))
  );
};

/** `foot` is -1 for a shoe that is made for the foot on the picture's left, and 1 for the other. */
type Choice = { shoe: Pictured; foot: number };

/** The shoes that show best, and then their mirror images. */
const choicesIn = (prop: Prop): Choice[] => {
  const shoes = wearableShoes(prop, prop.kind);
  const middles = shoes.map(({ outline }) => centreOfMass(outline));
  const merits = shoes.map((shoe) => meritOf(shoe, prop.view));
  const best = shoes.flatMap((shoe, at) => {
    if (merits[at] < AS_GOOD * Math.max(...merits)) return [];
    const foot = Math.sign(dot(subtract(middles[at], centreOf(middles)), across(shoe.heading))) || 1;
    return { shoe: pictured(shoe, prop), foot };
  });
  return [...best, ...best.map(({ shoe, foot }) => ({ shoe: mirrored(shoe), foot: -foot }))];
};

/** Each foot wears the pixels of the closed shoe that is turned most like it. An open pair is built from one plan. */
export const putOnShoes: PutOn = (prop, scene, { worn }) => {
  const choices = choicesIn(prop);
  if (!choices.length) return "wrongAngle";
  const shoeFor = ({ side, turn }: Stance): Pictured =>
    bestOf(
      choices,
      ({ shoe, foot }) =>
        LIKING.ownFoot * foot * outward(side) - Math.abs(shoe.slant - turn - LIKING.turnedOut * outward(side)),
    ).shoe;
  const [cut, hem] = [cutOf(prop.kind, choices[0].shoe), Math.max(0, ...worn.map((piece) => piece.hem))];
  const plans = choices.filter(({ foot }) => foot < 0).map(({ shoe }) => cut.front !== "shaft" && planOf(shoe, cut));
  // A toe cap can pass for lining, but hardly on both shoes.
  const plan = plans.every(Boolean) && plans[0];
  if (plan) return replaceShoes((side) => wearOpenShoe(plan, side, scene), scene);
  return replaceShoes((side) => {
    const stance = findStance(side, cut.heel, scene);
    return wearClosedShoe(shoeFor(stance), cut, stance, hem, scene);
  }, scene);
};
