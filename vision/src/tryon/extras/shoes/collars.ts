import { march, marchTo, pathAt } from "../../../geometry/path";
import { between, bothSides, DOWN, otherSide, outward, type Side, type Sides, SIDES } from "../../../geometry/point";
import { arch, bell, clamp, evenly, lerp, quantile, smoothStep } from "../../../geometry/scalar";
import { seriesAt, smoothSeries, tautOver } from "../../../geometry/series";
import { joinEdges, middleOf, type Patch, patchOf, type Span, widthOf } from "../../../geometry/strip";
import { type Area, where, without } from "../../../image/area";
import { depthInside, shrink } from "../../../image/distance";
import { alphaOf, isInside, sampleMask } from "../../../image/mask";
import { spreadOpaque } from "../../../image/spread";
import { bootTop, furtherLegFirst } from "../../body/figure";
import { addGrain } from "../../draw/develop";
import { fadeLayer } from "../../draw/layer";
import { lift } from "../../draw/lift";
import { drawPanel, type Panel } from "../../draw/panel";
import type { Scene } from "../../scene";
import { keepOwnShoes } from "../../wearer/ownShoes";
import { centimetreOf, type Outcome } from "../prop";
import { behindNearerLeg, shadeAnkle, shinAt } from "./shin";

/** In centimetres: how far down a collar is built, how far it stands off the leg, and how far it dips in front. */
const COLLAR = { depth: 8, ease: 0.3, dip: 1.2 };
/** In centimetres: how far past the leg a heel reaches, how far over the ankle a low shoe does, and how far two may differ. */
const [HEEL_REACH, OVER_ANKLE, UNEVEN] = [4.5, 1, 0.8];
/** In centimetres: this much of a shoe's edge has the colour or the shadow of the old hem. */
const TINTED = 0.7;
/** In centimetres: how far the tongue of a low shoe stands above its collar. */
const TONGUE = 2.5;

/** How far the shoe reaches out past one edge of the leg. It does not reach into the other shoe. */
const reachPast = (shin: Span, edge: Side, twin: Span, shoes: Area, cm: number): number => {
  const toTwin = outward(edge) * (between(middleOf(shin), middleOf(twin)).x - middleOf(shin).x);
  const limit = Math.min(HEEL_REACH * cm, toTwin > 0 ? Math.max(0, toTwin - widthOf(shin) / 2) : Infinity);
  const from = { x: shin[edge].x + outward(edge) * limit, y: shin[edge].y };
  return limit - marchTo(from, { x: -outward(edge), y: 0 }, limit, isInside(shoes));
};

/** How many pixels above the ankle a shoe should close round the leg. Null where the photo shows skin going into it. */
const collarHeight = (side: Side, shoes: Area, scene: Scene): number | null => {
  const { figure, parts } = scene;
  const [cm, ankle] = [centimetreOf(scene), pathAt(figure.legs[side].axis, 1).y];
  const [start, isShoe] = [pathAt(figure.legs[side].axis, bootTop(figure) - 0.12).y, isInside(shoes)];
  const onShin = (u: number, y: number): number =>
    between(shinAt(side, y, scene).left, shinAt(side, y, scene).right, u).x;
  const lowest = ankle + COLLAR.depth * cm;
  const tops = evenly(
    9,
    (u) => start + march({ x: u, y: start }, DOWN, lowest - start, (_, y) => !isShoe(onShin(u, y), y)),
  );
  const top = quantile(tops, 0.15);
  const around = evenly(11, (v) => top + lerp(-2, COLLAR.depth, v) * cm);
  const bare = around.flatMap((y) => evenly(5, (u) => isInside(parts.skin)(onShin(u, y), y))).filter(Boolean);
  if (quantile(tops, 0.6) > lowest - 1 || bare.length > 3) return null;
  // A low shoe that was cut off wider than the leg on both sides went on rising.
  const [shin, twin] = [side, otherSide(side)].map((each) => shinAt(each, top + cm, scene));
  const ledge = Math.min(...SIDES.map((edge) => reachPast(shin, edge, twin, shoes, cm)));
  return ankle - top + clamp(2 * (ledge - COLLAR.ease * cm), 0, 2 * cm) * smoothStep(4, 1, (ankle - top) / cm);
};

