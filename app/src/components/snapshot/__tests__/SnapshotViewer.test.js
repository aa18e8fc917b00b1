import { encodePly } from "@cubemark/common/snapshot/ply";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { WebGLRenderer } from "three";

import { createMemoryAdapters } from "../../../../testing/memoryAdapters.js";
import { flushUpdates, renderScreen } from "../../../../testing/renderApp.js";
import { SnapshotCanvas } from "../SnapshotCanvas.js";
import { SnapshotViewer } from "../SnapshotViewer.js";

jest.mock("expo-gl", () => ({ GLView: "GLView" }));
jest.mock("three", () => ({
  ...jest.requireActual("three"),
  WebGLRenderer: jest.fn(() => ({ render: jest.fn(), dispose: jest.fn() })),
}));

const MODEL_PATH = "models/snapshot.ply";
const DIMENSIONS = { lengthCm: 50, widthCm: 40, heightCm: 30 };
const PLY_BYTES = encodePly(Float32Array.of(0.25, 0.3, 0.2));

async function renderViewer({ bytes = PLY_BYTES, model = { modelPath: MODEL_PATH }, ...options } = {}) {
  const files = { ...createMemoryAdapters().files, listFiles: async () => [] };
  await files.writeBytes(MODEL_PATH, bytes);
  const Viewer = () => <SnapshotViewer model={model} dimensions={DIMENSIONS} />;
  await renderScreen(Viewer, { deviceAdapters: { files }, ...options });
  return files;
}

/** Lays the canvas out and hands it a GL context, as the native view would. */
async function createContext() {
  await screen.findByRole("button", { name: "Show 3D snapshot full screen" });
  const canvas = screen.UNSAFE_getByType(SnapshotCanvas).findByType("View");
  fireEvent(canvas, "layout", { nativeEvent: { layout: { width: 358, height: 176 } } });
  const gl = { drawingBufferWidth: 1074, drawingBufferHeight: 528, endFrameEXP: jest.fn() };
  act(() => screen.UNSAFE_getByType("GLView").props.onContextCreate(gl));
  await flushUpdates();
  return gl;
}

beforeEach(() => WebGLRenderer.mockClear());

test("draws one frame and none while idle", async () => {
  await renderViewer();

  const gl = await createContext();
  await flushUpdates();

  expect(gl.endFrameEXP).toHaveBeenCalledTimes(1);
});

test("frees the renderer when it leaves the screen", async () => {
  await renderViewer();
  await createContext();

  screen.unmount();

  expect(WebGLRenderer.mock.results[0].value.dispose).toHaveBeenCalledTimes(1);
});

test("a hidden view gives up its surface, so that it never returns with a cleared one", async () => {
  await renderViewer();
  await createContext();

  const canvas = screen.UNSAFE_getByType(SnapshotCanvas).findByType("View");
  fireEvent(canvas, "layout", { nativeEvent: { layout: { width: 0, height: 0 } } });

  expect(screen.UNSAFE_queryByType("GLView")).toBeNull();
});

test("a GL failure stays inside the viewer", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  WebGLRenderer.mockImplementationOnce(() => {
    throw new Error("WebGL 1 is not supported");
  });
  await renderViewer();

  await createContext();

  expect(screen.getByText("The 3D snapshot can't be shown.")).toBeOnTheScreen();
  consoleError.mockRestore();
});

test("an unreadable file can be tried again", async () => {
  const files = await renderViewer({ bytes: PLY_BYTES.slice(0, -1) });
  await screen.findByText("The 3D snapshot can't be shown.");

  await files.writeBytes(MODEL_PATH, PLY_BYTES);
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByRole("button", { name: "Show 3D snapshot full screen" })).toBeOnTheScreen();
});

test("a snapshot that is only on the server asks for a connection while offline", async () => {
  await renderViewer({ model: { modelPath: null, modelFileKey: "remote-key" }, isOffline: true });

  expect(await screen.findByText("Connect to the internet to see the 3D snapshot.")).toBeOnTheScreen();
});

test("the full-screen view names each coloured edge", async () => {
  await renderViewer();

  fireEvent.press(await screen.findByRole("button", { name: "Show 3D snapshot full screen" }));

  expect(screen.getByText("Width")).toBeOnTheScreen();
  expect(screen.getByText("40 cm")).toBeOnTheScreen();
});
