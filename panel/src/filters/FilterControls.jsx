import { listBranchFilterOptions, listCreatorOptions } from "@cubemark/common/filterOptions";
import { IoBusinessOutline, IoCheckmark, IoChevronDown, IoPersonOutline } from "react-icons/io5";

import { useWorkspace } from "../workspace/workspaceContext.js";
import styles from "./filters.module.css";

/** The row of a page's filter controls. It shows "Clear filters" while `hasFilters`. */
export function FilterBar({ hasFilters, onClear, children }) {
  return (
    <div className={styles.bar} role="search" aria-label="Filters">
      {children}
      {hasFilters && (
        <button type="button" className={styles.clear} onClick={onClear}>
          Clear filters
        </button>
      )}
    </div>
  );
}

/** Controls that wrap to the next row together. */
export function FilterGroup({ children }) {
  return <span className={styles.group}>{children}</span>;
}

export function FilterRowBreak() {
  return <span className={styles.rowBreak} />;
}

/** Selects the filter `name`. A value that is not among `options` is shown as `unknownLabel`. */
export function SelectFilter({ name, label, allLabel, unknownLabel, icon: Icon, options, filters, onChange }) {
  const value = filters[name] ?? "";
  const allOptions = [{ value: "", label: allLabel }, ...options];
  if (!allOptions.some((option) => option.value === value)) allOptions.push({ value, label: unknownLabel });
  return (
    <span className={styles.control} data-active={value !== ""}>
      {Icon && <Icon size={17} aria-hidden />}
      <span className={styles.selectedLabel} aria-hidden>
        {allOptions.find((option) => option.value === value).label}
      </span>
      <IoChevronDown size={14} aria-hidden />
      <select aria-label={label} value={value} onChange={(event) => onChange({ [name]: event.target.value })}>
        {allOptions.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </span>
  );
}

export function BranchFilter(props) {
  const { branches } = useWorkspace();
  const labels = { label: "Branch", allLabel: "All branches", unknownLabel: "Unknown branch" };
  return (
    <SelectFilter
      name="branchId"
      icon={IoBusinessOutline}
      options={listBranchFilterOptions(branches)}
      {...labels}
      {...props}
    />
  );
}

export function MemberFilter(props) {
  const { members } = useWorkspace();
  const labels = { allLabel: "Everyone", unknownLabel: "Former member" };
  return <SelectFilter icon={IoPersonOutline} options={listCreatorOptions(members)} {...labels} {...props} />;
}

export function FlagFilter({ name, label, icon, filters, onChange }) {
  const isActive = name in filters;
  const Icon = isActive ? IoCheckmark : icon;
  return (
    <button
      type="button"
      className={styles.flag}
      aria-pressed={isActive}
      data-active={isActive}
      onClick={() => onChange({ [name]: isActive ? null : "true" })}
    >
      <Icon size={15} aria-hidden />
      {label}
    </button>
  );
}