/** From round the leg at `top`, stretched taut over what shows of the shoe. */
const collarPatch = (side: Side, top: number, shoes: Area, scene: Scene): Patch => {
  const [cm, { ankle, toe }] = [centimetreOf(scene), scene.figure.pose];
  const { instep } = scene.figure.legs[side];
  const heights = evenly(17, (v) => top + v * COLLAR.depth * cm);
  const edges = bothSides((edge) => {
    const reaches = heights.map((y, row) => {
      const [shin, twin] = [side, otherSide(side)].map((each) => shinAt(each, y, scene));
      // The painted leg widens to the instep.
      const flare = instep
        ? outward(edge) *
          (instep[edge].x - shin[edge].x) *
          smoothStep(Math.min(top, instep[edge].y - 5 * cm), instep[edge].y - cm, y)
        : 0;
      return Math.max(COLLAR.ease * cm + Math.max(0, flare), row && reachPast(shin, edge, twin, shoes, cm));
    });
    const taut = smoothSeries(tautOver(reaches), 1.5);
    // A heel swells out at once under its collar, where an instep slopes away.
    const swell = outward(edge) * (toe[side].x - ankle[side].x) < -HEEL_REACH * cm ? 0.6 : 1;
    return evenly(heights.length, (v, row) => ({
      x: shinAt(side, heights[row], scene)[edge].x + outward(edge) * seriesAt(taut, v ** swell),
      y: heights[row],
    }));
  });
  const level = patchOf(joinEdges(edges.left, edges.right));
  return (u, v) => ({ x: level(u, v).x, y: level(u, v).y + (1 - v) * COLLAR.dip * cm * (arch(u) - 0.5) });
};

/** What stands more than `spared` centimetres above the nearest collar. */
const aboveCollars = (tops: Sides<number>, spared: number, scene: Scene): Area => {
  const [cm, { shoes }] = [centimetreOf(scene), scene.parts];
  const middles = bothSides((side) => middleOf(shinAt(side, tops[side], scene)).x);
  return where(shoes, (x, y, index) => {
    const side = Math.abs(x - middles.left) < Math.abs(x - middles.right) ? "left" : "right";
    // Where one shoe stands before the other, its top cannot be told from that one's shaft.
    const isShared = Math.abs(x - middles[otherSide(side)]) < HEEL_REACH * cm;
    const top = isShared ? Math.min(tops.left, tops.right) : tops[side];
    return clamp(top - y + (COLLAR.dip * (bell(x, middles[side], 2.5 * cm) - 0.4) - spared) * cm) / shoes.data[index];
  });
};

/** Builds up what the old hem hid of the person's own shoes and the new `hem` shows, to one height on both legs. */
export const completeOwnShoes = (hem: number, scene: Scene): Outcome => {
  const { figure, parts, zoom } = scene;
  const [cm, shoes] = [centimetreOf(scene), keepOwnShoes(0, scene)];
  const { left, right } = bothSides((side) => collarHeight(side, shoes, scene));
  if (left === null || right === null) return { placed: [] };
  // A low shoe was hidden by the hem, but the top of the taller of two boots is more likely tights.
  const level = clamp(OVER_ANKLE * cm, Math.min(left, right), Math.max(left, right));
  const tops = bothSides(
    (side) =>
      pathAt(figure.legs[side].axis, 1).y - clamp({ left, right }[side], level - UNEVEN * cm, level + UNEVEN * cm),
  );
  if (hem > Math.max(tops.left, tops.right) + (COLLAR.depth / 2) * cm) return { placed: [] };
  const trimmed = aboveCollars(tops, level < OVER_ANKLE * cm ? TONGUE : 0, scene);

  const seen = lift(without(shoes, trimmed), scene);
  const leather = { raster: spreadOpaque(seen, shrink(alphaOf(seen), TINTED * cm * zoom)), density: zoom };
  const depths = depthInside(alphaOf(seen));
  const wasHidden = (x: number, y: number): number =>
    smoothStep(0.3, 0.7, sampleMask(parts.whole, x / zoom, y / zoom)) *
    smoothStep(1.5 * TINTED, 0.5 * TINTED, sampleMask(depths, x - seen.left, y - seen.top) / (cm * zoom));
  const placed = furtherLegFirst(figure).flatMap((side): Outcome["placed"] => {
    const top = tops[side];
    const target = collarPatch(side, top, shoes, scene);
    const panel: Panel = {
      target,
      source: (u, v) => ({ x: target(u, v).x - seen.left / zoom, y: target(u, v).y - seen.top / zoom }),
      exposure: (u, v) => lerp(0.75, 1.05, arch(u)) + 0.25 * bell(v, 0, 0.05) - 0.15 * bell(v, 0.12, 0.04),
    };
    const collar = addGrain(fadeLayer(drawPanel(panel, leather, scene), wasHidden), scene);
    const shade = fadeLayer(shadeAnkle(side, top + cm, scene), wasHidden);
    return [shade, collar].map((layer) => ({ depth: "feet", layer: behindNearerLeg(layer, side, scene) }));
  });
  return { placed, hides: [trimmed] };
};
