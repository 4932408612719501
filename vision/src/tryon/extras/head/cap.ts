import { noise } from "../../../geometry/noise";
import { arch, bell, lerp, offCentre, smoothStep } from "../../../geometry/scalar";
import { paintSolids, type Place, type Solid } from "../../draw/solid";
import { CAP, crownSpot, visorSpot } from "./capForm";
import type { CapPhoto } from "./findCap";
import type { ShapeHat } from "./hat";
import type { HatPhoto } from "./levelHat";
import type { HeadSpot } from "./skull";

/** In centimetres. */
const CLOTH_THICKNESS = 0.3;
/** In centimetres: how much of the visor's shaded underside shows, from the height that a camera is held at. */
const UNDERSIDE = 2.1;
/** In radians: a cap is pulled down a little, so that the top of its visor shows. On a turned head that would hide an eye. */
const TILT = 0.08;
/** How far aside its visor points. One that points straight at the camera could be a helmet's rim. */
const JAUNTY = 0.16;
/** As a share of its radius: cloth is never as round as a helmet. */
const DENTS = 0.06;
/** In radians from the front: the seams between its six panels that can be in sight, and half the width of one. */
const [SEAMS, SEAM_WIDTH] = [[-2.1, -1.05, 0, 1.05, 2.1], 0.018];

/** The share of the light that the crown keeps: it puckers along its seams, and is in shade where the visor meets it. */
const lightOnCrown = (bearing: number, v: number): number =>
  lerp(1.03, 0.66, v ** 10) *
  (1 +
    0.1 * noise(2.4 * bearing + 2 * v, 5 * v) +
    0.12 * bell(Math.sin(3 * bearing), 0, 0.6) * noise(5 * bearing, 13 * v));

/** However it was photographed, a cap is built anew on the head and points where the face does. */
export const cap =
  (find: (hat: HatPhoto) => CapPhoto): ShapeHat =>
  (hat, skull, scene) => {
    const [{ filled }, photo] = [hat, find(hat)];
    const size = (skull.radius + CLOTH_THICKNESS) / lerp(CAP.radius, CAP.depth, Math.sin(skull.bearingAt(0.5)) ** 2);
    const frontness = smoothStep(0.6, 0.1, Math.abs(skull.bearingAt(0.5)));
    const project = skull.tiltedBy(TILT * frontness);
    const jaunt = JAUNTY * Math.sign(skull.face) * frontness;
    const onHead = ({ aside, up, forward }: HeadSpot, drop = 0): Place =>
      project({
        aside: aside * size + jaunt * Math.max(0, forward - 0.7 * CAP.depth),
        up: up * Math.sqrt(size) - drop,
        forward,
      });
    const [left, right] = [skull.bearingAt(0), skull.bearingAt(1)];
    const crown = (from: number, to: number, light: number): Solid => ({
      texture: filled,
      source: (u, v) => photo.crown(lerp(from, to, u), v),
      surface: (u, v) => {
        const bearing = lerp(from, to, u);
        const { aside, up, forward } = crownSpot(bearing, v);
        const dent = 1 + arch(v) * DENTS * noise(1.9 * bearing + 0.3, 3.4 * v);
        return onHead({ aside: aside * dent, up, forward: forward * dent }, 0.2);
      },
      modelling: () => 0.55,
      exposure: (u, v) => light * lightOnCrown(lerp(from, to, u), v),
    });
    const seams = SEAMS.filter((bearing) => bearing > left && bearing < right).map((bearing) =>
      crown(bearing - SEAM_WIDTH, bearing + SEAM_WIDTH, 0.8),
    );
    const button: Solid = {
      texture: filled,
      source: () => photo.crown(0, 0.1),
      surface: (u, v) => onHead({ aside: 0.9 * offCentre(u) * v ** 0.3, up: CAP.top + 0.5 - v, forward: arch(u) }),
    };
    const visor: Solid = {
      texture: filled,
      source: (u, v) => photo.visor(smoothStep(0, 1, u), v),
      surface: (u, v) => onHead(visorSpot(smoothStep(0, 1, u), v)),
      modelling: () => 0.7,
      gloss: 22,
      exposure: (u, v) => lerp(0.74, 1.14, smoothStep(0, 0.6, v)) * (1 + 0.05 * noise(9 * u, 4 * v)),
    };
    const underside: Solid = {
      texture: filled,
      source: () => photo.visor(0.5, 0.8),
      surface: (u, v) => {
        const { aside, up, forward } = visorSpot(smoothStep(0, 1, u), lerp(1, 0.6, v));
        return onHead({ aside, up, forward }, v * UNDERSIDE * arch(u) ** 0.3);
      },
      modelling: () => 0,
      exposure: (_u, v) => lerp(0.45, 0.18, smoothStep(0, 0.4, v)),
      opacity: (_u, v) => smoothStep(1.1, 0.55, v),
    };
    const solids = [button, crown(left, right, 1), ...seams, underside, visor];
    return { layer: paintSolids(solids, scene), band: CAP.band + 0.6, overhang: 0.075 };
  };
