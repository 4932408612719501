import { noise } from "../../../../geometry/noise";
import type { Side } from "../../../../geometry/point";
import { clamp, lerp, smoothStep } from "../../../../geometry/scalar";
import { type Profile, profileAt } from "../../../../geometry/series";
import { blendColours, lightened } from "../../../../image/colour";
import { addGrain, develop } from "../../../draw/develop";
import { fadeLayer, mergeLayers } from "../../../draw/layer";
import type { Place } from "../../../draw/solid";
import type { Scene } from "../../../scene";
import type { Outcome } from "../../prop";
import { footColour, litSkin } from "../bareFoot";
import { floorShadow } from "../floorShadow";
import { FOOT, footForm, nailAt, onFlatFoot, soleForm, toeOf, upperForm } from "./footShape";
import { type Finish, finishAt } from "./leather";
import type { Plan } from "./plan";
import type { Form } from "./sculpt";
import { onFoot } from "../shin";
import { type Coat, paintSpots, sight, type Sighting, type Spot } from "./sight";
import { standModel } from "../stance";

/** In centimetres by the way forward of the ankle: half the width of a shoe's plan, and the height of a pump's side. */
// prettier-ignore
const HALF_WIDTH: Profile = [[0, 4.6], [11, 5.5], [15, 5.1], [20, 3.2]];
// prettier-ignore
const TOPLINE: Profile = [[-5, 5.6], [-1, 4.3], [4, 2.9], [11, 2.1], [14, 1.6]];
/** In centimetres. */
const ANKLE_STRAP = { height: 7.2, width: 1.3 };
/** In centimetres above the ankle: where the modelled foot starts and ends fading into the painted leg. */
const FADE = [-1, 3] as const;
/** The photo has highlights of its own. */
const POLISH = 0.3;
/** The share of its light that a sole keeps beside the foot. */
const UNDER_FOOT = 0.62;
const ON_FOOT = { strength: 0.4, lift: 0.008 };

const backAt = ({ back }: Plan, { y, z }: Place): number => {
  if (back === "wall") return smoothStep(0.2, -0.2, y - profileAt(TOPLINE, z));
  const above = y - ANKLE_STRAP.height - 0.12 * z;
  const toStrap = Math.min(Math.abs(above), above < 0 ? Math.abs(z + 1.2) : Infinity);
  return back === "strap" ? smoothStep(0.2, -0.2, toStrap - ANKLE_STRAP.width / 2) : 0;
};

const upperAt = ({ place, facing }: Spot, plan: Plan, finish: Finish): Coat => {
  const flat = onFlatFoot(plan, place);
  const u = 0.5 + (0.5 * (flat.x - 0.7 * smoothStep(8, 15, flat.z))) / profileAt(HALF_WIDTH, flat.z);
  const v = (flat.z - FOOT.back) / (toeOf(plan) - FOOT.back);
  // Seen from above, the plan would run up the shin in streaks.
  const offShin = smoothStep(0, 0.5, flat.z - 0.55 * flat.y);
  const vamp = offShin && offShin * smoothStep(0.2, 0.8, plan.vamp.coverAt(u, v));
  const opacity = Math.max(vamp, backAt(plan, flat));
  if (!opacity) return null;
  const colour = vamp ? blendColours(plan.colours.upper, plan.vamp.colourAt(u, v), vamp ** 2) : plan.colours.upper;
  return { colour: finish(colour, facing, POLISH), opacity };
};

/** Skin is dark where it meets the footbed and between the toes, and uneven along the tendons. */
const skinLightAt = ({ place, facing: { x, y } }: Spot, plan: Plan, toFoot: Form, { lighting }: Scene): number => {
  const flat = onFlatFoot(plan, place);
  const form = 1.02 + 0.12 * y + 0.15 * x * lighting.side - 0.24 * x * x;
  const detail = 0.05 * noise(1.1 * flat.x, 0.3 * flat.z) + 0.13 * nailAt(flat);
  const openness = flat.z > FOOT.ball ? clamp(toFoot(place.x, place.y + 0.7, place.z + 0.3) / 0.55) : 1;
  return (form + detail) * lerp(0.72, 1, smoothStep(-0.2, 1.1, flat.y)) * lerp(0.8, 1, openness);
};

const soleAt = ({ place, facing }: Spot, { colours }: Plan, toFoot: Form, finish: Finish): Coat => {
  const clearOfFoot = clamp(toFoot(place.x, place.y + 0.5, place.z));
  return { colour: lightened(finish(colours.sole, facing, 0), lerp(UNDER_FOOT, 1, clearOfFoot)), opacity: 1 };
};

/** A modelled foot on a modelled sole, with the shoe's photo laid over it from above. */
export const wearOpenShoe = (plan: Plan, side: Side, scene: Scene): Outcome["placed"] => {
  const footbed = plan.heel + plan.sole;
  const stance = standModel(side, footbed - 1, scene);
  const { cm, ankle, ground } = stance;
  const joint = Math.max((ground - ankle.y) / cm, footbed + FOOT.ankle);
  const look = (form: Form, top: number): Sighting =>
    sight(form, { from: footbed + 2, radius: FOOT.radius, top }, stance, scene);
  const [toFoot, tone, finish] = [footForm(plan), footColour(side, scene), finishAt(stance, scene)];
  const foot = look(toFoot, joint + FADE[1]);
  const shell = plan.tip === null ? look(upperForm(plan), footbed + ANKLE_STRAP.height) : foot;

  const sole = paintSpots(look(soleForm(plan), footbed), (spot) => soleAt(spot, plan, toFoot, finish));
  const skin = fadeLayer(
    paintSpots(foot, (spot) => ({ colour: litSkin(tone, skinLightAt(spot, plan, toFoot, scene)), opacity: 1 })),
    (_x, y) => 1 - smoothStep(...FADE, (ground - y / scene.zoom) / cm - joint),
  );
  const upper = paintSpots(shell, (spot) => upperAt(spot, plan, finish));
  const under = mergeLayers([develop(sole, scene), addGrain(skin, scene)]);
  return [floorShadow(sole, stance, scene), ...onFoot([under, develop(upper, scene)], side, scene, ON_FOOT)];
};
