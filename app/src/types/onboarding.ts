import type { Address } from "@penderie/core";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type OnboardingRoutes = {
  SignIn: undefined;
  Code: { address: Address };
  CityStep: undefined;
  BodyPhotoStep: undefined;
  MorningStep: undefined;
};

export type OnboardingScreenProps<Name extends keyof OnboardingRoutes> = NativeStackScreenProps<OnboardingRoutes, Name>;
