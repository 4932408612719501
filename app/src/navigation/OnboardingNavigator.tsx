import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { BodyPhotoStepScreen } from "../screens/onboarding/BodyPhotoStepScreen";
import { CityStepScreen } from "../screens/onboarding/CityStepScreen";
import { CodeScreen } from "../screens/onboarding/CodeScreen";
import { MorningStepScreen } from "../screens/onboarding/MorningStepScreen";
import { SignInScreen } from "../screens/onboarding/SignInScreen";
import {
  openSheet,
  selectIsSignedIn,
  selectQueuedBodyPhoto,
  selectUser,
  useAppDispatch,
  useAppSelector,
  type RootState,
} from "../store";
import type { OnboardingRoutes } from "../types/onboarding";

const Stack = createNativeStackNavigator<OnboardingRoutes>();
const SCREEN_OPTIONS = { headerShown: false };

/** Onboarding resumes after the last thing that the account has, on any device. */
const selectResumePoint = (state: RootState): keyof OnboardingRoutes | "consent" => {
  const user = selectUser(state);
  if (user?.bodyPhotoKey) return "MorningStep";
  if (user?.city || selectQueuedBodyPhoto(state)) return "BodyPhotoStep";
  return user?.aiConsent ? "CityStep" : "consent";
};

const SignInSteps = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </Stack.Navigator>
);

const SetupSteps = () => {
  const dispatch = useAppDispatch();
  const [start] = useState(useAppSelector(selectResumePoint));

  useEffect(() => {
    if (start === "consent") dispatch(openSheet({ name: "consent" }));
  }, [dispatch, start]);

  return (
    <Stack.Navigator initialRouteName={start === "consent" ? "CityStep" : start} screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="CityStep" component={CityStepScreen} />
      <Stack.Screen name="BodyPhotoStep" component={BodyPhotoStepScreen} />
      <Stack.Screen name="MorningStep" component={MorningStepScreen} />
    </Stack.Navigator>
  );
};

export const OnboardingNavigator = () => (useAppSelector(selectIsSignedIn) ? <SetupSteps /> : <SignInSteps />);
