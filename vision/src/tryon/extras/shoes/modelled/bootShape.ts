import { noise } from "../../../../geometry/noise";
import { bell, lerp, smoothStep } from "../../../../geometry/scalar";
import { type Form, joined, rod } from "./sculpt";

/** In centimetres. */
export const BOOT = { height: 14.5, sole: 0.85, heel: 2.6 };

const SHAFT = rod([0, 5.2, -1.4, 3.2], [0, BOOT.height + 2, 0.2, 3.85]);
const INSTEP = rod([0, 7.6, 0.8, 3], [0, 2.3, 7.8, 2.7]);
const FOOTBED = rod([0, 4.2, -1.5, 3], [0, 1.1, 8.6, 3.65]);
const TOE = rod([0, 1.1, 8.6, 3.65], [0, 1.5, 14.4, 2.1]);

/** The height at which leather meets sole. */
export const weltAt = (z: number): number =>
  lerp(BOOT.heel, BOOT.sole, smoothStep(0, 10, z)) + 0.5 * smoothStep(13, 21, z);

export const toBoot: Form = (x, y, z) => {
  const welt = weltAt(z);
  // The sole is the leather's lowest outline, a little wider.
  const level = Math.max(y, welt);
  const foot = Math.min(FOOTBED(x, level, z), TOE(x, level, z));
  const last = joined(joined(SHAFT(x, level, z), INSTEP(x, level, z), 1.6), foot, 0.8);
  const leather = Math.max(last, y - BOOT.height + 0.12 * z, welt - y);
  const tread = z < 1.5 ? 0 : welt - BOOT.sole;
  return Math.min(leather, Math.max(last - 0.25, y - welt, tread - y));
};

/** Leather creases over the ankle and the ball of the foot. */
export const toCreasedBoot: Form = (x, y, z) =>
  toBoot(x, y, z) +
  (0.05 + 0.24 * bell(y, 9.5, 2.6) + 0.1 * bell(z, 10, 2)) *
    (noise(0.2 * x + 3.4, 0.5 * y - 0.32 * z) + 0.4 * noise(0.45 * x + 0.3 * y, 1.1 * y - 0.8 * z));
