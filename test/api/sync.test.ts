import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { DAY, MINUTE } from "@penderie/server/time";
import { describe, expect, it } from "vitest";
import { expectRefusal, signUp, stamp, useServer } from "./support/server";

const server = useServer();

const newOutfit = (more = {}) => ({
  id: randomUUID(),
  garmentIds: [],
  origin: "manual",
  createdAt: stamp(),
  updatedAt: stamp(),
  ...more,
});
const many = (length: number, make) => Array.from({ length }, () => make());
const put = (account, body) => account.call("sendEdits", { body });
const putOutfit = async (account, outfit) => (await put(account, { outfits: [outfit] })).outfits[0];

describe("edits", () => {
  it("count an outfit that does not say otherwise as saved", async () => {
    const account = await signUp(server);
    const outfit = newOutfit();
    expect(await putOutfit(account, outfit)).toEqual({
      ...outfit,
      userId: account.id,
      saved: true,
      deletedAt: null,
      dailyDate: null,
      weatherSnapshotId: null,
    });
  });

  it("let the last writer win, in whatever order and time zone they arrive", async () => {
    const account = await signUp(server);
    const earlier = { origin: "dice", updatedAt: "2024-05-01T12:00:00+02:00" };
    const later = { origin: "recreate", updatedAt: "2024-05-01T10:30:00Z" };
    for (const edits of [
      [earlier, later],
      [later, earlier],
    ]) {
      const outfit = newOutfit();
      await putOutfit(account, { ...outfit, ...edits[0] });
      expect(await putOutfit(account, { ...outfit, ...edits[1] })).toMatchObject({
        origin: "recreate",
        updatedAt: "2024-05-01T10:30:00.000Z",
      });
    }
  });

  it("do not let a clock that runs ahead block other devices", async () => {
    const account = await signUp(server);
    const outfit = await putOutfit(account, newOutfit({ updatedAt: stamp(365 * DAY) }));
    expect(outfit.updatedAt <= stamp()).toBe(true);
    expect(await putOutfit(account, { ...outfit, saved: false, updatedAt: stamp(1) })).toMatchObject({ saved: false });
  });

  it("carry deletions as tombstones, which a later edit can undo", async () => {
    const account = await signUp(server);
    const wear = { id: randomUUID(), outfitId: await account.saveOutfit([]), date: "2024-05-01" };
    await put(account, { wearLogs: [{ ...wear, updatedAt: stamp(-MINUTE), deletedAt: stamp(-MINUTE) }] });
    expect((await account.call("readFeed")).wearLogs).toMatchObject([{ ...wear, deletedAt: expect.any(String) }]);
    expect((await put(account, { wearLogs: [{ ...wear, updatedAt: stamp() }] })).wearLogs).toMatchObject([
      { deletedAt: null },
    ]);
  });

  it("apply all or not at all", async () => {
    const [account, other] = [await signUp(server), await signUp(server)];
    await expectRefusal(
      put(account, { outfits: [newOutfit(), newOutfit({ id: await other.saveOutfit([]) })] }),
      404,
      "notFound",
    );
    expect((await account.call("readFeed")).outfits).toEqual([]);
  });

  it.each([
    ["501 records", { outfits: many(501, newOutfit) }, 413, "tooLarge"],
    ["17 garments in an outfit", { outfits: [newOutfit({ garmentIds: many(17, randomUUID) })] }, 400, "invalidRequest"],
    ["31 tags", { garments: [{ ...newOutfit(), tags: many(31, randomUUID) }] }, 400, "invalidRequest"],
    ["a tag of 41 characters", { garments: [{ ...newOutfit(), tags: ["x".repeat(41)] }] }, 400, "invalidRequest"],
    ["millions of faults", { outfits: Array(4_000_000).fill(0) }, 400, "invalidRequest"],
  ])("refuse %s", async (_, body, status, code) => expectRefusal(put(await signUp(server), body), status, code));
});

describe("the feed", () => {
  it("comes in pages that miss nothing, even when a record changes in between", async () => {
    const account = await signUp(server);
    const outfits = many(700, newOutfit);
    for (const batch of [outfits.slice(0, 500), outfits.slice(500)]) await put(account, { outfits: batch });
    const first = await account.call("readFeed", { query: { since: "" } });
    await putOutfit(account, { ...outfits[0], saved: false, updatedAt: stamp(1) });
    const second = await account.call("readFeed", { query: { since: first.cursor } });
    expect([first.outfits.length, first.more, second.outfits.length, second.more]).toEqual([500, true, 201, false]);
    expect((await account.call("readFeed", { query: { since: second.cursor } })).outfits).toEqual([]);
  });

  it.each([
    ["an outfit", (account) => account.saveOutfit([]), { outfits: [{ saved: true }] }],
    ["a setting", (account) => account.call("changeUser", { body: { city: "Lyon" } }), { user: { city: "Lyon" } }],
    ["a purchase", (account) => account.buy("mini"), { quota: { plan: "mini" } }],
  ])("waits for %s, and not for other accounts", async (_, change, expected) => {
    const account = await signUp(server);
    const { cursor } = await account.call("readFeed");
    const waiting = account.call("readFeed", { query: { since: cursor, wait: 50 } });
    await change(await signUp(server));
    expect(await Promise.race([waiting, sleep(50, "still waiting")])).toBe("still waiting");
    await change(account);
    expect(await Promise.race([waiting, sleep(20_000, "still waiting", { ref: false })])).toMatchObject(expected);
  });

  it("starts again for a cursor that it did not issue", async () => {
    const account = await signUp(server);
    await account.saveOutfit([]);
    const { cursor } = await account.call("readFeed");
    for (const since of [stamp(), `${cursor}9`, `other${cursor}`]) {
      expect(await account.call("readFeed", { query: { since, wait: 50 } })).toMatchObject({
        outfits: [{}],
        startsOver: true,
      });
    }
  });
});
