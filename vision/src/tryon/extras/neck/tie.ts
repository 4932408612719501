import { wholeOf } from "../../../geometry/box";
import { arch, lerp, offCentre } from "../../../geometry/scalar";
import { type Profile, profileAt } from "../../../geometry/series";
import { boxPatch } from "../../../geometry/strip";
import type { Panel } from "../../draw/panel";
import { isUnderOuter } from "../outer";
import { paint, type PutOn } from "../prop";
import { lengthOfCloth } from "../swatch";
import { measureChest } from "./chest";

/** Half widths by the distance below the base of the neck, in centimetres. */
const TIE_BLADE: Profile = [
  [7, 0.9],
  [12, 2],
  [46, 3.9],
  [50.5, 0.1],
];
const TIE_KNOT: Profile = [
  [4, 1.7],
  [5, 2],
  [8.4, 1],
];
/** In centimetres. */
const [KNOT_DROP, BAND_WIDTH] = [5.2, 1.8];

export const putOnTie: PutOn = ({ mask, cutOut, filled }, scene, { worn }) => {
  const { radius, at } = measureChest(scene);
  if (isUnderOuter(at(0, TIE_BLADE[0][0]), worn, scene)) return "noPlace";
  const shaped = (profile: Profile, slimness: number): Panel => ({
    source: lengthOfCloth(mask, slimness),
    target: (u, v) => {
      const down = lerp(profile[0][0], profile[profile.length - 1][0], v);
      return at(offCentre(u) * profileAt(profile, down), down);
    },
    turn: (u) => 0.7 * offCentre(u),
  });
  const aspect = mask.height / mask.width;
  const isBow = aspect > 0.3 && aspect < 0.7;
  const bow: Panel = {
    source: boxPatch(wholeOf(mask)),
    target: (u, v) => at(6 * offCentre(u), KNOT_DROP + 6 * aspect * offCentre(v)),
  };
  // With no collar to run under, its band shows all the way round the neck.
  const band: Panel = {
    source: (u, v) => lengthOfCloth(mask, 7)(v, u),
    target: (u, v) => at(radius * offCentre(u), lerp(-0.5, KNOT_DROP, arch(u) ** 0.7) + BAND_WIDTH * (v - 0.5)),
    exposure: (u) => lerp(0.55, 0.85, arch(u)),
  };
  const layers = [
    paint(band, filled, scene),
    ...(isBow
      ? [paint(bow, cutOut, scene)]
      : [shaped(TIE_BLADE, 7), shaped(TIE_KNOT, 1)].map((panel) => paint(panel, filled, scene))),
  ];
  return { placed: layers.map((layer) => ({ depth: "inner", layer, shadow: { strength: 0.45, lift: 0.012 } })) };
};
