import { expect, test } from "vitest";
import * as app from "../../app/src/store";
import { addReady, JEANS, MANNEQUIN, T_SHIRT } from "../api/support/photos";
import { signUp, stamp, useServer } from "../api/support/server";
import { newPhone, selectRecords, until } from "./phone";

const server = useServer();

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

const photo = (bytes) => ({ uri: `data:;base64,${bytes.toString("base64")}`, width: 0, height: 0 });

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

test("a deletion whose answer was lost still clears the device", async () => {
  const { phone } = await phoneWithShirt();
  phone.setLink("losingReplies");
  await phone.dispatch(app.deleteEverything());
  phone.setLink("up");

  await until(() => phone.select(app.selectUser)).toBeNull();
  await until(phone.device.files.media.list).toEqual([]);
});

test("an account that signs in after another's session expired gets nothing of it", async () => {
  const { shirt, phone } = await phoneWithShirt();
  await until(phone.device.files.media.list).toHaveLength(1);
  await phone.dispatch(app.expireSession());
  phone.dispatch(app.saveOutfit({ garmentIds: [shirt.id], origin: "manual" }));
  await phone.dispatch(app.addPhotos([photo(JEANS)]));

  const stranger = await signUp(server);
  await phone.signIn(stranger);
  await phone.restart();
  await until(() => phone.select(app.selectIsFilling)).toBe(false);

  const nothing = { garments: [], outfits: [], wearLogs: [] };
  expect(phone.select(selectRecords)).toEqual(nothing);
  expect(await stranger.call("readFeed")).toMatchObject(nothing);
  expect([...(await phone.device.files.queue.list()), ...(await phone.device.files.media.list())]).toEqual([]);
});
