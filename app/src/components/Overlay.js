import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";

import { colors } from "../theme/index.js";

/** A modal layer over a scrim. Touching the scrim or the Android back button calls `onClose`. */
export function Overlay({ isVisible, label, onClose, style, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        <Pressable accessible={false} focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});
