import { listNumberedPhotos } from "@cubemark/common/inspections";
import { buildReportHtml } from "@cubemark/common/report/html";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { IoPrintOutline } from "react-icons/io5";

import { getMediaQueryOptions } from "../../api/media.js";
import { Button } from "../../components/Button.jsx";
import { showToast } from "../../components/toastStore.js";
import { useWorkspace } from "../../workspace/workspaceContext.js";

function createJpegDataUri(bytes) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(new Blob([bytes], { type: "image/jpeg" }));
  });
}

/** Resolves to a data URI per photo id, and rejects if any photo is unavailable: no report silently lacks one. */
async function fetchPhotoUris(queryClient, inspection) {
  const entries = listNumberedPhotos(inspection).map(async ({ photo }) => {
    const bytes = await queryClient.fetchQuery(getMediaQueryOptions(photo.fileKey, "report"));
    return [photo.id, await createJpegDataUri(bytes)];
  });
  return Object.fromEntries(await Promise.all(entries));
}

// Browsers propose the top document's title as the PDF's file name, so it is the report's while printing.
function printFrame({ currentTarget: { contentWindow } }) {
  const pageTitle = document.title;
  document.title = contentWindow.document.title;
  contentWindow.print();
  document.title = pageTitle;
}

export function PrintButton({ inspection }) {
  const { workspace, units } = useWorkspace();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: async () =>
      buildReportHtml({ inspection, workspace, units, photoUris: await fetchPhotoUris(queryClient, inspection) }),
    onError: () => showToast("A photo didn't load, so the report wasn't printed. Try again.", { isError: true }),
  });
  return (
    <>
      <Button
        isSmall
        variant="primary"
        icon={IoPrintOutline}
        isBusy={mutation.isPending}
        onClick={() => mutation.mutate()}
      >
        Print or save PDF
      </Button>
      {mutation.data && (
        <iframe
          key={mutation.submittedAt}
          title="Printable report"
          className="visually-hidden"
          inert
          sandbox="allow-same-origin allow-modals"
          srcDoc={mutation.data}
          onLoad={printFrame}
        />
      )}
    </>
  );
}
