import type { Garment, TryOn } from "@penderie/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/useNames";
import { deleteTryOn, useAppDispatch } from "../../store";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Notice } from "../common/Notice";
import { useOutfitActions } from "../outfit/useOutfitActions";
import { useTryOn } from "../outfit/useTryOn";

type Props = { failed: TryOn; pieces: Garment[] };

export const TryOnFailure = ({ failed, pieces }: Props) => {
  const { t } = useTranslation();
  const { namePiece } = useNames();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { openInFittingRoom } = useOutfitActions(pieces);
  const { tryOn, isStarting } = useTryOn(pieces);
  const culprit = pieces.find(({ id }) => id === failed.failedGarmentId);

  const handleRetry = async () => {
    if (await tryOn()) dispatch(deleteTryOn(failed.id));
  };

  return (
    <EmptyState
      mood="sorry"
      title={t("look.failed")}
      message={`${t(`errors.${failed.failure ?? "internal"}`)} ${t("look.refunded")}`}
    >
      {culprit && (
        <Notice
          icon="alert-circle-outline"
          fill="dangerSoft"
          message={namePiece(culprit)}
          action={{
            label: t("touchUp.title"),
            onPress: () => navigation.navigate("TouchUp", { garmentId: culprit.id }),
          }}
        />
      )}
      <Button icon="refresh" label={t("common.retry")} isBusy={isStarting} onPress={handleRetry} />
      <Button variant="plain" label={t("outfit.toFittingRoom")} onPress={openInFittingRoom} />
    </EmptyState>
  );
};
