import { type Side, SIDES } from "../geometry/point";
import { smoothStep } from "../geometry/scalar";
import { type Mask, unionOf, without } from "../image/mask";
import type { Raster } from "../image/raster";
import type { ClothPanel } from "./cloth/draped";
import type { Worn } from "./cloth/dress";
import { checkCoverage } from "./coverage";
import { compose, type Shadow, type Stacked } from "./draw/compose";
import { develop } from "./draw/develop";
import { fadeLayer, type Layer, mergeLayers } from "./draw/layer";
import { lift } from "./draw/lift";
import { drawPanel } from "./draw/panel";
import type { Depth, Extras } from "./extras/extras";
import type { Scene } from "./scene";
import { uncover } from "./wearer/backdrop";
import { type Bared, bareSkin } from "./wearer/bareSkin";
import { headMask } from "./wearer/head";
import { firm, where } from "./wearer/masks";
import { keepOwnLower, keepOwnUpper } from "./wearer/ownClothes";

const SHADOWS = {
  cloth: { strength: 0.5, lift: 0.02 },
  outer: { strength: 0.6, lift: 0.032 },
  arm: { strength: 0.42, lift: 0.026 },
  head: { strength: 0.3, lift: 0.018 },
} satisfies Record<string, Shadow>;

const baredBy = (worn: Worn[]): Bared => {
  const hemOf = (...categories: Worn["category"][]): number =>
    Math.max(0, ...worn.filter(({ category }) => categories.includes(category)).map(({ hem }) => hem));
  return {
    armsFrom: Math.max(...worn.map(({ sleeveReach }) => sleeveReach)),
    legsFrom: hemOf("bottom", "dress"),
    midriffFrom: hemOf("top", "dress"),
  };
};

/** Takes the old clothes off the photo and stacks skin, new clothes and the person's own head on it. */
export const paintLook = async (worn: Worn[], extras: Extras, scene: Scene): Promise<Raster> => {
  const { figure, parts, zoom } = scene;
  const { levels, unit } = figure;
  const has = (category: Worn["category"]): boolean =>
    worn.some((piece) => piece.category === category || piece.category === "dress");
  const unhidden = (mask: Mask): Mask => extras.hides.reduce(without, mask);
  const bared = baredBy(worn);

  const head = unhidden(headMask(scene));
  const shoes = unhidden(where(firm(parts.shoes), (_x, y) => Number(y > bared.legsFrom - 0.05 * unit)));
  const ownLower = has("bottom") ? [] : [keepOwnLower(scene)];
  const ownUpper = has("top") ? [] : [keepOwnUpper(worn, scene)];
  const kept = unionOf(head, shoes, ...[...ownLower, ...ownUpper].map(({ mask }) => mask));
  const skin = bareSkin(bared, without(without(parts.whole, parts.skin), kept), scene);

  const draw = (panels: ClothPanel[]): Layer =>
    develop(mergeLayers(panels.map((panel) => drawPanel(panel, panel.texture, scene))), scene);
  const [inner, outer] = [false, true].map((isOuter) =>
    worn.filter(({ category }) => (category === "outer") === isOuter).map(({ front }) => draw(front)),
  );
  const underOuter = [...ownLower.map(({ layer }) => layer), ...inner, ...ownUpper.map(({ layer }) => layer)];
  checkCoverage([...underOuter, ...outer], worn, scene);

  const belowShoulder = (layer: Layer): Layer =>
    fadeLayer(layer, (_x, y) => smoothStep(levels.shoulder, levels.armpit + 0.1 * unit, y / zoom));
  /** An arm with every sleeve that shows on it. Under a sleeveless piece, its root goes behind that piece. */
  const dressArm = (side: Side): { behind: Stacked[]; inFront: Stacked[] } => {
    const showing = worn.filter((piece, at) =>
      worn.slice(at + 1).every((over) => over.sleeveReach < piece.sleeveReach),
    );
    const sleeves = showing.flatMap((piece) => (piece.sleeves ? [draw([piece.sleeves[side]])] : []));
    const whole = [skin.arms[side], ...sleeves].map((layer) => ({
      layer,
      shadow: { ...SHADOWS.arm, caster: belowShoulder(layer) },
    }));
    const isRootInFront = worn[worn.length - 1].sleeves !== null;
    const { isBehind, axis } = figure.arms[side];
    if (isRootInFront && !isBehind) return { behind: [], inFront: whole };
    const elbow = axis[axis.length >> 1].y * zoom;
    const toFront = (layer: Layer): Layer =>
      isBehind ? fadeLayer(layer, (_x, y) => smoothStep(elbow, levels.armpit * zoom, y)) : layer;
    return {
      behind: whole,
      inFront: whole.map(({ layer, shadow }) => ({
        layer: toFront(isRootInFront ? layer : shadow.caster),
        shadow: isBehind ? undefined : shadow,
      })),
    };
  };
  const arms = SIDES.map(dressArm);
  const extrasAt = (depth: Depth): Stacked[] => extras.placed.filter((extra) => extra.depth === depth);
  const aboveShoulders = (layer: Layer): Layer =>
    fadeLayer(layer, (_x, y) => Number(y / zoom < levels.shoulder || y / zoom > levels.waist));

  const stack: Stacked[] = [
    ...extrasAt("behind"),
    ...worn.toReversed().flatMap(({ back }) => (back.length ? [{ layer: aboveShoulders(draw(back)) }] : [])),
    ...arms.flatMap(({ behind }) => behind),
    ...[skin.trunk, ...skin.legs, lift(shoes, scene)].map((layer) => ({ layer })),
    ...extrasAt("feet"),
    ...underOuter.map((layer) => ({ layer, shadow: SHADOWS.cloth })),
    ...extrasAt("inner"),
    ...outer.map((layer) => ({ layer, shadow: SHADOWS.outer })),
    ...extrasAt("outer"),
    ...arms.flatMap(({ inFront }) => inFront),
    ...extrasAt("arms"),
    { layer: lift(head, scene), shadow: SHADOWS.head },
    ...extrasAt("head"),
  ];
  return compose(await uncover(without(parts.whole, unionOf(kept, skin.real)), scene), stack, scene);
};
