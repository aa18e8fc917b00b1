import { formatNumber } from "@cubemark/common/numbers";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Button } from "../../components/Button.js";
import { useExportRunner } from "../../components/measurements/useExportRunner.js";
import { Touchable } from "../../components/Touchable.js";
import { useCsvExport } from "../../state/exports.js";
import { sizes, spacing, tones } from "../../theme/index.js";

/** The footer of History while records are being selected. `list` is the result of `useMeasurementList(filters)`. */
export function ExportBar({ list, filters, selection }) {
  const { exportMeasurements, exportMatches } = useCsvExport();
  const { runExport, isExporting } = useExportRunner();
  const { isInverted, isSelected, selectAll, clearSelection } = selection;
  const { items, totalCount } = list;
  const selectedItems = items.filter(({ id }) => isSelected(id));
  const unselectedCount = items.length - selectedItems.length;
  const hasUnloadedMatches = isInverted && totalCount !== items.length;
  const remainingCount = totalCount === null ? null : totalCount - unselectedCount;
  const selectedCount = hasUnloadedMatches ? remainingCount : selectedItems.length;
  const selectAllText = totalCount === null ? "Select all" : `Select all ${formatNumber(totalCount)}`;

  function exportSelection() {
    runExport(() => (hasUnloadedMatches ? exportMatches(filters, isSelected) : exportMeasurements(selectedItems)));
  }

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={isInverted ? "Select none" : "Select all"}
        isDisabled={items.length === 0}
        onPress={isInverted ? clearSelection : selectAll}
        style={styles.summary}
      >
        <AppText variant="strong">
          {selectedCount === null ? "Counting…" : `${formatNumber(selectedCount)} selected`}
        </AppText>
        <AppText variant="label" color={tones.primary.solid}>
          {isInverted ? "Select none" : selectAllText}
        </AppText>
      </Touchable>
      <Button
        title="Export CSV"
        icon="share-outline"
        isDisabled={selectedCount === 0}
        isBusy={isExporting}
        style={styles.button}
        onPress={exportSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  summary: { flex: 1, minHeight: sizes.control, justifyContent: "center" },
  button: { flex: 1 },
});
