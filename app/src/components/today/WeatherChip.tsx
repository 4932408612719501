import type { WeatherSnapshot } from "@penderie/core";
import { useNavigation } from "@react-navigation/native";
import { useLocales } from "expo-localization";
import { useTranslation } from "react-i18next";
import { useLocale } from "../../i18n/locale";
import type { IconName } from "../common/Icon";
import { Pill } from "../common/Pill";

type Props = { weather: WeatherSnapshot | null };

const ICONS: Record<WeatherSnapshot["conditions"], IconName> = {
  clear: "weather-sunny",
  partlyCloudy: "weather-partly-cloudy",
  cloudy: "weather-cloudy",
  rain: "weather-rainy",
  snow: "weather-snowy",
};

export const WeatherChip = ({ weather }: Props) => {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useLocale();
  const [{ temperatureUnit }] = useLocales();
  const navigation = useNavigation();
  const handlePress = () => navigation.navigate("City");

  if (!weather)
    return <Pill icon="weather-cloudy-alert" label={t("errors.weatherUnavailable")} onPress={handlePress} />;

  // Adding zero turns a rounded -0 into 0.
  const [low, high] = [weather.tMin, weather.tMax].map(
    (celsius) => Math.round(temperatureUnit === "fahrenheit" ? celsius * 1.8 + 32 : celsius) + 0,
  );
  // A dash beside a minus sign cannot be read.
  const range = `${formatNumber(low)}${low < 0 ? "° / " : "–"}${formatNumber(high)}°`;

  return (
    <Pill
      icon={ICONS[weather.conditions]}
      label={[range, formatPercent(weather.precipProb), weather.city].join(" · ")}
      onPress={handlePress}
    />
  );
};
