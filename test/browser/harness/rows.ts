import type { Page } from "@playwright/test";
import { expect } from "../fixtures";

export const row = (page: Page, name: string) => page.getByRole("slider", { name });

/** Waits until the fitting room has exactly these rows, holding these pieces. */
export const expectRows = (page: Page, pieces: Record<string, string>) =>
  expect
    .poll(() =>
      page
        .getByRole("slider")
        .evaluateAll((rows) =>
          Object.fromEntries(rows.map(({ ariaLabel, ariaValueText }) => [ariaLabel, ariaValueText])),
        ),
    )
    .toEqual(pieces);
