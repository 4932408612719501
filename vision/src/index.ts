export { createVision } from "./createVision";
export { Refusal } from "./refusal";
export type * from "./types";
