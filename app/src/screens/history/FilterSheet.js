import { formatLocalDate } from "@cubemark/common/dates";
import { listBranchFilterOptions, listCreatorOptions } from "@cubemark/common/filterOptions";
import { MODE_LABELS, listOptions } from "@cubemark/common/labels";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Button, ButtonRow } from "../../components/Button.js";
import { RowCard } from "../../components/Card.js";
import { ChipGroup } from "../../components/Chip.js";
import { FieldFrame } from "../../components/FieldFrame.js";
import { Icon } from "../../components/Icon.js";
import { PickerField } from "../../components/PickerField.js";
import { Sheet } from "../../components/Sheet.js";
import { useDeviceAdapters } from "../../state/services.js";
import { useWorkspace } from "../../state/workspace.js";
import { colors, sizes, spacing, tones } from "../../theme/index.js";
import { DAMAGE_LABELS, NO_FILTERS, PERIOD_LABELS, getDateRange, setRangeEnd } from "./filters.js";

function addAnyOption(label, options) {
  return [{ value: "", label }, ...options];
}

function ChoiceField({ label, options, value, onChange }) {
  return (
    <View style={styles.choice}>
      <AppText aria-hidden variant="overline" color={colors.mutedText}>
        {label}
      </AppText>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </View>
  );
}

function DateField({ label, value, onChange }) {
  const { DateInput } = useDeviceAdapters().datePicker;
  return (
    <FieldFrame label={label} layout="row">
      <View style={styles.dateInput}>
        <DateInput label={label} value={value} onChange={onChange}>
          <View style={styles.dateValue}>
            <AppText variant="strong">{formatLocalDate(value)}</AppText>
            <Icon name="calendar-outline" color={tones.primary.solid} />
          </View>
        </DateInput>
      </View>
    </FieldFrame>
  );
}

/** Edits a copy of `initialFilters`. Mount it when it opens. */
export function FilterSheet({ initialFilters, hasMeasurementFilters, todayDate, onApply, onClose }) {
  const { workspace, branches, members } = useWorkspace();
  const [filters, setFilters] = useState(initialFilters);
  const isCompany = workspace.type === "company";
  const bindField = (key) => ({ value: filters[key], onChange: (value) => setFilters({ ...filters, [key]: value }) });
  const bindDate = (key) => ({ value: filters[key], onChange: (date) => setFilters(setRangeEnd(filters, key, date)) });

  // The custom period starts as the range that was chosen before it.
  function changePeriod(period) {
    setFilters({ ...filters, fromDate: todayDate, toDate: todayDate, ...getDateRange(filters, todayDate), period });
  }

  const footer = (
    <ButtonRow>
      <Button title="Reset" variant="tinted" onPress={() => onApply(NO_FILTERS)} />
      <Button title="Show results" onPress={() => onApply(filters)} />
    </ButtonRow>
  );
  return (
    <Sheet isVisible title="Filters" onClose={onClose} footer={footer}>
      <ChoiceField
        label="Date"
        options={addAnyOption("Any time", listOptions(PERIOD_LABELS))}
        value={filters.period}
        onChange={changePeriod}
      />
      {filters.period === "custom" && (
        <RowCard>
          <DateField label="From" {...bindDate("fromDate")} />
          <DateField label="To" {...bindDate("toDate")} />
        </RowCard>
      )}
      {hasMeasurementFilters && (
        <>
          <ChoiceField label="Mode" options={addAnyOption("Any", listOptions(MODE_LABELS))} {...bindField("mode")} />
          <ChoiceField
            label="Damage"
            options={addAnyOption("Any", listOptions(DAMAGE_LABELS))}
            {...bindField("damage")}
          />
        </>
      )}
      {(isCompany || branches.length > 0) && (
        <RowCard style={styles.pickers}>
          {branches.length > 0 && (
            <PickerField
              label="Branch"
              layout="row"
              options={addAnyOption("All branches", listBranchFilterOptions(branches))}
              {...bindField("branchId")}
            />
          )}
          {isCompany && (
            <PickerField
              label="Created by"
              layout="row"
              options={addAnyOption("Anyone", listCreatorOptions(members))}
              {...bindField("createdBy")}
            />
          )}
        </RowCard>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm },
  pickers: { marginTop: spacing.xs },
  dateInput: { flex: 1, alignItems: "flex-end" },
  dateValue: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.md },
});
