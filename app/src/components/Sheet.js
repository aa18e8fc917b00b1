import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, contentColumnStyle, radii, spacing } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { IconButton } from "./Button.js";
import { Overlay } from "./Overlay.js";

/** A bottom sheet with a title, a close button and an optional `footer` that stays in view. */
export function Sheet({ isVisible, title, onClose, isScrollable = true, footer, children }) {
  const insets = useSafeAreaInsets();
  const insetStyle = { marginTop: insets.top + spacing.xl, paddingBottom: Math.max(insets.bottom, spacing.lg) };
  return (
    <Overlay isVisible={isVisible} label={title} onClose={onClose} style={styles.overlay}>
      <View style={[styles.sheet, insetStyle]}>
        <View style={styles.header}>
          <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" color={colors.mutedText} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end" },
  sheet: {
    ...contentColumnStyle,
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.page,
  },
  header: { flexDirection: "row", alignItems: "center", padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
