const PICTURE = { uri: "file:///cache/picture.jpg", exif: null };

/** Mock camera, gallery and printer adapters, for the `deviceAdapters` option of `renderScreen`. */
export function createPhotoAdapters() {
  return {
    cameraPermission: { request: jest.fn(async () => "granted") },
    printer: { printToFile: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`) },
    photos: {
      takePictures: jest.fn(async () => [PICTURE]),
      pickPictures: jest.fn(async () => [PICTURE]),
      getPendingPictures: jest.fn(async () => []),
      encodeJpegFile: jest.fn(async () => ({ uri: "file:///cache/encoded.jpg", width: 2048, height: 1536 })),
      encodeJpegDataUri: jest.fn(async () => "data:image/jpeg;base64,QUJD"),
    },
  };
}
