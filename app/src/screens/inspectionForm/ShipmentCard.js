import { formatBarcode } from "@cubemark/common/barcodes";
import { listBranchOptions } from "@cubemark/common/branches";
import { getMeasurementTitle } from "@cubemark/common/measurements";
import { formatDimensions, formatWeight } from "@cubemark/common/units";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { BarcodeScannerModal } from "../../components/barcode/BarcodeScannerModal.js";
import { RowCard } from "../../components/Card.js";
import { FieldButton } from "../../components/FieldButton.js";
import { Icon, IconTile, MODE_ICONS } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { FormPickerField } from "../../components/PickerField.js";
import { FormTextField } from "../../components/TextField.js";
import { useUnits, useWorkspace } from "../../state/workspace.js";
import { colors, spacing } from "../../theme/index.js";
import { getLinkedFields } from "./drafts.js";
import { MeasurementPickerSheet } from "./MeasurementPickerSheet.js";

function MeasurementLinkRow({ summary, onLink, onUnlink }) {
  const units = useUnits();
  if (!summary) {
    const leading = <IconTile name="link-outline" />;
    return (
      <ListRow
        title="Link a measurement"
        subtitle="Optional: adds size and weight"
        leading={leading}
        onPress={onLink}
      />
    );
  }
  return (
    <ListRow
      title={getMeasurementTitle(summary)}
      subtitle={`${formatDimensions(summary, units)} · ${formatWeight(summary.chargeableWeightKg, units)}`}
      leading={<IconTile name={MODE_ICONS[summary.mode]} />}
      trailing={<FieldButton icon="close" label="Unlink measurement" color={colors.mutedText} onPress={onUnlink} />}
    />
  );
}

/** The reference, branch and linked measurement. A correction keeps the reference of the report that it corrects. */
export function ShipmentCard({ form, measurementSummary, isCorrection }) {
  const { branches, activeBranches } = useWorkspace();
  const branchId = useWatch({ control: form.control, name: "branchId" });
  const [openModal, setOpenModal] = useState(null);
  const branchOptions = listBranchOptions(branches, branchId);

  function setFields(fields) {
    const options = { shouldValidate: form.formState.isSubmitted };
    Object.entries(fields).forEach(([name, value]) => form.setValue(name, value, options));
    setOpenModal(null);
  }

  const scanButton = (
    <FieldButton icon="barcode-outline" label="Scan the reference" onPress={() => setOpenModal("scanner")} />
  );
  return (
    <>
      <RowCard>
        <View style={styles.reference}>
          <FormTextField
            control={form.control}
            name="shipmentRef"
            label="Shipment reference"
            placeholder="Waybill or order number"
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            readOnly={isCorrection}
            hint={isCorrection && "A correction keeps the original's reference."}
            accessory={isCorrection ? <Icon name="lock-closed-outline" color={colors.mutedText} /> : scanButton}
          />
        </View>
        {branchOptions.length > 1 && (
          <FormPickerField control={form.control} name="branchId" label="Branch" layout="row" options={branchOptions} />
        )}
        <MeasurementLinkRow
          summary={measurementSummary}
          onLink={() => setOpenModal("measurementPicker")}
          onUnlink={() => setFields({ measurementId: null, measurementSummary: null })}
        />
      </RowCard>
      <BarcodeScannerModal
        isVisible={openModal === "scanner"}
        onScan={({ barcode }) => setFields({ shipmentRef: formatBarcode(barcode) })}
        onClose={() => setOpenModal(null)}
      />
      {openModal === "measurementPicker" && (
        <MeasurementPickerSheet
          onSelect={(measurement) => setFields(getLinkedFields(form.getValues(), measurement, activeBranches))}
          onClose={() => setOpenModal(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reference: { paddingVertical: spacing.md },
});
