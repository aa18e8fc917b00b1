import { formatBarcode, restoreGroupSeparators } from "@cubemark/common/barcodes";
import { listBranchOptions } from "@cubemark/common/branches";
import { DIMENSION_LABELS } from "@cubemark/common/labels";
import { createMeasurementFormSchema, createMeasurementFormValues } from "@cubemark/common/measurementForm";
import { DIMENSION_KEYS } from "@cubemark/common/measurements";
import { computeWeights } from "@cubemark/common/weights";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { IoCreateOutline } from "react-icons/io5";

import { api } from "../../api/client.js";
import { FieldRow, SelectField, TextField } from "../../components/Field.jsx";
import { FormDialog } from "../../components/FormDialog.jsx";
import { useSchemaForm } from "../../components/useSchemaForm.js";
import { useWorkspace, useWorkspaceMutation } from "../../workspace/workspaceContext.js";
import { ConcurrentChangeNotice } from "./ConcurrentChangeNotice.jsx";
import { WeightFigures } from "./MeasurementFigures.jsx";

/** Shows how the typed numbers were read, by the weights that they give. */
function WeightPreview({ control, schema, dimDivisor }) {
  const { data: values } = schema.safeParse(useWatch({ control }));
  return values ? <WeightFigures values={{ ...values, ...computeWeights({ ...values, dimDivisor }) }} /> : null;
}

// A barcode scanner that emulates a keyboard ends each code with Enter.
function ignoreEnter(event) {
  if (event.key === "Enter") event.preventDefault();
}

/** Converts an edited barcode text in `changes` to its stored form. A typed code has no symbology. */
function restoreBarcode(changes) {
  if (!("barcode" in changes)) return changes;
  return { ...changes, barcode: changes.barcode && restoreGroupSeparators(changes.barcode), barcodeType: null };
}

export function EditMeasurementDialog({ measurement: currentMeasurement, onClose }) {
  const { units, branches } = useWorkspace();
  // The version that the form opened on is the base of the edit, whatever is refetched meanwhile.
  const [measurement] = useState(currentMeasurement);
  const schema = createMeasurementFormSchema(measurement, units);
  const initialTexts = {
    ...createMeasurementFormValues(measurement, units),
    barcode: formatBarcode(measurement.barcode ?? ""),
  };
  const form = useSchemaForm(schema, initialTexts);
  const mutation = useWorkspaceMutation({
    mutationFn: (values) => {
      const changes = restoreBarcode(form.pickChanges(values));
      return api.updateMeasurement(measurement.id, { ...changes, baseUpdatedAt: measurement.updatedAt });
    },
    successMessage: "Measurement saved",
    onSuccess: onClose,
  });
  return (
    <FormDialog
      icon={IoCreateOutline}
      title="Edit measurement"
      submitLabel="Save changes"
      width={560}
      {...{ form, mutation, onClose }}
    >
      <ConcurrentChangeNotice measurement={measurement} />
      <FieldRow>
        {DIMENSION_KEYS.map((name) => (
          <TextField
            key={name}
            label={DIMENSION_LABELS[name]}
            suffix={units.lengthUnit}
            inputMode="decimal"
            data-autofocus
            {...form.getFieldProps(name)}
          />
        ))}
        <TextField
          label="Actual weight"
          suffix={units.weightUnit}
          inputMode="decimal"
          {...form.getFieldProps("actualWeightKg")}
        />
      </FieldRow>
      <WeightPreview control={form.control} schema={schema} dimDivisor={measurement.dimDivisor} />
      <FieldRow>
        <TextField label="Reference" {...form.getFieldProps("reference")} />
        <SelectField
          label="Branch"
          options={listBranchOptions(branches, measurement.branchId)}
          {...form.getFieldProps("branchId")}
        />
      </FieldRow>
      <TextField label="Barcode" onKeyDown={ignoreEnter} {...form.getFieldProps("barcode")} />
      <TextField label="Notes" isMultiline rows={3} {...form.getFieldProps("notes")} />
    </FormDialog>
  );
}
