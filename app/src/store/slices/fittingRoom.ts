import { CATEGORIES, LIMITS, type Category, type Garment, type Outfit } from "@penderie/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { toggled } from "../../utils/toggled";
import { accountCleared } from "../actions";

type Piece = Pick<Garment, "id" | "category">;

type FittingRoom = {
  /** An empty list is a row set to "none"; a row that is absent has not been touched. */
  choices: Partial<Record<Category, string[]>>;
  /** Null until the user or the dice has chosen between a dress and separates. */
  isDress: boolean | null;
  lockedRows: Category[];
  origin: Outfit["origin"];
};

const initialState: FittingRoom = { choices: {}, isDress: null, lockedRows: [], origin: "manual" };

/** What an outfit has room for beside head, outer, top, bottom and shoes. */
const MAX_ACCESSORIES = LIMITS.garmentsPerOutfit - 5;

const without = (ids: string[] = [], id: string) => ids.filter((other) => other !== id);

export const fittingRoomSlice = createSlice({
  name: "fittingRoom",
  initialState,
  reducers: {
    /** Replaces what is in the piece's row. An accessory joins the others instead. */
    pieceChosen: (state, { payload: { id, category } }: PayloadAction<Piece>) => {
      const kept = category === "accessory" ? without(state.choices.accessory, id) : [];
      state.choices[category] = [...kept, id].slice(-MAX_ACCESSORIES);
      if (["top", "bottom", "dress"].includes(category)) state.isDress = category === "dress";
      state.origin = "manual";
    },
    pieceRemoved: (state, { payload: { id, category } }: PayloadAction<Piece>) => {
      state.choices[category] = category === "accessory" ? without(state.choices.accessory, id) : [];
      state.origin = "manual";
    },
    dressSwitched: (state, { payload: isDress }: PayloadAction<boolean>) => {
      state.isDress = isDress;
      state.origin = "manual";
    },
    lockToggled: (state, { payload: row }: PayloadAction<Category>) => {
      state.lockedRows = toggled(state.lockedRows, row);
    },
    outfitLoaded: (
      state,
      { payload: { pieces, origin } }: PayloadAction<{ pieces: Piece[]; origin: Outfit["origin"] }>,
    ) => {
      for (const row of CATEGORIES) {
        state.choices[row] = pieces
          .filter(({ category }) => category === row)
          .map(({ id }) => id)
          .slice(-MAX_ACCESSORIES);
      }
      state.isDress = pieces.some(({ category }) => category === "dress");
      // The hidden rows start afresh, so that the dress switch never reveals an empty one.
      state.choices = {
        ...state.choices,
        ...(state.isDress ? { top: undefined, bottom: undefined } : { dress: undefined }),
      };
      state.origin = origin;
    },
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { pieceChosen, pieceRemoved, dressSwitched, lockToggled, outfitLoaded } = fittingRoomSlice.actions;
