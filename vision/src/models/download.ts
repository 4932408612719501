import { createHash } from "node:crypto";
import { createReadStream, existsSync } from "node:fs";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import { homedir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { Presets, SingleBar } from "cli-progress";

type Weights = { file: string; url: string; bytes: number; sha256: string };

const BACKBONE: Weights = {
  file: "model.safetensors",
  url: "https://huggingface.co/facebook/dinov2-small/resolve/ed25f3a31f01632728cabb09d1542f84ab7b0056/model.safetensors",
  bytes: 88_249_960,
  sha256: "ae1e99fcefd534ed978cdeb8326f08030c96e28b7a81ffcbc98a857c84d14be1",
};

export const DEFAULT_MODELS_DIR = join(homedir(), ".cache", "penderie");

export const MODELS_DIR = process.env.MODELS_DIR ?? DEFAULT_MODELS_DIR;

const isIntact = async (path: string, weights: Weights): Promise<boolean> => {
  const hash = createHash("sha256");
  await pipeline(createReadStream(path), hash);
  return hash.digest("hex") === weights.sha256;
};

async function* fetchWithProgress({ url, bytes }: Weights): AsyncGenerator<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
  const format = `Downloading the vision model (${Math.round(bytes / 1e6)} MB) {bar} {percentage}%`;
  const bar = new SingleBar({ format, noTTYOutput: true }, Presets.shades_classic);
  bar.start(bytes, 0);
  try {
    for await (const chunk of response.body) {
      bar.increment(chunk.length);
      yield chunk;
    }
  } finally {
    bar.stop();
  }
}

/** Leaves an intact copy of the backbone's weights in the folder, downloading one if it is missing or damaged. */
export const downloadBackbone = async (modelsDir: string, weights = BACKBONE): Promise<void> => {
  const path = join(modelsDir, weights.file);
  if (existsSync(path) && (await isIntact(path, weights))) return;
  const partial = `${path}.${process.pid}.partial`;
  try {
    await mkdir(modelsDir, { recursive: true });
    await writeFile(partial, fetchWithProgress(weights));
    if (!(await isIntact(partial, weights))) throw new Error("the file arrived damaged");
    await rename(partial, path);
  } catch (cause) {
    await rm(partial, { force: true });
    throw new Error(
      `Could not download the vision model: ${(cause as Error).message}.\n` +
        `Check the connection and start again, or download\n  ${weights.url}\nyourself and save it as\n  ${path}`,
      { cause },
    );
  }
};
