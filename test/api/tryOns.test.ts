import { randomUUID } from "node:crypto";
import { LIMITS, tryOnsLeft } from "@penderie/core";
import { SECOND } from "@penderie/server/time";
import { beforeAll, beforeEach, describe, expect, it } from "vitest";
import { killVision } from "../../dev/server/processes";
import { expectTidy, filesOf } from "./support/dataFolder";
import { addReady, BARE_WALL, JEANS, setBodyPhoto, sizeOf, T_SHIRT } from "./support/photos";
import {
  type Account,
  eventually,
  expectRefusal,
  holdVision,
  signUp,
  stamp,
  travel,
  useServer,
} from "./support/server";

const server = useServer();
let account: Account;
let garmentIds: string[];
let outfitId: string;

beforeAll(async () => {
  account = await signUp(server);
  await setBodyPhoto(account);
  garmentIds = [(await addReady(account, T_SHIRT)).id, (await addReady(account, JEANS)).id];
  outfitId = await account.saveOutfit(garmentIds, { saved: false });
});

beforeEach(async () => void (await account.buy("max")));

const used = async () => (await account.quota()).tryOnsUsed;
const makeLook = async () => account.tryOn(await account.startTryOn(outfitId));
const remove = (params) => account.call("deleteTryOn", { params });
const runOutOfTime = () => travel(LIMITS.jobSeconds * SECOND);

describe("a try-on", () => {
  it("is made and charged once for a double tap, saves its outfit and is announced", async () => {
    await account.call("setPushToken", { body: { token: "ExponentPushToken[phone]" } });
    const body = { id: randomUUID(), outfitId };
    await Promise.all([1, 2].map(() => account.call("startTryOn", { body })));
    const look = await account.tryOn(body);
    expect(look).toMatchObject({
      status: "done",
      garmentIds,
      fixUsed: false,
      costCredits: 1,
      completedAt: expect.any(String),
    });
    expect((await sizeOf(account, look.imageKey)).height).toBeCloseTo(1024, -2);

    const { user, quota, outfits } = await account.call("readFeed");
    expect([user.firstTryOnDone, quota.tryOnsUsed, outfits[0].saved]).toEqual([true, 1, true]);
    expect(server.standIns.pushes.sent).toMatchObject([{ data: { screen: "look", tryOnId: look.id } }]);
  });

  it("is refined and fixed for free, each once a picture", async () => {
    const params = await makeLook();
    const refined = await account.tryOn(await account.call("refineTryOn", { params }));
    expect((await sizeOf(account, refined.refinedKey)).height).toBeCloseTo(
      2 * (await sizeOf(account, params.imageKey)).height,
      -1,
    );
    expect(await account.call("refineTryOn", { params, body: {} })).toEqual(refined);

    const fixed = await account.tryOn(await account.call("fixTryOn", { params }));
    expect(fixed).toMatchObject({
      fixUsed: true,
      refinedKey: null,
      earlier: { imageKey: params.imageKey, refinedKey: refined.refinedKey },
    });
    expect((await account.download(fixed.imageKey!)).equals(await account.download(params.imageKey!))).toBe(false);
    await expectRefusal(account.call("fixTryOn", { params, body: { reason: "looser" } }), 409, "fixUsed");
    expect(await account.call("refineTryOn", { params })).toMatchObject({ pending: "refine" });

    await remove(params);
    expect(filesOf(server.dataDir, account.id)).not.toContain(refined.refinedKey);
    expect(await used()).toBe(1);
  });

  it("is refused, uncharged, without a usable body photo or something to wear", async () => {
    await expectRefusal(account.startTryOn(await account.saveOutfit([])), 422, "nothingToWear");
    const wall = await addReady(account, BARE_WALL);
    const wallOutfitId = await account.saveOutfit([garmentIds[0], wall.id]);
    await expectRefusal(account.startTryOn(wallOutfitId), 409, "notReady");
    await account.garment(await account.call("keepUncropped", { params: wall }));
    await expectRefusal(account.startTryOn(wallOutfitId), 422, "touchUpNeeded");
    expect(await used()).toBe(0);

    const newcomer = await signUp(server);
    await expectRefusal(setBodyPhoto(newcomer, BARE_WALL), 422, "noPerson");
    await expectRefusal(newcomer.startTryOn(await newcomer.saveOutfit([])), 422, "bodyPhotoNeeded");
  });
});

