import { getPreviewOptions } from "../previewOptions.js";

/** Starts the app as if the preview option `link`, such as `cubemark://magic?token=…`, had opened it. */
export const links = {
  subscribe(onUrl) {
    const { link } = getPreviewOptions();
    if (link) onUrl(link);
    return () => {};
  },
};
