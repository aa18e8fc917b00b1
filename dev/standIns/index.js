import { files } from "./files.js";
import { links } from "./links.js";
import { sharing } from "./sharing.js";
import { tokenStore } from "./tokenStore.js";

/** Replacements for the device adapters that a browser cannot run. */
export const browserStandIns = {
  tokenStore,
  files,
  sharing,
  links,
};
