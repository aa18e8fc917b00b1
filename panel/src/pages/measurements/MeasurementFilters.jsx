import { listOptions, MODE_LABELS, SOURCE_LABELS } from "@cubemark/common/labels";
import { IoAlertCircleOutline, IoCreateOutline, IoTrendingUpOutline, IoWarningOutline } from "react-icons/io5";

import { BranchFilter, FilterGroup, FlagFilter, MemberFilter, SelectFilter } from "../../filters/FilterControls.jsx";
import { createKeyPredicate, isBranchId, isFlag, isSearchText, isUserId } from "../../filters/filterSchema.js";
import { PERIOD_SCHEMA } from "../../filters/period.js";
import { PeriodFilter } from "../../filters/PeriodFilter.jsx";
import { SearchFilter } from "../../filters/SearchFilter.jsx";

const FLAGS = [
  { name: "edited", label: "Edited by hand", icon: IoCreateOutline },
  { name: "dimAboveActual", label: "Dim above actual", icon: IoTrendingUpOutline },
  { name: "hasDamage", label: "Has damage", icon: IoWarningOutline },
  { name: "needsVerification", label: "Needs verifying", icon: IoAlertCircleOutline },
];

export const MEASUREMENT_FILTER_SCHEMA = {
  ...PERIOD_SCHEMA,
  ...Object.fromEntries(FLAGS.map(({ name }) => [name, isFlag])),
  search: isSearchText,
  branchId: isBranchId,
  createdBy: isUserId,
  mode: createKeyPredicate(MODE_LABELS),
  source: createKeyPredicate(SOURCE_LABELS),
};

export function MeasurementFilters({ period, ...filterProps }) {
  return (
    <>
      <SearchFilter placeholder="Reference, barcode or notes" {...filterProps} />
      <PeriodFilter period={period} onChange={filterProps.onChange} />
      <BranchFilter {...filterProps} />
      <MemberFilter name="createdBy" label="Measured by" {...filterProps} />
      <SelectFilter name="mode" label="Mode" allLabel="All modes" options={listOptions(MODE_LABELS)} {...filterProps} />
      <SelectFilter
        name="source"
        label="Source"
        allLabel="All sources"
        options={listOptions(SOURCE_LABELS)}
        {...filterProps}
      />
      <FilterGroup>
        {FLAGS.map((flag) => (
          <FlagFilter key={flag.name} {...flag} {...filterProps} />
        ))}
      </FilterGroup>
    </>
  );
}
