import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet, type SheetState } from "./Sheet";

type Props = SheetState & {
  title: string;
  message: string;
  confirm: ComponentProps<typeof Button>;
  children?: ReactNode;
};

/** Asks before something that cannot be undone. */
export const ConfirmSheet = ({ message, confirm, children, ...sheet }: Props) => {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button variant="danger" {...confirm} />
          <Button variant="plain" label={t("common.cancel")} onPress={sheet.onClose} />
        </>
      }
    >
      <AppText colour="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
};
