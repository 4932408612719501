import { expect, it } from "vitest";
import { between, distance, SIDES } from "../../../geometry/point";
import { middleOf } from "../../../geometry/strip";
import { alphaOf, boundsOf, maskFrom } from "../../../image/mask";
import {
  BRIMMED,
  CAP,
  coverAt,
  DOME,
  extra,
  inCentimetres,
  pictureOf,
  redAndBlue,
  scene,
  wear,
} from "../mannequin.fixture";
import { putOnExtras } from "../putOnExtras";

const BOBBLED = [
  200,
  250,
  '<ellipse cx="100" cy="250" rx="100" ry="180"/><circle cx="100" cy="40" r="40" fill="blue"/>',
];
const SIDE_ON_CAP = [
  280,
  150,
  '<path d="M0 140C0 -40 200 -30 200 90z"/><path d="M110 112L200 88L280 125L235 150z" fill="blue"/>',
];
const BUCKET = [300, 190, '<path d="M70 0h160L300 175Q150 205 0 175z"/>'];
const glasses = (lens) => [
  300,
  110,
  `<path d="M5 5h135v100h-135zM160 5h135v100h-135z" fill="${lens}" stroke="black" stroke-width="10"/>`,
];

it.each([
  ["beanie", DOME],
  ["cap", CAP],
  ["cap", SIDE_ON_CAP],
  ["hat", BRIMMED],
  ["hat", BUCKET],
])("a %s covers the top of the head but not the eyes", async (kind, shape) => {
  const look = await wear(extra(kind, shape));
  const { eye, mouth } = scene.figure.pose;
  expect(coverAt(look, between(middleOf(mouth), middleOf(eye), 2.2))).toBe(1);
  for (const side of SIDES) expect(coverAt(look, eye[side])).toBe(0);
});

it("a cap photographed from the side is worn with its visor to the front", async () => {
  const look = await wear(extra("cap", SIDE_ON_CAP, "side"));
  const [crown, visor] = redAndBlue(look).map((pixels) => boundsOf(pixels));
  expect(Math.abs(inCentimetres(visor.left + visor.width / 2 - crown.left - crown.width / 2))).toBeLessThan(2);
  expect(inCentimetres(visor.top - crown.top)).toBeGreaterThan(6);
});

it("a cap's visor sticks out on one side at most, unlike a helmet's rim", async () => {
  const look = await wear(extra("cap", SIDE_ON_CAP, "side"));
  const [crown, visor] = redAndBlue(look).map((pixels) => boundsOf(pixels));
  const past = [crown.left - visor.left, visor.left + visor.width - crown.left - crown.width].map(inCentimetres);
  expect(Math.min(...past)).toBeLessThan(0.5);
  expect(Math.max(...past)).toBeLessThan(2.5);
});

it.each([
  ["hat", "cap", BRIMMED, "side"],
  ["hat", "cap", BUCKET, "front"],
  ["hat", "beanie", BUCKET, "front"],
  ["cap", "hat", SIDE_ON_CAP, "side"],
  ["cap", "hat", CAP, "above"],
])("a %s that is filed as a %s is worn as what it is", async (kind, filed, shape, view) => {
  const looks = await Promise.all([kind, filed].map((each) => wear(extra(each, shape, view))));
  const [right, misfiled] = looks.map((look) => Buffer.from(pictureOf(look).data));
  expect(misfiled.equals(right)).toBe(true);
});

it("a hat that lies askew is not taken for a cap", async () => {
  const askew = [300, 175, `<g transform="translate(-20 52) rotate(-20)">${BRIMMED[2]}</g>`];
  const look = await wear(extra("hat", askew, "side"));
  expect(look.placed.map(({ depth }) => depth)).toContain("behind");
});

it("a beanie that is filed as a cap keeps its outline, bobble and all", async () => {
  const [knit, bobble] = redAndBlue(await wear(extra("cap", BOBBLED))).map((pixels) => boundsOf(pixels));
  expect(bobble.width / knit.width).toBeCloseTo(0.4, 1);
  expect(inCentimetres(knit.top - bobble.top)).toBeGreaterThan(3);
});

