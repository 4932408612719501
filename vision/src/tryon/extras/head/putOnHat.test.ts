import { expect, it } from "vitest";
import { distance, SIDES } from "../../../geometry/point";
import { middleOf } from "../../../geometry/strip";
import { unionOf, without } from "../../../image/area";
import { plainRaster } from "../../../image/colour";
import { maskFrom, sampleMask } from "../../../image/mask";
import { luminanceAt } from "../../../image/raster";
import { coverAt, DOME, extra, inCentimetres, scene } from "../mannequin.fixture";
import { putOnExtras } from "../putOnExtras";
import { measureSkull } from "./skull";

const { pose } = scene.figure;
const cm = 1 / inCentimetres(1);
const fromEyes = (aside, down) => ({ x: middleOf(pose.eye).x + aside * cm, y: middleOf(pose.eye).y + down * cm });
const disc = (centre, radius) => maskFrom(scene.photo, (_, x, y) => Number(distance({ x, y }, centre) < radius * cm));
const hiddenAt = ({ hides }, { x, y }) => Math.max(...hides.map((mask) => sampleMask(mask, x, y)));

const beanieOver = async (part, mask) => {
  const parts = { ...scene.parts, [part]: mask, whole: unionOf(scene.parts.whole, mask) };
  return putOnExtras([await extra("beanie", DOME)], [], { ...scene, parts });
};

it("full hair is hidden beside a hat, and swells out below it", async () => {
  const look = await beanieOver("hair", without(disc(fromEyes(0, 0), 18), scene.parts.skin));
  for (const aside of [-12, 12]) {
    expect([hiddenAt(look, fromEyes(aside, -4)), coverAt(look, fromEyes(aside, -4))]).toEqual([1, 0]);
    expect(coverAt(look, fromEyes(aside, 8))).toBe(1);
  }
});

it("the person's own hat comes off though its brim hangs as low as the mouth", async () => {
  const look = await beanieOver("head", without(disc(fromEyes(0, -4), 16), disc(fromEyes(0, 5), 7.5)));
  expect(hiddenAt(look, fromEyes(11, 4))).toBe(1);
});

it("the face is neither hidden nor painted where its shade was read as a hat", async () => {
  const look = await beanieOver("head", unionOf(disc(fromEyes(0, -10), 7), disc(fromEyes(0, 4), 2.5)));
  for (const point of [pose.nose, ...SIDES.flatMap((side) => [pose.eye[side], pose.mouth[side]])])
    expect([hiddenAt(look, point), coverAt(look, point)]).toEqual([0, 0]);
});

it("a head in profile is upright, though its mouth lies further forward than its eyes", () => {
  const pair = (aside, down) => ({ left: fromEyes(aside - 1, down), right: fromEyes(aside + 1, down) });
  const profile = { ...pose, eye: pair(-5, 0), mouth: pair(-6.6, 6.8), ear: pair(-1, 2) };
  const { toPicture } = measureSkull({ ...scene, figure: { ...scene.figure, pose: profile } });
  expect(Math.abs(inCentimetres(toPicture(0, 14).x - toPicture(0, 0).x))).toBeLessThan(0.5);
});

it("a hat is darker in a dark room than against the sky", async () => {
  const grey = await extra("beanie", [200, 200, `<g fill="#aaa">${DOME[2]}</g>`]);
  const levelBefore = async (level) => {
    const emptyView = plainRaster([level, level, level], scene.photo);
    const { layer } = (await putOnExtras([grey], [], { ...scene, emptyView })).placed.at(-1);
    return luminanceAt(layer, { x: layer.width / 2, y: 0.15 * layer.height });
  };
  expect(await levelBefore(20)).toBeLessThan(0.85 * (await levelBefore(240)));
});
