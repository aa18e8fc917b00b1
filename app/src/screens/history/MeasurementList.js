import { useNavigation } from "@react-navigation/native";
import { memo, useCallback } from "react";

import { Button } from "../../components/Button.js";
import { DayGroupedList, NoMatches } from "../../components/DayGroupedList.js";
import { MeasurementRow } from "../../components/measurements/MeasurementRow.js";
import { EmptyState } from "../../components/StateView.js";
import { useWorkspace } from "../../state/workspace.js";

// Memoised, because the list renders again on each typed character and each ticked row.
const HistoryRow = memo(function HistoryRow({ measurement, isSelected, onPress }) {
  return (
    <MeasurementRow
      measurement={measurement}
      isInDayGroup
      isSelected={isSelected}
      onPress={() => onPress(measurement.id)}
    />
  );
});

function NoMeasurements() {
  const navigation = useNavigation();
  const { canCreate } = useWorkspace();
  return (
    <EmptyState icon="cube-outline" title="No measurements yet" message="They will be listed here by day.">
      {canCreate && (
        <Button title="New Measurement" icon="scan-outline" onPress={() => navigation.navigate("Capture")} />
      )}
    </EmptyState>
  );
}

/** `list` is the result of `useMeasurementList`. With a `selection`, a row toggles instead of opening. */
export function MeasurementList({ list, selection, isFiltered, onClearFilters }) {
  const navigation = useNavigation();
  const openMeasurement = useCallback(
    (measurementId) => navigation.navigate("MeasurementDetail", { measurementId }),
    [navigation],
  );
  return (
    <DayGroupedList
      list={list}
      timeKey="capturedAt"
      noun="measurement"
      hasFooter={Boolean(selection)}
      renderRow={(measurement) => (
        <HistoryRow
          measurement={measurement}
          isSelected={selection?.isSelected(measurement.id)}
          onPress={selection?.toggleItem ?? openMeasurement}
        />
      )}
      emptyState={isFiltered ? <NoMatches onClearFilters={onClearFilters} /> : <NoMeasurements />}
    />
  );
}
