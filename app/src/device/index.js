import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { barcodeScanner } from "./barcodeScanner.js";
import { cameraPermission } from "./cameraPermission.js";
import { datePicker } from "./datePicker.js";
import { depthSensor } from "./depthSensor.js";
import { files } from "./files.js";
import { links } from "./links.js";
import { network } from "./network.js";
import { photos } from "./photos.js";
import { printer } from "./printer.js";
import { sharing } from "./sharing.js";
import { systemSettings } from "./systemSettings.js";
import { tokenStore } from "./tokenStore.js";

/** The phone's real adapters. `App` receives them as a prop and provides them through `useDeviceAdapters`. */
export const deviceAdapters = {
  keyValueStore: AsyncStorage,
  createId: randomUUID,
  tokenStore,
  network,
  files,
  sharing,
  photos,
  printer,
  links,
  depthSensor,
  cameraPermission,
  systemSettings,
  barcodeScanner,
  datePicker,
};
