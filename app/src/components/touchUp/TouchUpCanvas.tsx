import type { Stroke } from "@penderie/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Path, Svg } from "react-native-svg";
import { colours, radii, space } from "../../styles/tokens";
import type { Box, Point, Size } from "../../utils/geometry";
import { IconButton } from "../common/IconButton";
import { dragged, framing, keptInside, toPhoto, transformOf, zoomed, type Camera } from "./camera";
import { CutoutPreview, type CutoutSources } from "./CutoutPreview";
import { pathOf, startStroke } from "./strokes";
import type { Draft } from "./useDraft";

export type Tool = Stroke["brush"] | "move";

type Props = {
  sources: CutoutSources;
  /** Where the piece lies, in the photo's pixels. */
  pieceBox: Box;
  draft: Draft;
  tool: Tool;
  /** In points on the screen, so that zooming in gives a finer brush. */
  brushRadius: number;
  canvas: Size;
};

const ZOOM_STEP = 1.6;
const MIDDLE = { x: 0, y: 0 };
const WET_INK = { erase: colours.danger, restore: colours.success };

/** One finger paints; two fingers move and zoom. */
export const TouchUpCanvas = ({ sources, pieceBox, draft, tool, brushRadius, canvas }: Props) => {
  const { t } = useTranslation();
  const { photo } = sources;
  const { touchUp, wetStroke } = draft;
  const [camera, setCamera] = useState(() => framing(pieceBox, canvas, touchUp.quarterTurns));

  const minScale = framing({ left: 0, top: 0, ...photo }, canvas, touchUp.quarterTurns).scale;
  const fromMiddle = ({ x, y }: Point) => ({ x: x - canvas.width / 2, y: y - canvas.height / 2 });

  const moveCamera = (move: (camera: Camera) => Camera) =>
    setCamera((current) => {
      const moved = move(current);
      return { ...moved, centre: keptInside(moved.centre, photo) };
    });
  const zoom = (factor: number, focus: Point) => moveCamera((current) => zoomed(current, factor, focus, minScale));

  const pixelUnder = (touch: Point) => toPhoto(camera, fromMiddle(touch));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .averageTouches(true)
    .onBegin((touch) => {
      if (tool !== "move") draft.lowerBrush(startStroke(tool, brushRadius / camera.scale, photo), pixelUnder(touch));
    })
    .onTouchesDown(({ numberOfTouches }) => {
      // The first finger of a pinch must leave no mark.
      if (numberOfTouches > 1) draft.dropStroke();
    })
    .onChange((touch) => {
      if (tool !== "move" && touch.numberOfPointers === 1) draft.moveBrush(pixelUnder(touch));
      else moveCamera((current) => dragged(current, { x: touch.changeX, y: touch.changeY }));
    })
    .onFinalize(draft.liftBrush);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => zoom(scaleChange, fromMiddle({ x: focalX, y: focalY })));

  const transform = transformOf(camera, canvas);
  return (
    <View style={styles.frame}>
      <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
        <View accessible role="img" aria-label={t("common.yourPicture")} style={canvas}>
          <CutoutPreview {...sources} strokes={touchUp.strokes} canvas={canvas} transform={transform} />
          {/* The stroke under the finger has a layer of its own, because masking again at every move is slow. */}
          <Svg {...canvas} style={StyleSheet.absoluteFill}>
            {wetStroke && (
              <Path
                transform={transform}
                stroke={WET_INK[wetStroke.brush]}
                opacity={0.45}
                {...pathOf(wetStroke, photo)}
              />
            )}
          </Svg>
        </View>
      </GestureDetector>
      <View style={styles.zoom}>
        <IconButton
          icon="magnify-minus-outline"
          fill="page"
          label={t("common.zoomOut")}
          onPress={() => zoom(1 / ZOOM_STEP, MIDDLE)}
        />
        <IconButton
          icon="magnify-plus-outline"
          fill="page"
          label={t("common.zoomIn")}
          onPress={() => zoom(ZOOM_STEP, MIDDLE)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colours.line },
  zoom: { position: "absolute", end: space.s, bottom: space.s, flexDirection: "row", gap: space.s },
});
