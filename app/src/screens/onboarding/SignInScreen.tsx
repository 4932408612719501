import { addressSchema } from "@penderie/core";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/common/AppText";
import { Button } from "../../components/common/Button";
import { Notice } from "../../components/common/Notice";
import { Screen } from "../../components/common/Screen";
import { TextField } from "../../components/common/TextField";
import { WelcomeCollage } from "../../components/onboarding/WelcomeCollage";
import { useAttempt } from "../../hooks/useAttempt";
import { whereabouts } from "../../services/whereabouts";
import { fetchSignInMethods, requestCode, selectUser, useAppDispatch, useAppSelector } from "../../store";
import type { OnboardingScreenProps } from "../../types/onboarding";
import { APP_NAME } from "../../utils/appName";

export const SignInScreen = ({ navigation }: OnboardingScreenProps<"SignIn">) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // Only an expired session leaves its user behind.
  const returning = useAppSelector(selectUser);
  const [method, setMethod] = useState<"email" | "phone">(returning?.phone ? "phone" : "email");
  const [typed, setTyped] = useState<{ email?: string; phone?: string }>({});
  const value = typed[method] ?? returning?.[method] ?? "";
  const [error, setError] = useState<string>();
  const [offersPhone, setOffersPhone] = useState(false);
  const { attempt, isBusy } = useAttempt((code) => setError(t(`errors.${code}`)));

  useEffect(() => {
    void dispatch(fetchSignInMethods()).then((outcome) => setOffersPhone(outcome.ok && outcome.value.phone));
  }, [dispatch]);

  const handleSend = async () => {
    const address = addressSchema.safeParse({ [method]: value }).data;
    if (!address) return setError(t(`signIn.${method}Invalid`));
    if (isBusy) return;
    setError(undefined);
    const outcome = await attempt(requestCode({ ...address, ...whereabouts() }));
    if (outcome.ok) navigation.navigate("Code", { address });
  };

  const handleChange = (text: string) => {
    setTyped({ ...typed, [method]: text });
    setError(undefined);
  };

  const isEmail = method === "email";
  const handleSwitch = () => {
    setMethod(isEmail ? "phone" : "email");
    setError(undefined);
  };

  return (
    <Screen
      footer={
        <>
          <TextField
            key={method}
            label={t(`signIn.${method}`)}
            isLabelHidden
            value={value}
            error={error}
            inputMode={isEmail ? "email" : "tel"}
            autoComplete={isEmail ? "email" : "tel"}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onChangeText={handleChange}
            onSubmitEditing={handleSend}
          />
          <Button label={t("signIn.sendCode")} isBusy={isBusy} onPress={handleSend} />
          {(offersPhone || !isEmail) && (
            <Button variant="plain" label={t(isEmail ? "signIn.usePhone" : "signIn.useEmail")} onPress={handleSwitch} />
          )}
        </>
      }
    >
      <WelcomeCollage />
      <AppText role="heading" variant="display">
        {APP_NAME}
      </AppText>
      {returning ? (
        <Notice icon="lock-clock" message={t("errors.unauthorised")} />
      ) : (
        <AppText colour="textSecondary">{t("signIn.tagline")}</AppText>
      )}
    </Screen>
  );
};
