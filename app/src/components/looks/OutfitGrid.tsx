import type { Garment } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { selectSavedOutfits, useAppSelector } from "../../store";
import { TileGrid } from "../common/TileGrid";
import { useSheet } from "../common/useSheet";
import { OutfitSheet } from "../outfit/OutfitSheet";
import { OutfitTile } from "../outfit/OutfitTile";
import { NoLooks } from "./NoLooks";

export const OutfitGrid = () => {
  const { t } = useTranslation();
  const outfits = useAppSelector(selectSavedOutfits);
  const sheet = useSheet<{ pieces: Garment[] }>();

  return (
    <>
      {outfits.length === 0 ? (
        <NoLooks title={t("looks.noOutfitsTitle")} message={t("looks.noOutfitsMessage")} />
      ) : (
        <TileGrid
          items={outfits}
          columns={2}
          aspect={0.82}
          renderTile={(outfit, size) => (
            <OutfitTile pieces={outfit.pieces} size={size} onPress={() => sheet.open(outfit)} />
          )}
        />
      )}
      <OutfitSheet sheet={sheet} />
    </>
  );
};
