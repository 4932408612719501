import type { Page } from "@playwright/test";

export const appAddress = (appUrl: string, serverUrl: string, withPanel = false) =>
  `${appUrl}/?port=${new URL(serverUrl).port}${withPanel ? "" : "&panel=off"}`;

/** Hands the page a session for its first load only, so that signing out survives a reload. */
export const signInOnce = (page: Page, token: string) =>
  page.addInitScript(`if (localStorage.length === 0) localStorage.setItem("session-token", ${JSON.stringify(token)});`);
