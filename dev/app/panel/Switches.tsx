import { Pill } from "@penderie/app/src/components/common/Pill";
import { Section } from "@penderie/app/src/components/common/Section";
import { Wrap } from "@penderie/app/src/components/common/Wrap";
import { fetchWeather, useAppDispatch } from "@penderie/app/src/store";
import { PURCHASE_OUTCOMES, WEATHER_CHOICES, type Switches as Positions } from "../../server/devRoutes";
import { askDevServer, usePolled, type DevRequest } from "./devServer";

const SWITCHES = [
  { name: "weather", title: "Weather", choices: WEATHER_CHOICES },
  { name: "nextPurchase", title: "The next purchase", choices: PURCHASE_OUTCOMES },
] as const;

const LABELS: Record<Positions[keyof Positions], string> = {
  mild: "Mild",
  coldAndWet: "6 °C, 70%",
  hot: "Hot",
  unavailable: "Unavailable",
  succeeded: "Succeeds",
  cancelled: "Is cancelled",
  failed: "Fails",
};

const readSwitches: DevRequest<Positions> = (dev) => dev.readSwitches();

export const Switches = () => {
  const dispatch = useAppDispatch();
  const [positions, setPositions] = usePolled(readSwitches);

  const handleChoose = async (body: Partial<Positions>) => {
    setPositions(await askDevServer((dev) => dev.setSwitches({ body })));
    await dispatch(fetchWeather());
  };

  return SWITCHES.map(({ name, title, choices }) => (
    <Section key={name} title={title}>
      <Wrap>
        {choices.map((choice) => (
          <Pill
            key={choice}
            role="radio"
            label={LABELS[choice]}
            isSelected={positions?.[name] === choice}
            onPress={() => handleChoose({ [name]: choice })}
          />
        ))}
      </Wrap>
    </Section>
  ));
};
