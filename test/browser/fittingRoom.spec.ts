import type { Page } from "@playwright/test";
import { button, expect, expectAccessible, openTab, test } from "./fixtures";
import { expectRows, row } from "./harness/rows";
import { swipe } from "./harness/touch";
import { idsOf, stock } from "./harness/wardrobe";

const toggle = (page: Page, name: string) => page.getByRole("switch", { name, exact: true }).click();

test("swipes and taps put an outfit together, which is saved and later marked incomplete", async ({
  page,
  account,
  openApp,
}) => {
  const [tee, , jeans, trainers, coat] = await stock(account, "tee", "sweater", "jeans", "trainers", "coat", "dress");
  await page.setViewportSize({ width: 360, height: 740 });
  await openApp();
  await openTab(page, "Fitting room");
  await expectRows(page, { Outer: "None", Top: "Cream sweater", Bottom: "Blue jeans", Shoes: "White trainers" });
  for (const part of [row(page, "Outer"), row(page, "Shoes"), button(page, "Generate, 5 left")])
    await expect(part).toBeInViewport({ ratio: 1 });

  await swipe(row(page, "Top"));
  await row(page, "Outer").tap({ position: { x: 270, y: 56 } });
  await expectRows(page, { Outer: "Tan coat", Top: "White T-shirt", Bottom: "Blue jeans", Shoes: "White trainers" });
  await expectAccessible(page);

  await row(page, "Top").tap();
  await expect(page.getByRole("dialog").getByRole("checkbox")).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole("checkbox", { name: "White T-shirt", checked: true }).click();

  await toggle(page, "Dress");
  await expectRows(page, { Outer: "Tan coat", Dress: "Green dress", Shoes: "White trainers" });
  await toggle(page, "Dress");
  await button(page, "Save outfit").click();
  await expect
    .poll(async () => (await account.read()).outfits.filter(({ saved }) => saved))
    .toMatchObject([{ garmentIds: idsOf([coat, tee, jeans, trainers]) }]);

  await openTab(page, "Wardrobe");
  await button(page, "Blue jeans").click();
  await expect(page.getByText("In 1 outfit")).toBeVisible();
  await button(page, "Delete").click();
  await openTab(page, "Looks");
  await openTab(page, "Outfits, 1");
  await button(page, /Incomplete$/).click();
  await expectAccessible(page);
});

test("at 6 °C with rain likely the dice adds an outer layer, and keeps a locked row", async ({
  page,
  account,
  openApp,
}) => {
  await stock(account, "sweater", "tee", "jeans", "trainers", "coat");
  await account.call("setSwitches", { body: { weather: "coldAndWet" } });
  await openApp();
  await openTab(page, "Fitting room");

  await toggle(page, "Lock: Top");
  await button(page, "Roll the dice").click();
  await expectRows(page, { Outer: "Tan coat", Top: "White T-shirt", Bottom: "Blue jeans", Shoes: "White trainers" });
  await expect(page.getByText("Cold, with rain likely.")).toBeVisible();

  await toggle(page, "Lock: Top");
  await swipe(row(page, "Outer"));
  await expect(row(page, "Outer")).toHaveAttribute("aria-valuetext", "None");
  await button(page, "Roll the dice").click();
  await expectRows(page, { Outer: "Tan coat", Top: "Cream sweater", Bottom: "Blue jeans", Shoes: "White trainers" });
});

test("an empty fitting room points to the Wardrobe, and with only shoes the dice names what is missing", async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await openTab(page, "Fitting room");
  await expect(button(page, "Go to Wardrobe")).toBeVisible();

  await stock(account, "trainers");
  await button(page, "Roll the dice").click();
  await expect(page.getByRole("status")).toContainText("An outfit needs a top and a bottom");
});

test("on a tablet the wardrobe stands beside the rows, and a tap puts a piece on", async ({
  page,
  account,
  openApp,
}) => {
  await stock(account, "tee", "coat");
  await page.setViewportSize({ width: 1194, height: 834 });
  await openApp();
  await openTab(page, "Fitting room");

  const coat = page.getByRole("checkbox", { name: "Tan coat" });
  await coat.click();
  await expectRows(page, { Outer: "Tan coat", Top: "White T-shirt" });
  expect((await coat.boundingBox())!.x).toBeLessThan((await row(page, "Outer").boundingBox())!.x);
  await expectAccessible(page);
});
