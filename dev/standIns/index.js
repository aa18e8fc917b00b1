import { barcodeScanner } from "./barcodeScanner.js";
import { cameraPermission, systemSettings } from "./cameraPermission.js";
import { datePicker } from "./datePicker.js";
import { depthSensor } from "./depthSensor/index.js";
import { files } from "./files.js";
import { links } from "./links.js";
import { photos } from "./photos.js";
import { printer } from "./printer.js";
import { sharing } from "./sharing.js";
import { tokenStore } from "./tokenStore.js";

/** Replacements for the device adapters that a browser cannot run. */
export const browserStandIns = {
  tokenStore,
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
