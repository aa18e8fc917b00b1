import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../theme/index.js";

export const cardStyle = { backgroundColor: colors.surface, borderRadius: radii.card, boxShadow: shadows.card };

export function Card({ style, ...viewProps }) {
  return <View style={[cardStyle, styles.padded, style]} {...viewProps} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** A card of rows, with a divider between each two. */
export function RowCard({ children, style }) {
  return (
    <View style={[cardStyle, styles.rows, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.lg, gap: spacing.md },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.divider },
});
