import { button, choosePhotos, expect, expectAccessible, MANNEQUIN, sample, test } from "./fixtures";
import { blankPhoto } from "./harness/pictures";
import { askForCode, FAILED_REQUEST, recordPosts, typeCode } from "./harness/steps";

const NOT_SET_UP = { onboarded: false, city: null, lat: null, lon: null };

test("a returning user is told of each slip, pastes the code and skips the setup", async ({
  page,
  account,
  openApp,
  consoleErrors,
}) => {
  consoleErrors.allow(FAILED_REQUEST);
  await openApp({ signedOut: true });
  await page.getByLabel("E-mail address").fill("ada@example");
  await button(page, "Send me a code").click();
  await expect(page.getByRole("alert")).toHaveText("Enter an address like name@example.com.");
  await expectAccessible(page);

  const code = await askForCode(page, account, ` ${account.email.toUpperCase()} `);
  await typeCode(page, code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("wrong or has expired");
  await expectAccessible(page);

  await typeCode(page, ` ${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText("Add your first piece")).toBeVisible();
});

test("a phone number signs in as people write it", async ({ page, account, openApp }) => {
  await openApp({ signedOut: true });
  await button(page, "Use my phone number").click();
  await page.getByLabel("Phone number").fill("+33 (0)6 39 98 12 34");
  await button(page, "Send me a code").click();
  await expect(page.getByText("+33639981234")).toBeVisible();
  const [sms] = await account.call("readInbox", { query: { to: "+33639981234" } });
  await typeCode(page, sms.text.replace(/\D/g, ""));
  await expect(page.getByText("May we work on your photos?")).toBeVisible();
  await expectAccessible(page);
});

test("the setup goes on without a location, resumes after a restart and explains a refused photo", async ({
  page,
  account,
  openApp,
  consoleErrors,
}) => {
  consoleErrors.allow(FAILED_REQUEST);
  await account.change(NOT_SET_UP);
  await page.context().grantPermissions([]);
  await openApp();
  await button(page, "Use my location").click();
  await expect(page.getByText("Type your city instead.")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Search for a city").fill("東京");
  await button(page, /, Japan$/)
    .first()
    .click();
  await expect(page.getByText("Add a photo of yourself")).toBeVisible();

  await page.reload();
  await expect(page.getByText("Show yourself from head to toe")).toBeVisible();
  await choosePhotos(button(page, "Choose from library"), await blankPhoto());
  await expect(page.getByText("We found nobody in this photo.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Not now").click();
  await expect(page.getByText("When do you get dressed?")).toBeVisible();
  await expectAccessible(page);
});

test("without consent the app opens, and photos wait on the device until the banner is answered", async ({
  page,
  account,
  openApp,
}) => {
  const posts = recordPosts(page);
  await account.change({ ...NOT_SET_UP, aiConsent: false });
  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation({ latitude: 45.7485, longitude: 4.8467 });
  await openApp();
  await button(page.getByRole("dialog"), "Not now").click();
  await button(page, "Use my location").click();
  await choosePhotos(button(page, "Choose from library"), MANNEQUIN);
  await expect(page.getByText("It stays on this device until you agree.")).toBeVisible();
  await button(page, "Continue").click();
  await button(page, "Open my wardrobe").click();

  await choosePhotos(button(page, "Choose from library"), sample("white-t-shirt"));
  await button(page, "Not now").click();
  await expect(button(page, "Needs your consent")).toBeVisible();
  expect(posts).toEqual([]);

  await button(page, "Review").click();
  await button(page, "Agree").click();
  await expect(button(page, /T-shirt/)).toBeVisible();
  expect((await account.read()).user).toMatchObject({ city: "Lyon", bodyPhotoKey: expect.any(String) });
});

test("the dev panel signs in to a new account", async ({ page, openApp }) => {
  await openApp({ signedOut: true, withPanel: true });
  await button(page, "Dev panel").click();
  await button(page, "New account").click();
  await expect(page.getByText("May we work on your photos?")).toBeVisible();
});
