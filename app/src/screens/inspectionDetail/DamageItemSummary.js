import { describePhotoTime } from "@cubemark/common/inspections";
import { DAMAGE_TYPE_LABELS, RESPONSIBLE_PARTY_LABELS } from "@cubemark/common/labels";
import { SEVERITY_TONES } from "@cubemark/common/tokens";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Card } from "../../components/Card.js";
import { IconTile } from "../../components/Icon.js";
import { SeverityBadge } from "../../components/inspections/SeverityBadge.js";
import { PhotoGallery } from "../../components/photos/PhotoGallery.js";
import { useWorkspace } from "../../state/workspace.js";
import { colors, spacing } from "../../theme/index.js";

const DAMAGE_TYPE_ICONS = {
  crushed: "contract-outline",
  torn: "cut-outline",
  wet: "water-outline",
  punctured: "locate-outline",
  missing: "help-circle-outline",
  other: "alert-circle-outline",
};

/** `numberedPhotos` are this item's entries of `listNumberedPhotos`, so that the numbers equal those of the PDF. */
export function DamageItemSummary({ item, itemNumber, numberedPhotos }) {
  const { timeZone } = useWorkspace().workspace;
  return (
    <Card>
      <View style={styles.header}>
        <IconTile name={DAMAGE_TYPE_ICONS[item.type]} tone={SEVERITY_TONES[item.severity]} />
        <View style={styles.titles}>
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.titles}>
              {`${itemNumber}. ${DAMAGE_TYPE_LABELS[item.type]}`}
            </AppText>
            <SeverityBadge severity={item.severity} />
          </View>
          <AppText variant="caption" color={colors.mutedText}>
            {`Responsible party: ${RESPONSIBLE_PARTY_LABELS[item.responsibleParty]}`}
          </AppText>
        </View>
      </View>
      {Boolean(item.notes) && <AppText selectable>{item.notes}</AppText>}
      <PhotoGallery photos={item.photos} firstNumber={numberedPhotos[0].number} />
      <View>
        {numberedPhotos.map(({ photo, number }) => (
          <AppText key={photo.id} variant="caption" color={colors.mutedText}>
            {`${number} · ${describePhotoTime(photo, timeZone)}`}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
});
