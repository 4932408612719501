import { useWindowDimensions } from "react-native";
import { sizes } from "./tokens";

/** The app's one breakpoint. */
export const useIsWide = (): boolean => useWindowDimensions().width >= sizes.wideScreen;
