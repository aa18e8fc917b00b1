import { useState } from "react";

import { AppText } from "../../components/AppText.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Sheet } from "../../components/Sheet.js";
import { buildReportText } from "../../exports/reportText.js";
import { useDeviceAdapters } from "../../state/services.js";
import { useWorkspace } from "../../state/workspace.js";

/** Previews the report as a message. It stays open under the system share sheet, which iOS presents on top of it. */
export function ShareSheet({ inspection, onExportPdf, onClose }) {
  const { sharing } = useDeviceAdapters();
  const { workspace } = useWorkspace();
  const [hasFailed, setHasFailed] = useState(false);
  const text = buildReportText(inspection, workspace);

  function shareSummary() {
    sharing.shareText(text).then(onClose, () => setHasFailed(true));
  }

  const footer = (
    <>
      <Button title="Send this summary" icon="chatbubble-outline" onPress={shareSummary} />
      <Button title="Send the PDF with photos" icon="document-text-outline" variant="tinted" onPress={onExportPdf} />
    </>
  );
  return (
    <Sheet isVisible title="Share report" onClose={onClose} footer={footer}>
      <Card>
        <AppText selectable>{text}</AppText>
      </Card>
      {hasFailed && <Banner tone="danger" title="Sharing didn't open. Try again, or copy the text." />}
    </Sheet>
  );
}
