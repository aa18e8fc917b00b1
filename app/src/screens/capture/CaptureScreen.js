import { MODE_LABELS } from "@cubemark/common/labels";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Button } from "../../components/Button.js";
import { CameraPermissionNotice } from "../../components/CameraPermissionNotice.js";
import { Screen } from "../../components/Screen.js";
import { LoadingState } from "../../components/StateView.js";
import { useCameraPermission } from "../../components/useCameraPermission.js";
import { useCapturePreferences } from "../../state/preferences.js";
import { useDeviceAdapters } from "../../state/services.js";
import { spacing } from "../../theme/index.js";
import { ModeCard } from "./ModeCard.js";

const PERMISSION_REASON = "Cubemark measures cargo with the camera and its depth sensor, so it needs camera access.";

function ModePicker({ navigation }) {
  const permission = useCameraPermission();
  const { setMode } = useCapturePreferences();
  const manualEntryButton = (
    <Button
      title="Enter size manually"
      icon="keypad-outline"
      variant="tinted"
      onPress={() => navigation.replace("ManualEntry")}
    />
  );

  function openLiveMeasure(mode) {
    setMode(mode);
    navigation.replace("LiveMeasure", { mode });
  }

  if (permission.status === "checking") return <LoadingState label="Checking the camera" />;
  if (permission.status !== "granted") {
    const onRequest = permission.status === "undetermined" ? permission.request : undefined;
    return (
      <CameraPermissionNotice reason={PERMISSION_REASON} onRequest={onRequest}>
        {manualEntryButton}
      </CameraPermissionNotice>
    );
  }
  return (
    <>
      <AppText role="heading" variant="headline" style={styles.question}>
        What are you measuring?
      </AppText>
      {Object.keys(MODE_LABELS).map((mode) => (
        <ModeCard key={mode} mode={mode} onPress={() => openLiveMeasure(mode)} />
      ))}
      {manualEntryButton}
    </>
  );
}

/** Chooses the mode. A device without a depth sensor goes to Manual Entry and is never asked for the camera. */
export function CaptureScreen({ navigation }) {
  const { depthSensor } = useDeviceAdapters();
  // After a failed check the modes are offered, and Live Measure reports what is wrong.
  const { data: isSupported, isPending } = useQuery({
    queryKey: ["depthSensorSupport"],
    queryFn: () => depthSensor.isSupported(),
  });
  const hasNoSensor = isSupported === false;

  useEffect(() => {
    if (hasNoSensor) navigation.replace("ManualEntry", { notice: "noSensor" });
  }, [hasNoSensor, navigation]);

  return (
    <Screen title="New Measurement">
      {isPending || hasNoSensor ? <LoadingState label="Checking the camera" /> : <ModePicker navigation={navigation} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
