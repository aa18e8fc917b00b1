import { act, fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates, renderScreen } from "../../../../testing/renderApp.js";
import { BarcodeScannerModal } from "../BarcodeScannerModal.js";

const RESULT = { barcode: "4006381333931", barcodeType: "ean13" };
const ScannerView = () => null;

async function renderScanner({ permissionStatus = "granted" } = {}) {
  const handlers = { onScan: jest.fn(), onClose: jest.fn() };
  const deviceAdapters = {
    barcodeScanner: { ScannerView },
    cameraPermission: { getStatus: async () => permissionStatus },
    systemSettings: { openSettings: jest.fn(async () => {}) },
  };
  await renderScreen(() => <BarcodeScannerModal isVisible {...handlers} />, { deviceAdapters });
  await flushUpdates();
  return { ...handlers, ...deviceAdapters };
}

function getCameraProps() {
  return screen.UNSAFE_getByType(ScannerView).props;
}

test("a scan that fires five times gives one result and closes once", async () => {
  const { onScan, onClose } = await renderScanner();

  for (let index = 0; index < 5; index += 1) getCameraProps().onScan(RESULT);

  expect(onScan.mock.calls).toEqual([[RESULT]]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("the torch button switches the torch on", async () => {
  await renderScanner();

  fireEvent.press(screen.getByRole("switch", { name: "Torch" }));

  expect(getCameraProps().isTorchOn).toBe(true);
});

test("a blank typed code is refused", async () => {
  const { onScan } = await renderScanner();

  fireEvent.changeText(screen.getByLabelText("Or type the code"), "  ");
  fireEvent.press(screen.getByRole("button", { name: "Use this code" }));

  expect(screen.getByText("Type the characters under the barcode.")).toBeOnTheScreen();
  expect(onScan).not.toHaveBeenCalled();
});

test("denied permission keeps the camera off and links to the system settings", async () => {
  const { systemSettings } = await renderScanner({ permissionStatus: "denied" });

  fireEvent.press(screen.getByRole("button", { name: "Open Settings" }));

  expect(screen.UNSAFE_queryByType(ScannerView)).toBeNull();
  expect(systemSettings.openSettings).toHaveBeenCalled();
});

test("a camera that did not start can be started again", async () => {
  await renderScanner();

  act(() => getCameraProps().onError());
  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(screen.UNSAFE_queryByType(ScannerView)).not.toBeNull();
});
