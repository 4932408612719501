import type { WeatherSnapshot } from "@penderie/core";
import { useNavigation } from "@react-navigation/native";
import { useLocales } from "expo-localization";
import { useTranslation } from "react-i18next";
import { useLocale } from "../../i18n/locale";
import { leftToRight } from "../../utils/leftToRight";
import { Button } from "../common/Button";
import type { IconName } from "../common/Icon";
import { Pill } from "../common/Pill";
import { Sheet } from "../common/Sheet";
import { SheetRow } from "../common/SheetRow";
import { useSheet } from "../common/useSheet";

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
  const { formatNumber, formatPercent, isRtl } = useLocale();
  const [{ temperatureUnit }] = useLocales();
  const navigation = useNavigation();
  const sheet = useSheet();

  const describe = ({ city, tMin, tMax, precipProb }: WeatherSnapshot) => {
    // Adding zero turns a rounded -0 into 0.
    const [low, high] = [tMin, tMax].map(
      (celsius) => Math.round(temperatureUnit === "fahrenheit" ? celsius * 1.8 + 32 : celsius) + 0,
    );
    const rain = formatPercent(precipProb);
    // A dash beside a minus sign cannot be read.
    const range = `${formatNumber(low)}${low < 0 ? "° / " : "–"}${formatNumber(high)}°`;
    const brief = [range, rain, city].map((part) => (isRtl ? leftToRight(part) : part)).join(" · ");
    return { brief, full: t("today.weather", { city, low, high, rain }) };
  };

  const icon = weather ? ICONS[weather.conditions] : "weather-cloudy-alert";
  const words = weather && describe(weather);

  return (
    <>
      <Pill
        icon={icon}
        label={words?.brief ?? t("errors.weatherUnavailable")}
        spokenLabel={words?.full}
        onPress={sheet.open}
      />
      <Sheet {...sheet.state} title={t(weather ? "today.weatherTitle" : "errors.weatherUnavailable")}>
        <SheetRow
          icon={icon}
          title={words?.full ?? t("advice.season")}
          detail={weather ? t("today.weatherCredit") : undefined}
        />
        <Button
          variant="secondary"
          icon="map-marker"
          label={t("today.changeCity")}
          onPress={() => sheet.closeThen(() => navigation.navigate("City"))}
        />
      </Sheet>
    </>
  );
};
