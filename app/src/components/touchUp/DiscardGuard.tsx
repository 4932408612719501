import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { useSheet } from "../common/useSheet";

type Props = { hasChanges: boolean };

/** Asks before a back arrow, swipe or button throws unsaved work away. */
export const DiscardGuard = ({ hasChanges }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, subject: leave, open, closeThen } = useSheet<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => open(data.action));

  return (
    <Sheet {...state} title={t("touchUp.discardTitle")}>
      <Button label={t("touchUp.keepEditing")} onPress={state.onClose} />
      <Button
        variant="secondary"
        label={t("touchUp.discard")}
        onPress={() => closeThen(() => leave && navigation.dispatch(leave))}
      />
    </Sheet>
  );
};
