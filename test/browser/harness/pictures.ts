import type { Locator } from "@playwright/test";
import sharp from "sharp";
import { expect } from "../fixtures";
import type { Account } from "./account";

/** A photo of a bare wall. */
export const blankPhoto = async () => ({
  name: "wall.png",
  mimeType: "image/png",
  buffer: await sharp({ create: { width: 600, height: 800, channels: 3, background: "#C8C4BC" } })
    .png()
    .toBuffer(),
});

/** The files behind the pictures in that part of the page, told apart by their length. */
const picturesIn = (part: Locator) =>
  part
    .locator("img")
    .evaluateAll((images) => Promise.all(images.map(async ({ src }) => (await (await fetch(src)).blob()).size)));

/** Waits until the only picture in that part of the page is the stored one. */
export const expectOnlyPicture = async (part: Locator, account: Account, key: string) => {
  const { length } = await account.download(key);
  await expect.poll(() => picturesIn(part)).toEqual([length]);
};

/** In a browser, sharing saves the file. */
export const share = async (opener: Locator) => {
  const [download] = await Promise.all([opener.page().waitForEvent("download"), opener.click()]);
  return sharp(await download.path());
};
