import { MODE_LABELS, SOURCE_LABELS, VERIFY_WARNING } from "@cubemark/common/labels";
import { LIMITS } from "@cubemark/common/limits";
import { getSensorDimensions } from "@cubemark/common/measurements";
import { QUALITY_TONES } from "@cubemark/common/tokens";
import { formatDimensions, formatLength, formatUncertainty } from "@cubemark/common/units";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../theme/index.js";
import { AppText } from "../AppText.js";
import { Badge } from "../Badge.js";
import { Banner } from "../Banner.js";
import { cardStyle } from "../Card.js";
import { SnapshotViewer } from "../snapshot/SnapshotViewer.js";
import { BoxSketch } from "./BoxSketch.js";

function CaptureBadge({ measurement: { mode, source, uncertaintyCm, trackingQuality }, units }) {
  const detail = uncertaintyCm ? formatUncertainty(uncertaintyCm, units) : SOURCE_LABELS[source];
  return <Badge label={`${MODE_LABELS[mode]} · ${detail}`} tone={QUALITY_TONES[trackingQuality]} />;
}

function CapturePicture({ measurement, dimensions, units }) {
  const badge = <CaptureBadge measurement={measurement} units={units} />;
  if (measurement.modelPath || measurement.modelFileKey) {
    const measuredDimensions = getSensorDimensions(measurement) ?? measurement;
    return <SnapshotViewer model={measurement} dimensions={measuredDimensions} badge={badge} />;
  }
  return (
    <View style={styles.sketch}>
      <View style={styles.sketchBadge}>{badge}</View>
      <BoxSketch dimensions={dimensions} size={104} />
    </View>
  );
}

/**
 * The 3D snapshot of a measurement, or a sketch of `dimensions` when it has none, above its tiles (`children`).
 * When `isEdited`, it also shows what the sensor measured.
 */
export function DimensionCard({ measurement, dimensions, units, isEdited, children }) {
  const sensorDimensions = getSensorDimensions(measurement);
  return (
    <View style={cardStyle}>
      <View style={styles.picture}>
        <CapturePicture measurement={measurement} dimensions={dimensions} units={units} />
      </View>
      <View style={styles.content}>
        {children}
        {isEdited && (
          <View style={styles.editNote}>
            <Badge label="Edited" tone="violet" />
            <AppText variant="caption" color={colors.mutedText} style={styles.editText}>
              {sensorDimensions
                ? `Sensor measured ${formatDimensions(sensorDimensions, units)}`
                : "Changed since it was first saved"}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

/** The warning for a measurement that needs verification, with its cause. */
export function VerifyNotice({ measurement, units }) {
  const cause =
    measurement.trackingQuality === "poor"
      ? "Tracking was poor during the capture."
      : `The sensor is unreliable on sides under ${formatLength(LIMITS.minReliableSideCm, units)}.`;
  return <Banner title={VERIFY_WARNING} message={`${cause} Check the size with a tape measure.`} />;
}

const styles = StyleSheet.create({
  picture: { overflow: "hidden", borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  sketch: { alignItems: "center", paddingTop: spacing.xxl, paddingBottom: spacing.sm, backgroundColor: colors.ink },
  sketchBadge: { position: "absolute", top: spacing.md, left: spacing.md },
  content: { gap: spacing.sm, padding: spacing.md },
  editNote: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  editText: { flex: 1 },
});
