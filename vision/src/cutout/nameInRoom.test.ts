import { readFile } from "node:fs/promises";
import { COLOURS } from "@penderie/core";
import sharp from "sharp";
import { expect, test, vi } from "vitest";
import { likeliest } from "../garment/chooseFacts";
import { readShoeMaps } from "../garment/shoeMaps";
import { alphaOf, resizeMask } from "../image/mask";
import { toRaster, toSharp } from "../image/raster";
import { MODELS_DIR } from "../models/download";
import { loadModels } from "../models/runtime";
import { packLikeness, unpackLikeness } from "../similarity/likeness";
import { cutOut } from "./cutOut";
import { nameInRoom } from "./nameInRoom";
import { openPhoto } from "./photo";

const models = await loadModels({ modelsDir: MODELS_DIR, threads: 2 });

const sample = (name) => readFile(`dev/samples/garments/${name}.jpg`);
const cutSample = async (name) => cutOut(models, { photo: await sample(name), attempt: 0 });

const squared = ({ thumbnail }) =>
  toRaster(
    sharp(thumbnail.bytes)
      .resize(300, 300, { fit: "contain", background: "transparent" })
      .extend({ top: 10, right: 10, bottom: 10, left: 10, background: "transparent" }),
  );

const onAGreenFloor = async (lifted) => {
  const box = { left: 420, top: 60, width: lifted.width, height: lifted.height };
  const floor = sharp({ create: { width: 800, height: 600, channels: 3, background: "#4c7a52" } });
  const photo = floor.composite([{ input: await toSharp(lifted).png().toBuffer(), left: box.left, top: box.top }]);
  return { photo: await openPhoto(await photo.jpeg().toBuffer()), lifted, box, mask: alphaOf(lifted) };
};

test("a doubtful name is read again where the piece lies, and a sure one costs nothing", async () => {
  const shirt = await cutSample("red-shirt");
  const origin = await onAGreenFloor(await squared(shirt));
  const run = vi.fn();
  expect(await nameInRoom({ run }, shirt, origin)).toBe(shirt);
  expect(run).not.toHaveBeenCalled();

  const colour = new Float32Array(COLOURS.length).fill(1 / COLOURS.length);
  const likeness = packLikeness({ ...unpackLikeness(shirt.likeness), colour });
  const named = await nameInRoom(models, { ...shirt, likeness, facts: { ...shirt.facts, colour: "black" } }, origin);
  expect(named.facts).toEqual({ ...shirt.facts, colour: "red" });
  expect(likeliest(COLOURS, unpackLikeness(named.likeness).colour)).toBe("red");
});

test.each([
  ["dim", [0.78, 0.78, 0.78]],
  ["cold", [0.86, 0.9, 0.96]],
])("white is still white in %s light", async (_, gains) => {
  const photo = await sharp(await sample("white-t-shirt"))
    .linear(gains, [0, 0, 0])
    .toBuffer();
  expect((await cutOut(models, { photo, attempt: 0 })).facts.colour).toBe("white");
});

test("shoes are not named by their insoles", async () => {
  const loafers = await cutSample("brown-loafers");
  const lifted = await squared(loafers);
  const { lining } = await readShoeMaps(models, lifted);
  resizeMask(lining, lifted).data.forEach((odds, pixel) => odds > 0.5 && lifted.data.set([240, 200, 30], pixel * 4));
  const { facts, likeness } = await nameInRoom(models, loafers, await onAGreenFloor(lifted));
  expect(facts.colour).toBe("brown");
  expect(unpackLikeness(likeness).colour[COLOURS.indexOf("yellow")]).toBeLessThan(0.02);
});
