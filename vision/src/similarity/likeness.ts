import { COLOURS, KINDS } from "@penderie/core";
import type { Likeness } from "../types";

export const IDENTITY_LENGTH = 256;

/** The parts of a likeness in their order, and how many numbers each has. */
const LENGTHS = {
  /** Of unit length, and nearly the same for every picture of one garment. It hardly sees colour. */
  identity: IDENTITY_LENGTH,
  /** The main colour, the average colour and the deviation from it, each in CIELAB. */
  tints: 9,
  /** The odds of plain, stripes, check, all-over print and one graphic. */
  pattern: 5,
  colour: COLOURS.length,
  kind: KINDS.length,
};

export type Traits = Record<keyof typeof LENGTHS, Float32Array>;

const NAMES = Object.keys(LENGTHS) as (keyof Traits)[];

export const packLikeness = (traits: Traits): Likeness => Float32Array.from(NAMES.flatMap((name) => [...traits[name]]));

export const unpackLikeness = (likeness: Likeness): Traits => {
  let end = 0;
  return Object.fromEntries(NAMES.map((name) => [name, likeness.subarray(end, (end += LENGTHS[name]))])) as Traits;
};
