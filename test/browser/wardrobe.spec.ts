import sharp from "sharp";
import { button, choosePhotos, expect, expectAccessible, openTab, sample, test } from "./fixtures";
import { blankPhoto } from "./harness/pictures";
import { changeFact, FAILED_REQUEST } from "./harness/steps";
import { swipe } from "./harness/touch";
import { stock } from "./harness/wardrobe";

const PIECE_NAME = /T-shirt|jeans|dress/;

test("pieces are found by tab, tag, colour and search, and deleting several can be undone", async ({
  page,
  account,
  openApp,
}) => {
  await stock(account, "tee", "jeans", "dress");
  await openApp();
  const expectTiles = (names: string[]) =>
    expect
      .poll(() => button(page, PIECE_NAME).evaluateAll((tiles) => tiles.map(({ ariaLabel }) => ariaLabel)))
      .toEqual(names);

  await openTab(page, "Bottom, 1");
  await expectTiles(["Blue jeans"]);
  await openTab(page, "All, 3");
  await page.getByRole("checkbox", { name: "summer" }).click();
  await expectTiles(["Green dress", "White T-shirt"]);
  await expectAccessible(page);

  await button(page, "Filter").click();
  await page.getByRole("checkbox", { name: "Green" }).click();
  await expectAccessible(page);
  await button(page, "Show 1 piece").click();
  await expectTiles(["Green dress"]);

  await button(page, "Search").click();
  await page.getByRole("textbox").fill("JEANS");
  await button(page, "Show everything").click();
  await page.getByRole("textbox").fill("white tshirt");
  await expectTiles(["White T-shirt"]);
  await button(page, "Back").click();

  await button(page, "Blue jeans").hover();
  await page.mouse.down();
  await expect(page.getByText("1 selected")).toBeVisible();
  await page.mouse.up();
  await page.getByRole("checkbox", { name: "Green dress" }).click();
  await button(page, "Delete").click();
  await expectTiles(["White T-shirt"]);
  await button(page, "Undo").click();
  await expectTiles(["Green dress", "Blue jeans", "White T-shirt"]);
});

test("a garment's facts, tags and cutout can all be changed", async ({ page, account, openApp }) => {
  const [tee] = await stock(account, "tee");
  await openApp();
  await button(page, "White T-shirt").click();
  await expectAccessible(page);

  await changeFact(page, "Colour", "Cream");
  await changeFact(page, "Warmth", "Very warm");
  await button(page, /^Category/).click();
  await page.getByRole("radio", { name: "Outer" }).click();
  await page.getByRole("radio", { name: "Cardigan" }).click();
  await expectAccessible(page);
  await button(page, "Done").click();
  await button(page, "Add tag").click();
  await page.getByRole("checkbox", { name: "summer" }).click();
  await page.getByLabel("New tag").fill("wool, <b>gift</b>");
  await expectAccessible(page);
  await button(page, "Done").click();
  await expect
    .poll(() => account.garment(tee))
    .toMatchObject({ category: "outer", kind: "cardigan", colour: "cream", warmth: 5, tags: ["wool", "<b>gift</b>"] });

  await button(page, "Touch up").click();
  await button(page, "Rotate").click();
  await button(page, "Rotate").click();
  await button(page, "Undo").click();
  await swipe(page.getByRole("img", { name: "Your picture" }));
  await expectAccessible(page);
  await button(page, "Back").click();
  await button(page.getByRole("dialog", { name: "Discard your changes?" }), "Cancel").click();
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Cream cardigan" })).toBeVisible();

  // The stroke ran sideways through the middle of the turned piece.
  const touched = await account.garment(tee);
  expect(touched.quarterTurns).toBe((tee.quarterTurns + 1) % 4);
  const sticker = sharp(await account.download(touched.stickerKey!));
  const alpha = await sticker.resize(100, 100, { fit: "fill" }).extractChannel("alpha").raw().toBuffer();
  const isCloth = (x: number, y: number) => alpha[y * 100 + x] > 127;
  expect([isCloth(40, 50), isCloth(60, 50), isCloth(50, 38), isCloth(50, 62)]).toEqual([false, false, true, true]);
});

test("a photo without clothes and a repeated one hold up nothing, and the first can be kept uncropped", async ({
  page,
  openApp,
  consoleErrors,
}) => {
  consoleErrors.allow(FAILED_REQUEST);
  const jeans = { name: "jeans.jpg", mimeType: "image/jpeg", buffer: await sharp(sample("blue-jeans")).toBuffer() };
  await openApp();
  await expectAccessible(page);
  await choosePhotos(button(page, "Choose from library"), [await blankPhoto(), jeans, jeans]);
  await expect(page.getByRole("tab", { name: "Bottom, 1" })).toBeVisible();
  await expect(page.getByText("1 photo was already in your wardrobe.")).toBeVisible();

  await button(page, "Cutout failed").click();
  await expect(page.getByText("We found no clothes in this picture.")).toBeVisible();
  await expect(button(page, "Retry")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Use uncropped").click();
  await expect(page.getByRole("tab", { name: "All, 2" })).toBeVisible();
});
