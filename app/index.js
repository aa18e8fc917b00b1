import { registerRootComponent } from "expo";

import { App } from "./src/App.js";
import { deviceAdapters } from "./src/device/index.js";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this app was built; see docs/deployment.md.");

registerRootComponent(() => <App deviceAdapters={deviceAdapters} apiUrl={apiUrl} />);
