import type { City } from "@penderie/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAttempt } from "../../hooks/useAttempt";
import { locate } from "../../services/locate";
import { changeUser, findNearestCity, selectUser, useAppDispatch, useAppSelector } from "../../store";
import { Button } from "../common/Button";
import { ListRow } from "../common/ListRow";
import { Notice } from "../common/Notice";
import { Spinner } from "../common/Spinner";
import { TextField } from "../common/TextField";
import { useCitySearch } from "./useCitySearch";
import { WeatherScene } from "./WeatherScene";

type Props = { onChosen: () => void };

export const CityPicker = ({ onChosen }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const current = useAppSelector((state) => selectUser(state)?.city);
  const [typed, setTyped] = useState("");
  const [hasLocationFailed, setHasLocationFailed] = useState(false);
  const { attempt, isBusy: isLocating } = useAttempt(() => setHasLocationFailed(true));
  const query = typed.trim();
  const found = useCitySearch(query);

  const handleChoose = ({ name, lat, lon, timeZone }: City) => {
    // A location can arrive after the user has moved on.
    if (!navigation.isFocused()) return;
    dispatch(changeUser({ city: name, lat, lon, timeZone }));
    setTyped("");
    onChosen();
  };

  const handleLocate = async () => {
    setHasLocationFailed(false);
    const outcome = await attempt(findNearestCity(locate));
    if (outcome.ok) handleChoose(outcome.value);
  };

  const renderResults = () => {
    if (!found) return <Spinner />;
    if (!found.ok) return <Notice icon="cloud-off-outline" message={t(`errors.${found.code}`)} />;
    if (found.value.length === 0) return <Notice icon="map-search-outline" fill="tile" message={t("city.noResults")} />;
    return found.value.map((city) => (
      <ListRow
        key={`${city.name} ${city.lat} ${city.lon}`}
        label={city.name}
        value={city.countryName}
        onPress={() => handleChoose(city)}
      />
    ));
  };

  return (
    <>
      <TextField
        label={t("city.search")}
        isLabelHidden
        value={typed}
        maxLength={120}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setTyped}
      />
      {query ? (
        <View>{renderResults()}</View>
      ) : (
        <>
          <Button
            variant="secondary"
            icon="crosshairs-gps"
            label={t("city.useLocation")}
            isBusy={isLocating}
            onPress={handleLocate}
          />
          {hasLocationFailed && <Notice icon="map-marker-off-outline" message={t("city.locationDenied")} />}
          <WeatherScene city={current} />
        </>
      )}
    </>
  );
};
