import { VERSION_KIND_LABELS, VERSION_OUTCOME_LABELS, listFieldChanges } from "@cubemark/common/changes";
import { formatDateTime } from "@cubemark/common/dates";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Badge } from "../../components/Badge.js";
import { Banner } from "../../components/Banner.js";
import { RowCard } from "../../components/Card.js";
import { IconTile } from "../../components/Icon.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { SkeletonRows } from "../../components/StateView.js";
import { useApi } from "../../state/services.js";
import { useUnits, useWorkspace } from "../../state/workspace.js";
import { colors, scaleSize, spacing } from "../../theme/index.js";

const KIND_ICONS = {
  created: { name: "add", tone: "success" },
  edited: { name: "pencil", tone: "violet" },
  deleted: { name: "trash-outline", tone: "danger" },
};

function useVersions({ id, sequence, syncState }) {
  const api = useApi();
  return useQuery({
    // A losing edit adds a version without changing the record, which shows only as a change of `syncState`.
    queryKey: ["measurementHistory", id, sequence, syncState],
    queryFn: () => api.listMeasurementHistory(id),
    placeholderData: keepPreviousData,
  });
}

function FieldChange({ label, beforeText, afterText }) {
  return (
    <AppText variant="caption" color={colors.secondaryText} numberOfLines={6}>
      {label}: {beforeText === null ? "" : `${beforeText} → `}
      <AppText variant="label">{afterText}</AppText>
    </AppText>
  );
}

function VersionRow({ version }) {
  const units = useUnits();
  const { workspace, branches } = useWorkspace();
  const changes = version.kind === "edited" ? listFieldChanges(version, { units, branches }) : [];
  return (
    <View style={styles.version}>
      <IconTile {...KIND_ICONS[version.kind]} size={32} isRound />
      <View style={styles.texts}>
        <AppText variant="strong">{`${VERSION_KIND_LABELS[version.kind]} by ${version.userName}`}</AppText>
        <AppText variant="caption" color={colors.mutedText}>
          {formatDateTime(version.at, workspace.timeZone)}
        </AppText>
        {changes.map(({ key, ...change }) => (
          <FieldChange key={key} {...change} />
        ))}
        {version.outcome !== "applied" && (
          <View style={styles.outcome}>
            <Badge label={VERSION_OUTCOME_LABELS[version.outcome]} tone="warning" />
          </View>
        )}
      </View>
    </View>
  );
}

function VersionList({ measurement }) {
  const { data, error, refetch } = useVersions(measurement);
  if (!data && error) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={error.isUnreachable ? "The history needs a connection" : "Couldn't load the history"}
        message="Tap to try again."
        onPress={refetch}
      />
    );
  }
  if (!data) return <SkeletonRows rowCount={1} />;
  return (
    <RowCard>
      {data.items.map((version) => (
        <VersionRow key={version.id} version={version} />
      ))}
    </RowCard>
  );
}

/** Every version that the server holds, including edits that lost to a later one. */
export function RecordHistory({ measurement }) {
  const hasReachedServer = Boolean(measurement.sequence);
  if (!hasReachedServer) return null;
  return (
    <>
      <SectionHeader title="Record history" />
      <VersionList measurement={measurement} />
    </>
  );
}

const styles = StyleSheet.create({
  version: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, minWidth: 0, gap: scaleSize(2) },
  outcome: { flexDirection: "row", marginTop: spacing.xs },
});
