import { describeError } from "@cubemark/common/api/errorMessages";
import { LENGTH_UNIT_LABELS, listOptions, WEIGHT_UNIT_LABELS } from "@cubemark/common/labels";
import { resolveUnits } from "@cubemark/common/units";
import { useMutation } from "@tanstack/react-query";

import { RowCard } from "../../components/Card.js";
import { PickerField } from "../../components/PickerField.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { useApi } from "../../state/services.js";
import { useSession, useSessionActions } from "../../state/session.js";
import { showErrorToast } from "../../utils/toasts.js";

const LENGTH_OPTIONS = listOptions(LENGTH_UNIT_LABELS);
const WEIGHT_OPTIONS = listOptions(WEIGHT_UNIT_LABELS);

export function UnitSettings() {
  const api = useApi();
  const { user, workspace } = useSession();
  const { refreshAccount } = useSessionActions();
  const change = useMutation({
    mutationFn: (changedUnits) => api.updateAccount(changedUnits).then(() => refreshAccount()),
    onError: (error) => showErrorToast("Units not changed", describeError(error)),
  });
  const units = { ...resolveUnits(user, workspace), ...(change.isPending && change.variables) };

  return (
    <>
      <SectionHeader title="Your units" />
      <RowCard>
        <PickerField
          layout="row"
          label="Length"
          options={LENGTH_OPTIONS}
          value={units.lengthUnit}
          onChange={(lengthUnit) => change.mutate({ lengthUnit })}
        />
        <PickerField
          layout="row"
          label="Weight"
          options={WEIGHT_OPTIONS}
          value={units.weightUnit}
          onChange={(weightUnit) => change.mutate({ weightUnit })}
        />
      </RowCard>
    </>
  );
}
