import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAttempt } from "../../hooks/useAttempt";
import { usePhotoPicker } from "../../hooks/usePhotoPicker";
import type { Photo } from "../../ports";
import { selectBodyPhotoStatus, setBodyPhoto, useAppSelector } from "../../store";
import { space } from "../../styles/tokens";
import { Button } from "../common/Button";

export const BodyPhotoButtons = () => {
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const { takePhoto, pickPhotos } = usePhotoPicker();
  const status = useAppSelector(selectBodyPhotoStatus);

  const submit = ([photo]: Photo[]) => photo && attempt(setBodyPhoto(photo));
  const handleTake = () => takePhoto().then(submit);
  const handlePick = () => pickPhotos(1).then(submit);

  if (status === "none") {
    return (
      <>
        <Button icon="camera" label={t("common.takePhoto")} onPress={handleTake} />
        <Button variant="secondary" icon="image-outline" label={t("common.chooseFromLibrary")} onPress={handlePick} />
      </>
    );
  }
  return (
    <View style={styles.pair}>
      <Button
        variant={status === "refused" ? "primary" : "secondary"}
        label={t("bodyPhoto.takeAnother")}
        onPress={handleTake}
        style={styles.half}
      />
      <Button variant="secondary" label={t("bodyPhoto.chooseAnother")} onPress={handlePick} style={styles.half} />
    </View>
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: space.s },
  half: { flex: 1 },
});
