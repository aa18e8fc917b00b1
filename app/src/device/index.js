import { links } from "./links.js";

/** The phone's real adapters. `App` receives them as a prop and provides them through `useDeviceAdapters`. */
export const deviceAdapters = {
  links,
};
