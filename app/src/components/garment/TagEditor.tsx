import { LIMITS, type Garment } from "@penderie/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { editGarment, selectTags, useAppDispatch, useAppSelector } from "../../store";
import { space } from "../../styles/tokens";
import { Button } from "../common/Button";
import { Chip } from "../common/Chip";
import { Sheet } from "../common/Sheet";
import { TextField } from "../common/TextField";
import { useSheet } from "../common/useSheet";
import { Wrap } from "../common/Wrap";
import { TagChips } from "../wardrobe/TagChips";
import { withTypedTags } from "./withTypedTags";

type Props = { garment: Garment };

export const TagEditor = ({ garment }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const known = useAppSelector(selectTags);
  const sheet = useSheet();
  const [typed, setTyped] = useState("");
  const [isRefused, setIsRefused] = useState(false);

  const save = (tags: string[], text: string) => {
    const accepted = withTypedTags(tags, text, known);
    setIsRefused(!accepted);
    if (accepted) dispatch(editGarment(garment.id, { tags: accepted }));
    return accepted;
  };

  const handleSubmit = () => {
    if (typed && save(garment.tags, typed)) setTyped("");
  };

  // Leaving keeps what was typed.
  const handleClose = () => {
    handleSubmit();
    sheet.state.onClose();
  };

  return (
    <Wrap style={styles.tags}>
      {garment.tags.map((tag) => (
        <Chip key={tag} label={tag} onPress={sheet.open} />
      ))}
      <Chip icon="plus" label={t("tags.add")} onPress={sheet.open} />
      <Sheet
        {...sheet.state}
        onClose={handleClose}
        title={t("tags.title")}
        footer={<Button label={t("common.done")} onPress={handleClose} />}
      >
        <TextField
          label={t("tags.new")}
          placeholder={t("tags.example")}
          value={typed}
          error={isRefused ? t("tags.limit", { limit: LIMITS.tagsPerGarment }) : undefined}
          maxLength={LIMITS.tagLength}
          autoCapitalize="none"
          submitBehavior="submit"
          onChangeText={setTyped}
          onSubmitEditing={handleSubmit}
        />
        <Wrap>
          <TagChips selected={garment.tags} onChange={(tags) => save(tags, "")} />
        </Wrap>
      </Sheet>
    </Wrap>
  );
};

const styles = StyleSheet.create({
  // The chips' touch targets already keep them apart from their neighbours.
  tags: { rowGap: 0, marginTop: -space.xs, marginBottom: -space.m },
});
