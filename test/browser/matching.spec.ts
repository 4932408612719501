import { button, choosePhotos, expect, expectAccessible, openTab, sample, test } from "./fixtures";
import { blankPhoto } from "./harness/pictures";
import { expectRows } from "./harness/rows";
import { FAILED_REQUEST, recordPosts } from "./harness/steps";
import { idsOf, stock } from "./harness/wardrobe";

test("sharing in the picture of a garment already owned gives Duplicate, and shows which", async ({
  page,
  account,
  openApp,
}) => {
  await stock(account, "tee", "coat");
  await openApp({ withPanel: true });
  await expect(button(page, "Tan coat")).toBeVisible();
  await button(page, "Dev panel").click();
  await choosePhotos(button(page, "Share an image in"), sample("camel-coat"));

  await expect(page.getByRole("heading", { name: "Duplicate" })).toBeVisible();
  await expect(button(page, "Tan coat")).toHaveText(/Tan coat/);
  await expectAccessible(page);
});

test("a new top that goes with two outfits fits, and can be added", async ({ page, account, openApp }) => {
  const [coat, ...basics] = await stock(account, "coat", "tee", "jeans", "trainers");
  for (const pieces of [basics, [coat, ...basics]]) await account.saveOutfit(idsOf(pieces));
  await openApp();
  await button(page, "Add clothes").click();
  await expectAccessible(page);
  await button(page, "Before you buy").click();
  await choosePhotos(button(page, "Choose from library"), sample("navy-striped-top"));

  await expect(page.getByRole("status")).toContainText("FitsGoes with 2 of your outfits");
  await expect(page.getByRole("img", { name: /blue jeans, white trainers$/ })).toHaveCount(2);
  await expect(page.getByRole("img").first().locator("img")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Add to wardrobe").click();
  await expect(page.getByRole("tab", { name: "Top, 2" })).toBeVisible();
});

test("a look is recreated from what is owned, with the rest named as missing", async ({ page, account, openApp }) => {
  const [[jeans, sweater]] = await Promise.all([stock(account, "jeans", "sweater"), account.setBodyPhoto()]);
  const look = await account.tryOn(await account.startTryOn(await account.saveOutfit(idsOf([jeans, sweater]))));
  const now = new Date().toISOString();
  await account.call("sendEdits", { body: { garments: [{ id: sweater.id, updatedAt: now, deletedAt: now }] } });
  await openApp();
  await openTab(page, "Fitting room");
  await button(page, "Recreate a look").click();
  await choosePhotos(button(page, "Choose from library"), {
    name: "look.jpg",
    mimeType: "image/jpeg",
    buffer: await account.download(look.imageKey!),
  });

  await expect(button(page, "Blue jeans")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Missing" })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Open in fitting room").click();
  await expectRows(page, { Bottom: "Blue jeans" });
});

test("no consent, no connection and no clothes each say so, and the check carries on by itself", async ({
  page,
  context,
  account,
  openApp,
  consoleErrors,
}) => {
  consoleErrors.allow(FAILED_REQUEST);
  await stock(account, "tee");
  await account.change({ aiConsent: false });
  const posts = recordPosts(page);
  await openApp();
  await button(page, "Add clothes").click();
  await button(page, "Before you buy").click();
  await choosePhotos(button(page, "Choose from library"), await blankPhoto());

  await button(page, "Review consent").click();
  expect(posts).not.toContain("/media");
  await context.setOffline(true);
  await button(page, "Agree").click();
  await expect(page.getByRole("heading", { name: "Needs connection" })).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByRole("heading", { name: "No clothes found" })).toBeVisible();
  await expectAccessible(page);
});
