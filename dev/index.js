import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { App } from "../app/src/App.js";
import { deviceAdapters } from "../app/src/device/index.js";
import { DEV_PORTS } from "./ports.js";
import { getPreviewOptions } from "./previewOptions.js";
import { browserStandIns } from "./standIns/index.js";

const isBrowser = Platform.OS === "web";

// The API runs on the computer that serves this bundle.
const hostName = isBrowser ? location.hostname : Constants.expoConfig.hostUri.split(":")[0];
const apiUrl = getPreviewOptions().apiUrl ?? `http://${hostName}:${DEV_PORTS.api}`;
// A phone keeps its real adapters, unless the server was started with EXPO_PUBLIC_DEPTH_SENSOR=simulated.
const isSensorSimulated = process.env.EXPO_PUBLIC_DEPTH_SENSOR === "simulated";
const phoneStandIns = isSensorSimulated ? { depthSensor: browserStandIns.depthSensor } : {};
const adapters = { ...deviceAdapters, ...(isBrowser ? browserStandIns : phoneStandIns) };

registerRootComponent(() => <App deviceAdapters={adapters} apiUrl={apiUrl} />);
