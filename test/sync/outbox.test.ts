import { expect, test, vi } from "vitest";
import * as app from "../../app/src/store";
import { filesOf } from "../api/support/dataFolder";
import { addReady, BARE_WALL, JEANS, MANNEQUIN, T_SHIRT } from "../api/support/photos";
import { holdVision, signUp, stamp, useServer } from "../api/support/server";
import { newPhone, photo, selectRecords, until } from "./phone";

const server = useServer();

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const phoneWithShirt = async () => {
  const account = await signUp(server);
  const shirt = await addReady(account, T_SHIRT);
  const phone = await newPhone(account);
  await until(() => phone.select(app.selectReadyGarments)).toHaveLength(1);
  return { account, shirt, phone };
};

test("a bad photo and a repeated one are refused without holding up the rest", async () => {
  const account = await signUp(server);
  const phone = await newPhone(account);
  const files = [Buffer.from("a shopping list"), T_SHIRT, T_SHIRT, JEANS];
  await phone.dispatch(app.addPhotos(files.map(photo)));

  await until(() => phone.select(app.selectReadyGarments)).toHaveLength(2);
  expect(phone.select(app.selectQueuedPhotos).map(({ refusal }) => refusal)).toEqual([
    "repeatedPhoto",
    "unsupportedFormat",
  ]);
  expect(phone.select(app.selectQuota).addsUsed).toBe(2);
  expect(await phone.device.files.queue.list()).toHaveLength(2);
});

test("an edit that the server refuses is dropped alone", async () => {
  const { account, shirt, phone } = await phoneWithShirt();
  phone.dispatch(app.editGarment(shirt.id, { tags: ["far too long ".repeat(9)] }));
  phone.dispatch(app.editGarment(shirt.id, { colour: "teal" }));
  phone.dispatch(app.saveOutfit({ garmentIds: [shirt.id], origin: "manual" }));
  await phone.hasSentAll();

  const expected = { garments: [{ tags: [], colour: "teal" }], outfits: [{ garmentIds: [shirt.id] }] };
  expect(await account.call("readFeed")).toMatchObject(expected);
  expect(phone.select(selectRecords)).toMatchObject(expected);
});

test.each([YEAR_MS, -YEAR_MS])(
  "a clock that is %i ms off neither loses its edit nor blocks the next",
  async (clockError) => {
    const { account, shirt, phone } = await phoneWithShirt();
    const other = await newPhone(account);
    const colourOn = (device) => until(() => device.select(app.selectGarments)[0]?.colour);

    phone.clockError = clockError;
    phone.dispatch(app.editGarment(shirt.id, { colour: "teal" }));
    await colourOn(other).toBe("teal");
    other.dispatch(app.editGarment(shirt.id, { colour: "pink" }));
    await colourOn(phone).toBe("pink");
  },
);

test("a double tap, and asking again after a lost reply, each make one try-on", async () => {
  const { account, shirt, phone } = await phoneWithShirt();
  await phone.dispatch(app.setBodyPhoto(photo(MANNEQUIN)));
  await phone.hasSentAll();
  const generate = () => phone.dispatch(app.startTryOn({ garmentIds: [shirt.id], origin: "manual" }));

  const [first, second] = await Promise.all([generate(), generate()]);
  expect(second).toEqual(first);
  await until(() => phone.select(app.selectTryOns)).toMatchObject([{ id: first.value, status: "done" }]);

  phone.setLink("losingReplies");
  expect(await generate()).toEqual({ ok: false, code: "offline" });
  phone.setLink("up");
  await until(() => phone.select(app.selectIsOnline)).toBe(true);
  expect(await generate()).toMatchObject({ ok: true });
  expect((await account.quota()).tryOnsUsed).toBe(2);
});

test("a purchase whose confirmation was lost is applied on the next start, once", async () => {
  const account = await signUp(server);
  const phone = await newPhone(account, { isSyncing: false });
  const { receipt } = await account.call("buy", { body: { product: "credit" } });
  const unfinished = new Set([receipt]);
  phone.device.billing = {
    buyCredit: async () => ({ status: "purchased", receipt }),
    currentEntitlement: async () => [...unfinished],
    finish: async () => unfinished.clear(),
  };
  await phone.restart();

  phone.setLink("losingReplies");
  expect(await phone.dispatch(app.buy("credit"))).toEqual({ ok: false, code: "purchaseUnconfirmed" });
  phone.setLink("up");
  await phone.restart({ isSyncing: true });
  await until(() => unfinished.size).toBe(0);
  expect(phone.select(app.selectQuota).extraCredits).toBe(1);
});

test("thumbnails are fetched for offline use, and leave the device with their garment", async () => {
  const { account, shirt, phone } = await phoneWithShirt();
  await until(phone.device.files.media.list).toHaveLength(1);

  await account.editGarment(shirt, { deletedAt: stamp() });
  await until(phone.device.files.media.list).toEqual([]);
});

test("a photo whose upload times out is set aside, and the next one goes", async () => {
  const phone = await newPhone(await signUp(server));
  vi.spyOn(server.context.intake, "serve").mockRejectedValueOnce(new DOMException("", "TimeoutError"));
  await phone.dispatch(app.addPhotos([T_SHIRT, BARE_WALL].map(photo)));

  await until(() => phone.select(app.selectGarments)).toHaveLength(1);
  expect(phone.select(app.selectQueuedPhotos)).toMatchObject([{ refusal: "timedOut" }]);
});

test("a body photo that is removed while it is being checked does not come back", async () => {
  const account = await signUp(server);
  const phone = await newPhone(account);
  const release = await holdVision(server);
  const checking = vi.spyOn(server.context.vision, "serve");
  await phone.dispatch(app.setBodyPhoto(photo(MANNEQUIN)));
  await until(() => checking.mock.calls).toHaveLength(1);

  phone.dispatch(app.removeBodyPhoto());
  await phone.hasSentAll();
  release();
  await until(() => filesOf(server.dataDir, account.id)).toEqual([]);
  await until(() => phone.select(app.selectBodyPhotoStatus)).toBe("none");
});

test("after a restore from a backup, a device drops the records that the server no longer has", async () => {
  const account = await signUp(server);
  const [keptId, lostId] = [await account.saveOutfit([]), await account.saveOutfit([])];
  const phone = await newPhone(account);
  await until(() => phone.select(app.selectOutfits)).toHaveLength(2);

  server.context.db.run("DELETE FROM outfits WHERE id = ?", lostId);
  server.context.db.run("UPDATE installation SET epoch = 'restored'");
  await phone.restart();
  await until(() => phone.select(app.selectOutfits)).toMatchObject([{ id: keptId }]);
  await phone.restart({ isSyncing: false });
  expect(phone.select(app.selectOutfits)).toHaveLength(1);
});
