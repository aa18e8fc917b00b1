import { BARCODE_TYPE_LABELS } from "@cubemark/common/labels";
import { CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

const SCANNER_SETTINGS = { barcodeTypes: Object.keys(BARCODE_TYPE_LABELS) };
// A code with a binary payload has no text, which Android reports as this string.
const ANDROID_NO_TEXT = "null";

/**
 * Fills its parent with the camera picture. It needs the camera permission.
 * @param {object} props
 * @param {boolean} props.isTorchOn
 * @param {(result: {barcode: string, barcodeType: string}) => void} props.onScan Called for every frame with a code.
 * @param {() => void} props.onError Called when the camera cannot start.
 */
function ScannerView({ isTorchOn, onScan, onError }) {
  // On Android `data` is ML Kit's display text, which can omit part of the code, and `raw` is the whole code.
  function handleBarcodeScanned({ data, raw, type }) {
    if (data && data !== ANDROID_NO_TEXT) onScan({ barcode: raw ?? data, barcodeType: type });
  }

  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleBarcodeScanned}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const barcodeScanner = { ScannerView };
