import type { Raster } from "../image/raster";
import type { Body } from "./body/body";

/** The analysed body with its photo at the size being rendered. */
export type Scene = Body & {
  /** The look's crop of the body photo, in the picture's pixels. */
  photo: Raster;
  /** The picture's pixels to each pixel of a standard look, in which the figure and its parts are given. */
  zoom: number;
  /** How wide an edge is in this photo, in a standard look's pixels. */
  softness: number;
};
