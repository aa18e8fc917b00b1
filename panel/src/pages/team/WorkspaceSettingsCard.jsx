import { describeDivisorExample, DIVISOR_PRESET_OPTIONS } from "@cubemark/common/divisors";
import { listOptions, UNIT_SYSTEM_LABELS } from "@cubemark/common/labels";
import { divisorSchema, workspaceNameSchema } from "@cubemark/common/validation";
import { useWatch } from "react-hook-form";
import * as z from "zod";

import { api } from "../../api/client.js";
import { Button } from "../../components/Button.jsx";
import { Card } from "../../components/Card.jsx";
import { FieldRow, SelectField, TextField } from "../../components/Field.jsx";
import { ErrorNotice, Notice } from "../../components/Notice.jsx";
import { SegmentedControl } from "../../components/SegmentedControl.jsx";
import { useSchemaForm } from "../../components/useSchemaForm.js";
import { useWorkspace, useWorkspaceMutation } from "../../workspace/workspaceContext.js";
import styles from "./team.module.css";

const FORM_SCHEMA = z.object({
  name: workspaceNameSchema,
  unitSystem: z.string(),
  timeZone: z.string(),
  dimDivisor: divisorSchema,
});

function createFormValues({ name, unitSystem, timeZone, dimDivisor }) {
  return { name, unitSystem, timeZone, dimDivisor: String(dimDivisor) };
}

function listTimeZoneOptions(currentTimeZone) {
  const timeZones = new Set([currentTimeZone, "UTC", ...Intl.supportedValuesOf("timeZone")]);
  return [...timeZones].sort().map((timeZone) => ({ value: timeZone, label: timeZone.replaceAll("_", " ") }));
}

function DivisorFields({ form }) {
  const divisorText = useWatch({ control: form.control, name: "dimDivisor" });
  const { data: dimDivisor } = divisorSchema.safeParse(divisorText);

  return (
    <>
      <FieldRow>
        <TextField label="Divisor, in cm³ per kg" inputMode="numeric" {...form.getFieldProps("dimDivisor")} />
        <div className={styles.presets}>
          <SegmentedControl
            label="Common divisors"
            options={DIVISOR_PRESET_OPTIONS}
            value={divisorText}
            onChange={(text) => form.setValue("dimDivisor", text, { shouldValidate: true })}
          />
        </div>
      </FieldRow>
      <Notice>
        {dimDivisor && (
          <p>
            <strong>{describeDivisorExample(dimDivisor)}</strong>
          </p>
        )}
        The divisor affects new records only. Saved records keep their weights.
      </Notice>
    </>
  );
}

export function WorkspaceSettingsCard() {
  const { workspace } = useWorkspace();
  const form = useSchemaForm(FORM_SCHEMA, createFormValues(workspace));
  const mutation = useWorkspaceMutation({
    mutationFn: (values) => api.updateWorkspace(workspace.id, form.pickChanges(values)),
    successMessage: "Settings saved",
    onSuccess: (savedWorkspace) => form.reset(createFormValues(savedWorkspace)),
  });
  return (
    <Card title="Workspace settings" description="These apply to everyone in the workspace.">
      <form
        className={styles.settingsForm}
        noValidate
        onSubmit={form.handleSubmit((values) => mutation.mutate(values))}
      >
        <TextField label="Name" {...form.getFieldProps("name")} />
        <FieldRow>
          <SelectField
            label="Time zone"
            hint="Decides which day a record counts on."
            options={listTimeZoneOptions(workspace.timeZone)}
            {...form.getFieldProps("timeZone")}
          />
          <SelectField
            label="Default units"
            hint="Each person can choose their own."
            options={listOptions(UNIT_SYSTEM_LABELS)}
            {...form.getFieldProps("unitSystem")}
          />
        </FieldRow>
        <DivisorFields form={form} />
        <ErrorNotice error={mutation.error} />
        <Button type="submit" variant="primary" isBusy={mutation.isPending}>
          Save settings
        </Button>
      </form>
    </Card>
  );
}
