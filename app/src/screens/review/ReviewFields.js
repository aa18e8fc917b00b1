import { formatBarcode, restoreGroupSeparators } from "@cubemark/common/barcodes";
import { formatDateTime } from "@cubemark/common/dates";
import { NO_BRANCH_LABEL } from "@cubemark/common/labels";
import { formatAmount, formatDimensions } from "@cubemark/common/units";
import { useNavigation } from "@react-navigation/native";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Banner } from "../../components/Banner.js";
import { RowCard } from "../../components/Card.js";
import { FieldButton } from "../../components/FieldButton.js";
import { PickerField } from "../../components/PickerField.js";
import { FormTextField } from "../../components/TextField.js";
import { useBarcodeMatch } from "../../state/measurements.js";
import { useWorkspace } from "../../state/workspace.js";
import { sizes, spacing } from "../../theme/index.js";

const SEPARATOR_BEFORE_THREE_DIGITS = /\D\d{3}\s*$/;

/** Sets the code together with its symbology, which is null for a typed code. */
export function setBarcode(form, { barcode, barcodeType }) {
  form.setValue("barcodeType", barcodeType, { shouldDirty: true });
  form.setValue("barcode", barcode, { shouldDirty: true, shouldValidate: true });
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

function DuplicateNotice({ measurement, units }) {
  const navigation = useNavigation();
  const { timeZone } = useWorkspace().workspace;
  return (
    <View style={styles.notice}>
      <Banner
        icon="copy-outline"
        title="Barcode already measured"
        message={`${formatDimensions(measurement, units)} · ${formatDateTime(measurement.capturedAt, timeZone)}`}
        onPress={() => navigation.push("MeasurementDetail", { measurementId: measurement.id })}
      />
    </View>
  );
}

// Enter only ends the editing, because a keyboard-emulating scanner sends it after every code.
function BarcodeField({ form, measurementId, units, onScanPress }) {
  const barcode = useWatch({ control: form.control, name: "barcode" });
  const earlierMeasurement = useBarcodeMatch(barcode.trim(), measurementId);
  return (
    <View>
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
        value={formatBarcode(barcode)}
        onChangeText={(text) => setBarcode(form, { barcode: restoreGroupSeparators(text), barcodeType: null })}
        accessory={<FieldButton icon="barcode-outline" label="Scan barcode" onPress={onScanPress} />}
      />
      {earlierMeasurement && <DuplicateNotice measurement={earlierMeasurement} units={units} />}
    </View>
  );
}

function BranchField({ control, branches }) {
  const { field } = useController({ control, name: "branchId" });
  const options = [
    { value: "", label: NO_BRANCH_LABEL },
    ...branches.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <PickerField label="Branch" layout="row" options={options} value={field.value} onChange={field.onChange} />;
}

export function ReviewFields({ measurement, form, schema, units, onScanPress }) {
  const { control } = form;
  const { branches } = useWorkspace();
  // A record keeps its branch after that branch is archived.
  const ownBranchIds = [measurement.branchId, form.formState.defaultValues.branchId];
  const offeredBranches = branches.filter(({ id, archived }) => !archived || ownBranchIds.includes(id));
  return (
    <RowCard>
      <ActualWeightField control={control} schema={schema} unit={units.weightUnit} />
      <BarcodeField form={form} measurementId={measurement.id} units={units} onScanPress={onScanPress} />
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
      {offeredBranches.length > 0 && <BranchField control={control} branches={offeredBranches} />}
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        layout="row"
        multiline
        placeholder="Optional"
        style={styles.notes}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
  notes: { minHeight: sizes.touchTarget, maxHeight: 3 * sizes.touchTarget },
});
