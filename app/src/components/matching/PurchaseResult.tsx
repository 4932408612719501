import { piecesOf, type PurchaseCheck } from "@penderie/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAttempt } from "../../hooks/useAttempt";
import { useOpenTab } from "../../navigation/useOpenTab";
import { addCheckedPhoto, selectGarmentsById, selectOutfitsById, useAppSelector } from "../../store";
import { Button } from "../common/Button";
import { Screen } from "../common/Screen";
import { Section } from "../common/Section";
import { StickerStage } from "../garment/StickerStage";
import { OutfitShelf } from "../outfit/OutfitShelf";
import { OwnedTwin } from "./OwnedTwin";
import type { ResultProps } from "./PhotoAnalysis";
import { VerdictCard } from "./VerdictCard";

type Props = ResultProps & { check: PurchaseCheck & { imageKey: string } };

export const PurchaseResult = ({ check, photo, header }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { attempt, isBusy } = useAttempt();
  const garments = useAppSelector(selectGarmentsById);

  const item = { ...check, id: check.stickerKey, thumbnailKey: check.stickerKey };
  const twin = check.duplicateOfId ? garments[check.duplicateOfId] : undefined;
  const outfits = piecesOf(check.matchingOutfitIds, useAppSelector(selectOutfitsById)).map(({ id, garmentIds }) => ({
    id,
    pieces: [item, ...piecesOf(garmentIds, garments).filter(({ category }) => category !== item.category)],
  }));

  const handleAdd = async () => {
    if ((await attempt(addCheckedPhoto(photo, check.imageKey))).ok) openTab("Wardrobe");
  };

  const footer = (
    <>
      <Button icon="plus" label={t("purchaseCheck.add")} isBusy={isBusy} onPress={handleAdd} />
      <Button
        variant="plain"
        label={t("purchaseCheck.recreateInstead")}
        onPress={() => navigation.navigate("Recreate", { photo })}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <StickerStage garment={item} minHeight={200} />
      <VerdictCard check={check} />
      {twin && (
        <Section title={t("purchaseCheck.alreadyOwned")}>
          <OwnedTwin garment={twin} />
        </Section>
      )}
      {!twin && outfits.length > 0 && (
        <Section title={t("purchaseCheck.howToWear")}>
          <OutfitShelf outfits={outfits} />
        </Section>
      )}
    </Screen>
  );
};
