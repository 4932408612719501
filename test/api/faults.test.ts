import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { VisionPool } from "@penderie/server/vision/pool";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { expectTidy } from "./support/dataFolder";
import { T_SHIRT } from "./support/photos";
import { eventually, expectRefusal, holdVision, signUp, stamp, useFolder, useServer } from "./support/server";

vi.mock("node:fs/promises", { spy: true });

const server = useServer();
const modelsDir = useFolder();

/** After `room` more files, each write stops part way, as on a full disk. */
const fillDisk = async (room: number) => {
  const real = await vi.importActual("node:fs/promises");
  vi.mocked(writeFile).mockImplementation(async (path, ...rest) => {
    if (room-- > 0) return real.writeFile(path, ...rest);
    await real.writeFile(path, "part");
    throw Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
  });
  const makeRoom = () => void vi.mocked(writeFile).mockReset();
  onTestFinished(makeRoom);
  return makeRoom;
};

describe("on a full disk", () => {
  it.each([0, 1])("an upload is refused with the cause (room for %i files)", async (room) => {
    const account = await signUp(server);
    await fillDisk(room);
    await expectRefusal(account.upload(T_SHIRT), 507, "storageFull");
    expectTidy(server.dataDir);
  });

  it("an accepted photo fails with the cause and can be retried", async () => {
    const account = await signUp(server);
    const release = await holdVision(server);
    const params = await account.addGarment(T_SHIRT);
    const makeRoom = await fillDisk(1);
    release();
    expect(await account.garment(params)).toMatchObject({ status: "failed", failure: "storageFull" });
    expectTidy(server.dataDir);

    makeRoom();
    expect((await account.garment(await account.call("retryGarment", { params }))).status).toBe("ready");
    await eventually(() => expectTidy(server.dataDir));
  });

  it("edits are refused whole, and reading goes on", async () => {
    const account = await signUp(server);
    const outfits = Array.from({ length: 500 }, () => ({
      id: randomUUID(),
      garmentIds: [],
      origin: "manual",
      updatedAt: stamp(),
    }));
    const { sqlite } = server.context.db;
    sqlite.pragma("max_page_count = 1");
    await expectRefusal(account.call("sendEdits", { body: { outfits } }), 507, "storageFull");
    expect((await account.call("readFeed")).outfits).toEqual([]);

    sqlite.pragma("max_page_count = 1000000");
    expect((await account.call("sendEdits", { body: { outfits } })).outfits).toHaveLength(500);
  });
});

it("a vision process that hangs is killed at its time limit and replaced", async () => {
  const { vision } = server.context;
  const cutOut = (limit: number) =>
    vision.lend("test", AbortSignal.timeout(limit), (api) => api.cutOut({ photo: T_SHIRT, attempt: 0 }));
  await expect(cutOut(20)).rejects.toMatchObject({ name: "TimeoutError" });
  expect((await cutOut(90_000)).facts.category).toBe("top");
});

it("a damaged model file fails the work that needs it, rather than leave it waiting", async () => {
  await writeFile(join(modelsDir, "model.safetensors"), "damaged");
  await expect(new VisionPool({ modelsDir, size: 1, maxWaiting: 1 }).start()).rejects.toThrow("Could not start vision");
});
