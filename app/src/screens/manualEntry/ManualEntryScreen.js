import { LENGTH_UNIT_LABELS, listOptions } from "@cubemark/common/labels";
import { createMeasurementFormSchema, createMeasurementFormValues } from "@cubemark/common/measurementForm";
import { zodResolver } from "@hookform/resolvers/zod";
import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { RowCard } from "../../components/Card.js";
import { DiscardGuard } from "../../components/DiscardGuard.js";
import { DimensionInputs } from "../../components/measurements/DimensionTiles.js";
import { useLiveWeights } from "../../components/measurements/useLiveWeights.js";
import { ModeControl } from "../../components/ModeControl.js";
import { PickerField } from "../../components/PickerField.js";
import { Screen } from "../../components/Screen.js";
import { useDraftActions } from "../../state/drafts.js";
import { useCapturePreferences } from "../../state/preferences.js";
import { useDeviceAdapters } from "../../state/services.js";
import { useUnits, useWorkspace } from "../../state/workspace.js";
import { spacing } from "../../theme/index.js";
import { playHaptic } from "../../utils/haptics.js";
import { LiveResult } from "./LiveResult.js";

const UNIT_OPTIONS = listOptions(LENGTH_UNIT_LABELS);

function useDimensionForm(lengthUnit) {
  const { weightUnit } = useUnits();
  const schema = useMemo(() => createMeasurementFormSchema({}, { lengthUnit, weightUnit }), [lengthUnit, weightUnit]);
  const form = useForm({
    defaultValues: createMeasurementFormValues({}, { lengthUnit, weightUnit }),
    resolver: zodResolver(schema),
  });
  return { form, schema };
}

export function ManualEntryScreen({ navigation, route }) {
  const { createId } = useDeviceAdapters();
  const { dimDivisor } = useWorkspace().workspace;
  const units = useUnits();
  const preferences = useCapturePreferences();
  const { saveDraft } = useDraftActions("measurement");
  const isFocused = useIsFocused();
  const [mode, setMode] = useState(route.params?.mode ?? preferences.mode);
  const [lengthUnit, setLengthUnit] = useState(units.lengthUnit);
  const { form, schema } = useDimensionForm(lengthUnit);
  const { dimensions, weights } = useLiveWeights({ control: form.control, schema, dimDivisor });
  const draftIdRef = useRef(null);
  const { reset, setFocus } = form;

  // Each visit is a new parcel. Its id is fixed now, so that a double tap on Continue makes one draft.
  useFocusEffect(
    useCallback(() => {
      draftIdRef.current = createId();
      reset();
    }, [createId, reset]),
  );

  // A field that is focused during the transition loses its keyboard again.
  useEffect(() => {
    return navigation.addListener("transitionEnd", ({ data }) => {
      if (!data.closing) setFocus("lengthCm");
    });
  }, [navigation, setFocus]);

  function openReview({ lengthCm, widthCm, heightCm }) {
    const draftId = draftIdRef.current;
    const capture = { mode, source: "manual", lengthCm, widthCm, heightCm, dimDivisor };
    saveDraft({ id: draftId, ...capture, photos: [], capturedAt: new Date().toISOString() });
    Keyboard.dismiss();
    navigation.navigate("Review", { draftId });
  }

  function submitForm() {
    form.handleSubmit(openReview, () => playHaptic("error"))();
  }

  function changeUnit(unit) {
    setLengthUnit(unit);
    // The messages name the limits in the previous unit.
    form.clearErrors();
  }

  return (
    <Screen title="Manual Entry" footer={<Button title="Continue" onPress={submitForm} />}>
      {route.params?.notice === "noSensor" && (
        <Banner tone="primary" title="Automatic measurement unavailable on this device" />
      )}
      <ModeControl value={mode} onChange={setMode} />
      <RowCard>
        <View style={styles.inputs}>
          <DimensionInputs form={form} unit={lengthUnit} isLarge onSubmit={submitForm} />
        </View>
        <PickerField label="Unit" layout="row" options={UNIT_OPTIONS} value={lengthUnit} onChange={changeUnit} />
      </RowCard>
      <LiveResult dimensions={dimensions} weights={weights} units={units} />
      <DiscardGuard
        isActive={form.formState.isDirty && isFocused}
        title="Discard these dimensions?"
        message="They haven't been saved."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inputs: { marginHorizontal: -spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
