import type { PutOn } from "../prop";
import { cutOf } from "./cut";
import { findShoe } from "./findShoe";
import { findLeather } from "./leather";
import { remake } from "./remake";
import { shoeBothFeet } from "./shoeBothFeet";
import { soleColour } from "./sole";
import { hasClosedToe, wrapStraps } from "./straps";
import { wrapUpper } from "./upper";

export const putOnShoes: PutOn = (prop, scene) => {
  if (prop.view === "side") return "wrongAngle";
  const shoe = findShoe(prop);
  if (!shoe) {
    const leather = findLeather(prop);
    return shoeBothFeet(cutOf(prop.kind), remake(prop, leather), leather.sole, scene);
  }
  const kind = prop.kind === "sandals" && hasClosedToe(prop.sketch, shoe) ? "dressShoes" : prop.kind;
  const wrap = kind === "sandals" ? wrapStraps : wrapUpper;
  return shoeBothFeet(cutOf(kind), wrap({ ...prop, kind }, shoe), soleColour(prop.sketch, shoe), scene);
};
