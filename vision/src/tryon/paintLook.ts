import { pathAt } from "../geometry/path";
import { bothSides, SIDES } from "../geometry/point";
import { type Area, possibly, unionOf, without } from "../image/area";
import type { Raster } from "../image/raster";
import { type ClothPanel, drawCloth } from "./cloth/draped";
import type { Worn } from "./cloth/dress";
import { checkCoverage } from "./coverage";
import { compose, type Stacked } from "./draw/compose";
import { lift } from "./draw/lift";
import type { Shadow } from "./draw/shadow";
import type { Depth, Extras } from "./extras/extras";
import { closeHand, fingersPast } from "./extras/hands/closeHand";
import type { Scene } from "./scene";
import { stackArm } from "./wearer/arms/arms";
import type { Cuff } from "./wearer/arms/realArm";
import { uncover } from "./wearer/backdrop";
import { type Bared, bareSkin, offBareSkin } from "./wearer/bareSkin";
import { shadeOn } from "./wearer/head/hairShade";
import { headMask, liftHead } from "./wearer/head/head";
import { lapelShade } from "./wearer/head/lapelShade";
import { keepCarriedBags, keepHeldBags } from "./wearer/kept/ownClothes";
import { keepOwnLower, withinOwnOutline } from "./wearer/kept/ownLower";
import { keepOwnUpper } from "./wearer/kept/ownUpper";
import { keepOwnShoes } from "./wearer/legs/ownShoes";

const SHADOWS = {
  cloth: { strength: 0.55, lift: 0.028, flare: 2 },
  outer: { strength: 0.68, lift: 0.04 },
  head: { strength: 0.5, lift: 0.024 },
} satisfies Record<string, Shadow>;

const cuffOf = (sleeve: ClothPanel[], reach: number): Cuff => {
  const { target } = sleeve[sleeve.length - 1];
  return { reach, edge: { left: target(0, 1), right: target(1, 1) } };
};

const baredBy = (worn: Worn[]): Bared => {
  const hemOf = (...categories: Worn["category"][]): number =>
    Math.max(0, ...worn.filter(({ category }) => categories.includes(category)).map(({ hem }) => hem));
  const { sleeves, sleeveReach } = worn.toSorted((a, b) => b.sleeveReach - a.sleeveReach)[0];
  return {
    cuffs: sleeves && bothSides((side) => cuffOf(sleeves[side], sleeveReach)),
    legsFrom: hemOf("bottom", "dress"),
    midriffFrom: hemOf("top", "dress"),
  };
};

/** Takes the old clothes off the photo and stacks skin, new clothes and the person's own head on it. */
export const paintLook = async (worn: Worn[], extras: Extras, scene: Scene): Promise<Raster> => {
  const { figure, parts } = scene;
  const has = (category: Worn["category"]): boolean =>
    worn.some((piece) => piece.category === category || piece.category === "dress");
  const unhidden = (area: Area): Area => extras.hides.reduce(without, area);
  const bared = baredBy(worn);

  const clothes = unionOf(parts.top, parts.outer, parts.bottom, parts.dress, parts.neckwear, parts.bag);
  const head = unhidden(headMask(scene));
  const shoes = unhidden(keepOwnShoes(bared.legsFrom, scene));
  const ownLower = has("bottom") ? null : keepOwnLower(scene);
  const ownUpper = has("top") ? null : keepOwnUpper(worn, scene);
  // Behind a bag lies more of the old clothes than could be made up, so while any of them stay, it stays.
  const bags = ownUpper?.arms ? [keepHeldBags(ownUpper.area, scene)] : ownLower ? [keepCarriedBags(scene)] : [];
  const kept = unionOf(head, shoes, ...bags, ...[ownLower, ownUpper].flatMap((own) => own?.area ?? []));
  const skin = bareSkin(bared, without(without(parts.whole, unhidden(parts.skin)), kept), scene);

  const [inner, outer] = [false, true].map((isOuter) =>
    worn.filter(({ category }) => (category === "outer") === isOuter).map(({ front }) => drawCloth(front, scene)),
  );
  const underOuter = [ownLower?.layer ?? [], ownUpper?.top ?? [], inner, ownUpper?.outer ?? []].flat();
  const cloth = [...underOuter, ...outer];
  checkCoverage(cloth, worn, scene);

  // A hand that is lifted across the body lies on the other arm.
  const lowerHandFirst = SIDES.toSorted((a, b) => pathAt(figure.arms[b].axis, 1).y - pathAt(figure.arms[a].axis, 1).y);
  const arms = lowerHandFirst.map((side) => {
    const arm = ownUpper?.arms ? [ownUpper.arms[side].draw(cloth)] : skin.arms[side].draw();
    const grip = extras.grips.find((each) => each.side === side);
    return stackArm(side, grip ? arm.map((part) => closeHand(part, grip, scene)) : arm, worn, cloth, scene);
  });
  const extrasAt = (depth: Depth): Stacked[] => extras.placed.filter((extra) => extra.depth === depth);

  const stack: Stacked[] = [
    ...extrasAt("behind"),
    ...worn.toReversed().flatMap(({ back }) => back.map((panel) => ({ layer: drawCloth([panel], scene) }))),
    { layer: skin.trunk },
    ...outer.map((layer) => lapelShade(layer, scene)),
    ...arms.flatMap(({ behind }) => behind),
    ...(ownLower ? withinOwnOutline(skin.legs, ownLower, scene) : skin.legs),
    { layer: lift(shoes, scene) },
    ...extrasAt("feet"),
    ...underOuter.map((layer) => ({ layer, shadow: SHADOWS.cloth })),
    ...extrasAt("inner"),
    ...outer.map((layer) => ({ layer, shadow: SHADOWS.outer })),
    ...bags.map((bag) => ({ layer: lift(bag, scene) })),
    ...extrasAt("outer"),
    ...arms.flatMap(({ inFront }) => inFront),
    ...arms.flatMap(({ folded }) => folded),
    ...extrasAt("arms"),
  ];

  const gone = unionOf(
    without(parts.whole, unionOf(kept, skin.real)),
    ...(ownLower || ownUpper ? [] : [possibly(clothes)]),
    ...extras.grips.map((grip) => fingersPast(grip, scene)),
  );
  const backdrop = await uncover(gone, scene);
  const underHead = stack.map(({ layer }) => layer);
  const headLayer = liftHead(head, ownUpper ? without(clothes, kept) : clothes, [backdrop, ...underHead], scene);
  const onTop = [
    ...(ownUpper ? [] : [{ layer: shadeOn(underHead, skin.trunk, scene) }]),
    { layer: headLayer, shadow: { ...SHADOWS.head, caster: offBareSkin(headLayer, skin.trunk, cloth) } },
    ...extrasAt("head"),
  ];
  return compose(backdrop, [...stack, ...onTop], scene);
};
