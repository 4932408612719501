import { useTranslation } from "react-i18next";
import { openSheet, selectHasConsent, useAppDispatch, useAppSelector } from "../../store";
import { Notice } from "../common/Notice";

type Props = { message?: string };

/** Offers to ask again. Draws nothing once consent is given. */
export const ConsentBanner = ({ message }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (useAppSelector(selectHasConsent)) return null;

  const action = { label: t("consent.review"), onPress: () => dispatch(openSheet({ name: "consent" })) };
  return <Notice icon="shield-lock-outline" message={message ?? t("consent.banner")} action={action} />;
};
