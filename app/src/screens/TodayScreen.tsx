import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../components/common/Button";
import { Header } from "../components/common/Header";
import { LoadingState } from "../components/common/LoadingState";
import { Screen } from "../components/common/Screen";
import { showToast } from "../components/common/toast";
import { Wrap } from "../components/common/Wrap";
import { describeMissing } from "../components/fittingRoom/describeMissing";
import { useOutfitActions } from "../components/outfit/useOutfitActions";
import { useTryOn } from "../components/outfit/useTryOn";
import { adviceFor } from "../components/today/advice";
import { DailyOutfit } from "../components/today/DailyOutfit";
import { useOutfitOfTheDay } from "../components/today/useOutfitOfTheDay";
import { WeatherChip } from "../components/today/WeatherChip";
import { NeedsClothes } from "../components/wardrobe/NeedsClothes";
import { haptics } from "../services/haptics";
import { space } from "../styles/tokens";

export const TodayScreen = () => {
  const { t } = useTranslation();
  const { pieces, missing, weather, climate, findAnother, swap } = useOutfitOfTheDay();
  const { wear } = useOutfitActions(pieces ?? [], "daily");
  const { tryOn, isStarting } = useTryOn(pieces ?? [], "daily");

  const header = <Header title={t("tabs.Today")} pill={weather !== undefined && <WeatherChip weather={weather} />} />;

  if (!pieces?.length) {
    return (
      <Screen header={header}>
        {missing.length > 0 ? (
          <NeedsClothes title={t("today.emptyTitle")} message={describeMissing(t, missing)} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const answer = (isChanged: boolean) => (isChanged ? haptics.tick() : showToast(t("today.nothingElse")));

  const footer = (
    <>
      <Wrap style={styles.pair}>
        <Button
          variant="secondary"
          icon="dice-5"
          label={t("today.anotherIdea")}
          onPress={() => answer(findAnother())}
          style={styles.half}
        />
        <Button
          variant="secondary"
          icon="creation"
          label={t("today.tryOn")}
          isBusy={isStarting}
          onPress={tryOn}
          style={styles.half}
        />
      </Wrap>
      <Button icon="check" label={t("outfit.wear")} onPress={wear} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <DailyOutfit
        pieces={pieces}
        advice={t(`advice.${adviceFor(pieces, climate, Boolean(weather))}`)}
        onSwap={(piece) => answer(swap(piece))}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  pair: { rowGap: space.s },
  half: { flexGrow: 1, minWidth: "48%" },
});
