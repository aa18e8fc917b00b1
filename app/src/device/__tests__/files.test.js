// jest-expo backs expo-file-system with the library's own in-memory file system.
import { File, Paths } from "expo-file-system";

import { files } from "../files.js";

const BYTES = new Uint8Array([1, 2, 3]);

test("an imported file outlives its source in the picker's cache", async () => {
  const source = new File(Paths.cache, "picked.jpg");
  source.write(BYTES);
  await files.importFile(source.uri, "imported/photo.jpg");
  source.delete();

  expect(await files.readBytes("imported/photo.jpg")).toEqual(BYTES);
});

test("a relative path follows the documents directory when it moves", async () => {
  const spy = jest.spyOn(Paths, "document", "get").mockReturnValue("file:///moved/");
  const uri = await files.getUri("photos/photo.jpg");
  spy.mockRestore();

  expect(uri).toBe("file:///moved/photos/photo.jpg");
});

test("writeBytes creates directories, replaces the file and leaves no temporary one", async () => {
  await files.writeBytes("written/nested/model.ply", new Uint8Array(9));
  await files.writeBytes("written/nested/model.ply", BYTES);

  expect(await files.listFiles("written/nested")).toMatchObject([{ path: "written/nested/model.ply", byteCount: 3 }]);
});

test("a missing directory lists no files", async () => {
  expect(await files.listFiles("missing")).toEqual([]);
});

test("deleteFile can be repeated", async () => {
  await files.writeBytes("deleted/photo.jpg", BYTES);
  await files.deleteFile("deleted/photo.jpg");
  await files.deleteFile("deleted/photo.jpg");

  expect(await files.hasFile("deleted/photo.jpg")).toBe(false);
});

test("an upload part names the file by URI", async () => {
  expect(await files.getUploadPart("photos/photo.jpg", "image/jpeg")).toEqual({
    uri: `${Paths.document.uri}photos/photo.jpg`,
    name: "photo.jpg",
    type: "image/jpeg",
  });
});

test("an export file has the name that recipients see", async () => {
  const file = new File(await files.writeExportFile("measurements.csv", "Łódź"));

  expect(file.name).toBe("measurements.csv");
  expect(await file.text()).toBe("Łódź");
});
