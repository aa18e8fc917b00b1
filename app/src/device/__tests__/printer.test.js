import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { printer } from "../printer.js";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/Print/1.pdf" })) }));
jest.mock("expo-file-system", () => {
  function MockFile(...segments) {
    this.uri = segments.join("/");
  }
  MockFile.prototype.move = jest.fn();
  return { File: MockFile, Paths: { cache: "file:///cache" } };
});

const MARGINS = { top: 1, right: 2, bottom: 3, left: 4 };
const REQUEST = { html: "<p>", fileName: "report.pdf", pageSize: { width: 595, height: 842 }, margins: MARGINS };

test("prints at the page size and margins, whatever the system font size", async () => {
  await printer.printToFile(REQUEST);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "<p>",
    width: 595,
    height: 842,
    margins: MARGINS,
    textZoom: 100,
  });
});

test("gives the PDF its name, replacing an earlier export", async () => {
  expect(await printer.printToFile(REQUEST)).toBe("file:///cache/report.pdf");
  expect(File.prototype.move).toHaveBeenCalledWith({ uri: "file:///cache/report.pdf" }, { overwrite: true });
});
