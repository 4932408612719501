import { localDay, shiftDay } from "@penderie/core";
import sharp from "sharp";
import { button, expect, expectAccessible, openTab, test } from "./fixtures";
import { expectOnlyPicture, share } from "./harness/pictures";
import { FAILED_REQUEST } from "./harness/steps";
import { idsOf, stock } from "./harness/wardrobe";

test("the outfit of the day suits the weather, changes in one tap and is the same on another device", async ({
  page,
  secondDevice,
  account,
  openApp,
}) => {
  await stock(account, "tee", "sweater", "jeans", "trainers", "coat");
  await account.call("setSwitches", { body: { weather: "coldAndWet" } });
  for (const on of [page, secondDevice]) {
    await openApp({ on });
    await openTab(on, "Today");
    await expect(button(on, "Swap: cream sweater")).toBeVisible();
  }
  await expect(button(page, "Paris: 2° to 6°, chance of rain 70%")).toBeVisible();
  await expect(button(page, "Swap: tan coat")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Swap: cream sweater").click();
  await expect(button(secondDevice, "Swap: white T-shirt")).toBeVisible();
  await button(secondDevice, "Another idea").click();
  await expect(button(page, "Swap: cream sweater")).toBeVisible();
});

test("without a forecast, Today says so and goes by the season", async ({ page, account, openApp, consoleErrors }) => {
  consoleErrors.allow(FAILED_REQUEST);
  await stock(account, "dress", "trainers");
  await account.call("setSwitches", { body: { weather: "unavailable" } });
  await openApp();
  await openTab(page, "Today");
  await expect(button(page, "Weather unavailable")).toBeVisible();
  await expect(button(page, /^Swap: /)).toHaveCount(2);
});

test("an outfit worn three times gives the recap its favourite, on a card with no photo of the user", async ({
  page,
  account,
  openApp,
}) => {
  const [[dress, trainers]] = await Promise.all([stock(account, "dress", "trainers"), account.setBodyPhoto()]);
  await account.tryOn(await account.startTryOn(await account.saveOutfit(idsOf([dress, trainers]))));
  await openApp();
  await openTab(page, "Looks");
  await button(page, "Recap").click();
  await expect(page.getByText("Mark outfits you wear")).toBeVisible();

  await button(page, "See today’s outfit").click();
  for (let wears = 0; wears < 4; wears++) await button(page, "I’m wearing it").click();
  await button(page, "Undo").click();
  await openTab(page, "Looks");
  await button(page, "Recap").click();

  const card = page.getByRole("article", { name: "Recap" });
  await expect(card).toContainText(/Worn 3 times.*Favourite itemGreen dressFavourite colourGreen/);
  await expectOnlyPicture(card, account, dress.stickerKey!);
  await expectAccessible(page);

  // What is shared is that card, fit for a story, and nothing besides.
  const captured = await share(button(page, "Share"));
  expect(await captured.metadata()).toMatchObject({ width: 1080, height: 1920 });
  const [shared, shown] = await Promise.all(
    [captured, sharp(await card.screenshot())].map((picture) =>
      picture.resize(9, 16, { fit: "fill" }).removeAlpha().raw().toBuffer(),
    ),
  );
  expect(Math.max(...shared.map((value, index) => Math.abs(value - shown[index])))).toBeLessThan(24);
});

test("a wear can be moved to an earlier day and removed", async ({ page, account, openApp }) => {
  await stock(account, "dress", "trainers");
  const lastOfLastMonth = shiftDay(`${localDay(Date.now(), "Europe/Paris").slice(0, 8)}01`, -1);
  const outfit = button(page, "Green dress, white trainers");
  await openApp();
  await openTab(page, "Today");
  await button(page, "I’m wearing it").click();
  await openTab(page, "Looks");
  await openTab(page, "Worn, 1");
  await expectAccessible(page);

  await outfit.click();
  await expectAccessible(page);
  await button(page, "Move to another day").click();
  const calendar = page.getByRole("dialog", { name: "Move to another day" });
  await button(calendar, "Previous month").click();
  await calendar.getByRole("radio").last().click();
  await expect.poll(async () => (await account.read()).wearLogs).toMatchObject([{ date: lastOfLastMonth }]);

  await outfit.click();
  await button(page, "Remove").click();
  await expect(page.getByRole("tab", { name: "Worn, 0" })).toBeVisible();
});
