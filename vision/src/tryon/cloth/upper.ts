import type { UpperAnatomy } from "../../anatomy/anatomy";
import { between, bothSides, type Side, SIDES } from "../../geometry/point";
import { clamp, evenly, lerp, offCentre, smoothStep, toAndFro } from "../../geometry/scalar";
import { seriesAt } from "../../geometry/series";
import { middleOf, type Patch } from "../../geometry/strip";
import type { Armhole } from "../body/arms/armShape";
import type { Figure } from "../body/figure";
import { foldedTarget, type Panel, type Texture } from "../draw/panel";
import { type Bodice, type Gathered, hangBodice } from "./bodice";
import type { Clothing } from "./clothing";
import type { Relief } from "./creases";
import type { ClothPanel, Form, Hung } from "./draped";
import { bodiceFolds, foldSeed, tuckFolds } from "./folds";
import { partFronts } from "./fronts";
import { addBulk } from "./hang";
import { foldCollar } from "./neck/collar";
import { finishYoke } from "./neck/finish";
import { flatHood } from "./neck/flatHood";
import { drapeFur } from "./neck/fur";
import { drapeHood } from "./neck/hood";
import { readNeckline } from "./neck/neckline";
import { trimYoke, UNTRIMMED } from "./neck/trim";
import { lightOverLegs, skirtRelief } from "./skirtRelief";
import { drapeSleeve } from "./sleeve";
import { flatSleeves, sleeveReach, underarm } from "./sleeveTube";
import { isTailored } from "./tailor";
import { skyLight, trunkLight, trunkTurn } from "./wrap";
import { shapeYoke, type Yoke } from "./yoke";

/** In units: how far the cloth stands off what is under it. */
const EASE = { inner: 0.014, outer: 0.028, padded: 0.05 };
/** In units: its own weight presses padding down to this. */
const THICKEST_SHOULDER = 0.02;
/** The shares of the way to the neck and to the middle by which a sleeve overlaps the body, so that folds cannot open the seam. */
const SEAM_OVERLAP = { top: 0.07, armpit: 0.06 };
const LINING_LIGHT = 0.45;
/** How readily the cloth creases. */
const SOFTNESS = { inner: 1, outer: 0.7 };

const cutFrom = (texture: Texture, panels: Panel[]): ClothPanel[] => panels.map((panel) => ({ ...panel, texture }));

/** The height of the folds at each place across the trunk and each height in the picture. */
const trunkFolds = (
  { chest, hem, fullness }: Bodice,
  figure: Figure,
  gathered: Gathered,
  softness: number,
  seed: number,
): Relief => {
  const { levels, unit } = figure;
  const folds = bodiceFolds((Math.min(hem, levels.hip) - chest) / unit, softness, seed);
  const gathers = tuckFolds(seed);
  const flutes = skirtRelief(figure, { band: levels.waist, hem, fullness }, seed);
  return (x, y) => {
    if (hem > levels.crotch && y > levels.crotch) return flutes(x, y);
    const bodice = folds(x, (y - chest) / unit);
    if (gathered) return unit * (bodice + gathers(x, (gathered.at - y) / unit));
    const asSkirt = hem > levels.crotch ? smoothStep(levels.waist, levels.crotch, y) : 0;
    return asSkirt ? lerp(unit * bodice, flutes(x, y), asSkirt) : unit * bodice;
  };
};

/** Yoke and bodice as one panel, so that no seam shows between them. */
const joinFront = (yoke: Yoke, bodice: Bodice, folds: Relief, figure: Figure): Required<Panel> => {
  const chestShare = yoke.height / (yoke.height + bodice.hem - bodice.chest);
  const joined =
    (above: Patch, below: Patch): Patch =>
    (u, v) =>
      v < chestShare ? above(u, v / chestShare) : below(u, (v - chestShare) / (1 - chestShare));
  const levelAt = (v: number): number => lerp(bodice.chest - yoke.height, bodice.hem, v);
  const target = joined(yoke.target, bodice.target);
  const trim = trimYoke(yoke, figure.unit);
  const light = evenly(40, (v) =>
    skyLight(((target(0, v).y + target(1, v).y) / 2 - figure.levels.shoulder) / figure.unit),
  );
  const overLegs = lightOverLegs(figure, bodice.fullness);
  const shape: Required<Omit<Panel, "exposure" | "opacity">> = {
    source: joined(yoke.source, bodice.source),
    target,
    turn: (u, v) => trunkTurn(u) * lerp(0.4, 1, smoothStep(0.65 * chestShare, 1.1 * chestShare, v)),
    relief: (u, v) => folds(offCentre(u), levelAt(v)),
  };
  const folded = foldedTarget(shape);
  return {
    ...shape,
    exposure: (u, v) => {
      const [x, y] = [offCentre(u), levelAt(v)];
      return seriesAt(light, v) * trunkLight(x, (y - bodice.chest) / figure.unit) * overLegs(x, y);
    },
    opacity: (u, v) => (v < chestShare ? trim(folded(u, v)) : UNTRIMMED),
  };
};

