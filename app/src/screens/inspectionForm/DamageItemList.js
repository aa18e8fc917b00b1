import { LIMITS } from "@cubemark/common/limits";
import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button.js";
import { ConfirmDialog } from "../../components/Dialog.js";
import { useIsImportingPhotos } from "../../components/photos/usePhotoImport.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { useDeviceAdapters } from "../../state/services.js";
import { spacing } from "../../theme/index.js";
import { DamageItemCard } from "./DamageItemCard.js";
import { createDamageItem } from "./drafts.js";

function isBlankItem({ type, severity, notes, photos }) {
  return !type && !severity && !notes && photos.length === 0;
}

/** One card per damage item. The last remaining item cannot be removed, because a report needs one. */
export function DamageItemList({ form, draftId, registerSection }) {
  const { createId } = useDeviceAdapters();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "items" });
  const [indexToRemove, setIndexToRemove] = useState(null);
  // Photos on their way to a removed item would arrive at the item that took its index.
  const isImportingPhotos = useIsImportingPhotos();
  const canRemove = fields.length > 1 && !isImportingPhotos;

  function requestRemoval(index) {
    if (isBlankItem(form.getValues(`items.${index}`))) remove(index);
    else setIndexToRemove(index);
  }

  function confirmRemoval() {
    remove(indexToRemove);
    setIndexToRemove(null);
  }

  return (
    <>
      {fields.map((field, index) => (
        <View
          key={field.id}
          ref={registerSection(index)}
          role="group"
          aria-label={`Damage item ${index + 1}`}
          style={styles.section}
        >
          <SectionHeader
            title={`Damage item ${index + 1}`}
            actionTitle={canRemove && "Remove item"}
            onActionPress={() => requestRemoval(index)}
          />
          <DamageItemCard control={form.control} draftId={draftId} index={index} />
        </View>
      ))}
      {fields.length < LIMITS.damageItemCount && (
        <Button
          title="Add damage item"
          icon="add"
          variant="tinted"
          onPress={() => append(createDamageItem(createId()), { shouldFocus: false })}
        />
      )}
      {indexToRemove !== null && (
        <ConfirmDialog
          isVisible
          icon="trash-outline"
          tone="danger"
          title={`Remove damage item ${indexToRemove + 1}?`}
          message="Its photos and notes will be removed from this draft."
          confirmTitle="Remove"
          onConfirm={confirmRemoval}
          onCancel={() => setIndexToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
