import type { Garment, Outfit } from "@penderie/core";
import { selectWeather, useAppSelector, type OutfitDraft } from "../../store";

/** The pieces as an outfit to store. One that was picked for the weather remembers which. */
export const useOutfitDraft = (pieces: Garment[], origin: Outfit["origin"]): OutfitDraft => {
  const isForWeather = origin === "dice" || origin === "daily";
  const weatherSnapshotId = useAppSelector((state) => (isForWeather ? selectWeather(state)?.id : undefined));
  return { garmentIds: pieces.map(({ id }) => id), origin, weatherSnapshotId };
};