it.each([
  ["cap", "above"],
  ["hat", "front"],
])("a beanie that is filed as a %s gets no visor or brim", async (filed, view) => {
  const looks = await Promise.all([wear(extra("beanie", DOME)), wear(extra(filed, DOME, view))]);
  const [right, misfiled] = looks.map((look) => boundsOf(pictureOf(look)));
  expect(Math.abs(inCentimetres(misfiled.width - right.width))).toBeLessThan(1.5);
  expect(looks[1].placed.map(({ depth }) => depth)).toEqual(["head", "head"]);
});

it("a stiff hat photographed from well above is worn level, with its ribbon round its crown", async () => {
  const brim = '<ellipse cx="150" cy="130" rx="150" ry="85"/><path d="M60 130V50a90 50 0 0 1 180 0v80z"/>';
  const ribbon = '<path d="M55 130a95 54 0 0 0 190 0v-24a95 54 0 0 1 -190 0z" fill="blue"/>';
  const [felt, band] = redAndBlue(await wear(extra("hat", [300, 215, brim + ribbon], "above"))).map((pixels) =>
    boundsOf(pixels),
  );
  expect(inCentimetres(band.height)).toBeLessThan(7);
  expect(band.width / felt.width).toBeCloseTo(0.63, 1);
});

it("a cap that lies slantwise in a photo from above is worn with its visor to the front", async () => {
  const cap = '<rect x="20" y="150" width="160" height="140" rx="60" fill="blue"/><circle cx="100" cy="100" r="100"/>';
  const look = await wear(
    extra("cap", [290, 260, `<g transform="translate(85 5) rotate(60 100 100)">${cap}</g>`], "above"),
  );
  const [crown, visor] = redAndBlue(look).map((pixels) => boundsOf(pixels));
  expect(inCentimetres(visor.top - crown.top)).toBeGreaterThan(5);
});

it("ear flaps hang beside the face", async () => {
  const flapped = '<path d="M0 200a100 200 0 0 1 200 0zM0 200h60v70h-45zM140 200h60l-15 70h-45z"/>';
  const look = await wear(extra("beanie", [200, 270, flapped]));
  const { eye, nose } = scene.figure.pose;
  const { top, height } = pictureOf(look);
  expect(inCentimetres(top + height - middleOf(eye).y)).toBeGreaterThan(7);
  for (const point of [eye.left, eye.right, nose]) expect(coverAt(look, point)).toBe(0);
});

it("a beanie is pulled down past the eyes at its sides", async () => {
  const { layer } = (await wear(extra("beanie", DOME))).placed.at(-1);
  const { top, height } = boundsOf(layer);
  expect(inCentimetres(layer.top + top + height - middleOf(scene.figure.pose.eye).y)).toBeGreaterThan(2);
});

it("a hat that hides the person's eyes stays on, and the new one is set beside them", async () => {
  const head = maskFrom(scene.photo, (_, _x, y) => Number(y < scene.figure.pose.nose.y));
  const look = await putOnExtras([await extra("beanie", DOME)], [], { ...scene, parts: { ...scene.parts, head } });
  expect(look).toMatchObject({ placed: [{ depth: "head" }], hides: [], besideIds: [] });
});

it("a low bucket hat with a straight hem keeps its brim when it is filed as a cap", async () => {
  const look = await wear(extra("cap", [300, 210, '<path d="M30 150Q40 0 150 0T270 150L300 210H0z"/>']));
  expect(look.placed.map(({ depth }) => depth)).toContain("behind");
});

it("a peaked cap that is filed as a hat gets no brim behind", async () => {
  const look = await wear(extra("hat", [300, 140, '<path d="M0 0H200V100L300 125V140H0z"/>']));
  expect(look.placed.map(({ depth }) => depth)).toEqual(["head", "head"]);
});

