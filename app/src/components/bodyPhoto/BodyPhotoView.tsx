import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMediaUri } from "../../hooks/useMediaUri";
import { useQueuedPhotoUri } from "../../hooks/useQueuedPhotoUri";
import { discardPhoto, selectQueuedBodyPhoto, selectUser, useAppDispatch, useAppSelector } from "../../store";
import { ConsentBanner } from "../account/ConsentBanner";
import { Notice } from "../common/Notice";
import { PhotoFrame } from "../common/PhotoFrame";
import { PhotoTips } from "./PhotoTips";

/** Tips until there is a photo, then the photo and how it stands. */
export const BodyPhotoView = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queued = useAppSelector(selectQueuedBodyPhoto);
  const acceptedKey = useAppSelector((state) => selectUser(state)?.bodyPhotoKey);
  const queuedUri = useQueuedPhotoUri(queued?.id);
  const acceptedUri = useMediaUri(acceptedKey);
  if (!queued && !acceptedKey) return <PhotoTips />;

  const renderVerdict = () => {
    if (!queued)
      return <Notice icon="check-circle" message={t("bodyPhoto.accepted")} fill="successSoft" ink="success" />;
    if (queued.refusal) {
      const action = { label: t("common.remove"), onPress: () => dispatch(discardPhoto(queued.id)) };
      return (
        <Notice
          icon="alert-circle"
          message={t(`errors.${queued.refusal}`)}
          action={action}
          fill="dangerSoft"
          ink="danger"
        />
      );
    }
    if (queued.state === "needsConsent") return <ConsentBanner message={t("bodyPhoto.waitsForConsent")} />;
    if (queued.state === "offline")
      return <Notice icon="cloud-off-outline" message={t("bodyPhoto.waitsForConnection")} />;
    return <Notice icon="account-search-outline" message={t("bodyPhoto.checking")} fill="tile" />;
  };

  return (
    <>
      <PhotoFrame
        uri={queued ? queuedUri : acceptedUri}
        label={t("bodyPhoto.title")}
        isBusy={queued?.state === "sending"}
      />
      <View aria-live="polite">{renderVerdict()}</View>
    </>
  );
};
