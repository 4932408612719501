import sharp from "sharp";
import { button, choosePhotos, expect, openTab, sample, test } from "./fixtures";
import { addFromLibrary, changeFact, FAILED_REQUEST, signIn } from "./harness/steps";

test.beforeEach(({ consoleErrors }) => consoleErrors.allow(FAILED_REQUEST));

test("offline, a new garment is queued, and it is processed on reconnecting", async ({ page, account, openApp }) => {
  await openApp();
  await expect(page.getByText("Add your first piece")).toBeVisible();
  await page.context().setOffline(true);
  await choosePhotos(button(page, "Take a photo"), sample("white-t-shirt"));
  await expect(button(page, "Waiting for connection")).toBeVisible();
  expect((await account.read()).garments).toEqual([]);

  await page.context().setOffline(false);
  await expect(button(page, /T-shirt/)).toBeVisible();
  expect(await account.read()).toMatchObject({ garments: [{ status: "ready" }], quota: { addsUsed: 1 } });
});

test("after a cold start with no server, the wardrobe opens with its pictures", async ({ page, account, openApp }) => {
  await account.addSamples("white-t-shirt");
  await openApp();
  const picture = button(page, /T-shirt/).locator("img");
  await expect(picture).toBeVisible();

  await page.route(
    ({ port }) => port === new URL(account.url).port,
    (route) => route.abort(),
  );
  await page.reload();
  await expect.poll(() => picture.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
  await openTab(page, "Fitting room");
  await button(page, /^Generate/).click();
  await expect(page.getByText("Needs connection")).toBeVisible();
});

test("two devices edit one garment: each sees the other, and the later edit wins", async ({
  page,
  secondDevice,
  account,
  openApp,
}) => {
  await account.addSamples("white-t-shirt");
  for (const device of [page, secondDevice]) {
    await openApp({ on: device });
    await button(device, /T-shirt/).click();
  }
  await changeFact(page, "Style", "Elegant");
  await expect(button(secondDevice, "Style, Elegant")).toBeVisible();

  await page.context().setOffline(true);
  await changeFact(page, "Colour", "Red");
  await changeFact(secondDevice, "Colour", "Teal");
  await page.context().setOffline(false);

  await expect(button(page, "Colour, Teal")).toBeVisible();
  await expect(button(secondDevice, "Colour, Teal")).toBeVisible();
  expect((await account.read()).garments).toMatchObject([{ style: "elegant", colour: "teal" }]);
});

test("a session that ends with a full queue loses nothing", async ({ page, account, openApp }) => {
  const [shirt] = await account.addSamples("white-t-shirt");
  await openApp();
  await button(page, /T-shirt/).click();
  await page.context().setOffline(true);
  await changeFact(page, "Colour", "Red");
  await button(page, "Back").click();
  await addFromLibrary(page, ["blue-jeans", "white-trainers"].map(sample));
  await expect(button(page, "Waiting for connection")).toHaveCount(2);

  await account.call("signOut");
  await page.context().setOffline(false);
  await expect(page.getByText("Please sign in again.")).toBeVisible();
  await page.reload();
  await expect(page.getByLabel("E-mail address")).toHaveValue(account.email);
  await signIn(page, account);

  await expect(page.getByRole("tab", { name: /^(Top|Bottom|Shoes), 1$/ })).toHaveCount(3);
  await account.signIn(account.email);
  expect((await account.read()).quota.addsUsed).toBe(3);
  expect((await account.garment(shirt)).colour).toBe("red");
});

test("a 12-megapixel photo is shrunk before it is sent", async ({ page, openApp }) => {
  const buffer = await sharp(sample("white-t-shirt")).resize(3000, 4000).jpeg().toBuffer();
  await page.addInitScript(() => {
    const { append } = FormData.prototype;
    FormData.prototype.append = function (name, file) {
      window.sentSize = createImageBitmap(file).then(({ width, height }) => [width, height]);
      append.call(this, name, file);
    };
  });
  await openApp();
  await choosePhotos(button(page, "Take a photo"), { name: "large.jpg", mimeType: "image/jpeg", buffer });

  await expect(button(page, /T-shirt/)).toBeVisible();
  expect(await page.evaluate("sentSize")).toEqual([2449, 3265]);
});
