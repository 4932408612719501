import { LIMITS, type Garment } from "@penderie/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAttempt } from "../../hooks/useAttempt";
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
import { BRUSHES, BrushSizes, type BrushSize } from "./BrushSizes";
import type { CutoutSources } from "./CutoutPreview";
import { DiscardGuard } from "./DiscardGuard";
import { TouchUpCanvas, type Tool } from "./TouchUpCanvas";
import { useDraft } from "./useDraft";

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
  const draft = useDraft(garment.quarterTurns, sources.photo);
  const [isSaved, setIsSaved] = useState(false);

  // Leaves a render after saving, when the guard has let go.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const pieceBox = scaleBox(
    (!garment.uncropped && garment.pieces.at(garment.pieceIndex)?.box) || WHOLE_PHOTO,
    sources.photo,
  );
  const isFull = draft.touchUp.strokes.length >= LIMITS.strokesPerTouchUp;

  const handleSave = async () => setIsSaved((await attempt(touchUpGarment(garment.id, draft.touchUp))).ok);

  const header = (
    <Header title={t("touchUp.title")} onBack={navigation.goBack}>
      <IconButton icon="undo" label={t("common.undo")} isDisabled={!draft.hasChanges} onPress={draft.undo} />
    </Header>
  );

  return (
    <Screen
      header={header}
      footer={<Button label={t("common.save")} isBusy={isBusy} isDisabled={!draft.hasChanges} onPress={handleSave} />}
    >
      <Measured style={styles.canvas}>
        {(canvas) => (
          <>
            <TouchUpCanvas
              // Turning the photo frames the piece afresh.
              key={draft.touchUp.quarterTurns}
              sources={sources}
              pieceBox={pieceBox}
              draft={draft}
              tool={isFull ? "move" : tool}
              brushRadius={BRUSHES[brushSize]}
              canvas={canvas}
            />
            {tool !== "move" && (
              <View style={styles.brushSizes}>
                <BrushSizes selected={brushSize} onSelect={setBrushSize} />
              </View>
            )}
          </>
        )}
      </Measured>
      <AppText variant="caption" colour={isFull ? "danger" : "textSecondary"} isCentred>
        {t(isFull ? "touchUp.saveFirst" : "touchUp.hint")}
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
        <RoundAction icon="rotate-right" label={t("touchUp.rotate")} onPress={draft.turn} />
      </View>
      <DiscardGuard hasChanges={draft.hasChanges && !isSaved} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  canvas: { minHeight: 280 },
  brushSizes: { position: "absolute", start: space.s, bottom: space.s },
  tools: { flexDirection: "row" },
});
