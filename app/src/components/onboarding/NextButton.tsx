import { useTranslation } from "react-i18next";
import { Button } from "../common/Button";

type Props = { isDone: boolean; onPress: () => void };

/** Every step can be left for later. */
export const NextButton = ({ isDone, onPress }: Props) => {
  const { t } = useTranslation();
  return (
    <Button
      variant={isDone ? "primary" : "plain"}
      label={t(isDone ? "common.continue" : "common.notNow")}
      onPress={onPress}
    />
  );
};
