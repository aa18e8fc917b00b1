import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { useDraftActions } from "../../state/drafts.js";
import { showErrorToast, showSuccessToast } from "../../utils/toasts.js";

/**
 * Saves each change of `form` as its draft. A new form that is left unchanged leaves no draft.
 * The screen cannot be left while `isImportingPhotos`, because those photos are not in the draft yet.
 * Returns `stopAutosave()`, to be called when the draft is submitted or discarded.
 */
export function useDraftAutosave(form, { initialDraft, isResumed, isImportingPhotos }) {
  const navigation = useNavigation();
  const { saveDraft, flushDrafts, discardDraft } = useDraftActions("inspection");
  const isStoppedRef = useRef(false);
  const hasChangedRef = useRef(false);

  useEffect(() => {
    // A correction is saved at once: its draft keeps the photos' files if the original report releases them.
    if (initialDraft.correctsInspectionId && !isResumed) saveDraft(initialDraft);
    let savedJson = JSON.stringify(initialDraft);
    return form.subscribe({
      formState: { values: true },
      callback() {
        const json = JSON.stringify(form.getValues());
        if (isStoppedRef.current || json === savedJson) return;
        savedJson = json;
        hasChangedRef.current = true;
        // A copy, because the form changes its values in place.
        saveDraft(JSON.parse(json));
      },
    });
  }, [form, initialDraft, isResumed, saveDraft]);

  const handleLeave = useEffectEvent(() => {
    if (isStoppedRef.current || isImportingPhotos) return;
    if (hasChangedRef.current) {
      flushDrafts().then(
        () => showSuccessToast("Draft saved", "Resume it from Home or History."),
        () => showErrorToast("The draft isn't saved yet", "Free some storage before you close Cubemark."),
      );
    } else if (!isResumed) {
      discardDraft(initialDraft.id);
    }
  });

  usePreventRemove(isImportingPhotos, () => showErrorToast("Still adding photos", "Try again in a moment."));
  useEffect(() => navigation.addListener("beforeRemove", () => handleLeave()), [navigation]);

  return function stopAutosave() {
    isStoppedRef.current = true;
  };
}
