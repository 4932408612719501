import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { between, distance, SIDES } from "../geometry/point";
import { sampleMask } from "../image/mask";
import { cropRaster, toRaster, toSharp } from "../image/raster";
import { MODELS_DIR } from "../models/download";
import { loadModels } from "../models/runtime";
import { checkBodyPhoto } from "./checkBodyPhoto";
import { findPerson } from "./findPerson";
import { anyOf } from "./parseParts";
import { PARTS } from "./person";
import { findWornPieces } from "./wornPieces";

const models = await loadModels({ modelsDir: MODELS_DIR, threads: 2 });

const sample = (name) => toRaster(sharp(fileURLToPath(new URL(`../../../dev/samples/${name}.jpg`, import.meta.url))));
const photo = await sample("mannequin");
const person = await findPerson(models, photo);
const { pose, parts } = person;
const middle = (joint) => between(pose[joint].left, pose[joint].right);
const chest = between(middle("shoulder"), middle("hip"), 0.4);

const valueAt = (mask, box, { x, y }) =>
  sampleMask(mask, ((x - box.left) / box.width) * mask.width, ((y - box.top) / box.height) * mask.height);
const band = (top, bottom) =>
  cropRaster(photo, { left: 0, width: photo.width, top: Math.floor(top), height: Math.floor(bottom - top) });

describe("findPerson", () => {
  test("finds each part at the joints that it belongs to", () => {
    const at = (mask, point) => valueAt(mask, person.box, point);
    expect(at(parts.skin, pose.nose)).toBeGreaterThan(0.8);
    expect(at(parts.top, chest) + at(parts.dress, chest)).toBeGreaterThan(0.8);
    expect(at(parts.background, middle("ankle"))).toBeGreaterThan(0.8);
    for (const side of SIDES) {
      expect(at(person.arms, pose.wrist[side])).toBeGreaterThan(0.8);
      expect(at(parts.skin, pose.knee[side]) - at(person.arms, pose.knee[side])).toBeGreaterThan(0.8);
      expect(at(parts.shoes, between(pose.heel[side], pose.toe[side]))).toBeGreaterThan(0.8);
    }
    expect(anyOf(parts, PARTS).data.every((sum) => Math.abs(sum - 1) < 1e-3)).toBe(true);
  });

  test("names sides as the picture has them", () => {
    for (const joint of ["eye", "shoulder", "wrist", "hip", "ankle"]) {
      expect(pose[joint].left.x).toBeLessThan(pose[joint].right.x);
    }
  });

  test("takes the nearer of two people, though she stands to one side", async () => {
    const figure = (height) => toSharp(cropRaster(photo, person.box)).resize({ height }).png().toBuffer();
    const room = sharp({ create: { width: 1600, height: 1200, channels: 3, background: "#d8d2c8" } }).composite([
      { input: await figure(420), left: 720, top: 330 },
      { input: await figure(800), left: 1200, top: 350 },
    ]);
    const found = await findPerson(models, await toRaster(room));
    const zoom = 800 / person.box.height;
    const nose = { x: 1200 + (pose.nose.x - person.box.left) * zoom, y: 350 + (pose.nose.y - person.box.top) * zoom };
    expect(distance(found.pose.nose, nose)).toBeLessThan(12);
    expect(found.box.left).toBeGreaterThan(1100);
  });

  test.each(["green-dress", "white-trainers"])("finds nobody in a photo of a %s", async (name) => {
    await expect(findPerson(models, await sample(`garments/${name}`))).rejects.toThrow("noPerson");
  });
});

describe("checkBodyPhoto", () => {
  const moved = (joint, move) => ({
    ...pose,
    [joint]: { left: move(pose[joint].left), right: move(pose[joint].right) },
  });
  const turnedBy = (turn) => ({
    ...person,
    pose: moved("shoulder", (shoulder) => between(middle("shoulder"), shoulder, Math.cos((turn * Math.PI) / 180))),
    stance: { ...person.stance, turn },
  });

  test.each([0, 45])("accepts someone who stands turned by %i degrees", (turn) => {
    expect(() => checkBodyPhoto(turnedBy(turn), photo)).not.toThrow();
  });

  test.each([55, 90, 180])("refuses someone turned by %i degrees", (turn) => {
    expect(() => checkBodyPhoto(turnedBy(turn), photo)).toThrow("personSideOn");
  });

  test("refuses someone whose shoulders show a turn that the pose's depth understates", () => {
    const understated = { ...turnedBy(62), stance: { ...person.stance, turn: 44 } };
    expect(() => checkBodyPhoto(understated, photo)).toThrow("personSideOn");
  });

  test("refuses someone whose knees are nearly level with their hips", () => {
    const seated = moved("knee", (knee) => between(middle("hip"), knee, 0.3));
    expect(() => checkBodyPhoto({ ...person, pose: seated }, photo)).toThrow("personSeated");
  });

  test("refuses a portrait into whose chest a whole pose was squeezed", () => {
    const squeeze = ({ x, y }) => ({ x, y: (y + 3 * middle("shoulder").y) / 4, visibility: 0 });
    const [hip, knee, ankle] = [pose.hip, pose.knee, pose.ankle].map(({ left, right }) => ({
      left: squeeze(left),
      right: squeeze(right),
    }));
    expect(() => checkBodyPhoto({ ...person, pose: { ...pose, hip, knee, ankle } }, photo)).toThrow("personCutOff");
  });

  test("accepts toes that touch the edge", async () => {
    const tight = band(0, middle("toe").y);
    const found = await findPerson(models, tight);
    expect(() => checkBodyPhoto(found, tight)).not.toThrow();
  });

  test.each([
    ["ends at the knees", 0, middle("knee").y],
    ["begins at the chin", between(middle("mouth"), middle("shoulder")).y, photo.height],
  ])("refuses a photo that %s", async (_, top, bottom) => {
    const cropped = band(top, bottom);
    const found = await findPerson(models, cropped);
    expect(() => checkBodyPhoto(found, cropped)).toThrow("personCutOff");
  });
});

describe("findWornPieces", () => {
  test("lists the pieces by size, each without the wearer", async () => {
    const pieces = await findWornPieces(models, photo);
    expect(pieces.map(({ category }) => category)).toEqual(["top", "bottom", "shoes"]);
    const [{ mask, box }] = pieces;
    expect(valueAt(mask, box, chest)).toBeGreaterThan(0.95);
    expect(valueAt(mask, box, pose.elbow.left)).toBeLessThan(0.05);
  });

  test("needs neither a head nor legs", async () => {
    const [largest] = await findWornPieces(models, band(middle("mouth").y, middle("hip").y));
    expect(largest.category).toBe("top");
  });

  test.each(["camel-coat", "tan-boots"])("takes no %s for a person, though it has the colour of skin", async (name) => {
    expect(await findWornPieces(models, await sample(`garments/${name}`))).toEqual([]);
  });
});
