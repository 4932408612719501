import { noise } from "../../../geometry/noise";
import { between } from "../../../geometry/point";
import { bell, clamp, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { middleOf, type Patch, spanAt } from "../../../geometry/strip";
import { areaOf } from "../../../image/mask";
import { hullOf } from "../../../image/shapes";
import { paintSolids, type Place, type Solid } from "../../draw/solid";
import { rowSpans } from "../silhouette";
import { BAND, type BrimmedForm, type BrimmedPhoto, fitBrimmedForm, ringOf } from "./brimmedForm";
import type { ShapeHat } from "./hat";
import type { HatPhoto } from "./levelHat";
import { OVAL, type Skull } from "./skull";

/** In centimetres above the eyes: its band, the front of a soft brim and a stiff one, and the lowest and highest top. */
const WORN = { band: 4, soft: 3.8, stiff: 4.2, lowest: 14, highest: 15.4 };
/** In centimetres: how far it stands off the head, a soft brim waves, and a stiff one curls up at the sides. */
const [THICKNESS, WAVE, CURL] = [0.5, 0.9, 1.7];
/** In radii of the band: a narrower brim would pass for a helmet's, and a flatter one be seen edge on. */
const LEAST = { brim: 0.5, drop: 0.32 };
/** In radians: the greatest tilts of a camera that is level with a hat, and of one that is low. */
const TILT = { level: 0.25, low: 0.6 };
/** The share of its hull that a soft hat fills as it lies flat, and by how many radii of its band its brim drops. */
const SOFT = { filled: 0.965, drop: 0.48 };
/** The share of the photo that is read, since its rim has some of the table's colour. */
const READ = 0.96;

/** A soft brim looks stiff on a table. But it is narrow from its own level, and lying flat has no notch above it. */
const isSoft = ({ mask }: HatPhoto, { form, tilt }: BrimmedPhoto): boolean =>
  tilt < TILT.level ? form.brim < LEAST.brim : tilt < TILT.low && areaOf(mask) > SOFT.filled * areaOf(hullOf(mask));

/** The near half of the form in its photo, and the same half of a crown that takes in all that is above the band. */
const placeInPhoto = ({ mask, toPhoto }: HatPhoto, { form, tilt, radius, band }: BrimmedPhoto): [Patch, Patch] => {
  const lean = middleOf(spanAt(rowSpans(mask), 0.2)).x - mask.width / 2;
  const xAt = (u: number, v: number, girth: number): number =>
    mask.width / 2 + lean * smoothStep(1, BAND, v) + READ * radius * girth * Math.sin((offCentre(u) * Math.PI) / 2);
  const dipAt = (u: number): number => radius * Math.sin(tilt) * Math.cos((offCentre(u) * Math.PI) / 2);
  return [
    (u, v) => {
      const ring = ringOf(form, lerp(Math.min(v, BAND), v, READ));
      return toPhoto({
        x: xAt(u, v, ring.radius),
        y: band + ring.radius * dipAt(u) - radius * ring.up * Math.cos(tilt),
      });
    },
    (u, v) => {
      const ring = ringOf({ height: 1, dome: 0, brim: 0, drop: 0 }, BAND * v);
      return toPhoto({ x: xAt(u, 0, ring.radius), y: (band + dipAt(u)) * (1 - ring.up) });
    },
  ];
};

/** The form on a head, pushed back until its brim is clear of the eyes. */
const placeOnHead = (form: BrimmedForm, skull: Skull): ((bearing: number, v: number, dome: number) => Place) => {
  const [size, stiffness] = [skull.radius + THICKNESS, smoothStep(0.45, 0.1, form.drop)];
  const height = clamp(form.height * size, WORN.lowest - WORN.band, WORN.highest - WORN.band) / size;
  const [brim, drop] = [Math.max(form.brim, LEAST.brim), Math.max(form.drop, LEAST.drop)];
  const lift = lerp(WORN.soft, WORN.stiff, stiffness) - WORN.band + drop * size;
  const project = skull.tiltedBy(-lift / (OVAL * size * (1 + brim)));
  return (bearing, v, dome) => {
    const { radius, up } = ringOf({ height, dome, brim, drop }, v);
    const curl = lerp(WAVE * noise(2.2 * bearing, 0.5), CURL * Math.sin(bearing) ** 2, stiffness);
    return project({
      aside: size * radius * Math.sin(bearing),
      up: WORN.band + size * up + curl * clamp((v - BAND) / (1 - BAND)) ** 1.5,
      forward: OVAL * size * radius * Math.cos(bearing),
    });
  };
};

/** A bucket hat, a sun hat or a fedora. Its form is read from its photo at whatever angle, and shown at that of the head. */
export const brimmedHat: ShapeHat = (hat, skull, scene) => {
  const seen = fitBrimmedForm(hat.mask);
  const onHead = placeOnHead(isSoft(hat, seen) ? { ...seen.form, drop: SOFT.drop } : seen.form, skull);
  const [inPhoto, wholeCrown] = placeInPhoto(hat, seen);
  const front = (from: number, to: number): Solid => ({
    texture: hat.filled,
    source: (u, v) => inPhoto(u, lerp(from, to, v)),
    surface: (u, v) => onHead(skull.bearingAt(u), lerp(from, to, v), 1),
    modelling: () => 0.6,
    gloss: 10,
    exposure: (_u, v) => 1.08 - 0.2 * bell(lerp(from, to, v), BAND, 0.04) - 0.3 * v ** 20,
  });
  // The crown keeps its own outline, with its dents and its crease. Its sides lie under it, in case it is too narrow.
  const crown: Solid = {
    texture: hat.cutOut,
    source: wholeCrown,
    surface: (u, v) => onHead(skull.bearingAt(u), BAND * v, 0),
    modelling: () => 0.4,
    exposure: (_u, v) => 1.06 - 0.2 * v ** 16,
  };
  const underside: Solid = {
    texture: hat.filled,
    source: (u, v) => inPhoto(u, lerp(0.8, 1, v)),
    // It starts inside the band, or the sky would show beside the hair.
    surface: (u, v) => ({
      z: 0,
      ...between(
        onHead(skull.bearingAt(u) + Math.PI, lerp(BAND, 1, v), 1),
        skull.toPicture(0, 2 * WORN.band),
        0.25 * (1 - v) ** 3,
      ),
    }),
    modelling: () => 0,
    exposure: (_u, v) => lerp(0.3, 0.62, v),
  };
  return {
    layer: paintSolids([front(BAND / 2, BAND + 0.05), crown, front(BAND, 1)], scene),
    behind: paintSolids([underside], scene),
    band: WORN.band - 1,
    overhang: 0.06,
  };
};
