import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";

import { barcodeScanner } from "../barcodeScanner.js";

jest.mock("expo-camera", () => ({ CameraView: () => null }));

function renderCamera(props) {
  render(<barcodeScanner.ScannerView isTorchOn={false} {...props} />);
  return screen.UNSAFE_getByType(CameraView);
}

test("reports the code and its symbology", () => {
  const onScan = jest.fn();

  fireEvent(renderCamera({ onScan }), "barcodeScanned", { data: "4006381333931", type: "ean13", cornerPoints: [] });

  expect(onScan.mock.calls).toEqual([[{ barcode: "4006381333931", barcodeType: "ean13" }]]);
});

test("reports Android's raw value instead of its display text", () => {
  const onScan = jest.fn();
  const raw = "MEBKM:TITLE:PO-48213;URL:https://example.com;;";

  fireEvent(renderCamera({ onScan }), "barcodeScanned", { data: "https://example.com", raw, type: "qr" });

  expect(onScan.mock.calls).toEqual([[{ barcode: raw, barcodeType: "qr" }]]);
});

test.each([null, "null"])("ignores a code whose text is %p", (data) => {
  const onScan = jest.fn();

  fireEvent(renderCamera({ onScan }), "barcodeScanned", { data, type: "datamatrix" });

  expect(onScan).not.toHaveBeenCalled();
});

test("looks for the symbologies of freight labels, with the torch as requested", () => {
  const { enableTorch, barcodeScannerSettings } = renderCamera({ isTorchOn: true }).props;

  expect(enableTorch).toBe(true);
  expect(barcodeScannerSettings.barcodeTypes).toEqual(expect.arrayContaining(["code128", "itf14", "pdf417"]));
});

test("reports a camera that cannot start", () => {
  const onError = jest.fn();

  fireEvent(renderCamera({ onError }), "mountError", { message: "Camera in use" });

  expect(onError).toHaveBeenCalledTimes(1);
});
