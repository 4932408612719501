import { between } from "../../../geometry/point";
import { arch, clamp, evenly, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { middleOf, type Patch, type Span, widthOf } from "../../../geometry/strip";
import { meanColour, toneOf } from "../../../image/colour";
import type { Mask } from "../../../image/mask";
import type { Rgb } from "../../../image/raster";
import { pointsIn } from "../../../image/shapes";
import { outlineAt } from "../../body/figure";
import type { Worn } from "../../cloth/dress";
import type { Layer } from "../../draw/layer";
import type { Panel } from "../../draw/panel";
import { paintSolids, plain, type Solid } from "../../draw/solid";
import type { Scene } from "../../scene";
import { isUnderOuter } from "../outer";
import { centimetreOf, paint, type Prop, type PutOn } from "../prop";
import { BELT, findBuckle, findStrap, type Strap } from "./findStrap";

/** In centimetres. */
const SAG = 1.2;
/** As a share of the strap in the photo: the stretch, clear of the buckle, that is repeated where the waist needs more. */
const REPEATED = 0.2;
const METALS = { brass: [208, 172, 98], steel: [196, 198, 202] } satisfies Record<string, Rgb>;
/** In grey levels: the glints on brass have this much more red than blue. */
const BRASS_WARMTH = 45;
/** In grey levels. */
const MUCH_PALER = 35;
/** In widths of the strap: the most that a buckle reaches from its middle, along the strap and across it. */
const BUCKLE_REACH = { along: 2, across: 1.2 };

/** On the waistband if that is outermost, and otherwise round the waist. */
const beltLine = (over: Worn | undefined, scene: Scene): Span => {
  const { figure } = scene;
  const height = over?.category === "bottom" ? middleOf(over.outline[0]).y + centimetreOf(scene) : figure.levels.waist;
  return over?.outline.find((span) => middleOf(span).y >= height) ?? outlineAt(figure, height);
};

/** The strap round a waist that is `slimness` times its width, with `buckle` in the middle. */
const roundWaist =
  ({ photo, slimness: shown }: Strap, buckle: number, slimness: number): Patch =>
  (u, v) => {
    const along = buckle + ((u - 0.5) * slimness) / shown;
    if (along >= 0 && along <= 1) return photo(along, v);
    const fromBuckle = 0.5 - REPEATED * Math.abs((Math.abs(along / REPEATED) % 2) - 1);
    return photo(buckle + (buckle > 0.5 ? -fromBuckle : fromBuckle), v);
  };

const beltTone = ({ mask, sketch }: Prop, from: number, to: number): Rgb => toneOf(sketch, pointsIn(mask), from, to);

/** A strap that is much paler than its belt is only one stripe of it, or the backdrop along its edge. */
const isMisread = ({ photo }: Strap, prop: Prop): boolean => {
  const strap = meanColour(prop.sketch, evenly(25, (u) => evenly(7, (v) => photo(u, lerp(0.1, 0.9, v)))).flat());
  return Math.min(...strap) > Math.min(...beltTone(prop, 0, 1)) + MUCH_PALER;
};

/** A frame and its prong, for a belt whose own buckle is out of sight. */
const plainBuckle = (prop: Prop, line: Span, width: number, scene: Scene): Layer => {
  const [red, , blue] = beltTone(prop, 0.98, 1);
  const [cm, { x, y }] = [centimetreOf(scene), middleOf(line)];
  const loop = (middle: number, halfWidth: number, halfHeight: number): Solid => ({
    surface: (u, v) => {
      const [cos, sin] = [Math.cos(2 * Math.PI * v), Math.sin(2 * Math.PI * v)];
      const [squared, wire] = [(cos ** 6 + sin ** 6) ** (-1 / 6), 0.3 * offCentre(u)];
      return {
        x: x + (middle + squared * cos * (halfWidth + wire)) * cm,
        y: y + (SAG + squared * sin * (halfHeight + wire)) * cm,
        z: 0.3 * arch(u) * cm,
      };
    },
    texture: plain(METALS[red - blue > BRASS_WARMTH ? "brass" : "steel"]),
    gloss: 70,
  });
  return paintSolids([loop(0, 2.2, width / 2), loop(1, 1.1, 0)], scene);
};

/** The stretch round a `buckle`, with room for its own outline, on a `waist` that is `slimness` times the strap's width. */
const roundBuckle = (
  { photo, slimness: shown }: Strap,
  buckle: number,
  waist: Patch,
  slimness: number,
  mask: Mask,
): Panel => {
  const reach = BUCKLE_REACH.along / shown;
  const alongAt = (u: number): number => lerp(clamp(buckle - reach), clamp(buckle + reach), u);
  const acrossAt = (v: number): number => 0.5 + BUCKLE_REACH.across * offCentre(v);
  const source: Patch = (u, v) => photo(alongAt(u), acrossAt(v));
  return {
    source,
    target: (u, v) => waist(0.5 + ((alongAt(u) - buckle) * shown) / slimness, acrossAt(v)),
    opacity: (u, v) => {
      const { x, y } = source(u, v);
      // Past the photo's edge, its last pixels would be repeated.
      const inPhoto = smoothStep(-0.2, 0.2, Math.min(x, y, mask.width - x, mask.height - y));
      return inPhoto * smoothStep(reach, 0.6 * reach, Math.abs(alongAt(u) - buckle));
    },
  };
};

/** However it was coiled for its photo, the strap is straightened and run round the waist. Over a closed outer it goes outside. */
export const putOnBelt: PutOn = (prop, scene, { worn }) => {
  const cm = centimetreOf(scene);
  const inner = beltLine(
    worn.findLast(({ category }) => category !== "outer"),
    scene,
  );
  const isOutside = isUnderOuter(middleOf(inner), worn, scene);
  const line = isOutside ? beltLine(worn.at(-1), scene) : inner;
  const strap = findStrap(prop.mask);
  if (strap && isMisread(strap, prop)) return "wrongAngle";
  const buckle = strap && findBuckle(prop.filled, strap);
  const width = strap?.centimetres ?? BELT.usual;
  const slimness = widthOf(line) / (width * cm);
  const panel: Panel = {
    source: strap ? roundWaist(strap, buckle ?? 0.5, slimness) : () => ({ x: 1, y: 1 }),
    target: (u, v) => {
      const { x, y } = between(line.left, line.right, u);
      return { x, y: y + ((v - 0.5) * width + SAG * arch(u)) * cm };
    },
    turn: (u) => 0.8 * offCentre(u),
    exposure: (_u, v) => lerp(1.12, 0.85, v),
  };
  const layers = [
    paint(panel, strap ? prop.filled : plain(beltTone(prop, 0.3, 0.55)), scene),
    ...(buckle === null ? [plainBuckle(prop, line, width, scene)] : []),
  ];
  if (buckle !== null && strap?.untrimmed) {
    const own = roundBuckle({ ...strap, photo: strap.untrimmed }, buckle, panel.target, slimness, prop.mask);
    layers.push(paint(own, prop.cutOut, scene));
  }
  return {
    placed: layers.map((layer) => ({
      depth: isOutside ? "outer" : "inner",
      layer,
      shadow: { strength: 0.35, lift: 0.01 },
    })),
  };
};
