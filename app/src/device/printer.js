import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

// Android would otherwise scale the report's text by the system font size.
const TEXT_ZOOM_PERCENT = 100;

export const printer = {
  /**
   * Prints `html` to a PDF named `fileName` in the cache, and resolves to its URI.
   * `pageSize` ({width, height}) and `margins` are in points. Only iOS applies `margins`; Android uses the CSS.
   */
  async printToFile({ html, fileName, pageSize, margins }) {
    const { uri } = await printToFileAsync({ html, ...pageSize, margins, textZoom: TEXT_ZOOM_PERCENT });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
