import { button, choosePhotos, expect, openTab, sample, test } from "./fixtures";
import { recordPosts } from "./harness/steps";

test("with the trial's five try-ons used, Generate shows the offer and makes no try-on", async ({
  page,
  account,
  openApp,
}) => {
  const [[shirt]] = await Promise.all([account.addSamples("white-t-shirt"), account.setBodyPhoto()]);
  const outfitId = await account.saveOutfit([shirt.id]);
  for (let used = 0; used < 5; used++) await account.tryOn(await account.startTryOn(outfitId));

  const posts = recordPosts(page);
  await openApp();
  await openTab(page, "Fitting room");
  await button(page, "Generate, 0 left").click();
  await expect(page.getByText("You’re out of try-ons")).toBeVisible();

  await button(page, "One try-on for €0.99").click();
  await expect(button(page, "Generate, 1 left")).toBeVisible();
  expect(posts).not.toContain("/tryons");
  expect((await account.read()).tryOns).toHaveLength(5);
});

test("a cancelled or failed purchase changes nothing, and a plan keeps the free try-ons", async ({
  page,
  account,
  openApp,
}) => {
  const { quota } = await account.read();
  await openApp();
  await openTab(page, "Settings");
  await button(page, "See plans").click();
  await page.getByRole("radio", { name: /^Mini/ }).click();

  for (const [nextPurchase, toast] of [
    ["cancelled", "Purchase cancelled."],
    ["failed", "didn’t go through."],
  ] as const) {
    await account.call("setSwitches", { body: { nextPurchase } });
    await button(page, "Continue with Mini").click();
    await expect(page.getByText(toast)).toBeVisible();
    expect((await account.read()).quota).toEqual(quota);
  }

  await button(page, "Continue with Mini").click();
  await expect(page.getByText("Welcome to Mini.")).toBeVisible();
  await expect(page.getByText("Extra try-ons").locator("..")).toHaveText("Extra try-ons5");
});

test("a photo beyond the quota waits on the device, and becomes a sticker with a plan", async ({
  page,
  account,
  openApp,
}) => {
  await account.call("endPeriod", { body: {} });
  await openApp();
  await choosePhotos(button(page, "Choose from library"), sample("white-t-shirt"));
  await expect(page.getByText("You’re out of additions")).toBeVisible();
  await button(page, "Continue with Premium").click();
  await expect(button(page, /T-shirt/)).toBeVisible();
});
