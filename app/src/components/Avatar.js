import { getInitials } from "@cubemark/common/labels";
import { StyleSheet, View } from "react-native";

import { radii, scaleSize, tones } from "../theme/index.js";
import { AppText } from "./AppText.js";

export function Avatar({ displayName }) {
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="label" color={tones.primary.onTint} allowFontScaling={false}>
        {getInitials(displayName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: scaleSize(40),
    height: scaleSize(40),
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: tones.primary.tint,
  },
});
