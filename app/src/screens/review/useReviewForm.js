import { createMeasurementFormSchema, createMeasurementFormValues } from "@cubemark/common/measurementForm";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useState } from "react";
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

/** Returns the form for `measurement`, starting from `savedForm` if given. Each change goes to `onFormChange`. */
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

  const { subscribe } = form;
  const reportValues = useEffectEvent(({ values }) => onFormChange({ units, values: { ...values } }));
  useEffect(() => subscribe({ formState: { values: true }, callback: (state) => reportValues(state) }), [subscribe]);

  return { form, schema, units };
}
