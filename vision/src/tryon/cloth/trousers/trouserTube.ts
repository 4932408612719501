import type { Kind } from "@penderie/core";
import { SIDES } from "../../../geometry/point";
import { clamp, evenly, lerp, mean, median, offCentre, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt, seriesAt } from "../../../geometry/series";
import { type Figure, type Leg, legShareAt } from "../../body/figure";
import type { Form } from "../draped";
import { cutFactor } from "../fit";
import { TUBE_RADIUS } from "../flat";
import type { FlatTrousers } from "./flatTrousers";

type Room = { knee: number; ankle: number };

/** In units: the most room around a wide leg. */
const MOST_ROOM: Room = { knee: 0.085, ankle: 0.135 };
/** A leg that lay bent or near the camera is traced too wide, so kinds that are never cut wide have less. */
const MOST_ROOM_IN: Partial<Record<Kind, Room>> = {
  leggings: { knee: 0.004, ankle: 0.008 },
  joggers: { knee: 0.038, ankle: 0.06 },
  jeans: { knee: 0.042, ankle: 0.11 },
  shorts: { knee: 0.065, ankle: 0.09 },
};
/** In units. Shorts taper in a photo that was taken from the waist's end, but do not cling. */
const LEAST_ROOM_IN_SHORTS = 0.032;
/** Against the thigh: the width below the knee of a skinny leg and of a straight one. The first is drawn at this share of its size. */
const SLIM_KNEE = [0.66, 0.84] as const;
const CLING = 0.85;
/** The share of the way down a leg at which its calf is widest. */
const CALF = 0.66;
/** The share of the way down an inside leg at which its knee is cut. */
const KNEE = 0.45;
/** The share of the way down a leg past which trousers are of full length. */
export const FULL_LENGTH = 0.9;
/** The shares of the way down a flat leg at which a hem is measured. Its corners curl in, and a cuff is narrower than its leg. */
const HEM_READ_AT = { long: 0.92, shortOrCuffed: 0.78 };
/** A hem's width against the knee's, by the same in its photo. A straight leg looks flared unless it tapers a little. */
const HEM_AS_WORN: Profile = [
  [0.5, 0.5],
  [0.85, 0.83],
  [1.08, 0.94],
  [1.2, 1.2],
  [2, 2],
];
/** As shares of the leg: how long a cuff is, and the cloth that is gathered into it. That stands off by `room` units. */
const CUFF = { length: 0.055, gathers: 0.045, room: 0.04 };

/** `scale` is the figure's pixels to each of the sticker's; the rest are heights in the picture. */
export type Sizing = { kind: Kind; flat: FlatTrousers; scale: number; band: number; crotch: number; hem: number };

/** `radiusAt` and `roomAt` take the share of the way down the leg, which the hem meets at `end`. `slack` runs from 0, skin-tight, to 1. */
export type Tube = { radiusAt: (t: number) => number; roomAt: (t: number) => number; end: number; slack: number };

/** The mean radius of both legs about the knee and the calf. */
export const girthOf = ({ legs }: Figure): number =>
  mean(SIDES.flatMap((side) => evenly(9, (t) => seriesAt(legs[side].radii, lerp(0.4, 0.8, t)))));

/** A leg is cut in straight lines from thigh to knee to hem. Whatever else its photo shows is the way that it lay. */
const straightened = ({ widthAt, isCuffed }: FlatTrousers, end: number): Profile => {
  const about = (v: number): number => median(evenly(5, (t) => widthAt(v + 0.08 * offCentre(t))));
  const isShort = end < FULL_LENGTH;
  const [knee, hem] = [about(KNEE), about(isShort || isCuffed ? HEM_READ_AT.shortOrCuffed : HEM_READ_AT.long)];
  return [
    [0, widthAt(0)],
    [KNEE, knee],
    [1, isShort ? hem : knee * profileAt(HEM_AS_WORN, hem / knee)],
  ];
};

/** How wide a leg of cloth stands round the leg in it. */
export const tubeOf = ({ kind, flat, scale, crotch, hem }: Sizing, { radii }: Leg, { figure, fit }: Form): Tube => {
  const { unit, levels } = figure;
  const [fork, end] = [crotch, hem].map((y) => legShareAt(levels, y));
  const { knee, ankle } = MOST_ROOM_IN[kind] ?? MOST_ROOM;
  const widest = [0.4 * knee, knee, ankle].map((room, at) => seriesAt(radii, at / 2) + room * unit);
  const widths = straightened(flat, end);
  const flatAt = (t: number): number => profileAt(widths, (t - fork) / (end - fork));
  // Whatever its size, a leg that is slim at the knee is cut to cling.
  const cling = end < 0.7 ? 1 : lerp(CLING, 1, smoothStep(...SLIM_KNEE, flatAt(0.6) / flat.thigh));
  const leastRoom = (flat.isCuffed ? CUFF.room : kind === "shorts" ? LEAST_ROOM_IN_SHORTS : 0) * unit * fit.room ** 0.5;
  // A straight leg that only just goes round the calf still falls straight from there.
  const fallingAt = (t: number): number => (t > CALF ? seriesAt(radii, CALF) * (flatAt(t) / flatAt(CALF)) ** 2 : 0);
  // A leg that is taken in at the knee is taken in below it too, or a straight one would flare.
  const widestAt = (t: number): number =>
    Math.min(seriesAt(widest, t), t > 0.5 ? widest[1] * Math.max(1, flatAt(t) / flatAt(0.5)) : Infinity);
  const cut = evenly(21, (t) =>
    Math.max(
      cutFactor(fit) * Math.min(widestAt(t), Math.max(TUBE_RADIUS * scale * cling * flatAt(t), fallingAt(t))),
      seriesAt(radii, t) + leastRoom * smoothStep(end - 0.45, end - 0.1, t),
    ),
  );
  const inCuff = (t: number): number => (flat.isCuffed ? clamp(1 - (end - CUFF.length - t) / CUFF.gathers) ** 2 : 0);
  const radiusAt = (t: number): number => lerp(seriesAt(cut, t), seriesAt(radii, t), inCuff(t));
  const roomAt = (t: number): number => radiusAt(t) - seriesAt(radii, t);
  return { radiusAt, roomAt, end, slack: smoothStep(0.01, 0.06, roomAt(lerp(fork, end, 0.65)) / unit) };
};
