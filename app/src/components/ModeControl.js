import { MODE_LABELS, listOptions } from "@cubemark/common/labels";

import { MODE_ICONS } from "./Icon.js";
import { SegmentedControl } from "./SegmentedControl.js";

const MODE_OPTIONS = listOptions(MODE_LABELS).map((option) => ({ ...option, icon: MODE_ICONS[option.value] }));

/** Chooses between Box, Irregular and Pallet. */
export function ModeControl({ value, onChange }) {
  return <SegmentedControl label="Mode" options={MODE_OPTIONS} value={value} onChange={onChange} />;
}
