import { lerp, smoothStep } from "../../../geometry/scalar";
import { paintSolids, type Place, type Solid } from "../../draw/solid";
import { CAP, crownSpot, visorSpot } from "./capForm";
import type { CapPhoto } from "./findCap";
import type { ShapeHat } from "./hat";
import type { HeadSpot } from "./skull";

/** In centimetres. */
const CLOTH_THICKNESS = 0.3;
const VISOR_THICKNESS = 0.6;
/** In radians: a cap is pulled down a little, so that the top of its visor shows. */
const TILT = 0.05;

/** However it was photographed, a cap is built anew on the head and points where the face does. */
export const cap =
  (photo: CapPhoto): ShapeHat =>
  ({ filled }, skull, scene) => {
    const size = (skull.radius + CLOTH_THICKNESS) / CAP.radius;
    const project = skull.tiltedBy(TILT);
    const onHead = ({ aside, up, forward }: HeadSpot, drop = 0): Place =>
      project({ aside: aside * size, up: up * Math.sqrt(size) - drop, forward });
    const crown: Solid = {
      texture: filled,
      source: (u, v) => photo.crown(skull.bearingAt(u), v),
      surface: (u, v) => onHead(crownSpot(skull.bearingAt(u), v), 0.2),
      modelling: () => 0.75,
      gloss: 10,
      exposure: (_u, v) => lerp(1.06, 0.7, v ** 12),
    };
    const visor: Solid = {
      texture: filled,
      source: (u, v) => photo.visor(smoothStep(0, 1, u), v),
      surface: (u, v) => onHead(visorSpot(smoothStep(0, 1, u), v)),
      modelling: () => 0.9,
      gloss: 30,
      exposure: (_u, v) => lerp(0.9, 1.16, smoothStep(0, 0.45, v)),
    };
    const underside: Solid = {
      ...visor,
      surface: (u, v) => onHead(visorSpot(smoothStep(0, 1, u), v), VISOR_THICKNESS),
      gloss: 0,
      exposure: () => 0.45,
    };
    return { layer: paintSolids([underside, visor, crown], scene), band: CAP.band, overhang: 0.07 };
  };
