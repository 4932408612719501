import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { nearestOnSegment } from "../geometry/path";
import { applyStroke } from "./brush";
import { PAINTED } from "./storedMask";

const filled = (level) => ({ width: 48, height: 64, data: new Uint8Array(48 * 64).fill(level) });

describe("applyStroke", () => {
  it("paints what lies within the radius of the path, and nothing else", () => {
    const share = fc.integer({ min: 0, max: 40 }).map((steps) => steps / 40);
    const paths = fc.array(fc.record({ x: share, y: share }), { minLength: 1, maxLength: 6 });
    const property = fc.property(paths, fc.integer({ min: 2, max: 12 }), (points, radius) => {
      const levels = filled(0);
      applyStroke(levels, { brush: "restore", radius: radius / 48, points });
      const path = points.map(({ x, y }) => ({ x: x * 48, y: y * 64 }));
      return levels.data.every((level, index) => {
        const pixel = { x: (index % 48) + 0.5, y: Math.floor(index / 48) + 0.5 };
        const gap = Math.min(...path.map((to, at) => nearestOnSegment(pixel, path[at - 1] ?? to, to).gap));
        return Math.abs(gap - radius) < 1 || level === (gap < radius ? 255 : 0);
      });
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it("softens the rim", () => {
    const levels = filled(255);
    applyStroke(levels, { brush: "erase", radius: 0.2, points: [{ x: 0.5, y: 0.5 }] });
    expect(levels.data.filter((level) => level > 40 && level < 215).length).toBeGreaterThan(20);
  });

  it("brings back the photo's own pixels where cloth had been painted", () => {
    const levels = filled(PAINTED);
    applyStroke(levels, { brush: "restore", radius: 0.1, points: [{ x: 0, y: 0 }] });
    expect([levels.data[0], levels.data[47]]).toEqual([255, PAINTED]);
  });
});
