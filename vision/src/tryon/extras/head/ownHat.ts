import { smoothStep } from "../../../geometry/scalar";
import { unionOf, where } from "../../../image/area";
import { areaOf, isInside } from "../../../image/mask";
import { chinOf } from "../../body/figure";
import { fadeLayer } from "../../draw/layer";
import type { Scene } from "../../scene";
import type { Outcome } from "../prop";
import { paintOut } from "./paintOut";
import { BROWS, type Skull } from "./skull";

/** In centimetres: how far inside a hat the head is, and how far aside the features end. */
const [HAT_THICKNESS, HALF_FACE] = [0.5, 5.5];
/** A head covering with more than this share of it below the chin is a scarf. */
const SCARF_SHARE = 0.03;

/** Paints hair or skin over what is left of the person's own hat. A headscarf, which reaches the jaw, stays. */
export const takeOffOwnHat = (skull: Skull, band: number, scene: Scene): Outcome | null => {
  const { parts, figure, zoom } = scene;
  // What is read as a hat between brows and chin is its shade.
  const hat = where(parts.head, (x, y) => {
    const { aside, up } = skull.fromPicture({ x, y });
    return Number(up > BROWS || Math.abs(aside - 0.7 * skull.face) > HALF_FACE);
  });
  const bared = paintOut(hat, isInside(unionOf(parts.skin, parts.hair)), scene);
  const belowChin = where(parts.head, (_x, y) => Number(y > chinOf(figure.pose).y));
  if (!bared || areaOf(belowChin) > SCARF_SHARE * areaOf(parts.head)) return null;
  /** In centimetres. The head rounds off above the new hat's band, and narrows below the ears. */
  const offHead = (x: number, y: number): number => {
    const { aside, up } = skull.fromPicture({ x, y });
    return Math.hypot(aside, Math.max(0, up - band, -0.9 * up)) - skull.radius + HAT_THICKNESS;
  };
  const layer = fadeLayer(bared, (x, y) => smoothStep(0.2, -0.2, offHead(x / zoom, y / zoom)));
  // On the head it is only painted over, or the background would show along its edge.
  const beside = where(parts.head, (x, y, index) => {
    const likelihood = parts.head.data[index];
    return (smoothStep(-0.6, -0.2, offHead(x, y)) * smoothStep(0.05, 0.3, likelihood)) / likelihood;
  });
  return { placed: [{ depth: "head", layer }], hides: [beside] };
};
