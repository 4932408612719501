import type { Kind } from "@penderie/core";

/** What a photo cannot tell of a shoe, in centimetres. */
export type Cut = {
  /** What covers the instep: nothing, a tongue that rises to the ankle, or a shaft as tall as its photo shows. */
  front: "open" | "tongue" | "shaft";
  width: number;
  /** The height at which it passes the ankle, without the heel. */
  collar: number;
  /** How far it stands off the ankle. */
  ease: number;
  heel: number;
  sole: number;
  isSandal?: boolean;
};

const TRAINER: Cut = { front: "tongue", width: 9.8, collar: 8.5, ease: 0.5, heel: 0, sole: 1.7 };
const CUTS: Partial<Record<Kind, Cut>> = {
  boots: { front: "shaft", width: 9.8, collar: 9.5, ease: 0.7, heel: 0.5, sole: 0.8 },
  dressShoes: { front: "tongue", width: 9.4, collar: 7.5, ease: 0.3, heel: 0.5, sole: 0.8 },
  flats: { front: "open", width: 9.2, collar: 7, ease: 0.25, heel: 0, sole: 0.5 },
  heels: { front: "open", width: 8.3, collar: 5.5, ease: 0.15, heel: 4.5, sole: 0.4 },
  sandals: { front: "open", width: 9.1, collar: 7.5, ease: 0.25, heel: 0, sole: 1.1, isSandal: true },
};

export const cutOf = (kind: Kind): Cut => CUTS[kind] ?? TRAINER;
