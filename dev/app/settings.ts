import Constants from "expo-constants";
import { Platform } from "react-native";

const DEV_SERVER_PORT = 3000;

export const isBrowser = Platform.OS === "web";

const query = new URLSearchParams(isBrowser ? location.search : "");

/** The dev server runs on the machine that served the bundle. */
const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];

export const apiUrl = `http://${host}:${Number(query.get("port")) || DEV_SERVER_PORT}`;
export const hasPanel = query.get("panel") !== "off";
