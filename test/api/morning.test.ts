import { dailyOutfitId, translatorFor } from "@penderie/core";
import { runMorningJob } from "@penderie/server/morning/morningJob";
import { readPushReceipts } from "@penderie/server/push/notify";
import { MINUTE } from "@penderie/server/time";
import { beforeAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { addReady, COAT, JEANS, T_SHIRT, TRAINERS } from "./support/photos";
import { eventually, expectRefusal, signUp, stamp, travel, travelTo, useServer } from "./support/server";

const server = useServer();
let donorId: string;

beforeAll(async () => {
  const donor = await signUp(server);
  const wardrobe = { top: T_SHIRT, bottom: JEANS, shoes: TRAINERS, outer: COAT };
  for (const [category, photo] of Object.entries(wardrobe))
    await donor.editGarment(await addReady(donor, photo), { category });
  donorId = donor.id;
});

const riser = async (joinedAt: string, settings = {}) => {
  travelTo(joinedAt);
  const account = await signUp(server, { timeZone: "Europe/Paris", lat: 48.85, lon: 2.35, ...settings });
  const token = `ExponentPushToken[${account.id}]`;
  await account.call("setPushToken", { body: { token } });
  const { ids } = await account.call("copyGarments", { body: { fromUserId: donorId, count: 4 } });
  const pushes = () => server.standIns.pushes.sent.filter(({ to }) => to === token);
  const outfits = async () => (await account.call("readFeed")).outfits;
  return Object.assign(account, { pushToken: token, garmentIds: ids, pushes, outfits });
};

const runAt = (moment: string | number) => {
  travelTo(moment);
  return runMorningJob(server.context);
};

const chooseWeather = (weather) => {
  server.standIns.switches.weather = weather;
  onTestFinished(() => void (server.standIns.switches.weather = "mild"));
};

describe("the morning comes once a day, on the minute", () => {
  it.each([
    [
      "Paris as the clocks go forward",
      "Europe/Paris",
      "07:00",
      ["2025-03-29T06:00Z", "2025-03-30T05:00Z", "2025-03-31T05:00Z"],
    ],
    [
      "Paris in the hour that is skipped",
      "Europe/Paris",
      "02:30",
      ["2025-03-29T01:30Z", "2025-03-30T01:30Z", "2025-03-31T00:30Z"],
    ],
    [
      "Paris as the clocks go back",
      "Europe/Paris",
      "07:00",
      ["2025-10-25T05:00Z", "2025-10-26T06:00Z", "2025-10-27T06:00Z"],
    ],
    ["Kathmandu", "Asia/Kathmandu", "07:00", ["2025-06-01T01:15Z", "2025-06-02T01:15Z"]],
    ["Auckland", "Pacific/Auckland", "07:00", ["2025-04-04T18:00Z", "2025-04-05T19:00Z"]],
  ])("in %s", async (_, timeZone, morningTime, mornings) => {
    const account = await riser(new Date(Date.parse(mornings[0]) - 600 * MINUTE).toISOString(), {
      timeZone,
      morningTime,
    });
    for (const [earlier, morning] of mornings.entries()) {
      for (const minutes of [-1, 0, 1, 60]) {
        await runAt(Date.parse(morning) + minutes * MINUTE);
        expect(account.pushes()).toHaveLength(minutes < 0 ? earlier : earlier + 1);
      }
    }
    const days = mornings.map((morning) => new Date(morning).toLocaleDateString("sv", { timeZone }));
    expect((await account.outfits()).map(({ dailyDate }) => dailyDate)).toEqual(days);
  });

  it("in the hour that comes twice", async () => {
    const account = await riser("2025-10-25T20:00Z", { morningTime: "02:30" });
    for (const moment of ["2025-10-26T00:30Z", "2025-10-26T01:30Z"]) await runAt(moment);
    expect(account.pushes()).toHaveLength(1);
  });

  it("when the user moves it to later the same day", async () => {
    const account = await riser("2025-06-01T20:00Z");
    await runAt("2025-06-02T05:00Z");
    await account.call("changeUser", { body: { morningTime: "09:00" } });
    await runAt("2025-06-02T07:00Z");
    expect(account.pushes()).toHaveLength(1);
    await runAt("2025-06-03T07:00Z");
    expect(account.pushes()).toHaveLength(2);
  });
});

describe("a server that was down", () => {
  it("serves the morning as soon as it is back", async () => {
    const account = await riser("2025-06-01T20:00Z");
    await server.close();
    travelTo("2025-06-02T05:40Z");
    await server.start();
    await eventually(() => expect(account.pushes()).toHaveLength(1));
  });

  it("makes up no earlier day, and says no good morning at night", async () => {
    const account = await riser("2025-06-01T20:00Z");
    await runAt("2025-06-04T02:00Z");
    await runAt("2025-06-04T19:00Z");
    expect([account.pushes(), await account.outfits()]).toMatchObject([[], [{ dailyDate: "2025-06-04" }]]);
  });
});

describe("the outfit of the day", () => {
  it.each([
    ["coldAndWet", 4],
    ["hot", 3],
    ["unavailable", 3],
  ])("suits %s weather in June, and is announced in the user's language", async (weather, pieces) => {
    chooseWeather(weather);
    const account = await riser("2025-06-01T20:00Z", { locale: "de-AT" });
    await runAt("2025-06-02T05:00Z");
    const [outfit] = await account.outfits();
    expect(outfit).toMatchObject({ id: dailyOutfitId(account.id, "2025-06-02"), origin: "daily", saved: false });
    expect(outfit.garmentIds).toHaveLength(pieces);
    const title = (await translatorFor("de"))("push.morningTitle");
    expect(account.pushes()).toMatchObject([{ title, data: { screen: "today" }, ttlSeconds: 5 * 3600 }]);
  });

  it("gives way to one that a device made offline", async () => {
    const account = await riser("2025-06-01T20:00Z");
    await runAt("2025-06-02T05:00Z");
    const own = { id: dailyOutfitId(account.id, "2025-06-02"), updatedAt: stamp(-30 * MINUTE) };
    await account.saveOutfit(account.garmentIds, own);
    expect(await account.outfits()).toMatchObject([{ garmentIds: account.garmentIds }]);
  });

  it("is built though the push service is down", async () => {
    const account = await riser("2025-06-01T20:00Z");
    vi.spyOn(server.standIns.pushes, "send").mockRejectedValueOnce(new Error("down"));
    await runAt("2025-06-02T05:00Z");
    expect([account.pushes().length, (await account.outfits()).length]).toEqual([0, 1]);
  });
});

describe("a device gets no more pushes", () => {
  it.each([
    ["by its ticket", { ticketId: null, isDeviceGone: true }],
    ["by its receipt", { ticketId: "ticket", isDeviceGone: false }],
  ])("once it is known to be gone %s", async (_, result) => {
    const account = await riser("2025-06-01T20:00Z");
    vi.spyOn(server.standIns.pushes, "send").mockResolvedValueOnce([{ to: account.pushToken, ...result }]);
    vi.spyOn(server.standIns.pushes, "findGone").mockImplementation(async (ids) => ids);
    await runAt("2025-06-02T05:00Z");
    travel(15 * MINUTE);
    await readPushReceipts(server.context);
    await runAt("2025-06-03T05:00Z");
    expect(account.pushes()).toEqual([]);
  });

  it("once another account has signed in on it", async () => {
    const account = await riser("2025-06-01T20:00Z");
    await (await signUp(server)).call("setPushToken", { body: { token: account.pushToken } });
    await runAt("2025-06-02T05:00Z");
    expect(account.pushes()).toEqual([]);
  });
});

it("the weather is for the user's own today", async () => {
  const account = await riser("2025-06-01T20:00Z", { timeZone: "Pacific/Auckland" });
  const query = { lat: -36.85, lon: 174.76, city: "Auckland" };
  chooseWeather("coldAndWet");
  expect(await account.call("getWeather", { query })).toMatchObject({
    date: "2025-06-02",
    city: "Auckland",
    tMax: 6,
    precipProb: 70,
  });
  expect((await account.call("getWeather", { query: { city: "munchen" } })).id).toBe("2025-06-02@48.14,11.58");
  chooseWeather("unavailable");
  await expectRefusal(account.call("getWeather", { query }), 503, "weatherUnavailable");
});
