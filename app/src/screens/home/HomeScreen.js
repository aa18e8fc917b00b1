import { StyleSheet, View, useWindowDimensions } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Banner } from "../../components/Banner.js";
import { RowCard, cardStyle } from "../../components/Card.js";
import { IconTile } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { MeasurementRow } from "../../components/measurements/MeasurementRow.js";
import { useInterruptedFormRestore } from "../../components/photos/photoRequest.js";
import { Screen } from "../../components/Screen.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { SkeletonRows } from "../../components/StateView.js";
import { Touchable } from "../../components/Touchable.js";
import { useHomeSummary } from "../../state/measurements.js";
import { useSyncActions } from "../../state/syncStatus.js";
import { useWorkspace } from "../../state/workspace.js";
import { spacing } from "../../theme/index.js";
import { HomeHeader } from "./HomeHeader.js";
import { HomeNotices } from "./HomeNotices.js";
import { TodayCard } from "./TodayCard.js";

// Above this text size, "Inspection" no longer fits half of a small phone.
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.15;
const FIRST_STEPS = [
  { icon: "scan-outline", title: "Measure", subtitle: "Point the phone, or type the size." },
  { icon: "barcode-outline", title: "Label", subtitle: "Add a barcode, weight and photos." },
  { icon: "cloud-done-outline", title: "Save", subtitle: "Works offline, and syncs later." },
];

function Shortcut({ title, icon, tone, onPress }) {
  return (
    <Touchable aria-label={title} onPress={onPress} style={[cardStyle, styles.shortcut]}>
      <IconTile name={icon} tone={tone} size={38} />
      <AppText variant="strong" style={styles.shortcutTitle}>
        {title}
      </AppText>
    </Touchable>
  );
}

function FirstSteps() {
  return (
    <>
      <SectionHeader title="How it works" />
      <RowCard>
        {FIRST_STEPS.map(({ icon, title, subtitle }) => (
          <ListRow key={title} title={title} subtitle={subtitle} leading={<IconTile name={icon} tone="neutral" />} />
        ))}
      </RowCard>
    </>
  );
}

export function HomeScreen({ navigation }) {
  useInterruptedFormRestore();
  const { canCreate } = useWorkspace();
  const { fontScale } = useWindowDimensions();
  const { syncNow } = useSyncActions();
  const summary = useHomeSummary();
  const { recentMeasurements, isLoading, hasFailed } = summary;
  const hasRecords = recentMeasurements.length > 0;
  const isEmpty = !hasRecords && !isLoading && !hasFailed;
  const openHistory = () => navigation.navigate("History");

  return (
    <Screen>
      <HomeHeader />
      <HomeNotices />
      <TodayCard summary={summary} isEmpty={isEmpty} />
      <View style={[styles.shortcuts, fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE && styles.stackedShortcuts]}>
        {canCreate && (
          <Shortcut
            title="New Inspection"
            icon="clipboard-outline"
            tone="warning"
            onPress={() => navigation.navigate("InspectionForm", {})}
          />
        )}
        <Shortcut title="History" icon="time-outline" tone="violet" onPress={openHistory} />
      </View>
      {!isEmpty && <SectionHeader title="Recent" actionTitle="See all" onActionPress={openHistory} />}
      {isLoading && <SkeletonRows />}
      {hasFailed && (
        <Banner
          icon="refresh"
          title="Couldn't load recent measurements"
          message="Tap to try again."
          onPress={syncNow}
        />
      )}
      {hasRecords && (
        <RowCard>
          {recentMeasurements.map((measurement) => (
            <MeasurementRow
              key={measurement.id}
              measurement={measurement}
              onPress={() => navigation.navigate("MeasurementDetail", { measurementId: measurement.id })}
            />
          ))}
        </RowCard>
      )}
      {isEmpty && canCreate && <FirstSteps />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: "row", gap: spacing.md },
  stackedShortcuts: { flexDirection: "column" },
  shortcut: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm, padding: spacing.md },
  shortcutTitle: { flex: 1 },
});
