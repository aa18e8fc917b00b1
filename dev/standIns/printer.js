/**
 * A page cannot write a PDF by itself, so the "file" is the report's real HTML, to be printed from the browser.
 * A flow defines `globalThis.printReportToPdf`, which prints it in Chromium and resolves to the PDF's data URI.
 */
export const printer = {
  async printToFile({ html, pageSize }) {
    if (globalThis.printReportToPdf) {
      const response = await fetch(await globalThis.printReportToPdf({ html, pageSize }));
      return URL.createObjectURL(await response.blob());
    }
    return URL.createObjectURL(new Blob([html], { type: "text/html" }));
  },
};
