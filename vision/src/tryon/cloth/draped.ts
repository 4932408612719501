import type { Sides } from "../../geometry/point";
import type { Strip } from "../../geometry/strip";
import type { Figure } from "../body/figure";
import { develop } from "../draw/develop";
import { type Layer, mergeLayers } from "../draw/layer";
import { drawPanel, type Panel, type Texture } from "../draw/panel";
import type { Scene } from "../scene";
import type { Fit } from "./fit";
import type { Bulk } from "./hang";

/** What a garment is put on. */
export type Form = {
  figure: Figure;
  fit: Fit;
  bulk: Bulk;
  /** Below this it would hide all of the piece under it. */
  lowestHem: number;
  /** The least height down to which other pieces lie over it. */
  heldTo: number;
};

export type ClothPanel = Panel & { texture: Texture };

export const drawCloth = (panels: ClothPanel[], scene: Scene): Layer =>
  develop(mergeLayers(panels.map((panel) => drawPanel(panel, panel.texture, scene))), scene);

/** A garment laid on the figure, ready to draw. */
export type Draped = {
  /** Seen past the body: the inside of a collar, a hood, the lining of an open coat. */
  back: ClothPanel[];
  front: ClothPanel[];
  /** Those panels of `front` that make a hood. */
  hood: ClothPanel[];
  /** One panel for each part of the arm that the sleeve reaches. */
  sleeves: Sides<ClothPanel[]> | null;
  /** How far down the arm the sleeves go, from 0 at the shoulder to 1 at the wrist. */
  sleeveReach: number;
  outline: Strip;
  /** The height of the hem. */
  hem: number;
};

/** A garment on the trunk and legs. Its sleeves wait for the arms, whose pose depends on where the pockets fall. */
export type Hung = Omit<Draped, "sleeves"> & {
  sleevesOn?: (posed: Figure) => { sleeves: Sides<ClothPanel[]>; underarms: ClothPanel[] } | null;
};
