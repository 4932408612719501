import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { SaxesParser } from "saxes";
import { openPromise as openZip } from "yauzl";
import type { Position } from "../ports";

export type Reading = { time: Date; kelvin: number | null; rainPercent: number | null; cloudPercent: number | null };
export type Station = Position & { readings: Reading[] };

type Listeners = { onStation(station: Station): void; onProgress(share: number): void };

/** The three of MOSMIX's 114 elements that we read, each with the values it can have on Earth. */
const ELEMENTS: Record<string, [least: number, most: number] | undefined> = {
  TTT: [170, 340],
  wwP: [0, 100],
  Neff: [0, 100],
};
const MISSING = "-";
const IS_KML = /\.kml$/i;

const readNumber = (word: string, [least, most]: [number, number], what: string): number => {
  const value = word.trim() === "" ? NaN : Number(word);
  if (!(value >= least && value <= most)) throw new Error(`${what} cannot be "${word}"`);
  return value;
};

const createKmlParser = (onStation: Listeners["onStation"]) => {
  const parser = new SaxesParser({ xmlns: true });
  const times: Date[] = [];
  let series: Record<string, (number | null)[] | undefined> = {};
  let position: Position | undefined;
  let [station, element, text] = ["", "", ""];

  const onClose: Record<string, (() => unknown) | undefined> = {
    name: () => (station = `station ${text.trim()}`),
    TimeStep: () => {
      if (Number.isNaN(Date.parse(text.trim()))) throw new Error(`a time step cannot be "${text}"`);
      times.push(new Date(text.trim()));
    },
    value: () => {
      const range = ELEMENTS[element];
      if (!range) return;
      const words = text.trim().split(/\s+/);
      const what = `${element} of ${station}`;
      if (words.length !== times.length)
        throw new Error(`${what} has ${words.length} values for ${times.length} time steps`);
      series[element] = words.map((word) => (word === MISSING ? null : readNumber(word, range, what)));
    },
    coordinates: () => {
      const [lon, lat = ""] = text.split(",");
      const what = `the position of ${station}`;
      position = { lat: readNumber(lat, [-90, 90], what), lon: readNumber(lon, [-180, 180], what) };
    },
    Placemark: () => {
      if (!position) throw new Error(`${station} has no position`);
      const at = (name: string, index: number) => series[name]?.[index] ?? null;
      const readings = times.map((time, index) => ({
        time,
        kelvin: at("TTT", index),
        rainPercent: at("wwP", index),
        cloudPercent: at("Neff", index),
      }));
      onStation({ ...position, readings });
      [series, position] = [{}, undefined];
    },
  };

  parser.on("opentag", ({ local, attributes }) => {
    text = "";
    if (local === "Forecast")
      element = Object.values(attributes).find((given) => given.local === "elementName")?.value ?? "";
  });
  parser.on("text", (more) => (text += more));
  parser.on("cdata", (more) => (text += more));
  parser.on("closetag", ({ local }) => onClose[local]?.());
  return parser;
};

/** The document inside a KMZ file, or one that has been unpacked already. */
const openKml = async (path: string): Promise<{ chunks: AsyncIterable<Buffer>; size: number }> => {
  if (IS_KML.test(path)) return { size: (await stat(path)).size, chunks: createReadStream(path) };
  const zip = await openZip(path);
  for await (const entry of zip.eachEntry()) {
    if (IS_KML.test(entry.fileName))
      return { size: entry.uncompressedSize, chunks: await zip.openReadStreamPromise(entry) };
  }
  throw new Error("it holds no KML document");
};

/** Streams the stations of a MOSMIX file, which unpacks to gigabytes. Throws at the first thing wrong with it. */
export const readMosmix = async (path: string, { onStation, onProgress }: Listeners): Promise<void> => {
  const { chunks, size } = await openKml(path);
  const parser = createKmlParser(onStation);
  let bytesRead = 0;
  for await (const chunk of chunks) {
    // Only the names of places, which we skip, go beyond ASCII.
    parser.write(chunk.toString());
    bytesRead += chunk.length;
    onProgress(bytesRead / size);
  }
  parser.close();
};
