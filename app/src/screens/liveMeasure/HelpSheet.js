import { LIMITS } from "@cubemark/common/limits";
import { formatLength } from "@cubemark/common/units";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { RowCard } from "../../components/Card.js";
import { IconTile, MODE_ICONS } from "../../components/Icon.js";
import { Sheet } from "../../components/Sheet.js";
import { useUnits } from "../../state/workspace.js";
import { colors, spacing } from "../../theme/index.js";

function listTopics(units) {
  const minSideText = formatLength(LIMITS.minReliableSideCm, units, { maximumFractionDigits: 0 });
  return [
    {
      icon: MODE_ICONS.box,
      title: "Boxes",
      text: "Show the top, two sides and some floor. If the outline is wrong, tap the box, or use Tap corners.",
    },
    {
      icon: MODE_ICONS.pallet,
      title: "Irregular objects and pallets",
      text: "Walk slowly around, with all of it in view. Anything that touches it is measured with it.",
    },
    {
      icon: "cellular",
      tone: "success",
      title: "Wait for good tracking",
      text: "The ± figure shows how far a side may be off. Capture anyway marks the record Verify.",
    },
    {
      icon: "eye-off-outline",
      tone: "warning",
      title: "What the sensor misses",
      text: `Clear wrap, shiny or black surfaces, direct sun, and sides under ${minSideText}.`,
    },
  ];
}

export function HelpSheet({ isVisible, onClose, onEnterManually }) {
  const topics = listTopics(useUnits());
  const footer = (
    <Button title="Enter size manually" icon="keypad-outline" variant="tinted" onPress={onEnterManually} />
  );
  return (
    <Sheet isVisible={isVisible} title="How to measure" footer={footer} onClose={onClose}>
      <Banner title="Results are not certified for trade" message="Check critical measurements with a tape." />
      <RowCard>
        {topics.map(({ icon, tone, title, text }) => (
          <View key={title} style={styles.topic}>
            <IconTile name={icon} tone={tone} size={40} />
            <View style={styles.texts}>
              <AppText variant="strong">{title}</AppText>
              <AppText variant="caption" color={colors.mutedText}>
                {text}
              </AppText>
            </View>
          </View>
        ))}
      </RowCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
