import { formatTime } from "@cubemark/common/dates";
import { useState } from "react";
import { ActivityIndicator, Image, StyleSheet, View } from "react-native";

import { usePhotoUri } from "../../state/media.js";
import { useWorkspace } from "../../state/workspace.js";
import { colors, radii, scaleSize, sizes, spacing, tones } from "../../theme/index.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { Touchable } from "../Touchable.js";
import { PhotoViewer } from "./PhotoViewer.js";

function ThumbnailImage({ photo }) {
  const { uri, status } = usePhotoUri(photo, "thumbnail");
  if (uri) return <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />;
  if (status === "loading") return <ActivityIndicator color={colors.mutedText} />;
  return <Icon name="cloud-offline-outline" size={24} color={colors.mutedText} />;
}

function Tag({ text, style }) {
  return (
    <View style={[styles.tag, style]}>
      <AppText variant="badge" color={colors.inverseText} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

function Thumbnail({ photo, number, onPress, onRemove }) {
  const { workspace } = useWorkspace();
  const caption = photo.imported ? "Imported" : photo.takenAt && formatTime(photo.takenAt, workspace.timeZone);
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`Photo ${number}${photo.imported ? ", imported" : ""}`}
        onPress={onPress}
        style={styles.tile}
      >
        <ThumbnailImage photo={photo} />
        <Tag text={String(number)} style={styles.number} />
        {Boolean(caption) && <Tag text={caption} style={styles.caption} />}
      </Touchable>
      {onRemove && (
        <Touchable aria-label={`Remove photo ${number}`} onPress={() => onRemove(photo)} style={styles.removeButton}>
          <View style={styles.removeDisc}>
            <Icon name="close" size={16} color={colors.inverseText} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

/** Thumbnails that open the full-screen viewer, then `pendingCount` placeholders. Read-only without `onRemove`. */
export function PhotoGallery({ photos, firstNumber = 1, pendingCount = 0, onRemove }) {
  const [openIndex, setOpenIndex] = useState(null);
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Thumbnail
          key={photo.id}
          photo={photo}
          number={firstNumber + index}
          onPress={() => setOpenIndex(index)}
          onRemove={onRemove}
        />
      ))}
      {Array.from({ length: pendingCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          <View style={styles.tile}>
            <ActivityIndicator aria-label="Adding photo" color={tones.primary.solid} />
          </View>
        </View>
      ))}
      {photos[openIndex] && (
        <PhotoViewer
          photos={photos}
          firstNumber={firstNumber}
          index={openIndex}
          onIndexChange={setOpenIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "33.3%", padding: spacing.xs },
  tile: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.input,
    backgroundColor: tones.neutral.tint,
  },
  number: { top: scaleSize(6) },
  caption: { bottom: scaleSize(6) },
  tag: {
    position: "absolute",
    left: scaleSize(6),
    paddingHorizontal: scaleSize(6),
    paddingVertical: scaleSize(2),
    borderRadius: radii.hint,
    backgroundColor: colors.cameraControl,
  },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  removeDisc: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.cameraControl },
});
