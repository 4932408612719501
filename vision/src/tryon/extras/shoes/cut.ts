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

export const HIGH_HEEL = 5;

const TRAINER: Cut = { front: "tongue", width: 9.8, collar: 8.5, ease: 0.5, heel: 0, sole: 1.7 };
const SANDAL: Cut = { front: "open", width: 9.1, collar: 7.5, ease: 0.25, heel: 0, sole: 1.1, isSandal: true };
const CUTS: Partial<Record<Kind, Cut>> = {
  boots: { front: "shaft", width: 9.8, collar: 9.5, ease: 0.7, heel: 0.5, sole: 0.8 },
  dressShoes: { front: "tongue", width: 9.4, collar: 7.5, ease: 0.3, heel: 0.5, sole: 0.8 },
  flats: { front: "open", width: 9.2, collar: 7, ease: 0.25, heel: 0, sole: 0.5 },
  heels: { front: "open", width: 8.3, collar: 5.5, ease: 0.15, heel: HIGH_HEEL, sole: 0.4 },
  sandals: SANDAL,
};

/** What filing sees in a shoe besides its kind. One that `isStrapped` is mostly straps, whatever its lining seems to be. */
export type Make = { isHeeled?: boolean; isStrapped?: boolean; isBackless?: boolean };

export const cutOf = (kind: Kind, { isHeeled, isStrapped }: Make = {}): Cut => {
  const filed = CUTS[kind] ?? TRAINER;
  const cut = isStrapped && filed.front === "open" ? SANDAL : filed;
  return { ...cut, heel: isHeeled && (kind === "boots" || cut.isSandal) ? HIGH_HEEL : filed.heel };
};
