import { setImmediate } from "node:timers/promises";
import { describe, expect, test } from "vitest";
import * as app from "../../app/src/store";
import { Client } from "../../dev/server/client";
import { BARE_WALL } from "../api/support/photos";
import { eventually, expectRefusal, signUp, useServer } from "../api/support/server";
import { newPhone, photo, selectRecords, until } from "./phone";

const server = useServer();

/** It holds a synced outfit, a cached picture and a photo that waits for consent. */
const usedPhone = async () => {
  const account = await signUp(server, { aiConsent: false });
  await account.saveOutfit([]);
  const phone = await newPhone(account);
  await until(() => phone.select(app.selectOutfits)).toHaveLength(1);
  await phone.dispatch(app.addPhotos([photo(BARE_WALL)]));
  await phone.device.files.media.copyIn("look.jpeg", "look");

  const { rows, files } = phone.device;
  const session = new Client(server.url, await phone.device.tokenStore.read());
  const traces = async () => [
    ...[...rows.values()].filter((row) => row.includes(account.id)),
    ...(await files.queue.list()),
    ...(await files.media.list()),
  ];
  const expire = async () => {
    await session.call("signOut");
    phone.setLink("up");
    await until(() => phone.select(app.selectIsSignedIn)).toBe(false);
  };
  return { account, phone, session, traces, expire };
};

const expectEnded = (session: Client) =>
  eventually(() => expectRefusal(session.call("getAccount"), 401, "unauthorised"));

describe("signing out", () => {
  test("clears the device and ends its session", async () => {
    const { phone, session, traces } = await usedPhone();
    await phone.dispatch(app.signOut());
    expect(await traces()).toEqual([]);
    await expectEnded(session);
  });

  test.each(["down", "losingReplies"])(
    "while the link is %s ends the session later, after a restart too",
    async (link) => {
      const { phone, session, traces } = await usedPhone();
      phone.setLink(link);
      await phone.dispatch(app.signOut());
      expect(await traces()).toEqual([]);
      await phone.restart();
      expect(await phone.device.retiredTokenStore.read()).toBe(session.token);

      phone.setLink("up");
      await expectEnded(session);
      await until(phone.device.retiredTokenStore.read).toBeNull();
      expect(phone.select(app.selectUser)).toBeNull();
    },
  );
});

describe("Delete everything clears", () => {
  test("the device that asked, though the answer was lost", async () => {
    const { phone, traces } = await usedPhone();
    phone.setLink("losingReplies");
    await phone.dispatch(app.deleteEverything());
    await phone.restart();
    phone.setLink("up");
    await until(traces).toEqual([]);
  });

  test("the account's other devices", async () => {
    const { account, traces } = await usedPhone();
    await account.call("deleteAccount");
    await until(traces).toEqual([]);
  });

  test("a device whose session had expired before", async () => {
    const { account, phone, traces, expire } = await usedPhone();
    await expire();
    await account.call("deleteAccount");
    await phone.restart();
    await until(traces).toEqual([]);
  });
});

test("Delete everything with an expired session does not pass for done, and loses nothing", async () => {
  const { phone, session } = await usedPhone();
  await session.call("signOut");
  expect(await phone.dispatch(app.deleteEverything())).toEqual({ ok: false, code: "unauthorised" });
  await until(() => phone.select(app.selectIsSignedIn)).toBe(false);
  expect([phone.select(app.selectOutfits).length, phone.select(app.selectUnsentCount)]).toEqual([1, 1]);
});

test("a photo that is cut short after its session has expired is not taken for damaged", async () => {
  const { account, phone, expire } = await usedPhone();
  let interrupt;
  phone.device.files.toFormPart = () => new Promise((_, reject) => (interrupt = reject));
  await account.call("changeUser", { body: { aiConsent: true } });
  await until(() => interrupt).toBeDefined();

  await expire();
  interrupt(new Error("The app is closing."));
  await setImmediate();
  expect(phone.select(app.selectQueuedPhotos)).toMatchObject([{ refusal: null }]);
});

test("an account that signs in after another's session expired gets nothing of it", async () => {
  const { phone, traces, expire } = await usedPhone();
  await expire();
  phone.dispatch(app.logWear(phone.select(app.selectOutfits)[0].id, "2026-03-10"));

  const stranger = await signUp(server);
  await phone.signIn(stranger);
  await phone.restart();
  await until(() => phone.select(app.selectIsFilling)).toBe(false);

  const nothing = { garments: [], outfits: [], wearLogs: [] };
  expect(phone.select(selectRecords)).toEqual(nothing);
  expect(await stranger.call("readFeed")).toMatchObject(nothing);
  expect(await traces()).toEqual([]);
});
