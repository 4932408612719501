import type { Plan } from "@penderie/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAttempt } from "../../hooks/useAttempt";
import { deleteEverything } from "../../store";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { ListRow } from "../common/ListRow";
import { Notice } from "../common/Notice";
import { Spinner } from "../common/Spinner";
import { TextField } from "../common/TextField";
import { showToast } from "../common/toast";
import { useSheet } from "../common/useSheet";

type Props = { plan: Plan };

const CONFIRMATION = "DELETE";

export const DeleteEverythingRow = ({ plan }: Props) => {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { attempt, isBusy: isDeleting } = useAttempt();
  const [typed, setTyped] = useState("");

  const handleOpen = () => {
    setTyped("");
    if (!isDeleting) sheet.open();
  };

  const handleDelete = async () => {
    const outcome = await attempt(deleteEverything());
    if (outcome.ok) showToast(t("settings.deleted"), { type: "success" });
  };

  return (
    <>
      <ListRow label={t("settings.delete")} isDanger adornment={isDeleting && <Spinner />} onPress={handleOpen} />
      <ConfirmSheet
        {...sheet.state}
        title={t("settings.delete")}
        message={t("settings.deleteMessage")}
        confirm={{
          label: t("settings.delete"),
          isDisabled: typed.normalize("NFKC").trim().toUpperCase() !== CONFIRMATION,
          onPress: () => sheet.closeThen(handleDelete),
        }}
      >
        {plan !== "none" && plan !== "trial" && (
          <Notice icon="information-outline" message={t("settings.deletePlanNote")} />
        )}
        <TextField
          label={t("settings.deleteConfirm", { word: CONFIRMATION })}
          value={typed}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={setTyped}
        />
      </ConfirmSheet>
    </>
  );
};
