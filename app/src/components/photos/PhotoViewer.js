import { describePhotoTime } from "@cubemark/common/inspections";
import { StatusBar } from "expo-status-bar";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePhotoUri } from "../../state/media.js";
import { useWorkspace } from "../../state/workspace.js";
import { colors, sizes, spacing } from "../../theme/index.js";
import { AppModal } from "../AppModal.js";
import { AppText } from "../AppText.js";
import { IconButton } from "../Button.js";
import { Icon } from "../Icon.js";
import { ZoomableImage } from "./ZoomableImage.js";

function FullPhoto({ photo, label, onSwipe }) {
  const { uri, status } = usePhotoUri(photo, "original");
  if (uri) return <ZoomableImage uri={uri} imageSize={photo} label={label} onSwipe={onSwipe} />;
  if (status === "loading") {
    return (
      <ActivityIndicator aria-label="Loading photo" size="large" color={colors.inverseText} style={styles.state} />
    );
  }
  return (
    <View style={styles.state}>
      <Icon name="cloud-offline-outline" size={40} color={colors.inverseMutedText} />
      <AppText variant="title" color={colors.inverseText} align="center">
        This photo isn’t on this device
      </AppText>
      <AppText color={colors.inverseMutedText} align="center">
        Open it again when you have a connection.
      </AppText>
    </View>
  );
}

/** Shows `photos[index]` full screen with its capture time. */
export function PhotoViewer({ photos, firstNumber, index, onIndexChange, onClose }) {
  const insets = useSafeAreaInsets();
  const { workspace } = useWorkspace();
  const photo = photos[index];
  const title = `Photo ${firstNumber + index}`;

  function moveBy(step) {
    if (photos[index + step]) onIndexChange(index + step);
  }

  function renderStepButton(step, icon, label) {
    if (!photos[index + step]) return <View style={styles.spacer} />;
    return <IconButton icon={icon} label={label} color={colors.inverseText} onPress={() => moveBy(step)} />;
  }

  return (
    <AppModal isVisible label="Photo viewer" onClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          <IconButton icon="close" label="Close" color={colors.inverseText} onPress={onClose} />
          <AppText role="heading" variant="title" color={colors.inverseText} align="center" style={styles.barText}>
            {title}
          </AppText>
          <View style={styles.spacer} />
        </View>
        <FullPhoto key={photo.id} photo={photo} label={title} onSwipe={moveBy} />
        <View style={styles.bar}>
          {renderStepButton(-1, "chevron-back", "Previous photo")}
          <AppText variant="label" color={colors.inverseText} align="center" style={styles.barText}>
            {describePhotoTime(photo, workspace.timeZone)}
          </AppText>
          {renderStepButton(1, "chevron-forward", "Next photo")}
        </View>
      </GestureHandlerRootView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.ink },
  bar: { flexDirection: "row", alignItems: "center", padding: spacing.sm },
  barText: { flex: 1 },
  spacer: { width: sizes.touchTarget, height: sizes.touchTarget },
  state: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm, padding: spacing.xl },
});
