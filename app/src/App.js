import { StatusBar } from "expo-status-bar";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { FailureScreen } from "./components/FailureScreen.js";
import { ToastHost } from "./components/ToastHost.js";
import { RootNavigator } from "./navigation/RootNavigator.js";
import { ServicesProvider } from "./state/services.js";

function CrashScreen({ resetErrorBoundary }) {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Your saved measurements and reports are safe on this device."
      onRetry={resetErrorBoundary}
    />
  );
}

export function App({ deviceAdapters, apiUrl }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ServicesProvider deviceAdapters={deviceAdapters} apiUrl={apiUrl}>
          {/* Inside the services, so that the queue keeps sending after a screen has crashed. */}
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <RootNavigator />
          </ErrorBoundary>
        </ServicesProvider>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
