import { LIMITS, type Garment, type Stroke, type TouchUp } from "@penderie/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { touchUpGarment } from "../../store";
import { space } from "../../styles/tokens";
import { scaleBox } from "../../utils/geometry";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Header } from "../common/Header";
import { IconButton } from "../common/IconButton";
import { Measured } from "../common/Measured";
import { RoundAction } from "../common/RoundAction";
import { Screen } from "../common/Screen";
import { showToast } from "../common/toast";
import { useAttempt } from "../common/useAttempt";
import { BRUSHES, BrushSizes, type BrushSize } from "./BrushSizes";
import type { CutoutSources } from "./CutoutPreview";
import { DiscardGuard } from "./DiscardGuard";
import { TouchUpCanvas, type Tool } from "./TouchUpCanvas";

type Props = { garment: Garment; sources: CutoutSources };

const TOOLS = [
  ["erase", "eraser"],
  ["restore", "brush"],
  ["move", "cursor-move"],
] as const;
const WHOLE_PHOTO = { left: 0, top: 0, width: 1, height: 1 };

export const TouchUpEditor = ({ garment, sources }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attempt, isBusy } = useAttempt();
  const [tool, setTool] = useState<Tool>("erase");
  const [brushSize, setBrushSize] = useState<BrushSize>("medium");
  const [steps, setSteps] = useState<TouchUp[]>([]);
  const [isSaved, setIsSaved] = useState(false);

  // Leaves a render after saving, when the guard has let go.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const touchUp = steps.at(-1) ?? { strokes: [], quarterTurns: garment.quarterTurns };
  const pieceBox = scaleBox(
    (!garment.uncropped && garment.pieces.at(garment.pieceIndex)?.box) || WHOLE_PHOTO,
    sources.photo,
  );
  const addStep = (change: Partial<TouchUp>) => setSteps([...steps, { ...touchUp, ...change }]);

  const handleStroke = (stroke: Stroke) => {
    if (touchUp.strokes.length < LIMITS.strokesPerTouchUp) addStep({ strokes: [...touchUp.strokes, stroke] });
    else showToast(t("touchUp.saveFirst"));
  };

  const handleSave = async () => setIsSaved((await attempt(touchUpGarment(garment.id, touchUp))).ok);

  const header = (
    <Header title={t("touchUp.title")} onBack={navigation.goBack}>
      <IconButton
        icon="undo"
        label={t("common.undo")}
        isDisabled={steps.length === 0}
        onPress={() => setSteps(steps.slice(0, -1))}
      />
    </Header>
  );

  return (
    <Screen
      header={header}
      footer={<Button label={t("common.save")} isBusy={isBusy} isDisabled={steps.length === 0} onPress={handleSave} />}
    >
      <Measured style={styles.canvas}>
        {(canvas) => (
          <>
            <TouchUpCanvas
              // Turning the photo frames the piece afresh.
              key={touchUp.quarterTurns}
              sources={sources}
              pieceBox={pieceBox}
              touchUp={touchUp}
              tool={tool}
              brushRadius={BRUSHES[brushSize]}
              canvas={canvas}
              onStroke={handleStroke}
            />
            {tool !== "move" && (
              <View style={styles.brushSizes}>
                <BrushSizes selected={brushSize} onSelect={setBrushSize} />
              </View>
            )}
          </>
        )}
      </Measured>
      <AppText variant="caption" colour="textSecondary" isCentred>
        {t("touchUp.hint")}
      </AppText>
      <View style={styles.tools}>
        {TOOLS.map(([name, icon]) => (
          <RoundAction
            key={name}
            role="radio"
            icon={icon}
            label={t(`touchUp.${name}`)}
            isOn={name === tool}
            onPress={() => setTool(name)}
          />
        ))}
        <RoundAction
          icon="rotate-right"
          label={t("touchUp.rotate")}
          onPress={() => addStep({ quarterTurns: (touchUp.quarterTurns + 1) % 4 })}
        />
      </View>
      <DiscardGuard hasChanges={steps.length > 0 && !isSaved} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  canvas: { minHeight: 280 },
  brushSizes: { position: "absolute", start: space.s, bottom: space.s },
  tools: { flexDirection: "row" },
});
