import { between, bothSides, type Sides } from "../geometry/point";
import type { Sighting } from "./blazePose";
import type { Landmark, Pose, Stance } from "./person";

/** BlazePose's numbers for each joint on the person's own left and right. */
const JOINTS = {
  eye: [2, 5],
  ear: [7, 8],
  mouth: [9, 10],
  shoulder: [11, 12],
  elbow: [13, 14],
  wrist: [15, 16],
  littleFinger: [17, 18],
  indexFinger: [19, 20],
  hip: [23, 24],
  knee: [25, 26],
  ankle: [27, 28],
  heel: [29, 30],
  toe: [31, 32],
} as const;
type Joint = keyof typeof JOINTS;

export const toPose = (landmarks: Landmark[]): Pose => {
  const pair = (joint: Joint, root: Joint = joint): Sides<Landmark> => {
    const [ownLeft, ownRight] = JOINTS[joint].map((number) => landmarks[number]);
    const isFacingUs = landmarks[JOINTS[root][0]].x >= landmarks[JOINTS[root][1]].x;
    return isFacingUs ? { left: ownRight, right: ownLeft } : { left: ownLeft, right: ownRight };
  };
  const [littleFinger, indexFinger] = [pair("littleFinger", "shoulder"), pair("indexFinger", "shoulder")];
  return {
    nose: landmarks[0],
    eye: pair("eye"),
    ear: pair("ear"),
    mouth: pair("mouth"),
    shoulder: pair("shoulder"),
    elbow: pair("elbow", "shoulder"),
    wrist: pair("wrist", "shoulder"),
    knuckle: bothSides((side) => ({ ...indexFinger[side], ...between(indexFinger[side], littleFinger[side]) })),
    hip: pair("hip"),
    knee: pair("knee", "hip"),
    ankle: pair("ankle", "hip"),
    heel: pair("heel", "hip"),
    toe: pair("toe", "hip"),
  };
};

export const toStance = (skeleton: Sighting["skeleton"]): Stance => {
  /** Degrees between the line from one landmark to another and an axis. */
  const angle = (from: number, to: number, axis: "x" | "y"): number => {
    const [start, end] = [skeleton[from], skeleton[to]];
    const length = Math.hypot(end.x - start.x, end.y - start.y, end.z - start.z);
    return (Math.acos((end[axis] - start[axis]) / length) * 180) / Math.PI;
  };
  const { shoulder, hip, knee } = JOINTS;
  return {
    turn: (angle(shoulder[1], shoulder[0], "x") + angle(hip[1], hip[0], "x")) / 2,
    thighLift: Math.min(angle(hip[0], knee[0], "y"), angle(hip[1], knee[1], "y")),
  };
};
