import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { DevApp } from "./app/DevApp";

registerRootComponent(DevApp);
