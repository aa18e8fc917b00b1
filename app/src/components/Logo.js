import { Image, StyleSheet } from "react-native";

import appIcon from "../../assets/icon.png";
import { scaleSize } from "../theme/index.js";

export function Logo() {
  return <Image aria-hidden source={appIcon} style={styles.logo} />;
}

const styles = StyleSheet.create({
  logo: { width: scaleSize(44), height: scaleSize(44), borderRadius: scaleSize(12) },
});