describe("when things go wrong", () => {
  it("a crashed vision process fails the try-on and refunds it, and the next one works", async () => {
    (await holdVision(server))();
    const params = await account.startTryOn(outfitId);
    await eventually(async () => expect((await account.call("getTryOn", { params })).status).toBe("generating"));
    killVision(process.pid);
    expect(await account.tryOn(params)).toMatchObject({ status: "failed", failure: "internal" });
    expect(await used()).toBe(0);
    expect((await makeLook()).status).toBe("done");
  });

  it("the time limit includes the wait, and refunds once", async () => {
    const release = await holdVision(server);
    const started = [await account.startTryOn(outfitId), await account.startTryOn(outfitId)];
    runOutOfTime();
    for (const tryOn of started)
      expect(await account.tryOn(tryOn)).toMatchObject({ status: "failed", failure: "timedOut" });
    release();
    await Promise.all(started.map(remove));
    expect(await used()).toBe(0);
  });

  it("a failed Fix is not used up", async () => {
    const params = await makeLook();
    await holdVision(server);
    await account.call("fixTryOn", { params, body: { reason: "shorter" } });
    runOutOfTime();
    expect(await account.tryOn(params)).toMatchObject({
      status: "done",
      fixUsed: false,
      failure: "timedOut",
      imageKey: params.imageKey,
    });
  });

  it("what could not finish in time is refused at once, uncharged", async () => {
    await holdVision(server);
    const results = await Promise.allSettled(Array.from({ length: 150 }, () => account.startTryOn(outfitId)));
    const accepted = results.flatMap((result) => (result.status === "fulfilled" ? [result.value] : []));
    expect(results.findLast(({ status }) => status === "rejected")).toMatchObject({
      reason: { status: 503, code: "busy" },
    });
    expect(await used()).toBe(accepted.length);
    await Promise.all(accepted.map(remove));
    expect(await used()).toBe(0);
  });

  it("twenty requests racing for the last credit make one try-on", async () => {
    await holdVision(server);
    const credits = tryOnsLeft(await account.call("endPeriod"));
    const earlier = await Promise.all(Array.from({ length: credits - 1 }, () => account.startTryOn(outfitId)));
    const racers = await Promise.all(
      Array.from({ length: 20 }, () => account.startTryOn(outfitId).catch((refusal) => refusal)),
    );
    expect(racers.map(({ status }) => status).sort()).toEqual([...Array(19).fill(402), "queued"]);
    await Promise.all([...earlier, racers.find(({ id }) => id)].map(remove));
    expect((await account.quota()).extraCredits).toBe(credits);
  });
});

it("withdrawing consent cancels and refunds queued work and deletes the analyses", async () => {
  const analyses = () => filesOf(server.dataDir, account.id).filter((name) => name.endsWith(".analysis"));
  const release = await holdVision(server);
  await expectRefusal(account.download(analyses()[0]), 404, "notFound");
  const [tryOn, garment] = [await account.startTryOn(outfitId), await account.addGarment(BARE_WALL)];

  const { quota } = await account.call("changeUser", { body: { aiConsent: false } });
  expect([quota.tryOnsUsed, quota.addsUsed, analyses()]).toEqual([0, 0, []]);
  const cancelled = { status: "failed", failure: "consentNeeded" };
  expect([await account.tryOn(tryOn), await account.garment(garment)]).toMatchObject([cancelled, cancelled]);

  release();
  await account.call("changeUser", { body: { aiConsent: true } });
  await account.call("retryGarment", { params: garment });
  expect((await account.quota()).addsUsed).toBe(1);
});

it("a look outlives its garments and its body photo", async () => {
  const params = await makeLook();
  const { bodyPhotoKey } = (await account.call("getAccount")).user;
  await account.editGarment({ id: garmentIds[0] }, { deletedAt: stamp() });
  await account.call("changeUser", { body: { bodyPhotoKey: null } });
  expect(filesOf(server.dataDir, account.id)).not.toContain(bodyPhotoKey);

  expect(await account.tryOn(params)).toEqual(params);
  expect((await sizeOf(account, params.imageKey)).width).toBeGreaterThan(0);
  for (const route of ["refineTryOn", "fixTryOn"] as const)
    await expectRefusal(account.call(route, { params }), 409, "sourcesGone");
  await eventually(() => expectTidy(server.dataDir));
});
