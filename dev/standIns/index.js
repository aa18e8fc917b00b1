import { barcodeScanner } from "./barcodeScanner.js";
import { datePicker } from "./datePicker.js";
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
  barcodeScanner,
  datePicker,
};
