import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { expectTidy, filesOf } from "./support/dataFolder";
import { addReady, BARE_WALL, JEANS, MANNEQUIN, sizeOf, T_SHIRT } from "./support/photos";
import { eventually, expectRefusal, holdVision, signUp, stamp, useServer } from "./support/server";

const server = useServer();

const stroke = (brush, radius, ...points) => ({ brush, radius, points: points.map(([x, y]) => ({ x, y })) });
const ERASE_ALL = [0, 0.25, 0.5, 0.75, 1].map((x) => stroke("erase", 0.25, [x, 0], [x, 1]));

describe("adding a garment", () => {
  it("makes a filed sticker for one addition, however often the request is repeated", async () => {
    const account = await signUp(server);
    const body = { id: randomUUID(), sourceKey: await account.upload(T_SHIRT) };
    const [accepted] = await Promise.all([1, 2, 3].map(() => account.call("addGarment", { body })));
    expect(accepted).toMatchObject({ status: "processing", stickerKey: null });

    const garment = await account.garment(accepted);
    expect(garment).toMatchObject({ status: "ready", category: "top", failure: null });
    const [sticker, thumbnail] = [
      await sizeOf(account, garment.stickerKey),
      await sizeOf(account, garment.thumbnailKey),
    ];
    expect([sticker.hasAlpha, sticker.width / sticker.height]).toEqual([true, garment.aspect]);
    expect(thumbnail.width).toBeLessThan(sticker.width);
    expect(await account.call("addGarment", { body })).toEqual(garment);
    expect((await account.quota()).addsUsed).toBe(1);
  });

  it("skips a repeated photo when asked to, free of charge", async () => {
    const account = await signUp(server);
    const add = async () =>
      account.call("addGarment", {
        body: { id: randomUUID(), sourceKey: await account.upload(BARE_WALL), skipRepeats: true },
      });
    await add();
    await expectRefusal(add(), 409, "repeatedPhoto");
    expect((await account.quota()).addsUsed).toBe(1);
  });

  it("stops at the quota, and deleting one that never became ready gives it back", async () => {
    const account = await signUp(server);
    await holdVision(server);
    const garments = await Promise.all(Array.from({ length: 15 }, () => account.addGarment(BARE_WALL)));
    await expectRefusal(account.addGarment(BARE_WALL), 402, "noAdditionsLeft");
    for (const garment of [...garments, garments[0]]) await account.editGarment(garment, { deletedAt: stamp() });
    expect((await account.quota()).addsUsed).toBe(0);
  });

  it("keeps an edit that was made offline, before the photo arrived", async () => {
    const account = await signUp(server);
    const body = { id: randomUUID(), sourceKey: await account.upload(BARE_WALL), createdAt: stamp(-60_000) };
    await account.call("addGarment", { body });
    expect(await account.editGarment(body, { tags: ["gift"], updatedAt: stamp(-30_000) })).toMatchObject({
      tags: ["gift"],
    });
  });
});

describe("cutting again", () => {
  it("offers a failed photo Retry and Use uncropped, for nothing", async () => {
    const account = await signUp(server);
    const params = await addReady(account, BARE_WALL);
    expect(params).toMatchObject({ status: "failed", failure: "noGarment" });

    expect(await account.call("retryGarment", { params })).toMatchObject({ status: "processing", failure: null });
    await account.garment(params);
    const uncropped = await account.garment(await account.call("keepUncropped", { params }));
    expect(uncropped).toMatchObject({ status: "ready", uncropped: true, aspect: 0.75 });

    const body = { strokes: [stroke("erase", 0.1, [0, 0], [1, 0])], quarterTurns: 0 };
    expect(await account.garment(await account.call("touchUp", { params, body }))).toMatchObject({ uncropped: false });
    expect((await account.quota()).addsUsed).toBe(1);
  });

  it("replaces the pictures and keeps what the user edited", async () => {
    const account = await signUp(server);
    const before = await addReady(account, JEANS);
    await account.editGarment(before, { category: "outer", colour: "pink" });
    await account.call("touchUp", { params: before, body: { strokes: [], quarterTurns: 1 } });
    const after = await account.garment(before);
    expect(after).toMatchObject({ category: "outer", kind: "jacket", colour: "pink", quarterTurns: 1 });
    expect(after.aspect * before.aspect).toBeCloseTo(1, 1);
    await expectRefusal(account.download(before.stickerKey!), 404, "notFound");

    await account.call("touchUp", { params: before, body: { strokes: ERASE_ALL, quarterTurns: 0 } });
    expect(await account.garment(before)).toMatchObject({
      status: "ready",
      failure: "emptyTouchUp",
      stickerKey: after.stickerKey,
    });
  });

  it("switches to another piece of the photo", async () => {
    const account = await signUp(server);
    const params = await addReady(account, MANNEQUIN);
    const pieceIndex = params.pieces.findIndex(({ category }) => category !== params.category);
    const other = await account.garment(await account.call("choosePiece", { params, body: { pieceIndex } }));
    expect(other).toMatchObject({ status: "ready", pieceIndex, category: params.pieces[pieceIndex].category });
    await expectRefusal(account.call("choosePiece", { params, body: { pieceIndex: 99 } }), 400, "invalidRequest");
  });
});

describe("editing a garment", () => {
  it("takes a whole record but leaves the server's fields alone", async () => {
    const account = await signUp(server);
    const garment = await addReady(account, T_SHIRT);
    const forged = { status: "failed", stickerKey: "other.webp", userId: randomUUID() };
    const edited = await account.editGarment(garment, {
      ...garment,
      ...forged,
      tags: [" work ", "work"],
      kind: "coat",
      updatedAt: stamp(1),
    });
    expect(edited).toMatchObject({
      status: "ready",
      stickerKey: garment.stickerKey,
      userId: account.id,
      tags: ["work"],
      category: "outer",
    });
    expect(await account.editGarment(garment, { tags: ["stale"], updatedAt: garment.createdAt })).toEqual(edited);
  });

  it("deletes it for good, with its files, and takes it out of outfits", async () => {
    const account = await signUp(server);
    const garment = await addReady(account, T_SHIRT);
    await account.saveOutfit([garment.id]);
    await eventually(() => expectTidy(server.dataDir));
    await account.editGarment(garment, { deletedAt: stamp() });
    expect(filesOf(server.dataDir, account.id)).toEqual([]);

    expect((await account.editGarment(garment, { deletedAt: null })).deletedAt).not.toBeNull();
    await account.saveOutfit([garment.id]);
    const { outfits, quota } = await account.call("readFeed");
    expect(outfits.map(({ garmentIds }) => garmentIds)).toEqual([[], []]);
    expect(quota.addsUsed).toBe(1);
  });

  it("leaves no file when it is deleted while being cut", async () => {
    const account = await signUp(server);
    await account.editGarment(await account.addGarment(T_SHIRT), { deletedAt: stamp() });
    (await holdVision(server))();
    await eventually(() => expect(filesOf(server.dataDir, account.id)).toEqual([]));
  });
});
