import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { FittingRoomScreen } from "../screens/FittingRoomScreen";
import { LooksScreen } from "../screens/LooksScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { TodayScreen } from "../screens/TodayScreen";
import { WardrobeScreen } from "../screens/WardrobeScreen";
import type { TabRoutes } from "../types/navigation";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export const Tabs = () => (
  <Tab.Navigator
    initialRouteName="Wardrobe"
    backBehavior="initialRoute"
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <TabBar {...props} />}
  >
    <Tab.Screen name="Today" component={TodayScreen} />
    <Tab.Screen name="Wardrobe" component={WardrobeScreen} />
    <Tab.Screen name="FittingRoom" component={FittingRoomScreen} />
    <Tab.Screen name="Looks" component={LooksScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);
