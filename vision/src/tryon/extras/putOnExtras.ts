import { CATEGORY_OF_KIND, type Kind, KINDS_BY_CATEGORY } from "@penderie/core";
import { alphaOf, areaOf } from "../../image/mask";
import type { Worn } from "../cloth/dress";
import { coversHips } from "../cloth/hem";
import type { Scene } from "../scene";
import { carryBag } from "./bag/carryBag";
import { putOnBelt } from "./belt/putOnBelt";
import { setBeside } from "./beside";
import type { Extra, Extras } from "./extras";
import { putOnGloves } from "./hands/gloves";
import { putOnWatch } from "./hands/watch";
import { putOnGlasses } from "./head/putOnGlasses";
import { putOnHat } from "./head/putOnHat";
import { putOnJewellery } from "./jewellery";
import { putOnScarf } from "./neck/scarf";
import { putOnTie } from "./neck/tie";
import { centimetreOf, openProp, type Outcome, type PutOn } from "./prop";
import { completeFeet } from "./shoes/hiddenFeet";
import { putOnShoes } from "./shoes/putOnShoes";

/** A place on the body, with room for so many pieces. `length` is a typical sticker's longer side in centimetres. */
type Place = { kinds: readonly Kind[]; putOn: PutOn; room: number; length: number };

/** In the order of dressing: at one depth, a later piece lies over an earlier one. */
const PLACES: Place[] = [
  { kinds: KINDS_BY_CATEGORY.shoes, putOn: putOnShoes, room: 1, length: 46 },
  { kinds: ["belt"], putOn: putOnBelt, room: 1, length: 80 },
  { kinds: ["tie"], putOn: putOnTie, room: 1, length: 50 },
  { kinds: ["scarf"], putOn: putOnScarf, room: 1, length: 65 },
  { kinds: ["necklace"], putOn: putOnJewellery, room: 1, length: 22 },
  { kinds: ["bag", "backpack"], putOn: carryBag, room: 2, length: 52 },
  { kinds: ["gloves"], putOn: putOnGloves, room: 1, length: 25 },
  { kinds: ["watch"], putOn: putOnWatch, room: 1, length: 10 },
  { kinds: ["glasses"], putOn: putOnGlasses, room: 1, length: 28 },
  { kinds: KINDS_BY_CATEGORY.head, putOn: putOnHat, room: 1, length: 30 },
];

/** In square centimetres. Less is left of a piece when its sticker is not shaped like its kind. */
const LEAST_SHOWN = 1;

const shows = ({ placed }: Outcome, scene: Scene): boolean =>
  placed.some(({ layer }) => areaOf(alphaOf(layer)) > LEAST_SHOWN * (centimetreOf(scene) * scene.zoom) ** 2);

/** Every extra ends up in the picture: worn where its photo allows that, and otherwise beside the figure. */
export const putOnExtras = async (extras: Extra[], worn: Worn[], scene: Scene): Promise<Extras> => {
  const besideIds: string[] = [];
  const outcomes = new Map<Extra, Outcome>();
  for (const { kinds, putOn, room, length } of PLACES) {
    let earlier = 0;
    for (const extra of extras.filter(({ facts }) => kinds.includes(facts.kind))) {
      if (earlier === room) break;
      const prop = await openProp(extra, length, scene);
      const outcome = prop ? putOn(prop, scene, { worn, earlier }) : "wrongAngle";
      if (typeof outcome === "object" && shows(outcome, scene)) {
        outcomes.set(extra, outcome);
        earlier++;
      } else if (outcome !== "noPlace") besideIds.push(extra.id);
    }
  }
  const beside = extras.filter((extra) => !outcomes.has(extra));
  const cards = (await setBeside(beside, scene)).map((layer) => ({ depth: "head" as const, layer }));
  const isShod = [...outcomes.keys()].some(({ facts }) => CATEGORY_OF_KIND[facts.kind] === "shoes");
  const hems = worn.flatMap(({ category, hem }) => (coversHips(category) ? [hem] : []));
  const all = [...(isShod || !hems.length ? [] : [completeFeet(Math.max(...hems), scene)]), ...outcomes.values()];
  return {
    placed: [...all.flatMap(({ placed }) => placed), ...cards],
    hides: all.flatMap(({ hides = [] }) => hides),
    grips: all.flatMap(({ grips = [] }) => grips),
    besideIds,
  };
};
