import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createApp } from "./src/createApp";
import { phonePorts } from "./src/ports/phone";

registerRootComponent(createApp({ ...phonePorts, apiUrl: Constants.expoConfig?.extra?.apiUrl }));
