import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDeviceAdapters } from "../../state/services.js";
import { colors, contentColumnStyle, radii, spacing, tones } from "../../theme/index.js";
import { playHaptic } from "../../utils/haptics.js";
import { AppModal } from "../AppModal.js";
import { AppText } from "../AppText.js";
import { IconButton } from "../Button.js";
import { CameraPermissionNotice } from "../CameraPermissionNotice.js";
import { cardStyle } from "../Card.js";
import { ErrorState } from "../StateView.js";
import { useCameraPermission } from "../useCameraPermission.js";
import { TypedBarcodePanel } from "./TypedBarcodePanel.js";
import { Viewfinder } from "./Viewfinder.js";

const TITLE = "Scan a barcode";

function ScannerHeader({ hasTorch, isTorchOn, onToggleTorch, onClose }) {
  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Close scanner" variant="camera" onPress={onClose} />
      <View style={styles.titlePill}>
        <AppText role="heading" variant="strong" color={colors.inverseText} numberOfLines={1}>
          {TITLE}
        </AppText>
      </View>
      <IconButton
        role="switch"
        aria-checked={isTorchOn}
        icon={isTorchOn ? "flashlight" : "flashlight-outline"}
        label="Torch"
        variant="camera"
        color={isTorchOn ? tones.warning.bright : undefined}
        isDisabled={!hasTorch}
        onPress={onToggleTorch}
      />
    </View>
  );
}

function NoticeCard({ children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.noticeContent}>
      <View style={cardStyle}>{children}</View>
    </ScrollView>
  );
}

// Mounted once for each opening, so the torch starts off and the camera is released on closing.
function Scanner({ onScan, onClose }) {
  const { ScannerView } = useDeviceAdapters().barcodeScanner;
  const insets = useSafeAreaInsets();
  const permission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const hasResultRef = useRef(false);
  const isCameraOn = permission.status === "granted" && !hasCameraFailed;

  // The camera reports a barcode on every frame in which it is visible.
  function reportFirstResult(result) {
    if (hasResultRef.current) return;
    hasResultRef.current = true;
    playHaptic("success");
    onScan(result);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scanner}>
      <StatusBar style="light" />
      {isCameraOn && (
        <>
          <ScannerView isTorchOn={isTorchOn} onScan={reportFirstResult} onError={() => setHasCameraFailed(true)} />
          <Viewfinder />
        </>
      )}
      <View
        style={[styles.controls, { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.lg }]}
      >
        <ScannerHeader
          hasTorch={isCameraOn}
          isTorchOn={isTorchOn}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onClose={onClose}
        />
        {(permission.status === "denied" || permission.status === "undetermined") && (
          <NoticeCard>
            <CameraPermissionNotice
              reason="Cubemark needs the camera to read barcodes. You can also type the code."
              onRequest={permission.status === "undetermined" ? permission.request : undefined}
            />
          </NoticeCard>
        )}
        {hasCameraFailed && (
          <NoticeCard>
            <ErrorState
              title="The camera didn't start"
              message="Another app may be using it. Try again, or type the code."
              onRetry={() => setHasCameraFailed(false)}
            />
          </NoticeCard>
        )}
        <TypedBarcodePanel onSubmit={(barcode) => reportFirstResult({ barcode, barcodeType: null })} />
      </View>
    </KeyboardAvoidingView>
  );
}

/**
 * Calls `onScan({barcode, barcodeType})` at most once per opening, and then `onClose`.
 * `barcodeType` is null for a typed code.
 */
export function BarcodeScannerModal({ isVisible, onScan, onClose }) {
  function closeWithResult(result) {
    onScan(result);
    onClose();
  }

  return (
    <AppModal isVisible={isVisible} label={TITLE} onClose={onClose}>
      <View style={styles.scanner}>{isVisible && <Scanner onScan={closeWithResult} onClose={onClose} />}</View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  scanner: { flex: 1, backgroundColor: colors.ink },
  controls: {
    flex: 1,
    justifyContent: "space-between",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: spacing.md },
  titlePill: {
    flexShrink: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.cameraControl,
  },
  noticeContent: { ...contentColumnStyle, flexGrow: 1, justifyContent: "center" },
});
