import { useState } from "react";
import { closeSheet, useAppDispatch, useAppSelector } from "../../store";
import type { SheetState } from "../common/Sheet";
import { OfferSheet } from "../plans/OfferSheet";
import { CameraDeniedSheet } from "./CameraDeniedSheet";
import { ConsentSheet } from "./ConsentSheet";

/** Shows the sheet that the store asks for, once the one before it has left the screen. */
export const AccountSheets = () => {
  const dispatch = useAppDispatch();
  const wanted = useAppSelector((state) => state.sheet);
  const [shown, setShown] = useState(wanted);
  if (wanted && !shown) setShown(wanted);
  if (!shown) return null;

  const state: SheetState = {
    isOpen: shown.name === wanted?.name,
    onClose: () => dispatch(closeSheet()),
    onClosed: () => setShown(null),
  };
  switch (shown.name) {
    case "consent":
      return <ConsentSheet {...state} />;
    case "cameraDenied":
      return <CameraDeniedSheet {...state} />;
    case "offer":
      return <OfferSheet {...state} offer={shown} />;
  }
};
