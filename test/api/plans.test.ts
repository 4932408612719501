import { additionsLeft } from "@penderie/core";
import { DAY } from "@penderie/server/time";
import { describe, expect, it, vi } from "vitest";
import { addReady, BARE_WALL, JEANS, T_SHIRT } from "./support/photos";
import { expectRefusal, signUp, stamp, travel, travelTo, useServer } from "./support/server";

const server = useServer();

const receiptFor = async (account, product) => (await account.call("buy", { body: { product } })).receipt;
const apply = (account, receipt) => account.call("applyPurchase", { body: { receipt } });

describe("a receipt", () => {
  it("starts a plan, which keeps the trial's unused try-ons", async () => {
    const account = await signUp(server);
    expect(await account.buy("premium")).toMatchObject({
      plan: "premium",
      tryOnsLimit: 60,
      addsLimit: 50,
      extraCredits: 5,
    });
    expect(await account.buy("mini")).toMatchObject({ plan: "mini", tryOnsLimit: 15, addsLimit: 15, extraCredits: 5 });
  });

  it("applies once, however often and fast it is shown", async () => {
    const account = await signUp(server);
    const receipt = await receiptFor(account, "credit");
    await Promise.all([1, 2, 3].map(() => apply(account, receipt)));
    expect((await account.quota()).extraCredits).toBe(1);
  });

  it("does not reset a period when it is restored", async () => {
    const account = await signUp(server);
    const receipt = await receiptFor(account, "mini");
    await apply(account, receipt);
    await account.addGarment(BARE_WALL);
    expect(await apply(account, receipt)).toMatchObject({ plan: "mini", addsUsed: 1 });
  });

  it("grants nothing when forged, or when another account has used it, even a deleted one", async () => {
    const [buyer, other] = [await signUp(server), await signUp(server)];
    const before = await other.quota();
    const receipt = await receiptFor(buyer, "credit");
    await apply(buyer, receipt);
    await expectRefusal(apply(other, "forged"), 422, "invalidReceipt");
    await expectRefusal(apply(other, receipt), 422, "invalidReceipt");
    await buyer.call("deleteAccount");
    await expectRefusal(apply(other, receipt), 422, "invalidReceipt");
    expect(await other.quota()).toEqual(before);
  });

  it("cannot take another account's renewal", async () => {
    const [buyer, other] = [await signUp(server), await signUp(server)];
    const receipt = await receiptFor(buyer, "max");
    travelTo((await apply(buyer, receipt)).periodEnd);
    await expectRefusal(apply(other, receipt), 422, "invalidReceipt");
    expect((await buyer.quota()).plan).toBe("max");
  });
});

describe("at the end of a period", () => {
  it("the trial's try-ons stay usable", async () => {
    const account = await signUp(server);
    travel(3 * DAY);
    expect(await account.quota()).toMatchObject({ plan: "none", tryOnsLimit: 0, extraCredits: 5 });
  });

  it("a plan bought on 31 January renews on the last day of each month", async () => {
    travelTo("2099-01-31T10:00:00Z");
    const account = await signUp(server);
    expect((await account.buy("mini")).periodEnd).toBe("2099-02-28T10:00:00.000Z");
    await addReady(account, BARE_WALL);
    travelTo("2099-02-28T10:00:00Z");
    expect(await account.quota()).toMatchObject({ plan: "mini", addsUsed: 0, periodEnd: "2099-03-31T10:00:00.000Z" });
  });

  it("a cancelled plan lapses, but not while the store cannot be asked", async () => {
    const account = await signUp(server);
    travelTo((await account.buy("max")).periodEnd);
    server.standIns.store.cancelPlan(account.id);
    const outage = vi.spyOn(server.standIns.store, "verify").mockRejectedValue(new Error("down"));
    expect((await account.quota()).plan).toBe("max");
    await expectRefusal(account.buy("credit"), 503, "purchasesUnavailable");
    outage.mockRestore();
    expect(await account.quota()).toMatchObject({ plan: "none", extraCredits: 5 });
  });

  it("the wardrobe keeps as many places as garments were added", async () => {
    const account = await signUp(server);
    const [shirt, jeans] = [await addReady(account, T_SHIRT), await addReady(account, JEANS)];
    await account.editGarment(shirt, { deletedAt: stamp() });
    expect(additionsLeft(await account.call("endPeriod"))).toBe(1);
    await account.addGarment(BARE_WALL);
    await expectRefusal(account.addGarment(BARE_WALL), 402, "noAdditionsLeft");
    expect(await account.editGarment(jeans, { tags: ["still editable"] })).toMatchObject({ tags: ["still editable"] });
    await account.editGarment(jeans, { deletedAt: stamp() });
    expect(await account.quota()).toMatchObject({ addsLimit: 2, addsUsed: 1 });
  });
});
