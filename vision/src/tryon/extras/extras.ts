import type { GarmentFacts } from "@penderie/core";
import type { Point, Side } from "../../geometry/point";
import type { Mask } from "../../image/mask";
import type { View } from "../../types";
import type { Stacked } from "../draw/compose";
import type { Shoe } from "./shoes/traceShoes";

export type ExtraAnalysis = { view: View; shoes?: Shoe[] };

/** A piece that is put on as it is, not draped: shoes, a hat, an accessory, or a second garment of one category. */
export type Extra = ExtraAnalysis & { id: string; facts: GarmentFacts; sticker: Uint8Array };

/**
 * From back to front: `behind` the body; `feet` over the legs and under hems; `inner` over top and bottom but under
 * an outer; `outer` over that but under the arms; `arms` over sleeves and hands but under hair; `head` over all.
 */
export type Depth = "behind" | "feet" | "inner" | "outer" | "arms" | "head";

type Placed = Stacked & { depth: Depth };

export type Grip = Point & { side: Side };

export type Extras = {
  placed: Placed[];
  /** What they replace, to be painted out: old shoes, hair above a brim. In a standard look's pixels. */
  hides: Mask[];
  /** Where hands close round the handles of bags. */
  grips: Grip[];
  /** Those beside the figure that a photo from another angle would let it wear. */
  besideIds: string[];
};
