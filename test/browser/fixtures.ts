import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect, type BrowserContext, type FileChooser, type Locator, type Page } from "@playwright/test";
import { startDevServer } from "../../dev/server/startDevServer";
import { Account } from "./harness/account";
import { appAddress, signInOnce } from "./harness/webApp";

export { expect };
export { MANNEQUIN, sample } from "./harness/account";

type Fixtures = {
  /** A new account on its trial: onboarded, in Paris, with consent given and the first offer behind it. */
  account: Account;
  /** Opens the app in a page, signed in to `account` unless told otherwise. */
  openApp: (options?: { on?: Page; signedOut?: boolean; withPanel?: boolean }) => Promise<void>;
  /** A page with storage of its own. */
  secondDevice: Page;
  /** Fails the test on any console error that it was not told to allow. */
  consoleErrors: { allow: (pattern: RegExp) => void; watch: (context: BrowserContext) => void };
};

export const test = base.extend<Fixtures, { serverUrl: string }>({
  serverUrl: [
    async ({}, use) => {
      if (process.env.SERVER_URL) return use(process.env.SERVER_URL);
      const dataDir = await mkdtemp(join(tmpdir(), "penderie-"));
      const server = await startDevServer({ dataDir, port: 0, settings: { VISION_PROCESSES: "1" } });
      await use(server.url);
      await server.close();
      await rm(dataDir, { recursive: true });
    },
    { scope: "worker" },
  ],

  consoleErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      const allowed: RegExp[] = [];
      const watch = (watched: BrowserContext) => {
        watched.on("console", (message) => message.type() === "error" && errors.push(message.text()));
        watched.on("weberror", (failure) => errors.push(String(failure.error().stack)));
      };
      watch(context);
      await use({ watch, allow: (pattern) => allowed.push(pattern) });
      expect(errors.filter((error) => !allowed.some((pattern) => pattern.test(error)))).toEqual([]);
    },
    { auto: true },
  ],

  account: async ({ serverUrl }, use) => {
    const account = new Account(serverUrl);
    await account.signIn(account.email);
    await account.call("setSwitches", { body: { weather: "mild", nextPurchase: "succeeded" } });
    const paris = { city: "Paris", lat: 48.85, lon: 2.35, timeZone: "Europe/Paris" };
    await account.change({ ...paris, onboarded: true, aiConsent: true, firstOfferSeen: true });
    await use(account);
  },

  openApp: ({ page, account, serverUrl }, use) =>
    use(async ({ on = page, signedOut, withPanel } = {}) => {
      if (!signedOut) await signInOnce(on, account.token);
      await on.goto(appAddress(process.env.APP_URL!, serverUrl, withPanel));
    }),

  secondDevice: async ({ browser, consoleErrors }, use) => {
    const context = await browser.newContext();
    consoleErrors.watch(context);
    await use(await context.newPage());
    await context.close();
  },
});

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole("tab", { name, exact: true }).click();

/** Taps something that opens the camera or the library, and answers with these files. */
export const choosePhotos = async (opener: Locator, files: Parameters<FileChooser["setFiles"]>[0]) => {
  const [chooser] = await Promise.all([opener.page().waitForEvent("filechooser"), opener.click()]);
  await chooser.setFiles(files);
};

/** Retries, because text that is still fading in has too little contrast. */
export const expectAccessible = (page: Page) =>
  expect
    .poll(async () => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
      return serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    })
    .toEqual([]);
