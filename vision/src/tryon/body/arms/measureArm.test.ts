import fc from "fast-check";
import { expect, test } from "vitest";
import { pathLength } from "../../../geometry/path";
import { bothSides, direction, distance, step } from "../../../geometry/point";
import { createMask, maskFrom } from "../../../image/mask";
import { measureArms } from "./measureArm";

const SIZE = { width: 240, height: 260 };
const point = ([x, y]) => ({ x, y, visibility: 1 });
const pair = (left, right, y) => ({ left: point([left, y]), right: point([right, y]) });
const TRUNK = { build: 1, spanAt: (y) => pair(90, 150, y) };

// An elbow and a wrist on the picture's left. They are mirrored for the right.
const joints = (elbowX, elbowY, wristX, wristY) => ({ elbow: [elbowX, elbowY], wrist: [wristX, wristY] });
const HANGING = joints(82, 140, 80, 195);
const SELFIE = joints(78, 130, 100, 92);
const ON_HIP = joints(55, 125, 86, 152);
const AT_BELLY = joints(84, 138, 112, 172);
const BY_HIP = joints(78, 135, 84, 170);
const AT_CAMERA = joints(82, 138, 78, 145);

/** Arms with a unit of 100 pixels. A hand's wholeness is null where it is out of sight. */
const armsOf = (held, wholeness, bag = () => 0, isInSight = () => true, isBare = () => false) => {
  const [elbow, wrist] = ["elbow", "wrist"].map((joint) =>
    bothSides((side) =>
      point([side === "left" ? held[side][joint][0] : 240 - held[side][joint][0], held[side][joint][1]]),
    ),
  );
  const knuckle = bothSides((side) => step(wrist[side], direction(elbow[side], wrist[side]), 12));
  const arms = maskFrom(SIZE, (_, x, y) =>
    Number(
      isBare(x, y) ||
        (isInSight(x) &&
          Object.keys(held).some((side) => wholeness[side] !== null && distance({ x, y }, knuckle[side]) < 11)),
    ),
  );
  const pose = {
    nose: point([120, 35]),
    ear: pair(108, 132, 35),
    shoulder: pair(90, 150, 80),
    hip: pair(103, 137, 180),
    elbow,
    wrist,
    knuckle,
  };
  const parts = { arms, whole: arms, bag: maskFrom(SIZE, bag), outer: createMask(SIZE) };
  return measureArms({ unit: 100, pose, parts }, TRUNK, wholeness);
};
const wristOf = ({ axis }) => axis.at(-1);

test("a hand that holds up a phone is kept, and one that held a bag's strap is let hang", () => {
  const [held, wholeness] = [
    { left: SELFIE, right: HANGING },
    { left: 0.01, right: 0.9 },
  ];
  expect(armsOf(held, wholeness).left.isHandPainted).toBe(false);
  const { left } = armsOf(held, wholeness, (_, x, y) => Number(x < 85 && y > 140));
  expect(wristOf(left).y).toBeGreaterThan(180);
});

test.each([
  ["the chest", joints(78, 135, 102, 112)],
  ["the shoulder", joints(80, 136, 92, 98)],
  ["the upper arm", joints(84, 136, 80, 98)],
])("a phone before %s is kept, though the skin behind it is bare", (_, held) => {
  const isBare = (x, y) => x > 75 && x < 110 && y > 70 && y < 140;
  const { left } = armsOf({ left: held, right: HANGING }, { left: 0.9, right: 0.9 }, undefined, undefined, isBare);
  expect(left.isHandPainted).toBe(false);
  expect(distance(wristOf(left), point(held.wrist))).toBeLessThan(8);
});

test("a phone held above the shoulder is kept, though a bag hangs there and the other hand is raised too", () => {
  const bag = (_, x, y) => Number(x < 90 && y > 75);
  const { left } = armsOf({ left: joints(78, 125, 80, 76), right: SELFIE }, { left: 0.01, right: 0.9 }, bag);
  expect(left.isHandPainted).toBe(false);
});

test("a hand that covers the face is kept, even with its elbow toward the camera", () => {
  const { left } = armsOf({ left: joints(92, 100, 114, 52), right: HANGING }, { left: 0.01, right: 0.9 });
  expect(left.isHandPainted).toBe(false);
});

test("a hand on the hip stays there even when it has to be painted", () => {
  const { left } = armsOf({ left: ON_HIP, right: HANGING }, { left: 0.1, right: 0.9 });
  expect(left.isHandPainted).toBe(true);
  expect(distance(wristOf(left), point(ON_HIP.wrist))).toBeLessThan(8);
});

