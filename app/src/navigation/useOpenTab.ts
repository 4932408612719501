import { useNavigation } from "@react-navigation/native";
import type { TabRoutes } from "../types/navigation";

/** Opens a tab from anywhere, closing the screens that lie over the tabs. */
export const useOpenTab = () => {
  const navigation = useNavigation();
  return (screen: keyof TabRoutes) => navigation.navigate("Tabs", { screen }, { pop: true });
};
