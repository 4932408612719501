import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TimePicker } from "../../components/account/TimePicker";
import { Button } from "../../components/common/Button";
import { Screen } from "../../components/common/Screen";
import { StepHeader } from "../../components/onboarding/StepHeader";
import { StepIntro } from "../../components/onboarding/StepIntro";
import { askToNotify, changeUser, selectMorningTime, useAppDispatch, useAppSelector } from "../../store";
import type { OnboardingScreenProps } from "../../types/onboarding";

export const MorningStepScreen = ({ navigation }: OnboardingScreenProps<"MorningStep">) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [morningTime, setMorningTime] = useState(useAppSelector(selectMorningTime));

  const handleFinish = async () => {
    await dispatch(askToNotify());
    dispatch(changeUser({ morningTime, onboarded: true }));
  };

  return (
    <Screen
      header={<StepHeader step={3} onBack={() => navigation.popTo("BodyPhotoStep")} />}
      footer={<Button label={t("onboarding.finish")} onPress={handleFinish} />}
    >
      <StepIntro title={t("onboarding.morningTitle")} message={t("morningTime.why")} />
      <TimePicker time={morningTime} onChange={setMorningTime} />
    </Screen>
  );
};
