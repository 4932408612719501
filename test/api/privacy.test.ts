import { renameSync } from "node:fs";
import { buffer } from "node:stream/consumers";
import { forgetOldCodes } from "@penderie/server/accounts/codes";
import { beginErasure } from "@penderie/server/accounts/erase";
import { hashAddress } from "@penderie/server/accounts/users";
import { HOUR } from "@penderie/server/time";
import { describe, expect, it } from "vitest";
import { fromBufferPromise } from "yauzl";
import { Client } from "../../dev/server/client";
import { filesHolding, filesOf } from "./support/dataFolder";
import { addReady, JEANS, T_SHIRT } from "./support/photos";
import { expectRefusal, holdVision, signUp, travel, useServer } from "./support/server";

const server = useServer();

const unzip = async (response: Response) => {
  const zip = await fromBufferPromise(Buffer.from(await response.arrayBuffer()));
  const files: Record<string, Buffer> = {};
  for await (const entry of zip.eachEntry())
    files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  return files;
};

it("exports the account's records and pictures, and nothing else", async () => {
  const [account, other] = [await signUp(server), await signUp(server)];
  await other.addGarment(JEANS);
  const garment = await addReady(account, T_SHIRT);
  const outfitId = await account.saveOutfit([garment.id]);

  const { "records.json": json, ...pictures } = await unzip(await account.send("exportAccount"));
  const records = JSON.parse(json.toString());
  expect(records).toMatchObject({ version: 1, user: { email: account.email }, outfits: [{ id: outfitId }] });
  expect(records.garments).toEqual([garment]);
  const keys = [garment.sourceKey, garment.stickerKey, garment.thumbnailKey, garment.maskKey];
  expect(Object.keys(pictures).sort()).toEqual(keys.map((key) => `pictures/${key}`).sort());
  expect(pictures[`pictures/${garment.stickerKey}`].equals(await account.download(garment.stickerKey!))).toBe(true);
});

describe("Delete everything", () => {
  const moveIn = async () => {
    const account = await signUp(server);
    const pushToken = `ExponentPushToken[${account.token.slice(0, 8)}]`;
    await account.call("setPushToken", { body: { token: pushToken } });
    const photo = await account.download(await account.upload(T_SHIRT));
    await account.saveOutfit([(await account.addGarment(T_SHIRT)).id]);
    const traces = () => [
      ...[account.email, account.id, pushToken].flatMap((text) => filesHolding(server.dataDir, text)),
      ...filesOf(server.dataDir, account.id),
    ];
    expect(filesHolding(server.dataDir, photo)).not.toEqual([]);
    expect(traces()).not.toEqual([]);
    return Object.assign(account, { traces });
  };

  it("leaves no trace, even with a job running and a device waiting", async () => {
    const account = await moveIn();
    const { cursor } = await account.call("readFeed");
    const waiting = account.send("readFeed", { query: { since: cursor, wait: 50 } });
    await account.call("deleteAccount");
    expect(account.traces()).toEqual([]);
    await waiting;
    await expectRefusal(account.call("getAccount"), 401, "unauthorised");

    // Vision is free again only when the job has run to its end.
    await holdVision(server);
    expect(account.traces()).toEqual([]);

    const again = new Client(server.url);
    await again.signIn(account.email);
    expect(await again.call("readFeed")).toMatchObject({ garments: [], outfits: [], user: { aiConsent: false } });
  });

  it("forgets the address so wholly that it signs up again as a stranger would, trial included", async () => {
    const account = await signUp(server);
    const addressHash = hashAddress(server.context, account);
    await account.call("endPeriod");
    await account.call("deleteAccount");
    travel(HOUR);
    forgetOldCodes(server.context);
    await server.close();
    expect(filesHolding(server.dataDir, addressHash)).toEqual([]);

    await server.start();
    const again = new Client(server.url);
    await again.signIn(account.email);
    expect((await again.call("getAccount")).quota.plan).toBe("trial");
  });

  it("works on a database from the first release", async () => {
    const params = await signUp(server);
    server.context.db.sqlite.exec("DROP TABLE deletedAccounts; PRAGMA user_version = 4");
    await server.close();
    await server.start();

    const upgraded = new Client(server.url, params.token);
    expect(await upgraded.call("checkDeletion", { params })).toEqual({ isDeleted: false });
    await upgraded.call("deleteAccount");
    expect(await upgraded.call("checkDeletion", { params })).toEqual({ isDeleted: true });
  });

  it("is finished at the next start if the server dies halfway", async () => {
    const account = await moveIn();
    beginErasure(server.context, account.id);
    await server.close();
    await server.start();
    expect(account.traces()).toEqual([]);
  });
});

it("deletes no photo, here or on a device, when it is started without its database", async () => {
  const account = await signUp(server);
  const key = await account.upload(T_SHIRT);
  await server.close();
  renameSync(server.context.folder.database, `${server.context.folder.database}.misplaced`);
  await server.start();
  expect(filesOf(server.dataDir, account.id)).toEqual([key]);
  expect(await new Client(server.url).call("checkDeletion", { params: account })).toEqual({ isDeleted: false });
});
