import { DIMENSION_LABELS } from "@cubemark/common/labels";
import { useFormState } from "react-hook-form";

import { Banner } from "../../components/Banner.js";

const FIELD_LABELS = {
  ...DIMENSION_LABELS,
  actualWeightKg: "Actual weight",
  barcode: "Barcode",
  reference: "Reference",
  notes: "Notes",
};

/** Names the fields that blocked a save, because their own messages can be scrolled out of view. */
export function InvalidFieldsNotice({ control }) {
  const { errors, isSubmitted } = useFormState({ control });
  const labels = Object.keys(FIELD_LABELS)
    .filter((key) => errors[key])
    .map((key) => FIELD_LABELS[key]);
  if (!isSubmitted || labels.length === 0) return null;
  return <Banner tone="danger" title={`Not saved. Check ${labels.join(", ")}.`} />;
}
