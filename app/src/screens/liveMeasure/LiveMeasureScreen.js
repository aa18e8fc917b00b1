import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useCapturePreferences } from "../../state/preferences.js";
import { colors } from "../../theme/index.js";
import { LiveCamera } from "./LiveCamera.js";

/** The camera runs only while this screen is in front, so each return to it starts a new measurement. */
export function LiveMeasureScreen({ route }) {
  const isFocused = useIsFocused();
  const preferences = useCapturePreferences();
  const [mode, setMode] = useState(route.params.mode);

  function changeMode(nextMode) {
    setMode(nextMode);
    preferences.setMode(nextMode);
  }

  return <View style={styles.screen}>{isFocused && <LiveCamera mode={mode} onChangeMode={changeMode} />}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ink },
});
