import {
  climateOf,
  dailyOutfitId,
  isComplete,
  missingEssentials,
  nextPiece,
  outfitKey,
  outfitOfTheDay,
  piecesOf,
  recentOutfits,
  rollOutfit,
  type Garment,
} from "@penderie/core";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { useDayAndWeather } from "../../hooks/useDayAndWeather";
import {
  putOutfit,
  selectGarmentsById,
  selectOutfits,
  selectReadyGarments,
  selectUser,
  selectWearLogs,
  useAppDispatch,
  useAppSelector,
} from "../../store";

/**
 * The morning job's outfit or, without one, the outfit that the job would have built. That one is stored only once
 * the user changes it, so a device that has not caught up never overwrites another device's choice.
 */
export const useOutfitOfTheDay = () => {
  const dispatch = useAppDispatch();
  const { day, lat, weather } = useDayAndWeather();
  const userId = useAppSelector((state) => selectUser(state)?.id ?? "");
  const garments = useAppSelector(selectReadyGarments);
  const garmentsById = useAppSelector(selectGarmentsById);
  const outfits = useAppSelector(selectOutfits);
  const wearLogs = useAppSelector(selectWearLogs);

  const id = dailyOutfitId(userId, day);
  const climate = climateOf({ day, lat, weather: weather ?? null });
  const pieces = useMemo(() => {
    const stored = piecesOf(outfits.find((outfit) => outfit.id === id)?.garmentIds ?? [], garmentsById);
    if (isComplete(stored)) return stored;
    if (weather === undefined) return undefined;
    return piecesOf(
      outfitOfTheDay({ userId, day, lat, weather, garments, outfits, wearLogs })?.garmentIds ?? [],
      garmentsById,
    );
  }, [id, userId, day, lat, weather, garments, garmentsById, outfits, wearLogs]);
  const currentIds = pieces?.map((piece) => piece.id) ?? [];

  /** False when the wardrobe had nothing else to offer. */
  const changeTo = (garmentIds: string[]): boolean => {
    const isChanged = outfitKey(garmentIds) !== outfitKey(currentIds);
    if (isChanged)
      dispatch(
        putOutfit({ id, garmentIds, origin: "daily", saved: false, dailyDate: day, weatherSnapshotId: weather?.id }),
      );
    return isChanged;
  };

  const findAnother = () => {
    const avoid = [currentIds, ...recentOutfits({ day, outfits, wearLogs })];
    // Resting the top or dress makes it another idea rather than the same one in another hat.
    const roll = rollOutfit({ garments, climate, avoid, seed: randomUUID(), resting: new Set(currentIds.slice(0, 1)) });
    return roll.isPossible && changeTo(roll.garmentIds);
  };

  const swap = (piece: Garment) => {
    const next = nextPiece(piece, garments, climate) ?? piece;
    return changeTo(currentIds.map((garmentId) => (garmentId === piece.id ? next.id : garmentId)));
  };

  return { pieces, missing: missingEssentials(garments), weather, climate, findAnother, swap };
};
