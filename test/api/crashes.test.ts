import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { expect, it, onTestFinished } from "vitest";
import { Client } from "../../dev/server/client";
import { DEV_SERVER, killVision, spawnServer } from "../../dev/server/processes";
import { expectTidy } from "./support/dataFolder";
import { addReady, setBodyPhoto, T_SHIRT, TRAINERS } from "./support/photos";
import { eventually, signUp, useFolder } from "./support/server";

const DATA_DIR = useFolder();

const start = () => spawnServer(DEV_SERVER, { settings: { DATA_DIR, VISION_PROCESSES: "1" } });

/** Milliseconds between asking for work and the kill: from before the requests arrive to while the jobs run. */
const MOMENTS = fc.sample(fc.noBias(fc.nat(100)), { seed: 11, numRuns: 4 }).map((draw, round) => draw * round ** 2);

it("loses no photo, edit or credit when the server or its vision is killed", { timeout: 300_000 }, async () => {
  let server = await start();
  onTestFinished(async () => void (await server.stop("SIGKILL")));
  let client: Client = await signUp(server);
  await setBodyPhoto(client);
  const outfitId = await client.saveOutfit([(await addReady(client, T_SHIRT)).id]);
  const sourceKey = await client.upload(TRAINERS);

  for (const [round, moment] of MOMENTS.entries()) {
    const id = randomUUID();
    const requests = [
      () => client.call("addGarment", { body: { id, sourceKey } }),
      () => client.call("startTryOn", { body: { id, outfitId } }),
      () => client.saveOutfit([], { id }),
    ];
    const answers = Promise.allSettled(requests.map((request) => request()));
    await sleep(moment);
    if (round === 1) {
      killVision(server.pid);
    } else {
      await server.stop("SIGKILL");
      server = await start();
      client = new Client(server.url, client.token);
    }
    // Like the app, repeat only what got no answer.
    for (const [index, { status }] of (await answers).entries()) if (status === "rejected") await requests[index]();
  }

  await eventually(() => expectTidy(DATA_DIR));
  const { garments, outfits, tryOns, quota } = await client.call("readFeed");
  const rounds = MOMENTS.length;
  expect([garments.length, outfits.length, tryOns.length]).toEqual([rounds + 1, rounds + 1, rounds]);
  expect([quota.addsUsed, quota.tryOnsUsed]).toEqual([
    rounds + 1,
    tryOns.filter(({ status }) => status === "done").length,
  ]);
  // On a slow machine the restarts may use up a time limit. Otherwise only the job whose process was killed may fail.
  const failed = [...garments, ...tryOns].filter(({ failure }) => failure && failure !== "timedOut");
  expect(failed.length).toBeLessThanOrEqual(1);
});
