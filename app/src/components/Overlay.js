import { KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";

import { colors } from "../theme/index.js";
import { AppModal } from "./AppModal.js";

/** A modal layer over a scrim. The Android back button calls `onClose`, as the scrim does by default. */
export function Overlay({ isVisible, label, onClose, onScrimPress = onClose, style, children }) {
  return (
    <AppModal isTransparent isVisible={isVisible} label={label} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        <Pressable accessible={false} focusable={false} onPress={onScrimPress} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
