import { rollOutfit, type Climate, type Garment, type Roll } from "@penderie/core";
import { selectShownRows, selectWornPieces } from "../selectors/fittingRoom";
import { selectReadyGarments } from "../selectors/records";
import { outfitLoaded, pieceChosen, pieceRemoved } from "../slices/fittingRoom";
import type { AppThunk } from "../types";

export const togglePiece =
  (piece: Garment): AppThunk =>
  (dispatch, getState) => {
    const isWorn = selectWornPieces(getState()).some(({ id }) => id === piece.id);
    dispatch(isWorn ? pieceRemoved(piece) : pieceChosen(piece));
  };

/** Fills the rows that are not locked, and returns how it went. */
export const rollDice =
  (climate: Climate): AppThunk<Roll> =>
  (dispatch, getState, { newId }) => {
    const garments = selectReadyGarments(getState());
    const lockedRows = selectShownRows(getState()).filter(({ isLocked }) => isLocked);
    const roll = rollOutfit({
      garments,
      climate,
      seed: newId(),
      locked: Object.fromEntries(lockedRows.map(({ category, worn }) => [category, worn])),
      avoid: [selectWornPieces(getState()).map(({ id }) => id)],
    });
    if (roll.isPossible)
      dispatch(outfitLoaded({ pieces: garments.filter(({ id }) => roll.garmentIds.includes(id)), origin: "dice" }));
    return roll;
  };
