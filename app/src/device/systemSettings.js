import { openSettings } from "expo-linking";

export const systemSettings = {
  /** Opens this app's page in the system settings. @returns {Promise<void>} */
  openSettings,
};
