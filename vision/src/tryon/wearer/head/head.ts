import { scaleBox } from "../../../geometry/box";
import { lerp, smoothStep } from "../../../geometry/scalar";
import { middleOf } from "../../../geometry/strip";
import { type Area, areaIn, firm, unionOf, where, without } from "../../../image/area";
import { nearnessTo } from "../../../image/distance";
import { sampleMask } from "../../../image/mask";
import { belowJawOf } from "../../body/head/jaw";
import { fadeLayer, type Layer, mergeLayers, opacityOf } from "../../draw/layer";
import { liftFinely } from "../../draw/lift";
import type { Scene } from "../../scene";
import { withHairEnds } from "./hairEnds";
import { paintJaw } from "./hiddenJaw";

/** In pixels from an old collar: where the face starts to have its colour, and where it has little else. */
const TINTED = { from: 5, fully: 2 };
/** In units: how far past the jaw the face fades out: at a bare chin, and at the cheeks or where there may be a beard. */
const PAST_JAW = [0.016, 0.045] as const;

/** Face, hair, glasses and head covering: what stays in front of every garment, pixel for pixel. */
export const headMask = ({ figure, parts }: Scene): Area => {
  const belowJaw = belowJawOf(figure);
  const face = where(without(parts.skin, parts.arms), (x, y) => smoothStep(0.06, 0.025, belowJaw({ x, y })));
  return firm(unionOf(face, parts.hair, parts.glasses, parts.head));
};

/** Lifting takes the background's tint out of an edge, which would harden it where no layer lies `behind`. */
const liftOffLayers = (head: Area, behind: Layer[], scene: Scene): Layer => {
  const [lifted, { photo }] = [liftFinely(head, scene), scene];
  const { left, top, width, height, data } = lifted;
  for (let y = top, at = 0; y < top + height; y++) {
    for (let x = left, from = 4 * (y * photo.width + left); x < left + width; x++, at += 4, from += 4) {
      if (!data[at + 3] || data[at + 1] === photo.data[from + 1]) continue;
      const share = opacityOf(behind, { x, y });
      for (let channel = 0; channel < 3; channel++)
        data[at + channel] = lerp(photo.data[from + channel], data[at + channel], share);
    }
  }
  return lifted;
};

/** The head from the photo, to lie on the layers `behind`. Jaw and hair are mended where they lay on the old clothes. */
export const liftHead = (head: Area, oldClothes: Area, behind: Layer[], scene: Scene): Layer => {
  const { parts, figure, zoom } = scene;
  const whole = liftOffLayers(head, behind, scene);
  const near = nearnessTo(without(areaIn(oldClothes, scaleBox(whole, 1 / zoom)), parts.head), TINTED.from);
  const tinted = where(
    near,
    (_x, y, index) =>
      (smoothStep(figure.pose.nose.y - 1, middleOf(figure.pose.mouth).y, y) *
        smoothStep(0, TINTED.from - TINTED.fully, near.data[index])) /
      near.data[index],
  );
  const [belowJaw, mouth] = [belowJawOf(figure), middleOf(figure.pose.mouth).y];
  const lifted = fadeLayer(whole, (column, row) => {
    const [x, y] = [column / zoom, row / zoom];
    const index = Math.floor(y) * head.width + Math.floor(x);
    if (parts.hair.data[index] + parts.head.data[index] + parts.glasses.data[index] > parts.skin.data[index]) return 1;
    const pastJaw = lerp(...PAST_JAW, Math.max(figure.brawn, smoothStep(0.06, 0.025, (y - mouth) / figure.unit)));
    // Under the jaw skin melts into the neck, or its shadow would draw a line there.
    return (1 - sampleMask(tinted, x, y)) * smoothStep(pastJaw, pastJaw / 3, belowJaw({ x, y }));
  });
  return withHairEnds(mergeLayers([paintJaw(tinted, scene), lifted]), oldClothes, scene);
};
