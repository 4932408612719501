import { button, choosePhotos, expect, expectAccessible, MANNEQUIN, openTab, sample, test } from "./fixtures";
import { expectOnlyPicture } from "./harness/pictures";
import { addFromLibrary, signIn } from "./harness/steps";
import { swipe } from "./harness/touch";

test("a new user goes from signing in to a first look, which the offer then shows", async ({
  page,
  account,
  openApp,
}) => {
  const email = `first-${account.email}`;
  const sheet = page.getByRole("dialog");

  await test.step("sign in and agree", async () => {
    await openApp({ signedOut: true });
    await signIn(page, account, email);
    await button(sheet, "Agree").click();
    await account.signIn(email);
  });

  await test.step("set a city, a body photo and a morning time", async () => {
    await expect(sheet).toBeHidden();
    await page.getByLabel("Search for a city").fill("munchen");
    await button(page, /, Germany$/)
      .first()
      .click();
    await choosePhotos(button(page, "Take a photo"), MANNEQUIN);
    await expect(page.getByText("This photo is ready for try-ons.")).toBeVisible();
    await button(page, "Continue").click();
    await button(page, "Minutes, Earlier").click();
    await button(page, "Open my wardrobe").click();
    await expect
      .poll(async () => (await account.read()).user)
      .toMatchObject({ timeZone: "Europe/Berlin", morningTime: "06:55" });
  });

  await test.step("a photo of a T-shirt becomes a sticker under Top within 30 s, for one addition", async () => {
    await expect(page.getByText("Add your first piece")).toBeVisible();
    await choosePhotos(button(page, "Take a photo"), sample("white-t-shirt"));
    await page.getByRole("tab", { name: "Top, 1" }).click({ timeout: 30_000 });
    await expect(button(page, /T-shirt/).locator("img")).toBeVisible();
    expect((await account.read()).quota.addsUsed).toBe(1);
  });

  await test.step("add more, swipe a coat on and generate", async () => {
    await addFromLibrary(page, ["blue-jeans", "white-trainers", "camel-coat"].map(sample));
    await expect(page.getByRole("tab", { name: "Outer, 1" })).toBeVisible();
    await openTab(page, "Fitting room");
    const outer = page.getByRole("slider", { name: "Outer" });
    await swipe(outer);
    await expect(outer).toHaveAttribute("aria-valuenow", "1");
    await button(page, "Generate, 5 left").click();
  });

  await test.step("the offer shows that look, once", async () => {
    await expect(sheet.getByText("That’s your first look")).toBeVisible({ timeout: 90_000 });
    await expect(sheet.getByText("4 free try-ons left")).toBeVisible();
    const { tryOns } = await account.read();
    expect(tryOns).toMatchObject([{ status: "done", garmentIds: { length: 4 } }]);

    await expectOnlyPicture(sheet, account, tryOns[0].imageKey!);
    await expectAccessible(page);

    await button(sheet, "Not now").click();
    await expect(page.getByRole("img", { name: "Your look" })).toBeVisible();
    await expect.poll(async () => (await account.read()).user.firstOfferSeen).toBe(true);
  });
});
