import { isUnderWay, localDay, piecesOf } from "@penderie/core";
import { useTranslation } from "react-i18next";
import { Button } from "../components/common/Button";
import { GoneScreen } from "../components/common/GoneScreen";
import { Header } from "../components/common/Header";
import { IconButton } from "../components/common/IconButton";
import { Screen } from "../components/common/Screen";
import { showUndoToast } from "../components/common/toast";
import { LookDetail } from "../components/looks/LookDetail";
import { TryOnFailure } from "../components/looks/TryOnFailure";
import { TryOnProgress } from "../components/looks/TryOnProgress";
import { useOutfitActions } from "../components/outfit/useOutfitActions";
import { useTimeZone } from "../hooks/useToday";
import { useLocale } from "../i18n/locale";
import { deleteTryOn, selectGarmentsById, selectTryOn, useAppDispatch, useAppSelector } from "../store";
import type { RootScreenProps } from "../types/navigation";

/** A try-on from its request on: the progress, then the look or the failure. */
export const LookScreen = ({ navigation, route }: RootScreenProps<"Look">) => {
  const { t } = useTranslation();
  const { formatDay } = useLocale();
  const dispatch = useAppDispatch();
  const timeZone = useTimeZone();
  const tryOn = useAppSelector((state) => selectTryOn(state, route.params.tryOnId));
  const pieces = piecesOf(tryOn?.garmentIds ?? [], useAppSelector(selectGarmentsById));
  const { wear } = useOutfitActions(pieces);

  if (!tryOn) return <GoneScreen />;
  if (isUnderWay(tryOn)) {
    return (
      <Screen header={<Header onBack={navigation.goBack} />}>
        <TryOnProgress pieces={pieces} requestedAt={tryOn.createdAt} />
      </Screen>
    );
  }

  const handleDelete = () => {
    navigation.goBack();
    showUndoToast(t("look.deleted"), dispatch(deleteTryOn(tryOn.id)));
  };

  const header = (
    <Header title={formatDay(localDay(Date.parse(tryOn.createdAt), timeZone))} onBack={navigation.goBack}>
      <IconButton icon="trash-can-outline" label={t("common.delete")} onPress={handleDelete} />
    </Header>
  );

  return tryOn.status === "failed" ? (
    <Screen header={header}>
      <TryOnFailure failed={tryOn} pieces={pieces} />
    </Screen>
  ) : (
    <Screen
      header={header}
      footer={<Button icon="check" label={t("outfit.wear")} isDisabled={pieces.length === 0} onPress={wear} />}
    >
      <LookDetail key={tryOn.id} look={tryOn} pieces={pieces} />
    </Screen>
  );
};
