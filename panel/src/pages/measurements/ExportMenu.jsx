import { formatCount, formatNumber } from "@cubemark/common/numbers";
import { useMutation } from "@tanstack/react-query";
import { IoDocumentTextOutline, IoDownloadOutline, IoGridOutline } from "react-icons/io5";

import { api, API_URL } from "../../api/client.js";
import { Button } from "../../components/Button.jsx";
import { MenuHeading, MenuItem, Popover } from "../../components/Popover.jsx";
import { showErrorToast } from "../../components/toastStore.js";
import { useWorkspace } from "../../workspace/workspaceContext.js";

const FORMATS = [
  { format: "csv", label: "CSV", description: "15 columns, any number of rows.", icon: IoDocumentTextOutline },
  {
    format: "xlsx",
    label: "Excel workbook",
    description: "Keeps long barcodes intact. Up to 100,000 rows.",
    icon: IoGridOutline,
  },
];

// The browser streams the file to disk itself. The path holds a single-use download token, not the session's.
function startDownload({ downloadPath, fileName }) {
  const link = document.createElement("a");
  link.href = `${API_URL}${downloadPath}`;
  link.download = fileName;
  link.click();
}

/** Exports `selectedIds`, or else every match of `filters`. `matchCount` is undefined while it is being counted. */
export function ExportMenu({ filters, matchCount, selectedIds = [] }) {
  const { workspace, units } = useWorkspace();
  const hasSelection = selectedIds.length > 0;
  const rowCount = hasSelection ? selectedIds.length : matchCount;
  const mutation = useMutation({
    mutationFn: (format) =>
      api.createExport({
        workspaceId: workspace.id,
        format,
        filters,
        ids: hasSelection ? selectedIds : null,
        ...units,
      }),
    onSuccess: startDownload,
    onError: showErrorToast,
  });
  return (
    <Popover
      renderTrigger={(triggerProps) => (
        <Button
          variant="primary"
          icon={IoDownloadOutline}
          disabled={rowCount === 0}
          isBusy={mutation.isPending}
          {...triggerProps}
        >
          {hasSelection ? `Export ${formatNumber(rowCount)} selected` : "Export"}
        </Button>
      )}
    >
      <MenuHeading>
        {rowCount === undefined ? "Every match" : formatCount(rowCount, "measurement")}, in {units.lengthUnit} and{" "}
        {units.weightUnit}
      </MenuHeading>
      {FORMATS.map(({ format, ...itemProps }) => (
        <MenuItem key={format} {...itemProps} onClick={() => mutation.mutate(format)} />
      ))}
    </Popover>
  );
}
