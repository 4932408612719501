import { COLOURS, HEM_LENGTHS, KINDS, PATTERNS, SLEEVE_LENGTHS, STYLES } from "@penderie/core";
import type { Likeness } from "../types";

export const IDENTITY_LENGTH = 256;
/** Finer than the kinds of shoes. Backless are flip-flops, slides, clogs and slippers. */
export const SHOE_CUTS = [
  "backless",
  "flatSandal",
  "highSandal",
  "flatShoe",
  "highShoe",
  "flatBoot",
  "highBoot",
  "tallBoot",
  "snowBoot",
] as const;

/** The parts of a likeness in their order, and how many numbers each has. */
const LENGTHS = {
  /** Of unit length, and nearly the same for every picture of one garment. It hardly sees colour. */
  identity: IDENTITY_LENGTH,
  /** The main colour, the average colour and the deviation from it, each in CIELAB. */
  tints: 9,
  pattern: PATTERNS.length,
  colour: COLOURS.length,
  kind: KINDS.length,
  style: STYLES.length,
  sleeve: SLEEVE_LENGTHS.length,
  hem: HEM_LENGTHS.length,
  shoeCut: SHOE_CUTS.length,
};

export type Traits = Record<keyof typeof LENGTHS, Float32Array>;

const NAMES = Object.keys(LENGTHS) as (keyof Traits)[];

export const dot = (a: ArrayLike<number>, b: ArrayLike<number>): number => {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index] * b[index];
  return sum;
};

export const packLikeness = (traits: Traits): Likeness => Float32Array.from(NAMES.flatMap((name) => [...traits[name]]));

export const unpackLikeness = (likeness: Likeness): Traits => {
  let end = 0;
  return Object.fromEntries(NAMES.map((name) => [name, likeness.subarray(end, (end += LENGTHS[name]))])) as Traits;
};
