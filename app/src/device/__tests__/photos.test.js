import { ImageManipulator } from "expo-image-manipulator";
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

import { photos } from "../photos.js";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const JPEG_OPTIONS = { maxSide: 2048, quality: 0.8 };

function mockManipulator(size) {
  const saveAsync = jest.fn(async () => ({ uri: "file:///cache/result.jpg", base64: "QUJD" }));
  const image = { ...size, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(() => context), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test("the gallery is limited to the free count, and returns each picture's EXIF", async () => {
  const exif = { DateTimeOriginal: "2026:07:01 14:32:05" };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "a", exif }, { uri: "b" }] });

  expect(await photos.pickPictures(3)).toEqual([
    { uri: "a", exif },
    { uri: "b", exif: null },
  ]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ exif: true, selectionLimit: 3 }));
});

test("a cancelled camera returns no picture", async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.takePictures()).toEqual([]);
});

test.each([
  [null, []],
  [{ code: "ERR_FAILED", message: "Failed" }, []],
  [{ canceled: false, assets: [{ uri: "a" }] }, [{ uri: "a", exif: null }]],
])("the pending result %j gives %j", async (result, expectedPictures) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await photos.getPendingPictures()).toEqual(expectedPictures);
});

test("HEIC bytes in a file named .jpg are encoded as JPEG, even when the picture is small", async () => {
  const { context, image } = mockManipulator({ width: 640, height: 480 });

  await photos.encodeJpegFile("file:///cache/heic-bytes.jpg", JPEG_OPTIONS);

  expect(context.resize).toHaveBeenCalledWith({ width: 640, height: 480 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8, base64: false });
});

test("a rotated photo is resized by its upright size", async () => {
  const { context } = mockManipulator({ width: 3024, height: 4032 });

  expect(await photos.encodeJpegDataUri("a", JPEG_OPTIONS)).toBe("data:image/jpeg;base64,QUJD");
  expect(context.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
});

test("the bitmaps are released when saving fails", async () => {
  const { context, image } = mockManipulator({ width: 640, height: 480 });
  image.saveAsync.mockRejectedValue(new Error("No space left"));

  await expect(photos.encodeJpegFile("a", JPEG_OPTIONS)).rejects.toThrow("No space left");

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});
