import { addPhotos, changeUser, selectBatchProgress, selectNextPhoto, selectQueuedPhotos, setBodyPhoto } from "..";
import { aGarment, aTrial, aUser, feed } from "../../../test/records";
import { startStore } from "../../../test/startStore";
import { photoUpdated } from "../slices/outbox";
import { garmentAccepted } from "../slices/synced";

const PHOTO = { uri: "picked.jpg", width: 300, height: 400 };
const twoAdditionsLeft = { ...aTrial(), addsUsed: 13 };

const storeWithThreePhotos = async (page) => {
  const store = await startStore();
  store.dispatch(feed(page));
  const outcome = await store.dispatch(addPhotos([PHOTO, PHOTO, PHOTO]));
  const ids = store.getState().outbox.photos.map(({ id }) => id);
  const states = () =>
    selectQueuedPhotos(store.getState())
      .map(({ state }) => state)
      .reverse();
  return { store, outcome, ids, states };
};

test("photos beyond the quota wait, and a refused one gives up its place", async () => {
  const { store, outcome, ids, states } = await storeWithThreePhotos({ quota: twoAdditionsLeft });
  expect(outcome).toEqual({ ok: true, value: { fitting: 2 } });
  expect(states()).toEqual(["sending", "sending", "needsQuota"]);

  store.dispatch(photoUpdated({ id: ids[0], refusal: "damagedImage" }));
  expect(states()).toEqual(["refused", "sending", "sending"]);
});

test("a body photo does not wait behind photos that are held for the quota", async () => {
  const { store } = await storeWithThreePhotos({ quota: { ...aTrial(), addsUsed: 15 } });
  expect(store.getState().sheet).toEqual({ name: "offer", reason: "additions" });
  expect(selectNextPhoto(store.getState())).toBeUndefined();

  await store.dispatch(setBodyPhoto(PHOTO));
  expect(selectNextPhoto(store.getState())).toMatchObject({ purpose: "body" });
});

test("no photo is sent until the server has been told of the consent", async () => {
  const { store, states } = await storeWithThreePhotos({ user: aUser({ aiConsent: false }) });
  expect(states()).toEqual(["needsConsent", "needsConsent", "needsConsent"]);
  expect(selectNextPhoto(store.getState())).toBeUndefined();

  store.dispatch(changeUser({ aiConsent: true }));
  expect(selectNextPhoto(store.getState())).toBeUndefined();
});

test("progress counts a batch from the queue to the last sticker", async () => {
  const { store, ids } = await storeWithThreePhotos({ quota: twoAdditionsLeft });
  const progress = () => selectBatchProgress(store.getState());
  const quota = { ...aTrial(), addsUsed: 15 };
  for (const id of ids.slice(0, 2)) store.dispatch(garmentAccepted(aGarment({ id, status: "processing" })));
  expect(progress()).toEqual({ done: 0, total: 2 });

  store.dispatch(feed({ quota, garments: [aGarment({ id: ids[0] })] }));
  expect(progress()).toEqual({ done: 1, total: 2 });
  store.dispatch(feed({ quota, garments: [aGarment({ id: ids[1], status: "failed" })] }));
  expect(progress()).toBeNull();
});
