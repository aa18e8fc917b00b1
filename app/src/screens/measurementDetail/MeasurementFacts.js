import { formatBarcode } from "@cubemark/common/barcodes";
import {
  BARCODE_TYPE_LABELS,
  MODE_LABELS,
  NO_BRANCH_LABEL,
  QUALITY_LABELS,
  SOURCE_LABELS,
} from "@cubemark/common/labels";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { RowCard } from "../../components/Card.js";
import { ValueRow } from "../../components/ListRow.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { useWorkspace } from "../../state/workspace.js";
import { colors, spacing } from "../../theme/index.js";

const MAX_BARCODE_LINES = 4;

function listFacts(measurement, branches) {
  const { reference, barcode, barcodeType, branchId, branchName, mode, source, trackingQuality } = measurement;
  // A cached record keeps the name that its branch had when it was fetched.
  const currentBranchName = branches.find(({ id }) => id === branchId)?.name ?? branchName;
  return [
    { label: "Reference", value: reference },
    { label: "Barcode", value: barcode && formatBarcode(barcode), numberOfLines: MAX_BARCODE_LINES },
    { label: "Barcode type", value: BARCODE_TYPE_LABELS[barcodeType] ?? barcodeType },
    { label: "Branch", value: currentBranchName ?? (branches.length > 0 && NO_BRANCH_LABEL) },
    { label: "Mode", value: MODE_LABELS[mode] },
    { label: "Method", value: SOURCE_LABELS[source] },
    { label: "Tracking", value: QUALITY_LABELS[trackingQuality] },
    { label: "Measured by", value: measurement.createdByName },
  ].filter(({ value }) => value);
}

export function MeasurementFacts({ measurement }) {
  const { branches } = useWorkspace();
  return (
    <>
      <SectionHeader title="Details" />
      <RowCard>
        {listFacts(measurement, branches).map((fact) => (
          <ValueRow key={fact.label} {...fact} />
        ))}
        {Boolean(measurement.notes) && (
          <View style={styles.notes}>
            <AppText color={colors.mutedText}>Notes</AppText>
            <AppText selectable>{measurement.notes}</AppText>
          </View>
        )}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs, paddingVertical: spacing.md },
});
