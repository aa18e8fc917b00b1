import { DAMAGE_TYPE_LABELS, RESPONSIBLE_PARTY_LABELS, SEVERITY_LABELS, listOptions } from "@cubemark/common/labels";
import { LIMITS } from "@cubemark/common/limits";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { RowCard } from "../../components/Card.js";
import { Chip } from "../../components/Chip.js";
import { FieldError } from "../../components/FieldFrame.js";
import { PhotoField } from "../../components/photos/PhotoField.js";
import { FormPickerField } from "../../components/PickerField.js";
import { FormTextField } from "../../components/TextField.js";
import { colors, sizes, spacing } from "../../theme/index.js";

const SEVERITY_OPTIONS = [{ value: "", label: "Choose…" }, ...listOptions(SEVERITY_LABELS)];
const RESPONSIBLE_PARTY_OPTIONS = listOptions(RESPONSIBLE_PARTY_LABELS);

function useFieldProps(control, name) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

function DamageTypeField({ value, onChange, error }) {
  return (
    <View style={[styles.block, styles.typeField]}>
      <AppText aria-hidden variant="label" color={colors.secondaryText}>
        Damage type
      </AppText>
      <View role="radiogroup" aria-label="Damage type" style={styles.typeGrid}>
        {listOptions(DAMAGE_TYPE_LABELS).map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.typeChip}
          />
        ))}
      </View>
      {Boolean(error) && <FieldError message={error} />}
    </View>
  );
}

/** The fields of `items[index]`, in the order of the work: photograph the damage, then describe it. */
export function DamageItemCard({ control, draftId, index }) {
  const name = `items.${index}`;
  const { value: photos, ...photoProps } = useFieldProps(control, `${name}.photos`);
  const typeProps = useFieldProps(control, `${name}.type`);
  return (
    <RowCard>
      <View style={styles.block}>
        <PhotoField photos={photos} maxCount={LIMITS.photoCount} recoveryKey={`${draftId}:${index}`} {...photoProps} />
      </View>
      <DamageTypeField {...typeProps} />
      <FormPickerField
        control={control}
        name={`${name}.severity`}
        label="Severity"
        layout="row"
        options={SEVERITY_OPTIONS}
      />
      <FormPickerField
        control={control}
        name={`${name}.responsibleParty`}
        label="Responsible party"
        layout="row"
        options={RESPONSIBLE_PARTY_OPTIONS}
      />
      <View style={styles.block}>
        <FormTextField
          control={control}
          name={`${name}.notes`}
          label="Notes"
          placeholder="Where, and how many pieces (optional)"
          multiline
          scrollEnabled={false}
          style={styles.notes}
        />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: spacing.md },
  typeField: { gap: spacing.sm },
  typeGrid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  typeChip: { minWidth: "30%", flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.xs },
  notes: { minHeight: sizes.touchTarget },
});
