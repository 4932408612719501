import { otherSide, type Side } from "../../../geometry/point";
import { lerp, smoothStep } from "../../../geometry/scalar";
import { boxBlur } from "../../../image/blur";
import { alphaOf, sampleMask } from "../../../image/mask";
import { nearerLeg } from "../../body/figure";
import { LEG_REACH } from "../../body/skinShapes";
import { addGrain } from "../../draw/develop";
import { fadeLayer, type Layer } from "../../draw/layer";
import { drawPanel, type Panel, type Texture } from "../../draw/panel";
import type { Scene } from "../../scene";
import { firm, unionOf, where } from "../../wearer/masks";
import { arch, offCentre, type Outcome, paint, type PutOn } from "../prop";
import { findShoe } from "./findShoe";
import { type Foot, standFoot, TOE } from "./foot";
import { cutOf, wrapUpper } from "./upper";

const BLACK: Texture = {
  raster: { width: 2, height: 2, data: new Uint8ClampedArray(16).map((_, at) => (at % 4 === 3 ? 255 : 12)) },
  density: 1,
};
/** In centimetres: the painted foot fades into the leg between these heights. */
const SKIN_FADE = { from: 12, to: 19 };

/** A foot's outline is where its surface turns away, not the edge of its panel, so it is softened afterwards. */
const softenOutline = (layer: Layer): Layer => {
  const cover = boxBlur(alphaOf(layer), 1);
  return fadeLayer(layer, (x, y) => smoothStep(0.3, 0.95, sampleMask(cover, x - layer.left, y - layer.top)));
};

const floorShadow = (foot: Foot, heel: number, scene: Scene): Layer => {
  const panel: Panel = {
    source: () => ({ x: 1, y: 1 }),
    target: (u, v) =>
      foot.project({ forward: lerp(-10, TOE + 6, v), aside: 8.5 * offCentre(u), height: -0.3 - heel * (1 - v) }),
    opacity: (u, v) => 0.55 * smoothStep(0.1, 0.85, arch(u) * Math.sqrt(arch(v))),
  };
  return drawPanel(panel, BLACK, scene);
};

const bareFoot = (foot: Foot, side: Side, scene: Scene): Layer => {
  const raster = scene.skin.legs[side];
  const heightAt = (v: number): number => lerp(SKIN_FADE.to, 1, v);
  const panel: Panel = {
    source: (u, v) => ({ x: lerp(0.05, 0.95, u) * raster.width, y: (lerp(0.92, 1, v) / LEG_REACH) * raster.height }),
    target: (u, v) => foot.project(foot.spotAt(foot.bearingAt(u), heightAt(v), -0.45 * v ** 2)),
    opacity: (_u, v) => smoothStep(SKIN_FADE.to, SKIN_FADE.from, heightAt(v)),
  };
  return addGrain(drawPanel(panel, { raster, density: 1 }, scene), scene);
};

const heelPost = (foot: Foot, heel: number, upper: Panel): Panel => ({
  source: (u) => upper.source(lerp(0.4, 0.6, u), 0.4),
  target: (u, v) =>
    foot.project({ forward: -3, aside: offCentre(u) * lerp(2.6, 0.7, Math.sqrt(v)), height: lerp(1, -heel, v) }),
  exposure: () => 0.7,
});

export const putOnShoes: PutOn = (prop, scene) => {
  const shoe = prop.view !== "side" && findShoe(prop.mask);
  if (!shoe) return null;
  const { figure, parts } = scene;
  const last = cutOf(prop.kind);
  const { heel } = last;
  const upperOn = wrapUpper(prop, shoe);
  const placed = [otherSide(nearerLeg(figure)), nearerLeg(figure)].flatMap((side): Outcome["placed"] => {
    const foot = standFoot(scene, side, last);
    const upper = upperOn(foot);
    const under = [
      floorShadow(foot, heel, scene),
      ...(heel ? [paint(heelPost(foot, heel, upper), prop.filled, scene)] : []),
    ];
    return [
      ...under.map((layer) => ({ depth: "behind" as const, layer })),
      { depth: "feet", layer: softenOutline(bareFoot(foot, side, scene)) },
      { depth: "feet", layer: softenOutline(paint(upper, prop.filled, scene)), shadow: { strength: 0.5, lift: 0.012 } },
    ];
  });
  const ankles = Math.max(figure.pose.ankle.left.y, figure.pose.ankle.right.y);
  const oldFeet = where(parts.skin, (_x, y) => Number(y > ankles));
  return { placed, hides: [unionOf(parts.shoes, firm(parts.shoes), oldFeet)] };
};
