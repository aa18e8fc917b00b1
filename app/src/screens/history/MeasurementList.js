import { formatDayHeading } from "@cubemark/common/dates";
import { formatCount } from "@cubemark/common/numbers";
import { useNavigation } from "@react-navigation/native";
import { memo, useCallback, useMemo, useState } from "react";
import { ActivityIndicator, RefreshControl, SectionList, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { Divider } from "../../components/Card.js";
import { MeasurementRow } from "../../components/measurements/MeasurementRow.js";
import { useContentStyle } from "../../components/Screen.js";
import { EmptyState, ErrorState, SkeletonRows } from "../../components/StateView.js";
import { useWorkspace } from "../../state/workspace.js";
import { colors, radii, spacing } from "../../theme/index.js";
import { groupByDay } from "./daySections.js";

// The rows of one day join up into one card.
const DayRow = memo(function DayRow({ measurement, isFirst, isLast, isSelected, onPress }) {
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      <MeasurementRow
        measurement={measurement}
        isInDayGroup
        isSelected={isSelected}
        onPress={() => onPress(measurement.id)}
      />
    </View>
  );
});

function ListPlaceholder({ list, isFiltered, onClearFilters }) {
  const navigation = useNavigation();
  const { canCreate } = useWorkspace();
  if (list.status === "loading") {
    return (
      <View style={styles.notice}>
        <SkeletonRows rowCount={6} />
      </View>
    );
  }
  if (list.status === "error") {
    return <ErrorState title="Couldn't load the history" error={list.error} onRetry={list.refresh} />;
  }
  if (isFiltered) {
    return (
      <EmptyState icon="search-outline" tone="neutral" title="No matches" message="Try fewer characters or filters.">
        <Button title="Show everything" variant="tinted" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="cube-outline" title="No measurements yet" message="Saved measurements are listed here by day.">
      {canCreate && (
        <Button title="New Measurement" icon="scan-outline" onPress={() => navigation.navigate("Capture")} />
      )}
    </EmptyState>
  );
}

function ListNotice({ list }) {
  if (!list.isLocalOnly) return null;
  return (
    <View style={styles.notice}>
      <Banner icon="cloud-offline-outline" title="Offline" message="Showing only the records stored on this phone." />
    </View>
  );
}

function ListEnd({ list: { items, hasMore } }) {
  if (items.length === 0) return null;
  return (
    <View style={styles.end}>
      {hasMore ? (
        <ActivityIndicator aria-label="Loading more" color={colors.mutedText} />
      ) : (
        <AppText variant="caption" color={colors.mutedText} align="center">
          {formatCount(items.length, "measurement")}
        </AppText>
      )}
    </View>
  );
}

/** `list` is the result of `useMeasurementList`. With a `selection`, a row toggles instead of opening. */
export function MeasurementList({ list, selection, todayDate, isFiltered, onClearFilters }) {
  const navigation = useNavigation();
  const { timeZone } = useWorkspace().workspace;
  const contentStyle = useContentStyle({ hasFooter: Boolean(selection) });
  const [isRefreshing, setIsRefreshing] = useState(false);
  const sections = useMemo(() => groupByDay(list.items, timeZone), [list.items, timeZone]);
  const openMeasurement = useCallback(
    (measurementId) => navigation.navigate("MeasurementDetail", { measurementId }),
    [navigation],
  );

  async function refreshList() {
    setIsRefreshing(true);
    await Promise.allSettled([list.refresh()]);
    setIsRefreshing(false);
  }

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      contentContainerStyle={[contentStyle, styles.content]}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshList} />}
      onEndReached={() => list.hasMore && list.loadMore()}
      renderSectionHeader={({ section }) => (
        <AppText role="heading" variant="overline" color={colors.mutedText} style={styles.dayHeading}>
          {formatDayHeading(section.key, todayDate)}
        </AppText>
      )}
      renderItem={({ item, index, section }) => (
        <DayRow
          measurement={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isSelected={selection?.isSelected(item.id)}
          onPress={selection?.toggleItem ?? openMeasurement}
        />
      )}
      ListHeaderComponent={<ListNotice list={list} />}
      ListEmptyComponent={<ListPlaceholder list={list} isFiltered={isFiltered} onClearFilters={onClearFilters} />}
      ListFooterComponent={<ListEnd list={list} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  notice: { paddingTop: spacing.xs },
  dayHeading: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs, backgroundColor: colors.page },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstRow: { paddingTop: spacing.xs, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  end: { paddingTop: spacing.sm },
});
