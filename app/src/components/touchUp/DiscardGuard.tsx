import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { useSheet } from "../common/useSheet";

type Props = { hasChanges: boolean };

/** Asks before a back arrow, swipe or button throws unsaved work away. */
export const DiscardGuard = ({ hasChanges }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, subject: leave, open, closeThen } = useSheet<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => open(data.action));

  const onPress = () => closeThen(() => leave && navigation.dispatch(leave));

  return (
    <ConfirmSheet
      {...state}
      title={t("touchUp.discardTitle")}
      message={t("touchUp.discardMessage")}
      confirm={{ label: t("touchUp.discard"), onPress }}
    />
  );
};
