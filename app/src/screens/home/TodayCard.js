import { formatNumber } from "@cubemark/common/numbers";
import { formatWeight } from "@cubemark/common/units";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { BoxSketch } from "../../components/measurements/BoxSketch.js";
import { useUnits, useWorkspace } from "../../state/workspace.js";
import { colors, scaleSize, spacing } from "../../theme/index.js";

const TOTAL_WEIGHT_FORMAT = { minimumFractionDigits: 0, maximumFractionDigits: 1 };

function TodayFigures({ summary: { todayCount, todayChargeableWeightKg, isLoading, hasFailed } }) {
  const units = useUnits();
  const isUnknown = isLoading || hasFailed;
  const countText = isUnknown ? "–" : formatNumber(todayCount);
  const noun = todayCount === 1 ? "measurement" : "measurements";
  const weightText = formatWeight(todayChargeableWeightKg, units, TOTAL_WEIGHT_FORMAT);
  const label = isUnknown ? "Today: not loaded" : `Today: ${countText} ${noun}, ${weightText} chargeable`;
  return (
    <View accessible role="group" aria-label={label}>
      <AppText variant="overline" color={colors.inverseMutedText}>
        Today
      </AppText>
      <View style={styles.figures}>
        <AppText variant="hero" color={colors.inverseText}>
          {countText}
        </AppText>
        <AppText color={colors.inverseMutedText} style={styles.noun}>
          {noun}
        </AppText>
        {todayCount > 0 && (
          <AppText variant="button" color={colors.inverseText}>
            {weightText}
          </AppText>
        )}
      </View>
    </View>
  );
}

function EmptyMessage({ canCreate }) {
  return (
    <View style={styles.empty}>
      <BoxSketch size={112} />
      <AppText role="heading" variant="headline" color={colors.inverseText} align="center">
        No measurements yet
      </AppText>
      <AppText color={colors.inverseMutedText} align="center">
        {canCreate
          ? "Measure a parcel to get its size and dimensional weight."
          : "They will appear here as your team saves them."}
      </AppText>
    </View>
  );
}

export function TodayCard({ summary, isEmpty }) {
  const navigation = useNavigation();
  const { canCreate } = useWorkspace();
  return (
    <Card style={styles.card}>
      {isEmpty ? <EmptyMessage canCreate={canCreate} /> : <TodayFigures summary={summary} />}
      {canCreate && (
        <Button title="New Measurement" icon="scan-outline" onPress={() => navigation.navigate("Capture")} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: scaleSize(20), backgroundColor: colors.ink },
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
  noun: { flexGrow: 1 },
  empty: { alignItems: "center", gap: spacing.xs, paddingBottom: spacing.xs },
});
