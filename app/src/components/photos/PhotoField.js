import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useDeviceAdapters } from "../../state/services.js";
import { colors, spacing } from "../../theme/index.js";
import { AppText } from "../AppText.js";
import { Button, ButtonRow } from "../Button.js";
import { CameraPermissionNotice } from "../CameraPermissionNotice.js";
import { ConfirmDialog } from "../Dialog.js";
import { FieldError } from "../FieldFrame.js";
import { Sheet } from "../Sheet.js";
import { PhotoGallery } from "./PhotoGallery.js";
import { usePhotoPicker } from "./usePhotoPicker.js";

const CAMERA_REASON = "Cubemark needs the camera to photograph cargo. You can still add photos from the gallery.";

/**
 * Adds photos from the camera or the gallery, and removes them. `recoveryKey` identifies this field across a restart,
 * so that it receives the picture that was taken while Android killed the app.
 */
export function PhotoField({ photos, onChange, maxCount, recoveryKey, error }) {
  const { cameraPermission } = useDeviceAdapters();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [photoToRemove, setPhotoToRemove] = useState(null);
  const freeCount = maxCount - photos.length;
  const { requestPhotos, pendingCount, problem } = usePhotoPicker({
    recoveryKey,
    freeCount,
    onAdd: (addedPhotos) => onChange([...photos, ...addedPhotos]),
  });

  async function openCamera() {
    Keyboard.dismiss();
    if ((await cameraPermission.request()) === "granted") await requestPhotos("camera");
    else setIsCameraDenied(true);
  }

  function removePhoto() {
    onChange(photos.filter((photo) => photo.id !== photoToRemove?.id));
    setPhotoToRemove(null);
  }

  const buttonProps = { variant: "tinted", isCompact: true, isDisabled: pendingCount > 0 };
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="label" color={colors.secondaryText}>
          Photos
        </AppText>
        <AppText variant="caption" color={colors.mutedText}>{`${photos.length} of ${maxCount}`}</AppText>
      </View>
      {photos.length + pendingCount > 0 && (
        <PhotoGallery photos={photos} pendingCount={pendingCount} onRemove={setPhotoToRemove} />
      )}
      {freeCount > 0 && (
        <ButtonRow>
          <Button title="Take photo" icon="camera-outline" onPress={openCamera} {...buttonProps} />
          <Button title="Gallery" icon="images-outline" onPress={() => requestPhotos("gallery")} {...buttonProps} />
        </ButtonRow>
      )}
      {Boolean(problem) && <FieldError message={problem} />}
      {Boolean(error) && <FieldError message={error} />}
      <Sheet isVisible={isCameraDenied} title="Take photo" onClose={() => setIsCameraDenied(false)}>
        <CameraPermissionNotice reason={CAMERA_REASON} />
      </Sheet>
      <ConfirmDialog
        isVisible={photoToRemove !== null}
        icon="trash-outline"
        tone="danger"
        title="Remove this photo?"
        message="It will no longer be part of this record."
        confirmTitle="Remove"
        onConfirm={removePhoto}
        onCancel={() => setPhotoToRemove(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between" },
});
