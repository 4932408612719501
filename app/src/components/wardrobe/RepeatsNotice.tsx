import { useTranslation } from "react-i18next";
import { discardPhoto, selectQueuedPhotos, useAppDispatch, useAppSelector } from "../../store";
import { Notice } from "../common/Notice";
import { isRepeat } from "./hitches";

/** Photos that were added before need nothing done, so they share one line instead of a tile each. */
export const RepeatsNotice = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const repeats = useAppSelector(selectQueuedPhotos).filter(isRepeat);
  if (repeats.length === 0) return null;

  const onPress = () => repeats.forEach(({ id }) => dispatch(discardPhoto(id)));
  return (
    <Notice
      icon="content-copy"
      fill="tile"
      message={t("wardrobe.repeats", { count: repeats.length })}
      action={{ label: t("common.close"), onPress }}
    />
  );
};
