import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { expect, test } from "vitest";
import { sampleMask } from "../../../image/mask";
import { toRaster } from "../../../image/raster";
import { MODELS_DIR } from "../../../models/download";
import { loadModels } from "../../../models/runtime";
import { findPeople } from "./bystanders";

const room = () => sharp(fileURLToPath(new URL("../../../../../dev/samples/mannequin.jpg", import.meta.url)));

test("findPeople tells someone farther back from the person and from the room", async () => {
  const farther = await room().resize(200, 520).blur(1.5).toBuffer();
  const view = await toRaster(
    room()
      .resize(768, 1024)
      .composite([{ input: farther, left: 20, top: 260 }]),
  );
  const { main, others } = await findPeople(await loadModels({ modelsDir: MODELS_DIR, threads: 2 }), view);
  const verdictAt = (x, y) => [main, others].map((mask) => sampleMask(mask, x * mask.width, y * mask.height) > 0.5);
  expect(verdictAt(0.5, 0.4)).toEqual([true, false]);
  expect(verdictAt(0.156, 0.45)).toEqual([false, true]);
  expect(verdictAt(0.85, 0.45)).toEqual([false, false]);
});
