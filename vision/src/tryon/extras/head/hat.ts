import type { Layer } from "../../draw/layer";
import type { Scene } from "../../scene";
import type { HatPhoto } from "./levelHat";
import type { Skull } from "./skull";

type Hat = {
  layer: Layer;
  /** The underside of a brim, seen past the head. */
  behind?: Layer;
  /** How many centimetres above the eyes it grips the sides of the head. */
  band: number;
  /** In units: how far it stands out over the face. */
  overhang: number;
};

export type ShapeHat = (hat: HatPhoto, skull: Skull, scene: Scene) => Hat;
