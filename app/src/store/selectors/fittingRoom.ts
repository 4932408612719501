import { CATEGORIES, type Category, type Garment } from "@penderie/core";
import { createSelector } from "@reduxjs/toolkit";
import type { RootState } from "../types";
import { selectReadyGarments } from "./records";

export type FittingRow = {
  category: Category;
  garments: Garment[];
  worn: Garment[];
  isLocked: boolean;
  /** The dress switch has put it away, so nothing in it is worn or locked. */
  isHidden: boolean;
};

const ROWS: Category[] = ["head", "outer", "dress", "top", "bottom", "shoes", "accessory"];
const OPTIONAL_ROWS: Category[] = ["head", "outer", "accessory"];

const selectRails = createSelector(
  [selectReadyGarments],
  (garments) =>
    Object.fromEntries(CATEGORIES.map((row) => [row, garments.filter(({ category }) => category === row)])) as Record<
      Category,
      Garment[]
    >,
);

export const selectIsDress = (state: RootState): boolean => {
  const { top, dress } = selectRails(state);
  return state.fittingRoom.isDress ?? (dress.length > 0 && top.length === 0);
};

/** The rows from head to toe. An essential row that is untouched, or whose piece is gone, shows its newest. */
export const selectFittingRows = createSelector(
  [selectRails, selectIsDress, (state: RootState) => state.fittingRoom],
  (rails, isDress, { choices, lockedRows }): FittingRow[] =>
    ROWS.map((category) => {
      const garments = rails[category];
      const chosen = garments.filter(({ id }) => choices[category]?.includes(id));
      const mayBeEmpty = OPTIONAL_ROWS.includes(category) || choices[category]?.length === 0;
      const shown = chosen.length > 0 || mayBeEmpty ? chosen : garments;
      return {
        category,
        garments,
        worn: category === "accessory" ? shown : shown.slice(0, 1),
        isLocked: lockedRows.includes(category),
        isHidden: (isDress ? ["top", "bottom"] : ["dress"]).includes(category),
      };
    }),
);

export const selectShownRows = createSelector([selectFittingRows], (rows) => rows.filter(({ isHidden }) => !isHidden));

export const selectWornPieces = createSelector([selectShownRows], (rows) => rows.flatMap(({ worn }) => worn));
