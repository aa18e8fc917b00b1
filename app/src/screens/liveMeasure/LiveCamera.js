import { useNavigation } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useViewSize } from "../../components/useViewSize.js";
import { useDeviceAdapters } from "../../state/services.js";
import { colors, scaleSize, spacing } from "../../theme/index.js";
import { GuidanceLine } from "./controls/GuidanceLine.js";
import { ResultPanel } from "./controls/ResultPanel.js";
import { ShutterRow } from "./controls/ShutterRow.js";
import { SideCoverage } from "./controls/SideCoverage.js";
import { TopBar } from "./controls/TopBar.js";
import { HelpSheet } from "./HelpSheet.js";
import { CameraOverlay } from "./overlay/CameraOverlay.js";
import { createScan } from "./scan/scan.js";
import { useSensorLoop } from "./scan/useSensorLoop.js";
import { SensorNotice } from "./SensorNotice.js";
import { useCapture } from "./useCapture.js";

function selectStatus({ sensorStatus, tracking }) {
  return tracking === "interrupted" ? "interrupted" : sensorStatus;
}

/** One visit to the camera, for one measurement. Unmounting it releases the camera. */
export function LiveCamera({ mode, onChangeMode }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { depthSensor } = useDeviceAdapters();
  const [scan] = useState(() => createScan({ depthSensor, mode }));
  const sensorLoop = useSensorLoop(depthSensor, scan);
  const captureResult = useCapture(scan, sensorLoop);
  const status = useStore(scan.store, selectStatus);
  const isFrozen = useStore(scan.store, (state) => state.isFrozen);
  const [viewSize, handleViewLayout] = useViewSize();
  const [chipBounds, setChipBounds] = useState(null);
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const isMeasuring = status === "started";

  useEffect(() => {
    if (status === "unsupported") navigation.replace("ManualEntry", { mode, notice: "noSensor" });
  }, [status, navigation, mode]);

  function changeMode(nextMode) {
    if (nextMode === mode) return;
    scan.restart({ mode: nextMode, tool: "auto" });
    onChangeMode(nextMode);
  }

  function openManualEntry() {
    setIsHelpVisible(false);
    navigation.navigate("ManualEntry", { mode });
  }

  function handleFreeAreaLayout({ nativeEvent: { layout } }) {
    setChipBounds({ left: layout.x, top: layout.y, width: layout.width, height: layout.height });
  }

  const insetStyle = { paddingTop: insets.top + spacing.md, paddingBottom: Math.max(insets.bottom, spacing.md) };
  return (
    <View onLayout={handleViewLayout} style={styles.camera}>
      <StatusBar style="light" />
      <depthSensor.CameraView style={StyleSheet.absoluteFill} />
      {isMeasuring && viewSize && chipBounds && (
        <CameraOverlay scan={scan} viewSize={viewSize} chipBounds={chipBounds} />
      )}
      <View style={[styles.controls, insetStyle, !isMeasuring && styles.scrim]}>
        <View style={styles.topControls}>
          <TopBar
            scan={scan}
            hasTrackingPill={isMeasuring}
            onClose={navigation.goBack}
            onShowHelp={() => setIsHelpVisible(true)}
          />
          {isMeasuring && <GuidanceLine scan={scan} />}
          {isMeasuring && mode !== "box" && <SideCoverage scan={scan} />}
        </View>
        {isMeasuring ? (
          <>
            <View onLayout={handleFreeAreaLayout} style={styles.freeArea} />
            <View style={styles.bottomControls}>
              <ResultPanel
                scan={scan}
                mode={mode}
                onChangeMode={changeMode}
                onForceCapture={() => captureResult({ isForced: true })}
              />
              <ShutterRow scan={scan} mode={mode} onCapture={captureResult} onEnterManually={openManualEntry} />
            </View>
          </>
        ) : (
          <SensorNotice status={status} onRetry={sensorLoop.start} onEnterManually={openManualEntry} />
        )}
      </View>
      <HelpSheet isVisible={isHelpVisible} onClose={() => setIsHelpVisible(false)} onEnterManually={openManualEntry} />
      {isFrozen && <View collapsable={false} style={styles.touchBlocker} />}
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, overflow: "hidden" },
  touchBlocker: { ...StyleSheet.absoluteFill, pointerEvents: "box-only" },
  controls: { flex: 1, pointerEvents: "box-none" },
  scrim: { backgroundColor: colors.scrim },
  topControls: { gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: "box-none" },
  freeArea: { flex: 1, pointerEvents: "none" },
  bottomControls: {
    width: "100%",
    maxWidth: scaleSize(440),
    alignSelf: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: "box-none",
  },
});
