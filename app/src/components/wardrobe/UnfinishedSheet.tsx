import { useTranslation } from "react-i18next";
import { useAttempt } from "../../hooks/useAttempt";
import {
  deleteGarments,
  deletePhoto,
  keepUncropped,
  openSheet,
  retryGarment,
  retryPhoto,
  selectGarment,
  useAppDispatch,
  useAppSelector,
} from "../../store";
import { AppText } from "../common/AppText";
import type { IconName } from "../common/Icon";
import { PhotoFrame } from "../common/PhotoFrame";
import { Sheet } from "../common/Sheet";
import { SheetRow } from "../common/SheetRow";
import { showUndoToast } from "../common/toast";
import type { SheetControl } from "../common/useSheet";
import { hitchOf, type Hitch, type WardrobeItem } from "./hitches";
import { useItemPhotoUri } from "./useItemPhotoUri";

type Props = { sheet: SheetControl<WardrobeItem>; item: WardrobeItem };

type Remedy = { icon: IconName; title: string; detail?: string; act: () => void };

/** Says why a photo is not a sticker, and offers the ways forward. */
export const UnfinishedSheet = ({ sheet, item }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { attempt } = useAttempt();
  const uri = useItemPhotoUri(item);
  // A waiting photo can be sent while its sheet is open.
  const isGarment = useAppSelector((state) => Boolean(selectGarment(state, item.id)));
  const hitch = hitchOf(item);
  const failure = "state" in item ? item.refusal : item.failure;

  const remedies: Partial<Record<Hitch, Remedy[]>> = {
    failed: [
      {
        icon: "refresh",
        title: t("common.retry"),
        detail: t("wardrobe.retryDetail"),
        act: () => attempt(retryGarment(item.id)),
      },
      {
        icon: "image-outline",
        title: t("wardrobe.useUncropped"),
        detail: t("wardrobe.useUncroppedDetail"),
        act: () => attempt(keepUncropped(item.id)),
      },
    ],
    refused: [{ icon: "refresh", title: t("common.retry"), act: () => dispatch(retryPhoto(item.id)) }],
    needsConsent: [
      { icon: "shield-check", title: t("wardrobe.giveConsent"), act: () => dispatch(openSheet({ name: "consent" })) },
    ],
    needsQuota: [
      {
        icon: "creation",
        title: t("plans.see"),
        act: () => dispatch(openSheet({ name: "offer", reason: "additions" })),
      },
    ],
  };

  const remove = () =>
    showUndoToast(
      t("wardrobe.deleted", { count: 1 }),
      dispatch(isGarment ? deleteGarments([item.id]) : deletePhoto(item.id)),
    );

  return (
    <Sheet {...sheet.state} title={t(`hitches.${hitch}`)}>
      <AppText colour="textSecondary">{failure ? t(`errors.${failure}`) : t("wardrobe.keptOnDevice")}</AppText>
      <PhotoFrame uri={uri} label={t("common.yourPicture")} />
      {remedies[hitch]?.map(({ act, ...row }) => (
        <SheetRow key={row.icon} {...row} onPress={() => sheet.closeThen(act)} />
      ))}
      <SheetRow isDanger icon="trash-can-outline" title={t("common.delete")} onPress={() => sheet.closeThen(remove)} />
    </Sheet>
  );
};
