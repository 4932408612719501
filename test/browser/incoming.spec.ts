import { button, choosePhotos, expect, sample, test } from "./fixtures";
import { signIn } from "./harness/steps";

test("an image shared in while signed out is checked after signing in", async ({ page, account, openApp }) => {
  await openApp({ signedOut: true, withPanel: true });
  await button(page, "Dev panel").click();
  await choosePhotos(button(page, "Share an image in"), sample("camel-coat"));
  await signIn(page, account);
  await expect(button(page, "Add to wardrobe")).toBeVisible();
});

test("the morning push opens Today, and the trial reminder opens the plan", async ({ page, account, openApp }) => {
  await account.addSamples("green-dress", "white-trainers");
  const registered = page.waitForResponse((response) => response.url().endsWith("/push-token"));
  await openApp({ withPanel: true });
  await registered;
  await account.call("runMorningJob");

  await button(page, "Dev panel").click();
  await button(page, "Today’s outfit is ready").first().click();
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();

  await button(page, "Dev panel").click();
  await button(page, "Your free trial ends tomorrow").click();
  await expect(page.getByRole("heading", { name: "Free trial" })).toBeVisible();
});
