import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { colors } from "../theme/index.js";
import { ErrorState } from "./StateView.js";

/** Fills the window when no navigator can be shown. `children` are further buttons. */
export function FailureScreen({ title, message, onRetry, children }) {
  return (
    <SafeAreaView style={styles.screen}>
      <ErrorState title={title} message={message} onRetry={onRetry}>
        {children}
      </ErrorState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
