import { getDeviceTimeZone } from "@cubemark/common/dates";
import { listOptions, UNIT_SYSTEM_LABELS } from "@cubemark/common/labels";
import { divisorSchema, workspaceNameSchema } from "@cubemark/common/validation";
import { DEFAULT_DIM_DIVISOR } from "@cubemark/common/weights";
import { useRef } from "react";
import * as z from "zod";

import { DivisorField } from "../../components/account/DivisorField.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { DiscardGuard } from "../../components/DiscardGuard.js";
import { FormPickerField } from "../../components/PickerField.js";
import { Screen } from "../../components/Screen.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { FormTextField } from "../../components/TextField.js";
import { useApi } from "../../state/services.js";
import { useSessionActions } from "../../state/session.js";
import { useApiForm } from "../../utils/useApiForm.js";

const workspaceSchema = z.object({ name: workspaceNameSchema, unitSystem: z.string(), dimDivisor: divisorSchema });

export function CreateWorkspaceScreen() {
  const api = useApi();
  const { refreshAccount, selectWorkspace } = useSessionActions();
  // A retry after a failed refresh must not create a second workspace.
  const createdWorkspaceRef = useRef(null);
  const { control, submitForm, isBusy, isDirty, error } = useApiForm({
    schema: workspaceSchema,
    defaultValues: { name: "", unitSystem: "metric", dimDivisor: String(DEFAULT_DIM_DIVISOR) },
    async onSubmit(values) {
      createdWorkspaceRef.current ??= await api.createWorkspace({ ...values, timeZone: getDeviceTimeZone() });
      await refreshAccount();
      await selectWorkspace(createdWorkspaceRef.current.id);
    },
  });

  return (
    <Screen title="New Workspace" footer={<Button title="Create workspace" isBusy={isBusy} onPress={submitForm} />}>
      {Boolean(error) && <Banner tone="danger" title={error} />}
      <Card>
        <FormTextField control={control} name="name" label="Company name" autoCapitalize="words" />
        <FormPickerField
          control={control}
          name="unitSystem"
          label="Default units"
          hint="Each member can choose their own in Settings."
          options={listOptions(UNIT_SYSTEM_LABELS)}
        />
      </Card>
      <SectionHeader title="Dimensional weight" />
      <Card>
        <DivisorField control={control} />
      </Card>
      <DiscardGuard
        isActive={isDirty && !isBusy}
        title="Discard this workspace?"
        message="It has not been created yet."
      />
    </Screen>
  );
}
