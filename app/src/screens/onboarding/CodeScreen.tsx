import { signInCodeSchema } from "@penderie/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/common/Button";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { TextField } from "../../components/common/TextField";
import { showToast } from "../../components/common/toast";
import { StepIntro } from "../../components/onboarding/StepIntro";
import { useAttempt } from "../../hooks/useAttempt";
import { whereabouts } from "../../services/whereabouts";
import { requestCode, signIn, type FailureCode } from "../../store";
import type { OnboardingScreenProps } from "../../types/onboarding";
import { leftToRight } from "../../utils/leftToRight";

export const CodeScreen = ({ navigation, route }: OnboardingScreenProps<"Code">) => {
  const { address } = route.params;
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string>();
  const showFailure = (code: FailureCode) => setError(t(`errors.${code}`));
  const checking = useAttempt(showFailure);
  const resending = useAttempt(showFailure);

  const submit = async (text: string) => {
    const code = signInCodeSchema.safeParse(text).data;
    if (!code) return setError(t("signIn.codeInvalid"));
    if (!checking.isBusy) await checking.attempt(signIn({ ...address, ...whereabouts(), code }));
  };

  const handleChange = (text: string) => {
    setTyped(text);
    setError(undefined);
    if (signInCodeSchema.safeParse(text).success) void submit(text);
  };

  const handleResend = async () => {
    const outcome = await resending.attempt(requestCode({ ...address, ...whereabouts() }));
    if (!outcome.ok) return;
    handleChange("");
    showToast(t("signIn.resent"), { type: "success" });
  };

  const recipient = leftToRight("email" in address ? address.email : address.phone);
  return (
    <Screen
      header={<Header onBack={navigation.goBack} />}
      footer={
        <>
          <Button label={t("common.continue")} isBusy={checking.isBusy} onPress={() => submit(typed)} />
          <Button variant="plain" label={t("signIn.resend")} isBusy={resending.isBusy} onPress={handleResend} />
        </>
      }
    >
      <StepIntro title={t("signIn.codeTitle")} message={t("signIn.codeSent", { address: recipient })} />
      <TextField
        label={t("signIn.code")}
        value={typed}
        error={error}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={handleChange}
        onSubmitEditing={() => submit(typed)}
        style={styles.code}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  code: { minHeight: 68, fontSize: 30, letterSpacing: 10, textAlign: "center" },
});
