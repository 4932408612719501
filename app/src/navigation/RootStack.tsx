import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { CrashGuard } from "../components/common/CrashGuard";
import { BodyPhotoScreen } from "../screens/BodyPhotoScreen";
import { CityScreen } from "../screens/CityScreen";
import { GarmentScreen } from "../screens/GarmentScreen";
import { LookScreen } from "../screens/LookScreen";
import { PrivacyScreen } from "../screens/PrivacyScreen";
import { PurchaseCheckScreen } from "../screens/PurchaseCheckScreen";
import { RecapScreen } from "../screens/RecapScreen";
import { RecreateScreen } from "../screens/RecreateScreen";
import { TouchUpScreen } from "../screens/TouchUpScreen";
import type { RootRoutes } from "../types/navigation";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<RootRoutes>();

// A sideways drag inside a screen paints, compares or scrolls, so only the edge swipes back.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export const RootStack = () => (
  <Stack.Navigator
    screenOptions={OPTIONS}
    screenLayout={({ children, route, navigation }) => (
      <CrashGuard onBack={route.name === "Tabs" ? undefined : navigation.goBack}>{children}</CrashGuard>
    )}
  >
    <Stack.Screen name="Tabs" component={Tabs} />
    <Stack.Screen name="Garment" component={GarmentScreen} />
    <Stack.Screen name="TouchUp" component={TouchUpScreen} />
    <Stack.Screen name="Look" component={LookScreen} />
    <Stack.Screen name="Recap" component={RecapScreen} />
    <Stack.Screen name="Recreate" component={RecreateScreen} />
    <Stack.Screen name="PurchaseCheck" component={PurchaseCheckScreen} />
    <Stack.Screen name="BodyPhoto" component={BodyPhotoScreen} />
    <Stack.Screen name="City" component={CityScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </Stack.Navigator>
);
