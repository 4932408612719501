import { readdir, readFile } from "node:fs/promises";
import { InferenceSession, Tensor } from "onnxruntime-node";
import type { Size } from "../geometry/box";
import type { Mask } from "../image/mask";
import { type Raster, toSharp } from "../image/raster";

const GRAPHS = new URL("../../models/", import.meta.url);

/** The backbone sees a picture as squares of this many pixels, so its sides must be multiples of it. */
export const PATCH = 14;

export type Tensors = Record<string, Tensor>;

/** Runs the graph vision/models/<name>.onnx. */
export type Models = { run(name: string, inputs: Tensors): Promise<Tensors> };

export type ModelSettings = { modelsDir: string; threads: number };

export const loadModels = async ({ modelsDir, threads }: ModelSettings): Promise<Models> => {
  const options: InferenceSession.SessionOptions = {
    intraOpNumThreads: threads,
    // Idle threads would spin on the cores that the image code needs next.
    extra: { session: { model_external_initializers_file_folder_path: modelsDir, intra_op: { allow_spinning: "0" } } },
  };
  const sessions: Record<string, InferenceSession> = {};
  for (const file of await readdir(GRAPHS)) {
    if (file.endsWith(".onnx"))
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
export type Features = { pixels: Tensor; patches: Tensor; summary: Tensor };

/** Runs the backbone on the picture stretched to `size`, with white behind whatever is transparent. */
export const extractFeatures = async (models: Models, raster: Raster, { width, height }: Size): Promise<Features> => {
  const rgb = await toSharp(raster)
    .flatten({ background: "white" })
    .resize(width, height, { fit: "fill" })
    .raw()
    .toBuffer();
  const pixels = new Tensor("uint8", rgb, [1, height, width, 3]);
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
