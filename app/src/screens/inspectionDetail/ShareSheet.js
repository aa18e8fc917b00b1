import { useState } from "react";

import { AppText } from "../../components/AppText.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Sheet } from "../../components/Sheet.js";
import { buildReportText } from "../../exports/reportText.js";
import { useDeviceAdapters } from "../../state/services.js";
import { useWorkspace } from "../../state/workspace.js";
import { colors } from "../../theme/index.js";

/** Previews the report as a message. It stays open under the system share sheet, which iOS presents on top of it. */
export function ShareSheet({ inspection, onClose }) {
  const { sharing } = useDeviceAdapters();
  const { workspace } = useWorkspace();
  const [hasFailed, setHasFailed] = useState(false);
  const text = buildReportText(inspection, workspace);

  function shareSummary() {
    sharing.shareText(text).then(onClose, () => setHasFailed(true));
  }

  return (
    <Sheet
      isVisible
      title="Share a summary"
      onClose={onClose}
      footer={<Button title="Send as a message" icon="share-outline" onPress={shareSummary} />}
    >
      <Card>
        <AppText selectable>{text}</AppText>
      </Card>
      <AppText variant="caption" color={colors.mutedText}>
        A quick notice for a driver or dispatcher. For a claim, send the full report with its photos through Export PDF.
      </AppText>
      {hasFailed && <Banner tone="danger" title="Sharing didn't open. Try again, or copy the text." />}
    </Sheet>
  );
}
