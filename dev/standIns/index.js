import { links } from "./links.js";

/** Replacements for the device adapters that a browser cannot run. */
export const browserStandIns = {
  links,
};
