import { useTranslation } from "react-i18next";
import { CityPicker } from "../../components/city/CityPicker";
import { Screen } from "../../components/common/Screen";
import { NextButton } from "../../components/onboarding/NextButton";
import { StepHeader } from "../../components/onboarding/StepHeader";
import { StepIntro } from "../../components/onboarding/StepIntro";
import { selectUser, useAppSelector } from "../../store";
import type { OnboardingScreenProps } from "../../types/onboarding";

export const CityStepScreen = ({ navigation }: OnboardingScreenProps<"CityStep">) => {
  const { t } = useTranslation();
  const hasCity = useAppSelector((state) => Boolean(selectUser(state)?.city));
  const handleNext = () => navigation.navigate("BodyPhotoStep");

  return (
    <Screen header={<StepHeader step={1} />} footer={<NextButton isDone={hasCity} onPress={handleNext} />}>
      <StepIntro title={t("onboarding.cityTitle")} message={t("city.why")} />
      <CityPicker onChosen={handleNext} />
    </Screen>
  );
};
