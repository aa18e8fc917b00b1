// Prints the app's report HTML in Chromium, the engine behind expo-print on Android, and reads the PDF.
import { readFile } from "node:fs/promises";

// Pinned in package.json: the PDF.js of later unpdf versions needs Node 22 to read images.
import { extractText, getDocumentProxy, getResolvedPDFJS } from "unpdf";

const POINTS_PER_INCH = 72;

/** Connects the printer stand-in of `page` to Chromium's printer. */
export function installPdfPrinter(page) {
  return page.exposeFunction("printReportToPdf", async ({ html, pageSize }) => {
    const printPage = await page.context().browser().newPage();
    await printPage.setContent(html);
    const [width, height] = [pageSize.width, pageSize.height].map((points) => `${points / POINTS_PER_INCH}in`);
    const pdf = await printPage.pdf({ width, height });
    await printPage.close();
    return `data:application/pdf;base64,${pdf.toString("base64")}`;
  });
}

async function readPage(pdfPage, text) {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await pdfPage.getOperatorList();
  const imageSizes = argsArray
    .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
    .map(([, width, height]) => ({ width, height }));
  // NFKC folds the ligatures and radicals that fonts substitute.
  return { text: text.normalize("NFKC").replace(/\s+/g, " "), imageSizes, size: pdfPage.view.slice(2) };
}

/** Resolves to `{text, imageSizes, pages}`, where each page is `{text, imageSizes, size}`. */
export async function readPdf(path) {
  const pdf = await getDocumentProxy(new Uint8Array(await readFile(path)));
  const { text: pageTexts } = await extractText(pdf);
  const pages = await Promise.all(pageTexts.map(async (text, index) => readPage(await pdf.getPage(index + 1), text)));
  return { pages, text: pages.map(({ text }) => text).join(" "), imageSizes: pages.flatMap((page) => page.imageSizes) };
}

/** Presses Export PDF, and resolves to the result of `readPdf` with the shared file's `fileName` and `path`. */
export async function exportPdf(page) {
  const [download] = await Promise.all([
    page.waitForEvent("download", { timeout: 90_000 }),
    page.getByRole("button", { name: "Export PDF" }).click(),
  ]);
  const path = await download.path();
  return { fileName: download.suggestedFilename(), path, ...(await readPdf(path)) };
}
