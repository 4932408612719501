import { button, expect, expectAccessible, openTab, test } from "./fixtures";
import { expectOnlyPicture, share } from "./harness/pictures";
import { expectRows } from "./harness/rows";
import { swipe } from "./harness/touch";
import { idsOf, stock } from "./harness/wardrobe";

test("a look is fixed once and refined for free, shared, sent to the fitting room and deleted", async ({
  page,
  account,
  openApp,
}) => {
  const [[, ...worn]] = await Promise.all([stock(account, "trainers", "tee", "jeans"), account.setBodyPhoto()]);
  const first = await account.tryOn(await account.startTryOn(await account.saveOutfit(idsOf(worn))));
  const { quota } = await account.read();
  const tile = button(page, /White T-shirt, blue jeans$/);
  const picture = page.getByRole("img", { name: "Your look" });
  await openApp();
  await openTab(page, "Looks");
  await expectAccessible(page);
  await tile.click();
  await expectOnlyPicture(picture, account, first.imageKey!);

  await test.step("Fix makes a new picture, costs nothing and is then disabled", async () => {
    await button(page, "Fix").click();
    await expectAccessible(page);
    await button(page, "Looser").click();
    await expect(page.getByRole("switch", { name: "Before the fix" })).toBeVisible({ timeout: 90_000 });

    const fixed = await account.tryOn(first);
    expect((await account.download(fixed.imageKey!)).equals(await account.download(first.imageKey!))).toBe(false);
    await expectOnlyPicture(picture, account, fixed.imageKey!);
    await expect(button(page, "Fix")).toBeDisabled();
    expect((await account.read()).quota).toEqual(quota);
  });

  await test.step("the earlier picture is one swipe away", async () => {
    await swipe(picture);
    await expectOnlyPicture(picture, account, first.imageKey!);
    await swipe(picture);
  });

  await test.step("Refine can be compared, and is what gets shared", async () => {
    const standard = await (await share(button(page, "Share"))).metadata();
    await button(page, "Refine").click();
    await expect(page.getByRole("slider", { name: "Compare" })).toBeVisible({ timeout: 90_000 });
    await expectAccessible(page);
    expect((await (await share(button(page, "Share"))).metadata()).height).toBeGreaterThan(standard.height);
    expect((await account.read()).quota).toEqual(quota);
  });

  await button(page, "To fitting room").click();
  await expectRows(page, { Top: "White T-shirt", Bottom: "Blue jeans", Shoes: "None" });
  await button(page, "Latest try-on").click();
  await button(page, "Delete").click();
  await openTab(page, "Looks");
  await expect(page.getByText("No looks yet")).toBeVisible();
});

test("a try-on shows its progress, and leaving it loses nothing", async ({ page, account, openApp }) => {
  await Promise.all([stock(account, "tee"), account.setBodyPhoto()]);

  // Holding back the feed's news keeps the try-on under way for as long as the test needs.
  let letNewsThrough = () => {};
  const news = new Promise<void>((resolve) => (letNewsThrough = resolve));
  await page.route(/\/sync\?/, async (route) => {
    const response = await route.fetch({ timeout: 0 });
    if ((await response.json()).tryOns.length > 0) await news;
    await route.fulfill({ response });
  });

  await openApp();
  await openTab(page, "Fitting room");
  await button(page, /^Generate/).dblclick();
  await expect(page.getByRole("progressbar", { name: "Dressing you…" })).toBeVisible();
  await expect(page.getByText("About 15 seconds.")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Back").click();
  await openTab(page, "Looks");
  await button(page, /^Dressing you/).click();
  letNewsThrough();
  await expect(page.getByRole("img", { name: "Your look" })).toBeVisible({ timeout: 90_000 });
  expect((await account.read()).tryOns).toHaveLength(1);
  await page.unrouteAll({ behavior: "ignoreErrors" });
});
