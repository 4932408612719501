import { useTranslation } from "react-i18next";
import { BodyPhotoButtons } from "../../components/bodyPhoto/BodyPhotoButtons";
import { BodyPhotoView } from "../../components/bodyPhoto/BodyPhotoView";
import { Screen } from "../../components/common/Screen";
import { NextButton } from "../../components/onboarding/NextButton";
import { StepHeader } from "../../components/onboarding/StepHeader";
import { StepIntro } from "../../components/onboarding/StepIntro";
import { selectBodyPhotoStatus, useAppSelector } from "../../store";
import type { OnboardingScreenProps } from "../../types/onboarding";

export const BodyPhotoStepScreen = ({ navigation }: OnboardingScreenProps<"BodyPhotoStep">) => {
  const { t } = useTranslation();
  const status = useAppSelector(selectBodyPhotoStatus);

  return (
    <Screen
      header={<StepHeader step={2} onBack={() => navigation.popTo("CityStep")} />}
      footer={
        <>
          <BodyPhotoButtons />
          <NextButton
            isDone={status === "ready" || status === "waiting"}
            onPress={() => navigation.navigate("MorningStep")}
          />
        </>
      }
    >
      <StepIntro title={t("onboarding.bodyPhotoTitle")} message={t("bodyPhoto.why")} />
      <BodyPhotoView />
    </Screen>
  );
};
