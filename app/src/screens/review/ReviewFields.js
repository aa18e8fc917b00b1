import { formatBarcode, restoreGroupSeparators } from "@cubemark/common/barcodes";
import { listBranchOptions } from "@cubemark/common/branches";
import { formatAmount } from "@cubemark/common/units";
import { useWatch } from "react-hook-form";

import { RowCard } from "../../components/Card.js";
import { FieldButton } from "../../components/FieldButton.js";
import { truncateText } from "../../components/measurements/measurementTexts.js";
import { FormPickerField } from "../../components/PickerField.js";
import { FormTextField } from "../../components/TextField.js";
import { useWorkspace } from "../../state/workspace.js";

// A longer code does not fit the field on a small phone, and is repeated below it.
const VISIBLE_BARCODE_LENGTH = 14;
const SEPARATOR_BEFORE_THREE_DIGITS = /\D\d{3}\s*$/;

/** Sets the code together with its symbology, which is null for a typed code. */
export function setBarcode(form, { barcode, barcodeType }) {
  form.setValue("barcodeType", barcodeType);
  form.setValue("barcode", barcode, { shouldValidate: true });
}

function ActualWeightField({ control, schema, unit }) {
  const text = useWatch({ control, name: "actualWeightKg" });
  const weightKg = schema.shape.actualWeightKg.safeParse(text).data;
  // "1,250" is 1250 in one locale and 1.25 in another.
  const isAmbiguous = Boolean(weightKg) && SEPARATOR_BEFORE_THREE_DIGITS.test(text);
  return (
    <FormTextField
      control={control}
      name="actualWeightKg"
      label="Actual weight"
      layout="row"
      inputMode="decimal"
      returnKeyType="done"
      placeholder="From the scale"
      suffix={unit}
      hint={isAmbiguous ? `Read as ${formatAmount(weightKg, unit, { useGrouping: false })} ${unit}` : undefined}
    />
  );
}

// Enter only ends the editing, because a keyboard-emulating scanner sends it after every code.
function BarcodeField({ form, onScanPress }) {
  const text = formatBarcode(useWatch({ control: form.control, name: "barcode" }));
  return (
    <FormTextField
      control={form.control}
      name="barcode"
      label="Barcode"
      layout="row"
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
      returnKeyType="done"
      placeholder="Scan or type"
      hint={text.length > VISIBLE_BARCODE_LENGTH ? truncateText(text) : undefined}
      value={text}
      onChangeText={(typedText) => setBarcode(form, { barcode: restoreGroupSeparators(typedText), barcodeType: null })}
      accessory={<FieldButton icon="barcode-outline" label="Scan barcode" onPress={onScanPress} />}
    />
  );
}

export function ReviewFields({ measurement, form, schema, units, onScanPress }) {
  const { control } = form;
  const { branches } = useWorkspace();
  // A record keeps its branch after that branch is archived.
  const branchOptions = listBranchOptions(branches, measurement.branchId, form.formState.defaultValues.branchId);
  return (
    <RowCard>
      <ActualWeightField control={control} schema={schema} unit={units.weightUnit} />
      <BarcodeField form={form} onScanPress={onScanPress} />
      <FormTextField
        control={control}
        name="reference"
        label="Reference"
        layout="row"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        placeholder="Order or shipment"
      />
      {branchOptions.length > 1 && (
        <FormPickerField control={control} name="branchId" label="Branch" layout="row" options={branchOptions} />
      )}
    </RowCard>
  );
}
