import { once } from "node:events";
import { readdirSync } from "node:fs";
import { request } from "node:http";
import { LIMITS } from "@penderie/core";
import { saveMedia, sweepAllMedia } from "@penderie/server/media/files";
import { DAY, HOUR } from "@penderie/server/time";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { expectTidy, filesHolding, filesOf } from "./support/dataFolder";
import { BARE_WALL, sizeOf, T_SHIRT } from "./support/photos";
import { eventually, expectRefusal, holdVision, signUp, travel, useServer } from "./support/server";

const server = useServer();

const hugePng = () =>
  sharp({ create: { width: 9000, height: 8000, channels: 3, background: "white" } })
    .png({ compressionLevel: 1 })
    .toBuffer();

describe("an upload", () => {
  it("is stored upright and without metadata, even while vision is busy", async () => {
    const account = await signUp(server);
    await holdVision(server);
    const tagged = await sharp(BARE_WALL)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: "Camille Martin" } })
      .toBuffer();
    const stored = await sizeOf(account, await account.upload(tagged));
    expect([stored.width, stored.height, stored.exif]).toEqual([400, 300, undefined]);
    expect(filesHolding(server.dataDir, "Camille Martin")).toEqual([]);
  });

  it.each([
    ["empty", () => Buffer.alloc(0), 422, "emptyFile"],
    ["truncated", () => T_SHIRT.subarray(0, T_SHIRT.length / 2), 422, "damagedImage"],
    ["not a picture", () => Buffer.from("%PDF-1.7 a receipt"), 415, "unsupportedFormat"],
    ["too heavy", () => Buffer.alloc(LIMITS.uploadBytes + 1), 413, "imageTooLarge"],
    ["far too heavy", () => Buffer.alloc(LIMITS.uploadBytes * 2), 413, "imageTooLarge"],
    ["too many pixels", hugePng, 413, "imageTooLarge"],
  ])("that is %s is refused and leaves nothing", async (_, file, status, code) => {
    const account = await signUp(server);
    await expectRefusal(account.upload(await file()), status, code);
    expect(filesOf(server.dataDir, account.id)).toEqual([]);
    expectTidy(server.dataDir);
  });

  it("that is cut off leaves nothing", async () => {
    const account = await signUp(server);
    const headers = { authorization: `Bearer ${account.token}`, "content-type": "multipart/form-data; boundary=x" };
    const upload = request(`${server.url}/media`, { method: "POST", headers });
    upload.write('--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
    upload.write(T_SHIRT.subarray(0, 20_000));
    await eventually(() => expect(readdirSync(server.context.folder.incoming)).toHaveLength(1));
    await Promise.all([once(upload, "error"), upload.destroy()]);
    await eventually(() => expectTidy(server.dataDir));
    expect(filesOf(server.dataDir, account.id)).toEqual([]);
  });

  it("that no record takes counts against a limit, and goes after a day", async () => {
    const account = await signUp(server);
    for (let made = 1; made < LIMITS.unattachedUploads; made++) {
      await saveMedia(server.context, account.id, { bytes: BARE_WALL, format: "jpeg" }, "hash");
    }
    await account.upload(BARE_WALL);
    await expectRefusal(account.upload(BARE_WALL), 429, "tooManyUploads");
    travel(DAY);
    await sweepAllMedia(server.context);
    expect(filesOf(server.dataDir, account.id)).toEqual([]);
  });
});

describe("a signed link", () => {
  const signTwo = async () => {
    const account = await signUp(server);
    const keys = [await account.upload(BARE_WALL), await account.upload(BARE_WALL)];
    const { urls } = await account.call("signUrls", { body: { keys: [...keys, "gone.jpeg"] } });
    expect(Object.keys(urls)).toEqual(keys);
    return { keys, url: urls[keys[0]] };
  };

  it("works without a token for an hour, and its picture stays out of HTTP caches", async () => {
    travel(0);
    const { url } = await signTwo();
    travel(HOUR - 1000);
    expect(Object.fromEntries((await fetch(url)).headers)).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": "no-store",
    });
    travel(2000);
    expect((await fetch(url)).status).toBe(404);
  });

  it("is refused when any part is altered", async () => {
    const { url, keys } = await signTwo();
    const altered = [
      url.replace(keys[0], keys[1]),
      url.replace("expires=", "expires=9"),
      url.slice(0, -1),
      `${url.slice(0, -1)}x`,
    ];
    for (const link of altered) expect((await fetch(link)).status).toBe(404);
  });
});

it("one account's many uploads do not hold up another's", async () => {
  const served: string[] = [];
  const line = ["a", "a", "a", "a", "b"].map((userId) =>
    server.context.intake.serve(userId, async () => served.push(userId)),
  );
  await Promise.all(line);
  expect(served.join("")).toBe("aabaa");
});
