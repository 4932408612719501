import { setImmediate } from "node:timers/promises";
import {
  addPhotos,
  deleteGarments,
  deletePhoto,
  editGarment,
  selectGarments,
  selectQueuedPhotos,
  selectUser,
} from "..";
import { createMemoryDevice } from "../../../test/memoryDevice";
import { aGarment, feed } from "../../../test/records";
import { startStore } from "../../../test/startStore";
import { accountCleared, saveFailed } from "../actions";
import { listen } from "../listen";
import { readOutbox } from "./outboxRow";

jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] });

const PHOTO = { uri: "picked.jpg", width: 300, height: 400 };
const shirt = aGarment();
const shirtRow = `synced/garments/${shirt.id[0]}`;

/** A device with one synced garment, an unsent edit of it and an unsent photo. */
const usedDevice = async () => {
  const device = createMemoryDevice();
  const store = await startStore(device);
  store.dispatch(feed({ garments: [shirt] }));
  store.dispatch(editGarment(shirt.id, { colour: "red" }));
  await store.dispatch(addPhotos([PHOTO]));
  await setImmediate();
  return { device, store, restart: async () => (await startStore(device)).getState() };
};

const rewrite = (device, key, change) => device.rows.set(key, JSON.stringify(change(JSON.parse(device.rows.get(key)))));

test("a restart finds the records, the cursor and everything unsent", async () => {
  const { store, restart } = await usedDevice();
  const { synced, outbox } = store.getState();
  expect(await restart()).toMatchObject({ synced, outbox });
});

test("a deletion that could still be undone goes ahead after a restart", async () => {
  const { store, restart } = await usedDevice();
  store.dispatch(deleteGarments([shirt.id]));
  const state = await restart();
  expect(selectGarments(state)).toEqual([]);
  expect(state.outbox.changes.map((change) => change.isUndoable)).toEqual([false, false]);
});

test("deleting a queued photo can be undone for a few seconds", async () => {
  const { store } = await usedDevice();
  const queued = selectQueuedPhotos(store.getState());
  const undo = store.dispatch(deletePhoto(queued[0].id));
  expect(selectQueuedPhotos(store.getState())).toEqual([]);
  undo();
  jest.runOnlyPendingTimers();
  expect(selectQueuedPhotos(store.getState())).toMatchObject(queued);

  store.dispatch(deletePhoto(queued[0].id));
  jest.runOnlyPendingTimers();
  expect(store.getState().outbox.photos).toEqual([]);
});

test("a queued photo that was deleted just before a restart stays deleted", async () => {
  const { device, store, restart } = await usedDevice();
  store.dispatch(deletePhoto(store.getState().outbox.photos[0].id));
  expect((await restart()).outbox.photos).toEqual([]);
  expect(await device.files.queue.list()).toEqual([]);
});

test("2,000 garments fit Android's rows many times over, and a change rewrites one of them", async () => {
  const { device, store, restart } = await usedDevice();
  store.dispatch(feed({ garments: Array.from({ length: 1999 }, () => aGarment()) }));
  expect(selectGarments(await restart())).toHaveLength(2000);
  expect(Math.max(...[...device.rows.values()].map((row) => row.length))).toBeLessThan(200_000);

  const multiSet = jest.spyOn(device.storage, "multiSet");
  store.dispatch(feed({ garments: [{ ...shirt, warmth: 3 }], cursor: "2" }));
  await setImmediate();
  expect(multiSet.mock.calls.flatMap(([rows]) => rows.map(([key]) => key))).toEqual([shirtRow, "synced"]);
});

test.each([
  ["cut short", (device) => device.rows.set(shirtRow, device.rows.get(shirtRow).slice(0, 40))],
  ["missing", (device) => device.rows.delete(shirtRow)],
  ["of the wrong shape", (device) => rewrite(device, shirtRow, ([garment]) => [{ ...garment, category: 7 }])],
  ["of another version", (device) => rewrite(device, "synced", (head) => ({ ...head, version: head.version + 1 }))],
])("records that are %s are fetched again, and nothing unsent is lost", async (_, damage) => {
  const { device, store, restart } = await usedDevice();
  damage(device);
  const state = await restart();
  expect(state.synced).toMatchObject({ cursor: null, isFilled: false });
  expect(selectGarments(state)).toEqual([]);
  expect(selectUser(state)).toEqual(selectUser(store.getState()));
  expect(state.outbox).toEqual(store.getState().outbox);

  (await startStore(device)).dispatch(feed({ garments: [shirt] }));
  expect(selectGarments(await restart())).toMatchObject([{ id: shirt.id, colour: "red" }]);
});

test("a damaged outbox entry costs only itself", async () => {
  const { device, store, restart } = await usedDevice();
  rewrite(device, "outbox", (row) => ({ ...row, changes: [{ table: "hats" }, null, ...row.changes] }));
  expect((await restart()).outbox).toEqual(store.getState().outbox);
});

test("photos are queued again from their files when the storage cannot be read at all", async () => {
  const { device, store, restart } = await usedDevice();
  device.storage.multiGet = () => Promise.reject(new Error("database disk image is malformed"));
  expect(selectQueuedPhotos(await restart())).toMatchObject([{ id: store.getState().outbox.photos[0].id }]);
});

test("an older outbox goes through each later migration, in order", async () => {
  const { device } = await usedDevice();
  const addTag = (tag) => (entries) => ({
    ...entries,
    changes: entries.changes.map(({ fields, ...change }) => ({
      ...change,
      fields: { ...fields, tags: [...(fields.tags ?? []), tag] },
    })),
  });
  const tagsFrom = async (version) => {
    rewrite(device, "outbox", (row) => ({ ...row, version }));
    return (await readOutbox(device.storage, device.files.queue, [addTag("second"), addTag("third")])).changes[0].fields
      .tags;
  };
  expect([await tagsFrom(1), await tagsFrom(2), await tagsFrom(3)]).toEqual([
    ["second", "third"],
    ["third"],
    undefined,
  ]);
});

test("a full disk is reported once, and the write is made up for later", async () => {
  const { device, store, restart } = await usedDevice();
  const onFailure = jest.fn();
  store.dispatch(listen(saveFailed.match, onFailure));
  const multiSet = jest.spyOn(device.storage, "multiSet").mockRejectedValue(new Error("disk full"));
  store.dispatch(editGarment(shirt.id, { warmth: 5 }));
  store.dispatch(editGarment(shirt.id, { style: "smart" }));
  await setImmediate();
  expect(onFailure).toHaveBeenCalledTimes(1);

  multiSet.mockRestore();
  store.dispatch(feed());
  expect(selectGarments(await restart())).toMatchObject([{ warmth: 5, style: "smart" }]);
});

test("clearing the account leaves no trace of it in the storage", async () => {
  const { device, store } = await usedDevice();
  store.dispatch(accountCleared());
  await setImmediate();
  expect([...device.rows.values()].join()).not.toMatch(/[0-9a-f]{8}-|@/);
});
