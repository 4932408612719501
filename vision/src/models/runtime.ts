import { readdir, readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname } from "node:path";
import { InferenceSession, Tensor } from "onnxruntime-node";
import type { Size } from "../geometry/box";
import type { Mask } from "../image/mask";
import { type Raster, toSharp } from "../image/raster";

// Unless this is set before its first session, onnxruntime reports each machine and its use to Microsoft.
process.env.ORT_DISABLE_TELEMETRY = "1";

const GRAPHS = new URL("../../models/", import.meta.url);
/** The pose graphs take their weights from Google's package, as the backbone takes its own from `modelsDir`. */
const POSE_WEIGHTS_DIR = dirname(createRequire(import.meta.url).resolve("@mediapipe/pose"));

/** The backbone sees a picture as squares of this many pixels, so its sides must be multiples of it. */
export const PATCH = 14;

export type Tensors = Record<string, Tensor>;

/** Runs the graph vision/models/<name>.onnx. */
export type Models = { run(name: string, inputs: Tensors): Promise<Tensors> };

export type ModelSettings = { modelsDir: string; threads: number };

export const loadModels = async ({ modelsDir, threads }: ModelSettings): Promise<Models> => {
  const optionsFor = (weightsDir: string): InferenceSession.SessionOptions => ({
    intraOpNumThreads: threads,
    // Each graph would keep its own peak of memory for good, where they can share one.
    enableCpuMemArena: false,
    enableMemPattern: false,
    // Idle threads would spin on the cores that the image code needs next.
    extra: { session: { model_external_initializers_file_folder_path: weightsDir, intra_op: { allow_spinning: "0" } } },
  });
  const sessions: Record<string, InferenceSession> = {};
  for (const file of await readdir(GRAPHS)) {
    if (!file.endsWith(".onnx")) continue;
    const options = optionsFor(file.startsWith("pose") ? POSE_WEIGHTS_DIR : modelsDir);
    sessions[file] = await InferenceSession.create(await readFile(new URL(file, GRAPHS)), options);
  }
  return {
    run: (name, inputs) => {
      const session = sessions[`${name}.onnx`];
      return session.run(Object.fromEntries(session.inputNames.map((input) => [input, inputs[input]])));
    },
  };
};

/** What a head may take as input: `pixels` [1, H, W, 3], `patches` [1, 1536, H/14, W/14] and `summary` [1, 1536]. */
type Features = { pixels: Tensor; patches: Tensor; summary: Tensor };

/** The picture stretched to `size`, with white behind whatever is transparent. */
export const pixelsOf = async (raster: Raster, { width, height }: Size): Promise<Tensor> => {
  const rgb = await toSharp(raster)
    .flatten({ background: "white" })
    .resize(width, height, { fit: "fill" })
    .raw()
    .toBuffer();
  return new Tensor("uint8", rgb, [1, height, width, 3]);
};

export const extractFeatures = async (models: Models, raster: Raster, size: Size): Promise<Features> => {
  const pixels = await pixelsOf(raster, size);
  const { patches, summary } = await models.run("backbone", { pixels });
  return { pixels, patches, summary };
};

/** The channels of a [1, C, H, W] output. */
export const masksOf = (tensor: Tensor): Mask[] => {
  const [, channels, height, width] = tensor.dims;
  const data = tensor.data as Float32Array;
  const area = width * height;
  return Array.from({ length: channels }, (_, at) => ({
    width,
    height,
    data: data.subarray(at * area, (at + 1) * area),
  }));
};