/** The inside of an outer's back, cut from beside its buttons. Between shoulders and waist the body hides all of it. */
const liningOf = ({ source, target, chest, hem }: Bodice, { levels }: Figure): Panel => {
  const belowWaist = (v: number): number => lerp(clamp((levels.waist - chest) / (hem - chest), 0, 0.9), 0.96, v);
  return {
    source: (u, v) => source(lerp(0.08, 0.3, toAndFro(2 * u)), belowWaist(v)),
    target: (u, v) => target(lerp(0.1, 0.9, u), belowWaist(v)),
    exposure: () => LINING_LIGHT,
  };
};

/** A top, an outer or a dress. */
export const drapeUpper = (piece: Clothing<UpperAnatomy>, form: Form, gathered: Gathered): Hung => {
  const { anatomy, facts, bolt, sleeves: sleeveCloth } = piece;
  const { figure, fit } = form;
  const layer = facts.category === "outer" ? "outer" : "inner";
  const isOpen = layer === "outer" && fit.isOpen;
  const hoodCloth = flatHood(piece);
  const isPadded = facts.kind === "puffer" || (layer === "outer" && facts.warmth === 5);
  const ease = EASE[isPadded ? "padded" : layer] * figure.unit * lerp(1, fit.room, 0.6);
  const [softness, seed] = [SOFTNESS[layer], foldSeed(piece, fit)];

  const bodice = hangBodice(piece, form, ease, gathered);
  const { outline, scale, hem } = bodice;
  const [flatChest, chest] = [bodice.source, bodice.target].map((patch) => ({ left: patch(0, 0), right: patch(1, 0) }));
  const neckline = readNeckline(piece, flatChest, hoodCloth !== null);
  const thickness = sleeveCloth || layer === "outer" ? Math.min(0.55 * ease, THICKEST_SHOULDER * figure.unit) : 0;
  const yoke = shapeYoke({ piece, neckline, figure, flatChest, chest, thickness, scale }, bodice);
  const closed = joinFront(yoke, bodice, trunkFolds(bodice, figure, gathered, softness, seed), figure);

  const tubes = flatSleeves(anatomy);
  const reach = tubes ? sleeveReach(piece, Math.max(tubes.left.length, tubes.right.length) * scale, form) : 0;
  const armholeOn = (side: Side): Armhole => ({
    top: between(yoke.shoulder[side], yoke.neck[side], SEAM_OVERLAP.top),
    tip: yoke.shoulder[side],
    armpit: between(outline[0][side], middleOf(outline[0]), SEAM_OVERLAP.armpit),
  });
  const setting = {
    scale,
    thickness: 0.55 * ease,
    trunk: addBulk(form.bulk, outline),
    reach,
    isTailored: isTailored(piece),
    isPatterned: anatomy.isPatterned,
    softness,
    seed,
  };
  const sleevesOn: Hung["sleevesOn"] = (posed) => {
    if (!tubes || !sleeveCloth) return null;
    const sleeves = bothSides((side) => {
      const sleeve = { ...setting, flat: tubes[side], texture: sleeveCloth[side], armhole: armholeOn(side) };
      return drapeSleeve(sleeve, side, { ...form, figure: posed });
    });
    return { sleeves, underarms: SIDES.map((side) => underarm(sleeves[side][0], side, setting.trunk, figure.unit)) };
  };

  const finish = finishYoke(yoke, piece, figure);
  const hood = hoodCloth && drapeHood(hoodCloth, figure, yoke.throat, isOpen);
  const fronts = layer === "outer" ? partFronts(closed, yoke.edge, piece, form) : null;
  const rolls = [...(hood?.front ?? []), ...drapeFur(piece, figure, yoke.throat, isOpen)];
  return {
    back: [...(hood ?? finish).back, ...cutFrom(bolt, layer === "outer" ? [liningOf(bodice, figure)] : [])],
    front: [
      ...finish.under,
      ...cutFrom(bolt, fronts?.panels ?? [closed]),
      ...foldCollar(piece, yoke, fronts?.foldEnds, form),
      ...(isOpen ? [] : finish.over),
      ...rolls,
    ],
    hood: rolls,
    sleevesOn,
    sleeveReach: reach,
    outline,
    hem,
  };
};
