import { ROLE_LABELS } from "@cubemark/common/labels";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { IconButton } from "../../components/Button.js";
import { Icon } from "../../components/Icon.js";
import { Touchable } from "../../components/Touchable.js";
import { useCapturePreferences } from "../../state/preferences.js";
import { useWorkspace } from "../../state/workspace.js";
import { colors, sizes, spacing } from "../../theme/index.js";

function useMembershipText() {
  const { workspace, role, activeBranches } = useWorkspace();
  const { branchId } = useCapturePreferences();
  if (workspace.isRemoved) return "No longer a member";
  if (workspace.type === "personal") return "Only you";
  const branch = activeBranches.find(({ id }) => id === branchId);
  return branch ? `${branch.name} · ${ROLE_LABELS[role]}` : ROLE_LABELS[role];
}

export function HomeHeader() {
  const navigation = useNavigation();
  const { workspace, canManage } = useWorkspace();
  const membershipText = useMembershipText();
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`Switch workspace, now ${workspace.name}`}
        onPress={() => navigation.navigate("WorkspacePicker")}
        style={styles.workspace}
      >
        <AppText variant="caption" color={colors.mutedText} numberOfLines={1}>
          {membershipText}
        </AppText>
        <View style={styles.nameRow}>
          <AppText variant="headline" numberOfLines={1} style={styles.name}>
            {workspace.name}
          </AppText>
          <Icon name="chevron-down" size={16} color={colors.mutedText} />
        </View>
      </Touchable>
      {canManage && workspace.type === "company" && (
        <IconButton icon="people-outline" label="Team" variant="surface" onPress={() => navigation.navigate("Team")} />
      )}
      <IconButton
        icon="settings-outline"
        label="Settings"
        variant="surface"
        onPress={() => navigation.navigate("Settings")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingTop: spacing.sm },
  workspace: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
  nameRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  name: { flexShrink: 1 },
});
