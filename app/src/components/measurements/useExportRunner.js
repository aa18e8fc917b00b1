import { describeError } from "@cubemark/common/api/errorMessages";
import { useMutation } from "@tanstack/react-query";

import { showErrorToast } from "../../utils/toasts.js";

/** Returns `runExport(exportFunction)`, which reports a failure, and whether an export is in progress. */
export function useExportRunner() {
  const { mutate, isPending } = useMutation({
    mutationFn: (exportFunction) => exportFunction(),
    onError: (error) => showErrorToast("The CSV wasn't exported", describeError(error)),
  });
  return { runExport: mutate, isExporting: isPending };
}
