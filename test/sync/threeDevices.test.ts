import { COLOURS } from "@penderie/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import * as app from "../../app/src/store";
import { changesConfirmed } from "../../app/src/store/slices/outbox";
import { readFeed } from "../../app/src/store/sync/feed";
import { sendChanges } from "../../app/src/store/sync/sendChanges";
import { addReady, T_SHIRT } from "../api/support/photos";
import { signUp, useServer } from "../api/support/server";
import { LINK_STATES } from "./flakyLink";
import { newPhone, selectRecords, until } from "./phone";

const server = useServer();

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_ERRORS = [0, 90_000, -90_000, 400 * DAY_MS, -400 * DAY_MS];

const nth = (list, n) => list[n % list.length];
const offlineOnly = (error) => expect(error.code).toBe("offline");

/** Acts on the nth record of that kind, if the phone has one. */
const withRecord = (select, act) => (phone, n, made) => {
  const record = nth(phone.select(select), n);
  if (record) act(phone, record, n, made);
};

const send = (phone) => phone.dispatch(sendChanges()).catch(offlineOnly);
const read = (phone) => phone.dispatch(readFeed()).catch(offlineOnly);

const MOVES = {
  send,
  read,
  sendWhileReading: (phone) => Promise.all([send(phone), read(phone)]),
  changeLink: (phone, n) => phone.setLink(nth(LINK_STATES, n)),
  changeClock: (phone, n) => (phone.clockError = nth(CLOCK_ERRORS, n)),
  restart: (phone) => phone.restart(),

  recolour: withRecord(app.selectGarments, (phone, { id }, n) =>
    phone.dispatch(app.editGarment(id, { colour: nth(COLOURS, n) })),
  ),
  tag: withRecord(app.selectGarments, (phone, { id }, n) =>
    phone.dispatch(app.editGarment(id, { tags: [`tag ${n}`] })),
  ),
  deleteOrUndo: withRecord(app.selectGarments, (phone, { id }, n, made) => {
    const undo = phone.dispatch(app.deleteGarments([id]));
    if (n % 4 > 0) return undo();
    phone.dispatch(changesConfirmed(phone.select((state) => state.outbox.changes)));
    made.delete(id);
  }),
  saveOutfit: withRecord(app.selectGarments, (phone, { id }, _, made) =>
    made.add(phone.dispatch(app.saveOutfit({ garmentIds: [id], origin: "manual" }))),
  ),
  toggleBookmark: withRecord(app.selectOutfits, (phone, outfit) =>
    phone.dispatch(app.putOutfit({ ...outfit, saved: !outfit.saved })),
  ),
  wear: withRecord(app.selectOutfits, (phone, { id }, _, made) =>
    made.add(phone.dispatch(app.logWear(id, "2026-03-10"))),
  ),
  moveWear: withRecord(app.selectWearLogs, (phone, { id }, n) =>
    phone.dispatch(app.moveWear(id, `2026-03-0${1 + (n % 9)}`)),
  ),
  removeWear: withRecord(app.selectWearLogs, (phone, { id }, _, made) => {
    phone.dispatch(app.removeWear(id));
    made.delete(id);
  }),
};

const steps = fc.array(fc.tuple(fc.nat(2), fc.constantFrom(...Object.keys(MOVES)), fc.nat(1000)), {
  minLength: 150,
  maxLength: 300,
});

test("three devices end equal, and lose no record, after random edits, deletions, lost replies and wrong clocks", async () => {
  const donor = await signUp(server);
  await addReady(donor, T_SHIRT);

  const endEqual = async (script) => {
    const account = await signUp(server);
    const { ids } = await account.call("copyGarments", { body: { fromUserId: donor.id, count: 8 } });
    const phones = [];
    while (phones.length < 3) phones.push(await newPhone(account, { isSyncing: false }));
    await Promise.all(phones.map(read));

    const madeAndKept = new Set(ids);
    for (const [index, move, n] of script) await MOVES[move](phones[index], n, madeAndKept);

    for (const phone of phones) {
      phone.setLink("up");
      await phone.restart({ isSyncing: true });
    }
    await Promise.all(phones.map((phone) => phone.hasSentAll()));

    const newcomer = await newPhone(account, { isSyncing: false });
    await read(newcomer);
    const truth = newcomer.select(selectRecords);
    for (const phone of phones) await until(() => phone.select(selectRecords)).toEqual(truth);
    expect(
      Object.values(truth)
        .flat()
        .map(({ id }) => id),
    ).toEqual(expect.arrayContaining([...madeAndKept]));
  };

  await fc.assert(fc.asyncProperty(steps, endEqual), { seed: 20270108, numRuns: 6, endOnFailure: true });
});
