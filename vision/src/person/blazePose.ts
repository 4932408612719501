import { Tensor } from "onnxruntime-node";
import { type Box, clipBox, scaleSize, squareAround } from "../geometry/box";
import { distance, type Point } from "../geometry/point";
import { clamp } from "../geometry/scalar";
import { type Mask, maskFrom } from "../image/mask";
import { type Raster, toSharp } from "../image/raster";
import { masksOf, type Models } from "../models/runtime";
import type { Landmark } from "./person";

const INPUT_SIDE = 256;
/** Two landmarks beyond the body's own: the middle of the hips, and a point on the circle that holds the body. */
const [CENTRE, RIM] = [33, 34];
/** BlazePose was trained on squares this many times that circle's radius. */
const SIDE_PER_RADIUS = 2.5;
/** How many heatmap cells each way a landmark may be moved. */
const HEATMAP_REACH = 3;

/** What BlazePose sees in one square of a photo, in the photo's pixels. */
export type Sighting = {
  /** How sure it is that anyone is there, from 0 to 1. */
  presence: number;
  /** In BlazePose's own order. */
  landmarks: Landmark[];
  /** The landmarks in metres from the hips, with z growing away from the camera. */
  skeleton: (Point & { z: number })[];
  /** A rough outline of this one person, stretched over `square`. */
  silhouette: Mask;
  square: Box;
  /** The square that frames this person best. */
  nextSquare: Box;
};

const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

/** The square at the model's size, black where it leaves the photo. */
const cutSquare = async (photo: Raster, square: Box): Promise<Tensor> => {
  const seen = clipBox(square, photo);
  const zoom = INPUT_SIDE / Math.max(square.width, seen.width, seen.height);
  const { width, height } = scaleSize(seen, zoom);
  const left = clamp(Math.round((seen.left - square.left) * zoom), 0, INPUT_SIDE - width);
  const top = clamp(Math.round((seen.top - square.top) * zoom), 0, INPUT_SIDE - height);
  const rgb = await toSharp(photo)
    .extract(seen)
    .flatten({ background: "white" })
    .resize(width, height, { fit: "fill", kernel: "linear" })
    .extend({ left, top, right: INPUT_SIDE - width - left, bottom: INPUT_SIDE - height - top })
    .raw()
    .toBuffer();
  return new Tensor("uint8", rgb, [1, INPUT_SIDE, INPUT_SIDE, 3]);
};

/** Moves a point, given in shares of the square, to the middle of the heat around it if there is a clear peak. */
const settle = (point: Point, { width, height, data }: Mask): Point => {
  const [column, row] = [Math.floor(point.x * width), Math.floor(point.y * height)];
  let [total, peak, sumX, sumY] = [0, 0, 0, 0];
  for (let y = Math.max(0, row - HEATMAP_REACH); y <= Math.min(height - 1, row + HEATMAP_REACH); y++) {
    for (let x = Math.max(0, column - HEATMAP_REACH); x <= Math.min(width - 1, column + HEATMAP_REACH); x++) {
      const heat = sigmoid(data[y * width + x]);
      peak = Math.max(peak, heat);
      total += heat;
      sumX += heat * x;
      sumY += heat * y;
    }
  }
  return peak < 0.5 ? point : { x: sumX / total / width, y: sumY / total / height };
};

export const sight = async (models: Models, size: "full" | "heavy", photo: Raster, square: Box): Promise<Sighting> => {
  const outputs = await models.run(`pose-${size}`, { pixels: await cutSquare(photo, square) });
  const landmarks = masksOf(outputs.heatmaps).map((heatmap, index): Landmark => {
    const [x, y, , visibility, inFrame] = (outputs.landmarks.data as Float32Array).subarray(index * 5);
    const share = settle({ x: x / INPUT_SIDE, y: y / INPUT_SIDE }, heatmap);
    return {
      x: square.left + share.x * square.width,
      y: square.top + share.y * square.height,
      visibility: sigmoid(Math.min(visibility, inFrame)),
    };
  });
  const metres = outputs.skeleton.data as Float32Array;
  const [outline] = masksOf(outputs.silhouette);
  return {
    presence: Number(outputs.presence.data[0]),
    landmarks,
    skeleton: landmarks.map((_, at) => ({ x: metres[at * 3], y: metres[at * 3 + 1], z: metres[at * 3 + 2] })),
    silhouette: maskFrom(outline, (index) => sigmoid(outline.data[index])),
    square,
    nextSquare: squareAround(landmarks[CENTRE], SIDE_PER_RADIUS * distance(landmarks[CENTRE], landmarks[RIM])),
  };
};
