import type { Stroke, TouchUp } from "@penderie/core";
import { useState } from "react";
import type { Point, Size } from "../../utils/geometry";
import { extendStroke } from "./strokes";

type History = {
  present: TouchUp;
  past?: History;
  /** The stroke under the finger. */
  wetStroke?: Stroke;
};

const stepped = ({ present, past }: History, change: Partial<TouchUp>): History => ({
  present: { ...present, ...change },
  past: { present, past },
});

/** A touch-up in the making. Each stroke and each turn is one step to undo. */
export const useDraft = (quarterTurns: number, photo: Size) => {
  const [{ present, past, wetStroke }, change] = useState<History>({ present: { strokes: [], quarterTurns } });

  return {
    touchUp: present,
    wetStroke,
    hasChanges: past !== undefined,
    lowerBrush: (stroke: Stroke, pixel: Point) =>
      change((now) => ({ ...now, wetStroke: extendStroke(stroke, pixel, photo) })),
    moveBrush: (pixel: Point) =>
      change((now) => (now.wetStroke ? { ...now, wetStroke: extendStroke(now.wetStroke, pixel, photo) } : now)),
    liftBrush: () =>
      change((now) => (now.wetStroke ? stepped(now, { strokes: [...now.present.strokes, now.wetStroke] }) : now)),
    dropStroke: () => change((now) => (now.wetStroke ? { ...now, wetStroke: undefined } : now)),
    turn: () => change((now) => stepped(now, { quarterTurns: (now.present.quarterTurns + 1) % 4 })),
    undo: () => change((now) => now.past ?? now),
  };
};

export type Draft = ReturnType<typeof useDraft>;
