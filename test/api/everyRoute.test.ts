import { randomUUID } from "node:crypto";
import { errorSchema, type Route, ROUTES } from "@penderie/core";
import { beforeAll, describe, expect, it } from "vitest";
import { z } from "zod";
import { Client } from "../../dev/server/client";
import { addReady, setBodyPhoto, T_SHIRT } from "./support/photos";
import { exampleOf, faultsOf } from "./support/schemaExamples";
import { type Account, expectRefusal, signUp, stamp, useServer } from "./support/server";

const server = useServer();

const routes = Object.entries<Route>(ROUTES);
const namesOf = (isChosen: (route: Route) => unknown) =>
  routes.filter(([, route]) => isChosen(route)).map(([name]) => name);

const inputSchemaOf = (route: Route) => {
  const parts = (["params", "query", "body"] as const).flatMap((part) => (route[part] ? [[part, route[part]]] : []));
  return z.toJSONSchema(z.object(Object.fromEntries(parts)), { io: "input" });
};

it("only signing in, the health check, word of a deletion and signed links are public", () => {
  expect(namesOf(({ isPublic }) => isPublic)).toEqual([
    "health",
    "signInMethods",
    "requestCode",
    "signIn",
    "checkDeletion",
    "download",
  ]);
});

it.each(namesOf(({ isPublic }) => !isPublic))("%s needs a session", async (name) => {
  const input = exampleOf(inputSchemaOf(ROUTES[name]));
  for (const token of ["", "made-up"])
    await expectRefusal(new Client(server.url, token).call(name, input), 401, "unauthorised");
});

const PHOTO_ROUTES = namesOf(
  ({ method, url }) => method === "POST" && /^\/(media$|garments|tryons|recreate|purchase-check)/.test(url),
);

it.each(PHOTO_ROUTES)("%s needs consent", async (name) => {
  const account = await signUp(server, { aiConsent: false });
  await expectRefusal(account.call(name, exampleOf(inputSchemaOf(ROUTES[name]))), 403, "consentNeeded");
});

describe("another account's ids and keys", () => {
  let owner: Account;
  let attempts: Record<string, object[]>;

  beforeAll(async () => {
    owner = await signUp(server);
    await setBodyPhoto(owner);
    const { id, sourceKey: key } = await addReady(owner, T_SHIRT);
    const outfitId = await owner.saveOutfit([id]);
    const tryOnId = (await owner.tryOn(await owner.startTryOn(outfitId))).id;
    const outfit = { id: randomUUID(), garmentIds: [], origin: "manual", updatedAt: stamp(1000) };
    const wear = { id: randomUUID(), outfitId, date: "2025-06-01", updatedAt: stamp(1000) };
    await owner.call("sendEdits", { body: { wearLogs: [wear] } });

    const bodies = {
      changeUser: [{ bodyPhotoKey: key }],
      signUrls: [{ keys: [key] }],
      addGarment: [
        { id, sourceKey: key },
        { id: randomUUID(), sourceKey: key },
      ],
      startTryOn: [
        { id: tryOnId, outfitId },
        { id: randomUUID(), outfitId },
      ],
      recreate: [{ imageKey: key }],
      checkPurchase: [{ imageKey: key }, { imageKey: `../${owner.id}/${key}` }],
      sendEdits: [
        { garments: [{ id, updatedAt: stamp(1000), deletedAt: stamp() }] },
        { outfits: [{ ...outfit, id: outfitId }] },
        { outfits: [{ ...outfit, garmentIds: [id] }] },
        { wearLogs: [{ ...wear, outfitId: randomUUID() }] },
        { wearLogs: [{ ...wear, id: randomUUID() }] },
      ],
    };
    const attemptsAt = (name: string, route: Route) => {
      const params = { key, id: route.url.startsWith("/tryons") ? tryOnId : id };
      return route.params ? [{ ...exampleOf(inputSchemaOf(route)), params }] : bodies[name]?.map((body) => ({ body }));
    };
    attempts = Object.fromEntries(routes.map(([name, route]) => [name, attemptsAt(name, route)]));
  });

  const takesIdOrKey = (route: Route) => /"(id|keys?|\w+(Ids?|Key))":/.test(JSON.stringify(inputSchemaOf(route)));

  it.each(namesOf((route) => takesIdOrKey(route) && route !== ROUTES.checkDeletion))(
    "are not found by %s",
    async (name) => {
      const stranger = await signUp(server);
      const { cursor } = await owner.call("readFeed");
      expect(attempts[name]).toBeDefined();
      for (const input of attempts[name]) await expectRefusal(stranger.call(name, input), 404, "notFound");
      expect((await owner.call("readFeed")).cursor).toBe(cursor);
      expect(await stranger.call("readFeed")).toMatchObject({ garments: [], outfits: [], tryOns: [], wearLogs: [] });
    },
  );
});

describe("malformed and oversized input", () => {
  const expectRefused = async (response: Response, what: unknown) => {
    const { code } = errorSchema.parse(await response.json());
    expect(["invalidRequest", "tooLarge"], JSON.stringify(what).slice(0, 300)).toContain(code);
  };

  it.each(namesOf(({ params, query, body }) => params ?? query ?? body))("is refused by %s", async (name) => {
    const account = await signUp(server);
    const schema = inputSchemaOf(ROUTES[name]);
    const faults = Object.entries(schema.properties!).flatMap(([part, partSchema]) =>
      faultsOf(partSchema, { isText: part !== "body" }).map((fault) => ({ ...exampleOf(schema), [part]: fault })),
    );
    expect(faults).not.toEqual([]);
    for (const input of faults) await expectRefused(await account.send(name, input), input);
  });

  it.each(namesOf(({ body, takesFile }) => body ?? takesFile))(
    "that is not even JSON is refused by %s",
    async (name) => {
      const { method, url } = ROUTES[name];
      const authorization = `Bearer ${(await signUp(server)).token}`;
      const bodies = ['{"id":', '{"__proto__":{"x":1}}', "\0\0", "[".repeat(100_000), `"${"x".repeat(11 * 2 ** 20)}"`];
      for (const payload of bodies) {
        for (const type of ["application/json", "multipart/form-data; boundary=x"]) {
          const headers = { authorization, "content-type": type };
          const { body } = await server.http.inject({
            method,
            url: url.replace(":id", randomUUID()),
            headers,
            payload,
          });
          await expectRefused(new Response(body), [type, payload]);
        }
      }
    },
  );
});

it("/openapi.json describes every route", async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  for (const [name, { method, url }] of routes) {
    expect(paths[url.replace(/:(\w+)/, "{$1}")][method.toLowerCase()].operationId).toBe(name);
  }
});
