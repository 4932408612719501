import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { usePhotoPicker } from "../../hooks/usePhotoPicker";
import type { Photo } from "../../ports";
import {
  selectHasConsent,
  selectIsOnline,
  useAppDispatch,
  useAppSelector,
  type Attempt,
  type Outcome,
} from "../../store";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { Header } from "../common/Header";
import { IconButton } from "../common/IconButton";
import { PhotoFrame } from "../common/PhotoFrame";
import { Screen } from "../common/Screen";
import { AnalysisFailure } from "./AnalysisFailure";

/** What a screen needs around its result. */
export type ResultProps = { photo: Photo; header: ReactNode; onPickAnother: () => void };

type Props<Result> = {
  /** The group of messages that names and explains it. */
  feature: "recreate" | "purchaseCheck";
  photo: Photo | undefined;
  analyse: (photo: Photo) => Attempt<Result>;
  onPick: (photo: Photo) => void;
  children: (result: Result, props: ResultProps) => ReactElement;
};

/** Everything before a result: asking for a picture, the wait, and each way of failing. */
export const PhotoAnalysis = <Result,>({ feature, photo, analyse, onPick, children }: Props<Result>) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { takePhoto, pickPhotos } = usePhotoPicker();
  const hasConsent = useAppSelector(selectHasConsent);
  const isOnline = useAppSelector(selectIsOnline);
  const [answer, setAnswer] = useState<{ photo: Photo; outcome: Outcome<Result> }>();

  const outcome = answer?.photo === photo ? answer?.outcome : undefined;
  const isDue = !outcome && hasConsent && isOnline;

  useEffect(() => {
    if (!photo || !isDue) return;
    let isWanted = true;
    void dispatch(analyse(photo)).then((outcome) => isWanted && setAnswer({ photo, outcome }));
    return () => {
      isWanted = false;
    };
  }, [dispatch, analyse, photo, isDue]);

  const handlePick = async () => (await pickPhotos(1)).forEach(onPick);
  const handleTake = async () => (await takePhoto()).forEach(onPick);

  const header = (
    <Header title={t(`${feature}.title`)} onBack={navigation.goBack}>
      {photo && <IconButton icon="image-refresh-outline" label={t("common.anotherPicture")} onPress={handlePick} />}
    </Header>
  );

  if (!photo) {
    return (
      <Screen header={header}>
        <EmptyState title={t(`${feature}.introTitle`)} message={t(`${feature}.introMessage`)}>
          <Button icon="image-multiple" label={t("common.chooseFromLibrary")} onPress={handlePick} />
          <Button variant="plain" label={t("common.takePhoto")} onPress={handleTake} />
        </EmptyState>
      </Screen>
    );
  }

  if (outcome?.ok) return children(outcome.value, { photo, header, onPickAnother: handlePick });

  return (
    <Screen header={header}>
      {isDue ? (
        <>
          <PhotoFrame isBusy uri={photo.uri} label={t("common.yourPicture")} />
          <AppText role="status" variant="heading" isCentred style={styles.status}>
            {t(`${feature}.working`)}
          </AppText>
        </>
      ) : (
        <AnalysisFailure
          code={outcome?.code ?? (hasConsent ? "offline" : "consentNeeded")}
          onRetry={() => setAnswer(undefined)}
          onPick={handlePick}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  status: { paddingTop: space.m, paddingBottom: 2 * space.xl },
});
