import { noise } from "../../../geometry/noise";
import { across, dot, outward, type Point, type Side } from "../../../geometry/point";
import { arch, bell, evenly, extentOf, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { middleOf, widthOf } from "../../../geometry/strip";
import { meanColour } from "../../../image/colour";
import { isInside } from "../../../image/mask";
import type { Rgb } from "../../../image/raster";
import { pointsIn } from "../../../image/shapes";
import { LEG_REACH } from "../../body/skinShapes";
import type { Solid } from "../../draw/solid";
import type { Scene } from "../../scene";
import type { Texel } from "../texture";
import type { Cut } from "./cut";
import type { Fitting } from "./fitShoe";
import { shinAt, shinShareAt } from "./shin";
import type { Stance } from "./stance";
import type { Shoe } from "./traceShoes";

/** In centimetres: the painted foot fades into the leg over this length. */
const FADE = 5;
/** An instep faces the sky, and is this much lighter than the shin. */
const INSTEP_LIGHT = 1.07;
/** How far down the leg its colour is taken. Any lower, it has the old shoe's shadow. */
const SHIN = 0.98;
/** In a sandal that is open this far along, the toes end where its lining does. The rest is the edge of its sole. */
const OPEN_TOE = 0.74;
/** From the little toe's side to the big one's: the gaps between toes, and how far along a shoe the toes end. */
const TOE_GAPS = [0.19, 0.33, 0.48, 0.64];
// prettier-ignore
const TOE_TIPS: Profile = [[0.08, 0.86], [0.3, 0.925], [0.58, 0.965], [0.8, 0.97], [0.96, 0.94]];

export const footColour = (side: Side, { skin: { legs } }: Scene): Rgb =>
  meanColour(
    legs[side],
    evenly(7, (u) => ({ x: lerp(0.25, 0.75, u) * legs[side].width, y: (SHIN / LEG_REACH) * legs[side].height })),
  );

/** Skin is redder where it turns from the light. */
export const litSkin = ([red, green, blue]: Rgb, light: number): Rgb => [
  red * light ** 0.85,
  green * light,
  blue * light ** 1.05,
];

/** The skin of a foot that lies in a shoe's photo. */
export const footIn = (
  { outline, lining, heading }: Shoe,
  { depthAt }: Fitting,
  { front, isSandal }: Cut,
  { side }: Stance,
  scene: Scene,
): ((point: Point) => Texel) => {
  const [red, green, blue] = footColour(side, scene);
  const points = pointsIn(outline);
  const [heel, tip] = extentOf(points.map((point) => dot(point, heading)));
  const [, opening] = extentOf(
    points.map((point) => (isInside(lining)(point.x, point.y) ? dot(point, heading) : heel)),
  );
  const toe = isSandal && opening > lerp(heel, tip, OPEN_TOE) ? Math.min(tip, lerp(heel, opening, 1.02)) : tip;
  const inwardOf = (point: Point): number => -outward(side) * dot(point, across(heading));
  const [outer, inner] = extentOf(points.filter((point) => dot(point, heading) > lerp(heel, toe, 0.8)).map(inwardOf));
  return (point) => {
    const [inward, along] = [(inwardOf(point) - outer) / (inner - outer), (dot(point, heading) - heel) / (toe - heel)];
    if (front !== "open" && along > OPEN_TOE) return [0, 0, 0, 0];
    const inGap = along > 0.6 ? Math.max(...TOE_GAPS.map((gap) => bell(inward, gap, 0.024))) : 0;
    const toTip = profileAt(TOE_TIPS, inward) - 0.014 * inGap - along;
    const [depth, onToes] = [depthAt(point), smoothStep(lerp(0.09, 0.16, inward), 0.04, toTip)];
    const onNail = bell(toTip, 0.028, 0.014) * smoothStep(0.05, 0, inGap);
    const light =
      lerp(0.76, INSTEP_LIGHT + 0.05 * onToes, smoothStep(0, lerp(3.2, 2, onToes), depth)) *
      lerp(0.86, 1, smoothStep(0, 0.04, toTip)) *
      (1 - 0.24 * inGap * onToes + 0.13 * onNail + 0.035 * noise(5 * inward, 4 * along));
    // Skin is redder where it turns from the light.
    return [
      red * light ** 0.85,
      green * light * (1 - 0.04 * onToes),
      blue * light ** 1.05,
      smoothStep(0.35, 0.7, depth) * smoothStep(0, 0.012, toTip),
    ];
  };
};

/** The leg from above a shoe, spreading into the instep. */
export const ankleInto = ({ mouth, toe }: Fitting, { side, cm, ankle, ground }: Stance, scene: Scene): Solid => {
  const leg = scene.skin.legs[side];
  const [from, bend, to] = [
    Math.min(mouth.y - 3 * cm, ankle.y) - FADE * cm,
    ground - 8 * cm,
    lerp(ground - 8 * cm, toe.y, 0.65),
  ];
  const instepAt = (v: number): number => Math.max(0, (lerp(from, to, v) - bend) / (to - bend));
  return {
    texture: { raster: leg, density: 1 },
    // At the top each place has the very texel of the leg under it.
    source: (u, v) => ({
      x: lerp(u, 0.5, 0.8 * instepAt(v)) * leg.width,
      y: (Math.min(shinShareAt(side, lerp(from, to, v), scene), SHIN) / LEG_REACH) * leg.height,
    }),
    surface: (u, v) => {
      const shin = shinAt(side, lerp(from, to, v), scene);
      const radius = lerp(widthOf(shin) / 2, Math.max(widthOf(shin) / 2, 3.5 * cm), smoothStep(0.2, 1, instepAt(v)));
      return {
        x: middleOf(shin).x + 0.5 * (toe.x - mouth.x) * instepAt(v) ** 2 + radius * offCentre(u),
        y: shin.left.y,
        z: 0,
      };
    },
    modelling: () => 0,
    exposure: (u, v) =>
      lerp(1, INSTEP_LIGHT, arch(u) ** 2 * smoothStep(0, 0.5, instepAt(v))) -
      0.18 * smoothStep(0, 0.3, instepAt(v)) * (1 - arch(u) ** 2),
    opacity: (_u, v) => smoothStep(0, FADE * cm, v * (to - from)) * smoothStep(1, 0.6, instepAt(v)),
  };
};
