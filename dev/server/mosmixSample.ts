import { createWriteStream } from "node:fs";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Position } from "@penderie/server/ports";
import { HOUR } from "@penderie/server/time";
import { ZipFile } from "yazl";

export type SampleForecast = {
  from: number;
  hours: number;
  stations: Position[];
  /** Each element's value at each hour, the same at every station. */
  elements: Record<string, (hour: number) => number | string>;
};

function* kmlOf({ from, hours, stations, elements }: SampleForecast): Generator<string> {
  const hourly = (write: (hour: number) => string) => Array.from({ length: hours }, (_, hour) => write(hour)).join("");
  const steps = hourly((hour) => `<dwd:TimeStep>${new Date(from + hour * HOUR).toISOString()}</dwd:TimeStep>\n`);
  const forecasts = Object.entries(elements).map(([name, valueAt]) => {
    const values = hourly((hour) => ` ${valueAt(hour)}`.padStart(11));
    return `<dwd:Forecast dwd:elementName="${name}"><dwd:value>${values}</dwd:value></dwd:Forecast>\n`;
  });
  yield '<?xml version="1.0" encoding="ISO-8859-1"?>\n<kml:kml xmlns:kml="urn:kml" xmlns:dwd="urn:dwd"><kml:Document>\n';
  yield `<dwd:ForecastTimeSteps>${steps}</dwd:ForecastTimeSteps>\n`;
  for (const [index, { lat, lon }] of stations.entries()) {
    yield `<kml:Placemark><kml:name>S${index}</kml:name><kml:ExtendedData>${forecasts.join("")}</kml:ExtendedData>`;
    yield `<kml:Point><kml:coordinates>${lon},${lat},60.0</kml:coordinates></kml:Point></kml:Placemark>\n`;
  }
  yield "</kml:Document></kml:kml>\n";
}

/** Writes a made-up forecast in the form of the Deutscher Wetterdienst's MOSMIX files. */
export const writeMosmix = (path: string, forecast: SampleForecast): Promise<void> => {
  const zip = new ZipFile();
  zip.addReadStream(Readable.from(kmlOf(forecast), { objectMode: false }), "MOSMIX_L.kml", { compressionLevel: 1 });
  zip.end();
  return pipeline(zip.outputStream, createWriteStream(path));
};