test("fingers that lie across the hip are kept, though they seem part of a hand and a bangle seems a bag", () => {
  const bangle = (_, x, y) => Number(distance({ x, y }, { x: 78, y: 148 }) < 5);
  const { left } = armsOf({ left: joints(48, 130, 84, 150), right: HANGING }, { left: 0.2, right: 0.9 }, bangle);
  expect(left).toMatchObject({ isHandPainted: false, seeksPocket: false });
});

test("a forearm that points at the camera is let hang, as long as its twin", () => {
  const { left, right } = armsOf({ left: AT_CAMERA, right: HANGING }, { left: 0.99, right: 0.99 });
  expect(pathLength(left.axis) / pathLength(right.axis)).toBeCloseTo(1, 1);
});

test("clasped hands are kept together, and painted together if the pose lost one in an empty sleeve", () => {
  const painted = (arms) => [arms.left.isHandPainted, arms.right.isHandPainted];
  expect(painted(armsOf({ left: AT_BELLY, right: AT_BELLY }, { left: 0.99, right: 0.01 }))).toEqual([false, false]);
  expect(painted(armsOf({ left: AT_BELLY, right: HANGING }, { left: 0.99, right: null }))).toEqual([true, true]);
});

test("a hand on a bag is painted, however whole it looks", () => {
  const clutch = (_, x, y) => Number(x < 95 && y > 205);
  const { left, right } = armsOf({ left: HANGING, right: HANGING }, { left: 0.99, right: 0.99 }, clutch);
  expect([left.isHandPainted, right.isHandPainted]).toEqual([true, false]);
});

test("a hidden hand seeks a pocket, and one that only lost its pose does not", () => {
  const seeking = (...arms) => Object.values(armsOf(...arms)).map(({ seeksPocket }) => seeksPocket);
  expect(seeking({ left: HANGING, right: HANGING }, { left: 0.99, right: null })).toEqual([false, true]);
  expect(seeking({ left: HANGING, right: HANGING }, { left: 0.4, right: 0.4 })).toEqual([false, false]);
  expect(seeking({ left: AT_CAMERA, right: AT_CAMERA }, { left: 0.99, right: 0.99 })).toEqual([false, false]);
  expect(seeking({ left: BY_HIP, right: BY_HIP }, { left: 0.7, right: 0.7 })).toEqual([false, false]);
});

test("arms that are both held away keep their line, and seek no pocket", () => {
  const away = joints(72, 134, 52, 180);
  const { left } = armsOf({ left: away, right: away }, { left: 0.05, right: 0.05 });
  expect(distance(wristOf(left), point(away.wrist))).toBeLessThan(1);
  expect(left.seeksPocket).toBe(false);
});

test("of two arms that were held out, neither stays in the air alone", () => {
  const [held, wholeness] = [bothSides(() => joints(62, 128, 20, 150)), { left: 0.99, right: 0.99 }];
  expect(wristOf(armsOf(held, wholeness).left).x).toBeLessThan(25);
  const bag = (_, x, y) => Number(x > 215 && y > 160);
  expect(wristOf(armsOf(held, wholeness, bag).left).x).toBeGreaterThan(75);
});

test("crossed arms stay crossed, with painted hands that seek no pocket", () => {
  const { left, right } = armsOf(
    { left: joints(88, 135, 134, 138), right: joints(80, 135, 118, 150) },
    { left: 0.99, right: 0.99 },
  );
  for (const arm of [left, right]) expect(arm).toMatchObject({ isHandPainted: true, seeksPocket: false });
  expect(wristOf(left).x).toBeGreaterThan(wristOf(right).x + 15);
});

test("a sliver of a hand beside a hip is painted whole", () => {
  const hanging = { left: HANGING, right: HANGING };
  const { left, right } = armsOf(hanging, { left: 0.99, right: 0.99 }, undefined, (x) => x < 76 || x > 120);
  expect([left.isHandPainted, right.isHandPainted]).toEqual([true, false]);
});

test("a hand that reached for something, or held a coat shut, is let hang", () => {
  for (const left of [joints(74, 134, 30, 152), joints(80, 136, 112, 140)])
    expect(wristOf(armsOf({ left, right: HANGING }, { left: 0.99, right: 0.99 }).left).y).toBeGreaterThan(175);
});

test("a hand with only background round it is kept on poorer odds", () => {
  const { left, right } = armsOf({ left: HANGING, right: HANGING }, { left: 0.55, right: 0.3 });
  expect([left.isHandPainted, right.isHandPainted]).toEqual([false, true]);
});

test("wherever the pose puts a hidden arm, it hangs by the hip", () => {
  const place = fc.integer({ min: 10, max: 230 });
  const hangs = (...places) => {
    const { left } = armsOf({ left: joints(...places), right: HANGING }, { left: null, right: null });
    expect(distance(wristOf(left), point([87, 178]))).toBeLessThan(8);
  };
  fc.assert(fc.property(place, place, place, place, hangs), { seed: 5, numRuns: 20 });
});
