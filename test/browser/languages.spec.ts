import arabic from "@penderie/core/locales/ar.json" with { type: "json" };
import german from "@penderie/core/locales/de.json" with { type: "json" };
import { button, expect, expectAccessible, openTab, test } from "./fixtures";
import { row } from "./harness/rows";
import { swipe } from "./harness/touch";
import { stock } from "./harness/wardrobe";

test.describe("on a device set to Austrian German", () => {
  test.use({ locale: "de-AT" });

  test("every tab is in German", async ({ page, account, openApp }) => {
    await stock(account, "dress", "trainers");
    await openApp();
    await expect(button(page, /^Kleid\b/)).toBeVisible();
    await expect(page.getByRole("tab", { name: "Heute" })).toBeVisible();

    for (const tab of ["Today", "FittingRoom", "Looks", "Settings"] as const) {
      await openTab(page, german.tabs[tab]);
      await expect(page.getByRole("heading", { name: german.tabs[tab], exact: true })).toBeVisible();
    }
    await expect(page.locator("#root")).not.toContainText(/\b(the|your?|and|Wardrobe|Generate)\b/);
  });
});

test.describe("on a device set to Arabic", () => {
  test.use({ locale: "ar-EG" });

  test("the layout is mirrored", async ({ page, openApp }) => {
    const leftOf = async (name: string) => (await page.getByRole("tab", { name }).boundingBox())!.x;
    await openApp();
    expect(await leftOf(arabic.tabs.Today)).toBeGreaterThan(await leftOf(arabic.tabs.Settings));
    await expectAccessible(page);
  });

  test("a row of the fitting room runs from right to left", async ({ page, account, openApp }) => {
    await stock(account, "tee", "sweater");
    await openApp();
    await openTab(page, arabic.tabs.FittingRoom);
    const tops = row(page, arabic.categories.top);

    await tops.tap({ position: { x: 60, y: 70 } });
    await expect(tops).toHaveAttribute("aria-valuenow", "2");
    await swipe(tops);
    await expect(tops).toHaveAttribute("aria-valuenow", "1");
  });
});
