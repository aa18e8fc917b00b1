import { useEffect } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { getPreviewOptions } from "../previewOptions.js";

const SAMPLE_RESULT = { barcode: "4006381333931", barcodeType: "ean13" };
const FOCUS_DELAY_MS = 200;
const REPORTS_PER_SCAN = 5;
const BAR_WIDTHS = [..."1111321112313112141111113211411141131121111321312111"].map(Number);

// A real camera reports the same barcode for several frames in a row.
function reportRepeatedly(onScan, result) {
  for (let index = 0; index < REPORTS_PER_SCAN; index += 1) onScan(result);
}

/**
 * Shows a parcel label that is read when pressed. With the preview option `barcode` (and `barcodeType`), that code
 * is read at once. `barcodeScanner=broken` simulates a camera that cannot start.
 */
function ScannerView({ isTorchOn, onScan, onError }) {
  useEffect(() => {
    const { barcode, barcodeType = "code128", barcodeScanner: cameraState } = getPreviewOptions();
    const timeoutId = setTimeout(() => {
      if (cameraState === "broken") onError();
      else if (barcode) reportRepeatedly(onScan, { barcode, barcodeType });
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [onScan, onError]);

  return (
    <View style={[styles.carton, isTorchOn && styles.litCarton]}>
      <Pressable
        role="button"
        aria-label="Show the sample barcode"
        onPress={() => reportRepeatedly(onScan, SAMPLE_RESULT)}
        style={styles.label}
      >
        <View style={styles.bars}>
          {BAR_WIDTHS.map((width, index) => (
            <View key={index} style={[{ flex: width }, index % 2 === 0 && styles.bar]} />
          ))}
        </View>
        <Text style={styles.caption}>Simulated label: tap to scan</Text>
      </Pressable>
    </View>
  );
}

export const barcodeScanner = { ScannerView };

const styles = StyleSheet.create({
  carton: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center", backgroundColor: "#6F5637" },
  litCarton: { backgroundColor: "#B08A56" },
  label: { width: 240, gap: 6, padding: 16, paddingBottom: 10, borderRadius: 4, backgroundColor: "#F4F2EC" },
  bars: { height: 76, flexDirection: "row" },
  bar: { backgroundColor: "#1C1C1E" },
  caption: { fontSize: 12, textAlign: "center", color: "#1C1C1E" },
});
