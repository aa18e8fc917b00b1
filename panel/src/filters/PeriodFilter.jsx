import { useState } from "react";
import { IoCalendarOutline, IoChevronDown } from "react-icons/io5";

import { Button } from "../components/Button.jsx";
import { TextField } from "../components/Field.jsx";
import { Notice } from "../components/Notice.jsx";
import { MenuItem, Popover, usePopover } from "../components/Popover.jsx";
import styles from "./filters.module.css";
import { findRangeProblem, PERIOD_PRESETS } from "./period.js";

function CustomRangeForm({ period, onApply }) {
  const { close } = usePopover();
  const [problem, setProblem] = useState(null);

  function applyRange(event) {
    event.preventDefault();
    const range = Object.fromEntries(new FormData(event.currentTarget));
    const rangeProblem = findRangeProblem(range, period.maxDayCount);
    setProblem(rangeProblem);
    if (rangeProblem) return;
    close();
    onApply(range);
  }

  return (
    <form className={styles.rangeForm} noValidate onSubmit={applyRange}>
      <strong>Custom range</strong>
      <TextField label="From" type="date" name="fromDate" defaultValue={period.range.fromDate ?? period.todayDate} />
      <TextField label="To" type="date" name="toDate" defaultValue={period.range.toDate ?? period.todayDate} />
      {problem && <Notice tone="danger">{problem}</Notice>}
      <Button type="submit" variant="primary">
        Apply
      </Button>
    </form>
  );
}

/** `period` comes from `usePeriod`. `onChange` receives the filter changes that select the new period. */
export function PeriodFilter({ period, onChange }) {
  const selectPreset = (preset) => onChange({ period: preset, fromDate: null, toDate: null });
  const isActive = !period.defaultPreset && period.preset !== null;
  return (
    <Popover
      className={styles.periodPopover}
      renderTrigger={(triggerProps) => (
        <button className={styles.control} data-active={isActive} {...triggerProps}>
          <IoCalendarOutline size={17} aria-hidden />
          <span className="visually-hidden">Period: </span>
          {period.label}
          <IoChevronDown size={14} aria-hidden />
        </button>
      )}
    >
      <div>
        {!period.defaultPreset && (
          <MenuItem label="All dates" isSelected={period.preset === null} onClick={() => selectPreset(null)} />
        )}
        {Object.entries(PERIOD_PRESETS).map(([preset, { label }]) => (
          <MenuItem
            key={preset}
            label={label}
            isSelected={period.preset === preset}
            onClick={() => selectPreset(preset)}
          />
        ))}
      </div>
      <CustomRangeForm period={period} onApply={(range) => onChange({ period: null, ...range })} />
    </Popover>
  );
}

/** Explains why the page shows another period than its link asks for. */
export function PeriodNotice({ period: { label, rangeProblem } }) {
  if (!rangeProblem) return null;
  return (
    <Notice tone="warning">
      The dates in this link can&apos;t be used, so the period is “{label}”. {rangeProblem}
    </Notice>
  );
}
