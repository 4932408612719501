import type { Kind } from "@penderie/core";
import type { Last } from "./foot";

export type Cut = Last & {
  /** In centimetres: the height of the opening at the front, the sides and the back, and that of the sole. */
  collar: [number, number, number];
  sole: number;
  /** How far from heel to toe the opening tends to end in a photo. */
  throat: number;
  gloss: number;
  showsToes?: boolean;
};

const TRAINER: Cut = { collar: [10, 7.6, 8.4], sole: 2.4, throat: 0.33, gloss: 10, heel: 0, girth: 1, flare: 0.24 };
const CUTS: Partial<Record<Kind, Cut>> = {
  boots: { collar: [17, 17, 17], sole: 1.8, throat: 0.28, gloss: 26, heel: 0, girth: 0.96, flare: 0.2 },
  dressShoes: { collar: [8.6, 6.4, 7.2], sole: 1.2, throat: 0.36, gloss: 42, heel: 0, girth: 0.92, flare: 0.12 },
  flats: { collar: [4.8, 4.4, 6.2], sole: 0.7, throat: 0.62, gloss: 44, heel: 0, girth: 0.85, flare: 0.02 },
  heels: { collar: [4.6, 4.3, 5.6], sole: 0.7, throat: 0.68, gloss: 50, heel: 5.5, girth: 0.84, flare: -0.3 },
  sandals: {
    collar: [12, 12, 12],
    sole: 1.6,
    throat: 0.3,
    gloss: 16,
    heel: 0,
    girth: 0.92,
    flare: 0.3,
    showsToes: true,
  },
};

export const cutOf = (kind: Kind): Cut => CUTS[kind] ?? TRAINER;
