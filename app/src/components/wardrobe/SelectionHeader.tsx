import type { Garment } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { useBackButton } from "../../hooks/useBackButton";
import { deleteGarments, useAppDispatch } from "../../store";
import { Header } from "../common/Header";
import { IconButton } from "../common/IconButton";
import { showUndoToast } from "../common/toast";
import { useOutfitActions } from "../outfit/useOutfitActions";

type Props = { garments: Garment[]; onEnd: () => void };

export const SelectionHeader = ({ garments, onEnd }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openInFittingRoom } = useOutfitActions(garments);
  useBackButton(true, onEnd);

  const handleTryTogether = () => {
    openInFittingRoom();
    onEnd();
  };

  const handleDelete = () => {
    const undo = dispatch(deleteGarments(garments.map(({ id }) => id)));
    showUndoToast(t("wardrobe.deleted", { count: garments.length }), undo);
    onEnd();
  };

  return (
    <Header title={t("wardrobe.selected", { count: garments.length })}>
      <IconButton icon="hanger" label={t("outfit.toFittingRoom")} onPress={handleTryTogether} />
      <IconButton icon="trash-can-outline" label={t("common.delete")} onPress={handleDelete} />
      <IconButton icon="close" label={t("common.cancel")} onPress={onEnd} />
    </Header>
  );
};
