import { LIMITS } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { useAttempt } from "../../hooks/useAttempt";
import { usePhotoPicker } from "../../hooks/usePhotoPicker";
import type { Photo } from "../../ports";
import { addPhotos, openSheet, useAppDispatch } from "../../store";
import { showToast } from "../common/toast";

export const useAddGarments = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { attempt } = useAttempt();
  const { takePhoto, pickPhotos } = usePhotoPicker();

  const add = async (photos: Photo[]) => {
    const outcome = await attempt(addPhotos(photos));
    const fitting = outcome.ok ? outcome.value.fitting : 0;
    if (fitting === 0 || fitting === photos.length) return;

    const onPress = () => dispatch(openSheet({ name: "offer", reason: "additions" }));
    showToast(t("wardrobe.partlyFits", { fitting, total: photos.length }), {
      action: { label: t("plans.see"), onPress },
    });
  };

  return {
    addByCamera: async () => add(await takePhoto()),
    addFromLibrary: async () => add(await pickPhotos(LIMITS.photosPerBatch)),
  };
};
