import { useCallback, useState } from "react";
import type { SheetState } from "./Sheet";

export type SheetControl<Subject = undefined> = {
  /** Spread on the `Sheet`. */
  state: SheetState;
  /** What it was last opened for. It stays while the sheet slides away. */
  subject: Subject | undefined;
  open: (subject?: Subject) => void;
  /** Closes the sheet and acts once it has gone: iOS cannot present anything while a modal is leaving. */
  closeThen: (action: () => void) => void;
};

export const useSheet = <Subject = undefined>(): SheetControl<Subject> => {
  const [{ isOpen, onClosed, subject }, setState] = useState<Omit<SheetState, "onClose"> & { subject?: Subject }>({
    isOpen: false,
  });
  return {
    state: { isOpen, onClosed, onClose: () => setState((current) => ({ ...current, isOpen: false })) },
    subject,
    open: useCallback((subject?: Subject) => setState({ isOpen: true, subject }), []),
    closeThen: (action) => setState((current) => ({ ...current, isOpen: false, onClosed: action })),
  };
};
