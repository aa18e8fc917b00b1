import { formatDayHeading, getDayStartMs, getLocalDate } from "@cubemark/common/dates";
import { formatCount } from "@cubemark/common/numbers";
import { useMemo } from "react";
import { ActivityIndicator, RefreshControl, SectionList, StyleSheet, View } from "react-native";

import { useTodayDate } from "../state/measurements.js";
import { useWorkspace } from "../state/workspace.js";
import { colors, radii, spacing } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { Banner } from "./Banner.js";
import { Button } from "./Button.js";
import { Divider } from "./Card.js";
import { useContentStyle } from "./Screen.js";
import { EmptyState, ErrorState, SkeletonRows } from "./StateView.js";
import { usePullToRefresh } from "./usePullToRefresh.js";

// The default of 21 mounts about 200 rows again for each character that is typed into the search.
const RENDERED_SCREEN_COUNT = 7;

/** Groups `records`, newest first, into `{key: localDate, data}` sections for the days of `timeZone`. */
function groupByDay(records, timeKey, timeZone) {
  const sections = [];
  let dayStartMs = Infinity;
  for (const record of records) {
    // A time zone conversion is slow on a phone, so it runs once per day and not once per record.
    if (Date.parse(record[timeKey]) < dayStartMs) {
      const localDate = getLocalDate(record[timeKey], timeZone);
      dayStartMs = getDayStartMs(localDate, timeZone);
      sections.push({ key: localDate, data: [] });
    }
    sections[sections.length - 1].data.push(record);
  }
  return sections;
}

// The rows of one section join up into one card.
function CardRow({ isFirst, isLast, children }) {
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

function PendingState({ list }) {
  if (list.status === "error") {
    return <ErrorState title="Couldn't load the history" error={list.error} onRetry={list.refresh} />;
  }
  return (
    <View style={styles.notice}>
      <SkeletonRows rowCount={6} />
    </View>
  );
}

/** The `emptyState` of a list that a search or filter has emptied. */
export function NoMatches({ onClearFilters }) {
  return (
    <EmptyState icon="search-outline" tone="neutral" title="No matches" message="Try fewer characters or filters.">
      {onClearFilters && <Button title="Show everything" variant="tinted" onPress={onClearFilters} />}
    </EmptyState>
  );
}

function LocalOnlyNotice({ error }) {
  const { isRemoved } = useWorkspace().workspace;
  const connectionTitle = error?.status ? "The server has a problem" : "Offline";
  const title = isRemoved ? "No longer a member" : connectionTitle;
  return (
    <View style={styles.notice}>
      <Banner icon="cloud-offline-outline" title={title} message="Showing only the records stored on this device." />
    </View>
  );
}

function ListEnd({ list, noun }) {
  if (list.status !== "ready") return <PendingState list={list} />;
  return (
    <View style={styles.end}>
      {list.hasMore ? (
        <ActivityIndicator aria-label="Loading more" color={colors.mutedText} />
      ) : (
        <AppText variant="caption" color={colors.mutedText} align="center">
          {formatCount(list.items.length, noun)}
        </AppText>
      )}
    </View>
  );
}

/**
 * Shows `list` (the result of `useMeasurementList` or `useInspectionList`) by the day of each record's `timeKey`,
 * with its loading, error and offline states. `drafts` come first, and `noun` names a record in the final count.
 */
export function DayGroupedList({ list, timeKey, noun, drafts = [], renderRow, emptyState, hasFooter = false }) {
  const { timeZone } = useWorkspace().workspace;
  const todayDate = useTodayDate();
  const contentStyle = useContentStyle({ hasFooter });
  const refreshProps = usePullToRefresh(list.refresh);
  const daySections = useMemo(() => groupByDay(list.items, timeKey, timeZone), [list.items, timeKey, timeZone]);
  const sections = drafts.length > 0 ? [{ key: "drafts", title: "Drafts", data: drafts }, ...daySections] : daySections;

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      windowSize={RENDERED_SCREEN_COUNT}
      contentContainerStyle={[contentStyle, styles.content]}
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={() => list.hasMore && list.loadMore()}
      renderSectionHeader={({ section }) => (
        <AppText role="heading" variant="overline" color={colors.mutedText} style={styles.heading}>
          {section.title ?? formatDayHeading(section.key, todayDate)}
        </AppText>
      )}
      renderItem={({ item, index, section }) => (
        <CardRow isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </CardRow>
      )}
      ListHeaderComponent={list.isLocalOnly && list.status !== "error" ? <LocalOnlyNotice error={list.error} /> : null}
      ListEmptyComponent={list.status === "ready" ? emptyState : <PendingState list={list} />}
      ListFooterComponent={sections.length > 0 ? <ListEnd list={list} noun={noun} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  notice: { paddingTop: spacing.xs },
  heading: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs, backgroundColor: colors.page },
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
