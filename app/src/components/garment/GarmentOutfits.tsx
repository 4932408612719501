import { timesWorn, type Garment } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { selectSavedOutfits, selectWearHistory, useAppSelector } from "../../store";
import { AppText } from "../common/AppText";
import { Section } from "../common/Section";
import { useSheet } from "../common/useSheet";
import { OutfitSheet } from "../outfit/OutfitSheet";
import { OutfitShelf } from "../outfit/OutfitShelf";

type Props = { garmentId: string };

export const GarmentOutfits = ({ garmentId }: Props) => {
  const { t } = useTranslation();
  const sheet = useSheet<{ pieces: Garment[] }>();
  const outfits = useAppSelector(selectSavedOutfits).filter(({ garmentIds }) => garmentIds.includes(garmentId));
  const wears = timesWorn(garmentId, useAppSelector(selectWearHistory));

  const summary = [
    outfits.length > 0 ? t("garment.inOutfits", { count: outfits.length }) : t("garment.inNoOutfit"),
    ...(wears > 0 ? [t("garment.worn", { count: wears })] : []),
  ];

  return (
    <Section title={summary.join(" · ")}>
      {outfits.length > 0 ? (
        <OutfitShelf outfits={outfits} onPress={sheet.open} />
      ) : (
        <AppText variant="secondary" colour="textSecondary">
          {t("looks.noOutfitsMessage")}
        </AppText>
      )}
      <OutfitSheet sheet={sheet} />
    </Section>
  );
};
