import { expect, it } from "vitest";
import { body, lightAt, pressed } from "./top.fixture";

const COAT = { category: "outer", kind: "coat" };
const FOUND = '<path d="M135 100h30v300h-30z" fill="#eee"/>';

it("covers a lining with the coat's cloth, also where only part of it was found", async () => {
  const missed = '<path d="M120 170h60v100h-60z" fill="#eee"/>';
  const badge = '<circle cx="75" cy="220" r="9" fill="#eee"/>';
  const { cloth } = await pressed(body("#224") + missed + badge, { ...COAT, inside: FOUND });
  for (const x of [125, 150, 175]) expect(lightAt(cloth, x, 220)).toBeLessThan(70);
  expect(lightAt(cloth, 75, 220)).toBeGreaterThan(200);
});

it("covers a shirt that was left between two lapels", async () => {
  const shirt = '<path d="M120 100h60L150 210z" fill="#eee"/>';
  const { cloth } = await pressed(body("#224") + shirt, { ...COAT, neckStyle: "lapels" });
  expect(lightAt(cloth, 150, 140)).toBeLessThan(70);
});
