import { createMeasurementFormSchema, createMeasurementFormValues } from "@cubemark/common/measurementForm";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";

import { useUnits } from "../../state/workspace.js";

/** @typedef {{units: object, values: object}} SavedForm The typed text, and the units in which it was typed. */

function createFormDefinition(measurement, units) {
  return {
    units,
    schema: createMeasurementFormSchema(measurement, units).extend({
      barcodeType: z.string().nullable(),
      photos: z.array(z.any()),
    }),
    defaultValues: {
      ...createMeasurementFormValues(measurement, units),
      barcodeType: measurement.barcodeType ?? null,
      photos: measurement.photos ?? [],
    },
  };
}

/**
 * Returns the form for `measurement`, starting from `savedForm` if given. After each change, `onFormChange` receives
 * a `SavedForm`, or null when the form equals `measurement` again.
 */
export function useReviewForm({ measurement, savedForm, onFormChange }) {
  const displayUnits = useUnits();
  // Typed text has a meaning only in the units that were shown, so they stay fixed for the life of the form.
  const [{ units, schema, defaultValues }] = useState(() =>
    createFormDefinition(measurement, savedForm?.units ?? displayUnits),
  );
  const form = useForm({
    defaultValues: savedForm?.values ?? defaultValues,
    resolver: zodResolver(schema),
    mode: "onTouched",
  });

  const [hasChanges, setHasChanges] = useState(Boolean(savedForm));
  const lastJsonRef = useRef(JSON.stringify(savedForm?.values ?? defaultValues));

  // The form also notifies without a change, as on blur, which must not bring back a draft that was just removed.
  const reportChange = useEffectEvent((values) => {
    const json = JSON.stringify(values);
    if (json === lastJsonRef.current) return;
    lastJsonRef.current = json;
    const isChanged = json !== JSON.stringify(defaultValues);
    setHasChanges(isChanged);
    onFormChange(isChanged ? { units, values: { ...values } } : null);
  });

  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => reportChange(values) }),
    [subscribe],
  );

  return { form, schema, units, hasChanges };
}
