import type { Stroke } from "@penderie/core";
import { memo, useId } from "react";
import { StyleSheet } from "react-native";
import { Defs, G, Image, Mask, Path, Rect, Svg } from "react-native-svg";
import type { Size } from "../../utils/geometry";
import { pathOf } from "./strokes";

export type CutoutSources = {
  photo: Size;
  photoUri: string;
  /** Absent for an uncropped garment, all of which is kept. */
  maskUri: string | undefined;
};

type Props = CutoutSources & { strokes: Stroke[]; canvas: Size; transform: string };

const MASK_INK = { restore: "white", erase: "black" };
const GHOST_OPACITY = 0.2;

/** The sticker as the strokes would leave it, over a ghost of the rest of its photo. */
export const CutoutPreview = memo(({ photo, photoUri, maskUri, strokes, canvas, transform }: Props) => {
  const maskId = useId();
  return (
    <Svg {...canvas} style={StyleSheet.absoluteFill}>
      <Defs>
        <Mask id={maskId} maskUnits="userSpaceOnUse" x={0} y={0} {...canvas}>
          <G transform={transform}>
            {maskUri ? (
              <Image href={maskUri} preserveAspectRatio="none" {...photo} />
            ) : (
              <Rect fill={MASK_INK.restore} {...photo} />
            )}
            {strokes.map((stroke, index) => (
              <Path key={index} stroke={MASK_INK[stroke.brush]} {...pathOf(stroke, photo)} />
            ))}
          </G>
        </Mask>
      </Defs>
      <Image href={photoUri} transform={transform} opacity={GHOST_OPACITY} {...photo} />
      <G mask={`url(#${maskId})`}>
        <Image href={photoUri} transform={transform} {...photo} />
      </G>
    </Svg>
  );
});
CutoutPreview.displayName = "CutoutPreview";
