import type { Locator, Page } from "@playwright/test";
import { button, choosePhotos, expect } from "../fixtures";
import type { Account } from "./account";

/** Chromium logs every request that fails or is refused. */
export const FAILED_REQUEST = /Failed to load resource/;

export const askForCode = async (page: Page, account: Account, email = account.email) => {
  await page.getByLabel("E-mail address").fill(email);
  await button(page, "Send me a code").click();
  await expect(page.getByText("Enter your code")).toBeVisible();
  const [mail] = await account.call("readInbox", { query: { to: email.trim().toLowerCase() } });
  return mail.text.replace(/\D/g, "");
};

export const typeCode = (page: Page, code: string) => page.getByLabel("Code", { exact: true }).fill(code);

export const signIn = async (page: Page, account: Account, email?: string) =>
  typeCode(page, await askForCode(page, account, email));

export const addFromLibrary = async (page: Page, files: Parameters<typeof choosePhotos>[1]) => {
  await button(page, "Add clothes").click();
  await choosePhotos(button(page, "Photos"), files);
};

export const changeFact = async (page: Page, fact: string, value: string) => {
  await button(page, new RegExp(`^${fact}, `)).click();
  await page.getByRole("dialog").getByLabel(value, { exact: true }).click();
  await expect(button(page, `${fact}, ${value}`)).toBeVisible();
};

/** A growing list of the paths that the page has posted to. */
export const recordPosts = (page: Page) => {
  const paths: string[] = [];
  page.on("request", (request) => request.method() === "POST" && paths.push(new URL(request.url()).pathname));
  return paths;
};

/** Drags a finger across a row by a third of its width, which is one piece. */
export const swipe = async (row: Locator) => {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const fingerAt = (progress: number) => [{ x: x + width * (2 / 3 - progress / 3), y: y + height / 2 }];
  const devTools = await row.page().context().newCDPSession(row.page());
  await devTools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: fingerAt(0) });
  for (let step = 1; step <= 8; step++)
    await devTools.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: fingerAt(step / 8) });
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await devTools.detach();
};
