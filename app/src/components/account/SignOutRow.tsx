import { useTranslation } from "react-i18next";
import { selectUnsentCount, signOut, useAppDispatch, useAppSelector } from "../../store";
import { leftToRight } from "../../utils/leftToRight";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { ListRow } from "../common/ListRow";
import { Notice } from "../common/Notice";
import { useSheet } from "../common/useSheet";

type Props = { address: string | null };

export const SignOutRow = ({ address }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheet = useSheet();
  const count = useAppSelector(selectUnsentCount);

  return (
    <>
      <ListRow label={t("settings.signOut")} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.state}
        title={t("settings.signOutTitle")}
        message={t("settings.signOutMessage", { address: address && leftToRight(address) })}
        confirm={{
          label: t("settings.signOut"),
          variant: count > 0 ? "danger" : "primary",
          onPress: () => sheet.closeThen(() => dispatch(signOut())),
        }}
      >
        {count > 0 && (
          <Notice icon="alert-outline" message={t("settings.unsent", { count })} fill="dangerSoft" ink="danger" />
        )}
      </ConfirmSheet>
    </>
  );
};
