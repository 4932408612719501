import type { Page } from "@playwright/test";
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
