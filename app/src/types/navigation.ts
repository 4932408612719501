import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type {
  CompositeScreenProps,
  NavigationContainerRefWithCurrent,
  NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Photo } from "../ports";

export type TabRoutes = {
  Today: undefined;
  Wardrobe: undefined;
  FittingRoom: undefined;
  Looks: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Garment: { garmentId: string };
  TouchUp: { garmentId: string };
  /** Shows a try-on's progress until it is done, then its look. */
  Look: { tryOnId: string };
  Recap: undefined;
  Recreate: { photo: Photo } | undefined;
  PurchaseCheck: { photo: Photo } | undefined;
  BodyPhoto: { isForTryOn: true } | undefined;
  City: undefined;
  Privacy: undefined;
};

export type RootNavigation = NavigationContainerRefWithCurrent<RootRoutes>;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<RootRoutes>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the app's routes from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
