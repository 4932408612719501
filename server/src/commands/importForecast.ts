import { Presets, SingleBar } from "cli-progress";
import { dataSettings, readSettings } from "../settings";
import { ForecastTable } from "../weather/forecastTable";
import { importForecast } from "../weather/importForecast";
import { pathArgument, runCommand } from "./runCommand";

await runCommand(async () => {
  const file = pathArgument("npm run forecast:import -- FILE");
  const table = new ForecastTable(readSettings(dataSettings, process.env).DATA_DIR);
  const bar = new SingleBar(
    { format: "Reading the forecast {bar} {percentage}%", noTTYOutput: true },
    Presets.shades_classic,
  );
  bar.start(1, 0);
  const { stations, from, until } = await importForecast(table, file, (share) => bar.update(share)).finally(() =>
    bar.stop(),
  );
  table.close();
  console.log(
    `Loaded ${from} to ${until} for ${stations} ${stations === 1 ? "station" : "stations"}. Source: Deutscher Wetterdienst.`,
  );
});
