import { decodePly } from "@cubemark/common/snapshot/ply";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useMediaActions } from "../../state/media.js";
import { colors, scaleSize, spacing } from "../../theme/index.js";
import { AppText } from "../AppText.js";
import { Button, IconButton } from "../Button.js";
import { SnapshotCanvas } from "./SnapshotCanvas.js";
import { SnapshotModal } from "./SnapshotModal.js";

function useSnapshotPoints({ modelPath, modelFileKey }) {
  const { readModelBytes } = useMediaActions();
  return useQuery({
    queryKey: ["snapshot", modelFileKey ?? modelPath],
    queryFn: async () => decodePly(await readModelBytes({ modelPath, modelFileKey })),
    placeholderData: (previousPoints) => previousPoints,
    networkMode: "always",
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}

function SnapshotFailure({ error, resetErrorBoundary: onRetry }) {
  return (
    <View style={styles.failure}>
      <AppText variant="caption" color={colors.inverseMutedText} align="center">
        {error.isUnreachable ? "Connect to the internet to see the 3D snapshot." : "The 3D snapshot can't be shown."}
      </AppText>
      <Button title="Try again" icon="refresh" variant="tinted" isCompact onPress={onRetry} />
    </View>
  );
}

function SnapshotContent({ model, dimensions }) {
  const { data: points, error, isFetching, refetch } = useSnapshotPoints(model);
  const [isFullScreen, setIsFullScreen] = useState(false);

  if (error && !isFetching) return <SnapshotFailure error={error} resetErrorBoundary={refetch} />;
  if (!points) return <ActivityIndicator aria-label="Loading 3D snapshot" color={colors.inverseMutedText} />;
  return (
    <ErrorBoundary FallbackComponent={SnapshotFailure}>
      <SnapshotCanvas points={points} dimensions={dimensions} isInsideScrollView />
      <IconButton
        icon="expand-outline"
        label="Show 3D snapshot full screen"
        color={colors.inverseText}
        style={styles.expandButton}
        onPress={() => setIsFullScreen(true)}
      />
      {isFullScreen && <SnapshotModal points={points} dimensions={dimensions} onClose={() => setIsFullScreen(false)} />}
    </ErrorBoundary>
  );
}

/**
 * A measurement's point cloud in its box, on ink. `model` is `{modelPath, modelFileKey}`, `dimensions` are the
 * sensor's, and `badge` is a node for the top left corner. The parent rounds and clips the corners.
 */
export function SnapshotViewer({ model, dimensions, badge }) {
  return (
    <View style={styles.viewer}>
      <SnapshotContent model={model} dimensions={dimensions} />
      <View style={styles.badge}>{badge}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { minHeight: scaleSize(176), justifyContent: "center", backgroundColor: colors.ink },
  badge: { position: "absolute", top: spacing.md, left: spacing.md, pointerEvents: "none" },
  expandButton: { position: "absolute", top: spacing.xs, right: spacing.xs },
  failure: { alignItems: "center", gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xxl + spacing.sm },
});
