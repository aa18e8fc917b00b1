import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";

import { colors, scaleSize, tones } from "../theme/index.js";

export const MODE_ICONS = { box: "cube-outline", irregular: "shapes-outline", pallet: "layers-outline" };

/** A decorative Ionicons glyph. The control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = colors.text }) {
  return <Ionicons aria-hidden name={name} size={scaleSize(size)} color={color} />;
}

/** An icon on its tone's tint. */
export function IconTile({ name, tone = "primary", size = 44, isRound = false }) {
  const side = scaleSize(size);
  const shape = { width: side, height: side, borderRadius: side * (isRound ? 0.5 : 0.28) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={size / 2} color={tones[tone].solid} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
