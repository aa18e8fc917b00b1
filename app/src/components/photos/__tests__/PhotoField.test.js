import { screen } from "@testing-library/react-native";
import { useState } from "react";

import { createPhotoAdapters } from "../../../../testing/photoAdapters.js";
import { pressButton, renderScreen } from "../../../../testing/renderApp.js";
import { PhotoField } from "../PhotoField.js";

async function renderField({ maxCount = 10 } = {}) {
  const onChange = jest.fn();
  function Form() {
    const [photos, setPhotos] = useState([]);
    const changePhotos = (nextPhotos) => [onChange, setPhotos].forEach((listener) => listener(nextPhotos));
    return <PhotoField photos={photos} onChange={changePhotos} maxCount={maxCount} recoveryKey="field" />;
  }
  const { deviceAdapters } = await renderScreen(Form, { deviceAdapters: createPhotoAdapters() });
  return { ...deviceAdapters, getPhotos: () => onChange.mock.lastCall?.[0] ?? [] };
}

test("a camera photo is stamped from the device clock, not from its EXIF", async () => {
  const { photos, getPhotos } = await renderField();
  photos.takePictures.mockResolvedValue([{ uri: "a", exif: { DateTimeOriginal: "2001:01:01 00:00:00" } }]);
  const startMs = Date.now();

  await pressButton("Take photo");

  expect(getPhotos()).toMatchObject([{ imported: false }]);
  expect(Date.parse(getPhotos()[0].takenAt)).toBeGreaterThanOrEqual(startMs);
});

test("a gallery photo without EXIF never gets the import time", async () => {
  const { getPhotos } = await renderField();

  await pressButton("Gallery");
  await pressButton("Photo 1, imported");

  expect(getPhotos()).toMatchObject([{ imported: true, takenAt: null }]);
  expect(screen.getByText("Imported, capture time unknown")).toBeOnTheScreen();
});

test("a photo opens from the documents directory's present location, not from the picker's cache", async () => {
  const { files, getPhotos } = await renderField();
  files.getUri = async (path) => `file:///moved-documents/${path}`;

  await pressButton("Take photo");

  const [{ path }] = getPhotos();
  expect(path).not.toMatch(/^(file:|\/)/);
  expect(await files.hasFile(path)).toBe(true);
  expect(screen.UNSAFE_getByType("Image").props.source).toEqual({ uri: `file:///moved-documents/${path}` });
});

test("full storage is shown, and no photo is added", async () => {
  const { files, getPhotos } = await renderField();
  files.importFile = () => Promise.reject(new Error("No space left"));

  await pressButton("Take photo");

  expect(screen.getByText(/1 photo couldn't be added.*storage may be full/)).toBeOnTheScreen();
  expect(getPhotos()).toEqual([]);
});

test("photos past the limit are reported, and the buttons go", async () => {
  const { photos, getPhotos } = await renderField({ maxCount: 2 });
  photos.pickPictures.mockResolvedValue(["a", "b", "c"].map((uri) => ({ uri, exif: null })));

  await pressButton("Gallery");

  expect(getPhotos()).toHaveLength(2);
  expect(screen.getByText("1 photo didn't fit within the limit.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
});

test("a denied camera is explained, with a link to the settings", async () => {
  const { cameraPermission, photos } = await renderField();
  cameraPermission.request.mockResolvedValue("denied");

  await pressButton("Take photo");

  expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  expect(photos.takePictures).not.toHaveBeenCalled();
});

test("a photo is removed only after confirmation", async () => {
  const { getPhotos } = await renderField();
  await pressButton("Take photo");

  await pressButton("Remove photo 1");
  expect(getPhotos()).toHaveLength(1);
  await pressButton("Remove");

  expect(getPhotos()).toEqual([]);
});
