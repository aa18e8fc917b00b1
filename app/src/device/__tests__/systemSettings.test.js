import { Linking } from "react-native";

import { systemSettings } from "../systemSettings.js";

test("openSettings opens the app's page in the system settings", async () => {
  await systemSettings.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
