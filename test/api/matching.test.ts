import { randomUUID } from "node:crypto";
import { COLOUR_NAMES, PATTERNS } from "@penderie/core";
import { sweepAllMedia } from "@penderie/server/media/files";
import { DAY } from "@penderie/server/time";
import sharp from "sharp";
import { beforeAll, describe, expect, it } from "vitest";
import { filesOf } from "./support/dataFolder";
import { addReady, BARE_WALL, COAT, JEANS, MANNEQUIN, T_SHIRT, TRAINERS } from "./support/photos";
import { type Account, expectRefusal, signUp, travel, useServer } from "./support/server";

const server = useServer();
let account: Account;
let [shirt, jeans, trainers, otherTrainers] = ["", "", "", ""];

beforeAll(async () => {
  account = await signUp(server);
  const add = async (photo) => (await addReady(account, photo)).id;
  [shirt, jeans, trainers, otherTrainers] = [
    await add(T_SHIRT),
    await add(JEANS),
    await add(TRAINERS),
    await add(TRAINERS),
  ];
});

const examine = async (route, photo: Buffer) => {
  const imageKey = await account.upload(photo);
  return { imageKey, ...(await account.call(route, { body: { imageKey } })) };
};

describe("a purchase check", () => {
  it("knows a garment again in a smaller copy, also after the models have changed", async () => {
    server.context.db.run("UPDATE likenesses SET version = 0, vector = zeroblob(4)");
    const copy = await sharp(JEANS).resize(700).jpeg({ quality: 70 }).toBuffer();
    expect(await examine("checkPurchase", copy)).toMatchObject({ verdict: "duplicate", duplicateOfId: jeans });
  });

  it("counts the saved outfits that the item completes, and costs nothing", async () => {
    const before = await account.quota();
    const redJeans = await sharp(JEANS).modulate({ hue: 130, saturation: 2 }).toBuffer();
    const first = await examine("checkPurchase", redJeans);
    expect(first).toMatchObject({ verdict: "noMatch", matchCount: 0, caveat: "fewOutfits" });

    const matchingOutfitIds = [
      await account.saveOutfit([shirt, jeans, trainers]),
      await account.saveOutfit([shirt, jeans, otherTrainers]),
    ];
    await account.saveOutfit([shirt, jeans, trainers, otherTrainers], { saved: false });
    const again = await account.call("checkPurchase", { body: first });
    expect(again).toMatchObject({ verdict: "fits", matchCount: 2, matchingOutfitIds, stickerKey: first.stickerKey });
    expect(await account.quota()).toEqual(before);
  });

  it("lets a Duplicate be added all the same", async () => {
    const { imageKey: sourceKey, verdict, stickerKey } = await examine("checkPurchase", JEANS);
    const garment = await account.call("addGarment", { body: { id: randomUUID(), sourceKey, skipRepeats: true } });
    expect([verdict, garment.stickerKey]).toEqual(["duplicate", stickerKey]);
  });

  it("hands its cutout to the wardrobe, and is otherwise gone after a day", async () => {
    const [kept, dropped] = [await examine("checkPurchase", COAT), await examine("checkPurchase", T_SHIRT)];
    expect(dropped).toMatchObject({ verdict: "duplicate", duplicateOfId: shirt });
    const garment = await account.call("addGarment", { body: { id: randomUUID(), sourceKey: kept.imageKey } });
    expect(garment).toMatchObject({ status: "ready", stickerKey: kept.stickerKey, kind: kept.kind });

    travel(DAY);
    await sweepAllMedia(server.context);
    const files = filesOf(server.dataDir, account.id);
    const isKept = [kept.imageKey, kept.stickerKey, dropped.imageKey, dropped.stickerKey].map((key) =>
      files.includes(key),
    );
    expect(isKept).toEqual([true, true, false, false]);
  });
});

describe("recreating a look", () => {
  it("matches a piece and offers the next best", async () => {
    const { matches, missing } = await examine("recreate", TRAINERS);
    expect([matches.length, missing]).toEqual([1, []]);
    expect([matches[0].garmentId, ...matches[0].alternativeIds].sort()).toEqual([trainers, otherTrainers].sort());
  });

  it("names what an empty wardrobe is missing", async () => {
    const newcomer = await signUp(server);
    const { matches, missing } = await newcomer.call("recreate", {
      body: { imageKey: await newcomer.upload(MANNEQUIN) },
    });
    expect(matches).toEqual([]);
    expect(missing).toContainEqual({
      category: "bottom",
      kind: expect.any(String),
      kindName: expect.any(String),
      colour: expect.any(String),
      colourName: expect.toBeOneOf([...COLOUR_NAMES, null]),
      pattern: expect.toBeOneOf([...PATTERNS]),
    });
  });
});

it.each(["checkPurchase", "recreate"])("%s says when there are no clothes", (route) =>
  expectRefusal(examine(route, BARE_WALL), 422, "noGarment"),
);
