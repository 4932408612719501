import { randomUUID } from "node:crypto";
import { DAY, HOUR, MINUTE } from "@penderie/server/time";
import { describe, expect, it, vi } from "vitest";
import { Client } from "../../dev/server/client";
import { filesHolding } from "./support/dataFolder";
import { expectRefusal, signUp, travel, useServer } from "./support/server";

const server = useServer({ CODES_PER_CALLER: "60" });

const newEmail = () => `${randomUUID()}@example.com`;
const call: Client["call"] = (name, input) => new Client(server.url).call(name, input);

const requestCode = async (body) => {
  await call("requestCode", { body });
  return server.standIns.inbox.read()[0].text.match(/\d{6}/)![0];
};

const signIn = (body) => call("signIn", { body });

describe("signing in", () => {
  it("opens an account with its trial", async () => {
    const account = await signUp(server);
    const { user, quota } = await account.call("getAccount");
    expect(user).toMatchObject({ email: account.email, morningTime: "07:00", firstTryOnDone: false });
    expect(quota).toMatchObject({ plan: "trial", tryOnsLimit: 5, addsLimit: 15, extraCredits: 0 });
    expect(Date.parse(quota.trialEndsAt!) - Date.parse(user.createdAt)).toBe(3 * DAY);
  });

  it("takes an address and a code as people type them", async () => {
    const { email, id } = await signUp(server);
    const code = await requestCode({ email: ` \u200e${email.toUpperCase().replace("@", "＠")} ` });
    expect((await signIn({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` })).user.id).toBe(id);
  });

  it("works by phone where there is an SMS sender", async () => {
    expect(await call("signInMethods")).toEqual({ email: true, phone: true });
    const code = await requestCode({ phone: "0033 (0)6 12.34.56.78" });
    const persianCode = code.replace(/\d/g, (digit) => "۰۱۲۳۴۵۶۷۸۹"[+digit]);
    expect((await signIn({ phone: "+33612345678", code: persianCode })).user).toMatchObject({
      phone: "+33612345678",
      email: null,
    });
  });

  it("takes the device's locale and time zone, and survives an unknown one", async () => {
    const userFrom = async (device, email = newEmail()) =>
      (await signIn({ email, code: await requestCode({ email }), ...device })).user;
    expect(await userFrom({ locale: "de-AT", timeZone: "Europe/Vienna" })).toMatchObject({
      locale: "de-AT",
      timeZone: "Europe/Vienna",
    });
    expect(await userFrom({ timeZone: "Mars/Olympus" })).toMatchObject({ timeZone: "UTC" });
  });
});

describe("a code", () => {
  it("works once", async () => {
    const email = newEmail();
    const code = await requestCode({ email });
    await signIn({ email, code });
    await expectRefusal(signIn({ email, code }), 401, "wrongCode");
  });

  it("works only for its own address", async () => {
    await expectRefusal(
      signIn({ email: newEmail(), code: await requestCode({ email: newEmail() }) }),
      401,
      "wrongCode",
    );
  });

  it("expires after ten minutes", async () => {
    const email = newEmail();
    const code = await requestCode({ email });
    travel(10 * MINUTE);
    await expectRefusal(signIn({ email, code }), 401, "wrongCode");
  });

  it.each([
    [4, "fulfilled"],
    [5, "rejected"],
  ])("after %i wrong guesses is %s", async (guesses, status) => {
    const email = newEmail();
    const code = await requestCode({ email });
    const wrong = code === "000000" ? "000001" : "000000";
    for (let guess = 0; guess < guesses; guess++) await expectRefusal(signIn({ email, code: wrong }), 401, "wrongCode");
    expect(await Promise.allSettled([signIn({ email, code })])).toMatchObject([{ status }]);
  });

  it("is sent to an address five times an hour", async () => {
    const email = newEmail();
    for (let sent = 0; sent < 5; sent++) await requestCode({ email });
    await expectRefusal(requestCode({ email }), 429, "tooManyRequests");
    travel(HOUR);
    expect(await requestCode({ email })).toHaveLength(6);
  });

  it("is limited for each caller behind the proxy, whatever that caller claims", async () => {
    const statusFor = async (forwardedFor: string) => {
      const request = {
        method: "POST",
        headers: { "x-forwarded-for": forwardedFor },
        body: JSON.stringify({ email: newEmail() }),
      };
      return (await fetch(`${server.url}/auth/code`, request)).status;
    };
    for (let sent = 0; sent < 60; sent++) expect(await statusFor("203.0.113.7")).toBe(204);
    expect(await statusFor("198.51.100.1, 203.0.113.7")).toBe(429);
    expect(await statusFor("203.0.113.8")).toBe(204);
  });

  it("still works when a later one could not be sent", async () => {
    const email = newEmail();
    const code = await requestCode({ email });
    vi.spyOn(server.standIns.inbox, "send").mockRejectedValueOnce(new Error("down"));
    await expectRefusal(requestCode({ email }), 503, "codeNotSent");
    expect((await signIn({ email, code })).user.email).toBe(email);
  });
});

describe("a session", () => {
  it("is stored only as a hash", async () => {
    expect(filesHolding(server.dataDir, (await signUp(server)).token)).toEqual([]);
  });

  it("lasts while it is used and ends after 90 idle days", async () => {
    const account = await signUp(server);
    for (let visit = 0; visit < 2; visit++) {
      travel(89 * DAY);
      await account.call("getAccount");
    }
    travel(90 * DAY);
    await expectRefusal(account.call("getAccount"), 401, "unauthorised");
  });

  it("ends at sign-out, on that device only", async () => {
    const phone = await signUp(server);
    const tablet = new Client(server.url);
    await tablet.signIn(phone.email);
    await phone.call("signOut");
    await expectRefusal(phone.call("getAccount"), 401, "unauthorised");
    expect((await tablet.call("getAccount")).user.id).toBe(phone.id);
  });
});

describe("settings", () => {
  it("keep a position to two decimals and ignore what the server owns", async () => {
    const account = await signUp(server, { lat: 48.85661, lon: 2.35222, firstTryOnDone: true, email: "x@example.com" });
    expect((await account.call("getAccount")).user).toMatchObject({
      lat: 48.86,
      lon: 2.35,
      firstTryOnDone: false,
      email: account.email,
    });
  });

  it.each([{ timeZone: "Mars/Olympus" }, { morningTime: "25:00" }, { lat: 91 }])("refuse %o by name", async (body) => {
    const refusal = { status: 400, message: expect.stringContaining(Object.keys(body)[0]) };
    await expect((await signUp(server)).call("changeUser", { body })).rejects.toMatchObject(refusal);
  });
});

describe("city search", () => {
  it.each([
    ["munchen", "Munich"],
    ["München", "Munich"],
    ["Mu\u0308nchen", "Munich"],
    [" MUNICH ", "Munich"],
    ["mun", "Munich"],
    ["東京", "Tokyo"],
    ["st etienne", "Saint-Étienne"],
    ["lodz", "Łódź"],
    ["Lyon, France", "Lyon"],
    [" , ", undefined],
  ])("finds %j first as %s", async (q, name) => {
    const [first] = await (await signUp(server)).call("findCities", { query: { q } });
    expect(first?.name).toBe(name);
  });

  it("puts the larger place first, and tells namesakes apart in the user's language", async () => {
    const cities = await (await signUp(server, { locale: "de" })).call("findCities", { query: { q: "paris" } });
    expect(cities.slice(0, 2)).toMatchObject([
      { name: "Paris", country: "FR", countryName: "Frankreich", timeZone: "Europe/Paris" },
      { name: "Paris", country: "US", countryName: "TX, Vereinigte Staaten" },
    ]);
  });

  it("names the city, not the next suburb, at the edge of town", async () => {
    const city = await (await signUp(server)).call("nearestCity", { query: { lat: 48.88, lon: 2.3 } });
    expect(city.name).toBe("Paris");
  });
});