it("a bobble stays as wide as it is in its photo", async () => {
  const look = await wear(extra("beanie", BOBBLED));
  const [knit, bobble] = redAndBlue(look).map((pixels) => boundsOf(pixels));
  expect(bobble.width / knit.width).toBeCloseTo(0.4, 1);
});

it("a round hat from above is worn as a beret, which is wider and lower than a beanie", async () => {
  const disc = [200, 200, '<circle cx="100" cy="100" r="100"/>'];
  const looks = await Promise.all([wear(extra("beanie", disc, "above")), wear(extra("beanie", DOME))]);
  const [beret, beanie] = looks.map(({ placed }) => boundsOf(placed.at(-1).layer));
  expect(beret.width / beret.height).toBeGreaterThan((1.2 * beanie.width) / beanie.height);
});

it("a bucket hat's brim slopes down, where a stiff one stands out", async () => {
  const [soft, stiff] = await Promise.all([BUCKET, BRIMMED].map((shape) => wear(extra("hat", shape))));
  const [sloping, level] = [soft, stiff].map(({ placed }) => boundsOf(alphaOf(placed.at(-1).layer)));
  expect(inCentimetres(sloping.top + sloping.height - level.top - level.height)).toBeGreaterThan(1);
  expect(sloping.width).toBeLessThan(level.width);
});

it("dark lenses all but hide the eyes and clear ones show them", async () => {
  const [dark, clear] = await Promise.all(["#222", "#eee"].map((lens) => wear(extra("glasses", glasses(lens)))));
  for (const side of SIDES) {
    expect(coverAt(dark, scene.figure.pose.eye[side])).toBeCloseTo(0.85, 1);
    expect(coverAt(clear, scene.figure.pose.eye[side])).toBeCloseTo(0.1, 1);
  }
});

it("glasses that lie tilted with their arms open are worn level and without them", async () => {
  const arms = '<path d="M10 10L90 -150M290 10L370 -150" stroke="black" stroke-width="10"/>';
  const look = await wear(
    extra("glasses", [440, 340, `<g transform="translate(30 150) rotate(15)">${arms}${glasses("#222")[2]}</g>`]),
  );
  for (const side of SIDES) expect(coverAt(look, scene.figure.pose.eye[side])).toBeGreaterThan(0.8);
  expect(inCentimetres(boundsOf(pictureOf(look)).height)).toBeLessThan(8);
});

it("glasses from three quarters are worn as their nearer lens", async () => {
  const turned =
    '<ellipse cx="150" cy="70" rx="62" ry="48"/><ellipse cx="265" cy="48" rx="30" ry="42"/><path d="M0 20L90 50L260 25" fill="none" stroke="red" stroke-width="8"/>';
  const look = await wear(extra("glasses", [300, 120, turned]));
  for (const side of SIDES) expect(coverAt(look, scene.figure.pose.eye[side])).toBeGreaterThan(0.8);
});

it("goggles with one lens are worn if they were photographed from the front", async () => {
  const shapes = ['<rect width="300" height="130" rx="60"/>', '<path d="M0 0L300 40V80L0 130z"/>'];
  const looks = await Promise.all(shapes.map((shape) => wear(extra("glasses", [300, 130, shape]))));
  expect(looks.map(({ besideIds }) => besideIds)).toEqual([[], ["glasses"]]);
});

it("new glasses cover the person's own larger ones", async () => {
  const { pose, unit } = scene.figure;
  const own = maskFrom(scene.photo, (_, x, y) =>
    Number(SIDES.some((side) => distance({ x, y }, pose.eye[side]) < 0.1 * unit)),
  );
  const pair = await extra("glasses", glasses("#222"));
  const oldRim = { x: pose.eye.left.x, y: pose.eye.left.y + 0.09 * unit };
  expect(coverAt(await putOnExtras([pair], [], { ...scene, parts: { ...scene.parts, glasses: own } }), oldRim)).toBe(1);
  expect(coverAt(await wear(pair), oldRim)).toBe(0);
});
