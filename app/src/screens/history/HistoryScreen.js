import { listOptions } from "@cubemark/common/labels";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";

import { Button } from "../../components/Button.js";
import { InspectionList } from "../../components/inspections/InspectionList.js";
import { Screen } from "../../components/Screen.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { useMeasurementList, useTodayDate } from "../../state/measurements.js";
import { useWorkspace } from "../../state/workspace.js";
import { contentColumnStyle, spacing } from "../../theme/index.js";
import { ActiveFilters } from "./ActiveFilters.js";
import { ExportBar } from "./ExportBar.js";
import { NO_FILTERS, createQueryFilters, listActiveFilters, restrictToInspections } from "./filters.js";
import { FilterSheet } from "./FilterSheet.js";
import { MeasurementList } from "./MeasurementList.js";
import { SearchBar } from "./SearchBar.js";
import { useSelection } from "./useSelection.js";

const SEGMENT_OPTIONS = listOptions({ measurements: "Measurements", inspections: "Inspections" });

/** Selection mode, which the Android back button ends before it leaves the screen. */
function useSelectionMode() {
  const [isSelecting, setIsSelecting] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setIsSelecting(false);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );
  return [isSelecting, setIsSelecting];
}

export function HistoryScreen() {
  const { branches, members } = useWorkspace();
  const todayDate = useTodayDate();
  const [segment, setSegment] = useState("measurements");
  const [searchText, setSearchText] = useState("");
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [isSelecting, setIsSelecting] = useSelectionMode();
  const queryFilters = useMemo(
    () => createQueryFilters(filters, searchText, todayDate),
    [filters, searchText, todayDate],
  );
  const list = useMeasurementList(queryFilters);
  const selection = useSelection(queryFilters);
  const activeFilters = listActiveFilters(filters, { branches, members });
  const showsMeasurements = segment === "measurements";

  function changeSegment(nextSegment) {
    setSegment(nextSegment);
    if (nextSegment === "inspections") setFilters(restrictToInspections(filters));
  }

  function toggleSelecting() {
    Keyboard.dismiss();
    selection.clearSelection();
    setIsSelecting(!isSelecting);
  }

  function openFilterSheet() {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  }

  function applyFilters(nextFilters) {
    setFilters(nextFilters);
    setIsFilterSheetOpen(false);
  }

  function clearSearchAndFilters() {
    setSearchText("");
    setFilters(NO_FILTERS);
  }

  const selectButton = showsMeasurements && (
    <Button
      title={isSelecting ? "Done" : "Select"}
      variant="plain"
      isCompact
      isDisabled={!isSelecting && list.items.length === 0}
      onPress={toggleSelecting}
    />
  );
  return (
    <Screen
      title="History"
      isScrollable={false}
      headerRight={selectButton}
      footer={isSelecting && <ExportBar list={list} filters={queryFilters} selection={selection} />}
    >
      <View style={styles.controls}>
        {!isSelecting && (
          <SegmentedControl label="Record type" options={SEGMENT_OPTIONS} value={segment} onChange={changeSegment} />
        )}
        <SearchBar
          text={searchText}
          placeholder="Reference, barcode, notes"
          filterCount={activeFilters.length}
          onChangeText={setSearchText}
          onFilterPress={openFilterSheet}
        />
        {activeFilters.length > 0 && (
          <ActiveFilters activeFilters={activeFilters} onRemove={(key) => setFilters({ ...filters, [key]: "" })} />
        )}
      </View>
      {showsMeasurements ? (
        <MeasurementList
          list={list}
          selection={isSelecting ? selection : null}
          isFiltered={Object.keys(queryFilters).length > 0}
          onClearFilters={clearSearchAndFilters}
        />
      ) : (
        <InspectionList filters={queryFilters} onClearFilters={clearSearchAndFilters} />
      )}
      {isFilterSheetOpen && (
        <FilterSheet
          initialFilters={filters}
          hasMeasurementFilters={showsMeasurements}
          todayDate={todayDate}
          onApply={applyFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { ...contentColumnStyle, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
