import type { Side } from "../../../geometry/point";
import { bell, lerp, smoothStep } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { colourAt, type Rgb } from "../../../image/raster";
import type { Lighting } from "../../body/lighting";
import { develop } from "../../draw/develop";
import type { Scene } from "../../scene";
import type { Outcome } from "../prop";
import { BOOT, toBoot, toCreasedBoot, weltAt } from "./bootShape";
import { cutOf } from "./cut";
import { floorShadow } from "./floorShadow";
import type { ShoeColours } from "./plan";
import { onFoot, shadeAnkle } from "./shin";
import { paintSpots, sight, type Spot } from "./sight";
import { standModel } from "./stance";

/** In grey levels: what leather mirrors of the sky, and of the main light when that is soft and when it is hard; and its share of the floor. */
const GLOSS = { sky: 30, light: [80, 130], floor: 0.13 } as const;
const DAYLIGHT: Rgb = [0.93, 1, 1.12];
/** The share of that light by how far the leather faces up. */
// prettier-ignore
const GLINT: Profile = [[-0.25, 0], [0.05, 0.4], [0.3, 0.5], [0.55, 1], [0.85, 0]];
const SHAFT = { from: 4, radius: 3.45, top: BOOT.height };
/** In centimetres: the top of the shaft is its mouth, which is left to the leg. */
const MOUTH = [0.55, 0.85] as const;

const colourOf = ({ place, facing }: Spot, colours: ShoeColours, floor: Rgb, { side, hardness }: Lighting): Rgb => {
  const { x, y, z } = facing;
  const aboveSole = place.y - weltAt(place.z);
  const ofSky = smoothStep(-0.15, 0.7, y) * lerp(0.45, 1, (1 - Math.abs(z)) ** 2);
  const ofFloor = GLOSS.floor * smoothStep(0.35, -0.1, y) * lerp(0.25, 1, x ** 4);
  const ofLight = bell(x, 0.45 * side, 0.22) * profileAt(GLINT, y);
  const gloss = GLOSS.sky * ofSky + lerp(...GLOSS.light, hardness) * ofLight;
  const polish = aboveSole < 0.1 ? 0.4 : smoothStep(0.1, 1, aboveSole);
  return colours[aboveSole < 0.1 ? "sole" : "upper"].map(
    (level, channel) =>
      level * (0.8 + 0.3 * y + 0.2 * x * side) +
      polish * gloss * DAYLIGHT[channel] * (1 - level / 255) +
      ofFloor * floor[channel],
  ) as Rgb;
};

export const wearPlainBoot = (colours: ShoeColours, side: Side, scene: Scene): Outcome["placed"] => {
  const stance = standModel(side, cutOf("boots").heel, scene);
  const floor = colourAt(scene.emptyView, { x: stance.ankle.x, y: stance.ground });
  const boot = paintSpots(sight(toBoot, SHAFT, stance, scene, toCreasedBoot), (spot) => [
    ...colourOf(spot, colours, floor, scene.lighting),
    smoothStep(...MOUTH, BOOT.height - spot.place.y),
  ]);
  const shade = shadeAnkle(side, stance.ground - (BOOT.height - 3.2) * stance.cm, scene);
  return [
    { depth: "behind", layer: floorShadow(boot, stance, scene) },
    ...onFoot([shade, develop(boot, scene)], side, scene),
  ];
};
