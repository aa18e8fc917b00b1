import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, contentColumnStyle, sizes, spacing } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { IconButton } from "./Button.js";
import { FormScrollView } from "./FormScrollView.js";

function ScreenHeader({ title, right }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.headerSide}>
        {navigation.canGoBack() && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      </View>
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.headerSide, styles.headerRight]}>{right}</View>
    </View>
  );
}

/** The padding of a screen's scrolling content. A screen with its own list gives it to `contentContainerStyle`. */
export function useContentStyle({ hasFooter = false } = {}) {
  const insets = useSafeAreaInsets();
  return [styles.content, { paddingBottom: spacing.lg + (hasFooter ? 0 : insets.bottom) }];
}

/**
 * The frame of every screen but the camera's: safe areas, a header (when `title` is a string), scrolling content
 * and a `footer` that stays above the keyboard. A screen with its own list sets `isScrollable` to false.
 */
export function Screen({ title, headerRight, footer, isScrollable = true, scrollRef, refreshControl, children }) {
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle({ hasFooter: Boolean(footer) });
  const insetStyle = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, insetStyle]}>
      {title !== undefined && <ScreenHeader title={title} right={headerRight} />}
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          contentContainerStyle={[contentStyle, styles.stack]}
        >
          {children}
        </FormScrollView>
      ) : (
        children
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          <View style={styles.footerColumn}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: sizes.control, flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.xs },
  headerSide: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  headerRight: { justifyContent: "flex-end" },
  title: { flexShrink: 1 },
  content: { ...contentColumnStyle, flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  stack: { gap: spacing.md },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footerColumn: { ...contentColumnStyle, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
