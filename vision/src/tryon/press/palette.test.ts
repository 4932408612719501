import { expect, it } from "vitest";
import { commonestOf } from "./palette";

it("picks a colour that the cloth has, and no blend of several", () => {
  const [red, grey, white] = [
    [200, 30, 40],
    [110, 110, 120],
    [240, 240, 240],
  ];
  expect(commonestOf([grey, red, white, red, grey, red, white])).toEqual(red);
});
