import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { button, expect, expectAccessible, openTab, sample, test } from "./fixtures";
import { addFromLibrary, FAILED_REQUEST, recordPosts, signIn } from "./harness/steps";

/** Everything in the page's storage, and the names of the files that it keeps. */
const deviceContents = (page: Page) =>
  page.evaluate(async () => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const namesIn = async ({ name }) =>
      answer((await answer(indexedDB.open(name))).transaction("files").objectStore("files").getAllKeys());
    return JSON.stringify([Object.values(localStorage), await Promise.all((await indexedDB.databases()).map(namesIn))]);
  });

const ANY_ID_OR_ADDRESS = /[0-9a-f]{8}-|@/;

test("with consent off, Generate asks for it and sends nothing", async ({ page, account, openApp }) => {
  await account.addSamples("white-t-shirt");
  const posts = recordPosts(page);
  await openApp();
  await openTab(page, "Settings");
  await page.getByRole("switch", { name: "Work on my photos" }).click();
  await expect.poll(async () => (await account.read()).user.aiConsent).toBe(false);

  await openTab(page, "Fitting room");
  await button(page, /^Generate/).click();
  await expect(page.getByText("May we work on your photos?")).toBeVisible();
  expect(posts.filter((path) => path !== "/media/urls")).toEqual([]);
});

test.describe("leaving a device that holds a wardrobe", () => {
  test.beforeEach(async ({ page, account, openApp, consoleErrors }) => {
    consoleErrors.allow(FAILED_REQUEST);
    await account.addSamples("white-t-shirt");
    await openApp();
    await expect(button(page, /T-shirt/).locator("img")).toBeVisible();
    expect(await deviceContents(page)).toMatch(ANY_ID_OR_ADDRESS);
  });

  test("Delete everything clears the device, and signing in again shows an empty wardrobe", async ({
    page,
    account,
  }) => {
    await openTab(page, "Settings");
    await button(page, "Delete everything").click();
    const confirm = button(page.getByRole("dialog"), "Delete everything");
    await expect(confirm).toBeDisabled();
    await page.getByLabel("Type DELETE to confirm").fill("DELETE");
    await expectAccessible(page);
    await confirm.click();
    await expect(page.getByText("Everything has been deleted.")).toBeVisible();
    expect(await deviceContents(page)).not.toMatch(ANY_ID_OR_ADDRESS);

    await signIn(page, account);
    await button(page, "Agree").click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await button(page, "Not now").click();
    await expect(page.getByText("Add a photo of yourself")).toBeVisible();
    await button(page, "Not now").click();
    await button(page, "Open my wardrobe").click();
    await expect(page.getByText("Add your first piece")).toBeVisible();
  });

  test("signing out warns of what is unsent, then leaves nothing behind", async ({ page }) => {
    await page.context().setOffline(true);
    await addFromLibrary(page, sample("blue-jeans"));

    await openTab(page, "Settings");
    await button(page, "Sign out").click();
    await expect(page.getByText("1 photo or change hasn’t been sent yet.")).toBeVisible();
    await button(page.getByRole("dialog"), "Sign out").click();
    await expect(page.getByLabel("E-mail address")).toBeEmpty();
    await expect.poll(() => deviceContents(page)).not.toMatch(ANY_ID_OR_ADDRESS);
  });
});

test("Settings changes the city and the morning time, explains privacy and exports a ZIP", async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await openTab(page, "Settings");
  await expectAccessible(page);

  await button(page, "City, Paris").click();
  await page.getByLabel("Search for a city").fill("kathmandu");
  await button(page, "Kathmandu, Nepal").click();
  await button(page, "Morning outfit, 07:00").click();
  await button(page, "Hour, Later").click();
  await button(page, "Save").click();
  await expect.poll(async () => (await account.read()).user).toMatchObject({ city: "Kathmandu", morningTime: "08:00" });

  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Export my data").click()]);
  expect((await readFile(await download.path())).toString("latin1", 0, 2)).toBe("PK");

  await button(page, "Privacy").click();
  await expect(page.getByText("on our own servers in France")).toBeVisible();
  await expectAccessible(page);
});
