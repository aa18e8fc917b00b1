import { formatTimestamp } from "@cubemark/common/dates";
import { getWorstSeverity, listNumberedPhotos } from "@cubemark/common/inspections";
import { NO_BRANCH_LABEL, formatReportNumber } from "@cubemark/common/labels";
import { formatCount } from "@cubemark/common/numbers";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { SeverityBadge } from "../../components/inspections/SeverityBadge.js";
import { SyncBadge } from "../../components/sync/SyncBadge.js";
import { useWorkspace } from "../../state/workspace.js";
import { colors, spacing } from "../../theme/index.js";

const MAX_DISPLAY_LENGTH = 14;
const MAX_HEADLINE_LENGTH = 40;

function getReferenceVariant({ length }) {
  if (length <= MAX_DISPLAY_LENGTH) return "display";
  return length <= MAX_HEADLINE_LENGTH ? "headline" : "title";
}

function Fact({ icon, label, value }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={colors.inverseMutedText} />
      <AppText variant="caption" color={colors.inverseMutedText} style={styles.fill}>
        {label}{" "}
        <AppText variant="label" color={colors.inverseText}>
          {value}
        </AppText>
      </AppText>
    </View>
  );
}

export function ReportHeader({ inspection }) {
  const { timeZone } = useWorkspace().workspace;
  const { id, shipmentRef, items, submittedAt, createdByName, branchName } = inspection;
  const photoCount = listNumberedPhotos(inspection).length;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.line}>
          <AppText variant="overline" color={colors.inverseMutedText} selectable style={styles.fill}>
            {`Report ${formatReportNumber(id)}`}
          </AppText>
          <SyncBadge record={inspection} />
        </View>
        <AppText role="heading" variant={getReferenceVariant(shipmentRef)} color={colors.inverseText} selectable>
          {shipmentRef}
        </AppText>
        <View style={styles.line}>
          <SeverityBadge severity={getWorstSeverity(inspection)} />
          <AppText color={colors.inverseMutedText} style={styles.fill}>
            {`${formatCount(items.length, "damage item")} · ${formatCount(photoCount, "photo")}`}
          </AppText>
        </View>
      </View>
      <View style={styles.rule} />
      <View style={styles.summary}>
        <Fact icon="lock-closed-outline" label="Submitted" value={formatTimestamp(submittedAt, timeZone)} />
        <Fact icon="person-outline" label="Inspector" value={createdByName} />
        <Fact icon="business-outline" label="Branch" value={branchName ?? NO_BRANCH_LABEL} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.ink },
  summary: { gap: spacing.sm },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  rule: { height: 1, backgroundColor: colors.inverseMutedText, opacity: 0.25 },
});
