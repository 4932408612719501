import { noise } from "../../../geometry/noise";
import { arch, bell, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { paintSolids, type Place, type Solid } from "../../draw/solid";
import { CAP, crownSpot, visorSpot } from "./capForm";
import type { CapPhoto } from "./findCap";
import type { ShapeHat } from "./hat";
import type { HeadSpot } from "./skull";

/** In centimetres. */
const CLOTH_THICKNESS = 0.3;
const VISOR_THICKNESS = 0.8;
/** In radians: a cap is pulled down a little, so that the top of its visor shows. */
const TILT = 0.09;
/** As a share of its radius: cloth is never as round as a helmet. */
const DENTS = 0.055;

/** A crown is sewn from six panels. */
const onSeam = (bearing: number): number => bell(Math.sin(3 * bearing), 0, 0.4);

/** However it was photographed, a cap is built anew on the head and points where the face does. */
export const cap =
  (photo: CapPhoto): ShapeHat =>
  ({ filled }, skull, scene) => {
    const size = (skull.radius + CLOTH_THICKNESS) / lerp(CAP.radius, CAP.depth, Math.sin(skull.bearingAt(0.5)) ** 2);
    const project = skull.tiltedBy(TILT);
    const onHead = ({ aside, up, forward }: HeadSpot, drop = 0): Place =>
      project({ aside: aside * size, up: up * Math.sqrt(size) - drop, forward });
    const crown: Solid = {
      texture: filled,
      source: (u, v) => photo.crown(skull.bearingAt(u), v),
      surface: (u, v) => {
        const bearing = skull.bearingAt(u);
        const { aside, up, forward } = crownSpot(bearing, v);
        const dent = 1 + arch(v) * (DENTS * noise(1.9 * bearing + 0.3, 2.6 * v) - 0.03 * onSeam(bearing));
        return onHead({ aside: aside * dent, up, forward: forward * dent }, 0.2);
      },
      modelling: () => 0.6,
      exposure: (_u, v) => lerp(1, 0.62, v ** 12),
    };
    const button: Solid = {
      texture: filled,
      source: () => photo.crown(0, 0.1),
      surface: (u, v) => onHead({ aside: 0.9 * offCentre(u) * v ** 0.3, up: CAP.top + 0.5 - v, forward: arch(u) }),
    };
    const visor: Solid = {
      texture: filled,
      source: (u, v) => photo.visor(smoothStep(0, 1, u), v),
      surface: (u, v) => onHead(visorSpot(smoothStep(0, 1, u), v)),
      modelling: () => 0.9,
      gloss: 6,
      exposure: (_u, v) => lerp(0.86, 1.06, smoothStep(0, 0.45, v)),
    };
    const underside: Solid = {
      ...visor,
      surface: (u, v) => onHead(visorSpot(smoothStep(0, 1, u), v), VISOR_THICKNESS),
      gloss: 0,
      exposure: () => 0.35,
    };
    return { layer: paintSolids([underside, visor, button, crown], scene), band: CAP.band, overhang: 0.07 };
  };
