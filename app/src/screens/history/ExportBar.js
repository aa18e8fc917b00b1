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
  const { isAllSelected, selectedItems, selectAll, clearSelection } = selection;
  const { totalCount } = list;
  const hasUnloadedMatches = isAllSelected && totalCount !== selectedItems.length;
  const totalText = totalCount === null ? "" : formatNumber(totalCount);
  const selectedText = hasUnloadedMatches ? totalText || "All" : formatNumber(selectedItems.length);

  function exportSelection() {
    runExport(() => (hasUnloadedMatches ? exportMatches(filters) : exportMeasurements(selectedItems)));
  }

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={isAllSelected ? "Select none" : "Select all"}
        isDisabled={list.items.length === 0}
        onPress={isAllSelected ? clearSelection : selectAll}
        style={styles.summary}
      >
        <AppText variant="strong">{`${selectedText} selected`}</AppText>
        <AppText variant="label" color={tones.primary.solid}>
          {isAllSelected ? "Select none" : `Select all ${totalText}`}
        </AppText>
      </Touchable>
      <Button
        title="Export CSV"
        icon="share-outline"
        isDisabled={selectedItems.length === 0}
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
